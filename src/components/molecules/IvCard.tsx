import { type BattleStats, MAX_IV } from '../../domain/combat-power'
import { IV_LABELS, listOptions } from '../../utils/labels'
import { StyleSheet, useWindowDimensions } from 'react-native'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import IvBar from '../atoms/IvBar'
import type { Ivs } from '../../types/species'
import React from 'react'
import Stack from '../atoms/Stack'
import { joinParts } from '../../utils/format'

const LABEL_WIDTH = 64
const VALUE_WIDTH = 24

interface IvCardProps {
    ivs: Ivs
    battleStats?: BattleStats
}

const IvCard: React.FC<IvCardProps> = ({ ivs, battleStats }) => {
    const { fontScale } = useWindowDimensions()
    return (
        <Card>
            {listOptions(IV_LABELS).map(({ value: field, label }) => (
                <Stack
                    key={field}
                    isRow
                    accessible
                    role="group"
                    aria-label={`${label} ${ivs[field]} of ${MAX_IV}`}>
                    <AppText style={{ minWidth: LABEL_WIDTH * fontScale }}>
                        {label}
                    </AppText>
                    <IvBar value={ivs[field]} />
                    <AppText
                        variant="strong"
                        style={[
                            styles.value,
                            { minWidth: VALUE_WIDTH * fontScale },
                        ]}>
                        {ivs[field]}
                    </AppText>
                </Stack>
            ))}
            {battleStats && (
                <AppText variant="secondary" color="textMuted">
                    {joinParts(
                        `In battle: ${battleStats.attack.toFixed(1)} attack`,
                        `${battleStats.defense.toFixed(1)} defense`,
                        `${battleStats.hp} HP`,
                    )}
                </AppText>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({ value: { textAlign: 'right' } })

export default IvCard
