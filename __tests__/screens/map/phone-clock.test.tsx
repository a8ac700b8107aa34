import { HOUR_MS } from '../../../src/domain/time'
import { launchAndScan } from '../../support/scan-objects'
import { press } from '../../support/render-app'
import { screen } from '@testing-library/react-native'
import { spawnFactory } from '../../../test-data/factories'

describe("after the phone's clock is set back 3 hours", () => {
    it('a relaunch corrects the countdowns without a scan', async () => {
        const { updatePhone, relaunch } = await launchAndScan({
            reports: [spawnFactory.build()],
        })
        await updatePhone({ clockOffsetMs: -3 * HOUR_MS })

        await relaunch()
        await press('tab', 'Radar')

        expect(screen.getByText(/^9m 5\ds left$/)).toBeOnTheScreen()
    })

    it('the scan button does not count down for hours', async () => {
        const { updatePhone } = await launchAndScan()

        await updatePhone({ clockOffsetMs: -3 * HOUR_MS })
        await press('tab', 'Radar')

        expect(screen.getByRole('button', { name: 'Scan now' })).toBeEnabled()
    })
})
