/** The first element of every query key. Invalidating one reloads all of its queries. */
export const QUERY_KEYS = {
    profile: ['profile'],
    ownReports: ['own-reports'],
    places: ['places'],
    placeDetails: ['place-details'],
    weather: ['weather'],
    moderationQueue: ['moderation-queue'],
} as const
