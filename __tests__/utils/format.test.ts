import {
    formatAge,
    formatDistance,
    formatDuration,
    formatMinutes,
} from '../../src/utils/format'

describe('formatDuration', () => {
    it.each([
        [-5, '0s'],
        [24, '24s'],
        [245, '4m 05s'],
        [3600, '1h 00m'],
    ])('formats %i seconds as %s', (seconds, expected) => {
        expect(formatDuration(seconds * 1000)).toBe(expected)
    })
})

describe('formatMinutes', () => {
    it.each([
        [0.1, '1 min'],
        [59.6, '1 h'],
        [65, '1 h 05 min'],
    ])('formats %d minutes as %s', (minutes, expected) => {
        expect(formatMinutes(minutes * 60_000)).toBe(expected)
    })
})

describe('formatDistance', () => {
    it.each([
        [42.4, 'metric', '42 m'],
        [143, 'metric', '140 m'],
        [997, 'metric', '1 km'],
        [1250, 'metric', '1.25 km'],
        [100, 'imperial', '330 ft'],
        [2000, 'imperial', '1.24 mi'],
    ])('formats %d m in %s units as %s', (distanceM, units, expected) => {
        expect(formatDistance(distanceM, units)).toBe(expected)
    })
})

describe('formatAge', () => {
    it.each([
        [0.5, 'just now'],
        [3, '3 min ago'],
        [125, '2 h ago'],
        [1440, '1 day ago'],
    ])('formats %d minutes as %s', (minutes, expected) => {
        expect(formatAge(minutes * 60_000)).toBe(expected)
    })
})
