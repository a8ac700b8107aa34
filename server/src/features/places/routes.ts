import {
    IdParams,
    NoContent,
    createObjectSchema,
} from '../../schemas/common.ts'
import { Place, PlaceInput, PlacePatch, PlaceSuggestion } from './schemas.ts'
import {
    createPlace,
    editPlace,
    removePlace,
    suggestPlace,
} from './write-places.ts'
import { getPlace, listNearbyPlaces } from './queries.ts'
import { CircleQuery } from '../scans/schemas.ts'
import { LiveReport } from '../reports/schemas.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { assertModerator } from '../../rules/moderation.ts'
import { encodeJson } from '../../plugins/compression.ts'
import { getMapUpdate } from '../reports/live-objects.ts'
import { getPlaceScopeKey } from '../../rules/resolve-report.ts'
import { listUnendedReports } from '../reports/queries.ts'
import { randomUUID } from 'node:crypto'
import { roundCoordinate } from '../../rules/geometry.ts'
import { runTransaction } from '../../database/pool.ts'

const PlacesQuery = createObjectSchema({
    ...CircleQuery.properties,
    radius: Type.Number({ ...CircleQuery.properties.radius, minimum: 1 }),
    includeEnded: Type.Optional(
        Type.Boolean({
            description: 'Moderator: also list ended event-only stops.',
        }),
    ),
})

const config = { isModeratorOnly: true }

export const placeRoutes: Routes = async (app, { pool, clock }) => {
    app.get(
        '/places',
        {
            schema: {
                summary: 'List places in a circle, nearest first',
                querystring: PlacesQuery,
                response: {
                    200: Type.Unsafe<Buffer>(
                        createObjectSchema({ places: Type.Array(Place) }),
                    ),
                },
            },
        },
        async ({ device, query }, reply) => {
            if (query.includeEnded) assertModerator(device)
            const places = await listNearbyPlaces(
                pool,
                roundCoordinate(query),
                query.radius,
                query.includeEnded ? 0 : clock.now(),
            )
            return encodeJson(reply, `{"places":[${places}]}`)
        },
    )

    app.post(
        '/place-suggestions',
        {
            schema: {
                summary: 'Add a missing place, unconfirmed',
                body: PlaceSuggestion,
                response: { 201: Place },
            },
        },
        async ({ device, body }, reply) =>
            reply
                .code(201)
                .send(
                    await runTransaction(pool, transaction =>
                        suggestPlace(transaction, device.id, body, clock.now()),
                    ),
                ),
    )

    app.get(
        '/places/:id',
        {
            config,
            schema: {
                summary: 'Moderator: get a place and its live objects',
                params: IdParams,
                response: {
                    200: createObjectSchema(
                        { place: Place, objects: Type.Array(LiveReport) },
                        'PlaceDetails',
                    ),
                },
            },
        },
        async ({ device, params }) => {
            const now = clock.now()
            const place = await getPlace(pool, params.id)
            const reports = await listUnendedReports(
                pool,
                [getPlaceScopeKey(place.id)],
                now,
            )
            return {
                place,
                objects: (await getMapUpdate(pool, reports, device.id, now))
                    .objects,
            }
        },
    )

    app.post(
        '/places',
        {
            config,
            schema: {
                summary: 'Moderator: add a place',
                body: PlaceInput,
                response: { 201: Place },
            },
        },
        async ({ device, body }, reply) => {
            const input = { id: randomUUID(), ...body }
            return reply
                .code(201)
                .send(
                    await runTransaction(pool, transaction =>
                        createPlace(transaction, device.id, input, clock.now()),
                    ),
                )
        },
    )

    app.patch(
        '/places/:id',
        {
            config,
            schema: {
                summary: 'Moderator: edit and confirm a place',
                params: IdParams,
                body: PlacePatch,
                response: { 200: Place },
            },
        },
        ({ device, params, body }) =>
            runTransaction(pool, transaction =>
                editPlace(transaction, device.id, params.id, body, clock.now()),
            ),
    )

    app.delete(
        '/places/:id',
        {
            config,
            schema: {
                summary: 'Moderator: remove a place and its reports',
                params: IdParams,
                response: { 204: NoContent },
            },
        },
        async ({ params }, reply) => {
            await runTransaction(pool, transaction =>
                removePlace(transaction, params.id),
            )
            return reply.code(204).send()
        },
    )
}
