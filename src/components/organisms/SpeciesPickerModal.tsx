import { FlashList, type FlashListRef } from '@shopify/flash-list'
import React, { useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import AppText from '../atoms/AppText'
import FullScreenModal from './FullScreenModal'
import ListRow from '../molecules/ListRow'
import ObjectAvatar from '../atoms/ObjectAvatar'
import { SCREEN_PADDING } from '../../theme/metrics'
import SearchField from '../molecules/SearchField'
import type { Species } from '../../types/species'
import StateMessage from '../molecules/StateMessage'
import Tag from '../atoms/Tag'
import { formatTypes } from '../../utils/describe-report'
import { getSpeciesAppearance } from '../../theme/appearance'
import { searchSpecies } from '../../domain/species-search'
import { speciesPicked } from '../../store/slices/settings-slice'

interface SpeciesPickerModalProps {
    title?: string
    /** Limits the list. By default it omits Mega and Primal forms. */
    isEligible?: (species: Species) => boolean
    onPick: (species: Species) => void
    onClose: () => void
}

const isWildSpecies = (species: Species): boolean => !species.isRaidOnly

/** Calls onClose after onPick. */
const SpeciesPickerModal: React.FC<SpeciesPickerModalProps> = ({
    title = 'Species',
    isEligible = isWildSpecies,
    onPick,
    onClose,
}) => {
    const dispatch = useAppDispatch()
    const recentKeys = useAppSelector(state => state.settings.recentSpeciesKeys)
    const [query, setQuery] = useState('')
    const listRef = useRef<FlashListRef<Species>>(null)

    const results = useMemo(
        () => searchSpecies(query, recentKeys).filter(isEligible),
        [query, isEligible, recentKeys],
    )

    const changeQuery = (text: string): void => {
        setQuery(text)
        listRef.current?.scrollToOffset({ offset: 0, animated: false })
    }

    const pickSpecies = (species: Species): void => {
        dispatch(speciesPicked(species.key))
        onPick(species)
        onClose()
    }

    return (
        <FullScreenModal title={title} isScrollable={false} onClose={onClose}>
            <View style={styles.search}>
                <SearchField
                    label="Name or dex number"
                    value={query}
                    autoFocus
                    onChange={changeQuery}
                    onSubmit={() => {
                        if (query.trim() && results.length > 0)
                            pickSpecies(results[0])
                    }}
                />
            </View>
            <FlashList
                ref={listRef}
                data={results}

                keyExtractor={species => species.key}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                    <StateMessage
                        icon="magnify-close"
                        title="No species matches"
                        message="Check the spelling, or try its dex number."
                    />
                }
                renderItem={({ item: species }) => (
                    <ListRow
                        title={species.name}
                        accessibilityLabel={species.name}
                        subtitle={formatTypes(species)}
                        leading={
                            <ObjectAvatar
                                appearance={getSpeciesAppearance(
                                    species.id,
                                    species.form,
                                )}
                                size={40}
                            />
                        }
                        tags={
                            recentKeys.includes(species.key) && (
                                <Tag label="Recent" color="info" />
                            )
                        }
                        trailing={
                            <AppText variant="secondary" color="textMuted">
                                #{species.id}
                            </AppText>
                        }
                        onPress={() => pickSpecies(species)}
                    />
                )}
            />
        </FullScreenModal>
    )
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
    list: { paddingHorizontal: 4 },
})

export default SpeciesPickerModal
