import { type AppRuntime, createRuntime } from './src/context/runtime'
import React, { useEffect, useState } from 'react'
import type { AppDependencies } from './src/types/dependencies'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { QueryClientProvider } from '@tanstack/react-query'
import { Provider as ReduxProvider } from 'react-redux'
import { RuntimeContext } from './src/context/runtime-context'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import ThemedRoot from './src/navigation/ThemedRoot'

interface AppProps {
    dependencies: AppDependencies
}

const App: React.FC<AppProps> = ({ dependencies }) => {
    const [runtime, setRuntime] = useState<AppRuntime>()

    useEffect(() => {
        createRuntime(dependencies).then(setRuntime)
    }, [dependencies])

    if (!runtime) return null
    return (
        <RuntimeContext value={runtime}>
            <ReduxProvider store={runtime.store}>
                <QueryClientProvider client={runtime.queryClient}>
                    <GestureHandlerRootView>
                        <SafeAreaProvider>
                            <ThemedRoot />
                        </SafeAreaProvider>
                    </GestureHandlerRootView>
                </QueryClientProvider>
            </ReduxProvider>
        </RuntimeContext>
    )
}

export default App
