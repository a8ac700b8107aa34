/** Parses a typed whole number such as " 1,234 " or "1 234". Blank gives undefined and any other text NaN. */
export const parseInteger = (text: string): number | undefined => {
    const trimmed = text.trim()
    if (trimmed === '') return undefined
    return /^(\d+|\d{1,3}([,.'\s]\d{3})+)$/.test(trimmed)
        ? Number(trimmed.replace(/\D/g, ''))
        : NaN
}

/** Parses a typed number with a decimal point or comma. Blank gives undefined and any other text NaN. */
export const parseDecimal = (text: string): number | undefined => {
    const trimmed = text.trim()
    if (trimmed === '') return undefined
    return /^\d+([.,]\d{1,2})?$/.test(trimmed)
        ? Number(trimmed.replace(',', '.'))
        : NaN
}

/** True for undefined, a blank optional field, and false for NaN. */
export const isBlankOrInRange = (
    value: number | undefined,
    minimum: number,
    maximum: number,
): boolean => value === undefined || (value >= minimum && value <= maximum)
