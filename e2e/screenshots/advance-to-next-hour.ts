import { ApiDevice, formatServerTime } from '../support/api-device'

/** Weather ends on the hour, so the run starts at the beginning of one. */
export default async function advanceToNextHour() {
    const secondOfHour = (Date.parse(await formatServerTime(0)) / 1000) % 3600
    await new ApiDevice().client.post('/dev/clock', {
        advanceSeconds: Math.ceil(3600 - secondOfHour),
    })
}
