import { StyleSheet, View } from 'react-native'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import type { ColorName } from '../../theme/colors'
import { LEAGUES } from '../../domain/leagues'
import { LEAGUE_LABELS } from '../../utils/describe-filters'
import type { League } from '../../types/filters'
import React from 'react'
import type { Species } from '../../types/species'
import Stack from '../atoms/Stack'
import TitledGroup from './TitledGroup'
import { useIsNarrow } from '../../theme/use-is-narrow'

export interface LeagueCell {
    value: string
    detail: string
    /** Replaces value and detail for screen readers. */
    description: string
    color?: ColorName
    isEmphasized?: boolean
}

interface LeagueTableProps {
    title: string
    footnote: string
    rows: Species[]
    getCell: (species: Species, league: League) => LeagueCell
}

const LeagueTable: React.FC<LeagueTableProps> = ({
    title,
    footnote,
    rows,
    getCell,
}) => {
    const isNameInline = !useIsNarrow()
    const cellStyle = [styles.cell, isNameInline && styles.inlineCell]

    const renderCell = (
        species: Species,
        league: League,
    ): React.ReactElement => {
        const { value, detail, description, color, isEmphasized } = getCell(
            species,
            league,
        )
        return (
            <View
                key={league}
                accessible
                role="group"
                aria-label={`${species.name}, ${LEAGUE_LABELS[league]} League: ${description}`}
                style={cellStyle}>
                <AppText
                    variant={isEmphasized ? 'strong' : 'body'}
                    color={color}>
                    {value}
                </AppText>
                <AppText
                    variant="caption"
                    color="textMuted"
                    style={styles.detail}>
                    {detail}
                </AppText>
            </View>
        )
    }

    return (
        <TitledGroup title={title}>
            <Card>
                <Stack isRow gap={0} aria-hidden>
                    {isNameInline && <View style={styles.name} />}
                    {LEAGUES.map(league => (
                        <View key={league} style={cellStyle}>
                            <AppText variant="secondary" color="textMuted">
                                {LEAGUE_LABELS[league]}
                            </AppText>
                        </View>
                    ))}
                </Stack>
                {rows.map(species => (
                    <View key={species.key}>
                        {!isNameInline && (
                            <AppText variant="strong">{species.name}</AppText>
                        )}
                        <Stack isRow gap={0}>
                            {isNameInline && (
                                <AppText style={styles.name}>
                                    {species.name}
                                </AppText>
                            )}
                            {LEAGUES.map(league => renderCell(species, league))}
                        </Stack>
                    </View>
                ))}
                <AppText variant="secondary" color="textMuted">
                    {footnote}
                </AppText>
            </Card>
        </TitledGroup>
    )
}

const styles = StyleSheet.create({
    name: { flex: 1.35 },
    cell: { flex: 1, alignSelf: 'flex-start' },
    inlineCell: { alignItems: 'flex-end' },
    detail: { fontWeight: '400' },
})

export default LeagueTable
