import { createContext, useContext } from 'react'

/** Stops and unmounts the runtime, runs prepare, and launches a new runtime. A failed prepare is repeated on retry. */
export type RestartApp = (prepare?: () => Promise<void>) => void

export const RestartContext = createContext<RestartApp | undefined>(undefined)

export const useRestartApp = (): RestartApp => {
    const restartApp = useContext(RestartContext)
    if (!restartApp)
        throw new Error('useRestartApp requires a RestartContext provider')
    return restartApp
}
