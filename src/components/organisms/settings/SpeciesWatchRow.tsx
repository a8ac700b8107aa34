import { StyleSheet, View } from 'react-native'
import AppText from '../../atoms/AppText'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import SegmentedControl from '../../molecules/SegmentedControl'
import type { WatchRule } from '../../../domain/watches'
import { getSpeciesAppearance } from '../../../theme/appearance'
import { getSpeciesName } from '../../../domain/species'

const formatMinimumIv = (percent: number): string => {
    if (percent === 0) return 'Any'
    return percent === 100 ? '100%' : `${percent}%+`
}

const IV_OPTIONS = [0, 80, 90, 95, 100].map(percent => ({
    value: String(percent),
    label: formatMinimumIv(percent),
}))

interface SpeciesWatchRowProps {
    rule: WatchRule
    isExpanded: boolean
    onToggle: () => void
    onChange: (rule: WatchRule) => void
    onRemove: () => void
}

const SpeciesWatchRow: React.FC<SpeciesWatchRowProps> = ({
    rule,
    isExpanded,
    onToggle,
    onChange,
    onRemove,
}) => {
    const speciesId = Number(rule.value)
    const name = getSpeciesName(speciesId)
    const { minIvPercent = 0 } = rule
    const subtitle = `${formatMinimumIv(minIvPercent)} IV`
    return (
        <View>
            <ListRow
                title={name}
                subtitle={subtitle}
                accessibilityLabel={`${name}, ${subtitle}`}
                leading={
                    <ObjectAvatar
                        appearance={getSpeciesAppearance(speciesId)}
                        size={40}
                    />
                }
                trailing={
                    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
                }
                action={
                    <RoundButton
                        icon="close"
                        label={`Stop watching ${name}`}
                        onPress={onRemove}
                    />
                }
                onPress={onToggle}
            />
            {isExpanded && (
                <View style={styles.options}>
                    <SegmentedControl
                        label={`Minimum IV for ${name}`}
                        options={IV_OPTIONS}
                        value={String(minIvPercent)}
                        onChange={percent =>
                            onChange({
                                ...rule,
                                minIvPercent: Number(percent) || undefined,
                            })
                        }
                    />
                    {minIvPercent > 0 && (
                        <AppText variant="secondary" color="textMuted">
                            Reports without IVs won’t alert you.
                        </AppText>
                    )}
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    options: { gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
})

export default SpeciesWatchRow
