import {
    PERFECT_IVS,
    describeBackends,
    test,
} from './support/contract-fixtures'
import { expect } from '@playwright/test'
import { randomUUID } from 'node:crypto'

describeBackends('scans', () => {
    test('return only the objects within the radius', async ({
        api,
        origin,
    }) => {
        const { id } = await api.addReport(
            api.buildSpawn({ lat: origin.lat + 0.0044 }),
        )
        await api.addReport(api.buildSpawn({ lat: origin.lat + 0.0046 }))

        expect(await api.scan()).toMatchObject({
            isTruncated: false,
            spawns: [{ id, speciesId: 184, reporterTrust: 50, isOwn: false }],
        })
    })

    test('return only the objects inside a polygon', async ({
        api,
        origin: { lat, lon },
    }) => {
        const { id } = await api.addReport(
            api.buildSpawn({ lat: lat + 0.001, lon: lon + 0.001 }),
        )
        await api.addReport(
            api.buildSpawn({ lat: lat + 0.003, lon: lon + 0.003 }),
        )
        const polygon = [
            { lat, lon },
            { lat: lat + 0.004, lon },
            { lat, lon: lon + 0.004 },
        ]

        const { data } = await api
            .createDevice()
            .client.post('/live/scan', { polygon })

        expect(data.spawns).toMatchObject([{ id }])
    })

    test('are refused for 30 seconds', async ({ api }) => {
        const device = api.createDevice()
        await device.scan()

        const { status, data, headers } = await device.scan()
        await api.advanceClock(30)

        expect([status, data.code]).toEqual([429, 'scan_cooldown'])
        expect(headers['retry-after']).toBe(String(data.retryAfter))
        expect((await device.scan()).status).toBe(200)
    })
})

describeBackends('reports', () => {
    test('are stored once when retried', async ({ api }) => {
        const device = api.createDevice()
        const spawn = api.buildSpawn({ id: randomUUID() })

        const responses = [
            await device.report(spawn),
            await device.report(spawn),
        ]

        expect(responses.map(({ status }) => status)).toEqual([201, 200])
        expect((await device.read('/me/reports')).reports).toHaveLength(1)
    })

    test('are limited to 30 an hour', async ({ api }) => {
        const device = api.createDevice()
        for (let speciesId = 1; speciesId <= 30; speciesId++)
            expect(
                (await device.report(api.buildSpawn({ speciesId }))).status,
            ).toBe(201)

        expect((await device.report(api.buildSpawn())).data.code).toBe(
            'report_limit',
        )
    })

    test('end on time and earn one trust', async ({ api }) => {
        const device = api.createDevice()
        await device.report(api.buildSpawn())

        await api.advanceClock(600)

        expect((await api.scan()).spawns).toEqual([])
        expect((await device.read('/me/reports')).reports).toMatchObject([
            { status: 'ended', reporterTrust: 51 },
        ])
    })

    test('merge unless their stats conflict', async ({ api }) => {
        const first = await api.addReport(api.buildSpawn({ level: 20 }))
        const duplicate = await api.addReport(api.buildSpawn(PERFECT_IVS))
        const conflicting = await api.addReport(api.buildSpawn({ level: 21 }))

        expect(duplicate).toMatchObject({
            isMerged: true,
            mapUpdate: {
                objects: [{ id: first.id, level: 20, ...PERFECT_IVS }],
            },
        })
        expect(conflicting.isMerged).toBe(false)
        expect((await api.scan()).spawns).toHaveLength(2)
    })

    test('of a merged spawn end at its exact time', async ({ api }) => {
        await api.addReport(api.buildSpawn())
        await api.addReport(
            api.buildSpawn({
                despawnAt: api.formatTime(15),
                isDespawnEstimated: true,
            }),
        )

        await api.advanceClock(600)

        expect((await api.scan()).spawns).toEqual([])
    })

    test('can be edited by their device for 10 minutes', async ({ api }) => {
        const device = api.createDevice()
        const { id } = await api.addReport(
            api.buildSpawn({ despawnAt: api.formatTime(30) }),
            device,
        )
        const edit = async ({ client }) =>
            (await client.patch(`/reports/${id}`, { cp: 500 })).data

        expect((await edit(api.createDevice())).code).toBe('forbidden')
        expect((await edit(device)).cp).toBe(500)
        await api.advanceClock(601)
        expect((await edit(device)).code).toBe('edit_window_closed')
    })

    test('at a place cover the older one until deleted', async ({ api }) => {
        const device = api.createDevice()
        const { id: placeId } = await api.addPlace()
        const invasion = {
            type: 'invasion',
            placeId,
            kind: 'grunt',
            endAt: api.formatTime(30),
        }
        const older = await api.addReport(invasion)
        const newer = await api.addReport(invasion, device)

        expect((await api.scan()).invasions).toMatchObject([{ id: newer.id }])
        await device.client.delete(`/reports/${newer.id}`)
        expect((await api.scan()).invasions).toMatchObject([{ id: older.id }])
    })

    test('at a place do not become the newest by an edit', async ({ api }) => {
        const device = api.createDevice()
        const { id: placeId } = await api.addPlace()
        const lure = {
            type: 'lure',
            placeId,
            kind: 'mossy',
            endAt: api.formatTime(30),
        }
        const older = await api.addReport(lure, device)
        const newer = await api.addReport(lure)

        await device.client.patch(`/reports/${older.id}`, { kind: 'rainy' })

        expect((await api.scan()).lures).toMatchObject([{ id: newer.id }])
    })

    test('at a place update the own live report', async ({ api }) => {
        const device = api.createDevice()
        const { id: placeId } = await api.addPlace({ kind: 'gym' })
        const state = { type: 'gym', placeId, team: 'red', defenders: [] }
        const { id } = await api.addReport({ ...state, openSlots: 5 }, device)

        await device.report({ ...state, openSlots: 2 })

        expect((await api.scan()).gymStates).toMatchObject([
            { id, openSlots: 2 },
        ])
    })

    test('without a boss keep the boss of the raid', async ({ api }) => {
        const { id: placeId } = await api.addPlace({ kind: 'gym' })
        const raid = {
            type: 'raid',
            placeId,
            tier: '5',
            startAt: api.formatTime(-2),
        }
        await api.addReport({ ...raid, bossSpeciesId: 382 })

        await api.addReport(raid)

        expect((await api.scan()).raids).toMatchObject([{ bossSpeciesId: 382 }])
    })

    test('at the wrong kind of place are refused', async ({ api }) => {
        const { id: placeId } = await api.addPlace()

        expect(
            await api.createDevice().report({
                type: 'raid',
                placeId,
                tier: '5',
                startAt: api.formatTime(5),
            }),
        ).toMatchObject({
            status: 400,
            data: { code: 'wrong_place_kind' },
        })
    })

    test('of weather replace the earlier one in their cell', async ({
        api,
        origin,
    }) => {
        // The start of an hour, so that the reports cannot end during the test.
        await api.advanceClock(
            3600 - (((await api.advanceClock(0)) / 1000) % 3600) + 1,
        )
        await api.addReport({ type: 'weather', ...origin, condition: 'snow' })

        const { s2L10 } = await api.addReport({
            type: 'weather',
            ...origin,
            condition: 'rain',
        })

        expect(
            await api.createDevice().read('/weather', { s2L10 }),
        ).toMatchObject({ weather: [{ condition: 'rain' }] })
    })

    test("count each device's latest confirmation", async ({ api }) => {
        const { id: reportId } = await api.addReport(api.buildSpawn())
        const { client } = api.createDevice()

        await client.post('/confirmations', { reportId, isPresent: true })
        await client.post('/confirmations', { reportId, isPresent: false })

        const [{ presentCount, goneCount }] = (await api.scan()).spawns
        expect([presentCount, goneCount]).toEqual([undefined, 1])
    })
})
