import {
    assertConfirmable,
    assertFlaggable,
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
            const reports = selectLiveObjectReports(
                store.listObjectReports(targetId),
                now,
            )
            const previousFlags = store.flags.filter(flag =>
                reports.some(report => report.id === flag.reportId),
            )
            assertFlaggable(reports, targetType, previousFlags, device)
            store.recordSubmission(device, {
                id: createUuid(),
                kind: 'flag',
                targetId,
            })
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
            setStatus(201)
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
