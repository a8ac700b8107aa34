import {
    type Appearance,
    getPlaceAppearance,
    getReportAppearance,
} from '../theme/appearance'
import type { LiveReport, Raid } from '../types/models'
import { type MapItem, getTeam } from '../domain/map-items'
import { RAID_TIER_BADGES, getPlaceKindLabel } from './labels'
import { isLowTrust, isProbablyGone } from '../domain/trust'
import { MARKER_COLORS } from '../theme/colors'
import { MINUTE_MS } from '../domain/time'
import type { SpawnHighlights } from '../types/spawn-highlights'
import { getReportTitle } from './describe-report'
import { isEgg } from '../domain/feed'
import { joinParts } from './format'

/** Primitive values only, so that an unchanged marker does not re-render. */
export interface MarkerAppearance extends Appearance {
    isSmall?: boolean
    isDimmed?: boolean
    isBoosted?: boolean
    badge?: string
    badgeColor?: string
    label?: string
}

export interface MarkerDescription extends MarkerAppearance {
    accessibilityLabel: string
}

/** Rounds down, because now can be up to a minute old. */
const formatMinutesUntil = (time: string, now: number): string =>
    `${Math.max(1, Math.floor((Date.parse(time) - now) / MINUTE_MS))}m`

const getRaidLabel = (raid: Raid, now: number): string =>
    isEgg(raid, now) && raid.bossSpeciesId === undefined
        ? `Hatches ${formatMinutesUntil(raid.startAt, now)}`
        : joinParts(
              getReportTitle(raid, now),
              isEgg(raid, now)
                  ? `in ${formatMinutesUntil(raid.startAt, now)}`
                  : formatMinutesUntil(raid.endAt, now),
          )

const getBadge = (
    report: LiveReport,
    highlights: SpawnHighlights | undefined,
): Pick<MarkerAppearance, 'badge' | 'badgeColor'> => {
    if (report.type === 'raid')
        return {
            badge: RAID_TIER_BADGES[report.tier],
            badgeColor: MARKER_COLORS.border,
        }
    if (highlights?.isPerfect)
        return { badge: '100', badgeColor: MARKER_COLORS.brand }
    return highlights?.bestRank
        ? {
              badge: `#${highlights.bestRank.rank}`,
              badgeColor: MARKER_COLORS.stop,
          }
        : {}
}

/** Returns why a report is greyed or dimmed. */
export const getDoubtLabel = (report: LiveReport): string | undefined => {
    if (isProbablyGone(report)) return 'Probably gone'
    return isLowTrust(report) ? 'Low trust' : undefined
}

const describeIdlePlace = (
    { place, reports }: MapItem,
    now: number,
): MarkerDescription => {
    const [report] = reports
    const appearance = report
        ? getReportAppearance(report, now)
        : getPlaceAppearance(place!)
    const parts = [
        place?.name,
        place && getPlaceKindLabel(place),
        report && getReportTitle(report, now),
    ]
    return {
        ...appearance,
        isSmall: true,
        accessibilityLabel: parts.filter(Boolean).join(', '),
    }
}

/** highlights is undefined unless the item is a spawn. */
export const describeMarker = (
    item: MapItem,
    highlights: SpawnHighlights | undefined,
    now: number,
): MarkerDescription => {
    const { featured, place, reports } = item
    if (!featured) return describeIdlePlace(item, now)
    const title = getReportTitle(featured, now)
    const parts = [
        title,
        place?.name,
        highlights?.isPerfect && '100% IV',
        highlights?.bestRank && `rank ${highlights.bestRank.rank}`,
        highlights?.isBoosted && 'weather boosted',
        getDoubtLabel(featured),
    ]
    return {
        ...getReportAppearance(featured, now, getTeam(reports)),
        ...getBadge(featured, highlights),
        isBoosted: highlights?.isBoosted,
        isDimmed: getDoubtLabel(featured) !== undefined,
        label: featured.type === 'raid' ? getRaidLabel(featured, now) : title,
        accessibilityLabel: parts.filter(Boolean).join(', '),
    }
}
