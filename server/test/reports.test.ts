import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/rules/limits.ts'
import {
    buildDistinctSpawns,
    createId,
    formatMinutesAfterStart,
    spawnFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const addSpawns = async (device, count) => {
    const spawns = buildDistinctSpawns(count)
    for (const spawn of spawns) await device.addReport(spawn)
    return spawns
}

describe('POST /reports', () => {
    it('returns the stored report and its effect on the map', async () => {
        const spawn = spawnFactory.build({
            form: 'Alola',
            level: 20.5,
            cp: 907,
            weatherBoosted: true,
        })

        expect(await server.createDevice().report(spawn)).toMatchObject({
            status: 201,
            body: {
                ...spawn,
                status: 'live',
                editableUntil: formatMinutesAfterStart(10),
                mapUpdate: { objects: [{ ...spawn, isOwn: true }] },
            },
        })
    })

    it('returns times in UTC', async () => {
        const spawn = spawnFactory.build({
            despawnAt: '2027-03-10T17:40:00+05:30',
        })

        expect((await server.addReport(spawn)).despawnAt).toBe(
            '2027-03-10T12:10:00Z',
        )
    })

    it('treats upper- and lower-case ids as equal', async () => {
        const device = server.createDevice()
        const spawn = spawnFactory.build({
            id: 'ABCDEF00-0000-4000-8000-000000000000',
        })
        await device.addReport(spawn)

        const response = await device.report({
            ...spawn,
            id: spawn.id.toLowerCase(),
        })

        expect(getOutcome(response)).toBe(200)
    })

    it("refuses the id of another device's report and leaves that report unchanged", async () => {
        const { id } = await server.addReport(spawnFactory.build())

        const response = await server
            .createDevice()
            .report(spawnFactory.build({ id, speciesId: 1 }))

        expect(getOutcome(response)).toBe('id_conflict')
        expect((await server.scan()).spawns).toMatchObject([{ speciesId: 184 }])
    })

    it('refuses the id of a place', async () => {
        const { id } = await server.addPlace()

        expect(
            getOutcome(
                await server.createDevice().report(spawnFactory.build({ id })),
            ),
        ).toBe('id_conflict')
    })
})

describe('a retry with the same id', () => {
    it('returns the first report and stores nothing', async () => {
        const device = server.createDevice()
        const [spawn] = await addSpawns(device, 1)
        const before = await server.dumpDatabase()

        const response = await device.report({ ...spawn, speciesId: 2 })

        expect(response).toMatchObject({ status: 200, body: spawn })
        expect(await server.dumpDatabase()).toBe(before)
    })

    it('succeeds after the submitted time has become invalid', async () => {
        const device = server.createDevice()
        const [spawn] = await addSpawns(device, 1)
        server.advanceClock(HOUR_MS)

        expect(await device.report(spawn)).toMatchObject({
            status: 200,
            body: { status: 'ended' },
        })
    })

    it('succeeds at the hourly limit', async () => {
        const device = server.createDevice()
        const spawns = await addSpawns(device, 30)

        expect(getOutcome(await device.report(spawns.at(-1)))).toBe(200)
    })

    it('does not restore a deleted report', async () => {
        const device = server.createDevice()
        const [spawn] = await addSpawns(device, 1)
        await device.deleteReport(spawn)

        expect(getOutcome(await device.report(spawn))).toBe('report_not_found')
        expect(await server.countRows('reports')).toBe(0)
    })
})

describe('the hourly report limit', () => {
    const reportLater = device =>
        device.report(
            spawnFactory.build({ despawnAt: formatMinutesAfterStart(65) }),
        )

    it('accepts the 30th report and refuses the 31st', async () => {
        const device = server.createDevice()
        await addSpawns(device, 30)

        expect(await device.report(spawnFactory.build())).toMatchObject({
            status: 429,
            body: { code: 'report_limit', retryAfter: 3600 },
        })
        expect(await server.countRows('reports')).toBe(30)
    })

    it('frees one report when the oldest is an hour old', async () => {
        const device = server.createDevice()
        await addSpawns(device, 1)
        server.advanceClock(5 * MINUTE_MS)
        await addSpawns(device, 29)

        server.advanceClock(55 * MINUTE_MS - SECOND_MS)
        expect((await reportLater(device)).body.retryAfter).toBe(1)
        server.advanceClock(SECOND_MS)
        expect(getOutcome(await reportLater(device))).toBe(201)
        expect((await reportLater(device)).body.retryAfter).toBe(300)
    })

    it('is not refunded by a deletion', async () => {
        const device = server.createDevice()
        const [spawn] = await addSpawns(device, 30)
        await device.deleteReport(spawn)

        expect(getOutcome(await device.report(spawnFactory.build()))).toBe(
            'report_limit',
        )
    })

    it('does not count retries, edits, flags or refused reports', async () => {
        const device = server.createDevice()
        const [spawn] = await addSpawns(device, 29)
        await device.report(spawn)
        await device.editReport(spawn, { cp: 100 })
        await device.flag(await server.addReport(spawnFactory.build()))
        await device.report(
            spawnFactory.build({ despawnAt: formatMinutesAfterStart(90) }),
        )

        expect(getOutcome(await device.report(spawnFactory.build()))).toBe(201)
    })

    it('is shared with place suggestions', async () => {
        const device = server.createDevice()
        await addSpawns(device, 29)

        expect(getOutcome(await device.suggestPlace())).toBe(201)
        expect(getOutcome(await device.suggestPlace())).toBe('report_limit')
        expect(getOutcome(await device.report(spawnFactory.build()))).toBe(
            'report_limit',
        )
    })
})

describe('DELETE /reports/{id}', () => {
    it('removes the report from the map, also after the edit window', async () => {
        const device = server.createDevice()
        const spawn = await device.addReport(
            spawnFactory.build({ despawnAt: formatMinutesAfterStart(30) }),
        )
        server.advanceClock(20 * MINUTE_MS)

        const { body } = await device.deleteReport(spawn)

        expect(body.mapUpdate).toMatchObject({
            staleIds: [spawn.id],
            objects: [],
        })
        expect((await server.scan()).spawns).toEqual([])
    })

    it.each([
        ['another player', () => server.createDevice()],
        ['a moderator', () => server.createModerator()],
    ])('refuses %s', async (_, createDevice) => {
        const spawn = await server.addReport(spawnFactory.build())

        expect(
            getOutcome(await (await createDevice()).deleteReport(spawn)),
        ).toBe('forbidden')
        expect((await server.scan()).spawns).toHaveLength(1)
    })

    it('does not refund the trust that a hidden report lost', async () => {
        const device = server.createDevice()
        const [spawn] = await addSpawns(device, 1)
        await server.addFlags(spawn, 3)

        await device.deleteReport(spawn)

        expect(await device.getTrust()).toBe(40)
    })

    it('answers an unknown id with report_not_found', async () => {
        expect(
            getOutcome(
                await server.createDevice().deleteReport({ id: createId() }),
            ),
        ).toBe('report_not_found')
    })
})

describe('GET /me/reports', () => {
    it('lists own reports with their status, newest first', async () => {
        const device = server.createDevice()
        await device.addReport(
            spawnFactory.build({
                speciesId: 1,
                despawnAt: formatMinutesAfterStart(1),
            }),
        )
        await server.addFlags(
            await device.addReport(spawnFactory.build({ speciesId: 2 })),
            3,
        )
        await device.addReport(spawnFactory.build({ speciesId: 3 }))
        await server.addReport(spawnFactory.build({ speciesId: 4 }))
        server.advanceClock(MINUTE_MS)

        expect(await device.listReports()).toMatchObject([
            { speciesId: 3, status: 'live' },
            { speciesId: 2, status: 'hidden' },
            { speciesId: 1, status: 'ended' },
        ])
    })

    it('returns each of 51 reports once, in two pages', async () => {
        const device = server.createDevice()
        const spawns = await addSpawns(device, 30)
        server.advanceClock(HOUR_MS)
        for (const spawn of buildDistinctSpawns(21, {
            despawnAt: formatMinutesAfterStart(70),
        }))
            spawns.push(await device.addReport(spawn))

        const first = await device.get('/me/reports')
        const second = await device.get(
            `/me/reports?offset=${first.nextOffset}`,
        )

        expect(
            [...first.reports, ...second.reports].map(({ id }) => id),
        ).toEqual(spawns.map(({ id }) => id).reverse())
        expect(second.nextOffset).toBeUndefined()
    })
})
