import {
    ORIGIN,
    moveFromOrigin,
    spawnFactory,
} from '../../../test-data/factories'
import {
    advanceClock,
    createTestServer,
    launchApp,
    press,
} from '../../support/render-app'
import {
    launchForm,
    listOwnReports,
    openForm,
    pickSpecies,
    sendReport,
} from '../../support/report-form'
import { AxiosError } from 'axios'
import { screen } from '@testing-library/react-native'

/** Stores the first POST /reports and then fails it with a timeout. */
const createServerThatLosesResponse = () => {
    const server = createTestServer()
    let hasFailed = false
    const adapter = async config => {
        const response = await server.adapter(config)
        if (hasFailed || config.url !== '/reports') return response
        hasFailed = true
        throw new AxiosError(
            'timeout exceeded',
            AxiosError.ECONNABORTED,
            config,
        )
    }
    return { ...server, adapter }
}

describe('sending a report', () => {
    it('confirms with haptics and empties the form', async () => {
        const { phone } = await launchForm('Spawn')
        await pickSpecies('Gible')

        await press('button', 'Send report')
        await press('tab', 'Report')

        expect(phone.hapticPatterns).toEqual(['success'])
        expect(
            screen.getByRole('button', { name: 'Choose species' }),
        ).toBeOnTheScreen()
    })

    it("uses the server's clock for the first report of a phone that is 5 minutes fast", async () => {
        const { client } = await launchForm('Spawn', {
            phoneState: { clockOffsetMs: 5 * 60_000 },
        })
        await pickSpecies('Gible')
        await press('radio', '10 min')

        expect((await sendReport(client)).despawnAt).toBe(
            '2027-03-10T12:10:00Z',
        )
    })

    it('says that a duplicate spawn was merged', async () => {
        const { server } = await launchForm('Spawn')
        await server.addReport(spawnFactory.build())
        await pickSpecies('Azumarill')

        await press('button', 'Send report')

        expect(
            screen.getByText(/^Merged with another report/),
        ).toBeOnTheScreen()
    })

    it('stores one report when Retry follows a lost response and a walk', async () => {
        const { client, updatePhone } = await launchApp({
            server: createServerThatLosesResponse(),
        })
        await openForm('Spawn')
        await pickSpecies('Gible')
        await press('button', 'Send report')
        await updatePhone({ position: moveFromOrigin(100) })

        await press('button', 'Retry')

        expect(await listOwnReports(client)).toMatchObject([ORIGIN])
    })

    it('stores an identical later report as a new one', async () => {
        const { client } = await launchForm('Lure')
        await press('button', 'Send report')
        await advanceClock(31 * 60_000)
        await openForm('Lure')

        expect((await sendReport(client)).status).toBe('live')
    })

    it('is disabled offline, with the reason', async () => {
        const { updatePhone } = await launchForm('Spawn')

        await updatePhone({ isOnline: false })

        expect(
            screen.getByRole('button', { name: 'Send report' }),
        ).toBeDisabled()
        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
    })

    it('counts down to the end of the hourly limit', async () => {
        const { client } = await launchForm('Lure')
        for (const spawn of spawnFactory.buildList(30))
            await client.post('/reports', spawn)
        await press('button', 'Send report')

        await advanceClock(20 * 60_000)
        expect(screen.getByRole('alert')).toHaveTextContent(
            /You can report again in (40m 0\d|39m 5\d)s/,
        )

        await advanceClock(41 * 60_000)
        expect(screen.queryByRole('alert')).toBeNull()
    })
})
