import { MINUTE_MS, formatApiTime } from '../../domain/time'
import {
    type MinuteRange,
    type TimeChoice,
    createExactChoice,
    createMinuteChoices,
    findTimeError,
    getTimeBounds,
    resolveTimeChoice,
} from './time-choice'
import {
    PLACE_ERROR,
    type PlaceValues,
    type ReportParser,
} from './report-fields'
import type { Raid, RaidTier, ReportDraft } from '../../types/models'
import { findRaidBoss, getRaidDurationMs } from '../../domain/raids'
import type { Species } from '../../types/species'
import { hasErrors } from './resolver'
import { isEgg } from '../../domain/feed'

export const RAID_START_RANGE: MinuteRange = { minMinutes: 0, maxMinutes: 60 }
export const RAID_START_CHOICES = createMinuteChoices([
    5, 10, 15, 20, 30, 45, 60,
])
export const RAID_END_CHOICES = createMinuteChoices([5, 10, 15, 20, 30, 40, 45])

export const getRaidEndRange = (tier: RaidTier): MinuteRange => ({
    minMinutes: 0,
    maxMinutes: getRaidDurationMs(tier) / MINUTE_MS,
})

interface RaidValues {
    tier: RaidTier
    boss: Species | null
    /** Selects which of raidStart and raidEnd applies. */
    raidPhase: 'upcoming' | 'active'
    raidStart: TimeChoice | null
    raidEnd: TimeChoice | null
}

export type RaidFormValues = PlaceValues & RaidValues

export const RAID_FORM_DEFAULTS: RaidValues = {
    tier: '5',
    boss: null,
    raidPhase: 'upcoming',
    raidStart: null,
    raidEnd: null,
}

export const getRaidFormValues = (raid: Raid, now: number): RaidValues => ({
    ...RAID_FORM_DEFAULTS,
    tier: raid.tier,
    boss: findRaidBoss(raid) ?? null,
    ...(isEgg(raid, now)
        ? { raidPhase: 'upcoming', raidStart: createExactChoice(raid.startAt) }
        : { raidPhase: 'active', raidEnd: createExactChoice(raid.endAt) }),
})

/** An egg that hatches while the form is open stays valid until its raid ends. */
const parseRaidTime = (
    { tier, raidPhase, raidStart, raidEnd }: RaidValues,
    now: number,
    reportedAt: number | undefined,
): { startAt?: number; error?: string } => {
    const isActive = raidPhase === 'active'
    const choice = isActive ? raidEnd : raidStart
    if (!choice)
        return { error: `Choose when it ${isActive ? 'ends' : 'starts'}.` }
    const durationMs = getRaidDurationMs(tier)
    const time = resolveTimeChoice(choice, now)
    if (isActive)
        return {
            startAt: time - durationMs,
            error: findTimeError(
                time,
                getTimeBounds(getRaidEndRange(tier), now),
                now,
            ),
        }
    const isInProgress = time <= now && now < time + durationMs
    return {
        startAt: time,
        error: isInProgress
            ? undefined
            : findTimeError(
                  time,
                  getTimeBounds(RAID_START_RANGE, now, reportedAt),
                  now,
              ),
    }
}

export const parseRaidForm: ReportParser<
    RaidFormValues,
    ReportDraft<'raid'>
> = (values, now, reportedAt) => {
    const { place, tier, boss, raidPhase } = values
    const { startAt, error: timeError } = parseRaidTime(values, now, reportedAt)
    const errors = {
        place: place ? undefined : PLACE_ERROR,
        [raidPhase === 'active' ? 'raidEnd' : 'raidStart']: timeError,
    }
    if (!place || startAt === undefined || hasErrors(errors)) return { errors }
    return {
        output: {
            type: 'raid',
            placeId: place.id,
            tier,
            bossSpeciesId: boss?.id,
            bossForm: boss?.form,
            startAt: formatApiTime(startAt),
        },
    }
}
