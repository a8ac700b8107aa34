import { PARK_AREA, openSettings } from '../../support/settings-flow'
import { launchApp, press } from '../../support/render-app'
import { Share } from 'react-native'
import { screen } from '@testing-library/react-native'
import { spawnFactory } from '../../../test-data/factories'

describe('Settings', () => {
    it.each(['Miles', 'Satellite', 'Light'])(
        'keeps %s after a relaunch',
        async name => {
            const { relaunch } = await launchApp()
            await openSettings()
            await press('radio', name)

            await relaunch()
            await openSettings()

            expect(screen.getByRole('radio', { name })).toBeChecked()
        },
    )

    it('shows the version and the locale', async () => {
        await launchApp()
        await openSettings()

        expect(screen.getByText('Tallgrass 1.0.0 · en-US')).toBeOnTheScreen()
    })

    it('shares the public device code', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({})
        const { client } = await launchApp()
        await openSettings()

        await press('button', 'Share device code')

        expect(share).toHaveBeenCalledWith({
            message: (await client.get('/me')).data.id,
        })
    })
})

describe('Clear local cache', () => {
    const scanAndClearCache = async () => {
        const app = await launchApp({
            storedSlices: { areas: { areas: [PARK_AREA] } },
        })
        await app.server.addReport(spawnFactory.build())
        await press('button', 'Scan now')
        expect(
            screen.getByRole('button', { name: /^Azumarill/ }),
        ).toBeOnTheScreen()
        await openSettings()
        await press('button', /^Clear local cache/)
        await press('button', 'Clear')
        await app.relaunch()
    }

    it('drops the cached objects', async () => {
        await scanAndClearCache()

        expect(screen.queryByRole('button', { name: /^Azumarill/ })).toBeNull()
    })

    it('keeps the cooldown and the areas', async () => {
        await scanAndClearCache()

        expect(
            screen.getByRole('button', { name: /Scan in \d+s/ }),
        ).toBeDisabled()
        expect(screen.getByText(/The park/)).toBeOnTheScreen()
    })
})
