import { type Control, Controller } from 'react-hook-form'
import {
    DESPAWN_CHOICES,
    DESPAWN_RANGE,
    type SpawnFormValues,
} from '../../../utils/forms/spawn-form'
import PinField from './PinField'
import React from 'react'
import type { ReportDraft } from '../../../types/models'
import SpawnStatsFields from './SpawnStatsFields'
import SpeciesField from './SpeciesField'
import TimeField from './TimeField'
import { getFieldProps } from '../../../utils/forms/resolver'

interface SpawnFieldsProps {
    control: Control<SpawnFormValues, unknown, ReportDraft>
}

const SpawnFields: React.FC<SpawnFieldsProps> = ({ control }) => (
    <>
        <Controller
            control={control}
            name="coordinate"
            render={state => <PinField {...getFieldProps(state)} />}
        />
        <Controller
            control={control}
            name="species"
            render={state => (
                <SpeciesField title="Species" {...getFieldProps(state)} />
            )}
        />
        <Controller
            control={control}
            name="despawn"
            render={state => (
                <TimeField
                    title="Disappears in"
                    choices={DESPAWN_CHOICES}
                    range={DESPAWN_RANGE}
                    {...getFieldProps(state)}
                />
            )}
        />
        <SpawnStatsFields control={control} />
    </>
)

export default SpawnFields
