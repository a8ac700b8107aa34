import { defineConfig } from 'eslint/config'
import js from '@eslint/js'
import typescript from 'typescript-eslint'

const restrictImports = (regex, message) => ({
    'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
})

export default defineConfig(
    { ignores: ['dist'] },
    js.configs.recommended,
    typescript.configs.recommended,
    {
        rules: {
            'sort-imports': ['error', { allowSeparatedGroups: true }],
            '@typescript-eslint/no-shadow': 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true },
            ],
        },
    },
    {
        files: ['src/**', 'dev/**', 'benchmarks/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/**'],
        rules: restrictImports('/dev/', 'src/ must not import dev/.'),
    },
    {
        files: ['src/rules/**'],
        rules: restrictImports(
            '^(?!\\./)',
            'rules/ must import only from rules/.',
        ),
    },
)
