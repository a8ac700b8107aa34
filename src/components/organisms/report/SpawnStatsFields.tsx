import { IV_LABELS, listOptions } from '../../../utils/labels'
import ReportField, { type ReportFieldsProps } from './ReportField'
import Card from '../../atoms/Card'
import DerivedNumberInput from '../../molecules/DerivedNumberInput'
import FieldError from '../../atoms/FieldError'
import IvInput from '../../molecules/IvInput'
import React from 'react'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import SwitchRow from '../../molecules/SwitchRow'
import TitledGroup from '../../molecules/TitledGroup'
import { parseSpawnStats } from '../../../utils/forms/spawn-form'

const NUMBER_FIELDS = [
    { name: 'level', label: 'Level', inputMode: 'decimal' },
    { name: 'cp', label: 'CP', inputMode: 'numeric' },
] as const

const SpawnStatsFields: React.FC<ReportFieldsProps> = ({ reportForm }) => {
    const { stats } = parseSpawnStats(reportForm.values)
    return (
        <TitledGroup title="Stats" note="optional">
            <Card style={styles.card}>
                <ReportField
                    reportForm={reportForm}
                    name="ivs"
                    render={({ value: ivs, error, onChange }) => (
                        <>
                            {listOptions(IV_LABELS).map(
                                ({ value: name, label }) => (
                                    <IvInput
                                        key={name}
                                        label={label}
                                        value={ivs[name]}
                                        onChange={iv =>
                                            onChange({ ...ivs, [name]: iv })
                                        }
                                    />
                                ),
                            )}
                            <FieldError message={error} />
                        </>
                    )}
                />
                <Stack isRow style={styles.numbers}>
                    {NUMBER_FIELDS.map(({ name, ...inputProps }) => (
                        <Stack key={name} isFlexible>
                            <ReportField
                                reportForm={reportForm}
                                name={name}
                                render={({ error, ...field }) => (
                                    <Stack gap={4}>
                                        <DerivedNumberInput
                                            {...inputProps}
                                            {...field}
                                            derivedValue={stats[name]}
                                            hasError={error !== undefined}
                                        />
                                        <FieldError message={error} />
                                    </Stack>
                                )}
                            />
                        </Stack>
                    ))}
                </Stack>
                <ReportField
                    reportForm={reportForm}
                    name="weatherBoosted"
                    render={({ value, onChange }) => (
                        <SwitchRow
                            label="Weather boosted"
                            value={value}
                            onChange={onChange}
                        />
                    )}
                />
            </Card>
        </TitledGroup>
    )
}

const styles = StyleSheet.create({
    card: { paddingVertical: 4, gap: 4 },
    numbers: { alignItems: 'flex-start' },
})

export default SpawnStatsFields
