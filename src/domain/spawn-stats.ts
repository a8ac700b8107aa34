import type { BaseStats, Ivs } from '../types/species'
import { calculateCp, findLevelsForCp } from './combat-power'

export interface SpawnStats {
    ivs?: Ivs
    level?: number
    cp?: number
}

type ReportedStats = Partial<Ivs> & Pick<SpawnStats, 'level' | 'cp'>

/** Derives CP from level and IVs, or the level from CP and IVs if exactly one level fits. */
export const completeSpawnStats = (
    baseStats: BaseStats | undefined,
    { ivAtk, ivDef, ivSta, level, cp }: ReportedStats,
): SpawnStats => {
    const ivs =
        ivAtk === undefined || ivDef === undefined || ivSta === undefined
            ? undefined
            : { ivAtk, ivDef, ivSta }
    if (!baseStats || !ivs) return { ivs, level, cp }
    if (level !== undefined)
        return { ivs, level, cp: cp ?? calculateCp(baseStats, ivs, level) }
    const levels = cp === undefined ? [] : findLevelsForCp(baseStats, ivs, cp)
    return { ivs, level: levels.length === 1 ? levels[0] : undefined, cp }
}
