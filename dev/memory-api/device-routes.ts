import {
    getGroupKey,
    getPlaceId,
    isSameObject,
} from '../../server/src/rules/reports.ts'
import {
    matchesWatch,
    selectAlerts,
    validateWatches,
} from '../../server/src/rules/watches.ts'
import type { MemoryStore } from './memory-store'
import type { StoredReport } from '../../server/src/rules/types.ts'
import { v4 as createUuid } from 'uuid'
import { defineRoute } from './route'
import { isInsideShape } from '../../src/domain/geometry'

export const queueAlerts = (store: MemoryStore, report: StoredReport): void => {
    const objectReports = store
        .listGroupReports([report])
        .filter(other => isSameObject(report, other))
    for (const device of store.devices) {
        const isWatching = device.watches.some(
            watch =>
                matchesWatch(report.input, watch) &&
                isInsideShape(report, { shape: 'polygon', points: watch.area }),
        )
        const isInformed = objectReports.some(
            other =>
                other.deviceId === device.id ||
                device.alerts.some(alert => alert.reportId === other.id),
        )
        if (isWatching && !isInformed)
            device.alerts.unshift({ id: createUuid(), reportId: report.id })
    }
}

export const deviceRoutes = [
    defineRoute('get', '/health', () => ({ status: 'ok' })),

    defineRoute('get', '/me', ({ device: { id, role, trust, isBlocked } }) => ({
        id,
        role,
        trust,
        isBlocked: isBlocked || undefined,
    })),

    defineRoute('delete', '/me', ({ store, device }) => {
        store.devices = store.devices.filter(other => other !== device)
        store.deleteReports(report => report.deviceId === device.id)
        store.flags = store.flags.filter(flag => flag.deviceId !== device.id)
        store.placeFlags = store.placeFlags.filter(
            flag => flag.deviceId !== device.id,
        )
        store.confirmations = store.confirmations.filter(
            confirmation => confirmation.deviceId !== device.id,
        )
        for (const report of store.reports.filter(stored => !stored.isHidden)) {
            report.isQueued &&= store.flags.some(
                flag => flag.reportId === report.id && !flag.isDismissed,
            )
        }
    }),

    defineRoute('put', '/me/push-token', ({ device, body }) => {
        device.pushToken = body.pushToken
    }),

    defineRoute('get', '/watches', ({ device }) => ({
        watches: device.watches,
    })),

    defineRoute('put', '/watches', ({ device, body }) => {
        validateWatches(body.watches)
        device.watches = body.watches
        return body
    }),

    defineRoute('get', '/alerts', ({ store, device, now }) => {
        const reports = device.alerts
            .filter(({ reportId }) =>
                store
                    .listObjectReports(reportId)
                    .some(report => report.endAt > now),
            )
            .map(({ id, reportId }) => ({
                ...store.getReport(reportId),
                alertId: id,
            }))
        const objectByGroupKey = new Map(
            store
                .getMapUpdate(reports, device)
                .objects.map(object => [
                    getGroupKey(store.getReport(object.id)),
                    object,
                ]),
        )
        return {
            alerts: selectAlerts(reports, objectByGroupKey, device.watches).map(
                alert => ({
                    ...alert,
                    place: store.findPlace(getPlaceId(alert.object)),
                }),
            ),
        }
    }),
]
