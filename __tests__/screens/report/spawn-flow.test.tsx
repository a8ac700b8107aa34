import {
    advanceClock,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { screen } from '@testing-library/react-native'
import { spawnFactory } from '../../../test-data/factories'

const openFormWithSpecies = async name => {
    await press('tab', 'Report')
    await press('button', 'Choose species')
    await typeText('Name or dex number', name)
    await press('button', name)
}

describe('reporting a spawn', () => {
    it('shows the marker without a scan', async () => {
        await launchApp()
        await openFormWithSpecies('Azumarill')

        await press('button', 'Send report')

        expect(
            screen.getByRole('button', { name: /^Azumarill/ }),
        ).toBeOnTheScreen()
    })

    it('keeps the form and offers Retry after a server error', async () => {
        const { updatePhone } = await launchApp()
        await openFormWithSpecies('Azumarill')
        await updatePhone({ nextRequestFailure: 'serverError' })

        await press('button', 'Send report')

        expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled()
        expect(screen.getByText('Azumarill')).toBeOnTheScreen()
    })
})

describe('a scanned spawn', () => {
    it('opens a sheet with its CP', async () => {
        const { server } = await launchApp()
        await server.addReport(
            spawnFactory.build({ level: 20, ivAtk: 15, ivDef: 15, ivSta: 15 }),
        )
        await press('button', 'Scan now')

        await press('button', /^Azumarill/)

        expect(screen.getByLabelText('CP 907')).toBeOnTheScreen()
    })

    it("counts down on the server's clock when the phone is 7 hours fast", async () => {
        const { server } = await launchApp({
            phoneState: { clockOffsetMs: 7 * 3_600_000 },
        })
        await server.addReport(spawnFactory.build())
        await press('tab', 'Radar')

        await press('button', 'Scan now')

        expect(screen.getByText('10m 00s left')).toBeOnTheScreen()
    })

    it('leaves the map at its despawn time', async () => {
        const { server } = await launchApp()
        await server.addReport(spawnFactory.build())
        await press('button', 'Scan now')

        await advanceClock(601_000)

        expect(screen.queryByRole('button', { name: /^Azumarill/ })).toBeNull()
    })
})

describe('the scan cooldown', () => {
    it('survives a relaunch', async () => {
        const { relaunch } = await launchApp()
        await press('button', 'Scan now')

        await relaunch()

        expect(
            screen.getByRole('button', { name: /Scan in 2\ds/ }),
        ).toBeDisabled()
    })
})
