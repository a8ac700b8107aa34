import React from 'react'
import { getSavedPath } from '../../../domain/route-plan'
import { selectSavedRoutes } from '../../../store/slices/routes-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useAppTheme } from '../../../theme/themes'
import { useDependencies } from '../../../context/runtime-context'

const SavedRoutesLayer: React.FC = () => {
    const { Polyline } = useDependencies().map
    const { palette } = useAppTheme()
    return useAppSelector(selectSavedRoutes).map(route => (
        <Polyline
            key={route.id}
            points={getSavedPath(route)}
            strokeColor={palette.info}
            strokeWidth={3}
        />
    ))
}

export default React.memo(SavedRoutesLayer)
