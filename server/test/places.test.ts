import { DAY_MS, MINUTE_MS } from '../src/rules/limits.ts'
import {
    ORIGIN,
    createId,
    formatMinutesAfterStart,
    offsetPoint,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
} from './utils/factories.ts'
import { beforeEach, describe, expect, it } from 'vitest'
import { PLACE_KINDS } from '../src/rules/types.ts'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const PLACES_URL = '/places?lat=52.52&lon=13.405&radius=40'
const EVENT = { eventOnly: true, eventEnds: formatMinutesAfterStart(30) }

let moderator

beforeEach(async () => {
    moderator = await server.createModerator()
})

const listPlaces = async () =>
    (await server.createDevice().get(PLACES_URL)).places
const addQuest = (place, device = server.createDevice()) =>
    device.addReport(questFactory.build({ placeId: place.id }))

describe('GET /places', () => {
    it('lists the places within the radius, nearest first, also with equal names', async () => {
        const far = await moderator.addPlace(offsetPoint(39))
        const near = await moderator.addPlace(offsetPoint(0, 10))
        await moderator.addPlace(offsetPoint(-41))

        expect(await listPlaces()).toEqual([near, far])
    })

    it('finds a place across the antimeridian', async () => {
        const place = await moderator.addPlace({ lat: -16.8, lon: -179.999 })

        expect(await moderator.get('/places?lat=-16.8&lon=179.999')).toEqual({
            places: [place],
        })
    })

    it('refuses includeEnded from a player', async () => {
        expect(
            getOutcome(
                await server
                    .createDevice()
                    .send('GET', `${PLACES_URL}&includeEnded=true`),
            ),
        ).toBe('forbidden')
    })
})

describe('POST /places', () => {
    it.each(PLACE_KINDS)(
        'adds a confirmed %s with its level-15 cell',
        async kind => {
            const { id } = await moderator.addPlace({
                kind,
                name: ' Café "Zoë" \\ 東京 ',
            })

            expect((await server.scan()).places).toEqual([
                {
                    id,
                    kind,
                    name: 'Café "Zoë" \\ 東京',
                    ...ORIGIN,
                    s2L15: '47a851dfc',
                    eventOnly: false,
                },
            ])
        },
    )

    it('generates an id when the request has none', async () => {
        await moderator.addPlace({ id: undefined })
        await moderator.addPlace({ id: undefined })

        expect(await listPlaces()).toHaveLength(2)
    })

    it('returns the stored place for a repeated id', async () => {
        const place = await moderator.addPlace()

        expect(
            await moderator.addPlace({ id: place.id, name: 'Other' }),
        ).toEqual(place)
    })

    it('refuses the id of a report', async () => {
        const { id } = await server.addReport(spawnFactory.build())

        expect(
            getOutcome(
                await moderator.send(
                    'POST',
                    '/places',
                    placeFactory.build({ id }),
                ),
            ),
        ).toBe('id_conflict')
    })

    it.each([
        ['a name of 120 characters', 201, { name: 'n'.repeat(120) }],
        [
            'a name of 121 characters',
            'invalid_request',
            { name: 'n'.repeat(121) },
        ],
        ['an event-only gym', 'invalid_request', { ...EVENT, kind: 'gym' }],
        ['an event without an end', 'invalid_request', { eventOnly: true }],
    ])('answers %s with %s', async (_, outcome, fields) => {
        expect(
            getOutcome(
                await moderator.send(
                    'POST',
                    '/places',
                    placeFactory.build(fields),
                ),
            ),
        ).toBe(outcome)
    })
})

describe('an event-only stop', () => {
    let place

    beforeEach(async () => {
        place = await moderator.addPlace(EVENT)
        await addQuest(place)
    })

    it.each([
        [30 * MINUTE_MS - 1, 1],
        [30 * MINUTE_MS, 0],
    ])(
        'and its quest are listed, after %i ms, %i times',
        async (elapsedMs, count) => {
            server.advanceClock(elapsedMs)

            const { places, quests } = await server.scan()

            expect(
                [places, quests, await listPlaces()].map(list => list.length),
            ).toEqual([count, count, count])
        },
    )

    it('refuses reports after its end', async () => {
        server.advanceClock(30 * MINUTE_MS)

        expect(
            getOutcome(
                await moderator.report(
                    questFactory.build({ placeId: place.id }),
                ),
            ),
        ).toBe('place_not_found')
    })

    it('is listed for a moderator with includeEnded', async () => {
        server.advanceClock(30 * MINUTE_MS)

        expect(await moderator.get(`${PLACES_URL}&includeEnded=true`)).toEqual({
            places: [place],
        })
    })

    it.each([
        ['is extended', { eventEnds: formatMinutesAfterStart(90) }],
        ['becomes permanent', { eventOnly: false }],
    ])('returns with its quest when it %s', async (_, patch) => {
        server.advanceClock(31 * MINUTE_MS)
        await server.runJobs()

        await moderator.editPlace(place, patch)

        expect(await server.scan()).toMatchObject({
            places: [patch],
            quests: [{}],
        })
    })

    it('stays event-only when renamed', async () => {
        expect(
            (await moderator.editPlace(place, { name: 'Renamed' })).body,
        ).toEqual({ ...place, name: 'Renamed' })
    })

    it('becomes permanent when it becomes a gym', async () => {
        const { body } = await moderator.editPlace(place, { kind: 'gym' })

        expect([body.eventOnly, body.eventEnds]).toEqual([false, undefined])
    })
})

describe('editing and removing a place', () => {
    it('moves its live reports and its cell', async () => {
        const destination = { lat: 52.6, lon: 13.5 }
        const place = await moderator.addPlace()
        await addQuest(place)
        await server.scan(ORIGIN)

        const { body } = await moderator.editPlace(place, destination)

        expect(body.s2L15).not.toBe(place.s2L15)
        expect(await server.scan(ORIGIN)).toMatchObject({
            places: [],
            quests: [],
        })
        expect(await server.scan(destination)).toMatchObject({
            places: [body],
            quests: [destination],
        })
    })

    it('does not restore a hidden report', async () => {
        const place = await moderator.addPlace()
        await server.addFlags(await addQuest(place), 3)

        await moderator.editPlace(place, offsetPoint(10))

        expect((await server.scan()).quests).toEqual([])
    })

    it.each([
        [
            'changing its kind',
            place => moderator.editPlace(place, { kind: 'gym' }),
        ],
        [
            'removing it',
            place => moderator.send('DELETE', `/places/${place.id}`),
        ],
    ])(
        'by %s removes its reports without a change of trust',
        async (_, change) => {
            const reporter = server.createDevice()
            const place = await moderator.addPlace()
            await addQuest(place, reporter)
            await server.scan()

            await change(place)

            expect((await server.scan()).quests).toEqual([])
            server.advanceClock(DAY_MS)
            await server.runJobs()
            expect(await reporter.getTrust()).toBe(50)
        },
    )

    it.each([
        ['GET', undefined],
        ['PATCH', {}],
        ['DELETE', undefined],
    ])(
        'answers %s for an unknown id with place_not_found',
        async (method, body) => {
            expect(
                getOutcome(
                    await moderator.send(method, `/places/${createId()}`, body),
                ),
            ).toBe('place_not_found')
        },
    )
})

describe('GET /places/{id}', () => {
    it('returns the place and the objects that would be removed with it', async () => {
        const place = await moderator.addPlace({ kind: 'gym' })
        await server.addReport(raidFactory.build({ placeId: place.id }))
        const { id } = await server.addReport(
            raidFactory.build({ placeId: place.id }),
        )

        expect(await moderator.get(`/places/${place.id}`)).toMatchObject({
            place,
            objects: [{ id }],
        })
    })
})
