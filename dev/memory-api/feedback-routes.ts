import {
    assertConfirmable,
    assertFlaggable,
    assertNotFlaggedBy,
    isHiddenByFlag,
} from '../../server/src/rules/moderation.ts'
import {
    assertNotBlocked,
    selectLiveObjectReports,
} from '../../server/src/rules/reports.ts'
import { v4 as createUuid } from 'uuid'
import { defineRoute } from './route'

export const feedbackRoutes = [
    defineRoute(
        'post',
        '/flags',
        ({
            store,
            device,
            now,
            setStatus,
            body: { targetType, targetId, reason },
        }) => {
            assertNotBlocked(device)
            setStatus(201)
            const submission = {
                id: createUuid(),
                kind: 'flag',
                targetId,
            } as const
            if (targetType === 'place') {
                const place = store.getPlace(targetId)
                assertNotFlaggedBy(store.listPlaceFlags(targetId), device)
                store.recordSubmission(device, submission)
                store.placeFlags.push({
                    placeId: targetId,
                    deviceId: device.id,
                    reason: reason.trim(),
                    createdAt: now,
                })
                return {
                    isHidden: false,
                    mapUpdate: { staleIds: [], objects: [], places: [place] },
                }
            }
            const reports = selectLiveObjectReports(
                store.listObjectReports(targetId),
                now,
            )
            const previousFlags = store.flags.filter(flag =>
                reports.some(report => report.id === flag.reportId),
            )
            assertFlaggable(reports, targetType, previousFlags, device)
            store.recordSubmission(device, submission)
            for (const report of reports) {
                store.flags.push({
                    reportId: report.id,
                    deviceId: device.id,
                    reason: reason.trim(),
                    isDismissed: false,
                    createdAt: now,
                })
                report.isQueued = true
            }
            const isHidden = isHiddenByFlag(previousFlags, device)
            if (isHidden) store.setHidden(reports, { isHidden })
            return { isHidden, mapUpdate: store.getMapUpdate(reports, device) }
        },
    ),

    defineRoute(
        'post',
        '/confirmations',
        ({ store, device, now, body: { reportId, isPresent } }) => {
            assertNotBlocked(device)
            const reports = selectLiveObjectReports(
                store.listObjectReports(reportId),
                now,
            )
            assertConfirmable(reports, device)
            // The latest answer of a device overrides its earlier ones when they are counted.
            store.confirmations.push(
                ...reports.map(report => ({
                    reportId: report.id,
                    deviceId: device.id,
                    isPresent,
                })),
            )
            return { mapUpdate: store.getMapUpdate(reports, device) }
        },
    ),
]
