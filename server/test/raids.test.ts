import { describe, expect, it } from 'vitest'
import { formatMinutesAfterStart, raidFactory } from './utils/factories.ts'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('a raid', () => {
    it.each([
        ['1', 'gym', 45],
        ['3', 'gym', 45],
        ['5', 'gym', 45],
        ['mega', 'gym', 45],
        ['max', 'powerSpot', 20],
        ['gmax', 'powerSpot', 20],
    ])('of tier %s at a %s lasts %i minutes', async (tier, kind, minutes) => {
        const { body } = await server.reportAtNewPlace(
            kind,
            raidFactory.build({ tier }),
        )

        expect(body.endAt).toBe(formatMinutesAfterStart(5 + minutes))
    })

    it.each(['max', 'gmax'])('of tier %s is refused at a gym', async tier => {
        expect(
            getOutcome(
                await server.reportAtNewPlace(
                    'gym',
                    raidFactory.build({ tier }),
                ),
            ),
        ).toBe('wrong_place_kind')
    })

    it.each([
        ['5', 'gym', 60, 15, 201],
        ['5', 'gym', 60, 16, 'invalid_time'],
        ['5', 'gym', -45, -15, 201],
        ['5', 'gym', -45, -16, 'invalid_time'],
        ['max', 'powerSpot', -20, -15, 201],
        ['max', 'powerSpot', -20, -16, 'invalid_time'],
    ])(
        'of tier %s at a %s that starts in %i min %i s gives %s',
        async (tier, kind, minutes, seconds, outcome) => {
            const raid = raidFactory.build({
                tier,
                startAt: formatMinutesAfterStart(minutes, seconds),
            })

            expect(getOutcome(await server.reportAtNewPlace(kind, raid))).toBe(
                outcome,
            )
        },
    )

    it.each([
        [50 * MINUTE_MS - 1, 1],
        [50 * MINUTE_MS, 0],
    ])(
        'that starts in 5 minutes is listed, after %i ms, %i times',
        async (elapsedMs, count) => {
            await server.reportAtNewPlace('gym', raidFactory.build())
            server.advanceClock(elapsedMs)

            expect((await server.scan()).raids).toHaveLength(count)
        },
    )

    it('is refused with a boss form but no boss', async () => {
        expect(
            getOutcome(
                await server.reportAtNewPlace(
                    'gym',
                    raidFactory.build({ bossForm: 'Primal' }),
                ),
            ),
        ).toBe('invalid_request')
    })

    it('shows the boss that another device adds to the hatched egg', async () => {
        const placeId = (await server.addPlace({ kind: 'gym' })).id
        await server.addReport(raidFactory.build({ placeId }))
        server.advanceClock(7 * MINUTE_MS)

        await server.addReport(
            raidFactory.build({ placeId, bossSpeciesId: 382 }),
        )

        expect((await server.scan()).raids).toMatchObject([
            { bossSpeciesId: 382 },
        ])
    })

    it.each([
        ['keeps its boss after a report without one', {}, 382],
        ['takes the boss of a newer report', { bossSpeciesId: 383 }, 383],
        ['of another tier does not inherit the boss', { tier: '3' }, undefined],
        [
            'at a later time does not inherit the boss',
            { startAt: formatMinutesAfterStart(50) },
            undefined,
        ],
    ])('%s', async (_, fields, bossSpeciesId) => {
        const placeId = (await server.addPlace({ kind: 'gym' })).id
        await server.addReport(
            raidFactory.build({ placeId, bossSpeciesId: 382 }),
        )

        await server.addReport(raidFactory.build({ placeId, ...fields }))

        expect(
            (await server.scan()).raids.map(raid => raid.bossSpeciesId),
        ).toEqual([bossSpeciesId])
    })

    it('keeps its boss when its reporter repeats it without one', async () => {
        const reporter = server.createDevice()
        const placeId = (await server.addPlace({ kind: 'gym' })).id
        await reporter.addReport(
            raidFactory.build({
                placeId,
                bossSpeciesId: 382,
                bossForm: 'Primal',
            }),
        )

        await reporter.addReport(raidFactory.build({ placeId }))

        expect((await server.scan()).raids).toMatchObject([
            { bossSpeciesId: 382, bossForm: 'Primal' },
        ])
    })
})
