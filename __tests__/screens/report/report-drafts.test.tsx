import {
    ORIGIN,
    formatMinutesAhead,
    moveFromOrigin,
    raidFactory,
} from '../../../test-data/factories'
import {
    PLACES,
    getPinCoordinate,
    launchForm,
    pickSpecies,
    sendReport,
} from '../../support/report-form'
import {
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { fireMapEvent } from '../../support/moderation'
import { launchAndScan } from '../../support/scan-objects'
import { screen } from '@testing-library/react-native'

const pressedPoint = moveFromOrigin(280)

const longPressMap = async () => {
    await press('tab', 'Map')
    await fireMapEvent('Map', 'longPress', pressedPoint)
}

describe('switching the type', () => {
    it('keeps the typed values of each type', async () => {
        await launchForm('Spawn')
        await typeText('CP', '500')
        await press('radio', 'Quest')
        await typeText('Task', 'Win a raid')
        await press('radio', 'Place')
        await typeText('Name', 'New Mural')

        await press('radio', 'Spawn')
        expect(screen.getByLabelText('CP')).toHaveDisplayValue('500')
        await press('radio', 'Quest')
        expect(screen.getByLabelText('Task')).toHaveDisplayValue('Win a raid')
        await press('radio', 'Place')
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('New Mural')
    })

    it('keeps a draft while another type is sent', async () => {
        await launchForm('Spawn')
        await typeText('CP', '500')
        await press('radio', 'Lure')

        await press('button', 'Send report')
        await press('tab', 'Report')

        expect(screen.getByLabelText('CP')).toHaveDisplayValue('500')
    })
})

describe('a long press on the map', () => {
    it('places the pin', async () => {
        await launchApp()

        await longPressMap()

        expect(getPinCoordinate()).toEqual(pressedPoint)
    })

    it('also places the pin of the Place form', async () => {
        await launchApp()
        await longPressMap()

        await press('radio', 'Place')

        expect(getPinCoordinate()).toEqual(pressedPoint)
    })

    it('preselects the place nearest to the pressed point', async () => {
        const { client } = await launchForm('Spawn')
        await longPressMap()

        await press('radio', 'Lure')

        expect((await sendReport(client)).placeId).toBe(PLACES.farStop.id)
    })

    it('does not place the pin of a later report', async () => {
        await launchApp()
        await longPressMap()

        await press('tab', 'Map')
        await press('tab', 'Report')

        expect(getPinCoordinate()).toEqual(ORIGIN)
    })

    it.each([
        ['Keep draft', '500', ORIGIN],
        ['Start new', '', pressedPoint],
    ])(
        'asks about a draft and follows "%s"',
        async (answer, expectedCp, expectedPin) => {
            await launchForm('Spawn')
            await typeText('CP', '500')
            await longPressMap()

            await press('button', answer)

            expect(screen.getByLabelText('CP')).toHaveDisplayValue(expectedCp)
            expect(getPinCoordinate()).toEqual(expectedPin)
        },
    )

    it('is not applied again when the player returns to the draft', async () => {
        await launchApp()
        await longPressMap()
        await typeText('CP', '500')

        await press('tab', 'Map')
        await press('tab', 'Report')

        expect(screen.queryByText('Replace your draft?')).toBeNull()
        expect(getPinCoordinate()).toEqual(pressedPoint)
    })
})

describe('an existing place', () => {
    it('opens from its sheet instead of the nearest one', async () => {
        const { client } = await launchAndScan({
            places: [PLACES.nearStop, PLACES.farStop],
        })
        await press('button', /^Café Müller/)
        await flushUpdates(500)

        await press('button', /lure$/i)

        expect(await sendReport(client)).toMatchObject({
            type: 'lure',
            placeId: PLACES.farStop.id,
        })
    })

    it('opens a report when it is picked in the Place form', async () => {
        await launchForm('Place')

        await press('button', /^Fern Fountain/)

        expect(screen.getByRole('radio', { name: 'Quest' })).toBeChecked()
    })
})

describe('"Add the boss"', () => {
    it("keeps the egg's gym, tier and start", async () => {
        const egg = raidFactory.build({
            placeId: PLACES.gym.id,
            tier: '3',
            startAt: formatMinutesAhead(-2),
        })
        const { client } = await launchAndScan({
            places: [PLACES.gym],
            reports: [egg],
        })
        await press('button', /^Tier 3 raid/)
        await flushUpdates(500)

        await press('button', 'Add the boss')
        await pickSpecies('Machamp', 'Choose boss')

        expect(await sendReport(client)).toMatchObject({
            placeId: egg.placeId,
            tier: '3',
            startAt: '2027-03-10T11:58:00Z',
            bossSpeciesId: 68,
        })
    })
})
