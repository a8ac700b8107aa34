import { beforeEach, describe, expect, it } from 'vitest'
import { expectSuccess, getOutcome } from './utils/test-device.ts'
import { raidFactory, spawnFactory } from './utils/factories.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('a suggested place', () => {
    let moderator, suggester, gym

    beforeEach(async () => {
        moderator = await server.createModerator()
        suggester = server.createDevice()
        gym = await expectSuccess(suggester.suggestPlace({ kind: 'gym' }))
    })

    const addRaid = (device = server.createDevice()) =>
        device.addReport(raidFactory.build({ placeId: gym.id }))

    it('is unconfirmed and usable at once', async () => {
        await addRaid()

        expect(await server.scan()).toMatchObject({
            places: [{ id: gym.id, isUnconfirmed: true }],
            raids: [{ placeId: gym.id }],
        })
    })

    it('is stored once when the request is repeated', async () => {
        const before = await server.dumpDatabase()

        expect((await suggester.suggestPlace({ id: gym.id })).body).toEqual(gym)
        expect(await server.dumpDatabase()).toBe(before)
    })

    it('cannot overwrite an existing place', async () => {
        const { id } = await moderator.addPlace()

        expect(getOutcome(await suggester.suggestPlace({ id }))).toBe(
            'id_conflict',
        )
    })

    it.each([
        ['keep', () => moderator.decide(gym, 'keep')],
        ['a correction', () => moderator.editPlace(gym, { name: 'Town Hall' })],
    ])('is confirmed by %s, with its reports', async (_, confirm) => {
        await addRaid()

        await confirm()

        const { places, raids } = await server.scan()
        expect(places.map(place => place.isUnconfirmed)).toEqual([undefined])
        expect(raids).toHaveLength(1)
        expect(await moderator.listQueue()).toEqual([])
    })

    it('is removed by hide, with its reports and no change of trust', async () => {
        const raid = await addRaid(suggester)

        const { body } = await moderator.decide(gym, 'hide')

        expect(body.mapUpdate.staleIds).toEqual([gym.id, raid.id])
        expect(await server.scan()).toMatchObject({ places: [], raids: [] })
        expect(await suggester.getTrust()).toBe(50)
    })

    it('is removed by block-reporter, which also blocks the device and hides its reports', async () => {
        await suggester.addReport(spawnFactory.build())

        await moderator.decide(gym, 'block-reporter')

        expect(await server.scan()).toMatchObject({ places: [], spawns: [] })
        expect(getOutcome(await suggester.suggestPlace())).toBe(
            'device_blocked',
        )
    })

    it('is removed by block-reporter after its suggester deleted their data', async () => {
        await suggester.deleteData()

        await expectSuccess(moderator.decide(gym, 'block-reporter'))

        expect((await server.scan()).places).toEqual([])
    })

    it.each(['keep', 'hide', 'block-reporter'])(
        'answers %s with already_handled once it is confirmed',
        async decision => {
            await moderator.decide(gym, 'keep')

            expect(getOutcome(await moderator.decide(gym, decision))).toBe(
                'already_handled',
            )
        },
    )
})
