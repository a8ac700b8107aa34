import type { MemoryDevice, MemoryStore } from './memory-store'
import {
    type OwnReport,
    buildOwnReport,
} from '../../server/src/rules/live-objects.ts'
import type {
    ReportInput,
    ResolvedReport,
    StoredReport,
} from '../../server/src/rules/types.ts'
import {
    applyRepeatedReport,
    applyReportPatch,
    assertEditable,
    assertNotBlocked,
    assertOwner,
    createStoredReport,
    getPlaceId,
    hasType,
} from '../../server/src/rules/reports.ts'
import { v4 as createUuid } from 'uuid'
import { defineRoute } from './route'
import { findMergeId } from '../../server/src/rules/spawns.ts'
import { geography } from './geography'
import { queueAlerts } from './device-routes'
import { resolveReport } from '../../server/src/rules/resolve-report.ts'

const resolveInput = (
    store: MemoryStore,
    input: ReportInput,
    reportedAt: number,
): ResolvedReport =>
    resolveReport(input, {
        reportedAt,
        geography,
        place: store.findPlace(getPlaceId(input)),
    })

const mergeSpawn = (store: MemoryStore, report: StoredReport): StoredReport => {
    if (!hasType(report, 'spawn')) return report
    const candidates = store
        .listShownReports()
        .filter(other => other.id !== report.id)
        .filter(other => hasType(other, 'spawn'))
    return {
        ...report,
        mergeId:
            findMergeId(report, candidates, store.getTime()) ?? createUuid(),
    }
}

const describeReport = (store: MemoryStore, report: StoredReport): OwnReport =>
    buildOwnReport(report, {
        trust: store.getDevice(report.deviceId).trust,
        place: store.findPlace(getPlaceId(report.input)),
        isMerged: store.listObjectReports(report.id).length > 1,
        now: store.getTime(),
    })

const describeSavedReport = (
    store: MemoryStore,
    device: MemoryDevice,
    versions: StoredReport[],
): object => ({
    ...describeReport(store, versions[0]),
    mapUpdate: store.getMapUpdate(versions, device),
})

export const reportRoutes = [
    defineRoute(
        'post',
        '/reports',
        ({ store, device, now, setStatus, body: { id, ...input } }) => {
            const submission = device.submissions.find(
                stored => stored.id === id,
            )
            if (submission)
                return describeSavedReport(store, device, [
                    store.getReport(submission.targetId),
                ])
            assertNotBlocked(device)
            const created = createStoredReport(
                resolveInput(store, input, now),
                { id, deviceId: device.id, mergeId: createUuid() },
            )
            const previous = store
                .listGroupReports([created])
                .find(other => other.deviceId === device.id)
            const report = previous
                ? applyRepeatedReport(previous, created)
                : mergeSpawn(store, created)
            store.recordSubmission(device, {
                id,
                kind: 'report',
                targetId: report.id,
            })
            store.reports = [
                ...store.reports.filter(other => other !== previous),
                report,
            ]
            queueAlerts(store, report)
            setStatus(201)
            return describeSavedReport(store, device, [report])
        },
    ),

    defineRoute(
        'patch',
        '/reports/{id}',
        ({ store, device, now, id, body }) => {
            const previous = store.getReport(id)
            assertOwner(previous, device)
            assertNotBlocked(device)
            assertEditable(previous, now)
            const { id: _id, ...input } = applyReportPatch(previous, body)
            const report = mergeSpawn(store, {
                ...previous,
                ...resolveInput(
                    store,
                    input as unknown as ReportInput,
                    previous.reportedAt,
                ),
            })
            store.reports = store.reports.map(other =>
                other === previous ? report : other,
            )
            queueAlerts(store, report)
            return describeSavedReport(store, device, [report, previous])
        },
    ),

    defineRoute('delete', '/reports/{id}', ({ store, device, id }) => {
        const report = store.getReport(id)
        assertOwner(report, device)
        store.deleteReports(other => other === report)
        return { mapUpdate: store.getMapUpdate([report], device) }
    }),

    defineRoute('get', '/me/reports', ({ store, device }) => ({
        reports: store.reports
            .filter(report => report.deviceId === device.id)
            .map(report => describeReport(store, report))
            .reverse(),
    })),
]
