import { HOUR_MS } from './time'

/** Slower than a real walk, which allows for streets being longer than a straight line. */
const WALKING_SPEED_M_PER_HOUR = 4000

export const calculateWalkingTimeMs = (distanceM: number): number =>
    (distanceM / WALKING_SPEED_M_PER_HOUR) * HOUR_MS

export const isReachableInTime = (
    distanceM: number,
    endAt: number,
    now: number,
): boolean => now + calculateWalkingTimeMs(distanceM) < endAt
