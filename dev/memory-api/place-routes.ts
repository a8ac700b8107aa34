import type {
    Place,
    PlaceInput,
    PlaceReportInput,
    StoredReport,
} from '../../server/src/rules/types.ts'
import {
    applyPlacePatch,
    getPlaceEnd,
    getRequiredPlaceKind,
    resolvePlace,
} from '../../server/src/rules/places.ts'
import { assertNotBlocked, getPlaceId } from '../../server/src/rules/reports.ts'
import type { MemoryStore } from './memory-store'
import { assertModerator } from '../../server/src/rules/moderation.ts'
import { calculateDistanceM } from '../../src/domain/geometry'
import { v4 as createUuid } from 'uuid'
import { defineRoute } from './route'
import { geography } from './geography'

export const addPlace = (
    store: MemoryStore,
    id: string,
    input: PlaceInput,
): Place => {
    const place = resolvePlace(id, input, geography.getCellToken)
    store.places.push(place)
    return place
}

export const editPlace = (
    store: MemoryStore,
    id: string,
    patch: Partial<PlaceInput>,
): Place => {
    const place = resolvePlace(
        id,
        applyPlacePatch(store.getPlace(id), patch),
        geography.getCellToken,
    )
    store.placeFlags = store.placeFlags.filter(flag => flag.placeId !== id)
    store.places = store.places.map(stored =>
        stored.id === id ? place : stored,
    )
    const isAtPlace = (report: StoredReport): boolean =>
        getPlaceId(report.input) === id
    store.deleteReports(
        report =>
            isAtPlace(report) &&
            getRequiredPlaceKind(report.input as PlaceReportInput) !==
                place.kind,
    )
    for (const report of store.reports.filter(isAtPlace))
        Object.assign(report, { lat: place.lat, lon: place.lon })
    return place
}

export const removePlace = (store: MemoryStore, id: string): void => {
    const place = store.getPlace(id)
    store.places = store.places.filter(stored => stored !== place)
    store.deleteReports(report => getPlaceId(report.input) === id)
}

export const placeRoutes = [
    defineRoute('get', '/places', ({ store, device, now, query }) => {
        if (query.includeEnded) assertModerator(device)
        return {
            places: store.places
                .filter(
                    place =>
                        calculateDistanceM(query, place) <= query.radius &&
                        (query.includeEnded || getPlaceEnd(place) > now),
                )
                .sort(
                    (first, second) =>
                        calculateDistanceM(query, first) -
                        calculateDistanceM(query, second),
                ),
        }
    }),

    defineRoute(
        'post',
        '/place-suggestions',
        ({ store, device, body, setStatus }) => {
            setStatus(201)
            if (device.submissions.some(({ id }) => id === body.id))
                return store.getPlace(body.id)
            assertNotBlocked(device)
            store.recordSubmission(device, {
                id: body.id,
                kind: 'report',
                targetId: body.id,
            })
            return Object.assign(addPlace(store, body.id, body), {
                isUnconfirmed: true,
            })
        },
    ),

    defineRoute('get', '/places/{id}', ({ store, device, id }) => {
        assertModerator(device)
        return {
            place: store.getPlace(id),
            objects: store
                .listVisibleObjects(device)
                .filter(object => getPlaceId(object) === id),
        }
    }),

    defineRoute('post', '/places', ({ store, device, body, setStatus }) => {
        assertModerator(device)
        setStatus(201)
        return (
            store.findPlace(body.id) ??
            addPlace(store, body.id ?? createUuid(), body)
        )
    }),

    defineRoute('patch', '/places/{id}', ({ store, device, id, body }) => {
        assertModerator(device)
        return editPlace(store, id, body)
    }),

    defineRoute('delete', '/places/{id}', ({ store, device, id }) => {
        assertModerator(device)
        removePlace(store, id)
    }),
]
