import { IV_LABELS, listOptions } from '../../../utils/labels'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import IvBar from '../../atoms/IvBar'
import React from 'react'
import type { Spawn } from '../../../types/models'
import Stack from '../../atoms/Stack'
import StatTile from '../../molecules/StatTile'
import { StyleSheet } from 'react-native'
import { calculateIvPercent } from '../../../domain/combat-power'
import { completeSpawnStats } from '../../../domain/spawn-stats'
import { findSpecies } from '../../../domain/species'

interface SpawnDetailsProps {
    spawn: Spawn
}

const SpawnDetails: React.FC<SpawnDetailsProps> = ({ spawn }) => {
    const { cp, level, ivs } = completeSpawnStats(
        findSpecies(spawn.speciesId, spawn.form),
        spawn,
    )
    return (
        <>
            <Stack isRow>
                <StatTile label="CP" value={String(cp ?? '?')} />
                <StatTile label="Level" value={String(level ?? '?')} />
                <StatTile
                    label="IV"
                    value={ivs ? `${calculateIvPercent(ivs)}%` : '?'}
                />
            </Stack>
            {ivs && (
                <Card>
                    {listOptions(IV_LABELS).map(({ value: field, label }) => (
                        <Stack key={field} isRow>
                            <AppText style={styles.label}>{label}</AppText>
                            <IvBar value={ivs[field]} />
                            <AppText variant="strong" style={styles.value}>
                                {ivs[field]}
                            </AppText>
                        </Stack>
                    ))}
                </Card>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    label: { minWidth: 64 },
    value: { minWidth: 24, textAlign: 'right' },
})

export default SpawnDetails
