import * as v from 'valibot'
import {
    MAX_WATCH_COUNT,
    type WatchRule,
    hasSameTarget,
} from '../../domain/watches'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import { type SlicePersistence, createListSchema } from '../persistence'
import { RAID_TIERS } from '../../domain/raids'

/** The fingerprint of a device without a push token and watches. */
export const EMPTY_FINGERPRINT = ''

interface AlertsState {
    /** The player's choice. It stays true while the permission is refused. */
    isRequested: boolean
    /** null while alerts are off or the permission is refused. */
    pushToken: string | null
    rules: WatchRule[]
    /** Identifies the subscription that the server holds; null if that is unknown. */
    syncedFingerprint: string | null
}

const initialState: AlertsState = {
    isRequested: false,
    pushToken: null,
    rules: [],
    syncedFingerprint: EMPTY_FINGERPRINT,
}

export const alertsSlice = createSlice({
    name: 'alerts',
    initialState,
    reducers: {
        /** pushToken is null if the permission is refused. */
        alertsRequested: (
            state,
            { payload: pushToken }: PayloadAction<string | null>,
        ) => {
            state.isRequested = true
            state.pushToken = pushToken
        },
        alertsTurnedOff: state => {
            state.isRequested = false
            state.pushToken = null
        },
        /** Replaces the rule with the same target. Ignores a new rule beyond MAX_WATCH_COUNT. */
        watchSaved: (
            { rules },
            { payload: rule }: PayloadAction<WatchRule>,
        ) => {
            const index = rules.findIndex(other => hasSameTarget(other, rule))
            if (index !== -1) rules[index] = rule
            else if (rules.length < MAX_WATCH_COUNT) rules.unshift(rule)
        },
        watchRemoved: (state, { payload: rule }: PayloadAction<WatchRule>) => {
            state.rules = state.rules.filter(
                other => !hasSameTarget(other, rule),
            )
        },
        syncedFingerprintChanged: (
            state,
            { payload: fingerprint }: PayloadAction<string | null>,
        ) => {
            state.syncedFingerprint = fingerprint
        },
    },
    selectors: {
        selectWatchRules: state => state.rules,
        selectPushToken: state => state.pushToken,
        selectIsPushRefused: state =>
            state.isRequested && state.pushToken === null,
    },
})

export const {
    alertsRequested,
    alertsTurnedOff,
    watchSaved,
    watchRemoved,
    syncedFingerprintChanged,
} = alertsSlice.actions
export const { selectWatchRules, selectPushToken, selectIsPushRefused } =
    alertsSlice.selectors

const WatchRuleSchema = v.variant('kind', [
    v.object({
        kind: v.literal('species'),
        value: v.pipe(v.string(), v.digits()),
        minIvPercent: v.optional(
            v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
        ),
    }),
    v.object({ kind: v.literal('raidTier'), value: v.picklist(RAID_TIERS) }),
])

export const alertsPersistence: SlicePersistence<AlertsState> = {
    version: 1,
    schema: v.object({
        isRequested: v.fallback(v.boolean(), false),
        pushToken: v.fallback(v.nullable(v.string()), null),
        rules: v.fallback(createListSchema<WatchRule>(WatchRuleSchema), []),
        syncedFingerprint: v.fallback(v.nullable(v.string()), null),
    }),
}
