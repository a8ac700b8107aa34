import {
    ANTIMERIDIAN_SQUARE,
    PERFECT_IVS,
    buildPolygon,
    formatMinutesAfterStart,
    offsetPoint,
    raidFactory,
    spawnFactory,
    watchFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { expectSuccess } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const TIER_5_WATCH = { kind: 'raidTier', value: '5' }

const createWatcher = async (...watches) => {
    const device = server.createDevice()
    await expectSuccess(
        device.putWatches(watches.map(fields => watchFactory.build(fields))),
    )
    return device
}
const addSpawn = (fields?) => server.addReport(spawnFactory.build(fields))
const addRaid = (gym, fields?) =>
    server.addReport(raidFactory.build({ placeId: gym.id, ...fields }))

describe('matching', () => {
    it('alerts each watcher of the species', async () => {
        const watchers = [await createWatcher({}), await createWatcher({})]
        const { id } = await addSpawn()

        for (const watcher of watchers)
            expect(await watcher.listAlerts()).toMatchObject([
                { object: { id } },
            ])
    })

    it('alerts a watcher of the raid tier and names the place', async () => {
        const watcher = await createWatcher(TIER_5_WATCH)
        const gym = await server.addPlace({ kind: 'gym' })
        const { id } = await addRaid(gym)

        expect(await watcher.listAlerts()).toMatchObject([
            { object: { id }, place: gym },
        ])
    })

    it.each([
        ['another species', { value: '183' }, {}],
        [
            'a species id that equals a watched tier',
            TIER_5_WATCH,
            { speciesId: 5 },
        ],
        ['unknown IVs under a minimum', { minIvPercent: 1 }, {}],
        [
            'IVs below the minimum',
            { minIvPercent: 99 },
            { ...PERFECT_IVS, ivSta: 14 },
        ],
        ['a spawn outside the area', {}, offsetPoint(301)],
        [
            'a spawn outside the area but inside its bounds',
            {
                area: buildPolygon([
                    [0, 0],
                    [0, 400],
                    [400, 0],
                ]),
            },
            offsetPoint(300, 300),
        ],
    ])('ignores %s', async (_, watch, spawn) => {
        const watcher = await createWatcher(watch)
        await addSpawn(spawn)

        expect(await watcher.listAlerts()).toEqual([])
    })

    it.each([
        [
            'IVs that round to the minimum',
            { minIvPercent: 98 },
            { ...PERFECT_IVS, ivSta: 14 },
        ],
        ['a spawn just inside the area', {}, offsetPoint(299, -299)],
        [
            'a spawn west of the antimeridian',
            { area: ANTIMERIDIAN_SQUARE },
            { lat: -16.8, lon: 179.995 },
        ],
        [
            'a spawn east of the antimeridian',
            { area: ANTIMERIDIAN_SQUARE },
            { lat: -16.8, lon: -179.995 },
        ],
        [
            'an area whose coordinates underflow',
            {
                area: [
                    { lat: 1e-200, lon: -1e-200 },
                    { lat: -1e-200, lon: 0.01 },
                    { lat: 0.01, lon: 0.01 },
                    { lat: 0.01, lon: -0.01 },
                    { lat: -1e-200, lon: -2e-200 },
                ],
            },
            { lat: 0.001, lon: 0 },
        ],
    ])('matches %s', async (_, watch, spawn) => {
        const watcher = await createWatcher(watch)
        await addSpawn(spawn)

        expect(await watcher.listAlerts()).toHaveLength(1)
    })

    it('ignores another raid tier', async () => {
        const watcher = await createWatcher(TIER_5_WATCH)
        await addRaid(await server.addPlace({ kind: 'gym' }), { tier: '3' })

        expect(await watcher.listAlerts()).toEqual([])
    })

    it("ignores the watcher's own report, also when another device repeats it", async () => {
        const watcher = await createWatcher({})
        await watcher.addReport(spawnFactory.build())
        await addSpawn()

        expect(await watcher.listAlerts()).toEqual([])
    })

    it('ignores a report from before the watch', async () => {
        await addSpawn()

        expect(await (await createWatcher({})).listAlerts()).toEqual([])
    })

    it('ignores the previous area of a replaced watch', async () => {
        const watcher = await createWatcher({})
        await watcher.putWatches([
            watchFactory.build({ area: ANTIMERIDIAN_SQUARE }),
        ])
        await addSpawn()

        expect(await watcher.listAlerts()).toEqual([])
    })

    it('matches the IVs that a duplicate report adds', async () => {
        const watcher = await createWatcher({ minIvPercent: 100 })
        const { id } = await addSpawn()
        await addSpawn(PERFECT_IVS)

        expect(await watcher.listAlerts()).toMatchObject([
            { object: { id, ...PERFECT_IVS } },
        ])
    })

    it('matches the species that an edit sets', async () => {
        const watcher = await createWatcher({})
        const reporter = server.createDevice()
        const spawn = await reporter.addReport(
            spawnFactory.build({ speciesId: 1 }),
        )
        await reporter.editReport(spawn, { speciesId: 184 })

        expect(await watcher.listAlerts()).toHaveLength(1)
    })
})

describe('one alert per object and device', () => {
    it('holds for three merged reports that match two watches', async () => {
        const watcher = await createWatcher({}, { minIvPercent: 90 })
        await addSpawn(PERFECT_IVS)
        const [{ id }] = await watcher.listAlerts()
        await addSpawn(PERFECT_IVS)
        await addSpawn(PERFECT_IVS)

        expect(await watcher.listAlerts()).toMatchObject([{ id }])
    })

    it('holds when the boss is added to an egg', async () => {
        const watcher = await createWatcher(TIER_5_WATCH)
        const gym = await server.addPlace({ kind: 'gym' })
        await addRaid(gym)
        const [{ id }] = await watcher.listAlerts()
        await addRaid(gym, { bossSpeciesId: 382 })

        expect(await watcher.listAlerts()).toMatchObject([
            { id, object: { bossSpeciesId: 382 } },
        ])
    })

    it('holds when an edit merges two spawns', async () => {
        const watcher = await createWatcher({})
        const reporter = server.createDevice()
        await addSpawn()
        const spawn = await reporter.addReport(
            spawnFactory.build(offsetPoint(100)),
        )
        await reporter.editReport(spawn, offsetPoint(0))

        expect(await watcher.listAlerts()).toHaveLength(1)
    })

    it.each([
        ['report', (device, spawn) => device.deleteReport(spawn)],
        ['data', device => device.deleteData()],
    ])(
        'holds when the first reporter of a merged spawn deletes their %s',
        async (_, remove) => {
            const watcher = await createWatcher({})
            const reporter = server.createDevice()
            const spawn = await reporter.addReport(spawnFactory.build())
            await addSpawn()
            const [{ id }] = await watcher.listAlerts()

            await remove(reporter, spawn)
            await addSpawn()

            expect(await watcher.listAlerts()).toMatchObject([{ id }])
        },
    )
})

describe('GET /alerts', () => {
    it('returns the same alerts again, so a lost response loses none', async () => {
        const watcher = await createWatcher({})
        await addSpawn()
        const [{ id }] = await watcher.listAlerts()

        expect(await watcher.listAlerts()).toMatchObject([{ id }])
    })

    it.each([
        ['ends', () => server.advanceClock(10 * MINUTE_MS)],
        ['is hidden', ({ spawn }) => server.addFlags(spawn, 3)],
        ['is deleted', ({ spawn, reporter }) => reporter.deleteReport(spawn)],
        [
            'becomes another species',
            ({ spawn, reporter }) =>
                reporter.editReport(spawn, { speciesId: 1 }),
        ],
        ['is no longer watched', ({ watcher }) => watcher.putWatches([])],
        [
            'is also reported by the watcher',
            ({ watcher }) => watcher.addReport(spawnFactory.build()),
        ],
    ])('omits an alert once its spawn %s', async (_, change) => {
        const watcher = await createWatcher({})
        const reporter = server.createDevice()
        const spawn = await reporter.addReport(spawnFactory.build())

        await change({ spawn, reporter, watcher })

        expect(await watcher.listAlerts()).toEqual([])
    })

    it('omits an alert once a raid of another tier covers its raid', async () => {
        const watcher = await createWatcher(TIER_5_WATCH)
        const gym = await server.addPlace({ kind: 'gym' })
        await addRaid(gym)
        await addRaid(gym, { tier: '1' })

        expect(await watcher.listAlerts()).toEqual([])
    })

    it('keeps an alert while a duplicate outlasts the first report', async () => {
        const watcher = await createWatcher({})
        await addSpawn()
        await addSpawn({ despawnAt: formatMinutesAfterStart(20) })
        server.advanceClock(15 * MINUTE_MS)

        expect(await watcher.listAlerts()).toHaveLength(1)
    })
})
