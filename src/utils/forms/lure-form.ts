import type { Lure, LureKind, ReportDraft } from '../../types/models'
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

export const LURE_END_RANGE: MinuteRange = { minMinutes: 1, maxMinutes: 6 * 60 }
export const LURE_END_CHOICES = createMinuteChoices([10, 20, 30, 60])

interface LureValues {
    lureKind: LureKind
    end: TimeChoice
}

export type LureFormValues = PlaceValues & LureValues

export const LURE_FORM_DEFAULTS: LureValues = {
    lureKind: 'normal',
    end: { kind: 'relative', minutes: 30 },
}

export const getLureFormValues = ({ kind, endAt }: Lure): LureValues => ({
    lureKind: kind,
    end: createExactChoice(endAt),
})

export const parseLureForm: ReportParser<
    LureFormValues,
    ReportDraft<'lure'>
> = (values, now, reportedAt) => {
    const result = parsePlaceAndEnd(values, LURE_END_RANGE, now, reportedAt)
    if ('errors' in result) return result
    return { output: { ...result.output, type: 'lure', kind: values.lureKind } }
}
