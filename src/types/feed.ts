import type { LiveReport, Place } from './models'

export interface Feed {
    places: Place[]
    reports: LiveReport[]
}
