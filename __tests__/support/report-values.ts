import { ORIGIN, START_TIME, placeFactory } from '../../test-data/factories'
import {
    getReportFormDefaults,
    parseReportForm,
} from '../../src/utils/forms/report-form'

export const PLACE = placeFactory.build()

export const getTime = minutes => START_TIME + minutes * 60_000
export const formatTime = minutes => new Date(getTime(minutes)).toISOString()
export const chooseMinutes = minutes => ({ kind: 'relative', minutes })
export const chooseExactTime = minutes => ({
    kind: 'exact',
    time: getTime(minutes),
})

/** Returns a parser of changes to validValues. It runs at START_TIME, editAgeMinutes after the first report. */
export const createParser =
    (type, validValues = {}) =>
    (changes = {}, editAgeMinutes = 0) =>
        parseReportForm(
            {
                ...getReportFormDefaults(type),
                coordinate: ORIGIN,
                place: PLACE,
                ...validValues,
                ...changes,
            },
            START_TIME,
            getTime(-editAgeMinutes),
        )
