import { API_URL } from './environment'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import axios from 'axios'
import { test as base } from './fixtures'
import { createMemoryApi } from '../../dev/memory-api/memory-api'
import { randomUUID } from 'node:crypto'

export const PERFECT_IVS = { ivAtk: 15, ivDef: 15, ivSta: 15 }

const connectToServer = () => {
    const config = { baseURL: API_URL, proxy: false }
    return {
        config,
        advanceClock: async advanceSeconds =>
            Date.parse(
                (await axios.post('/dev/clock', { advanceSeconds }, config))
                    .data.now,
            ),
    }
}

const connectToMemoryApi = () => {
    let now = Date.parse('2027-03-10T12:00:00Z')
    return {
        config: { adapter: createMemoryApi(() => now).adapter },
        advanceClock: async seconds => (now += seconds * 1000),
    }
}

const BACKENDS = {
    'the server': connectToServer,
    'the in-memory API': connectToMemoryApi,
}

export const test = base.extend({
    backendName: ['the server', { option: true }],

    api: async ({ backendName, origin }, provide) => {
        const { config, advanceClock } = BACKENDS[backendName]()
        const startTime = await advanceClock(0)
        const formatTime = minutes =>
            new Date(startTime + minutes * 60_000).toISOString()

        /** A request resolves with its response at every status. */
        const createDevice = (deviceId = randomUUID()) => {
            const client = axios.create({
                ...config,
                headers: { 'X-Device-Id': deviceId },
                validateStatus: () => true,
            })
            const read = async (url, params?) =>
                (await client.get(url, { params })).data
            return {
                client,
                read,
                scan: () =>
                    client.get('/live', { params: { ...origin, radius: 500 } }),
                report: input =>
                    client.post('/reports', { id: randomUUID(), ...input }),
                flag: ({ id, type }) =>
                    client.post('/flags', {
                        targetType: type,
                        targetId: id,
                        reason: 'Not there',
                    }),
                getTrust: async () => (await read('/me')).trust,
            }
        }
        const moderator = createDevice(TEST_DEVICE_IDS.moderator)

        await provide({
            advanceClock,
            formatTime,
            createDevice,
            moderator,
            buildSpawn: (fields = {}) => ({
                type: 'spawn',
                ...origin,
                speciesId: 184,
                despawnAt: formatTime(10),
                ...fields,
            }),
            addPlace: async (fields = {}) =>
                (
                    await moderator.client.post('/places', {
                        kind: 'stop',
                        name: 'Fountain',
                        ...origin,
                        ...fields,
                    })
                ).data,
            addReport: async (input, device = createDevice()) =>
                (await device.report(input)).data,
            addFlags: async (report, count) => {
                for (let index = 0; index < count; index++)
                    await createDevice().flag(report)
            },
            /** Returns what a new device sees. */
            scan: async () => (await createDevice().scan()).data,
            findQueueEntry: async id => {
                let page = {}
                do {
                    page = await moderator.read('/moderation/queue', {
                        cursor: page.nextCursor,
                    })
                    const entry = page.entries.find(
                        candidate => candidate.id === id,
                    )
                    if (entry) return entry
                } while (page.nextCursor)
            },
        })
    },
})

/** Defines the same tests once for each backend. */
export const describeBackends = (title, defineTests) => {
    for (const backendName of Object.keys(BACKENDS))
        test.describe(`${title} on ${backendName}`, () => {
            test.use({ backendName })
            defineTests()
        })
}
