import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { devDependencies } from '../package.json'
import { execFileSync } from 'node:child_process'
import { findForbiddenSources } from './forbidden-sources'
import path from 'node:path'

/** These bundles are a check and are never installed: Gradle and Xcode build their own. */
const PLACEHOLDER_API_URL = 'https://api.tallgrass.invalid'
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
    linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
}

const createBundle = (platform: string, bundlePath: string): void => {
    execFileSync(
        'react-native',
        [
            'bundle',
            `--platform=${platform}`,
            '--dev=false',
            '--minify=false',
            '--entry-file=index.js',
            `--bundle-output=${bundlePath}`,
            `--sourcemap-output=${bundlePath}.map`,
        ],
        {
            stdio: 'inherit',
            env: { TALLGRASS_API_URL: PLACEHOLDER_API_URL, ...process.env },
        },
    )
}

const checkSources = (bundlePath: string): void => {
    const { sources }: { sources: string[] } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
    )
    const forbiddenSources = findForbiddenSources(
        // Metro's generated modules, such as __prelude__, have no absolute path.
        sources
            .filter(source => path.isAbsolute(source))
            .map(source => path.relative('.', source)),
        Object.keys(devDependencies),
    )
    if (forbiddenSources.length > 0)
        throw new Error(
            `${bundlePath} contains modules from outside src/ or from devDependencies:\n${forbiddenSources.join('\n')}`,
        )
}

const hermescPath = HERMESC_PATHS[process.platform]
if (!hermescPath)
    throw new Error(`Expected Linux or macOS, but got ${process.platform}.`)

for (const platform of ['ios', 'android']) {
    const outputDirectory = `build/${platform}`
    const bundlePath = `${outputDirectory}/main.jsbundle`
    const bytecodePath = `${outputDirectory}/main.hbc`
    mkdirSync(outputDirectory, { recursive: true })

    createBundle(platform, bundlePath)
    checkSources(bundlePath)
    execFileSync(
        hermescPath,
        ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
        { stdio: 'inherit' },
    )
    const sizeMb = statSync(bytecodePath).size / 1e6
    console.log(`Compiled ${bytecodePath} (${sizeMb.toFixed(1)} MB)`)
}
