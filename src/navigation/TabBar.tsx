import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { IconName } from '../theme/icons'
import React from 'react'
import TabButton from '../components/molecules/TabButton'
import type { TabParamList } from '../types/navigation'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/themes'

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
    Map: 'map',
    Radar: 'radar',
    Report: 'plus-circle',
    Filters: 'tune-variant',
    Areas: 'vector-polygon',
}

const TabBar: React.FC<BottomTabBarProps> = ({
    state,
    descriptors,
    navigation,
    insets,
}) => {
    const styles = useStyles()
    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => (
                <TabButton
                    key={route.key}
                    label={route.name}
                    icon={TAB_ICONS[route.name as keyof TabParamList]}
                    isSelected={index === state.index}
                    badge={descriptors[route.key].options.tabBarBadge}
                    onPress={() => {
                        const event = navigation.emit({
                            type: 'tabPress',
                            target: route.key,
                            canPreventDefault: true,
                        })
                        if (!event.defaultPrevented)
                            navigation.navigate(route.name, route.params)
                    }}
                />
            ))}
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    bar: { flexDirection: 'row', backgroundColor: palette.surface },
}))

export default TabBar
