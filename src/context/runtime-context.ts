import { createContext, useContext } from 'react'
import type { AppDependencies } from '../types/dependencies'
import type { AppRuntime } from './runtime'

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined)

export const useRuntime = (): AppRuntime => {
    const runtime = useContext(RuntimeContext)
    if (!runtime)
        throw new Error('useRuntime requires a RuntimeContext provider')
    return runtime
}

export const useDependencies = (): AppDependencies => useRuntime().dependencies
