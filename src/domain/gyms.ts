export const GYM_SLOT_COUNT = 6
