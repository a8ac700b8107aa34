import { test as base, expect } from '../support/fixtures'
import { API_URL } from '../support/environment'
import AxeBuilder from '@axe-core/playwright'
import { DEMO_CENTER } from '../../server/dev/test-devices'

const MAX_STABILITY_ATTEMPTS = 6
/** react-native-web's own wrapper of a modal, which the sheet library gives no name. A phone has none. */
const MODAL_WRAPPER_PREFIX = '<div aria-modal'
/** Logged by React Native’s Animated, by software WebGL and for a request that a test aborts. */
const EXPECTED_MESSAGE_PATTERN =
    /useNativeDriver|GL Driver Message|net::ERR_FAILED/

/** Returns once two consecutive frames are equal, which a spinner prevents. */
const waitForStableFrame = async page => {
    await expect(
        page.locator('.map-canvas[aria-busy=true]:visible'),
    ).toHaveCount(0, { timeout: 60_000 })
    let previousFrame
    for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt++) {
        const frame = await page.screenshot({ animations: 'disabled' })
        if (previousFrame?.equals(frame)) return
        previousFrame = frame
    }
}

const listSeriousViolations = async page => {
    const { violations } = await new AxeBuilder({ page })
        .exclude('.dev-panel')
        .analyze()
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes
                .filter(({ html }) => !html.startsWith(MODAL_WRAPPER_PREFIX))
                .map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        )
}

export const test = base.extend({
    origin: DEMO_CENTER,

    /** Like launchPhone, with capture(name), which saves a screenshot and runs axe. */
    launchCapturingPhone: async ({ launchPhone }, provide, { project }) => {
        const consoleMessages = []
        await provide(async options => {
            const phone = await launchPhone(options)
            const { page } = phone
            page.on('console', message => {
                if (
                    ['error', 'warning'].includes(message.type()) &&
                    !EXPECTED_MESSAGE_PATTERN.test(message.text())
                )
                    consoleMessages.push(message.text())
            })
            return Object.assign(phone, {
                capture: async name => {
                    await waitForStableFrame(page)
                    await page.screenshot({
                        path: `build/screenshots/${project.name}/${name}.png`,
                        style: '.dev-panel { display: none }',
                    })
                    expect
                        .soft(
                            await listSeriousViolations(page),
                            `axe on ${name}`,
                        )
                        .toEqual([])
                },
                /** Holds requests while run is pending, which shows a loading state, then continues or aborts them. */
                holdRequestsDuring: async (run, outcome = 'continue') => {
                    let release
                    const released = new Promise(resolve => (release = resolve))
                    await page.route(`${API_URL}/**`, route =>
                        released.then(() => route[outcome]()),
                    )
                    await run()
                    release()
                    await page.unrouteAll({ behavior: 'wait' })
                },
                /** A virtualized list mounts a row only when it is near the viewport. */
                scrollToRow: row =>
                    expect(async () => {
                        if ((await row.count()) > 0) return
                        await page.mouse.move(30, 400)
                        await page.mouse.wheel(0, 300)
                        throw new Error('the row is not mounted')
                    }).toPass({ intervals: [200], timeout: 30_000 }),
                openFromMenu: async name => {
                    await phone.press('Menu')
                    await page
                        .getByRole('dialog')
                        .getByRole('button', { name })
                        .click()
                },
            })
        })
        expect(consoleMessages).toEqual([])
    },
})
