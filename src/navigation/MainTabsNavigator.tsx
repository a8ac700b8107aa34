import {
    type BottomTabBarProps,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import { useAppDispatch, useAppSelector } from '../hooks/use-app-store'
import FiltersSheet from '../components/organisms/filters/FiltersSheet'
import MapScreen from '../screens/map/MapScreen'
import ObjectDetailSheet from '../components/organisms/detail/ObjectDetailSheet'
import RadarScreen from '../screens/radar/RadarScreen'
import React from 'react'
import ReportScreen from '../screens/report/ReportScreen'
import ScanAreasScreen from '../screens/areas/ScanAreasScreen'
import TabBar from './TabBar'
import type { TabParamList } from '../types/navigation'
import { filtersSheetToggled } from '../store/slices/session-slice'
import { selectActiveFilterCount } from '../store/selectors/filter-selectors'
import { useClockSync } from '../hooks/use-clock-sync'
import { useCooldownHaptics } from '../hooks/use-cooldown-haptics'

const Tabs = createBottomTabNavigator<TabParamList>()

const renderTabBar = (props: BottomTabBarProps): React.ReactElement => (
    <TabBar {...props} />
)

/** The Filters tab opens a sheet above the current tab and has no screen of its own. */
const EmptyScreen: React.FC = () => null

const MainTabsNavigator: React.FC = () => {
    const dispatch = useAppDispatch()
    useClockSync()
    useCooldownHaptics()
    const activeFilterCount = useAppSelector(selectActiveFilterCount)
    return (
        <>
            <Tabs.Navigator
                tabBar={renderTabBar}
                screenOptions={{ headerShown: false }}>
                <Tabs.Screen name="Map" component={MapScreen} />
                <Tabs.Screen name="Radar" component={RadarScreen} />
                <Tabs.Screen name="Report" component={ReportScreen} />
                <Tabs.Screen
                    name="Filters"
                    component={EmptyScreen}
                    options={{ tabBarBadge: activeFilterCount || undefined }}
                    listeners={{
                        tabPress: event => {
                            event.preventDefault()
                            dispatch(filtersSheetToggled(true))
                        },
                    }}
                />
                <Tabs.Screen name="Areas" component={ScanAreasScreen} />
            </Tabs.Navigator>
            <ObjectDetailSheet />
            <FiltersSheet />
        </>
    )
}

export default MainTabsNavigator
