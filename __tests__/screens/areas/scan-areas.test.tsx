import { fireEvent, screen } from '@testing-library/react-native'
import {
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { moveFromOrigin, spawnFactory } from '../../../test-data/factories'
import { PARK_AREA } from '../../support/settings-flow'

const HOME = { ...PARK_AREA, id: 'home', name: 'Home', active: false }
const SQUARE = [
    [0, 0],
    [0, 500],
    [500, 500],
    [500, 0],
]
const BOWTIE = [
    [0, 0],
    [500, 500],
    [0, 500],
    [500, 0],
]

const openAreas = async (areas = [], options = {}) => {
    const app = await launchApp({
        ...options,
        storedSlices: { areas: { areas }, ...options.storedSlices },
    })
    await press('tab', 'Areas')
    return app
}

const pressMap = async (...offsets) => {
    for (const offset of offsets)
        fireEvent.press(
            screen.getByTestId('Area map'),
            moveFromOrigin(...offset),
        )
    await flushUpdates()
}

const drawPolygon = async (offsets, options = {}) => {
    const app = await openAreas([], options)
    await press('button', 'New area')
    await press('radio', 'Polygon')
    await pressMap(...offsets)
    return app
}

const getButton = name => screen.getByRole('button', { name })
const getActiveLabels = () =>
    screen
        .getAllByRole('button', { name: /, active$/ })
        .map(row => row.props.accessibilityLabel.split(',')[0])

describe('the list of areas', () => {
    it('starts empty, with "Around me" active', async () => {
        await openAreas()

        expect(screen.getByText('No saved areas yet')).toBeOnTheScreen()
        expect(getActiveLabels()).toEqual(['Around me'])
    })

    it('keeps one area active at a time', async () => {
        await openAreas([PARK_AREA, HOME])

        await press('button', /^Home/)

        expect(getActiveLabels()).toEqual(['Home'])
    })

    it('deactivates an area from its menu', async () => {
        await openAreas([PARK_AREA])
        await press('button', 'Options for The park')

        await press('button', 'Deactivate')

        expect(getActiveLabels()).toEqual(['Around me'])
    })

    it('keeps a new name after a relaunch', async () => {
        const { relaunch } = await openAreas([PARK_AREA])
        await press('button', 'Options for The park')
        await press('button', 'Rename')
        await typeText('Name', ' Lunch loop ')
        await press('button', 'Save')

        await relaunch()
        await press('tab', 'Areas')

        expect(getActiveLabels()).toEqual(['Lunch loop'])
    })

    it.each([
        ['  ', 'Enter a name.'],
        ['a'.repeat(61), 'Use 60 characters or fewer.'],
    ])('rejects the name "%s"', async (name, expectedMessage) => {
        await openAreas([PARK_AREA])
        await press('button', 'Options for The park')
        await press('button', 'Rename')
        await typeText('Name', name)

        await press('button', 'Save')

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
    })

    it.each([
        ['Delete', 'Around me'],
        ['Cancel', 'The park'],
    ])(
        'after answering "%s" to a deletion, has "%s" active',
        async (answer, expectedName) => {
            await openAreas([PARK_AREA])
            await press('button', 'Options for The park')
            await press('button', 'Delete…')

            await press('button', answer)

            expect(
                screen.getByLabelText(/, active$/).props.accessibilityLabel,
            ).toContain(expectedName)
        },
    )
})

describe('drawing a circle', () => {
    it('saves the radius and replaces the active area', async () => {
        await openAreas([PARK_AREA])
        await press('button', 'New area')
        await press('button', 'Larger radius')

        await press('button', 'Save area')
        await press('button', 'Save')

        expect(getButton(/^Area 1, Circle · 550 m/)).toBeOnTheScreen()
        expect(getActiveLabels()).toEqual(['Area 1'])
    })

    it('needs a center when there is no location', async () => {
        await openAreas([], {
            phoneState: { position: undefined, hasAskedForLocation: false },
        })

        await press('button', 'New area')

        expect(
            screen.getByText('Tap the map to place the center'),
        ).toBeOnTheScreen()
        expect(getButton('Save area')).toBeDisabled()
    })

    it('edits a saved area in place', async () => {
        await openAreas([PARK_AREA])
        await press('button', 'Options for The park')
        await press('button', 'Edit shape')
        await press('button', 'Smaller radius')

        await press('button', 'Save area')

        expect(getButton(/^The park, /)).toHaveAccessibleName(
            'The park, Circle · 250 m, active',
        )
    })
})

describe('drawing a polygon', () => {
    it.each([
        ['metric', '0.25 km² · 710 m across'],
        ['imperial', '0.097 mi² · 0.44 mi across'],
    ])('shows its size in %s units', async (units, expectedText) => {
        await drawPolygon(SQUARE, { storedSlices: { settings: { units } } })

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it.each([
        [/Add 1 more point/, SQUARE.slice(0, 2)],
        [/crosses itself/, BOWTIE],
        [
            /12 km across. Keep it within 10 km/,
            [
                [0, 0],
                [12_000, 0],
            ],
        ],
        [
            /enclose no area/,
            [
                [0, 0],
                [100, 0],
                [200, 0],
            ],
        ],
    ])('cannot be saved and says %s', async (expectedText, offsets) => {
        await drawPolygon(offsets)

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
        expect(getButton('Save area')).toBeDisabled()
    })

    it('stops at 20 points', async () => {
        await drawPolygon(
            Array.from({ length: 21 }, (_, index) => [index * 10, index ** 2]),
        )

        expect(screen.getAllByLabelText(/^Point /)).toHaveLength(20)
        expect(screen.getByText('20 points is the limit')).toBeOnTheScreen()
    })

    it('moves a selected vertex to the next map press', async () => {
        await drawPolygon(SQUARE)
        await press('button', 'Point 3')

        await pressMap([1000, 500])

        expect(screen.getByText(/^0.3[78] km²/)).toBeOnTheScreen()
        expect(screen.getAllByLabelText(/^Point /)).toHaveLength(4)
    })

    it('moves a dragged vertex', async () => {
        await drawPolygon(SQUARE)

        fireEvent(getButton('Point 3'), 'dragEnd', moveFromOrigin(1500, 500))

        expect(screen.getByText(/^0.5 km²/)).toBeOnTheScreen()
    })

    it('inserts a vertex after the selected one', async () => {
        await drawPolygon(SQUARE)
        await press('button', 'Point 1')

        await press('button', 'Add after it')
        await pressMap([-1000, 250])

        expect(screen.getByText(/^0.5 km²/)).toBeOnTheScreen()
    })

    it('undoes the removal of a vertex', async () => {
        await drawPolygon(SQUARE)
        await press('button', 'Point 2')
        await press('button', 'Remove point')
        expect(screen.getAllByLabelText(/^Point /)).toHaveLength(3)

        await press('button', 'Undo')

        expect(screen.getByText(/^0.25 km²/)).toBeOnTheScreen()
    })

    it('asks before discarding the drawing', async () => {
        await drawPolygon(SQUARE)

        await press('button', 'Back')

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
    })

    it('limits a scan to the saved polygon', async () => {
        const { server } = await drawPolygon(SQUARE)
        await server.addReport(spawnFactory.build(moveFromOrigin(450, 450)))
        await server.addReport(
            spawnFactory.build({ ...moveFromOrigin(-50), speciesId: 25 }),
        )
        await press('button', 'Save area')
        await press('button', 'Save')
        await press('tab', 'Radar')

        await press('button', 'Scan now')

        expect(screen.getByText('Azumarill')).toBeOnTheScreen()
        expect(screen.queryByText('Pikachu')).toBeNull()
    })
})
