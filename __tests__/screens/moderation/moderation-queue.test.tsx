import { act, fireEvent, screen } from '@testing-library/react-native'
import {
    createTestServer,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import {
    launchModeratorApp,
    openMenuItem,
    queryMarker,
} from '../../support/moderation'
import {
    moveFromOrigin,
    placeFactory,
    raidFactory,
    spawnFactory,
} from '../../../test-data/factories'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'

const THREE_REASONS = ['Spam', 'Not there', 'Not there']

let server
let reporter
let otherModerator

beforeEach(() => {
    server = createTestServer()
    reporter = server.createClient()
    otherModerator = server.createClient(TEST_DEVICE_IDS.moderator)
})

const addFlaggedReport = async (
    input = spawnFactory.build(),
    reasons = ['Not there'],
) => {
    await reporter.post('/reports', input)
    for (const reason of reasons) {
        await server.createClient().post('/flags', {
            targetType: input.type,
            targetId: input.id,
            reason,
        })
    }
    return input
}

const addSuggestedGym = async () =>
    (
        await reporter.post(
            '/place-suggestions',
            placeFactory.build({ kind: 'gym', name: 'Old Mill' }),
        )
    ).data

const getReporterTrust = async () => (await reporter.get('/me')).data.trust

const openQueue = async (options = {}) => {
    const app = await launchModeratorApp({ server, ...options })
    await openMenuItem('Moderation queue')
    return app
}

describe('a flagged report', () => {
    it('shows its title, place, distance, reasons and reporter trust', async () => {
        const gym = await server.addPlace(
            placeFactory.build({ kind: 'gym', ...moveFromOrigin(300) }),
        )
        await addFlaggedReport(
            raidFactory.build({ placeId: gym.id }),
            THREE_REASONS,
        )

        await openQueue()

        for (const text of [
            'Tier 5 egg',
            'Fern Fountain',
            /^Raid · 300 m away/,
            'Not there ×2',
            'Spam',
            /^Reporter trust 40/,
        ]) {
            expect(screen.getByText(text)).toBeOnTheScreen()
        }
    })

    it('mounts its map on demand', async () => {
        await addFlaggedReport(spawnFactory.build(moveFromOrigin(300)))
        await openQueue()
        expect(screen.queryByTestId('Location map')).toBeNull()

        await press('button', 'Show map')

        expect(
            screen.getByTestId('Location map').props.camera.center.lat,
        ).toBeCloseTo(moveFromOrigin(300).lat, 5)
    })

    it('leaves the queue and costs 10 trust when hidden', async () => {
        await addFlaggedReport()
        await openQueue()

        await press('button', 'Hide')

        expect(screen.getByText('All caught up')).toBeOnTheScreen()
        expect(await getReporterTrust()).toBe(40)
    })

    it('leaves the map without a scan when hidden', async () => {
        await addFlaggedReport()
        await launchModeratorApp({ server })
        await press('button', 'Scan now')
        expect(queryMarker('Azumarill')).toBeDefined()
        await openMenuItem('Moderation queue')

        await press('button', 'Hide')
        await press('button', 'Back')

        expect(queryMarker('Azumarill')).toBeUndefined()
    })

    it('leaves the queue and costs no trust when kept', async () => {
        await addFlaggedReport()
        await openQueue()

        await press('button', 'Keep')

        expect(screen.getByText('All caught up')).toBeOnTheScreen()
        expect(await getReporterTrust()).toBe(50)
    })

    it('stays with an error after a failed decision', async () => {
        await addFlaggedReport()
        const { updatePhone } = await openQueue()
        await updatePhone({ nextRequestFailure: 'serverError' })

        await press('button', 'Hide')

        expect(screen.getByRole('alert')).toHaveTextContent(/having trouble/)
        expect(screen.getByRole('button', { name: 'Hide' })).toBeEnabled()
    })
})

describe('a hidden report', () => {
    it('returns to the map with its trust when restored after three flags', async () => {
        await addFlaggedReport(spawnFactory.build(), THREE_REASONS)
        await openQueue()

        await press('button', 'Restore')
        await press('button', 'Back')

        expect(queryMarker('Azumarill')).toBeDefined()
        expect(await getReporterTrust()).toBe(50)
    })

    it('can be restored from the Hidden view after a moderator hid it', async () => {
        await addFlaggedReport()
        await openQueue()
        await press('button', 'Hide')

        await press('radio', 'Hidden')
        await press('button', 'Restore')

        expect(screen.getByText('Nothing is hidden')).toBeOnTheScreen()
        expect(await getReporterTrust()).toBe(50)
    })
})

describe('blocking a reporter', () => {
    it('changes nothing when canceled', async () => {
        await addFlaggedReport()
        await openQueue()

        await press('button', 'Block reporter')
        await press('button', 'Cancel')

        await expect(
            reporter.post('/reports', spawnFactory.build({ speciesId: 1 })),
        ).resolves.toBeDefined()
    })

    it('refuses their later reports once confirmed', async () => {
        await addFlaggedReport()
        await openQueue()

        await press('button', 'Block reporter')
        await press('button', 'Block')

        await expect(
            reporter.post('/reports', spawnFactory.build({ speciesId: 1 })),
        ).rejects.toMatchObject({
            response: { data: { code: 'device_blocked' } },
        })
    })

    it("is not offered for the moderator's own report", async () => {
        reporter = otherModerator
        await addFlaggedReport()

        await openQueue()

        expect(screen.getByRole('button', { name: 'Hide' })).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: 'Block reporter' }),
        ).toBeNull()
    })
})

describe('a stale entry', () => {
    it("says so and preserves the other moderator's decision", async () => {
        const { id } = await addFlaggedReport()
        await openQueue()
        await otherModerator.post(`/moderation/${id}/keep`)

        await press('button', 'Hide')

        expect(
            screen.getByText('Another moderator has already handled this.'),
        ).toBeOnTheScreen()
        expect(await getReporterTrust()).toBe(50)
    })

    it('says so after its report was deleted, and leaves on Refresh', async () => {
        const { id } = await addFlaggedReport()
        await openQueue()
        await reporter.delete(`/reports/${id}`)

        await press('button', 'Keep')
        expect(
            screen.getByText('This has already been handled or deleted.'),
        ).toBeOnTheScreen()
        await press('button', 'Refresh')

        expect(screen.getByText('All caught up')).toBeOnTheScreen()
    })
})

describe('a suggested place', () => {
    it('can be confirmed', async () => {
        await addSuggestedGym()
        await openQueue()

        await press('button', 'Confirm')

        expect(server.store.places[0].isUnconfirmed).toBeUndefined()
    })

    it('is confirmed by a correction', async () => {
        await addSuggestedGym()
        await openQueue()

        await press('button', 'Correct')
        fireEvent.changeText(screen.getByLabelText('Name'), 'Old Windmill')
        await press('button', 'Save and confirm')

        expect(server.store.places[0].name).toBe('Old Windmill')
        expect(screen.getByText('All caught up')).toBeOnTheScreen()
    })

    it('is removed after a confirmation that names its reports', async () => {
        const gym = await addSuggestedGym()
        await server.addReport(raidFactory.build({ placeId: gym.id }))
        await openQueue()

        await press('button', 'Remove')
        expect(screen.getByText('Tier 5 egg')).toBeOnTheScreen()
        await press('button', 'Remove place')

        expect(server.store.places).toEqual([])
    })
})

describe('the queue', () => {
    /** Returns one entry a page, with the entry's index as the cursor. */
    const createPagingServer = () => ({
        ...server,
        adapter: async config => {
            const response = await server.adapter(config)
            if (config.url !== '/moderation/queue') return response
            const { entries } = JSON.parse(response.data)
            const index = Number(config.params.cursor ?? 0)
            const nextCursor =
                index + 1 < entries.length ? String(index + 1) : undefined
            return {
                ...response,
                data: JSON.stringify({ entries: [entries[index]], nextCursor }),
            }
        },
    })

    const openPagedQueue = async () => {
        await addFlaggedReport()
        await addFlaggedReport(spawnFactory.build({ speciesId: 1 }))
        return openQueue({ server: createPagingServer() })
    }

    it('appends the next page at the end of the list', async () => {
        await openPagedQueue()
        expect(screen.queryByText('Bulbasaur')).toBeNull()

        fireEvent(screen.getByTestId('queue-list'), 'endReached')
        await flushUpdates()

        expect(screen.getByText('Azumarill')).toBeOnTheScreen()
        expect(screen.getByText('Bulbasaur')).toBeOnTheScreen()
    })

    it('offers Retry after a page fails', async () => {
        const { updatePhone } = await openPagedQueue()
        await updatePhone({ nextRequestFailure: 'timeout' })
        await press('button', 'Load more')

        await press('button', 'Retry')

        expect(screen.getByText('Bulbasaur')).toBeOnTheScreen()
    })

    it('shows a new entry after pull to refresh', async () => {
        await openQueue()
        await addFlaggedReport()

        act(() => {
            screen
                .getByTestId('queue-list')
                .props.refreshControl.props.onRefresh()
        })
        await flushUpdates()

        expect(screen.getByText('Azumarill')).toBeOnTheScreen()
    })

    it('keeps its entries after a failed refresh', async () => {
        await addFlaggedReport()
        const { updatePhone } = await openQueue()
        await updatePhone({ nextRequestFailure: 'serverError' })

        await press('button', 'Refresh the queue')

        expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t refresh/)
        expect(screen.getByText('Azumarill')).toBeOnTheScreen()
    })

    it('offers Retry after a view fails to load', async () => {
        const { updatePhone } = await openQueue()
        await updatePhone({ nextRequestFailure: 'serverError' })
        await press('radio', 'Hidden')

        await press('button', 'Retry')

        expect(screen.getByText('Nothing is hidden')).toBeOnTheScreen()
    })

    it('disables decisions offline and says why', async () => {
        await addFlaggedReport()
        const { updatePhone } = await openQueue()

        await updatePhone({ isOnline: false })

        expect(screen.getByRole('button', { name: 'Hide' })).toBeDisabled()
        expect(screen.getByText(/Reconnect to make changes/)).toBeOnTheScreen()
    })
})

describe('a player', () => {
    it('has no moderation items in the menu', async () => {
        await launchApp()

        await press('button', 'Menu')
        await flushUpdates(500)

        expect(screen.getByText('Settings')).toBeOnTheScreen()
        expect(screen.queryByText('Moderation queue')).toBeNull()
    })

    it.each(['Moderation queue', 'Place editor'])(
        'cannot open %s after the role is revoked',
        async name => {
            await launchModeratorApp({ server })
            await press('button', 'Menu')
            await flushUpdates(500)
            server.store.identifyDevice(TEST_DEVICE_IDS.moderator).role =
                'player'

            await press('button', name)
            await flushUpdates(500)

            expect(screen.getByText('For moderators only')).toBeOnTheScreen()
        },
    )
})
