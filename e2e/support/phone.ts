/** Drives the app in one browser context. */
export class Phone {
    constructor(page) {
        this.page = page
    }

    getButton(name) {
        return this.page.getByRole('button', { name, exact: true })
    }

    getMarker(name) {
        return this.page
            .locator('.maplibregl-marker[role=button]:visible')
            .and(this.page.getByRole('button', { name }))
    }

    /** Ignores the screens that are mounted behind the current one. */
    getText(text) {
        return this.page.getByText(text).filter({ visible: true })
    }

    press(name) {
        return this.getButton(name).click()
    }

    choose(name) {
        return this.page.getByRole('radio', { name, exact: true }).click()
    }

    fill(label, text) {
        return this.page
            .getByRole('textbox', { name: label, exact: true })
            .fill(text)
    }

    openTab(name) {
        return this.page.getByRole('tab', { name }).click()
    }

    async pickSpecies(name) {
        await this.page.getByRole('searchbox').fill(name)
        await this.page
            .getByRole('dialog')
            .last()
            .getByRole('button', { name, exact: true })
            .click()
    }

    async closeSheet(label = 'Details') {
        const backdrop = this.getButton(`Close ${label}`)
        await backdrop.click({ position: { x: 20, y: 130 } })
        await backdrop.waitFor({ state: 'detached' })
    }

    /** Changes the simulated phone's state, such as { isOnline: false }. */
    update(changes) {
        return this.page.evaluate(
            state => window.previewSession.phone.update(state),
            changes,
        )
    }

    /** Moves the server's clock and this phone's. */
    advanceClock(seconds) {
        return this.page.evaluate(
            value => window.previewSession.advanceClock(value),
            seconds,
        )
    }

    relaunch() {
        return this.page.reload()
    }
}
