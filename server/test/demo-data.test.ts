import { DAY_MS, HOUR_MS } from '../src/rules/limits.ts'
import { describe, expect, it } from 'vitest'
import { DEMO_CENTER } from '../dev/test-devices.ts'
import { PLACE_KINDS } from '../src/rules/types.ts'
import { SCAN_LIST_NAMES } from '../src/rules/scans.ts'
import { refreshDemoData } from '../dev/demo/refresh-demo-data.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const scanAfterRefresh = async () => {
    await server.runJobs()
    await refreshDemoData(server.context)
    return server.scan(DEMO_CENTER, 2000)
}

describe('refreshDemoData', () => {
    it.each([0, HOUR_MS, 2 * DAY_MS])(
        'provides every type of object and kind of place after %i ms',
        async elapsedMs => {
            await scanAfterRefresh()
            server.advanceClock(elapsedMs)

            const result = await scanAfterRefresh()

            expect(
                Object.values(SCAN_LIST_NAMES).filter(
                    name => result[name].length === 0,
                ),
            ).toEqual([])
            expect(new Set(result.places.map(({ kind }) => kind))).toEqual(
                new Set(PLACE_KINDS),
            )
            expect(
                result.places.filter(({ eventOnly }) => eventOnly),
            ).toHaveLength(1)
        },
    )

    it('adds nothing while its reports are live', async () => {
        await scanAfterRefresh()
        const reportCount = await server.countRows('reports')

        await scanAfterRefresh()

        expect(await server.countRows('reports')).toBe(reportCount)
    })
})
