import {
    PERFECT_IVS,
    ZERO_IVS,
    calculateBattleStats,
    calculateCp,
} from '../../../domain/combat-power'
import {
    type SpawnAnalysis,
    analyzeSpawn,
} from '../../../domain/spawn-analysis'
import { formatIvRange, formatRange } from '../../../utils/describe-stats'
import AppText from '../../atoms/AppText'
import BoostTile from './BoostTile'
import Card from '../../atoms/Card'
import IvCard from '../../molecules/IvCard'
import IvCombinationsCard from '../../molecules/IvCombinationsCard'
import NoticeBanner from '../../molecules/NoticeBanner'
import React from 'react'
import type { Spawn } from '../../../types/models'
import SpawnRanks from './SpawnRanks'
import Stack from '../../atoms/Stack'
import StatTile from '../../molecules/StatTile'
import { StyleSheet } from 'react-native'

interface SpawnDetailsProps {
    spawn: Spawn
}

/** Says what follows from a report whose stats are incomplete. */
const describeMissingStats = ({
    species,
    cp,
    level,
    ivRange,
    possibleLevels,
}: SpawnAnalysis): string | undefined => {
    if (!species)
        return 'Tallgrass has no stats for this species yet. An app update may add them.'
    if (ivRange) return undefined
    if (cp === undefined) {
        return level === undefined
            ? undefined
            : `At this level its CP is ${formatRange(calculateCp(species, ZERO_IVS, level), calculateCp(species, PERFECT_IVS, level))}, depending on its IVs.`
    }
    return level === undefined && possibleLevels.length > 0
        ? `At this CP it is level ${formatRange(possibleLevels[0], possibleLevels[possibleLevels.length - 1])}.`
        : 'No IVs match these numbers, so the report may have a typo.'
}

const SpawnDetails: React.FC<SpawnDetailsProps> = ({ spawn }) => {
    const analysis = analyzeSpawn(spawn)
    const { species, cp, level, ivs, ivCombinations, ivRange } = analysis
    const hasStats =
        cp !== undefined || level !== undefined || ivs !== undefined
    const notice = describeMissingStats(analysis)
    return (
        <>
            <Stack isRow>
                {hasStats ? (
                    <>
                        <StatTile label="CP" value={String(cp ?? '?')} />
                        <StatTile label="Level" value={String(level ?? '?')} />
                        <StatTile
                            label="IV"
                            value={ivRange ? formatIvRange(ivRange) : '?'}
                        />
                    </>
                ) : (
                    <Card isFlush style={styles.placeholder}>
                        <AppText variant="rowTitle">Stats not reported</AppText>
                        <AppText variant="secondary" color="textMuted">
                            Catch it to see its CP and IVs.
                        </AppText>
                    </Card>
                )}
                <BoostTile spawn={spawn} />
            </Stack>
            {notice !== undefined && (
                <NoticeBanner icon="information-outline" message={notice} />
            )}
            {ivs && (
                <IvCard
                    ivs={ivs}
                    battleStats={
                        species && level !== undefined
                            ? calculateBattleStats(species, ivs, level)
                            : undefined
                    }
                />
            )}
            {!ivs && ivRange && (
                <IvCombinationsCard
                    combinations={ivCombinations}
                    range={ivRange}
                />
            )}
            {species && (
                <SpawnRanks species={species} ivs={ivs} level={level} />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    placeholder: {
        flex: 2.5,
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingHorizontal: 14,
        paddingVertical: 8,
    },
})

export default SpawnDetails
