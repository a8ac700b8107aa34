export const INITIAL_TRUST = 50
const MIN_TRUST = 0
const MAX_TRUST = 100

const NOMINAL_DELTAS = { credit: 1, penalty: -10, none: 0 } as const

export type TrustEffect = keyof typeof NOMINAL_DELTAS

const clampTrust = (trust: number): number =>
    Math.min(MAX_TRUST, Math.max(MIN_TRUST, trust))

/**
 * Replaces a report's previous change of trust with effect. trustDelta is the change that remains
 * after clamping, so a later refund returns exactly what was lost.
 */
export const applyTrustEffect = (
    currentTrust: number,
    previousDelta: number | null,
    effect: TrustEffect,
): { trust: number; trustDelta: number | null } => {
    const baseTrust = clampTrust(currentTrust - (previousDelta ?? 0))
    const trust = clampTrust(baseTrust + NOMINAL_DELTAS[effect])
    return { trust, trustDelta: effect === 'none' ? null : trust - baseTrust }
}
