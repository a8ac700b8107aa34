import * as v from 'valibot'
import {
    CoordinateSchema,
    type SlicePersistence,
    createListSchema,
} from '../persistence'
import { MAX_ROUTE_STOPS, hasSameStops } from '../../domain/route-stops'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { RouteOrder, RouteStop, SavedRoute } from '../../types/routes'
import type { ReportType } from '../../types/models'

interface RoutesState {
    savedRoutes: SavedRoute[]
    /** The route in the planner. It is stored too, so that a walk survives a relaunch. */
    draft: {
        /** In the order in which they were added. */
        stops: RouteStop[]
        order: RouteOrder
        /** The saved route that the draft was opened from or last saved as. */
        sourceRouteId?: string
    }
}

const initialState: RoutesState = {
    savedRoutes: [],
    draft: { stops: [], order: 'nearestFirst' },
}

const findSourceRoute = ({
    savedRoutes,
    draft,
}: RoutesState): SavedRoute | undefined =>
    savedRoutes.find(route => route.id === draft.sourceRouteId)

export const routesSlice = createSlice({
    name: 'routes',
    initialState,
    reducers: {
        stopsAdded: (
            { draft },
            { payload: stops }: PayloadAction<RouteStop[]>,
        ) => {
            draft.stops.push(...stops)
        },
        stopRemoved: (
            { draft },
            { payload: stopId }: PayloadAction<string>,
        ) => {
            draft.stops = draft.stops.filter(({ id }) => id !== stopId)
        },
        routeOrderChosen: (
            { draft },
            { payload: order }: PayloadAction<RouteOrder>,
        ) => {
            draft.order = order
        },
        routeCleared: state => {
            state.draft = { stops: [], order: state.draft.order }
        },
        routeSaved: (state, { payload: route }: PayloadAction<SavedRoute>) => {
            state.savedRoutes = [
                route,
                ...state.savedRoutes.filter(({ id }) => id !== route.id),
            ]
            state.draft.sourceRouteId = route.id
        },
        routeOpened: (
            state,
            { payload: { id, stops, order } }: PayloadAction<SavedRoute>,
        ) => {
            state.draft = { stops, order, sourceRouteId: id }
        },
        routeRenamed: (
            state,
            {
                payload: { id, name },
            }: PayloadAction<Pick<SavedRoute, 'id' | 'name'>>,
        ) => {
            const route = state.savedRoutes.find(other => other.id === id)
            if (route) route.name = name
        },
        routeDeleted: (state, { payload: routeId }: PayloadAction<string>) => {
            state.savedRoutes = state.savedRoutes.filter(
                ({ id }) => id !== routeId,
            )
        },
    },
    selectors: {
        selectSavedRoutes: state => state.savedRoutes,
        selectDraftStops: state => state.draft.stops,
        selectDraftOrder: state => state.draft.order,
        selectSourceRoute: findSourceRoute,
        selectHasUnsavedStops: (state): boolean =>
            state.draft.stops.length > 0 &&
            !hasSameStops(
                state.draft.stops,
                findSourceRoute(state)?.stops ?? [],
            ),
    },
})

export const {
    stopsAdded,
    stopRemoved,
    routeOrderChosen,
    routeCleared,
    routeSaved,
    routeOpened,
    routeRenamed,
    routeDeleted,
} = routesSlice.actions
export const {
    selectSavedRoutes,
    selectDraftStops,
    selectDraftOrder,
    selectSourceRoute,
    selectHasUnsavedStops,
} = routesSlice.selectors

const OrderSchema = v.picklist(['nearestFirst', 'beatTimers'])

const StopsSchema = v.pipe(
    v.array(
        v.object({
            ...CoordinateSchema.entries,
            id: v.string(),
            name: v.string(),
            refId: v.optional(v.string()),
            reportType: v.optional(
                v.custom<ReportType>(value => typeof value === 'string'),
            ),
            placeId: v.optional(v.string()),
        }),
    ),
    v.maxLength(MAX_ROUTE_STOPS),
)

export const routesPersistence: SlicePersistence<RoutesState> = {
    version: 1,
    schema: v.object({
        savedRoutes: createListSchema(
            v.object({
                id: v.string(),
                name: v.string(),
                order: OrderSchema,
                stops: StopsSchema,
                distanceM: v.number(),
                durationS: v.number(),
                geometry: v.object({
                    type: v.literal('LineString'),
                    coordinates: v.pipe(
                        v.array(v.pipe(v.array(v.number()), v.length(2))),
                        v.minLength(2),
                    ),
                }),
            }),
        ),
        // A damaged draft must not discard the saved routes.
        draft: v.fallback(
            v.object({
                stops: StopsSchema,
                order: OrderSchema,
                sourceRouteId: v.optional(v.string()),
            }),
            initialState.draft,
        ),
    }),
}
