import {
    ORIGIN,
    formatMinutesAhead,
    moveFromOrigin,
    spawnFactory,
    toLiveReport,
} from '../../../test-data/factories'
import {
    advanceClock,
    createTestServer,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { getCamera, panMap, queryMarker } from '../../support/map-screen'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'
import { launchAndScan } from '../../support/scan-objects'

const EMPTY_MESSAGE = 'Nothing reported here yet — scan or add a report.'

describe('scanning', () => {
    it('does not happen at launch', async () => {
        const server = createTestServer()
        await server.addReport(spawnFactory.build())

        await launchApp({ server })

        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
    })

    it("covers the map's center after a pan", async () => {
        const { server } = await launchApp()
        await server.addReport(spawnFactory.build(moveFromOrigin(3000)))
        await panMap(moveFromOrigin(3000))

        await press('button', 'Scan here')

        expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
    })

    it("returns to the player's position with the locate button", async () => {
        await launchApp()
        await panMap(moveFromOrigin(3000))

        await press('button', 'Go to my location')

        expect(screen.getByRole('button', { name: 'Scan now' })).toBeEnabled()
    })

    it.each(['serverError', 'timeout'])(
        'keeps the last results and offers Retry after a %s',
        async nextRequestFailure => {
            const { updatePhone } = await launchAndScan({
                reports: [spawnFactory.build()],
            })
            await advanceClock(31_000)
            await updatePhone({ nextRequestFailure })

            await press('button', 'Scan now')

            expect(
                screen.getByRole('button', { name: 'Retry' }),
            ).toBeOnTheScreen()
            expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
        },
    )

    it('succeeds from the Retry of a failed scan', async () => {
        const { server, updatePhone } = await launchApp()
        await server.addReport(spawnFactory.build())
        await updatePhone({ nextRequestFailure: 'serverError' })
        await press('button', 'Scan now')

        await press('button', 'Retry')

        expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
    })

    it('says that a result was truncated', async () => {
        const lastScan = {
            at: Date.now(),
            shape: { shape: 'circle', center: ORIGIN, radiusM: 500 },
            isTruncated: true,
        }

        await launchApp({
            storedSlices: {
                feed: { places: [], reports: [], evaluatedAt: 0, lastScan },
            },
        })

        expect(screen.getByText(/only the nearest are shown/)).toBeOnTheScreen()
    })
})

describe('location', () => {
    it('follows the player', async () => {
        const { updatePhone } = await launchApp()

        await updatePhone({ position: moveFromOrigin(200) })

        expect(getCamera().center).toEqual(moveFromOrigin(200))
    })

    it('stops following the player after a pan', async () => {
        const { updatePhone } = await launchApp()
        await panMap(moveFromOrigin(3000))

        await updatePhone({ position: moveFromOrigin(200) })

        expect(getCamera().center).toEqual(moveFromOrigin(3000))
    })

    it('does not recenter during a drag', async () => {
        const { updatePhone } = await launchApp()
        fireEvent(screen.getByTestId('Map'), 'touchStart')

        await updatePhone({ position: moveFromOrigin(20) })

        expect(getCamera().center).toEqual(ORIGIN)
    })

    it('asks for a point when refused', async () => {
        await launchApp({ phoneState: { allowsLocation: false } })

        expect(screen.getByText('Pick an area to explore')).toBeOnTheScreen()
    })

    it('starts on the active area when refused', async () => {
        const area = {
            id: 'area',
            name: 'Park',
            active: true,
            shape: 'circle',
            center: moveFromOrigin(5000),
            radiusM: 300,
        }

        await launchApp({
            phoneState: { allowsLocation: false },
            storedSlices: { areas: { areas: [area] } },
        })

        expect(getCamera().center).toEqual(area.center)
    })

    it('keeps a picked point after a relaunch', async () => {
        const { relaunch } = await launchApp({
            phoneState: { allowsLocation: false },
        })
        fireEvent(screen.getByTestId('Map'), 'press', moveFromOrigin(700))

        await relaunch()

        expect(getCamera().center).toEqual(moveFromOrigin(700))
    })

    it('links to the system settings when blocked', async () => {
        const { phone } = await launchApp({
            phoneState: { allowsLocation: false },
        })
        await press('button', 'Go to my location')

        await press('button', 'Open settings')

        expect(phone.settingsOpenCount).toBe(1)
    })

    it('says that the position is unavailable', async () => {
        await launchApp({ phoneState: { position: null } })

        expect(screen.getByText(/Can’t find your location/)).toBeOnTheScreen()
    })
})

describe('offline', () => {
    it('shows cached objects and the banner after a relaunch', async () => {
        const { updatePhone, relaunch } = await launchAndScan({
            reports: [spawnFactory.build()],
        })
        await updatePhone({ isOnline: false })

        await relaunch()

        expect(
            screen.getByText('Offline — last update 12:00'),
        ).toBeOnTheScreen()
        expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
    })

    it('drops the objects that ended while the app was closed', async () => {
        const ended = toLiveReport(
            spawnFactory.build({ despawnAt: formatMinutesAhead(-1) }),
        )

        await launchApp({
            phoneState: { isOnline: false },
            storedSlices: {
                feed: { places: [], reports: [ended], evaluatedAt: 0 },
            },
        })

        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
    })

    it('disables scanning', async () => {
        await launchApp({ phoneState: { isOnline: false } })

        expect(screen.getByRole('button', { name: 'Scan now' })).toBeDisabled()
    })
})

describe('the menu', () => {
    it.each([
        ['player-1', false],
        ['moderator', true],
    ])('of %s lists the moderation screens: %s', async (device, expected) => {
        await launchApp({ deviceId: TEST_DEVICE_IDS[device] })

        await press('button', 'Menu')
        await flushUpdates()

        expect(
            screen.queryByRole('button', { name: 'Moderation queue' }) !== null,
        ).toBe(expected)
    })
})
