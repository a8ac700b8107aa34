import { test as base, expect } from '@playwright/test'
import { ApiDevice } from './api-device'
import { Phone } from './phone'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import { hash } from 'node:crypto'

export { expect }

export const test = base.extend({
    /** A position far from every other test's, so each test starts in an empty area. */
    origin: async ({}, provide, { testId, repeatEachIndex }) => {
        const digest = hash('sha256', `${testId}${repeatEachIndex}`, 'buffer')
        await provide({
            lat: digest.readUInt16BE(0) / 1500,
            lon: digest.readUInt16BE(2) / 500,
        })
    },

    moderator: async ({}, provide) =>
        provide(new ApiDevice(TEST_DEVICE_IDS.moderator)),

    /** Installs the app on a new phone at origin. The test fails on any uncaught error in the app. */
    launchPhone: async ({ browser, origin }, provide) => {
        const contexts = []
        const pageErrors = []
        await provide(
            async ({
                device = 'new-player',
                phoneState = {},
                isOnboarded = true,
            } = {}) => {
                const context = await browser.newContext()
                contexts.push(context)
                await context.addInitScript(
                    ([key, state]) =>
                        localStorage.getItem(key) ??
                        localStorage.setItem(key, state),
                    [
                        `${device}/phone`,
                        JSON.stringify({ position: origin, ...phoneState }),
                    ],
                )
                const phone = new Phone(await context.newPage())
                phone.page.on('pageerror', error => pageErrors.push(error))
                await phone.page.goto(`/?device=${device}`)
                if (isOnboarded) await phone.press('Use location')
                return phone
            },
        )
        await Promise.all(contexts.map(context => context.close()))
        expect(pageErrors).toEqual([])
    },
})
