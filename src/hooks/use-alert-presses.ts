import { feedEvaluated, mapUpdateReceived } from '../store/slices/feed-slice'
import {
    filtersSheetToggled,
    objectSelected,
} from '../store/slices/session-slice'
import { useEffect, useEffectEvent } from 'react'
import type { Alert } from '../types/models'
import { formatClockTime } from '../utils/format'
import { getReportTitle } from '../utils/describe-report'
import { refreshAlert } from '../services/data/collect-alerts'
import { useMutation } from '@tanstack/react-query'
import { useRuntime } from '../context/runtime-context'
import { useShowOnMap } from './use-show-on-map'
import { useToast } from '../context/toast-context'

/** Opens the object of a pressed notification, or says that it has ended. */
export const useAlertPresses = (): void => {
    const { api, storage, store, getServerTime, dependencies } = useRuntime()
    const showOnMap = useShowOnMap()
    const showToast = useToast()

    const cacheObject = ({ object, place }: Alert): void => {
        store.dispatch(
            mapUpdateReceived({
                staleIds: [],
                objects: [object],
                places: place ? [place] : [],
            }),
        )
        store.dispatch(feedEvaluated(getServerTime()))
    }

    // The notification's copy can be outdated. If the request fails, that copy stays, like any cached object.
    const { mutate: refreshObject } = useMutation({
        mutationFn: (alert: Alert) => refreshAlert({ api, storage }, alert),
        onSuccess: (currentAlert, { object }) => {
            const isSelected =
                store.getState().session.selectedObjectId === object.id
            store.dispatch(
                mapUpdateReceived({
                    staleIds: [object.id],
                    objects: [],
                    places: [],
                }),
            )
            if (currentAlert) cacheObject(currentAlert)
            else
                showToast({
                    message: `${getReportTitle(object, getServerTime())} is no longer on the map.`,
                })
            if (isSelected)
                store.dispatch(objectSelected(currentAlert?.object.id))
        },
    })

    const openAlert = useEffectEvent((alert: Alert) => {
        const { object } = alert
        const now = getServerTime()
        if (Date.parse(object.endAt) <= now) {
            showToast({
                message: `Too late — ${getReportTitle(object, now)} ended at ${formatClockTime(object.endAt)}.`,
            })
            return
        }
        cacheObject(alert)
        store.dispatch(filtersSheetToggled(false))
        showOnMap(object)
        store.dispatch(objectSelected(object.id))
        refreshObject(alert)
    })

    useEffect(
        () => dependencies.push.onAlert(alert => openAlert(alert)),
        [dependencies],
    )
}
