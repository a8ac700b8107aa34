import { fireEvent, render, screen } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import React from 'react'

NativeModules.RNMapsAirModule = {}

const MAP_SIZE = { width: 256, height: 512 }
export const INITIAL_CAMERA = { center: { lat: 0, lon: 10 }, zoom: 10 }

/** Loads the adapter after its native module exists. */
export const loadNativeMap = () =>
    require('../../src/native/map/native-map').nativeMap

export const getHostMap = () => screen.UNSAFE_getByType('RNMapsMapView')

export const getHostMarker = () => screen.UNSAFE_getByType('RNMapsMarker')

export const layOutMap = (layout = MAP_SIZE) =>
    fireEvent(
        screen.UNSAFE_getByType(loadNativeMap().MapView).children[0],
        'layout',
        {
            nativeEvent: { layout },
        },
    )

export const emitMapEvent = (name, nativeEvent = {}, timeStamp = 0) =>
    fireEvent(getHostMap(), name, { nativeEvent, timeStamp })

/** Renders the adapter before its layout. */
export const renderMap = (props = {}) => {
    const { MapView } = loadNativeMap()
    const ref = React.createRef()
    const createElement = changes => (
        <MapView
            ref={ref}
            accessibilityLabel="Map"
            initialCamera={INITIAL_CAMERA}
            mapStyle="standard"
            isDark={false}
            {...props}
            {...changes}
        />
    )
    render(createElement())
    return {
        ref,
        updateProps: changes => screen.rerender(createElement(changes)),
    }
}

export const renderReadyMap = props => {
    const map = renderMap(props)
    layOutMap()
    emitMapEvent('mapReady')
    return map
}
