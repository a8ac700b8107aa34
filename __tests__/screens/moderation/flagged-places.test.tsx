import { flushUpdates, press } from '../../support/render-app'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'
import { launchAndScan } from '../../support/scan-objects'
import { openMenuItem } from '../../support/moderation'
import { placeFactory } from '../../../test-data/factories'
import { screen } from '@testing-library/react-native'

const openQueueAfterFlag = async () => {
    const app = await launchAndScan({
        places: [placeFactory.build()],
        deviceId: TEST_DEVICE_IDS.moderator,
    })
    await press('button', /^Fern Fountain/)
    await press('button', 'Report wrong')
    await press('radio', 'Not in the game')
    await press('button', 'Send')
    await app.relaunch()
    await openMenuItem('Moderation queue')
    await flushUpdates()
}

describe('a place that is flagged from its sheet', () => {
    it('appears in the queue with the reason', async () => {
        await openQueueAfterFlag()

        expect(
            screen.getByLabelText('Flagged place Fern Fountain'),
        ).toHaveTextContent(/Not in the game/)
    })

    it('leaves the queue when it is kept', async () => {
        await openQueueAfterFlag()

        await press('button', 'Keep')

        expect(screen.getByText('Place kept.')).toBeOnTheScreen()
        expect(
            screen.queryByLabelText('Flagged place Fern Fountain'),
        ).toBeNull()
    })
})
