import { WATCHING_SLICES, openSettings } from '../../support/settings-flow'
import {
    createTestServer,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import { DEVICE_ID_KEY } from '../../../src/services/local/device-id'
import { screen } from '@testing-library/react-native'
import { spawnFactory } from '../../../test-data/factories'

const MINUTE_MS = 60_000

/** Launches a watching device with one report. Requests reach the server after latencyByRoute's delay. */
const launchWithData = async (latencyByRoute = {}) => {
    const server = createTestServer()
    const receivedRequests = []
    const adapter = async config => {
        const route = `${config.method} ${config.url}`
        if (latencyByRoute[route])
            await new Promise(resolve =>
                setTimeout(resolve, latencyByRoute[route]),
            )
        receivedRequests.push({
            route,
            deviceId: config.headers['X-Device-Id'],
        })
        return server.adapter(config)
    }
    const app = await launchApp({
        server: { ...server, adapter },
        storedSlices: WATCHING_SLICES,
    })
    await app.client.post('/reports', spawnFactory.build())
    await openSettings()
    const deviceId = app.storageEntries.get(DEVICE_ID_KEY)
    return {
        ...app,
        deviceId,
        getLastRoute: () =>
            receivedRequests.findLast(request => request.deviceId === deviceId)
                .route,
    }
}

const confirmDeletion = async () => {
    await press('button', 'Delete all my data')
    await press('button', 'Delete')
    await flushUpdates()
}

describe('Delete all my data', () => {
    it('removes the reports and returns to onboarding', async () => {
        const { server } = await launchWithData()

        await confirmDeletion()

        expect(server.store.reports).toEqual([])
        expect(
            screen.getByRole('button', { name: 'Use location' }),
        ).toBeOnTheScreen()
    })

    it('leaves only a new device id in storage, also after a relaunch', async () => {
        const { storageEntries, deviceId, relaunch } = await launchWithData()

        await confirmDeletion()
        await flushUpdates(MINUTE_MS)
        await relaunch()

        expect([...storageEntries.keys()]).toEqual([DEVICE_ID_KEY])
        expect(storageEntries.get(DEVICE_ID_KEY)).not.toBe(deviceId)
    })

    it('cancels notifications and background collection', async () => {
        const { server, phone } = await launchWithData()
        await server.addReport(spawnFactory.build({ lat: 52.521 }))
        await flushUpdates(MINUTE_MS)
        expect(phone.state.notifications).toHaveLength(1)

        await confirmDeletion()

        expect(phone.state).toMatchObject({
            notifications: [],
            isCollectingInBackground: false,
        })
    })

    it('waits for a request that is in flight', async () => {
        const { getLastRoute } = await launchWithData({ 'get /me': 5000 })

        await confirmDeletion()
        await flushUpdates(MINUTE_MS)

        expect(getLastRoute()).toBe('delete /me')
    })

    it('never sends a request that starts during the deletion', async () => {
        const { getLastRoute } = await launchWithData({
            'delete /me': 5000,
            'get /alerts': 8000,
        })
        await flushUpdates(17_000)

        await confirmDeletion()
        await flushUpdates(MINUTE_MS)

        expect(getLastRoute()).toBe('delete /me')
    })

    it('deletes nothing when the player cancels', async () => {
        const { server } = await launchWithData()

        await press('button', 'Delete all my data')
        await press('button', 'Cancel')

        expect(server.store.reports).toHaveLength(1)
    })

    it('is disabled offline and says why', async () => {
        const { updatePhone } = await launchWithData()

        await updatePhone({ isOnline: false })

        expect(
            screen.getByRole('button', { name: 'Delete all my data' }),
        ).toBeDisabled()
        expect(screen.getByText(/nothing can be deleted/)).toBeOnTheScreen()
    })

    it.each(['serverError', 'timeout'])(
        'deletes nothing and says so after a %s',
        async nextRequestFailure => {
            const { server, storageEntries, deviceId, updatePhone } =
                await launchWithData()
            await updatePhone({ nextRequestFailure })

            await confirmDeletion()

            expect(screen.getByRole('alert')).toHaveTextContent(
                /nothing was deleted/i,
            )
            expect(server.store.reports).toHaveLength(1)
            expect(storageEntries.get(DEVICE_ID_KEY)).toBe(deviceId)
            expect(storageEntries.get('persist:areas')).toContain('The park')
        },
    )

    it('resumes alerts after a failure', async () => {
        const { server, phone, updatePhone } = await launchWithData()
        await updatePhone({ nextRequestFailure: 'serverError' })
        await confirmDeletion()

        await server.addReport(spawnFactory.build({ lat: 52.521 }))
        await flushUpdates(MINUTE_MS)

        expect(phone.state.notifications).toHaveLength(1)
        expect(phone.state.isCollectingInBackground).toBe(true)
    })

    it('repeats a failed wipe on retry', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {})
        const { storageEntries } = await launchWithData()
        jest.spyOn(storageEntries, 'clear').mockImplementationOnce(() => {
            throw new Error('I/O error')
        })
        await confirmDeletion()

        await press('button', 'Try again')

        expect([...storageEntries.keys()]).toEqual([DEVICE_ID_KEY])
    })
})
