import { existsSync, readFileSync, rmSync } from 'node:fs'
import { dependencies } from '../package.json'
import { execFileSync } from 'node:child_process'

const CODEGEN_DIRECTORY = 'build/codegen'
const MODULE_PROVIDERS_PATH = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/RCTModuleProviders.mm`

interface AutolinkingConfig {
    project: Record<string, unknown>
    dependencies: Partial<
        Record<string, { platforms: Record<string, unknown> }>
    >
}

const runCli = (...cliArguments: string[]): string =>
    execFileSync('react-native', cliArguments, { encoding: 'utf8' })

const checkAutolinking = (): void => {
    const config: AutolinkingConfig = JSON.parse(runCli('config'))
    const nativePackageNames = Object.keys(dependencies).filter(name =>
        existsSync(`node_modules/${name}/android`),
    )
    for (const platform of ['android', 'ios']) {
        if (!config.project[platform])
            throw new Error(`The CLI found no project in ${platform}/.`)
        const unlinkedNames = nativePackageNames.filter(
            name => !config.dependencies[name]?.platforms[platform],
        )
        if (unlinkedNames.length > 0)
            throw new Error(
                `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`,
            )
    }
    console.log(`Autolinked ${nativePackageNames.length} packages`)
}

const checkCodegen = (): void => {
    rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true })
    runCli('codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`)
    // RNDatePickerManager lacks getTurboModule:, so React Native rejects it as a provider at launch.
    if (readFileSync(MODULE_PROVIDERS_PATH, 'utf8').includes('RNDatePicker'))
        throw new Error(
            `${MODULE_PROVIDERS_PATH} registers RNDatePicker. Run npx patch-package.`,
        )
    console.log(`Generated the native specs in ${CODEGEN_DIRECTORY}`)
}

checkAutolinking()
checkCodegen()
