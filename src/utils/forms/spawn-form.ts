import type { Coordinate, ReportDraft, Spawn } from '../../types/models'
import { type FormErrors, hasErrors } from './resolver'
import {
    MAX_IV,
    PERFECT_IVS,
    ZERO_IVS,
    calculateCp,
    findLevelsForCp,
} from '../../domain/combat-power'
import { MAX_LEVEL, MIN_LEVEL } from '../../domain/cp-multipliers'
import {
    type MinuteRange,
    type RelativeTimeChoice,
    type TimeChoice,
    createExactChoice,
    createMinuteChoices,
    findTimeError,
    getTimeBounds,
    resolveTimeChoice,
} from './time-choice'
import { PIN_ERROR, type ReportParser, parseCp } from './report-fields'
import { type SpawnStats, completeSpawnStats } from '../../domain/spawn-stats'
import { isBlankOrInRange, parseDecimal, parseInteger } from '../parse-number'
import type { Species } from '../../types/species'
import { findIvCombinations } from '../../domain/iv-combinations'
import { findSpecies } from '../../domain/species'
import { formatApiTime } from '../../domain/time'
import { formatNumber } from '../format'

export const DESPAWN_RANGE: MinuteRange = { minMinutes: 1, maxMinutes: 60 }
const ESTIMATED_DESPAWN: RelativeTimeChoice = {
    kind: 'relative',
    minutes: 15,
    isEstimate: true,
}
export const DESPAWN_CHOICES = [
    ESTIMATED_DESPAWN,
    ...createMinuteChoices([5, 10, 30]),
]

export interface SpawnFormValues {
    coordinate: Coordinate | null
    species: Species | null
    despawn: TimeChoice
    ivs: { ivAtk: string; ivDef: string; ivSta: string }
    level: string
    cp: string
    weatherBoosted: boolean
}

export const getSpawnFormDefaults = (
    coordinate?: Coordinate,
): SpawnFormValues => ({
    coordinate: coordinate ?? null,
    species: null,
    despawn: ESTIMATED_DESPAWN,
    ivs: { ivAtk: '', ivDef: '', ivSta: '' },
    level: '',
    cp: '',
    weatherBoosted: false,
})

/** Leaves a CP that follows from the level and IVs blank, so that it follows their edits too. */
export const getSpawnFormValues = (spawn: Spawn): SpawnFormValues => {
    const species = findSpecies(spawn.speciesId, spawn.form)
    const derivedCp = completeSpawnStats(species, {
        ...spawn,
        cp: undefined,
    }).cp
    return {
        coordinate: { lat: spawn.lat, lon: spawn.lon },
        species: species ?? null,
        despawn: {
            ...createExactChoice(spawn.despawnAt),
            isEstimate: spawn.isDespawnEstimated,
        },
        ivs: {
            ivAtk: String(spawn.ivAtk ?? ''),
            ivDef: String(spawn.ivDef ?? ''),
            ivSta: String(spawn.ivSta ?? ''),
        },
        level: String(spawn.level ?? ''),
        cp: spawn.cp === derivedCp ? '' : String(spawn.cp ?? ''),
        weatherBoosted: spawn.weatherBoosted ?? false,
    }
}

const findIvError = (ivs: (number | undefined)[]): string | undefined => {
    if (!ivs.every(iv => isBlankOrInRange(iv, 0, MAX_IV)))
        return 'IVs are whole numbers from 0 to 15.'
    return ivs.includes(undefined) && ivs.some(iv => iv !== undefined)
        ? 'Set all three IVs, or leave them all empty.'
        : undefined
}

const findImpossibleCpError = (
    species: Species,
    cp: number,
    level: number | undefined,
): string | undefined => {
    const minimumCp = calculateCp(species, ZERO_IVS, level ?? MIN_LEVEL)
    const maximumCp = calculateCp(species, PERFECT_IVS, level ?? MAX_LEVEL)
    const subject =
        level === undefined ? species.name : `${species.name} at level ${level}`
    if (cp < minimumCp || cp > maximumCp)
        return `${subject} has CP ${formatNumber(minimumCp)} to ${formatNumber(maximumCp)}.`
    return level !== undefined &&
        findIvCombinations(species, cp, level).length === 0
        ? `No IVs give ${subject} CP ${formatNumber(cp)}.`
        : undefined
}

const findContradiction = (
    species: Species,
    { ivs, level, cp }: SpawnStats,
): string | undefined => {
    if (cp === undefined) return undefined
    if (!ivs) return findImpossibleCpError(species, cp, level)
    if (level === undefined) {
        return findLevelsForCp(species, ivs, cp).length === 0
            ? `No level gives CP ${cp} with these IVs.`
            : undefined
    }
    const expectedCp = calculateCp(species, ivs, level)
    return cp === expectedCp
        ? undefined
        : `These IVs at level ${level} give CP ${expectedCp}.`
}

/** Returns the typed stats, completed from one another, and their errors. */
export const parseSpawnStats = (
    values: SpawnFormValues,
): { stats: SpawnStats; errors: FormErrors<SpawnFormValues> } => {
    const [ivAtk, ivDef, ivSta] = [
        values.ivs.ivAtk,
        values.ivs.ivDef,
        values.ivs.ivSta,
    ].map(parseInteger)
    const level = parseDecimal(values.level)
    const { cp, error: cpError } = parseCp(values.cp)
    const isLevelValid =
        isBlankOrInRange(level, MIN_LEVEL, MAX_LEVEL) &&
        (level ?? 0) % 0.5 === 0
    const errors = {
        ivs: findIvError([ivAtk, ivDef, ivSta]),
        level: isLevelValid
            ? undefined
            : 'Use a level from 1 to 50, in half steps.',
        cp: cpError,
    }
    if (hasErrors(errors) || !values.species) return { stats: {}, errors }
    const stats = completeSpawnStats(values.species, {
        ivAtk,
        ivDef,
        ivSta,
        level,
        cp,
    })
    return { stats, errors: { cp: findContradiction(values.species, stats) } }
}

export const parseSpawnForm: ReportParser<
    SpawnFormValues,
    ReportDraft<'spawn'>
> = (values, now, reportedAt) => {
    const { coordinate, species, despawn, weatherBoosted } = values
    const { stats, errors: statErrors } = parseSpawnStats(values)
    const despawnAt = resolveTimeChoice(despawn, now)
    const errors = {
        coordinate: coordinate ? undefined : PIN_ERROR,
        species: species ? undefined : 'Choose the species you saw.',
        despawn: findTimeError(
            despawnAt,
            getTimeBounds(DESPAWN_RANGE, now, reportedAt),
            now,
        ),
        ...statErrors,
    }
    if (!coordinate || !species || hasErrors(errors)) return { errors }
    return {
        output: {
            type: 'spawn',
            lat: coordinate.lat,
            lon: coordinate.lon,
            speciesId: species.id,
            form: species.form,
            ivAtk: stats.ivs?.ivAtk,
            ivDef: stats.ivs?.ivDef,
            ivSta: stats.ivs?.ivSta,
            level: stats.level,
            cp: stats.cp,
            weatherBoosted: weatherBoosted || undefined,
            despawnAt: formatApiTime(despawnAt),
            isDespawnEstimated: despawn.isEstimate || undefined,
        },
    }
}
