import { MAX_WATCH_COUNT, type WatchRule } from '../../../domain/watches'
import { RAID_TIER_LABELS, listOptions } from '../../../utils/labels'
import React, { useState } from 'react'
import {
    selectWatchRules,
    watchRemoved,
    watchSaved,
} from '../../../store/slices/alerts-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import ChipGroup from '../../molecules/ChipGroup'
import PillButton from '../../atoms/PillButton'
import type { Species } from '../../../types/species'
import SpeciesPickerModal from '../SpeciesPickerModal'
import SpeciesWatchRow from './SpeciesWatchRow'
import TitledGroup from '../../molecules/TitledGroup'
import { getSpeciesName } from '../../../domain/species'
import { useToast } from '../../../context/toast-context'

const LIMIT_MESSAGE = `You can watch up to ${MAX_WATCH_COUNT} species and raid tiers. Remove one to add another.`

/** A watch matches every form of its species. */
const isBaseForm = (species: Species): boolean => species.form === undefined

const WatchList: React.FC = () => {
    const dispatch = useAppDispatch()
    const showToast = useToast()
    const rules = useAppSelector(selectWatchRules)
    const [isPicking, setIsPicking] = useState(false)
    const [expandedValue, setExpandedValue] = useState<string>()
    const speciesRules = rules.filter(rule => rule.kind === 'species')
    const tiers = rules
        .filter(rule => rule.kind === 'raidTier')
        .map(rule => rule.value)
    const isFull = rules.length >= MAX_WATCH_COUNT

    const toggleTier = (value: string): void => {
        const rule: WatchRule = { kind: 'raidTier', value }
        if (tiers.includes(value)) dispatch(watchRemoved(rule))
        else if (isFull) showToast({ message: LIMIT_MESSAGE })
        else dispatch(watchSaved(rule))
    }

    const addSpecies = (species: Species): void => {
        const value = String(species.id)
        if (!speciesRules.some(rule => rule.value === value))
            dispatch(watchSaved({ kind: 'species', value }))
        setExpandedValue(value)
    }

    const removeSpecies = (rule: WatchRule): void => {
        dispatch(watchRemoved(rule))
        showToast({
            message: `Stopped watching ${getSpeciesName(Number(rule.value))}.`,
            action: {
                label: 'Undo',
                onPress: () => dispatch(watchSaved(rule)),
            },
        })
    }

    return (
        <>
            <TitledGroup title="Raid tiers">
                <ChipGroup<string>
                    label="Raid tiers"
                    options={listOptions(RAID_TIER_LABELS)}
                    selected={tiers}
                    onPress={toggleTier}
                />
            </TitledGroup>
            <TitledGroup
                title="Species"
                note={
                    speciesRules.length > 0
                        ? String(speciesRules.length)
                        : undefined
                }>
                <PillButton
                    label="Watch a species"
                    icon="plus"
                    isDisabled={isFull}
                    onPress={() => setIsPicking(true)}
                />
                {(isFull || speciesRules.length === 0) && (
                    <AppText variant="secondary" color="textMuted">
                        {isFull
                            ? LIMIT_MESSAGE
                            : 'No species yet. A watch covers wild spawns of every form, with a minimum IV if you like.'}
                    </AppText>
                )}
                {speciesRules.length > 0 && (
                    <Card isFlush>
                        {speciesRules.map(rule => (
                            <SpeciesWatchRow
                                key={rule.value}
                                rule={rule}
                                isExpanded={rule.value === expandedValue}
                                onToggle={() =>
                                    setExpandedValue(
                                        rule.value === expandedValue
                                            ? undefined
                                            : rule.value,
                                    )
                                }
                                onChange={changedRule =>
                                    dispatch(watchSaved(changedRule))
                                }
                                onRemove={() => removeSpecies(rule)}
                            />
                        ))}
                    </Card>
                )}
            </TitledGroup>
            {isPicking && (
                <SpeciesPickerModal
                    title="Watch a species"
                    isEligible={isBaseForm}
                    onPick={addSpecies}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </>
    )
}

export default WatchList
