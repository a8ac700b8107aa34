import { beforeEach, describe, expect, it } from 'vitest'
import {
    buildDistinctSpawns,
    formatMinutesAfterStart,
    questFactory,
    spawnFactory,
} from './utils/factories.ts'
import { SECOND_MS } from '../src/rules/limits.ts'
import { expectSuccess } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const getIds = entries => entries.map(({ id }) => id)

describe('GET /moderation/queue', () => {
    let moderator

    beforeEach(async () => {
        moderator = await server.createModerator()
    })

    it("shows a flagged report with its place, its reporter's trust and the reasons", async () => {
        const place = await moderator.addPlace()
        const quest = questFactory.build({ placeId: place.id })
        await server.addReport(quest)
        await server.addReport(spawnFactory.build())
        await server.createDevice().flag(quest, ' Wrong reward ')

        expect(await moderator.listQueue()).toMatchObject([
            {
                kind: 'report',
                report: { ...quest, reporterTrust: 50 },
                place,
                isHidden: false,
                flags: [
                    {
                        reason: 'Wrong reward',
                        createdAt: formatMinutesAfterStart(0),
                    },
                ],
            },
        ])
    })

    it('shows an automatically hidden merged spawn once', async () => {
        const first = await server.addReport(spawnFactory.build())
        await server.addReport(spawnFactory.build({ cp: 907 }))
        await server.addFlags(first, 3)

        expect(await moderator.listQueue()).toMatchObject([
            {
                id: first.id,
                report: { cp: 907 },
                isHidden: true,
                flags: [{}, {}, {}],
            },
        ])
    })

    it('lists reports and suggested places together, oldest first', async () => {
        const spawn = await server.addReport(spawnFactory.build())
        const place = await expectSuccess(server.createDevice().suggestPlace())
        server.advanceClock(SECOND_MS)
        await server.addFlags(spawn, 1)

        expect(await moderator.listQueue()).toMatchObject([
            { kind: 'place', place, reporterTrust: 50 },
            { id: spawn.id },
        ])
    })

    it.each([
        ['hide', 1],
        ['block-reporter', 1],
        ['keep', 0],
    ])(
        'after %s has no pending and %i hidden entries',
        async (decision, hiddenCount) => {
            const spawn = await server.addReport(spawnFactory.build())
            await server.addFlags(spawn, 3)

            await moderator.decide(spawn, decision)

            expect(await moderator.listQueue('pending')).toEqual([])
            expect(await moderator.listQueue('hidden')).toHaveLength(
                hiddenCount,
            )
        },
    )

    it('shows only the new flags of a kept report', async () => {
        const spawn = await server.addReport(spawnFactory.build())
        await server.addFlags(spawn, 2)
        await moderator.decide(spawn, 'keep')

        await server.createDevice().flag(spawn, 'Still wrong')

        expect(await moderator.listQueue()).toMatchObject([
            { flags: [{ reason: 'Still wrong' }] },
        ])
    })

    describe.each([
        {
            view: 'pending',
            add: spawn => server.addFlags(spawn, 1),
            sort: ids => ids,
        },
        {
            view: 'hidden',
            add: spawn => moderator.decide(spawn, 'hide'),
            sort: ids => ids.toReversed(),
        },
    ])('the $view view', ({ view, add, sort }) => {
        const addEntries = async count => {
            const spawns = buildDistinctSpawns(count)
            for (const spawn of spawns) await add(await server.addReport(spawn))
            return sort(getIds(spawns))
        }

        it('has no cursor for exactly one page', async () => {
            await addEntries(20)

            expect(
                await moderator.get(`/moderation/queue?view=${view}`),
            ).not.toHaveProperty('nextCursor')
        })

        it('skips no entry when one on the first page is handled', async () => {
            const ids = await addEntries(22)
            const first = await moderator.get(`/moderation/queue?view=${view}`)
            await moderator.decide(first.entries.at(-1), 'keep')

            const second = await moderator.get(
                `/moderation/queue?view=${view}&cursor=${first.nextCursor}`,
            )

            expect(getIds([...first.entries, ...second.entries])).toEqual(ids)
        })
    })
})
