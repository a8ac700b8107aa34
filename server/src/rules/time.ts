/** Formats epoch milliseconds as ISO 8601 in UTC, without a zero fraction. */
export const formatTime = (epochMs: number): string =>
    new Date(epochMs).toISOString().replace('.000Z', 'Z')

export const floorTime = (epochMs: number, unitMs: number): number =>
    Math.floor(epochMs / unitMs) * unitMs
