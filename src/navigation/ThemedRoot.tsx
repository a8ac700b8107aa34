import { NavigationContainer } from '@react-navigation/native'
import React from 'react'
import RootNavigator from './RootNavigator'
import ThemeProvider from '../components/organisms/settings/ThemeProvider'
import ToastProvider from '../components/organisms/ToastProvider'
import { useAppSelector } from '../hooks/use-app-store'
import { useAppTheme } from '../theme/themes'

const ThemedNavigation: React.FC = () => (
    <NavigationContainer
        theme={useAppTheme().navigation}
        documentTitle={{ enabled: false }}>
        <RootNavigator />
    </NavigationContainer>
)

/** Applies the system theme, or the override from Settings, to Paper and React Navigation. */
const ThemedRoot: React.FC = () => {
    const preference = useAppSelector(state => state.settings.theme)
    return (
        <ThemeProvider preference={preference}>
            <ToastProvider>
                <ThemedNavigation />
            </ToastProvider>
        </ThemeProvider>
    )
}

export default ThemedRoot
