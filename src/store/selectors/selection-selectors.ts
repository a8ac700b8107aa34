import type { LiveReport, Place } from '../../types/models'
import { selectPlaceById, selectReports } from './feed-selectors'
import type { RootState } from '../store'
import { compareByPriority } from '../../domain/map-items'
import { createSelector } from '@reduxjs/toolkit'
import { getPlaceId } from '../../domain/feed'
import { selectReportsByPlaceId } from './map-selectors'

/** What the detail sheet shows. At least one of report and place is defined. */
export interface Selection {
    /** The selected report, or the most important one at the selected place. */
    report?: LiveReport
    place?: Place
    /** The other live reports at the place, filtered out or not. */
    otherReports: LiveReport[]
}

/** undefined if nothing is selected, or if the selected object has left the feed. */
export const selectSelection = createSelector(
    [
        (state: RootState) => state.session.selectedObjectId,
        selectReports,
        selectPlaceById,
        selectReportsByPlaceId,
    ],
    (objectId, reports, placeById, reportsByPlaceId): Selection | undefined => {
        const selectedReport =
            objectId === undefined
                ? undefined
                : reports.find(({ id }) => id === objectId)
        const place = placeById.get(
            selectedReport ? getPlaceId(selectedReport) : objectId,
        )
        if (!selectedReport && !place) return undefined
        const placeReports = [
            ...((place && reportsByPlaceId.get(place.id)) ?? []),
        ].sort(compareByPriority)
        const report = selectedReport ?? placeReports.at(0)
        return {
            report,
            place,
            otherReports: placeReports.filter(other => other !== report),
        }
    },
)
