import type { MapViewProps } from '../../../types/map'
import React from 'react'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useAppTheme } from '../../../theme/themes'
import { useDependencies } from '../../../context/runtime-context'

/** The platform's map in the player's style and theme. It fills its parent. */
const ThemedMap: React.FC<
    Omit<MapViewProps, 'mapStyle' | 'isDark'>
> = props => {
    const { MapView } = useDependencies().map
    const mapStyle = useAppSelector(state => state.settings.mapStyle)
    return (
        <MapView {...props} mapStyle={mapStyle} isDark={useAppTheme().dark} />
    )
}

export default ThemedMap
