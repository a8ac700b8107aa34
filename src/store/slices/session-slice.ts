import type { ConfirmationInput, Coordinate } from '../../types/models'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { PermissionStatus } from '../../types/dependencies'

interface SessionState {
    isOnline: boolean
    /** undefined until the first check. */
    locationPermission?: PermissionStatus
    isLocationUnavailable: boolean
    position?: Coordinate
    /** True while the Map's center is away from position, which makes a scan cover the center. */
    isPannedAway: boolean
    /** The report or place whose detail sheet is open. */
    selectedObjectId?: string
    /** Objects at one point, which the detail sheet lists until one is selected. */
    candidateObjectIds?: string[]
    /** The point that the Map moves to. Each request is a new object. */
    mapFocus?: Coordinate
    isFiltersSheetOpen: boolean
    /** The player's "Still here" (true) or "Gone" (false) answers by report id. */
    answers: Record<string, boolean | undefined>
}

const initialState: SessionState = {
    isOnline: true,
    isLocationUnavailable: false,
    isPannedAway: false,
    isFiltersSheetOpen: false,
    answers: {},
}

/** State that lasts for one launch and is not stored. */
export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        connectivityChanged: (
            state,
            { payload: isOnline }: PayloadAction<boolean>,
        ) => {
            state.isOnline = isOnline
        },
        locationPermissionChanged: (
            state,
            { payload: status }: PayloadAction<PermissionStatus>,
        ) => {
            state.locationPermission = status
            if (status !== 'granted') state.position = undefined
        },
        positionReceived: (
            state,
            { payload: position }: PayloadAction<Coordinate>,
        ) => {
            state.position = position
            state.isLocationUnavailable = false
        },
        positionLost: state => {
            state.position = undefined
            state.isLocationUnavailable = true
        },
        pannedAwayChanged: (
            state,
            { payload: isPannedAway }: PayloadAction<boolean>,
        ) => {
            state.isPannedAway = isPannedAway
        },
        /** undefined closes the detail sheet. */
        objectSelected: (
            state,
            { payload: objectId }: PayloadAction<string | undefined>,
        ) => {
            state.selectedObjectId = objectId
            state.candidateObjectIds = undefined
        },
        severalObjectsSelected: (
            state,
            { payload: objectIds }: PayloadAction<string[]>,
        ) => {
            state.candidateObjectIds = objectIds
        },
        mapFocusRequested: (
            state,
            { payload: { lat, lon } }: PayloadAction<Coordinate>,
        ) => {
            state.mapFocus = { lat, lon }
        },
        confirmationSent: (
            state,
            { payload }: PayloadAction<ConfirmationInput>,
        ) => {
            state.answers[payload.reportId] = payload.isPresent
        },
        filtersSheetToggled: (
            state,
            { payload: isOpen }: PayloadAction<boolean>,
        ) => {
            state.isFiltersSheetOpen = isOpen
        },
    },
    selectors: {
        selectIsOnline: state => state.isOnline,
        selectPosition: state => state.position,
    },
})

export const {
    connectivityChanged,
    locationPermissionChanged,
    positionReceived,
    positionLost,
    pannedAwayChanged,
    objectSelected,
    severalObjectsSelected,
    mapFocusRequested,
    filtersSheetToggled,
    confirmationSent,
} = sessionSlice.actions
export const { selectIsOnline, selectPosition } = sessionSlice.selectors
