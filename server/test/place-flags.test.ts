import { beforeEach, describe, expect, it } from 'vitest'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('flagging a place', () => {
    let moderator, place

    const flagPlace = device =>
        device.flag({ type: 'place', id: place.id }, 'No longer in the game')
    const listEntries = async () =>
        (await moderator.get('/moderation/queue')).entries

    beforeEach(async () => {
        moderator = await server.createModerator()
        place = await moderator.addPlace()
    })

    it("queues it with the reason and without its editor's trust", async () => {
        await flagPlace(server.createDevice())

        expect(await listEntries()).toEqual([
            {
                kind: 'place',
                id: place.id,
                place,
                queuedAt: expect.any(String),
                flags: [
                    {
                        reason: 'No longer in the game',
                        createdAt: expect.any(String),
                    },
                ],
            },
        ])
    })

    it('leaves it on the map after three flags', async () => {
        for (const device of server.createDevices(3)) await flagPlace(device)

        expect((await server.scan()).places).toEqual([place])
    })

    it('is refused a second time for one device', async () => {
        const device = server.createDevice()
        await flagPlace(device)

        expect((await flagPlace(device)).body.code).toBe('already_flagged')
    })

    it.each([
        ['keep', 1],
        ['hide', 0],
    ])(
        'ends with the decision %s, which leaves %i places',
        async (decision, expectedCount) => {
            await flagPlace(server.createDevice())

            await moderator.decide(place, decision)

            expect(await listEntries()).toEqual([])
            expect((await server.scan()).places).toHaveLength(expectedCount)
        },
    )

    it('does not let a second moderator remove a place that was kept', async () => {
        await flagPlace(server.createDevice())
        await moderator.decide(place, 'keep')

        expect(
            (await (await server.createModerator()).decide(place, 'hide')).body
                .code,
        ).toBe('already_handled')
    })

    it("does not let a moderator block the place's editor", async () => {
        await flagPlace(server.createDevice())

        expect(
            (
                await (
                    await server.createModerator()
                ).decide(place, 'block-reporter')
            ).status,
        ).toBe(409)
    })

    it('is undone when the only flagger deletes their data', async () => {
        const device = server.createDevice()
        await flagPlace(device)

        await device.deleteData()

        expect(await listEntries()).toEqual([])
    })
})
