import {
    type Decision,
    assertBlockable,
    assertDecidable,
    assertModerator,
    assertPlaceDecidable,
    describeFlag,
    describeOpenFlags,
    getRevision,
    selectEntryReports,
} from '../../server/src/rules/moderation.ts'
import type { MapUpdate, MemoryDevice, MemoryStore } from './memory-store'
import type { Place, StoredReport } from '../../server/src/rules/types.ts'
import {
    addStaleIds,
    buildObjectFields,
    mergeReports,
} from '../../server/src/rules/live-objects.ts'
import { editPlace, removePlace } from './place-routes'
import { defineRoute } from './route'
import { formatTime } from '../../server/src/rules/time.ts'
import { getPlaceId } from '../../server/src/rules/reports.ts'

const DECISIONS: Decision[] = ['hide', 'keep', 'block-reporter']

const findSuggester = (
    store: MemoryStore,
    place: Place,
): MemoryDevice | undefined =>
    store.devices.find(
        device =>
            place.isUnconfirmed &&
            device.submissions.some(({ id }) => id === place.id),
    )

const buildReportEntry = (
    store: MemoryStore,
    report: StoredReport,
    viewer: MemoryDevice,
): object => {
    const objectReports = selectEntryReports(report, store.reports)
    return {
        kind: 'report',
        id: report.id,
        report: {
            ...buildObjectFields(mergeReports(objectReports)),
            reporterTrust: store.getDevice(report.deviceId).trust,
            isOwn: report.deviceId === viewer.id,
        },
        place: store.findPlace(getPlaceId(report.input)),
        isHidden: report.isHidden,
        revision: getRevision(objectReports),
        flags: describeOpenFlags(objectReports, store.flags),
    }
}

const buildPlaceEntry = (store: MemoryStore, place: Place): object => {
    const suggester = findSuggester(store, place)
    const flags = store.listPlaceFlags(place.id)
    const firstEvent =
        suggester?.submissions.find(({ id }) => id === place.id) ?? flags.at(0)
    return {
        kind: 'place',
        id: place.id,
        place,
        queuedAt: formatTime(firstEvent?.createdAt ?? store.getTime()),
        flags: flags.map(describeFlag),
        reporterTrust: suggester?.trust,
    }
}

const decideReports = (
    store: MemoryStore,
    reports: StoredReport[],
    visibility: { isHidden: boolean },
): void => {
    for (const report of reports)
        Object.assign(report, {
            isQueued: false,
            revision: report.revision + 1,
        })
    for (const flag of store.flags)
        flag.isDismissed ||=
            !visibility.isHidden &&
            reports.some(({ id }) => id === flag.reportId)
    store.setHidden(reports, visibility)
}

const blockDevice = (
    store: MemoryStore,
    device: MemoryDevice,
    moderator: MemoryDevice,
): StoredReport[] => {
    assertBlockable(device.id, moderator)
    device.isBlocked = true
    return store.reports.filter(
        report =>
            report.deviceId === device.id && report.endAt > store.getTime(),
    )
}

/** Removes a blocked device's suggestions at which no other device has a report, and returns their ids. */
const removeSuggestions = (
    store: MemoryStore,
    device: MemoryDevice,
): string[] => {
    const placeIds = store.places
        .filter(place => findSuggester(store, place) === device)
        .map(place => place.id)
        .filter(
            id =>
                !store.reports.some(
                    report =>
                        getPlaceId(report.input) === id &&
                        report.deviceId !== device.id,
                ),
        )
    for (const id of placeIds) removePlace(store, id)
    return placeIds
}

const decidePlace = (
    store: MemoryStore,
    place: Place,
    decision: Decision,
    moderator: MemoryDevice,
): MapUpdate => {
    assertPlaceDecidable(place, store.listPlaceFlags(place.id), decision)
    if (decision === 'keep')
        return {
            staleIds: [],
            objects: [],
            places: [editPlace(store, place.id, {})],
        }
    const suggester =
        decision === 'block-reporter' ? findSuggester(store, place) : undefined
    const reports = suggester ? blockDevice(store, suggester, moderator) : []
    decideReports(store, reports, { isHidden: true })
    const placeReports = store.reports.filter(
        report => getPlaceId(report.input) === place.id,
    )
    removePlace(store, place.id)
    const removedPlaceIds = suggester ? removeSuggestions(store, suggester) : []
    const mapUpdate = store.getMapUpdate(
        [...reports, ...placeReports],
        moderator,
    )
    return addStaleIds(mapUpdate, [place.id, ...removedPlaceIds])
}

export const moderationRoutes = [
    /** Returns every entry in one page. */
    defineRoute('get', '/moderation/queue', ({ store, device, query }) => {
        assertModerator(device)
        const isHiddenView = query.view === 'hidden'
        const reports = store.reports
            .filter(report =>
                isHiddenView
                    ? report.isHidden && !report.isQueued
                    : report.isQueued,
            )
            .filter(
                (report, index, listed) =>
                    listed.findIndex(
                        ({ mergeId }) => mergeId === report.mergeId,
                    ) === index,
            )
        const places = store.places.filter(
            place =>
                !isHiddenView &&
                (place.isUnconfirmed ||
                    store.listPlaceFlags(place.id).length > 0),
        )
        return {
            entries: [
                ...reports.map(report =>
                    buildReportEntry(store, report, device),
                ),
                ...places.map(place => buildPlaceEntry(store, place)),
            ],
        }
    }),

    ...DECISIONS.map(decision =>
        defineRoute(
            'post',
            `/moderation/{id}/${decision}`,
            ({ store, device, id, query }) => {
                assertModerator(device)
                const place = store.findPlace(id)
                if (place)
                    return {
                        mapUpdate: decidePlace(store, place, decision, device),
                    }
                const target = store.getReport(id)
                const entryReports = selectEntryReports(target, store.reports)
                assertDecidable(entryReports, decision, query.revision)
                const reports =
                    decision === 'block-reporter'
                        ? [
                              ...new Set([
                                  target,
                                  ...blockDevice(
                                      store,
                                      store.getDevice(target.deviceId),
                                      device,
                                  ),
                              ]),
                          ]
                        : entryReports
                decideReports(store, reports, { isHidden: decision !== 'keep' })
                const removedPlaceIds =
                    decision === 'block-reporter'
                        ? removeSuggestions(
                              store,
                              store.getDevice(target.deviceId),
                          )
                        : []
                return {
                    mapUpdate: addStaleIds(
                        store.getMapUpdate(reports, device),
                        removedPlaceIds,
                    ),
                }
            },
        ),
    ),
]
