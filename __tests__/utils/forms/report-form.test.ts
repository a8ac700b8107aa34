import {
    ORIGIN,
    START_TIME,
    gymStateFactory,
    invasionFactory,
    lureFactory,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
    toLiveReport,
    weatherFactory,
} from '../../../test-data/factories'
import { PLACE, formatTime } from '../../support/report-values'
import {
    getPrefilledValues,
    getReportFormValues,
    parseReportForm,
} from '../../../src/utils/forms/report-form'

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))

const placeId = PLACE.id

describe('getReportFormValues', () => {
    it.each([
        [
            'an estimated spawn',
            spawnFactory,
            { isDespawnEstimated: true, weatherBoosted: true },
        ],
        [
            'a spawn with stats',
            spawnFactory,
            { ivAtk: 15, ivDef: 15, ivSta: 15, level: 20, cp: 907 },
        ],
        ['an egg', raidFactory, { placeId }],
        [
            'an active raid',
            raidFactory,
            { placeId, bossSpeciesId: 382, startAt: formatTime(-5) },
        ],
        ['an item quest', questFactory, { placeId }],
        [
            'a creature quest',
            questFactory,
            {
                placeId,
                rewardType: 'creature',
                rewardRef: '147',
                rewardAmount: undefined,
            },
        ],
        [
            'a leader',
            invasionFactory,
            { placeId, kind: 'leader', gruntType: 'Cliff' },
        ],
        ['a lure', lureFactory, { placeId }],
        ['a gym', gymStateFactory, { placeId }],
        ['weather', weatherFactory, {}],
    ])('gives values that parse back to %s', (_name, factory, fields) => {
        const { id, ...draft } = factory.build(fields)
        const endAt =
            draft.startAt &&
            new Date(Date.parse(draft.startAt) + 45 * 60_000).toISOString()
        const report = toLiveReport({
            ...draft,
            ...(endAt && { endAt }),
            place: PLACE,
        })

        const values = getReportFormValues(report, START_TIME)

        expect(parseReportForm(values, START_TIME).output).toEqual(draft)
    })
})

describe('getPrefilledValues', () => {
    it.each([
        ['stop', { type: 'quest' }],
        ['gym', { type: 'raid', tier: '5' }],
        ['powerSpot', { type: 'raid', tier: 'max' }],
        ['portal', { type: 'spawn', coordinate: ORIGIN }],
    ])('opens a place of kind %s as %j', (kind, expected) => {
        expect(
            getPrefilledValues(
                { place: placeFactory.build({ kind }) },
                START_TIME,
            ),
        ).toMatchObject(expected)
    })
})
