import React, { useState } from 'react'
import {
    routeDeleted,
    routeOpened,
    routeRenamed,
    selectHasUnsavedStops,
    selectSavedRoutes,
} from '../../store/slices/routes-slice'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import Card from '../../components/atoms/Card'
import DialogModal from '../../components/molecules/DialogModal'
import ListRow from '../../components/molecules/ListRow'
import PillButton from '../../components/atoms/PillButton'
import type { RootScreenProps } from '../../types/navigation'
import RoundButton from '../../components/atoms/RoundButton'
import SavedItemSheet from '../../components/organisms/SavedItemSheet'
import type { SavedRoute } from '../../types/routes'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import ShapeThumbnail from '../../components/molecules/ShapeThumbnail'
import Stack from '../../components/atoms/Stack'
import StateMessage from '../../components/molecules/StateMessage'
import { describeSavedRoute } from '../../utils/describe-route'
import { getSavedPath } from '../../domain/route-plan'
import { selectUnits } from '../../store/slices/settings-slice'
import { useAppTheme } from '../../theme/themes'

const SavedRoutesScreen: React.FC<RootScreenProps<'SavedRoutes'>> = ({
    navigation,
}) => {
    const dispatch = useAppDispatch()
    const { palette } = useAppTheme()
    const routes = useAppSelector(selectSavedRoutes)
    const units = useAppSelector(selectUnits)
    const hasUnsavedStops = useAppSelector(selectHasUnsavedStops)
    const [menuRoute, setMenuRoute] = useState<SavedRoute>()
    const [pendingRoute, setPendingRoute] = useState<SavedRoute>()

    const openPlanner = (): void => navigation.popTo('RoutePlanner')
    const openRoute = (route: SavedRoute): void => {
        setPendingRoute(undefined)
        dispatch(routeOpened(route))
        openPlanner()
    }

    return (
        <ScreenFrame title="Saved routes" onBack={navigation.goBack}>
            {routes.length === 0 && (
                <StateMessage
                    icon="bookmark-multiple-outline"
                    title="No saved routes yet"
                    message="Save a walk in the planner to open it again later, even offline.">
                    <PillButton
                        label="Plan a route"
                        icon="map-marker-path"
                        onPress={openPlanner}
                    />
                </StateMessage>
            )}
            <Stack>
                {routes.map(route => (
                    <Card key={route.id} isFlush>
                        <ListRow
                            title={route.name}
                            subtitle={describeSavedRoute(route, units)}
                            leading={
                                <ShapeThumbnail points={getSavedPath(route)} />
                            }
                            action={
                                <RoundButton
                                    icon="dots-vertical"
                                    label={`Options for ${route.name}`}
                                    color={palette.textMuted}
                                    onPress={() => setMenuRoute(route)}
                                />
                            }
                            onPress={() =>
                                hasUnsavedStops
                                    ? setPendingRoute(route)
                                    : openRoute(route)
                            }
                        />
                    </Card>
                ))}
            </Stack>
            {menuRoute && (
                <SavedItemSheet
                    name={menuRoute.name}
                    deleteMessage="This can’t be undone."
                    onRename={name =>
                        dispatch(routeRenamed({ id: menuRoute.id, name }))
                    }
                    onDelete={() => dispatch(routeDeleted(menuRoute.id))}
                    onClose={() => setMenuRoute(undefined)}
                />
            )}
            {pendingRoute && (
                <DialogModal
                    title="Replace the route you’re planning?"
                    message={`Its stops aren’t saved. Opening “${pendingRoute.name}” removes them.`}
                    confirmLabel="Replace"
                    isDestructive
                    onConfirm={() => openRoute(pendingRoute)}
                    onCancel={() => setPendingRoute(undefined)}
                />
            )}
        </ScreenFrame>
    )
}

export default SavedRoutesScreen
