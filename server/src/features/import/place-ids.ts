import { randomUUID } from 'node:crypto'

const COUNTER_DIGIT_COUNT = 8

/**
 * Returns a function that maps a row index to a UUID. The ids of one import share a random prefix and
 * cover one area, which makes a compressed scan about 20% smaller than with unrelated ids.
 */
export const createPlaceIdFormatter =
    (baseUuid: string = randomUUID()) =>
    (index: number): string =>
        baseUuid.slice(0, -COUNTER_DIGIT_COUNT) +
        index.toString(16).padStart(COUNTER_DIGIT_COUNT, '0')
