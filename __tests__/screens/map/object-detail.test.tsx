import {
    advanceClock,
    createTestServer,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import {
    formatMinutesAhead,
    gymStateFactory,
    invasionFactory,
    lureFactory,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
} from '../../../test-data/factories'
import { screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { launchAndScan } from '../../support/scan-objects'

const getSheet = () => within(screen.getByLabelText('Details'))

const openPlaceSheet = async (placeOverrides, ...reports) => {
    const place = placeFactory.build(placeOverrides)
    await launchAndScan({
        places: [place],
        reports: reports.map(report => ({ ...report, placeId: place.id })),
    })
    await press('button', /Fern Fountain/)
}

const openSpawnSheet = async options => {
    const app = await launchAndScan({
        reports: [spawnFactory.build()],
        ...options,
    })
    await press('button', /^Azumarill/)
    return app
}

const expectTexts = texts =>
    texts.forEach(text =>
        expect(getSheet().getAllByText(text)[0]).toBeOnTheScreen(),
    )

describe('the detail sheet', () => {
    it("shows a raid's boss, tier, countdown and gym team", async () => {
        await openPlaceSheet(
            { kind: 'gym' },
            raidFactory.build({
                bossSpeciesId: 382,
                startAt: formatMinutesAhead(-5),
            }),
            gymStateFactory.build(),
        )

        expectTexts(['Kyogre', 'Tier 5', '40m 00s', 'Red team'])
    })

    it('shows the CP of a perfect raid catch', async () => {
        await openPlaceSheet(
            { kind: 'gym' },
            raidFactory.build({ bossSpeciesId: 382 }),
        )

        expectTexts(['CP 2351 · 2939 boosted'])
    })

    it("shows a gym's team, open slots and defenders", async () => {
        await openPlaceSheet({ kind: 'gym' }, gymStateFactory.build())

        expectTexts(['Red team', '5 of 6', 'Snorlax', 'CP 3225'])
    })

    it('shows everything that is live at a stop', async () => {
        await openPlaceSheet(
            {},
            questFactory.build(),
            lureFactory.build(),
            invasionFactory.build(),
        )

        expectTexts([
            'Win a raid',
            '3 Rare Candy',
            'Glacial lure',
            'Grunt · Fire',
        ])
    })

    it('shows the end of an event-only stop', async () => {
        await openPlaceSheet({
            eventOnly: true,
            eventEnds: formatMinutesAhead(90),
        })

        expectTexts(['Event-only stop', 'Until 13:30'])
    })

    it.each([
        [5, false],
        [-1, true],
    ])(
        'for an egg that hatches in %i minutes offers "Add the boss": %s',
        async (minutes, expected) => {
            await openPlaceSheet(
                { kind: 'gym' },
                raidFactory.build({ startAt: formatMinutesAhead(minutes) }),
            )

            expect(
                getSheet().queryByRole('button', { name: 'Add the boss' }) !==
                    null,
            ).toBe(expected)
        },
    )

    it("shows the reporter's trust", async () => {
        await openSpawnSheet()

        expectTexts(['Reporter trust 50 · reported just now'])
    })

    it('says that its object has ended', async () => {
        await openSpawnSheet()

        await advanceClock(601_000)

        expectTexts(['This has ended'])
    })

    it("offers no flag or answer on the player's own report", async () => {
        const { client } = await launchApp()
        await client.post('/reports', spawnFactory.build())
        await press('button', 'Scan now')

        await press('button', /^Azumarill/)

        expectTexts([/you reported this/])
        expect(screen.queryByText(/Report wrong|Still here/)).toBeNull()
    })
})

describe('"Report wrong"', () => {
    it('sends the reason with the note', async () => {
        const { server } = await openSpawnSheet()
        await press('button', 'Report wrong')
        await press('radio', 'Wrong details')
        await typeText('Note (optional)', ' It is a\nMarill ')

        await press('button', 'Send')

        expect(server.store.flags).toMatchObject([
            { reason: 'Wrong details: It is a Marill' },
        ])
    })

    it('replaces a pasted control character, which the API rejects', async () => {
        const { server } = await openSpawnSheet()
        await press('button', 'Report wrong')
        await typeText('Note (optional)', 'A\u0007Marill')

        await press('button', 'Send')

        expect(server.store.flags).toMatchObject([{ reason: 'A Marill' }])
    })

    it('requires a reason', async () => {
        await openSpawnSheet()
        await press('button', 'Report wrong')

        await press('button', 'Send')

        expect(
            screen.getByText('Pick a reason or write a note.'),
        ).toBeOnTheScreen()
    })

    it('keeps the note after a failure', async () => {
        const { updatePhone } = await openSpawnSheet()
        await press('button', 'Report wrong')
        await typeText('Note (optional)', 'A Marill')
        await updatePhone({ nextRequestFailure: 'serverError' })

        await press('button', 'Send')

        expect(screen.getByText(/having trouble/)).toBeOnTheScreen()
        expect(screen.getByDisplayValue('A Marill')).toBeOnTheScreen()
    })
})

describe('"Still here" and "Gone"', () => {
    it('count a changed answer once', async () => {
        await openSpawnSheet()
        await press('radio', 'Still here')

        await press('radio', 'Gone')

        expect(screen.getByRole('radio', { name: 'Gone · 1' })).toBeChecked()
        expect(
            screen.getByRole('radio', { name: 'Still here' }),
        ).not.toBeChecked()
    })

    it('mark an object as probably gone at the second "Gone"', async () => {
        const server = createTestServer()
        const { id } = await server.addReport(spawnFactory.build())
        await server
            .createClient()
            .post('/confirmations', { reportId: id, isPresent: false })
        await openSpawnSheet({ server, reports: [] })
        expect(screen.queryByText('Probably gone')).toBeNull()

        await press('radio', 'Gone · 1')

        expectTexts(['Probably gone'])
    })

    it('show the toast of a failure inside the sheet', async () => {
        const { updatePhone } = await openSpawnSheet()
        await updatePhone({ nextRequestFailure: 'serverError' })

        await press('radio', 'Gone')

        expect(
            within(screen.UNSAFE_getByType(Modal)).getByRole('button', {
                name: 'Retry',
            }),
        ).toBeOnTheScreen()
    })
})
