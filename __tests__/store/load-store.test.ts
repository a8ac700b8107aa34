import * as v from 'valibot'
import {
    ORIGIN,
    moveFromOrigin,
    placeFactory,
    questFactory,
    spawnFactory,
    toLiveReport,
} from '../../test-data/factories'
import { configureStore, createSlice } from '@reduxjs/toolkit'
import { VERSION_1_SLICES } from '../../test-data/version-1-slices'
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage'
import { loadStore } from '../../src/store/load-store'
import { persistSlice } from '../../src/store/persistence'
import { persistStore } from 'redux-persist'
import { scanReceived } from '../../src/store/slices/feed-slice'
import { serializeSlice } from '../../test-data/stored-slices'

beforeEach(() => jest.useFakeTimers())

const createEntries = () =>
    new Map(
        Object.entries(VERSION_1_SLICES).map(([name, state]) => [
            `persist:${name}`,
            serializeSlice(state),
        ]),
    )

/** Loads the store and lets it write, as a launch does. */
const launchStore = async entries => {
    const { store } = await loadStore(createMemoryStorage(entries))
    await jest.runAllTimersAsync()
    return store
}

describe('loadStore', () => {
    it('opens version 1 data whole', async () => {
        expect((await launchStore(createEntries())).getState()).toMatchObject(
            VERSION_1_SLICES,
        )
    })

    describe.each(Object.keys(VERSION_1_SLICES))(
        'with a damaged %s slice',
        name => {
            const wrongShape = serializeSlice(
                Object.fromEntries(
                    Object.keys(VERSION_1_SLICES[name]).map(field => [
                        field,
                        [[null]],
                    ]),
                ),
            )

            it.each([
                ['truncated JSON', '{"areas":"[{'],
                ['null', 'null'],
                ['a wrong shape', wrongShape],
            ])(
                'keeps the other slices over two launches for %s',
                async (_, value) => {
                    const entries = createEntries().set(
                        `persist:${name}`,
                        value,
                    )
                    const { [name]: damagedState, ...expectedSlices } =
                        VERSION_1_SLICES

                    await launchStore(entries)

                    expect(
                        (await launchStore(entries)).getState(),
                    ).toMatchObject(expectedSlices)
                },
            )
        },
    )

    it('keeps the valid settings beside a damaged one', async () => {
        const { settings } = VERSION_1_SLICES
        const entries = createEntries().set(
            'persist:settings',
            serializeSlice({ ...settings, theme: 7 }),
        )

        expect((await launchStore(entries)).getState().settings).toMatchObject({
            ...settings,
            theme: 'system',
        })
    })

    it('rejects and overwrites nothing if one read fails', async () => {
        const entries = createEntries()
        const storage = createMemoryStorage(entries)
        const getItem = key =>
            key === 'persist:areas'
                ? Promise.reject(new Error('I/O error'))
                : storage.getItem(key)

        await expect(loadStore({ ...storage, getItem })).rejects.toThrow(
            'I/O error',
        )
        await jest.runAllTimersAsync()

        expect(entries).toEqual(createEntries())
    })

    it('stores nothing before onboarding', async () => {
        const entries = new Map()

        await launchStore(entries)

        expect(entries.size).toBe(0)
    })
})

describe('persistSlice', () => {
    it('migrates an earlier version before validating it', async () => {
        const entries = new Map([
            ['persist:walk', serializeSlice({ distanceKm: 2 }, 1)],
        ])
        const reducer = persistSlice(
            createSlice({
                name: 'walk',
                initialState: { distanceM: 0 },
                reducers: {},
            }),
            {
                version: 2,
                migrations: {
                    2: ({ distanceKm }) => ({ distanceM: distanceKm * 1000 }),
                },
                schema: v.object({ distanceM: v.number() }),
            },
            createMemoryStorage(entries),
        )

        persistStore(configureStore({ reducer, middleware: () => [] }))
        await jest.runAllTimersAsync()

        expect(entries.get('persist:walk')).toBe(
            serializeSlice({ distanceM: 2000 }, 2),
        )
    })
})

describe('a scan of 15,000 objects', () => {
    const entries = createEntries()
    const buildList = buildItem =>
        Array.from({ length: 5000 }, (_, index) =>
            buildItem(moveFromOrigin((5000 - index) / 3), index),
        )
    const places = buildList(point =>
        placeFactory.build({ ...point, name: '噴水"'.repeat(20) }),
    )
    const spawns = buildList(point => toLiveReport(spawnFactory.build(point)))
    const quests = buildList((point, index) =>
        toLiveReport(
            questFactory.build({ ...point, placeId: places[index].id }),
        ),
    )
    let scannedFeed, storedFeed

    beforeAll(async () => {
        jest.useFakeTimers()
        const store = await launchStore(entries)
        store.dispatch(
            scanReceived({
                shape: { shape: 'circle', center: ORIGIN, radiusM: 2000 },
                result: {
                    isTruncated: false,
                    places,
                    spawns,
                    quests,
                    raids: [],
                    invasions: [],
                    lures: [],
                    gymStates: [],
                    weather: [],
                },
                now: Date.now(),
            }),
        )
        await jest.runAllTimersAsync()
        scannedFeed = store.getState().feed
        storedFeed = (await launchStore(new Map(entries))).getState().feed
    })

    it('stays whole in memory', () => {
        expect(scannedFeed.reports).toHaveLength(10_000)
    })

    it("is stored below Android's 2 MB row limit", () => {
        expect(Buffer.byteLength(entries.get('persist:feed'))).toBeLessThan(
            2_000_000,
        )
    })

    it('is stored as its nearest objects, marked as truncated', () => {
        const reportIds = storedFeed.reports.map(({ id }) => id)

        expect(reportIds).toContain(spawns.at(-1).id)
        expect(reportIds).not.toContain(spawns[0].id)
        expect(storedFeed.lastScan.isTruncated).toBe(true)
    })

    it('is stored with the place of every stored quest', () => {
        const placeIds = new Set(storedFeed.places.map(({ id }) => id))
        const storedQuests = storedFeed.reports.filter(
            ({ type }) => type === 'quest',
        )

        expect(storedQuests.length).toBeGreaterThan(0)
        expect(
            storedQuests.filter(({ placeId }) => !placeIds.has(placeId)),
        ).toEqual([])
    })
})
