import {
    PARK_AREA,
    WATCHING_SLICES,
    openAlerts,
} from '../../support/settings-flow'
import { act, screen } from '@testing-library/react-native'
import {
    advanceClock,
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { moveFromOrigin, spawnFactory } from '../../../test-data/factories'
import { FAKE_PUSH_TOKEN } from '../../../dev/stand-ins/simulated-phone'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'
import { isInsideShape } from '../../../src/domain/geometry'

const MINUTE_MS = 60_000
const HARBOR_AREA = {
    ...PARK_AREA,
    id: 'harbor',
    name: 'Harbor',
    active: false,
    center: moveFromOrigin(5000),
}

const launchWatchingApp = (storedSlices = {}) =>
    launchApp({ storedSlices: { ...WATCHING_SLICES, ...storedSlices } })

const listWatches = async client => (await client.get('/watches')).data.watches

const listPushTokens = server =>
    server.store.devices.flatMap(device => device.pushToken ?? [])

describe('the Alerts screen', () => {
    it('sends a species watch with its minimum IV, a raid tier and the token', async () => {
        const { server, client } = await launchApp({
            storedSlices: { areas: { areas: [PARK_AREA] } },
        })
        await openAlerts()

        await press('switch', 'Alert me')
        await press('checkbox', 'Tier 5')
        await press('button', 'Watch a species')
        await typeText('Name or dex number', 'Dratini')
        await press('button', 'Dratini')
        await press('radio', '90%+')

        expect(await listWatches(client)).toMatchObject([
            { kind: 'species', value: '147', minIvPercent: 90 },
            { kind: 'raidTier', value: '5' },
        ])
        expect(listPushTokens(server)).toEqual([FAKE_PUSH_TOKEN])
    })

    it('removes the watches and the token, and stops collecting, when turned off', async () => {
        const { server, client, phone } = await launchWatchingApp()
        expect(phone.state.isCollectingInBackground).toBe(true)
        await openAlerts()

        await press('switch', 'Alert me')

        expect(await listWatches(client)).toEqual([])
        expect(listPushTokens(server)).toEqual([])
        expect(phone.state.isCollectingInBackground).toBe(false)
    })

    it('restores a removed species with Undo', async () => {
        const { client } = await launchWatchingApp()
        await openAlerts()
        await press('button', 'Stop watching Azumarill')
        expect(await listWatches(client)).toEqual([])

        await press('button', 'Undo')

        expect(await listWatches(client)).toHaveLength(1)
    })

    it('refuses a watch beyond 100', async () => {
        const rules = Array.from({ length: 100 }, (_, index) => ({
            kind: 'species',
            value: String(index + 1),
        }))
        await launchWatchingApp({
            alerts: { ...WATCHING_SLICES.alerts, rules },
        })
        await openAlerts()

        await press('checkbox', 'Mega')

        expect(screen.getByRole('checkbox', { name: 'Mega' })).not.toBeChecked()
        expect(
            screen.getByRole('button', { name: 'Watch a species' }),
        ).toBeDisabled()
    })

    it('asks for an area when none is active', async () => {
        await launchApp()
        await openAlerts()

        await press('button', /^Choose an area/)

        expect(
            screen.getByRole('heading', { name: 'Scan areas' }),
        ).toBeOnTheScreen()
    })

    it('shows a failed update, which Retry sends', async () => {
        const { client, updatePhone } = await launchWatchingApp()
        await openAlerts()
        await updatePhone({ nextRequestFailure: 'serverError' })
        await press('checkbox', 'Mega')

        await press('button', 'Retry')

        expect(await listWatches(client)).toHaveLength(2)
        expect(screen.queryByRole('alert')).toBeNull()
    })
})

describe('a refused permission', () => {
    it('disables alerts, with a note and a link to the system settings', async () => {
        const { phone } = await launchApp({ phoneState: { allowsPush: false } })
        await openAlerts()

        await press('switch', 'Alert me')
        await press('button', 'Open system settings')

        expect(screen.getByRole('switch', { name: 'Alert me' })).toBeDisabled()
        expect(
            screen.getByText(/notifications aren’t allowed for Tallgrass/),
        ).toBeOnTheScreen()
        expect(phone.settingsOpenCount).toBe(1)
    })

    it('removes the watches until it is granted again', async () => {
        const { client, updatePhone, relaunch } = await launchWatchingApp()

        await updatePhone({ allowsPush: false })
        await relaunch()
        expect(await listWatches(client)).toEqual([])

        await updatePhone({ allowsPush: true })
        await relaunch()
        expect(await listWatches(client)).toHaveLength(1)
    })
})

describe('watches', () => {
    const launchOnAreasTab = async () => {
        const app = await launchWatchingApp({
            areas: { areas: [PARK_AREA, HARBOR_AREA] },
        })
        expect(await listWatches(app.client)).toHaveLength(1)
        await press('tab', 'Areas')
        return app
    }

    it('move to the newly active area', async () => {
        const { client } = await launchOnAreasTab()

        await press('button', /^Harbor/)

        const [{ area }] = await listWatches(client)
        expect(
            isInsideShape(HARBOR_AREA.center, {
                shape: 'polygon',
                points: area,
            }),
        ).toBe(true)
    })

    it('are removed on reconnecting, after a deactivation and a relaunch offline', async () => {
        const { client, updatePhone, relaunch } = await launchOnAreasTab()
        await updatePhone({ isOnline: false })
        await press('button', /^Around me/)
        await relaunch()

        await updatePhone({ isOnline: true })

        expect(await listWatches(client)).toEqual([])
    })

    it('are removed with their area', async () => {
        const { client } = await launchOnAreasTab()

        await press('button', 'Options for The park')
        await press('button', 'Delete…')
        await press('button', 'Delete')

        expect(await listWatches(client)).toEqual([])
    })

    it('are sent again after a failure, without any action', async () => {
        const { client, updatePhone } = await launchOnAreasTab()
        await updatePhone({ nextRequestFailure: 'timeout' })
        await press('button', /^Around me/)
        expect(await listWatches(client)).toHaveLength(1)

        await flushUpdates(MINUTE_MS)

        expect(await listWatches(client)).toEqual([])
    })
})

describe('an alert', () => {
    const receiveAlert = async () => {
        const app = await launchWatchingApp()
        const report = await app.server.addReport(
            spawnFactory.build({ level: 20, ivAtk: 15, ivDef: 15, ivSta: 15 }),
        )
        await flushUpdates(MINUTE_MS)
        const [{ alert }] = app.phone.state.notifications
        const openAlert = async () => {
            act(() => app.phone.emitAlert(alert))
            await flushUpdates()
        }
        return { ...app, report, alert, openAlert }
    }

    it('opens its object from another screen, without a scan', async () => {
        const { openAlert } = await receiveAlert()
        await openAlerts()

        await openAlert()

        expect(screen.getByLabelText('CP 907')).toBeOnTheScreen()
        expect(screen.queryByRole('switch', { name: 'Alert me' })).toBeNull()
    })

    it('opens its object on a cold start', async () => {
        const { phone, alert, relaunch } = await receiveAlert()
        const logError = jest.spyOn(console, 'error')
        screen.unmount()
        phone.emitAlert(alert)

        await relaunch()

        expect(screen.getByLabelText('CP 907')).toBeOnTheScreen()
        expect(logError).not.toHaveBeenCalled()
    })

    it('opens its object offline', async () => {
        const { openAlert, updatePhone } = await receiveAlert()
        await updatePhone({ isOnline: false })

        await openAlert()

        expect(screen.getByLabelText('CP 907')).toBeOnTheScreen()
    })

    it('is not shown again after a relaunch', async () => {
        const { phone, alert, relaunch } = await receiveAlert()
        phone.dismissNotification(alert)

        await relaunch()
        await flushUpdates(MINUTE_MS)

        expect(phone.state.notifications).toEqual([])
    })

    it('says that its object has ended', async () => {
        const { openAlert } = await receiveAlert()
        await advanceClock(10 * MINUTE_MS)

        await openAlert()

        expect(
            screen.getByText('Too late — Azumarill ended at 12:10.'),
        ).toBeOnTheScreen()
    })

    it('does not keep an object that was hidden since', async () => {
        const { server, report, openAlert } = await receiveAlert()
        await server.createClient(TEST_DEVICE_IDS.moderator).post('/flags', {
            targetType: 'spawn',
            targetId: report.id,
            reason: 'Fake',
        })

        await openAlert()

        expect(
            screen.getByText('Azumarill is no longer on the map.'),
        ).toBeOnTheScreen()
        expect(screen.queryByLabelText('CP 907')).toBeNull()
    })
})
