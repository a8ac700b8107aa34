import { DAY_MS, HOUR_MS } from '../../src/rules/limits.ts'
import { DEMO_PLACES, EVENT_STOP, SUGGESTED_PLACE } from './places.ts'
import {
    FLAG_COUNTS,
    LOW_TRUST_SPECIES_ID,
    NEARBY_SPAWNS,
    buildPlaceReports,
    buildSpawn,
    createCommonSpawn,
    createDistantOffset,
} from './reports.ts'
import type { Place, ReportInput } from '../../src/rules/types.ts'
import {
    type Transaction,
    lockKeys,
    runTransaction,
} from '../../src/database/pool.ts'
import {
    findPlace,
    listPlacesById,
    savePlaces,
} from '../../src/features/places/queries.ts'
import { randomBytes, randomInt, randomUUID } from 'node:crypto'
import type { AppContext } from '../../src/context.ts'
import { DEMO_CENTER } from '../test-devices.ts'
import { createReport } from '../../src/features/reports/write-reports.ts'
import { editPlace } from '../../src/features/places/write-places.ts'
import { flagReport } from '../../src/features/flags/flag-report.ts'
import { formatTime } from '../../src/rules/time.ts'
import { geography } from '../../src/geography.ts'
import { insertDevice } from '../../src/features/devices/queries.ts'
import { resolvePlace } from '../../src/rules/places.ts'

const DISTANT_SPAWN_COUNT = 45
const FLAG_REASONS = ['Not there', 'Wrong species', 'Spam']

const getPlaceId = (index: number): string =>
    `de300000-0000-4000-8000-${String(index).padStart(12, '0')}`

const createDevice = async (
    transaction: Transaction,
    trust: number,
    now: number,
): Promise<string> => {
    const { id } = await insertDevice(transaction, randomBytes(32), now)
    await transaction.query('UPDATE devices SET trust = $2 WHERE id = $1', [
        id,
        trust,
    ])
    return id
}

/** Adds the places once, so a moderator's later edits last. The event stop is extended when it ends. */
const refreshPlaces = async (
    transaction: Transaction,
    now: number,
): Promise<Place[]> => {
    const eventEnds = formatTime(now + DAY_MS + 3 * HOUR_MS)
    const places = [
        { ...EVENT_STOP, eventEnds },
        SUGGESTED_PLACE,
        ...DEMO_PLACES,
    ].map((input, index) => ({
        ...resolvePlace(getPlaceId(index), input, geography.getCellToken),
        ...(input === SUGGESTED_PLACE && { isUnconfirmed: true }),
    }))
    const storedPlaces = await listPlacesById(
        transaction,
        places.map(place => place.id),
    )
    if (storedPlaces.length === 0) {
        await savePlaces(transaction, places, null, now)
        return places
    }
    const eventStop = await findPlace(transaction, getPlaceId(0))
    if (eventStop?.eventEnds && Date.parse(eventStop.eventEnds) <= now) {
        await editPlace(
            transaction,
            await createDevice(transaction, 50, now),
            eventStop.id,
            { eventEnds },
            now,
        )
    }
    return storedPlaces.filter(stored =>
        places.some(({ id, kind }) => id === stored.id && kind === stored.kind),
    )
}

const listMissingReports = async (
    transaction: Transaction,
    places: Place[],
    now: number,
): Promise<ReportInput[]> => {
    const { rows } = await transaction.query<{ input: ReportInput }>(
        'SELECT input FROM reports WHERE end_at > $1 AND calculate_distance_m(lat, lon, $2, $3) < 10000',
        [new Date(now), DEMO_CENTER.lat, DEMO_CENTER.lon],
    )
    const liveInputs = rows.map(row => row.input)
    const liveSpeciesIds = liveInputs.flatMap(input =>
        input.type === 'spawn' ? input.speciesId : [],
    )
    const distantCount = Math.max(
        0,
        DISTANT_SPAWN_COUNT - liveSpeciesIds.length,
    )
    const hasLiveReport = (type: string, placeId?: string): boolean =>
        liveInputs.some(
            input =>
                input.type === type &&
                (!('placeId' in input) || input.placeId === placeId),
        )

    return [
        ...NEARBY_SPAWNS.map(([template, offset]) =>
            buildSpawn(template, offset, now),
        ).filter(spawn => !liveSpeciesIds.includes(spawn.speciesId)),
        ...Array.from({ length: distantCount }, () =>
            buildSpawn(createCommonSpawn(), createDistantOffset(), now),
        ),
        ...places
            .flatMap(place => buildPlaceReports(place, now))
            .filter(input => !hasLiveReport(input.type, input.placeId)),
        ...(hasLiveReport('weather')
            ? []
            : [
                  {
                      type: 'weather',
                      ...DEMO_CENTER,
                      condition: 'clear',
                  } as const,
              ]),
    ]
}

/** Replaces the demo reports that have ended, through the same functions that the routes call. */
export const refreshDemoData = ({ pool, clock }: AppContext): Promise<void> =>
    runTransaction(pool, async transaction => {
        await lockKeys(transaction, ['demo-data'])
        const now = clock.now()
        for (const input of await listMissingReports(
            transaction,
            await refreshPlaces(transaction, now),
            now,
        )) {
            const speciesId = input.type === 'spawn' ? input.speciesId : 0
            const deviceId = await createDevice(
                transaction,
                speciesId === LOW_TRUST_SPECIES_ID ? 4 : randomInt(45, 96),
                now,
            )
            const { report } = await createReport(
                transaction,
                deviceId,
                { ...input, id: randomUUID() },
                now,
            )
            for (const reason of FLAG_REASONS.slice(
                0,
                FLAG_COUNTS.get(speciesId) ?? 0,
            )) {
                await flagReport(
                    transaction,
                    await createDevice(transaction, 50, now),
                    { targetType: 'spawn', targetId: report.id, reason },
                    now,
                )
            }
        }
    })
