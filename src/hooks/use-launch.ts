import { type AppRuntime, createRuntime, stopRuntime } from '../context/runtime'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { AppDependencies } from '../types/dependencies'
import type { RestartApp } from '../context/restart-context'

type Launch =
    | { status: 'loading' | 'failed' }
    | { status: 'ready'; runtime: AppRuntime; key: number }

/** Creates the runtime on mount, and again on each call of restartApp. */
export const useLaunch = (
    dependencies: AppDependencies,
): { launch: Launch; restartApp: RestartApp } => {
    const [launch, setLaunch] = useState<Launch>({ status: 'loading' })
    const runtimeRef = useRef<AppRuntime>(undefined)
    const launchCount = useRef(0)
    const pendingPreparations = useRef<(() => Promise<void>)[]>([])

    const restartApp = useCallback<RestartApp>(
        async prepare => {
            const preparations = pendingPreparations.current
            if (prepare) preparations.push(prepare)
            setLaunch({ status: 'loading' })
            try {
                if (runtimeRef.current) await stopRuntime(runtimeRef.current)
                while (preparations.length > 0) {
                    await preparations[0]()
                    preparations.shift()
                }
                const runtime = await createRuntime(dependencies)
                runtimeRef.current = runtime
                setLaunch({
                    status: 'ready',
                    runtime,
                    key: ++launchCount.current,
                })
            } catch (error) {
                console.warn(`launch failed: ${error}`)
                setLaunch({ status: 'failed' })
            }
        },
        [dependencies],
    )

    useEffect(() => {
        restartApp()
    }, [restartApp])

    return { launch, restartApp }
}
