import { DESPAWN_CHOICES, DESPAWN_RANGE } from '../../../utils/forms/spawn-form'
import ReportField, { type ReportFieldsProps } from './ReportField'
import React from 'react'
import SpawnStatsFields from './SpawnStatsFields'
import SpeciesField from './SpeciesField'
import TimeField from './TimeField'

const SpawnFields: React.FC<ReportFieldsProps> = ({ reportForm }) => (
    <>
        <ReportField
            reportForm={reportForm}
            name="species"
            render={field => <SpeciesField title="Species" {...field} />}
        />
        <ReportField
            reportForm={reportForm}
            name="despawn"
            render={field => (
                <TimeField
                    title="Disappears in"
                    choices={DESPAWN_CHOICES}
                    range={DESPAWN_RANGE}
                    reportedAt={reportForm.reportedAt}
                    {...field}
                />
            )}
        />
        <SpawnStatsFields reportForm={reportForm} />
    </>
)

export default SpawnFields
