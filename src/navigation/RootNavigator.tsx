import AlertsScreen from '../screens/settings/AlertsScreen'
import AreaEditorScreen from '../screens/areas/AreaEditorScreen'
import EditReportScreen from '../screens/my-reports/EditReportScreen'
import MainTabsNavigator from './MainTabsNavigator'
import ModerationQueueScreen from '../screens/moderation/ModerationQueueScreen'
import MyReportsScreen from '../screens/my-reports/MyReportsScreen'
import OnboardingScreen from '../screens/onboarding/OnboardingScreen'
import PlaceEditorScreen from '../screens/moderation/PlaceEditorScreen'
import PlaceFormScreen from '../screens/moderation/PlaceFormScreen'
import PrivacyScreen from '../screens/settings/PrivacyScreen'
import React from 'react'
import type { RootParamList } from '../types/navigation'
import RoutePlannerScreen from '../screens/routes/RoutePlannerScreen'
import SavedRoutesScreen from '../screens/routes/SavedRoutesScreen'
import SettingsScreen from '../screens/settings/SettingsScreen'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useAlertCollection } from '../hooks/use-alert-collection'
import { useAlertPresses } from '../hooks/use-alert-presses'
import { useAppSelector } from '../hooks/use-app-store'
import { useConnectivityTracking } from '../hooks/use-connectivity-tracking'
import { useFeedExpiry } from '../hooks/use-feed-expiry'
import { useLocationTracking } from '../hooks/use-location-tracking'
import { usePushPermissionTracking } from '../hooks/use-push-permission-tracking'
import { useSubscriptionTracking } from '../hooks/use-subscription-tracking'
import { useWriteFailureToast } from '../hooks/use-write-failure-toast'

const RootStack = createNativeStackNavigator<RootParamList>()

const RootNavigator: React.FC = () => {
    const isOnboarded = useAppSelector(state => state.settings.isOnboarded)
    useConnectivityTracking()
    useLocationTracking()
    useFeedExpiry()
    useWriteFailureToast()
    usePushPermissionTracking()
    useSubscriptionTracking()
    useAlertCollection()
    useAlertPresses()

    return (
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
            {isOnboarded ? (
                <>
                    <RootStack.Screen
                        name="Tabs"
                        component={MainTabsNavigator}
                    />
                    <RootStack.Screen
                        name="AreaEditor"
                        component={AreaEditorScreen}
                    />
                    <RootStack.Screen
                        name="MyReports"
                        component={MyReportsScreen}
                    />
                    <RootStack.Screen
                        name="EditReport"
                        component={EditReportScreen}
                    />
                    <RootStack.Screen
                        name="RoutePlanner"
                        component={RoutePlannerScreen}
                    />
                    <RootStack.Screen
                        name="SavedRoutes"
                        component={SavedRoutesScreen}
                    />
                    <RootStack.Screen
                        name="Settings"
                        component={SettingsScreen}
                    />
                    <RootStack.Screen name="Alerts" component={AlertsScreen} />
                    <RootStack.Screen
                        name="Privacy"
                        component={PrivacyScreen}
                    />
                    <RootStack.Screen
                        name="ModerationQueue"
                        component={ModerationQueueScreen}
                    />
                    <RootStack.Screen
                        name="PlaceEditor"
                        component={PlaceEditorScreen}
                    />
                    <RootStack.Screen
                        name="PlaceForm"
                        component={PlaceFormScreen}
                    />
                </>
            ) : (
                <RootStack.Screen
                    name="Onboarding"
                    component={OnboardingScreen}
                />
            )}
        </RootStack.Navigator>
    )
}

export default RootNavigator
