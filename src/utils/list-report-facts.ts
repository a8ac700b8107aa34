import {
    INVASION_KIND_LABELS,
    LURE_KIND_LABELS,
    RAID_TIER_LABELS,
    TEAM_LABELS,
} from './labels'
import type { LiveReport, Raid, Spawn, Team } from '../types/models'
import { PERFECT_IVS, calculateCp } from '../domain/combat-power'
import { capitalizeText, formatClockTime, formatDayAndTime } from './format'
import { findRaidBoss, isMaxTier } from '../domain/raids'
import { findSpecies, getSpeciesName } from '../domain/species'
import { formatReward, formatTypes } from './describe-report'
import { BOOSTED_TYPES } from '../domain/weather-boost'
import { GYM_SLOT_COUNT } from '../domain/gyms'

type Facts = Record<string, string | undefined>

const RAID_CATCH_LEVEL = 20
const BOOSTED_RAID_CATCH_LEVEL = 25

/** The CP that shows a perfect catch. A Mega or Primal boss is caught in its base form. */
const formatPerfectCatchCp = (raid: Raid): string | undefined => {
    const boss = findRaidBoss(raid)
    const caught = boss?.isRaidOnly ? findSpecies(boss.id) : boss
    if (!caught) return undefined
    const cp = calculateCp(caught, PERFECT_IVS, RAID_CATCH_LEVEL)
    return isMaxTier(raid.tier)
        ? `CP ${cp}`
        : `CP ${cp} · ${calculateCp(caught, PERFECT_IVS, BOOSTED_RAID_CATCH_LEVEL)} boosted`
}

const listRaidFacts = (raid: Raid, team: Team | undefined): Facts => {
    const { tier, bossSpeciesId, bossForm } = raid
    const boss = findRaidBoss(raid)
    const teamLabel = team ? TEAM_LABELS[team] : 'Not reported'
    return {
        Boss:
            bossSpeciesId === undefined
                ? 'Not known yet'
                : getSpeciesName(bossSpeciesId, bossForm),
        Types: boss && formatTypes(boss),
        Tier: RAID_TIER_LABELS[tier],
        Runs: `${formatClockTime(raid.startAt)} – ${formatClockTime(raid.endAt)}`,
        'Gym team': isMaxTier(tier) ? undefined : teamLabel,
        '100% IV catch': formatPerfectCatchCp(raid),
    }
}

/** team is the team of the gym that hosts a raid. */
export const listReportFacts = (
    report: Exclude<LiveReport, Spawn>,
    team: Team | undefined,
    now: number,
): Facts => {
    const endTime = formatDayAndTime(report.endAt, now)
    switch (report.type) {
        case 'raid':
            return listRaidFacts(report, team)
        case 'quest':
            return { Task: report.task, Reward: formatReward(report) }
        case 'invasion':
            return {
                Invader: INVASION_KIND_LABELS[report.kind],
                [report.kind === 'grunt' ? 'Type' : 'Name']: report.gruntType
                    ? capitalizeText(report.gruntType)
                    : 'Not reported',
                Ends: endTime,
            }
        case 'lure':
            return { Lure: LURE_KIND_LABELS[report.kind], Ends: endTime }
        case 'gym':
            return {
                Team: TEAM_LABELS[report.team],
                'Open slots': `${report.openSlots} of ${GYM_SLOT_COUNT}`,
                Defenders:
                    report.defenders.length === 0 ? 'None reported' : undefined,
            }
        case 'weather':
            return {
                Boosts: BOOSTED_TYPES[report.condition]
                    .map(capitalizeText)
                    .join(', '),
            }
    }
}
