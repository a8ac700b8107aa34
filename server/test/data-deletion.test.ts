import { beforeEach, describe, expect, it } from 'vitest'
import { expectSuccess, getOutcome } from './utils/test-device.ts'
import {
    formatMinutesAfterStart,
    questFactory,
    spawnFactory,
    watchFactory,
} from './utils/factories.ts'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { lockTable } from './utils/table-lock.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const PUSH_TOKEN = 'token-of-the-deleted-device'

/** Returns the number of rows that refer to deviceId, for each foreign key to devices. */
const countReferences = async deviceId => {
    const { rows: foreignKeys } = await server.pool.query(
        `SELECT conrelid::regclass AS table_name, attname AS column_name
         FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
         WHERE contype = 'f' AND confrelid = 'devices'::regclass`,
    )
    return Promise.all(
        foreignKeys.map(async ({ table_name, column_name }) => ({
            foreignKey: `${table_name}.${column_name}`,
            rowCount: await server.countRows(
                `${table_name} WHERE ${column_name} = '${deviceId}'`,
            ),
        })),
    )
}

const useEveryFeature = async device => {
    await device.send('PUT', '/me/push-token', { pushToken: PUSH_TOKEN })
    await device.putWatches([watchFactory.build()])
    const otherSpawn = await server.addReport(spawnFactory.build())
    await device.flag(otherSpawn)
    await device.confirm(otherSpawn, true)
    await server.addReport(spawnFactory.build({ speciesId: 1 }))
    await device.addReport(spawnFactory.build({ speciesId: 1 }))
    const { id: placeId } = await expectSuccess(device.suggestPlace())
    await device.addReport(questFactory.build({ placeId }))
    await device.flag({ type: 'place', id: placeId })
    await device.scan()
}

describe('DELETE /me', () => {
    let device, deviceId

    beforeEach(async () => {
        device = server.createDevice()
        deviceId = (await device.get('/me')).id
    })

    it('empties every foreign key to the device', async () => {
        await useEveryFeature(device)
        const before = await countReferences(deviceId)
        expect(before).not.toEqual([])
        expect(
            before.filter(({ rowCount }) => rowCount === 0),
            'useEveryFeature must fill each foreign key',
        ).toEqual([])

        await device.deleteData()

        expect(
            (await countReferences(deviceId)).filter(
                ({ rowCount }) => rowCount > 0,
            ),
        ).toEqual([])
    })

    it.each([0, 60])(
        'leaves the device code and push token in no column, %i minutes after use',
        async minutes => {
            await useEveryFeature(device)
            server.advanceClock(minutes * MINUTE_MS)

            await device.deleteData()

            expect(await server.dumpDatabase()).not.toMatch(
                new RegExp(`${deviceId}|${PUSH_TOKEN}`),
            )
        },
    )

    it("removes the device's reports and answers from the map, and keeps its place and other reports", async () => {
        await useEveryFeature(device)

        await device.deleteData()

        const { places, spawns, quests } = await server.scan()
        expect([places.length, quests.length]).toEqual([1, 0])
        expect(spawns.map(spawn => spawn.presentCount)).toEqual([
            undefined,
            undefined,
        ])
    })

    it("keeps a merged spawn that outlasts the device's report", async () => {
        await device.addReport(spawnFactory.build())
        const { id } = await server.addReport(
            spawnFactory.build({ despawnAt: formatMinutesAfterStart(30) }),
        )
        server.advanceClock(20 * MINUTE_MS)

        await device.deleteData()

        expect((await server.scan()).spawns).toMatchObject([{ id }])
    })

    it('uncovers the older report at a place', async () => {
        const { id: placeId } = await server.addPlace()
        const { id } = await server.addReport(questFactory.build({ placeId }))
        await device.addReport(questFactory.build({ placeId }))

        await device.deleteData()

        expect((await server.scan()).quests).toMatchObject([{ id }])
    })

    it.each([
        [0, 0],
        [1, 1],
        [2, 1],
    ])(
        'with %i other flags on a report that it flagged, leaves %i queue entries',
        async (flagCount, entryCount) => {
            const spawn = await server.addReport(spawnFactory.build())
            await device.flag(spawn)
            await server.addFlags(spawn, flagCount)

            await device.deleteData()

            expect(
                await (await server.createModerator()).listQueue(),
            ).toHaveLength(entryCount)
        },
    )

    it('succeeds again without recreating the device', async () => {
        await device.deleteData()

        expect(getOutcome(await device.deleteData())).toBe(204)
        expect(await server.countRows('devices')).toBe(0)
    })

    it('deletes nothing when one of its statements fails', async () => {
        await useEveryFeature(device)
        const before = await server.dumpDatabase()
        const lock = await lockTable(server.databaseUrl, 'live_objects')

        const response = device.deleteData()
        await lock.cancelBlockedStatements()
        await lock.release()

        expect(getOutcome(await response)).toBe('unavailable')
        expect(await server.dumpDatabase()).toBe(before)
    })
})
