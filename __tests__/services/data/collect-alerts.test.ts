import {
    ORIGIN,
    START_TIME,
    placeFactory,
    raidFactory,
    spawnFactory,
} from '../../../test-data/factories'
import { DEVICE_ID_KEY } from '../../../src/services/local/device-id'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'
import { collectAlertsInBackground } from '../../../src/services/data/collect-alerts'
import { createApiClient } from '../../../src/services/network/client'
import { createMemoryApi } from '../../../dev/memory-api/memory-api'
import { createMemoryStorage } from '../../../dev/stand-ins/memory-storage'
import { v4 as createUuid } from 'uuid'
import { getWatchArea } from '../../../src/domain/watches'
import { serializeSlice } from '../../../test-data/stored-slices'

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))

const createWatchingDevice = async () => {
    const { adapter } = createMemoryApi(() => Date.now())
    const createClient = deviceId =>
        createApiClient({ baseUrl: '', adapter, deviceId })
    const deviceId = createUuid()
    const area = getWatchArea({ shape: 'circle', center: ORIGIN, radiusM: 300 })
    await createClient(deviceId).put('/watches', {
        watches: [
            { kind: 'species', value: '184', area },
            { kind: 'raidTier', value: '5', area },
        ],
    })
    const entries = new Map([
        [DEVICE_ID_KEY, deviceId],
        ['persist:alerts', serializeSlice({ pushToken: 'token' })],
    ])
    const transport = jest.fn(adapter)
    const push = {
        hasPermission: jest.fn(async () => true),
        showNotification: jest.fn(async () => {}),
    }
    return {
        entries,
        transport,
        push,
        reporter: createClient(TEST_DEVICE_IDS.moderator),
        runCollection: () =>
            collectAlertsInBackground({
                api: { baseUrl: '', adapter: transport },
                storage: createMemoryStorage(entries),
                push,
            }),
    }
}

describe('collectAlertsInBackground', () => {
    it("names a spawn's IV percentage, stats and end", async () => {
        const { reporter, push, runCollection } = await createWatchingDevice()
        await reporter.post(
            '/reports',
            spawnFactory.build({ level: 20, ivAtk: 15, ivDef: 15, ivSta: 15 }),
        )

        await runCollection()

        expect(push.showNotification).toHaveBeenCalledWith(
            expect.objectContaining({
                title: 'Azumarill · 100% IV',
                body: 'Until 12:10 · CP 907 · L20 · 15/15/15',
                lifetimeMs: 600_000,
            }),
        )
    })

    it("names an egg's gym and start", async () => {
        const { reporter, push, runCollection } = await createWatchingDevice()
        const { data: gym } = await reporter.post(
            '/places',
            placeFactory.build({ kind: 'gym' }),
        )
        await reporter.post('/reports', raidFactory.build({ placeId: gym.id }))

        await runCollection()

        expect(push.showNotification).toHaveBeenCalledWith(
            expect.objectContaining({
                title: 'Tier 5 egg',
                body: 'Starts at 12:05 · Fern Fountain',
            }),
        )
    })

    it('shows an alert once', async () => {
        const { reporter, push, runCollection } = await createWatchingDevice()
        await reporter.post('/reports', spawnFactory.build())

        await runCollection()
        await runCollection()

        expect(push.showNotification).toHaveBeenCalledTimes(1)
    })

    it('repeats an alert whose notification failed', async () => {
        const { reporter, push, runCollection } = await createWatchingDevice()
        await reporter.post('/reports', spawnFactory.build())
        push.showNotification.mockRejectedValueOnce(new Error('display failed'))
        await expect(runCollection()).rejects.toThrow('display failed')

        await runCollection()

        expect(push.showNotification).toHaveBeenCalledTimes(2)
    })

    it.each([
        ['without a device id', ({ entries }) => entries.delete(DEVICE_ID_KEY)],
        [
            'after data deletion',
            ({ entries }) => entries.delete('persist:alerts'),
        ],
        [
            'with alerts off',
            ({ entries }) =>
                entries.set(
                    'persist:alerts',
                    serializeSlice({ pushToken: null }),
                ),
        ],
        [
            'without the permission',
            ({ push }) => push.hasPermission.mockResolvedValue(false),
        ],
    ])('sends and stores nothing %s', async (_, changeDevice) => {
        const device = await createWatchingDevice()
        changeDevice(device)
        const expectedEntries = new Map(device.entries)

        await device.runCollection()

        expect(device.transport).not.toHaveBeenCalled()
        expect(device.entries).toEqual(expectedEntries)
    })
})
