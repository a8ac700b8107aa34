/** Each layer of src/ may import only the layers after it. */
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['organisms'],
    ['molecules'],
    ['atoms'],
    ['hooks'],
    ['context'],
    ['store', 'services'],
    ['utils', 'theme'],
    ['domain'],
]
const PROPS_ONLY_DIRECTORIES = ['atoms', 'molecules']
const STATEFUL_DIRECTORIES = ['hooks', 'context', 'store', 'services']
/** The release contains neither. */
const UNSHIPPED_DIRECTORIES = ['dev', 'server']

/** Forbids the packages, and relative imports from the directories. */
const restrictImports = (directories, packages = []) => ({
    'no-restricted-imports': [
        'error',
        {
            paths: packages,
            patterns: [...UNSHIPPED_DIRECTORIES, ...directories].flatMap(
                name => [`./**/${name}/*`, `../**/${name}/*`],
            ),
        },
    ],
})

/** Only index.js imports src/native/. */
const createLayerOverride = (directory, layerIndex) => ({
    files: [`src/**/${directory}/**`],
    rules: restrictImports(
        [
            'native',
            ...LAYERS.slice(0, layerIndex).flat(),
            ...(PROPS_ONLY_DIRECTORIES.includes(directory)
                ? STATEFUL_DIRECTORIES
                : []),
        ],
        directory === 'domain' ? ['react', 'react-native'] : [],
    ),
})

module.exports = {
    root: true,
    extends: ['@react-native', 'prettier'],
    ignorePatterns: ['/server', '/build', '/coverage', 'src/types/api.ts'],
    rules: {
        'sort-imports': ['error', { allowSeparatedGroups: true }],
        'no-shadow': 'off',
    },
    overrides: [
        {
            files: ['*.ts', '*.tsx', '*.mts'],
            parser: '@typescript-eslint/parser',
            plugins: ['@typescript-eslint'],
            rules: {
                '@typescript-eslint/no-shadow': 'error',
                '@typescript-eslint/no-unused-vars': [
                    'error',
                    { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
                ],
            },
        },
        {
            files: [
                'App.tsx',
                'src/**',
                'dev/**',
                'scripts/**',
                'benchmarks/**',
            ],
            rules: {
                '@typescript-eslint/explicit-function-return-type': [
                    'error',
                    { allowExpressions: true },
                ],
            },
        },
        {
            files: ['App.tsx', 'src/types/**'],
            rules: restrictImports(['native']),
        },
        { files: ['src/native/**'], rules: restrictImports([]) },
        ...LAYERS.flatMap((layer, layerIndex) =>
            layer.map(directory => createLayerOverride(directory, layerIndex)),
        ),
    ],
}
