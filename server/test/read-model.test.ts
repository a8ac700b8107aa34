import {
    OLDEST_FIRST,
    REPORT_COLUMNS,
    queryReports,
} from '../src/features/reports/queries.ts'
import {
    createId,
    formatMinutesAfterStart,
    invasionFactory,
    offsetPoint,
    raidFactory,
    spawnFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { getGroupKey, getPlaceId, isShownReport } from '../src/rules/reports.ts'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { buildLiveObjects } from '../src/rules/live-objects.ts'
import fc from 'fast-check'
import { getPlacesOfReports } from '../src/features/places/queries.ts'
import { listConfirmations } from '../src/features/confirmations/queries.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const SEED = 20_270_310
const SEQUENCE_COUNT = 6
const STEP_COUNT = 60
const DEVICE_COUNT = 5

/** Computes the map from the reports table, without the rows that scans read. */
const computeObjects = async () => {
    const now = server.context.clock.now()
    const reports = (
        await queryReports(
            server.pool,
            `SELECT ${REPORT_COLUMNS} FROM reports ${OLDEST_FIRST}`,
            [],
        )
    ).filter(report => isShownReport(report, now))
    const confirmations = await listConfirmations(
        server.pool,
        reports.map(({ id }) => id),
    )
    const placeById = await getPlacesOfReports(server.pool, reports)
    const { rows: devices } = await server.pool.query(
        'SELECT id, trust FROM devices',
    )
    return [...new Set(reports.map(getGroupKey))]
        .map(groupKey =>
            reports.filter(report => getGroupKey(report) === groupKey),
        )
        .flatMap(group =>
            buildLiveObjects(
                group,
                confirmations,
                placeById.get(getPlaceId(group[0].input)),
            ),
        )
        .filter(
            ({ visibleFrom, visibleUntil }) =>
                visibleFrom <= now && now < visibleUntil,
        )
        .map(({ fields, deviceIds }) => ({
            ...fields,
            reporterTrust: devices.find(({ id }) => id === deviceIds[0]).trust,
            isOwn: false,
        }))
}

const indexById = objects =>
    Object.fromEntries(objects.map(object => [object.id, object]))

/** Each action derives its arguments from choice. The domains are small, so that reports merge and cover. */
const createActions = ({ moderator, stop, gym }) => {
    const reports = []
    let elapsedMinutes = 0
    const formatTime = minutes =>
        formatMinutesAfterStart(elapsedMinutes + minutes)
    const submit = async (device, input) => {
        const { status, body } = await device.report(input)
        if (status === 201) reports.push({ ...body, device })
    }
    const withRecentReport = act => (device, choice) =>
        act(
            reports.slice(-6).at(choice % 6) ?? {
                id: createId(),
                type: 'spawn',
                device,
            },
            device,
            choice,
        )
    const reportSpawn = (device, choice) =>
        submit(
            device,
            spawnFactory.build({
                ...offsetPoint((choice % 3) * 15),
                cp: [undefined, undefined, 100, 200][choice % 4],
                despawnAt: formatTime(1 + (choice % 7)),
                isDespawnEstimated: choice % 5 === 0,
            }),
        )
    const flag = withRecentReport((report, device) => device.flag(report))

    return [
        reportSpawn,
        reportSpawn,
        reportSpawn,
        (device, choice) =>
            submit(
                device,
                invasionFactory.build({
                    placeId: stop.id,
                    endAt: formatTime(1 + (choice % 7)),
                }),
            ),
        (device, choice) =>
            submit(
                device,
                raidFactory.build({
                    placeId: gym.id,
                    tier: ['1', '5'][choice % 2],
                    startAt: formatTime(choice % 5),
                }),
            ),
        withRecentReport((report, _, choice) =>
            report.device.editReport(report, {
                cp: [null, 100, 200, 300, 300][choice % 5],
            }),
        ),
        withRecentReport(report => report.device.deleteReport(report)),
        flag,
        flag,
        withRecentReport((report, device, choice) =>
            device.confirm(report, choice % 5 < 2),
        ),
        withRecentReport((report, _, choice) =>
            moderator.decide(
                report,
                ['hide', 'hide', 'keep', 'keep', 'block-reporter'][choice % 5],
            ),
        ),
        device => device.deleteData(),
        (_, choice) =>
            moderator.editPlace(stop, {
                ...offsetPoint(choice % 100),
                eventEnds: formatTime(choice % 10),
            }),
        () => {
            elapsedMinutes++
            server.advanceClock(MINUTE_MS)
        },
        () => server.runJobs(),
    ]
}

describe('a scan', () => {
    const step = fc.noBias(
        fc.record({
            actionChoice: fc.nat(),
            deviceIndex: fc.nat(DEVICE_COUNT - 1),
            choice: fc.nat(),
        }),
    )
    const sequences = fc.sample(
        fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
        { seed: SEED, numRuns: SEQUENCE_COUNT },
    )

    it.each(sequences.map(steps => [steps]))(
        'equals the stored reports after each write of random sequence %#',
        async steps => {
            const moderator = await server.createModerator()
            const devices = server.createDevices(DEVICE_COUNT)
            const actions = createActions({
                moderator,
                stop: await moderator.addPlace(),
                gym: await moderator.addPlace({ kind: 'gym' }),
            })

            for (const [
                index,
                { actionChoice, deviceIndex, choice },
            ] of steps.entries()) {
                await actions[actionChoice % actions.length](
                    devices[deviceIndex],
                    choice,
                )

                const { spawns, raids, invasions } = await server.scan()
                expect(
                    indexById([...spawns, ...raids, ...invasions]),
                    `step ${index}`,
                ).toEqual(indexById(await computeObjects()))
            }
        },
    )
})
