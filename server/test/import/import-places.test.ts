import {
    IMPORT_BATCH_SIZE,
    importPlaces,
} from '../../src/features/import/import-places.ts'
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { createPool } from '../../src/database/pool.ts'
import { createTemporaryDatabase } from '../../dev/database-admin.ts'
import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { migrateDatabase } from '../../src/database/migrate.ts'
import { promisify } from 'node:util'
import { randomUUID } from 'node:crypto'
import { tmpdir } from 'node:os'

const DEGREES_PER_METER = 1 / 111_195
const WELL = { kind: 'stop', name: "Brigid's Well", lat: 53.16, lon: -6.9 }

let database, pool

const moveNorth = (place, distanceM) => ({
    ...place,
    lat: place.lat + distanceM * DEGREES_PER_METER,
})
const createFullBatch = () =>
    Array.from({ length: IMPORT_BATCH_SIZE }, (_, index) =>
        moveNorth(WELL, index * 50),
    )
const runImport = (places, options?) =>
    importPlaces(pool, places, { now: 0, ...options })
const listStoredPlaces = async () =>
    (await pool.query('SELECT body::json FROM places')).rows.map(
        row => row.body,
    )

beforeAll(async () => {
    database = await createTemporaryDatabase(randomUUID().slice(0, 8))
    await migrateDatabase(database.url)
    pool = createPool(database.url)
})
beforeEach(() => pool.query('DELETE FROM places'))
afterAll(async () => {
    await pool.end()
    await database.drop()
})

it('stores a confirmed, permanent place', async () => {
    await runImport([WELL])
    expect(await listStoredPlaces()).toEqual([
        {
            ...WELL,
            id: expect.any(String),
            s2L15: expect.any(String),
            eventOnly: false,
        },
    ])
})

it.each([
    ['the same name 19 m away', moveNorth(WELL, 19), 1],
    ['the same name 21 m away', moveNorth(WELL, 21), 2],
    ['another name at the same point', { ...WELL, name: 'Cross' }, 2],
    ['another case and apostrophe', { ...WELL, name: 'BRIGID’S WELL' }, 1],
    ['another kind', { ...WELL, kind: 'gym' }, 1],
])(
    'deduplicates %s alike in one run and in two',
    async (_name, other, count) => {
        const addedTogether = await runImport([WELL, other], { isDryRun: true })
        await runImport([WELL])
        await runImport([other])
        expect(addedTogether).toHaveLength(count)
        expect(await listStoredPlaces()).toHaveLength(count)
    },
)

it('finds a stored place across the antimeridian', async () => {
    await runImport([{ ...WELL, lon: 179.99995 }])
    expect(await runImport([{ ...WELL, lon: -179.99995 }])).toEqual([])
})

it('counts a duplicate in a later batch once and writes nothing in a dry run', async () => {
    const added = await runImport([...createFullBatch(), WELL], {
        isDryRun: true,
    })
    expect(added).toHaveLength(IMPORT_BATCH_SIZE)
    expect(await listStoredPlaces()).toEqual([])
})

it('stores nothing when a later batch fails', async () => {
    await expect(
        runImport([...createFullBatch(), { ...WELL, name: '' }]),
    ).rejects.toThrow('places_name_check')
    expect(await listStoredPlaces()).toEqual([])
})

it('adds each place once when two imports run concurrently', async () => {
    const places = createFullBatch()
    await Promise.all([runImport(places), runImport(places)])
    expect(await listStoredPlaces()).toHaveLength(IMPORT_BATCH_SIZE)
})

it("resolves the command's path against INIT_CWD and prints the counts", async ({
    onTestFinished,
}) => {
    const directory = await mkdtemp(join(tmpdir(), 'import-places-'))
    onTestFinished(() => rm(directory, { recursive: true }))
    await writeFile(join(directory, 'a.csv'), 'A,1.5,2.5\nA,1.5,2.5\nB,x,2.5')
    const { stdout } = await promisify(execFile)(
        process.execPath,
        ['--import=tsx', 'src/cli/import-places.ts', 'a.csv', '--kind=gym'],
        {
            env: {
                ...process.env,
                INIT_CWD: directory,
                DATABASE_URL: database.url,
            },
        },
    )
    expect(stdout).toBe(
        'Skipped line 3: lat "x" is not a number from -90 to 90\n' +
            'Added 1 (stop 0, gym 1, portal 0, powerSpot 0), already had 1, skipped 1.\n',
    )
})
