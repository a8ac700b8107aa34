import { describeBackends, test } from './support/contract-fixtures'
import { expect } from '@playwright/test'
import { randomUUID } from 'node:crypto'

const decide = (api, { id }, decision, params?) =>
    api.moderator.client.post(`/moderation/${id}/${decision}`, undefined, {
        params,
    })

const buildQuest = ({ id }) => ({
    type: 'quest',
    placeId: id,
    task: 'Hatch an egg',
    rewardType: 'xp',
    rewardRef: 'xp',
})

describeBackends('flags', () => {
    test('from three devices hide a report and cost 10 trust', async ({
        api,
    }) => {
        const reporter = api.createDevice()
        const spawn = await api.addReport(api.buildSpawn(), reporter)
        await api.addFlags(spawn, 2)

        expect(await api.createDevice().flag(spawn)).toMatchObject({
            status: 201,
            data: { isHidden: true },
        })
        expect((await api.scan()).spawns).toEqual([])
        expect(await reporter.getTrust()).toBe(40)
    })

    test('are refused from the reporter and a second time', async ({ api }) => {
        const [reporter, device] = [api.createDevice(), api.createDevice()]
        const spawn = await api.addReport(api.buildSpawn(), reporter)
        await device.flag(spawn)

        expect((await reporter.flag(spawn)).data.code).toBe('own_report')
        expect((await device.flag(spawn)).data.code).toBe('already_flagged')
    })

    test('on different reports of a merged spawn share one queue entry', async ({
        api,
    }) => {
        const device = api.createDevice()
        const first = await api.addReport(api.buildSpawn())
        const second = await api.addReport(
            api.buildSpawn({ cp: 100, speciesId: 1 }),
            device,
        )
        await api.addFlags(first, 1)
        await api.addFlags(second, 1)

        await device.client.patch(`/reports/${second.id}`, { speciesId: 184 })

        expect(await api.findQueueEntry(first.id)).toMatchObject({
            report: { cp: 100 },
            flags: [{ reason: 'Not there' }, { reason: 'Not there' }],
        })
        expect(await api.findQueueEntry(second.id)).toBeUndefined()
    })
})

describeBackends('moderation', () => {
    test('is refused to a player', async ({ api }) => {
        expect(
            await api.createDevice().client.get('/moderation/queue'),
        ).toMatchObject({ status: 403, data: { code: 'forbidden' } })
    })

    test('restores a hidden report and refunds its trust', async ({ api }) => {
        const reporter = api.createDevice()
        const spawn = await api.addReport(api.buildSpawn(), reporter)
        await api.addFlags(spawn, 3)

        const { data } = await decide(api, spawn, 'keep')

        expect(data.mapUpdate.objects).toMatchObject([
            { id: spawn.id, reporterTrust: 50 },
        ])
        expect(await api.findQueueEntry(spawn.id)).toBeUndefined()
    })

    test('refuses a decision from a stale entry', async ({ api }) => {
        const spawn = await api.addReport(api.buildSpawn())
        await api.addFlags(spawn, 1)
        const { revision } = await api.findQueueEntry(spawn.id)
        await decide(api, spawn, 'hide', { revision })

        expect((await decide(api, spawn, 'keep', { revision })).data.code).toBe(
            'already_handled',
        )
    })

    test('blocks a reporter and hides their live reports', async ({ api }) => {
        const reporter = api.createDevice()
        await reporter.report(api.buildSpawn({ speciesId: 1 }))

        await decide(
            api,
            await api.addReport(api.buildSpawn(), reporter),
            'block-reporter',
        )

        expect((await reporter.scan()).data.spawns).toEqual([])
        expect((await reporter.report(api.buildSpawn())).data.code).toBe(
            'device_blocked',
        )
    })
})

describeBackends('places', () => {
    const suggestStop = (api, origin) =>
        api.createDevice().client.post('/place-suggestions', {
            id: randomUUID(),
            kind: 'stop',
            name: 'Mural',
            ...origin,
        })

    test('are listed nearest first', async ({ api, origin }) => {
        const far = await api.addPlace({ lat: origin.lat + 0.0003 })
        const near = await api.addPlace()
        await api.addPlace({ lat: origin.lat + 0.0004 })

        expect(
            await api.createDevice().read('/places', { ...origin, radius: 40 }),
        ).toEqual({ places: [near, far] })
    })

    test('from a player are unconfirmed until a moderator keeps them', async ({
        api,
        origin,
    }) => {
        const { status, data: place } = await suggestStop(api, origin)

        expect([status, place.isUnconfirmed]).toEqual([201, true])
        expect(await api.findQueueEntry(place.id)).toMatchObject({
            kind: 'place',
            place,
            reporterTrust: 50,
        })
        await decide(api, place, 'keep')
        expect((await api.scan()).places).toEqual([
            { ...place, isUnconfirmed: undefined },
        ])
    })

    test('from a player are removed with their reports when hidden', async ({
        api,
        origin,
    }) => {
        const { data: place } = await suggestStop(api, origin)
        const quest = await api.addReport(buildQuest(place))

        const { data } = await decide(api, place, 'hide')

        expect(data.mapUpdate.staleIds).toEqual([place.id, quest.id])
        expect(await api.scan()).toMatchObject({ places: [], quests: [] })
    })

    test('move with their reports', async ({ api, origin }) => {
        const place = await api.addPlace()
        await api.addReport(buildQuest(place))

        const { data: moved } = await api.moderator.client.patch(
            `/places/${place.id}`,
            { lat: origin.lat + 0.001 },
        )

        expect(await api.moderator.read(`/places/${place.id}`)).toMatchObject({
            place: moved,
            objects: [{ lat: moved.lat }],
        })
    })

    test('lose the reports that do not fit a new kind', async ({ api }) => {
        const place = await api.addPlace()
        await api.addReport(buildQuest(place))

        await api.moderator.client.patch(`/places/${place.id}`, { kind: 'gym' })

        expect(await api.scan()).toMatchObject({
            places: [{ kind: 'gym' }],
            quests: [],
        })
    })

    test('are hidden with their reports when their event ends', async ({
        api,
    }) => {
        const { id: placeId } = await api.addPlace({
            eventOnly: true,
            eventEnds: api.formatTime(5),
        })
        await api.addReport({
            type: 'lure',
            placeId,
            kind: 'normal',
            endAt: api.formatTime(30),
        })

        await api.advanceClock(300)

        expect(await api.scan()).toMatchObject({ places: [], lures: [] })
    })
})

describeBackends('place moderation', () => {
    const suggestStop = async (device, { lat, lon }) =>
        (
            await device.client.post('/place-suggestions', {
                id: randomUUID(),
                kind: 'stop',
                name: 'Mural',
                lat,
                lon,
            })
        ).data

    test('queues a flagged place until it is kept', async ({ api }) => {
        const place = await suggestStop(api.createDevice(), api.buildSpawn())
        await decide(api, place, 'keep')

        await api.createDevice().flag({ type: 'place', id: place.id })

        expect((await decide(api, place, 'keep')).status).toBe(200)
        expect((await decide(api, place, 'keep')).status).toBe(409)
    })

    test("removes a blocked device's unused suggestions", async ({ api }) => {
        const spammer = api.createDevice()
        const spawn = await api.addReport(api.buildSpawn(), spammer)
        await suggestStop(spammer, spawn)

        await decide(api, spawn, 'block-reporter')

        expect((await api.scan()).places).toEqual([])
    })
})
