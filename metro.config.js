const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { URL } = require('node:url')
const { existsSync } = require('node:fs')
const path = require('node:path')

const envFile = path.join(__dirname, '.env')
if (existsSync(envFile)) process.loadEnvFile(envFile)
const apiUrl = process.env.TALLGRASS_API_URL

const checkReleaseApiUrl = () => {
    if (!apiUrl?.startsWith('https://') || !URL.canParse(apiUrl))
        throw new Error(
            `A release build requires TALLGRASS_API_URL to be an https:// URL, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}. Set it in .env or the environment.`,
        )
}

const defaultConfig = getDefaultConfig(__dirname)

module.exports = mergeConfig(defaultConfig, {
    // Babel inlines the URL, so cached modules are valid for one URL only.
    cacheVersion: `api-url:${apiUrl}`,
    transformer: {
        // Runs before each bundle, including those that Gradle and Xcode request.
        getTransformOptions: (entryPoints, options, getDependencies) => {
            if (!options.dev) checkReleaseApiUrl()
            return defaultConfig.transformer.getTransformOptions(
                entryPoints,
                options,
                getDependencies,
            )
        },
    },
})
