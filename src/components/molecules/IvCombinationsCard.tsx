import { type IvRange, groupByPercent } from '../../domain/iv-combinations'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount, formatNumber, joinParts } from '../../utils/format'
import { formatIvRange, formatIvs } from '../../utils/describe-stats'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import type { Ivs } from '../../types/species'
import PillButton from '../atoms/PillButton'
import TitledGroup from './TitledGroup'

const COLLAPSED_ROW_COUNT = 3

interface IvCombinationsCardProps {
    combinations: Ivs[]
    range: IvRange
}

const formatPerfectChance = (chance: number): string =>
    chance > 0
        ? `1 in ${formatNumber(Math.round(1 / chance))} chance of 100%`
        : 'No chance of 100%'

const IvCombinationsCard: React.FC<IvCombinationsCardProps> = ({
    combinations,
    range,
}) => {
    const [isExpanded, setIsExpanded] = useState(false)
    const groups = groupByPercent(combinations)
    return (
        <TitledGroup
            title="Possible IVs"
            note={formatCount(combinations.length, 'combination')}>
            <Card>
                <AppText>
                    {joinParts(
                        formatIvRange(range),
                        formatPerfectChance(range.perfectChance),
                    )}
                </AppText>
                {groups
                    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
                    .map(([percent, members]) => (
                        <View key={percent} style={styles.row}>
                            <AppText variant="strong" style={styles.percent}>
                                {percent}%
                            </AppText>
                            <AppText color="textMuted" style={styles.members}>
                                {members.map(formatIvs).join(', ')}
                            </AppText>
                        </View>
                    ))}
                {groups.length > COLLAPSED_ROW_COUNT && (
                    <PillButton
                        variant="text"
                        label={
                            isExpanded
                                ? 'Show fewer'
                                : `Show all ${formatNumber(combinations.length)}`
                        }
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </Card>
        </TitledGroup>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
    percent: { minWidth: 44 },
    members: { flex: 1 },
})

export default IvCombinationsCard
