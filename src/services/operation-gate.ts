/** Suspends the side effects of one runtime: its requests, storage writes and notifications. */
export interface OperationGate {
    /** Starts operation at once, or after resumeOperations if the gate is suspended. */
    runOperation: <Result>(operation: () => Promise<Result>) => Promise<Result>
    /** Holds new operations, and resolves after the running ones have settled. */
    suspendOperations: () => Promise<void>
    resumeOperations: () => void
}

export const createOperationGate = (): OperationGate => {
    const runningOperations = new Set<Promise<unknown>>()
    const resumeCallbacks: (() => void)[] = []
    let isSuspended = false

    return {
        runOperation: async operation => {
            while (isSuspended)
                await new Promise<void>(resolve =>
                    resumeCallbacks.push(resolve),
                )
            const result = operation()
            runningOperations.add(result)
            try {
                return await result
            } finally {
                runningOperations.delete(result)
            }
        },
        suspendOperations: async () => {
            isSuspended = true
            await Promise.allSettled([...runningOperations])
        },
        resumeOperations: () => {
            isSuspended = false
            resumeCallbacks.splice(0).forEach(resume => resume())
        },
    }
}
