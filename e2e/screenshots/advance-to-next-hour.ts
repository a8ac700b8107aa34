import { ApiDevice, getSecondsUntilNextHour } from '../support/api-device'

export default async function advanceToNextHour() {
    await new ApiDevice().client.post('/dev/clock', {
        advanceSeconds: await getSecondsUntilNextHour(),
    })
}
