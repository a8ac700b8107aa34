import MainTabsNavigator from './MainTabsNavigator'
import OnboardingScreen from '../screens/onboarding/OnboardingScreen'
import React from 'react'
import type { RootParamList } from '../types/navigation'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useAppSelector } from '../hooks/use-app-store'
import { useConnectivityTracking } from '../hooks/use-connectivity-tracking'
import { useFeedExpiry } from '../hooks/use-feed-expiry'
import { useLocationTracking } from '../hooks/use-location-tracking'

const RootStack = createNativeStackNavigator<RootParamList>()

const RootNavigator: React.FC = () => {
    const isOnboarded = useAppSelector(state => state.settings.isOnboarded)
    useConnectivityTracking()
    useLocationTracking()
    useFeedExpiry()

    return (
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
            {isOnboarded ? (
                <>
                    <RootStack.Screen
                        name="Tabs"
                        component={MainTabsNavigator}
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
