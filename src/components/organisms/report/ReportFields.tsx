import GymFields from './GymFields'
import InvasionFields from './InvasionFields'
import LocationField from './LocationField'
import LureFields from './LureFields'
import QuestFields from './QuestFields'
import RaidFields from './RaidFields'
import React from 'react'
import type { ReportFieldsProps } from './ReportField'
import type { ReportType } from '../../../types/models'
import SpawnFields from './SpawnFields'
import WeatherFields from './WeatherFields'

const FIELDS_BY_TYPE: Record<ReportType, React.FC<ReportFieldsProps>> = {
    spawn: SpawnFields,
    raid: RaidFields,
    quest: QuestFields,
    invasion: InvasionFields,
    gym: GymFields,
    lure: LureFields,
    weather: WeatherFields,
}

/** All fields of the form's current type. */
const ReportFields: React.FC<ReportFieldsProps> = ({ reportForm }) => {
    const TypeFields = FIELDS_BY_TYPE[reportForm.values.type]
    return (
        <>
            <LocationField reportForm={reportForm} />
            <TypeFields reportForm={reportForm} />
        </>
    )
}

export default ReportFields
