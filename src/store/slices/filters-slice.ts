import * as v from 'valibot'
import {
    INVASION_KIND_LABELS,
    RAID_TIER_LABELS,
    REWARD_TYPE_LABELS,
} from '../../utils/labels'
import { MAX_LEVEL, MIN_LEVEL } from '../../domain/cp-multipliers'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import { type SlicePersistence, createListSchema } from '../persistence'
import { DEFAULT_FILTERS } from '../../domain/filters'
import type { FilterSet } from '../../types/filters'
import { IV_COMBINATION_COUNT } from '../../domain/stat-products'
import { LEAGUES } from '../../domain/leagues'
import { OBJECT_KIND_LABELS } from '../../utils/describe-filters'

export const filtersSlice = createSlice({
    name: 'filters',
    initialState: DEFAULT_FILTERS,
    reducers: {
        filtersChanged: (
            state,
            { payload }: PayloadAction<Partial<FilterSet>>,
        ) => ({ ...state, ...payload }),
        filterRemoved: (
            state,
            { payload: field }: PayloadAction<keyof FilterSet>,
        ) => ({
            ...state,
            [field]: DEFAULT_FILTERS[field],
        }),
        filtersReset: () => DEFAULT_FILTERS,
    },
    selectors: { selectFilters: state => state },
})

export const { filtersChanged, filterRemoved, filtersReset } =
    filtersSlice.actions
export const { selectFilters } = filtersSlice.selectors

const createRangeSchema = (
    minimum: number,
    maximum: number,
): v.GenericSchema<number> =>
    v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum))

const createSelectionSchema = <Value extends string>(
    labels: Record<Value, string>,
): v.GenericSchema<unknown, Value[]> =>
    createListSchema(v.picklist(Object.keys(labels) as Value[]))

export const filtersPersistence: SlicePersistence<FilterSet> = {
    version: 1,
    schema: v.partial(
        v.object({
            speciesKeys: createListSchema(v.string()),
            minIv: createRangeSchema(0, 100),
            minLevel: createRangeSchema(MIN_LEVEL, MAX_LEVEL),
            league: v.nullable(v.picklist(LEAGUES)),
            maxRank: createRangeSchema(1, IV_COMBINATION_COUNT),
            includesEvolutions: v.boolean(),
            raidTiers: createSelectionSchema(RAID_TIER_LABELS),
            maxOnly: v.boolean(),
            rewardTypes: createSelectionSchema(REWARD_TYPE_LABELS),
            invasionKinds: createSelectionSchema(INVASION_KIND_LABELS),
            hiddenKinds: createSelectionSchema(OBJECT_KIND_LABELS),
        }),
    ),
}
