import type { LiveReport, ReportType } from '../types/models'

export const LOW_TRUST_THRESHOLD = 10
const GONE_MARGIN = 2
const CONFIRMABLE_TYPES: ReportType[] = ['spawn', 'raid', 'quest', 'invasion']

/** True if this device may answer "Still here" or "Gone". */
export const isConfirmable = ({ type, isOwn }: LiveReport): boolean =>
    CONFIRMABLE_TYPES.includes(type) && !isOwn

export const isLowTrustScore = (trust: number): boolean =>
    trust < LOW_TRUST_THRESHOLD

export const isLowTrust = ({ reporterTrust }: LiveReport): boolean =>
    isLowTrustScore(reporterTrust)

export const isProbablyGone = ({
    goneCount = 0,
    presentCount = 0,
}: LiveReport): boolean => goneCount - presentCount >= GONE_MARGIN
