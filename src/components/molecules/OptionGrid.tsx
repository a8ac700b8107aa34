import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import ObjectAvatar from '../atoms/ObjectAvatar'
import type { Option } from '../../utils/labels'
import React from 'react'
import Touchable from '../atoms/Touchable'
import { View } from 'react-native'

const GAP = 6

export interface GridOption<Value> extends Option<Value> {
    icon: IconName
    /** Draws the icon as an avatar of this color. */
    color?: string
}

interface OptionGridProps<Value> {
    label: string
    options: GridOption<Value>[]
    value: Value | null
    columnCount?: number
    onChange: (value: Value) => void
}

/** A single choice among equally wide tiles. */
const OptionGrid = <Value extends string>({
    label,
    options,
    value,
    columnCount = 4,
    onChange,
}: OptionGridProps<Value>): React.ReactElement => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {options.map(({ icon, color, ...option }) => {
                const isSelected = option.value === value
                const tint = isSelected ? 'accent' : 'text'
                return (
                    <View
                        key={option.value}
                        style={[
                            styles.cell,
                            { width: `${100 / columnCount}%` },
                        ]}>
                        <Touchable
                            role="radio"
                            aria-label={option.label}
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[
                                styles.tile,
                                isSelected && styles.selected,
                            ]}>
                            {color ? (
                                <View style={styles.avatar}>
                                    <ObjectAvatar
                                        appearance={{
                                            icon,
                                            color,
                                            shape: 'circle',
                                        }}
                                        size={32}
                                    />
                                </View>
                            ) : (
                                <Icon
                                    name={icon}
                                    size={20}
                                    color={palette[tint]}
                                />
                            )}
                            <AppText
                                variant="secondary"
                                color={tint}
                                isCentered
                                maxFontSizeMultiplier={1.2}
                                style={styles.label}>
                                {option.label}
                            </AppText>
                        </Touchable>
                    </View>
                )
            })}
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
    cell: { padding: GAP / 2 },
    tile: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',

        paddingVertical: 4,
        borderRadius: RADIUS.chip,
        borderWidth: 1,
        borderColor: palette.surface,
        backgroundColor: palette.surface,
    },
    selected: {
        borderColor: palette.accent,
        backgroundColor: palette.accentContainer,
    },
    avatar: { paddingVertical: 4 },
    label: { fontWeight: '500' },
}))

export default OptionGrid
