import type { AppDependencies } from './src/types/dependencies'
import ErrorBoundary from './src/components/organisms/settings/ErrorBoundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { QueryClientProvider } from '@tanstack/react-query'
import React from 'react'
import RecoveryScreen from './src/screens/settings/RecoveryScreen'
import { Provider as ReduxProvider } from 'react-redux'
import { RestartContext } from './src/context/restart-context'
import { RuntimeContext } from './src/context/runtime-context'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import ThemedRoot from './src/navigation/ThemedRoot'
import { removeStoredFeed } from './src/store/store'
import { useLaunch } from './src/hooks/use-launch'

interface AppProps {
    dependencies: AppDependencies
}

const App: React.FC<AppProps> = ({ dependencies }) => {
    const { launch, restartApp } = useLaunch(dependencies)

    const renderRecovery = (cause: 'storage' | 'crash'): React.ReactElement => (
        <RecoveryScreen
            cause={cause}
            onRetry={() => restartApp()}
            onClearCache={() =>
                restartApp(() => removeStoredFeed(dependencies.storage))
            }
        />
    )

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                {launch.status === 'failed' && renderRecovery('storage')}
                {launch.status === 'ready' && (
                    <ErrorBoundary
                        key={launch.key}
                        fallback={renderRecovery('crash')}>
                        <RestartContext value={restartApp}>
                            <RuntimeContext value={launch.runtime}>
                                <ReduxProvider store={launch.runtime.store}>
                                    <QueryClientProvider
                                        client={launch.runtime.queryClient}>
                                        <ThemedRoot />
                                    </QueryClientProvider>
                                </ReduxProvider>
                            </RuntimeContext>
                        </RestartContext>
                    </ErrorBoundary>
                )}
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}

export default App
