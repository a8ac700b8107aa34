import React, { useState } from 'react'
import type { ResolvedStop, RoutePlan } from '../../../types/routes'
import {
    routeCleared,
    routeSaved,
    selectDraftOrder,
    selectHasUnsavedStops,
    selectSavedRoutes,
    selectSourceRoute,
} from '../../../store/slices/routes-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import DialogModal from '../../molecules/DialogModal'
import NameDialog from '../NameDialog'
import PillButton from '../../atoms/PillButton'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import { buildSavedRoute } from '../../../domain/route-plan'
import { v4 as createUuid } from 'uuid'
import { suggestName } from '../../../utils/forms/name-form'

interface RouteActionsProps {
    plan: RoutePlan<ResolvedStop>
}

const RouteActions: React.FC<RouteActionsProps> = ({ plan }) => {
    const dispatch = useAppDispatch()
    const order = useAppSelector(selectDraftOrder)
    const savedRoutes = useAppSelector(selectSavedRoutes)
    const sourceRoute = useAppSelector(selectSourceRoute)
    const hasUnsavedStops = useAppSelector(selectHasUnsavedStops)
    const isSaved = !hasUnsavedStops && order === sourceRoute?.order
    const [openDialog, setOpenDialog] = useState<'save' | 'clear'>()
    const closeDialog = (): void => setOpenDialog(undefined)

    const saveRoute = (name: string): void => {
        const id = name === sourceRoute?.name ? sourceRoute.id : createUuid()
        dispatch(routeSaved(buildSavedRoute({ id, name, order }, plan)))
        closeDialog()
    }

    return (
        <Stack isRow>
            <PillButton
                label={isSaved ? 'Saved' : 'Save route'}
                icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
                onPress={() => setOpenDialog('save')}
                style={styles.saveButton}
            />
            <PillButton
                label="Clear"
                variant="outlined"
                onPress={() =>
                    hasUnsavedStops
                        ? setOpenDialog('clear')
                        : dispatch(routeCleared())
                }
                style={styles.clearButton}
            />
            {openDialog === 'save' && (
                <NameDialog
                    title="Name this route"
                    message={
                        sourceRoute &&
                        `Keep the name to update “${sourceRoute.name}”, or change it to save a copy.`
                    }
                    initialName={
                        sourceRoute?.name ?? suggestName('Route', savedRoutes)
                    }
                    onSave={saveRoute}
                    onCancel={closeDialog}
                />
            )}
            {openDialog === 'clear' && (
                <DialogModal
                    title="Clear this route?"
                    message="Its stops aren’t saved."
                    confirmLabel="Clear route"
                    isDestructive
                    onConfirm={() => dispatch(routeCleared())}
                    onCancel={closeDialog}
                />
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    saveButton: { flex: 3 },
    clearButton: { flex: 2 },
})

export default RouteActions
