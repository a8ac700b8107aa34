import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'

for (const platform of ['ios', 'android']) {
    const outputDirectory = `build/${platform}`
    mkdirSync(outputDirectory, { recursive: true })
    execFileSync(
        'react-native',
        [
            'bundle',
            '--platform',
            platform,
            '--dev',
            'false',
            '--entry-file',
            'index.js',
            '--bundle-output',
            `${outputDirectory}/main.jsbundle`,
        ],
        { stdio: 'inherit' },
    )
    execFileSync(
        'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
        [
            '-emit-binary',
            '-O',
            '-w',
            '-out',
            `${outputDirectory}/main.hbc`,
            `${outputDirectory}/main.jsbundle`,
        ],
        { stdio: 'inherit' },
    )
}
