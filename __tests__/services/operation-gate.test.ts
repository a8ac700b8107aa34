import { createOperationGate } from '../../src/services/operation-gate'
import { setImmediate as flushPromises } from 'node:timers/promises'

describe('an operation gate', () => {
    it('completes a suspension only after the running operations have settled', async () => {
        const gate = createOperationGate()
        let rejectOperation
        gate.runOperation(
            () => new Promise((_, reject) => (rejectOperation = reject)),
        ).catch(() => {})
        const onSuspended = jest.fn()

        gate.suspendOperations().then(onSuspended)
        await flushPromises()
        expect(onSuspended).not.toHaveBeenCalled()

        rejectOperation(new Error('timeout'))
        await flushPromises()
        expect(onSuspended).toHaveBeenCalled()
    })

    it('holds a new operation until it resumes', async () => {
        const gate = createOperationGate()
        const operation = jest.fn(async () => 'result')
        await gate.suspendOperations()

        const result = gate.runOperation(operation)
        await flushPromises()
        expect(operation).not.toHaveBeenCalled()

        gate.resumeOperations()
        expect(await result).toBe('result')
    })
})
