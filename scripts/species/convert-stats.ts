import { PERFECT_IVS, calculateCp } from '../../src/domain/combat-power'
import type { BaseStats } from '../../src/types/species'

/** Main-series base stats. */
type SourceStats = Record<'hp' | 'atk' | 'def' | 'spa' | 'spd' | 'spe', number>

const REDUCTION_CP_THRESHOLD = 4000
const REDUCTION_FACTOR = 0.91

const blendStats = (
    physical: number,
    special: number,
    highWeight: number,
): number =>
    Math.round(
        2 *
            (highWeight * Math.max(physical, special) +
                (1 - highWeight) * Math.min(physical, special)),
    )

export const convertStats = (
    { hp, atk, def, spa, spd, spe }: SourceStats,
    factor: number,
): BaseStats => {
    const speedMultiplier = 1 + (spe - 75) / 500
    const stamina = 1.75 * hp + 50
    return {
        baseAtk: Math.round(
            blendStats(atk, spa, 7 / 8) * speedMultiplier * factor,
        ),
        baseDef: Math.round(
            blendStats(def, spd, 5 / 8) * speedMultiplier * factor,
        ),
        baseSta:
            factor === 1 ? Math.floor(stamina) : Math.round(stamina * factor),
    }
}

/** The game reduces the stats of a species whose CP at level 40 would exceed the threshold. */
export const getReductionFactor = (stats: SourceStats): number =>
    calculateCp(convertStats(stats, 1), PERFECT_IVS, 40) >
    REDUCTION_CP_THRESHOLD
        ? REDUCTION_FACTOR
        : 1
