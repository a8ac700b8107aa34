import {
    INITIAL_CAMERA,
    emitMapEvent,
    getHostMap,
    layOutMap,
    renderMap,
    renderReadyMap,
} from '../../support/native-map'
import { act, fireEvent } from '@testing-library/react-native'
import { Platform } from 'react-native'

const LibraryMapView = require('react-native-maps').default

const TARGET = { center: { lat: 48, lon: 2 }, zoom: 16 }
const GOOGLE_TARGET = {
    center: { latitude: 48, longitude: 2 },
    zoom: 16,
    heading: 0,
    pitch: 0,
}
const COORDINATE = { latitude: 1, longitude: 2 }

const spyOnCommand = name =>
    jest.spyOn(LibraryMapView.prototype, name).mockImplementation()

const emitRegion = region =>
    emitMapEvent('regionChangeComplete', {
        region: { latitude: 0, longitude: 0, latitudeDelta: 1, ...region },
    })

afterEach(() => jest.restoreAllMocks())

describe('the reported region', () => {
    const renderWithListener = props => {
        const listener = jest.fn()
        const map = renderReadyMap({
            onRegionChangeComplete: listener,
            ...props,
        })
        return { ...map, listener, getRegion: () => listener.mock.lastCall[0] }
    }

    it('is the initial camera once after layout', () => {
        const { listener } = renderWithListener()

        expect(listener.mock.calls).toEqual([
            [expect.objectContaining(INITIAL_CAMERA)],
        ])
    })

    it("derives its zoom from the map's own width", () => {
        const { getRegion } = renderWithListener()
        layOutMap({ width: 512, height: 200 })

        emitRegion({ longitudeDelta: 360 / 2 ** 15 })

        expect(getRegion().zoom).toBeCloseTo(16)
    })

    it("keeps west below east for Android's negative span across the antimeridian", () => {
        const { getRegion } = renderWithListener()

        emitRegion({ longitude: 179.5, longitudeDelta: -358 })

        expect(getRegion().bounds.west).toBeCloseTo(178.5)
        expect(getRegion().bounds.east).toBeCloseTo(180.5)
    })

    it('includes the area under attributionInset', () => {
        const { getRegion } = renderWithListener({ attributionInset: 256 })

        emitRegion({ longitudeDelta: 0.02 })

        expect(getHostMap().props.mapPadding.bottom).toBe(256)
        expect(getRegion().bounds.north).toBeCloseTo(0.01, 6)
        expect(getRegion().bounds.south).toBeCloseTo(-0.03, 6)
    })

    it('ignores the empty region and layout of a hidden map', () => {
        const { listener } = renderWithListener()
        listener.mockClear()

        emitRegion({ latitudeDelta: 0, longitudeDelta: 0 })
        layOutMap({ width: 0, height: 0 })

        expect(listener).not.toHaveBeenCalled()
    })

    it('follows moveCamera without a native event', () => {
        spyOnCommand('animateToRegion')
        const { ref, getRegion } = renderWithListener()

        act(() => ref.current.moveCamera(TARGET))

        expect(getRegion()).toMatchObject(TARGET)
    })
})

describe('the camera on iOS', () => {
    it('moves to a region with a valid longitude and the span of the zoom', () => {
        const animateToRegion = spyOnCommand('animateToRegion')
        const { ref } = renderReadyMap()

        act(() =>
            ref.current.moveCamera({ center: { lat: 0, lon: 181 }, zoom: 8 }),
        )

        expect(animateToRegion.mock.lastCall[0]).toMatchObject({
            longitude: -179,
            longitudeDelta: 360 / 2 ** 8,
        })
    })

    it('starts at a camera that was requested before layout', () => {
        const { ref } = renderMap()

        act(() => ref.current.moveCamera(TARGET))
        layOutMap()

        expect(getHostMap().props.initialRegion).toMatchObject(
            GOOGLE_TARGET.center,
        )
    })
})

describe('the camera on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android')
        spyOnCommand('animateCamera')
    })

    it('repeats a move that was requested while the screen was hidden', () => {
        const setCamera = spyOnCommand('setCamera')
        const { ref } = renderReadyMap()
        act(() => ref.current.moveCamera(TARGET))
        emitRegion({ longitudeDelta: 1 })

        emitMapEvent('mapReady')

        expect(setCamera.mock.calls).toEqual([[GOOGLE_TARGET]])
    })

    it('does not repeat a move after the player has touched the map', () => {
        const setCamera = spyOnCommand('setCamera')
        const { ref } = renderReadyMap()
        act(() => ref.current.moveCamera(TARGET))
        fireEvent(getHostMap(), 'touchStart')

        emitMapEvent('mapReady')

        expect(setCamera).not.toHaveBeenCalled()
    })

    it('survives the remount that a theme change needs', () => {
        const { updateProps } = renderReadyMap()
        const lightMap = getHostMap()
        emitRegion({ ...GOOGLE_TARGET.center, longitudeDelta: 360 / 2 ** 16 })

        updateProps({ isDark: true })

        expect(getHostMap() === lightMap).toBe(false)
        expect(getHostMap().props).toMatchObject({
            userInterfaceStyle: 'dark',
            initialCamera: GOOGLE_TARGET,
        })
    })
})

describe('onPress', () => {
    const emitPress = (action, timeStamp) =>
        emitMapEvent('press', { action, coordinate: COORDINATE }, timeStamp)

    it('is called once for a tap inside a polygon, which iOS reports twice', () => {
        const onPress = jest.fn()
        renderReadyMap({ onPress })

        emitPress('polygon-press')
        emitPress('press')

        expect(onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]])
    })

    it.each([
        [350, 0],
        [2000, 1],
    ])(
        'for a map press %i ms after a marker press is called %i times',
        (delayMs, callCount) => {
            const onPress = jest.fn()
            renderReadyMap({ onPress })
            emitMapEvent('markerPress', {}, 1000)

            emitPress('press', 1000 + delayMs)

            expect(onPress).toHaveBeenCalledTimes(callCount)
        },
    )
})
