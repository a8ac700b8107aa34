import { devDependencies } from '../../package.json'
import { findForbiddenSources } from '../../scripts/forbidden-sources'

const DEV_PACKAGE_NAMES = Object.keys(devDependencies)

it.each([
    'dev/stand-ins/plain-map.tsx',
    'server/src/rules/limits.ts',
    'server/node_modules/pg/lib/index.js',
    'test-data/factories.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/@pkmn/dex/build/index.js',
    'node_modules/axios/node_modules/react-dom/index.js',
])('rejects %s', sourcePath => {
    expect(findForbiddenSources([sourcePath], DEV_PACKAGE_NAMES)).toEqual([
        sourcePath,
    ])
})

it.each([
    'index.js',
    'src/domain/data/species.json',
    'node_modules/react-native/index.js',
    'node_modules/@babel/runtime/helpers/extends.js',
])('accepts %s', sourcePath => {
    expect(findForbiddenSources([sourcePath], DEV_PACKAGE_NAMES)).toEqual([])
})
