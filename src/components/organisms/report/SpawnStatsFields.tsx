import { type Control, Controller, useWatch } from 'react-hook-form'
import { IV_LABELS, listOptions } from '../../../utils/labels'
import {
    type SpawnFormValues,
    parseSpawnStats,
} from '../../../utils/forms/spawn-form'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import FieldError from '../../atoms/FieldError'
import IvInput from '../../molecules/IvInput'
import React from 'react'
import type { ReportDraft } from '../../../types/models'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import SwitchRow from '../../molecules/SwitchRow'
import TextField from '../../molecules/TextField'
import TitledGroup from '../../molecules/TitledGroup'

interface SpawnStatsFieldsProps {
    control: Control<SpawnFormValues, unknown, ReportDraft>
}

const NUMBER_FIELDS = [
    { name: 'level', label: 'Level', inputMode: 'decimal' },
    { name: 'cp', label: 'CP', inputMode: 'numeric' },
] as const

const SpawnStatsFields: React.FC<SpawnStatsFieldsProps> = ({ control }) => {
    const values = useWatch({ control }) as SpawnFormValues
    const { stats } = parseSpawnStats(values)
    const derivedField = NUMBER_FIELDS.find(
        ({ name }) => values[name].trim() === '' && stats[name] !== undefined,
    )
    return (
        <TitledGroup title="Stats" note="optional">
            <Card>
                <Controller
                    control={control}
                    name="ivs"
                    rules={{ deps: ['cp'] }}
                    render={({ field, fieldState }) => (
                        <Stack gap={0}>
                            {listOptions(IV_LABELS).map(
                                ({ value: name, label }) => (
                                    <IvInput
                                        key={name}
                                        label={label}
                                        value={field.value[name]}
                                        onChange={iv =>
                                            field.onChange({
                                                ...field.value,
                                                [name]: iv,
                                            })
                                        }
                                    />
                                ),
                            )}
                            <FieldError message={fieldState.error?.message} />
                        </Stack>
                    )}
                />
                <Stack isRow style={styles.numbers}>
                    {NUMBER_FIELDS.map(({ name, label, inputMode }) => (
                        <Controller
                            key={name}
                            control={control}
                            name={name}
                            rules={{ deps: ['cp'] }}
                            render={({ field, fieldState }) => (
                                <Stack isFlexible>
                                    <TextField
                                        ref={field.ref}
                                        label={label}
                                        inputMode={inputMode}
                                        maxLength={8}
                                        value={field.value}
                                        error={fieldState.error?.message}
                                        onChangeText={field.onChange}
                                    />
                                </Stack>
                            )}
                        />
                    ))}
                </Stack>
                {derivedField && (
                    <AppText
                        variant="secondary"
                        color="info"
                        aria-live="polite">
                        {derivedField.label} {stats[derivedField.name]}, worked
                        out for you
                    </AppText>
                )}
                <Controller
                    control={control}
                    name="weatherBoosted"
                    render={({ field }) => (
                        <SwitchRow
                            label="Weather boosted"
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </Card>
        </TitledGroup>
    )
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' } })

export default SpawnStatsFields
