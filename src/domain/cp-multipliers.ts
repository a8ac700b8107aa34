export const MIN_LEVEL = 1
export const MAX_LEVEL = 50

/** The game stores these as float32; rounding them differently changes some CP values. */
const WHOLE_LEVEL_MULTIPLIERS = [
    0.094, 0.16639787, 0.21573247, 0.25572005, 0.29024988, 0.3210876,
    0.34921268, 0.3752356, 0.39956728, 0.4225, 0.44310755, 0.4627984,
    0.48168495, 0.49985844, 0.51739395, 0.5343543, 0.5507927, 0.5667545,
    0.5822789, 0.5974, 0.6121573, 0.6265671, 0.64065295, 0.65443563, 0.667934,
    0.6811649, 0.69414365, 0.7068842, 0.7193991, 0.7317, 0.7377695, 0.74378943,
    0.74976104, 0.7556855, 0.76156384, 0.76739717, 0.7731865, 0.77893275,
    0.784637, 0.7903, 0.7953, 0.8003, 0.8053, 0.8103, 0.8153, 0.8203, 0.8253,
    0.8303, 0.8353, 0.8403,
].map(Math.fround)

/** Levels 1 to 50 in half steps. */
export const LEVELS = Array.from(
    { length: 2 * MAX_LEVEL - 1 },
    (_, index) => MIN_LEVEL + index / 2,
)

/** Parallel to LEVELS. A half level is the root mean square of its neighbors. */
export const CP_MULTIPLIERS = LEVELS.map(level => {
    const lower = WHOLE_LEVEL_MULTIPLIERS[Math.floor(level) - 1]
    const upper = WHOLE_LEVEL_MULTIPLIERS[Math.ceil(level) - 1]
    return lower === upper
        ? lower
        : Math.sqrt((lower * lower + upper * upper) / 2)
})

export const getCpMultiplier = (level: number): number =>
    CP_MULTIPLIERS[2 * (level - MIN_LEVEL)]
