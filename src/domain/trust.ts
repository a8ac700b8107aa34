import type { LiveReport } from '../types/models'

export const LOW_TRUST_THRESHOLD = 10
const GONE_MARGIN = 2

export const isLowTrust = ({ reporterTrust }: LiveReport): boolean =>
    reporterTrust < LOW_TRUST_THRESHOLD

export const isProbablyGone = ({
    goneCount = 0,
    presentCount = 0,
}: LiveReport): boolean => goneCount - presentCount >= GONE_MARGIN
