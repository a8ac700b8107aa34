import type { MapUpdate, Place, PlaceInput, PlacePatch } from '../types/models'
import type { Feed } from '../types/feed'
import { getPlaceId } from './feed'

/** Contains only the changed fields, so that it preserves another moderator's edit of the others. */
export const buildPlacePatch = (
    place: Place,
    { kind, name, lat, lon, eventEnds }: PlaceInput,
): PlacePatch => ({
    ...(kind !== place.kind && { kind }),
    ...(name !== place.name && { name }),
    ...((lat !== place.lat || lon !== place.lon) && { lat, lon }),
    ...(eventEnds !== place.eventEnds && {
        eventOnly: eventEnds !== undefined,
        eventEnds,
    }),
})

/** Moves the cached reports with savedPlace. A report fits one kind of place, so a new kind drops them all. */
export const buildPlaceUpdate = (feed: Feed, savedPlace: Place): MapUpdate => {
    const { id, kind, lat, lon } = savedPlace
    const isSameKind = feed.places.find(place => place.id === id)?.kind === kind
    return {
        staleIds: [id],
        places: [savedPlace],
        objects: feed.reports
            .filter(report => isSameKind && getPlaceId(report) === id)
            .map(report => ({ ...report, lat, lon })),
    }
}
