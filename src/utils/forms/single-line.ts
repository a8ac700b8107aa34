/** Replaces each run of whitespace and control characters with one space. Keeps a trailing space, so that typing can continue. */
export const toSingleLine = (text: string): string =>
    text.replace(/[\s\p{Cc}]+/gu, ' ').trimStart()
