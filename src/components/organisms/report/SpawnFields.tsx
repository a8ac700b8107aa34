import { DESPAWN_CHOICES, DESPAWN_RANGE } from '../../../utils/forms/spawn-form'
import ReportField, { type ReportFieldsProps } from './ReportField'
import React from 'react'
import ReportTimeField from './ReportTimeField'
import SpawnStatsFields from './SpawnStatsFields'
import SpeciesField from './SpeciesField'

const SpawnFields: React.FC<ReportFieldsProps> = ({ reportForm }) => (
    <>
        <ReportField
            reportForm={reportForm}
            name="species"
            render={field => <SpeciesField title="Species" {...field} />}
        />
        <ReportTimeField
            reportForm={reportForm}
            name="despawn"
            title="Disappears in"
            choices={DESPAWN_CHOICES}
            range={DESPAWN_RANGE}
        />
        <SpawnStatsFields reportForm={reportForm} />
    </>
)

export default SpawnFields
