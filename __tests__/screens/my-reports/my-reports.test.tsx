import { act, fireEvent, screen } from '@testing-library/react-native'
import {
    advanceClock,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import { formatMinutesAhead, spawnFactory } from '../../../test-data/factories'
import {
    launchForm,
    listOwnReports,
    pickSpecies,
} from '../../support/report-form'
import { launchMyReports, openMyReports } from '../../support/my-reports'
import { FlashList } from '@shopify/flash-list'
import { RefreshControl } from 'react-native'

const pullToRefresh = async () => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
    await flushUpdates()
}

describe('My reports', () => {
    it('leads from the empty state to the form', async () => {
        await launchMyReports()

        await press('button', 'Add a report')

        expect(
            screen.getByRole('button', { name: 'Send report' }),
        ).toBeOnTheScreen()
    })

    it('changes a status from live to ended without a reload', async () => {
        await launchMyReports(spawnFactory.build())
        expect(screen.getByText('Live')).toBeOnTheScreen()

        await advanceClock(601_000)

        expect(screen.getByText('Ended')).toBeOnTheScreen()
    })

    it('shows a hidden report and the lost trust after a pull to refresh', async () => {
        const spawn = spawnFactory.build()
        const { server } = await launchMyReports(spawn)
        for (let index = 0; index < 3; index++)
            await server.createClient().post('/flags', {
                targetType: 'spawn',
                targetId: spawn.id,
                reason: 'Not there',
            })

        await pullToRefresh()

        expect(screen.getByText('Hidden')).toBeOnTheScreen()
        expect(screen.getByLabelText('Your trust: 40 of 100')).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: 'Edit Azumarill' }),
        ).toBeNull()
    })

    it('explains trust', async () => {
        await launchMyReports()

        await press('button', 'How trust works')

        expect(screen.getByText(/falls by 10/)).toBeOnTheScreen()
    })

    it('offers Edit for 10 minutes, with the time left', async () => {
        await launchMyReports(
            spawnFactory.build({ despawnAt: formatMinutesAhead(30) }),
        )

        await advanceClock(4 * 60_000)
        expect(
            screen.getByText(/Edit · (6m 0\d|5m 5\d)s left/),
        ).toBeOnTheScreen()

        await advanceClock(6 * 60_000 + 1000)
        expect(
            screen.queryByRole('button', { name: 'Edit Azumarill' }),
        ).toBeNull()
    })

    it('removes a deleted report from the list and the map', async () => {
        await launchForm('Spawn')
        await pickSpecies('Gible')
        await press('button', 'Send report')
        await openMyReports()

        await press('button', 'Delete Gible')
        await press('button', 'Delete')

        expect(screen.getByText('No reports yet')).toBeOnTheScreen()
        await press('button', 'Back')
        await press('tab', 'Map')
        expect(screen.queryByRole('button', { name: /^Gible/ })).toBeNull()
    })

    it('deletes nothing when the player cancels', async () => {
        const { client } = await launchMyReports(spawnFactory.build())

        await press('button', 'Delete Azumarill')
        await press('button', 'Cancel')

        expect(await listOwnReports(client)).toHaveLength(1)
    })

    it('shows a failed deletion', async () => {
        const { updatePhone } = await launchMyReports(spawnFactory.build())
        await updatePhone({ nextRequestFailure: 'serverError' })

        await press('button', 'Delete Azumarill')
        await press('button', 'Delete')

        expect(screen.getByRole('alert')).toHaveTextContent(/having trouble/)
    })

    it('treats a report that is already gone as deleted', async () => {
        const spawn = spawnFactory.build()
        const { client } = await launchMyReports(spawn)
        await client.delete(`/reports/${spawn.id}`)

        await press('button', 'Delete Azumarill')
        await press('button', 'Delete')

        expect(screen.getByText('No reports yet')).toBeOnTheScreen()
    })

    it('keeps the list after a failed refresh', async () => {
        const { updatePhone } = await launchMyReports(spawnFactory.build())
        await updatePhone({ nextRequestFailure: 'serverError' })

        await pullToRefresh()

        expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t refresh/)
        expect(screen.getByText('Azumarill')).toBeOnTheScreen()
    })

    it('loads when the connection returns', async () => {
        const { updatePhone } = await launchApp({
            phoneState: { isOnline: false },
        })
        await openMyReports()
        expect(
            screen.getByText('Reconnect to load your reports.'),
        ).toBeOnTheScreen()

        await updatePhone({ isOnline: true })

        expect(screen.getByText('No reports yet')).toBeOnTheScreen()
    })

    it('loads the next page without repeating a report that a new one shifted', async () => {
        const { client } = await launchApp()
        const postSpawns = async count => {
            for (let index = 0; index < count; index++) {
                await client.post('/reports', spawnFactory.build())
                jest.setSystemTime(Date.now() + 150_000)
            }
        }
        await postSpawns(55)
        await openMyReports()
        await postSpawns(1)

        act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached())
        await flushUpdates()

        expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(55)
    })
})
