import type { Coordinate, Place, PlaceInput } from '../../rules/types.ts'
import {
    type Transaction,
    lockKeys,
    runTransaction,
} from '../../database/pool.ts'
import type { Pool } from 'pg'
import { calculateDistanceM } from '../../rules/geometry.ts'
import { createPlaceIdFormatter } from './place-ids.ts'
import { formatCoveringBoxes } from '../../database/geometry.ts'
import { geography } from '../../geography.ts'
import { resolvePlace } from '../../rules/places.ts'
import { savePlaces } from '../places/queries.ts'

const SAME_PLACE_DISTANCE_M = 20
export const IMPORT_BATCH_SIZE = 1000

type NamedCoordinate = Coordinate & { name: string }

interface ImportOptions {
    now: number
    isDryRun?: boolean
    onProgress?: (processedCount: number) => void
}

/** Ignores case, spacing, Unicode form and typographic quotes and dashes. */
const getNameKey = ({ name }: NamedCoordinate): string =>
    name
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s\p{Pd}\p{Quotation_Mark}]+/gu, ' ')

/** Returns the places of batch that match neither a stored place nor an earlier one in batch. */
const selectNewPlaces = async (
    transaction: Transaction,
    batch: Place[],
): Promise<Place[]> => {
    const { rows: storedPlaces } = await transaction.query<NamedCoordinate>(
        'SELECT DISTINCT name, lat, lon FROM unnest($1::box[]) AS area JOIN places ON point(lon, lat) <@ area',
        [formatCoveringBoxes(batch, SAME_PLACE_DISTANCE_M)],
    )
    const coordinatesByName = new Map<string, Coordinate[]>(
        batch.map(place => [getNameKey(place), []]),
    )
    for (const place of storedPlaces) {
        coordinatesByName.get(getNameKey(place))?.push(place)
    }
    return batch.filter(place => {
        const coordinates = coordinatesByName.get(getNameKey(place))!
        const isNew = coordinates.every(
            other => calculateDistanceM(place, other) > SAME_PLACE_DISTANCE_M,
        )
        if (isNew) coordinates.push(place)
        return isNew
    })
}

/** Adds the new places in one transaction and returns them. A dry run rolls its writes back. */
export const importPlaces = (
    pool: Pool,
    inputs: PlaceInput[],
    { now, isDryRun, onProgress }: ImportOptions,
): Promise<Place[]> =>
    runTransaction(pool, async transaction => {
        // A concurrent import holds the lock for longer than the pool's statement timeout.
        await transaction.query('SET LOCAL statement_timeout = 0')
        await lockKeys(transaction, ['import-places'])
        await transaction.query('SAVEPOINT before_import')
        const formatPlaceId = createPlaceIdFormatter()
        const addedPlaces: Place[] = []
        for (let start = 0; start < inputs.length; start += IMPORT_BATCH_SIZE) {
            const batch = inputs
                .slice(start, start + IMPORT_BATCH_SIZE)
                .map((input, index) =>
                    resolvePlace(
                        formatPlaceId(start + index),
                        input,
                        geography.getCellToken,
                    ),
                )
            const newPlaces = await selectNewPlaces(transaction, batch)
            await savePlaces(transaction, newPlaces, null, now)
            addedPlaces.push(...newPlaces)
            onProgress?.(start + batch.length)
        }
        if (isDryRun) await transaction.query('ROLLBACK TO before_import')
        return addedPlaces
    })
