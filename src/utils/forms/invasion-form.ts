import type { Invasion, InvasionKind, ReportDraft } from '../../types/models'
import {
    type MinuteRange,
    type TimeChoice,
    createExactChoice,
    createMinuteChoices,
} from './time-choice'
import {
    type PlaceValues,
    type ReportParser,
    parsePlaceAndEnd,
} from './report-fields'

export const LEADER_NAMES = ['Cliff', 'Arlo', 'Sierra']
export const BOSS_NAME = 'Giovanni'

export const INVASION_END_RANGE: MinuteRange = {
    minMinutes: 1,
    maxMinutes: 24 * 60,
}
export const INVASION_END_CHOICES = createMinuteChoices([10, 30, 60, 180])

interface InvasionValues {
    invasionKind: InvasionKind
    gruntType: string | null
    leaderName: string | null
    end: TimeChoice
}

export type InvasionFormValues = PlaceValues & InvasionValues

export const INVASION_FORM_DEFAULTS: InvasionValues = {
    invasionKind: 'grunt',
    gruntType: null,
    leaderName: null,
    end: { kind: 'relative', minutes: 30 },
}

export const getInvasionFormValues = ({
    kind,
    gruntType,
    endAt,
}: Invasion): InvasionValues => ({
    invasionKind: kind,
    gruntType: kind === 'grunt' ? (gruntType ?? null) : null,
    leaderName: kind === 'leader' ? (gruntType ?? null) : null,
    end: createExactChoice(endAt),
})

export const parseInvasionForm: ReportParser<
    InvasionFormValues,
    ReportDraft<'invasion'>
> = (values, now, reportedAt) => {
    const result = parsePlaceAndEnd(values, INVASION_END_RANGE, now, reportedAt)
    if ('errors' in result) return result
    const { invasionKind: kind, gruntType, leaderName } = values
    return {
        output: {
            ...result.output,
            type: 'invasion',
            kind,
            gruntType:
                { grunt: gruntType, leader: leaderName, boss: BOSS_NAME }[
                    kind
                ] ?? undefined,
        },
    }
}
