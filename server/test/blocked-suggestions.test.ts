import { beforeEach, describe, expect, it } from 'vitest'
import { questFactory, spawnFactory } from './utils/factories.ts'
import { expectSuccess } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('blocking a device that suggested a place', () => {
    let moderator, spammer, place, spawn

    beforeEach(async () => {
        moderator = await server.createModerator()
        spammer = server.createDevice()
        place = await expectSuccess(spammer.suggestPlace())
        spawn = await spammer.addReport(spawnFactory.build())
    })

    it('removes the place and reports it as stale', async () => {
        const { body } = await moderator.decide(spawn, 'block-reporter')

        expect(body.mapUpdate.staleIds).toContain(place.id)
        expect((await server.scan()).places).toEqual([])
    })

    it('keeps the place if another device has reported there', async () => {
        await server.addReport(questFactory.build({ placeId: place.id }))

        await moderator.decide(spawn, 'block-reporter')

        expect((await server.scan()).quests).toHaveLength(1)
    })

    it('keeps the place if a moderator has confirmed it', async () => {
        await moderator.decide(place, 'keep')

        await moderator.decide(spawn, 'block-reporter')

        expect((await server.scan()).places).toHaveLength(1)
    })

    it("shows in the device's profile", async () => {
        await moderator.decide(place, 'block-reporter')

        expect((await spammer.get('/me')).isBlocked).toBe(true)
    })
})
