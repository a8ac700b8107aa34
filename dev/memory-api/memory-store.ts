import type {
    Confirmation,
    Device,
    Place,
    StoredReport,
    Watch,
} from '../../server/src/rules/types.ts'
import type { Flag, PlaceFlag } from '../../server/src/rules/moderation.ts'
import {
    INITIAL_TRUST,
    type TrustEffect,
    applyTrustEffect,
} from '../../server/src/rules/trust.ts'
import {
    REPORT_RETENTION_MS,
    SUBMISSION_WINDOW_MS,
} from '../../server/src/rules/limits.ts'
import {
    type SubmissionKind,
    assertBelowSubmissionLimit,
    getGroupKey,
    getPlaceId,
    isShownReport,
} from '../../server/src/rules/reports.ts'
import {
    type ViewedObject,
    buildLiveObjects,
} from '../../server/src/rules/live-objects.ts'
import { ApiError } from '../../server/src/rules/errors.ts'
import { v4 as createUuid } from 'uuid'

export interface MemoryDevice extends Device {
    credential: string
    nextScanAt: number
    pushToken: string | null
    watches: Watch[]
    alerts: { id: string; reportId: string }[]
    submissions: {
        id: string
        kind: SubmissionKind
        targetId: string
        createdAt: number
    }[]
}

export interface MapUpdate {
    staleIds: string[]
    objects: ViewedObject[]
    places: Place[]
}

/** The tables of the in-memory API, and the queries that its routes share. */
export class MemoryStore {
    devices: MemoryDevice[] = []
    places: Place[] = []
    /** Oldest first. */
    reports: StoredReport[] = []
    flags: Flag[] = []
    placeFlags: PlaceFlag[] = []
    confirmations: Confirmation[] = []

    constructor(readonly getTime: () => number) {}

    /** Creates the device on first use. */
    identifyDevice(credential: string): MemoryDevice {
        let device = this.devices.find(
            stored => stored.credential === credential,
        )
        if (!device) {
            device = {
                id: createUuid(),
                credential,
                role: 'player',
                trust: INITIAL_TRUST,
                isBlocked: false,
                nextScanAt: 0,
                pushToken: null,
                watches: [],
                alerts: [],
                submissions: [],
            }
            this.devices.push(device)
        }
        return device
    }

    getDevice(id: string): MemoryDevice {
        return this.devices.find(device => device.id === id)!
    }

    getReport(id: string): StoredReport {
        const report = this.reports.find(stored => stored.id === id)
        if (!report)
            throw new ApiError(
                'report_not_found',
                `report ${id} does not exist`,
            )
        return report
    }

    findPlace(id: string | undefined): Place | undefined {
        return this.places.find(place => place.id === id)
    }

    getPlace(id: string): Place {
        const place = this.findPlace(id)
        if (!place)
            throw new ApiError('place_not_found', `place ${id} does not exist`)
        return place
    }

    listPlaceFlags(placeId: string): PlaceFlag[] {
        return this.placeFlags.filter(flag => flag.placeId === placeId)
    }

    listObjectReports(reportId: string): StoredReport[] {
        const { mergeId } = this.getReport(reportId)
        return this.reports.filter(report => report.mergeId === mergeId)
    }

    listShownReports(): StoredReport[] {
        return this.reports.filter(report =>
            isShownReport(report, this.getTime()),
        )
    }

    /** Also deletes the reports' flags and confirmations, and moves their alerts to a merged report. */
    deleteReports(isDeleted: (report: StoredReport) => boolean): void {
        const deletedReports = this.reports.filter(isDeleted)
        this.reports = this.reports.filter(report => !isDeleted(report))
        for (const { id, mergeId } of deletedReports) {
            this.flags = this.flags.filter(flag => flag.reportId !== id)
            this.confirmations = this.confirmations.filter(
                confirmation => confirmation.reportId !== id,
            )
            const successor = this.reports.find(
                report => report.mergeId === mergeId && !report.isHidden,
            )
            for (const device of this.devices)
                device.alerts = device.alerts.flatMap(alert => {
                    if (alert.reportId !== id) return alert
                    return successor ? { ...alert, reportId: successor.id } : []
                })
        }
    }

    /** Returns the shown reports of the groups that reports belong to. */
    listGroupReports(reports: StoredReport[]): StoredReport[] {
        const groupKeys = new Set(reports.map(getGroupKey))
        return this.listShownReports().filter(report =>
            groupKeys.has(getGroupKey(report)),
        )
    }

    listVisibleObjects(
        viewer: Device,
        shownReports = this.listShownReports(),
    ): ViewedObject[] {
        const now = this.getTime()
        const groups = new Map<string, StoredReport[]>()
        for (const report of shownReports)
            groups.set(getGroupKey(report), [
                ...(groups.get(getGroupKey(report)) ?? []),
                report,
            ])
        return [...groups.values()]
            .flatMap(group =>
                buildLiveObjects(
                    group,
                    this.confirmations,
                    this.findPlace(getPlaceId(group[0].input)),
                ),
            )
            .filter(
                object =>
                    object.visibleFrom <= now && object.visibleUntil > now,
            )
            .map(({ fields, deviceIds }) => ({
                ...fields,
                reporterTrust: this.getDevice(deviceIds[0]).trust,
                isOwn: deviceIds.includes(viewer.id),
            }))
    }

    getMapUpdate(changedReports: StoredReport[], viewer: Device): MapUpdate {
        const groupReports = this.listGroupReports(changedReports)
        return {
            staleIds: [
                ...new Set(
                    [...changedReports, ...groupReports].map(
                        report => report.id,
                    ),
                ),
            ],
            objects: this.listVisibleObjects(viewer, groupReports),
            places: this.places.filter(place =>
                groupReports.some(
                    report => getPlaceId(report.input) === place.id,
                ),
            ),
        }
    }

    recordSubmission(
        device: MemoryDevice,
        submission: { id: string; kind: SubmissionKind; targetId: string },
    ): void {
        const now = this.getTime()
        const recent = device.submissions.filter(
            ({ kind, createdAt }) =>
                kind === submission.kind &&
                createdAt > now - SUBMISSION_WINDOW_MS,
        )
        assertBelowSubmissionLimit(
            submission.kind,
            recent.map(({ createdAt }) => createdAt),
            now,
        )
        if (
            this.devices.some(other =>
                other.submissions.some(({ id }) => id === submission.id),
            )
        ) {
            throw new ApiError(
                'id_conflict',
                `id ${submission.id} is already in use`,
            )
        }
        device.submissions.push({ ...submission, createdAt: now })
    }

    setTrustEffect(report: StoredReport, effect: TrustEffect): void {
        const device = this.getDevice(report.deviceId)
        const { trust, trustDelta } = applyTrustEffect(
            device.trust,
            report.trustDelta,
            effect,
        )
        device.trust = trust
        report.trustDelta = trustDelta
    }

    setHidden(
        reports: StoredReport[],
        { isHidden }: { isHidden: boolean },
    ): void {
        for (const report of reports.filter(
            stored => stored.isHidden !== isHidden,
        )) {
            report.isHidden = isHidden
            this.setTrustEffect(report, isHidden ? 'penalty' : 'none')
        }
    }

    runJobs(): void {
        const now = this.getTime()
        for (const report of this.reports) {
            if (
                report.endAt <= now &&
                report.trustDelta === null &&
                !report.isQueued
            )
                this.setTrustEffect(report, 'credit')
        }
        this.deleteReports(report => report.endAt <= now - REPORT_RETENTION_MS)
    }
}
