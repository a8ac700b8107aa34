import type { Coordinate, ReportDraft } from '../../types/models'
import { type FormErrors, type FormParser, hasErrors } from './resolver'
import {
    MAX_IV,
    MIN_CP,
    calculateCp,
    findLevelsForCp,
} from '../../domain/combat-power'
import { MAX_LEVEL, MIN_LEVEL } from '../../domain/cp-multipliers'
import {
    type MinuteRange,
    type RelativeTimeChoice,
    type TimeChoice,
    createMinuteChoices,
    isTimeInRange,
    resolveTimeChoice,
} from './time-choice'
import { type SpawnStats, completeSpawnStats } from '../../domain/spawn-stats'
import { isBlankOrInRange, parseDecimal, parseInteger } from '../parse-number'
import type { Species } from '../../types/species'
import { formatApiTime } from '../../domain/time'

const MAX_CP = 9999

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
    coordinate: Coordinate | undefined,
): SpawnFormValues => ({
    coordinate: coordinate ?? null,
    species: null,
    despawn: ESTIMATED_DESPAWN,
    ivs: { ivAtk: '', ivDef: '', ivSta: '' },
    level: '',
    cp: '',
    weatherBoosted: false,
})

const findIvError = (ivs: (number | undefined)[]): string | undefined => {
    if (!ivs.every(iv => isBlankOrInRange(iv, 0, MAX_IV)))
        return 'IVs are whole numbers from 0 to 15.'
    return ivs.includes(undefined) && ivs.some(iv => iv !== undefined)
        ? 'Set all three IVs, or leave them all empty.'
        : undefined
}

const findContradiction = (
    species: Species,
    { ivs, level, cp }: SpawnStats,
): string | undefined => {
    if (!ivs || cp === undefined) return undefined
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
    const cp = parseInteger(values.cp)
    const isLevelValid =
        isBlankOrInRange(level, MIN_LEVEL, MAX_LEVEL) &&
        (level ?? 0) % 0.5 === 0
    const errors = {
        ivs: findIvError([ivAtk, ivDef, ivSta]),
        level: isLevelValid
            ? undefined
            : 'Use a level from 1 to 50, in half steps.',
        cp: isBlankOrInRange(cp, MIN_CP, MAX_CP)
            ? undefined
            : 'Use a whole CP from 10 to 9,999.',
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

export const parseSpawnForm: FormParser<
    SpawnFormValues,
    ReportDraft<'spawn'>
> = (values, now) => {
    const { coordinate, species, despawn, weatherBoosted } = values
    const { stats, errors: statErrors } = parseSpawnStats(values)
    const despawnAt = resolveTimeChoice(despawn, now)
    const errors = {
        ...statErrors,
        coordinate: coordinate ? undefined : 'Tap the map to place the pin.',
        species: species ? undefined : 'Choose the species you saw.',
        despawn: isTimeInRange(despawnAt, now, DESPAWN_RANGE)
            ? undefined
            : 'Pick a time 1 to 60 minutes from now.',
    }
    if (!coordinate || !species || hasErrors(errors)) return { errors }
    return {
        output: {
            type: 'spawn',
            lat: coordinate.lat,
            lon: coordinate.lon,
            speciesId: species.id,
            form: species.form,
            ...stats.ivs,
            level: stats.level,
            cp: stats.cp,
            weatherBoosted: weatherBoosted || undefined,
            despawnAt: formatApiTime(despawnAt),
            isDespawnEstimated:
                (despawn.kind === 'relative' && despawn.isEstimate) ||
                undefined,
        },
    }
}
