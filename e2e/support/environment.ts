import which from 'which'

const BASE_PORT = Number(process.env.E2E_PORT ?? 3100)

export const API_URL = `http://127.0.0.1:${BASE_PORT}`
export const PREVIEW_URL = `http://127.0.0.1:${BASE_PORT + 1}`

export const getLaunchOptions = () => {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        ['chromium', 'chromium-browser', 'google-chrome']
            .map(name => which.sync(name, { nothrow: true }))
            .find(Boolean)
    if (!executablePath)
        throw new Error(
            'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
        )
    return {
        executablePath,
        args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    }
}
