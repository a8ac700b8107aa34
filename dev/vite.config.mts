import { type Plugin, defineConfig } from 'vite'
import { basemapPlugin } from './preview/map/basemap-plugin.mts'
import { transformAsync } from '@babel/core'

/** React Native libraries ship JSX in .js files, and their browser variants as .web.* files. */
const extensions = [
    '.web.tsx',
    '.web.ts',
    '.web.js',
    '.tsx',
    '.ts',
    '.mjs',
    '.js',
    '.json',
]
const moduleTypes = {
    '.js': 'jsx',
    '.ttf': 'dataurl',
    '.png': 'dataurl',
} as const

/** Reanimated's animations do not run unless this Babel plugin has processed their callers. */
const workletsPlugin: Plugin = {
    name: 'worklets',
    transform: {
        filter: {
            id: /node_modules\/react-native-(actions-sheet|reanimated|worklets)\/.*\.js$/,
            code: /useAnimated|runOnUI|withTiming|['"]worklet['"]/,
        },
        handler: async (code, filename) => {
            const result = await transformAsync(code, {
                filename,
                configFile: false,
                parserOpts: { plugins: ['jsx'] },
                plugins: ['react-native-worklets/plugin'],
            })
            return { code: result?.code ?? code, map: null }
        },
    },
}

export default defineConfig(({ mode }) => {
    const define = {
        global: 'globalThis',
        __DEV__: JSON.stringify(mode === 'development'),
    }
    return {
        root: import.meta.dirname,
        cacheDir: '../node_modules/.vite',
        clearScreen: false,
        define,
        resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
        plugins: [basemapPlugin, { ...workletsPlugin, apply: 'build' }],
        optimizeDeps: {
            rolldownOptions: {
                resolve: { extensions },
                moduleTypes,
                transform: { define },
                plugins: [workletsPlugin],
            },
        },
        build: {
            outDir: '../build/preview',
            emptyOutDir: true,
            chunkSizeWarningLimit: 5000,
            rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
        },
        server: { port: 5173, strictPort: true },
    }
})
