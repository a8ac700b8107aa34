import { API_URL } from './environment'
import axios from 'axios'
import { randomUUID } from 'node:crypto'

/** A device without a screen, for preparing and inspecting server data. */
export class ApiDevice {
    constructor(deviceId = randomUUID()) {
        this.client = axios.create({
            baseURL: API_URL,
            proxy: false,
            headers: { 'X-Device-Id': deviceId },
        })
    }

    async addReport(input) {
        return (
            await this.client.post('/reports', { ...input, id: randomUUID() })
        ).data
    }

    async addPlace(input) {
        return (await this.client.post('/places', input)).data
    }
}

/** Returns the ISO time that is minutes ahead on the server's clock. */
export const formatServerTime = async minutes => {
    const { headers } = await new ApiDevice().client.get('/health')
    return new Date(
        Date.parse(headers['x-server-time']) + minutes * 60_000,
    ).toISOString()
}

/** Weather ends on the hour, so a test that needs it first advances the clock by this much. */
export const getSecondsUntilNextHour = async () =>
    Math.ceil(3600 - ((Date.parse(await formatServerTime(0)) / 1000) % 3600))
