export const openSettings = async phone => {
    await phone.press('Menu')
    await phone.page.getByRole('button', { name: /^Settings/ }).click()
}

/** Returns the stored values of the default device, by key. */
export const readStorage = async ({ page }) =>
    Object.fromEntries(
        JSON.parse(
            await page.evaluate(() =>
                localStorage.getItem('new-player/storage'),
            ),
        ),
    )
