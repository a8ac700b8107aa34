import { HOUR_MS, MINUTE_MS } from '../src/rules/limits.ts'
import { beforeEach, describe, expect, it } from 'vitest'
import {
    buildDistinctSpawns,
    createId,
    questFactory,
    spawnFactory,
} from './utils/factories.ts'
import { expectSuccess, getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

let reporter, spawn

beforeEach(async () => {
    reporter = server.createDevice()
    spawn = await reporter.addReport(spawnFactory.build())
})

describe('POST /flags', () => {
    it.each([
        [2, 1, 50],
        [3, 0, 40],
    ])(
        'from %i devices leaves %i spawns and trust %i',
        async (flagCount, spawnCount, trust) => {
            await server.addFlags(spawn, flagCount)

            expect((await server.scan()).spawns).toHaveLength(spawnCount)
            expect(await reporter.getTrust()).toBe(trust)
        },
    )

    it('from one moderator hides the report', async () => {
        const { body } = await (await server.createModerator()).flag(spawn)

        expect(body).toMatchObject({
            isHidden: true,
            mapUpdate: { staleIds: [spawn.id], objects: [] },
        })
        expect(await reporter.getTrust()).toBe(40)
    })

    it.each([
        [10, 0],
        [4, 0],
    ])('lowers trust %i to %i', async (before, after) => {
        await server.setTrust(reporter, before)

        await server.addFlags(spawn, 3)

        expect(await reporter.getTrust()).toBe(after)
    })

    it('refuses a second flag from a device', async () => {
        const device = server.createDevice()
        await device.flag(spawn)

        expect(getOutcome(await device.flag(spawn))).toBe('already_flagged')
    })

    it('refuses the reporter', async () => {
        expect(getOutcome(await reporter.flag(spawn))).toBe('own_report')
    })

    it.each([
        ['hidden', () => server.addFlags(spawn, 3)],
        ['ended', () => server.advanceClock(10 * MINUTE_MS)],
    ])('refuses a report that is %s', async (_, change) => {
        await change()

        expect(getOutcome(await server.createDevice().flag(spawn))).toBe(
            'report_not_live',
        )
    })

    it.each([
        [{ id: createId() }, 'report_not_found'],
        [{ type: 'raid' }, 'invalid_request'],
    ])('answers the target %j with %s', async (fields, outcome) => {
        expect(
            getOutcome(
                await server.createDevice().flag({ ...spawn, ...fields }),
            ),
        ).toBe(outcome)
    })

    it.each([
        [0, 'invalid_request'],
        [200, 201],
        [201, 'invalid_request'],
    ])('answers a reason of %i characters with %s', async (length, outcome) => {
        expect(
            getOutcome(
                await server.createDevice().flag(spawn, '🐛'.repeat(length)),
            ),
        ).toBe(outcome)
    })

    it('accepts 30 flags an hour from a device', async () => {
        const device = server.createDevice()
        const { id: placeId } = await server.addPlace()
        const quest = await server.addReport(questFactory.build({ placeId }))
        for (const input of buildDistinctSpawns(30))
            await expectSuccess(device.flag(await server.addReport(input)))

        server.advanceClock(HOUR_MS - 1)
        expect((await device.flag(quest)).body).toMatchObject({
            code: 'flag_limit',
            retryAfter: 1,
        })
        server.advanceClock(1)
        expect(getOutcome(await device.flag(quest))).toBe(201)
    })
})

describe('flags on a merged spawn', () => {
    let secondReporter, duplicate

    beforeEach(async () => {
        secondReporter = server.createDevice()
        await server.addFlags(spawn, 1)
        duplicate = await secondReporter.addReport(spawnFactory.build())
    })

    it('add up across its reports and hide all of them', async () => {
        await server.addFlags(duplicate, 2)

        expect((await server.scan()).spawns).toEqual([])
        expect([
            await reporter.getTrust(),
            await secondReporter.getTrust(),
        ]).toEqual([40, 40])
    })

    it('count each device once', async () => {
        const device = server.createDevice()
        await device.flag(spawn)

        expect(getOutcome(await device.flag(duplicate))).toBe('already_flagged')
        expect((await server.scan()).spawns).toHaveLength(1)
    })

    it('are refused from each of its reporters', async () => {
        expect(getOutcome(await secondReporter.flag(spawn))).toBe('own_report')
    })
})
