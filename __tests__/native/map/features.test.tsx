import { PixelRatio, Platform, Text } from 'react-native'
import {
    getHostMap,
    getHostMarker,
    loadNativeMap,
    renderReadyMap,
} from '../../support/native-map'
import React from 'react'
import { screen } from '@testing-library/react-native'

const { Marker, Polygon, Polyline } = loadNativeMap()
const library = require('react-native-maps')

const POINTS = [
    { lat: 1, lon: 2 },
    { lat: 3, lon: 4 },
]
const STROKE = { strokeColor: 'red', strokeWidth: 2 }

const createMarker = props => (
    <Marker
        coordinate={POINTS[0]}
        accessibilityLabel="Pin"
        width={40}
        height={60}
        appearanceKey="first"
        {...props}>
        <Text>Pin</Text>
    </Marker>
)

/** Bubbles the event to the map as React Native does. */
const pressMarker = () => {
    const event = {
        nativeEvent: {
            action: 'marker-press',
            coordinate: { latitude: 1, longitude: 2 },
        },
        stopPropagation: jest.fn(),
    }
    getHostMarker().props.onPress(event)
    if (event.stopPropagation.mock.calls.length === 0)
        getHostMap().props.onPress(event)
}

afterEach(() => jest.restoreAllMocks())

describe('a marker', () => {
    it('with onPress keeps the press from the map', () => {
        const onMapPress = jest.fn()
        const onPress = jest.fn()
        renderReadyMap({
            onPress: onMapPress,
            children: createMarker({ onPress }),
        })

        pressMarker()

        expect(onPress).toHaveBeenCalledTimes(1)
        expect(onMapPress).not.toHaveBeenCalled()
    })

    it('without onPress passes the press to the map', () => {
        const onMapPress = jest.fn()
        renderReadyMap({ onPress: onMapPress, children: createMarker() })

        pressMarker()

        expect(onMapPress.mock.calls).toEqual([[POINTS[0]]])
    })

    it("converts its anchor to MapKit's centerOffset", () => {
        renderReadyMap({ children: createMarker({ anchor: { x: 0.5, y: 1 } }) })

        expect(getHostMarker().props.centerOffset).toEqual({ x: 0, y: -30 })
    })

    it.each([
        ['android', true],
        ['ios', false],
    ])(
        'with a new appearanceKey on %s has isRemounted = %s',
        (platform, isRemounted) => {
            jest.replaceProperty(Platform, 'OS', platform)
            const { updateProps } = renderReadyMap({ children: createMarker() })
            const firstMarker = getHostMarker()

            updateProps({ children: createMarker({ appearanceKey: 'second' }) })

            expect(getHostMarker() !== firstMarker).toBe(isRemounted)
        },
    )
})

describe('an overlay', () => {
    it('has dashes in pixels on Android', () => {
        jest.replaceProperty(Platform, 'OS', 'android')
        jest.spyOn(PixelRatio, 'get').mockReturnValue(3)

        renderReadyMap({
            children: <Polyline points={POINTS} isDashed {...STROKE} />,
        })

        expect(screen.UNSAFE_getByType(library.Polyline).props).toMatchObject({
            lineCap: 'butt',
            lineDashPattern: [18, 18],
        })
    })

    it('without points does not reach the native map', () => {
        renderReadyMap({
            children: (
                <>
                    <Polygon points={[]} {...STROKE} />
                    <Polyline points={[]} {...STROKE} />
                </>
            ),
        })

        expect(screen.UNSAFE_queryByType(library.Polygon)).toBeNull()
        expect(screen.UNSAFE_queryByType(library.Polyline)).toBeNull()
    })
})
