import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { Coordinate } from '../../types/models'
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
    /** The point that the Map moves to. Each request is a new object. */
    mapFocus?: Coordinate
    isFiltersSheetOpen: boolean
}

const initialState: SessionState = {
    isOnline: true,
    isLocationUnavailable: false,
    isPannedAway: false,
    isFiltersSheetOpen: false,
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
        },
        mapFocusRequested: (
            state,
            { payload: { lat, lon } }: PayloadAction<Coordinate>,
        ) => {
            state.mapFocus = { lat, lon }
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
    mapFocusRequested,
    filtersSheetToggled,
} = sessionSlice.actions
export const { selectIsOnline, selectPosition } = sessionSlice.selectors
