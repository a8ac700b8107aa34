import { type Option, listOptions } from '../../../utils/labels'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import { IV_COMBINATION_COUNT } from '../../../domain/stat-products'
import { LEAGUE_CP_CAPS } from '../../../domain/leagues'
import { LEAGUE_LABELS } from '../../../utils/describe-filters'
import type { League } from '../../../types/filters'
import React from 'react'
import SegmentedControl from '../../molecules/SegmentedControl'
import SteppedSliderField from '../../molecules/SteppedSliderField'
import SwitchRow from '../../molecules/SwitchRow'
import TitledGroup from '../../molecules/TitledGroup'
import { useFilters } from '../../../hooks/use-filters'

const LEAGUE_OPTIONS: Option<League | 'any'>[] = [
    { value: 'any', label: 'Any' },
    ...listOptions(LEAGUE_LABELS),
]

/** Roughly logarithmic, so that ranks up to 100 take more than half of the track. */
// prettier-ignore
const RANK_STEPS = [
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 25, 30, 40, 50, 75, 100,
    150, 200, 250, 300, 400, 500, 750, 1000, 1500, 2000, 3000, IV_COMBINATION_COUNT,
]

const formatCpCap = (cpCap: number): string =>
    cpCap === Infinity ? 'No CP cap' : `Up to ${cpCap} CP`

const LeagueFilter: React.FC = () => {
    const {
        filters: { league, maxRank, includesEvolutions },
        changeFilters,
    } = useFilters()
    return (
        <TitledGroup
            title="PvP league"
            note={league ? formatCpCap(LEAGUE_CP_CAPS[league]) : undefined}>
            <Card>
                <SegmentedControl
                    label="PvP league"
                    options={LEAGUE_OPTIONS}
                    value={league ?? 'any'}
                    onChange={value =>
                        changeFilters({
                            league: value === 'any' ? null : value,
                        })
                    }
                />
                {league ? (
                    <>
                        <SteppedSliderField
                            label="Rank up to"
                            valueText={`#${maxRank}`}
                            value={maxRank}
                            steps={RANK_STEPS}
                            onChange={value =>
                                changeFilters({ maxRank: value })
                            }
                        />
                        <SwitchRow
                            label="Count evolutions"
                            value={includesEvolutions}
                            onChange={value =>
                                changeFilters({ includesEvolutions: value })
                            }
                        />
                    </>
                ) : (
                    <AppText variant="secondary" color="textMuted">
                        Pick a league to filter spawns by rank.
                    </AppText>
                )}
            </Card>
        </TitledGroup>
    )
}

export default LeagueFilter
