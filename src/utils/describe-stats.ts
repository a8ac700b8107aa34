import type { IvRange } from '../domain/iv-combinations'
import type { Ivs } from '../types/species'

export const formatIvs = ({ ivAtk, ivDef, ivSta }: Ivs): string =>
    `${ivAtk}/${ivDef}/${ivSta}`

/** "18–22", or "18" if both ends are equal. */
export const formatRange = (minimum: number, maximum: number): string =>
    minimum === maximum ? String(minimum) : `${minimum}–${maximum}`

export const formatIvRange = ({ minPercent, maxPercent }: IvRange): string =>
    `${formatRange(minPercent, maxPercent)}%`
