import {
    INVASION_KIND_LABELS,
    type Option,
    RAID_TIER_LABELS,
    REWARD_TYPE_LABELS,
    listOptions,
} from '../../../utils/labels'
import Card from '../../atoms/Card'
import ChipGroup from '../../molecules/ChipGroup'
import type { FilterSet } from '../../../types/filters'
import type { RaidTier } from '../../../types/models'
import React from 'react'
import SwitchRow from '../../molecules/SwitchRow'
import TitledGroup from '../../molecules/TitledGroup'
import { selectHasMaxBattle } from '../../../store/selectors/filter-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useFilters } from '../../../hooks/use-filters'

const RAID_TIER_OPTIONS = listOptions<RaidTier>({
    ...RAID_TIER_LABELS,
    1: '1',
    3: '3',
    5: '5',
})

/** The filters for raids, quests and invasions. */
const ActivityFilters: React.FC = () => {
    const { filters, changeFilters, toggleSelection } = useFilters()
    const hasMaxBattle = useAppSelector(selectHasMaxBattle)

    const renderSelection = <
        Field extends 'raidTiers' | 'rewardTypes' | 'invasionKinds',
    >(
        title: string,
        field: Field,
        options: Option<FilterSet[Field][number]>[],
    ): React.ReactElement => (
        <TitledGroup
            title={title}
            note={filters[field].length === 0 ? 'All' : undefined}>
            <ChipGroup<FilterSet[Field][number]>
                label={title}
                options={options}
                selected={filters[field]}
                onPress={value => toggleSelection(field, value)}
            />
        </TitledGroup>
    )

    return (
        <>
            {renderSelection('Raid tiers', 'raidTiers', RAID_TIER_OPTIONS)}
            <Card>
                <SwitchRow
                    label="Max battles only"
                    description={
                        hasMaxBattle
                            ? 'Hides all other raids'
                            : 'Not available here'
                    }
                    value={filters.maxOnly}
                    isDisabled={!hasMaxBattle && !filters.maxOnly}
                    onChange={maxOnly => changeFilters({ maxOnly })}
                />
            </Card>
            {renderSelection(
                'Quest rewards',
                'rewardTypes',
                listOptions(REWARD_TYPE_LABELS),
            )}
            {renderSelection(
                'Invasions',
                'invasionKinds',
                listOptions(INVASION_KIND_LABELS),
            )}
        </>
    )
}

export default ActivityFilters
