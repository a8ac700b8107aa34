import {
    advanceClock,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import {
    formatMinutesAhead,
    invasionFactory,
    moveFromOrigin,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
} from '../../../test-data/factories'
import { launchAndScan } from '../../support/scan-objects'

const openRadarWith = async options => {
    const app = await launchAndScan(options)
    await press('tab', 'Radar')
    return app
}

const listTexts = elements => elements.map(element => element.props.children)

describe('the radar', () => {
    it('lists the five sections in order', async () => {
        const [gym, stop, powerSpot] = ['gym', 'stop', 'powerSpot'].map(kind =>
            placeFactory.build({ kind }),
        )
        const reports = [
            invasionFactory.build({ placeId: stop.id }),
            questFactory.build({ placeId: stop.id }),
            raidFactory.build({ placeId: gym.id }),
            spawnFactory.build(),
        ]

        await openRadarWith({ places: [gym, stop, powerSpot], reports })

        expect(listTexts(screen.getAllByRole('heading'))).toEqual([
            'Radar',
            'Spawns',
            'Raids',
            'Quests',
            'Invasions',
            'Power spots',
        ])
    })

    it('sorts a section by distance', async () => {
        await openRadarWith({
            reports: [300, 100, 200].map(northM =>
                spawnFactory.build(moveFromOrigin(northM)),
            ),
        })

        expect(listTexts(screen.getAllByText(/^[123]00 m$/))).toEqual([
            '100 m',
            '200 m',
            '300 m',
        ])
    })

    it('lists a max battle under Power spots and not under Raids', async () => {
        const powerSpot = placeFactory.build({ kind: 'powerSpot' })

        await openRadarWith({
            places: [powerSpot],
            reports: [
                raidFactory.build({ placeId: powerSpot.id, tier: 'max' }),
            ],
        })

        expect(listTexts(screen.getAllByRole('heading'))).toEqual([
            'Radar',
            'Power spots',
        ])
    })

    it('shows the walking time at 4 km/h', async () => {
        await openRadarWith({
            reports: [spawnFactory.build(moveFromOrigin(400))],
        })

        expect(screen.getByText('6 min walk')).toBeOnTheScreen()
    })

    it.each([
        [5, true],
        [7, false],
    ])(
        'marks a spawn 6 minutes away with %i minutes left as too far: %s',
        async (minutes, expected) => {
            await openRadarWith({
                reports: [
                    spawnFactory.build({
                        ...moveFromOrigin(400),
                        despawnAt: formatMinutesAhead(minutes),
                    }),
                ],
            })

            expect(screen.queryByText(/too far/) !== null).toBe(expected)
        },
    )

    it('scans the chosen radius', async () => {
        const { server } = await launchApp()
        await server.addReport(spawnFactory.build(moveFromOrigin(900)))
        await press('tab', 'Radar')
        fireEvent(screen.getByLabelText('Radius'), 'valueChange', 1000)
        await flushUpdates()

        await press('button', 'Scan now')

        expect(screen.getByText('900 m')).toBeOnTheScreen()
    })

    it('shows the time of the last scan', async () => {
        await openRadarWith()

        expect(screen.getByText('Last scan 12:00')).toBeOnTheScreen()
    })

    it('gives haptic feedback when the cooldown ends', async () => {
        const { phone } = await openRadarWith()

        await advanceClock(31_000)

        expect(phone.hapticPatterns).toEqual(['success', 'tap'])
    })

    it("moves the map to a row's object", async () => {
        const spawn = spawnFactory.build(moveFromOrigin(400))
        await openRadarWith({ reports: [spawn] })
        await press('button', /Azumarill/)

        await press('button', 'Show on map')

        expect(screen.getByTestId('Map').props.camera.center.lat).toBeCloseTo(
            spawn.lat,
            5,
        )
    })

    it('sends a player without a location to the map', async () => {
        await launchApp({ phoneState: { allowsLocation: false } })

        await press('tab', 'Radar')

        expect(screen.getByText('Pick an area first')).toBeOnTheScreen()
    })
})
