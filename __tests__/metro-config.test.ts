jest.mock('@react-native/metro-config', () => ({
    getDefaultConfig: () => ({
        transformer: { getTransformOptions: () => 'defaults' },
    }),
    mergeConfig: (_defaults, overrides) => overrides,
}))

const loadConfig = apiUrl => {
    jest.resetModules()
    jest.replaceProperty(process, 'env', { TALLGRASS_API_URL: apiUrl })
    return require('../metro.config')
}

const startBundle = (apiUrl, dev) =>
    loadConfig(apiUrl).transformer.getTransformOptions([], { dev })

afterEach(() => jest.restoreAllMocks())

it.each([
    undefined,
    '',
    'http://api.example.com',
    'api.example.com',
    'https://',
])('refuses a release bundle with the API URL %p', apiUrl => {
    expect(() => startBundle(apiUrl, false)).toThrow(
        /requires TALLGRASS_API_URL to be an https/,
    )
})

it('accepts a release bundle with an HTTPS URL', () => {
    expect(startBundle('https://example.com/tallgrass', false)).toBe('defaults')
})

it('accepts a debug bundle without a URL', () => {
    expect(startBundle(undefined, true)).toBe('defaults')
})

it('does not share cached modules between URLs', () => {
    expect(loadConfig('https://a.example.com').cacheVersion).not.toBe(
        loadConfig('https://b.example.com').cacheVersion,
    )
})
