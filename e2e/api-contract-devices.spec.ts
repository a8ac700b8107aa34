import {
    PERFECT_IVS,
    describeBackends,
    test,
} from './support/contract-fixtures'
import { expect } from '@playwright/test'

describeBackends('alerts', () => {
    const createWatcher = async (api, { lat, lon }) => {
        const device = api.createDevice()
        const area = [
            { lat: lat - 0.002, lon: lon - 0.002 },
            { lat: lat - 0.002, lon: lon + 0.002 },
            { lat: lat + 0.002, lon },
        ]
        await device.client.put('/watches', {
            watches: [
                { kind: 'species', value: '184', minIvPercent: 90, area },
            ],
        })
        return device
    }

    test('arrive once per matching spawn', async ({ api, origin }) => {
        const watcher = await createWatcher(api, origin)
        const { id } = await api.addReport(api.buildSpawn(PERFECT_IVS))
        await api.addReport(api.buildSpawn(PERFECT_IVS))
        await api.addReport(api.buildSpawn({ ...PERFECT_IVS, ivAtk: 0 }))
        await api.addReport(
            api.buildSpawn({ ...PERFECT_IVS, lat: origin.lat + 0.003 }),
        )

        expect((await watcher.read('/alerts')).alerts).toMatchObject([
            { object: { id } },
        ])
    })

    test('disappear when the spawn is hidden', async ({ api, origin }) => {
        const watcher = await createWatcher(api, origin)

        await api.addFlags(await api.addReport(api.buildSpawn(PERFECT_IVS)), 3)

        expect((await watcher.read('/alerts')).alerts).toEqual([])
    })
})

describeBackends('data deletion', () => {
    test("removes the device's reports and keeps a merged one", async ({
        api,
    }) => {
        const device = api.createDevice()
        await device.report(api.buildSpawn())
        await device.report(api.buildSpawn({ speciesId: 1 }))
        const { id } = await api.addReport(api.buildSpawn())

        expect((await device.client.delete('/me')).status).toBe(204)

        expect((await api.scan()).spawns).toMatchObject([{ id }])
    })
})
