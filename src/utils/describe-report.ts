import {
    INVASION_KIND_LABELS,
    LURE_KIND_LABELS,
    RAID_TIER_LABELS,
    TEAM_LABELS,
    WEATHER_LABELS,
} from './labels'
import type { LiveReport, Place, Quest, Raid, Spawn } from '../types/models'
import { capitalizeText, formatCount, formatNumber, joinParts } from './format'
import {
    findSpecies,
    findSpeciesByKey,
    getSpeciesName,
} from '../domain/species'
import type { Species } from '../types/species'
import { completeSpawnStats } from '../domain/spawn-stats'
import { formatIvs } from './describe-stats'
import { isEgg } from '../domain/feed'
import { isMaxTier } from '../domain/raids'

export const formatTypes = (species: Species): string =>
    joinParts(...species.types.map(capitalizeText))

/** rewardRef is a species key for a creature and the item's name for an item. */
export const formatReward = ({
    rewardType,
    rewardRef,
    rewardAmount,
}: Quest): string => {
    if (rewardType === 'creature') {
        return (
            findSpeciesByKey(rewardRef)?.name ??
            (/^\d+$/.test(rewardRef) ? `#${rewardRef}` : rewardRef)
        )
    }
    const name = { item: rewardRef, dust: 'Stardust', xp: 'XP' }[rewardType]
    return rewardAmount === undefined
        ? name
        : `${formatNumber(rewardAmount)} ${name}`
}

const formatRaidTitle = (raid: Raid, now: number): string => {
    if (raid.bossSpeciesId !== undefined)
        return getSpeciesName(raid.bossSpeciesId, raid.bossForm)
    if (isMaxTier(raid.tier)) return `${RAID_TIER_LABELS[raid.tier]} battle`
    return `${RAID_TIER_LABELS[raid.tier]} ${isEgg(raid, now) ? 'egg' : 'raid'}`
}

export const getReportTitle = (report: LiveReport, now: number): string => {
    switch (report.type) {
        case 'spawn':
            return getSpeciesName(report.speciesId, report.form)
        case 'raid':
            return formatRaidTitle(report, now)
        case 'quest':
            return formatReward(report)
        case 'invasion':
            return joinParts(
                INVASION_KIND_LABELS[report.kind],
                report.gruntType && capitalizeText(report.gruntType),
            )
        case 'lure':
            return `${LURE_KIND_LABELS[report.kind]} lure`
        case 'gym':
            return TEAM_LABELS[report.team]
        case 'weather':
            return WEATHER_LABELS[report.condition]
    }
}

const formatSpawnStats = (spawn: Spawn): string => {
    const { cp, level, ivs } = completeSpawnStats(
        findSpecies(spawn.speciesId, spawn.form),
        spawn,
    )
    return (
        joinParts(
            cp !== undefined && `CP ${cp}`,
            level !== undefined && `L${level}`,
            ivs && formatIvs(ivs),
        ) || 'Stats unknown'
    )
}

export const getReportSubtitle = (
    report: LiveReport,
    place: Place | undefined,
): string => {
    switch (report.type) {
        case 'spawn':
            return formatSpawnStats(report)
        case 'quest':
            return joinParts(report.task, place?.name)
        case 'gym':
            return joinParts(
                formatCount(report.openSlots, 'open slot'),
                place?.name,
            )
        case 'weather':
            return 'Weather this hour'
        default:
            return place?.name ?? ''
    }
}
