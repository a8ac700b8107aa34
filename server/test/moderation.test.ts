import { beforeEach, describe, expect, it } from 'vitest'
import {
    createId,
    placeFactory,
    questFactory,
    spawnFactory,
} from './utils/factories.ts'
import { expectSuccess, getOutcome } from './utils/test-device.ts'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { operations } from './utils/api-schema.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

let moderator, reporter, spawn

beforeEach(async () => {
    moderator = await server.createModerator()
    reporter = server.createDevice()
    spawn = await reporter.addReport(spawnFactory.build())
})

const listSpawns = async () => (await server.scan()).spawns

describe('the moderator role', () => {
    it.each(
        operations.filter(({ summary }) => summary.startsWith('Moderator:')),
    )(
        'is required for $method $path',
        async ({ method, path, requestBody }) => {
            const { id } = await expectSuccess(reporter.suggestPlace())
            const before = await server.dumpDatabase()

            const response = await reporter.send(
                method,
                path.replace('{id}', id),
                requestBody && { ...placeFactory.build(), id: undefined },
            )

            expect(response).toMatchObject({
                status: 403,
                body: { code: 'forbidden' },
            })
            expect(await server.dumpDatabase()).toBe(before)
        },
    )
})

describe('hide', () => {
    it('removes an unflagged report from the map and costs 10 trust', async () => {
        await moderator.decide(spawn, 'hide')

        expect(await listSpawns()).toEqual([])
        expect(await reporter.getTrust()).toBe(40)
    })

    it('costs nothing more for an automatically hidden report', async () => {
        await server.addFlags(spawn, 3)

        await expectSuccess(moderator.decide(spawn, 'hide'))

        expect(await reporter.getTrust()).toBe(40)
    })

    it('replaces the credit of an ended report', async () => {
        server.advanceClock(10 * MINUTE_MS)
        await server.runJobs()

        await moderator.decide(spawn, 'hide')

        expect(await reporter.getTrust()).toBe(40)
    })

    it('answers an unknown id with report_not_found', async () => {
        expect(
            getOutcome(await moderator.decide({ id: createId() }, 'hide')),
        ).toBe('report_not_found')
    })
})

describe('keep', () => {
    it('restores every report of a hidden spawn', async () => {
        await server.addReport(spawnFactory.build({ cp: 907 }))
        await server.addFlags(spawn, 3)

        await moderator.decide(spawn, 'keep')

        expect(await listSpawns()).toMatchObject([{ id: spawn.id, cp: 907 }])
    })

    it.each([50, 4, 0])('refunds exactly what trust %i lost', async trust => {
        await server.setTrust(reporter, trust)
        await server.addFlags(spawn, 3)

        await moderator.decide(spawn, 'keep')

        expect(await reporter.getTrust()).toBe(trust)
    })

    it('refunds nothing for a report that was not hidden', async () => {
        await server.addFlags(spawn, 1)

        await moderator.decide(spawn, 'keep')

        expect(await reporter.getTrust()).toBe(50)
    })

    it('makes three new flags necessary to hide the report again', async () => {
        await server.addFlags(spawn, 3)
        await moderator.decide(spawn, 'keep')

        await server.addFlags(spawn, 2)
        expect(await listSpawns()).toHaveLength(1)
        await server.addFlags(spawn, 1)
        expect(await listSpawns()).toEqual([])
    })

    it('prevents a dismissed device from flagging again', async () => {
        const device = server.createDevice()
        await device.flag(spawn)
        await moderator.decide(spawn, 'keep')

        expect(getOutcome(await device.flag(spawn))).toBe('already_flagged')
    })
})

describe('a decision on a handled entry', () => {
    it.each(['hide', 'keep'])(
        'is refused when it repeats %s',
        async decision => {
            await server.addFlags(spawn, 1)
            await moderator.decide(spawn, decision)

            expect(getOutcome(await moderator.decide(spawn, decision))).toBe(
                'already_handled',
            )
        },
    )

    it.each(['hide', 'block-reporter'])(
        'refuses %s with a stale revision and changes nothing',
        async decision => {
            await server.addFlags(spawn, 1)
            const [{ revision }] = await moderator.listQueue()
            await (
                await server.createModerator()
            ).decide(spawn, 'keep', revision)
            const before = await server.dumpDatabase()

            expect(
                getOutcome(await moderator.decide(spawn, decision, revision)),
            ).toBe('already_handled')
            expect(await server.dumpDatabase()).toBe(before)
        },
    )

    it('is accepted with the current revision', async () => {
        await moderator.decide(spawn, 'hide')
        const [{ revision }] = await moderator.listQueue('hidden')

        expect(
            getOutcome(await moderator.decide(spawn, 'keep', revision)),
        ).toBe(200)
    })
})

describe('block-reporter', () => {
    it("hides all of the device's live reports", async () => {
        const { id: placeId } = await moderator.addPlace()
        await reporter.addReport(questFactory.build({ placeId }))

        await moderator.decide(spawn, 'block-reporter')

        expect(await server.scan()).toMatchObject({ spawns: [], quests: [] })
    })

    it("leaves another device's report of a merged spawn visible", async () => {
        const { id } = await server.addReport(spawnFactory.build())

        await moderator.decide(spawn, 'block-reporter')

        expect(await listSpawns()).toMatchObject([{ id, reporterTrust: 50 }])
    })

    it.each([1, 3])(
        'is not undone by keeping a merged spawn with %i flags',
        async flagCount => {
            const duplicate = await server.addReport(spawnFactory.build())
            await server.addFlags(spawn, flagCount)
            await moderator.decide(spawn, 'block-reporter')

            await moderator.decide(duplicate, 'keep')

            expect(await listSpawns()).toMatchObject([{ id: duplicate.id }])
            expect(await reporter.getTrust()).toBe(40)
        },
    )

    it.each(
        [
            [
                'a report',
                () => reporter.report(spawnFactory.build()),
                'device_blocked',
            ],
            ['a flag', other => reporter.flag(other), 'device_blocked'],
            [
                'a confirmation',
                other => reporter.confirm(other, true),
                'device_blocked',
            ],
            ['a suggestion', () => reporter.suggestPlace(), 'device_blocked'],
            ['a scan', () => reporter.scan(), 200],
            ['data deletion', () => reporter.deleteData(), 204],
        ].map(([name, send, outcome]) => ({ name, send, outcome })),
    )(
        'answers $name from the device with $outcome',
        async ({ send, outcome }) => {
            const other = await server.addReport(
                spawnFactory.build({ speciesId: 1 }),
            )
            await moderator.decide(spawn, 'block-reporter')

            expect(getOutcome(await send(other))).toBe(outcome)
        },
    )

    it("refuses the moderator's own device", async () => {
        const own = await moderator.addReport(spawnFactory.build())

        expect(getOutcome(await moderator.decide(own, 'block-reporter'))).toBe(
            'own_report',
        )
    })
})
