process.env.TZ = 'UTC'

/** Packages that ship untranspiled code or ES modules. */
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@shopify',
    '@reduxjs',
    'immer',
    'kdbush',
    'react-redux',
    'standard-navigation',
    'supercluster',
    'uuid',
]

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
    moduleNameMapper: { '\\.ttf$': '<rootDir>/__tests__/support/font-stub.js' },
    testTimeout: 120_000,
}
