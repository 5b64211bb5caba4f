// One lint set-up for every package, with the rules that keep imports going down and colours in tokens.
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
})
const floors = (...names) => names.flatMap((name) => [`@/${name}/*`, `**/../${name}/*`])
const downOnly = 'Imports go down only: app, components, lib, constants.'

export default defineConfig([
  globalIgnores(['**/dist/', '**/.next/', '**/.expo/', '**/*-env.d.ts', '.results/']),
  expo,
  { settings: { react: { version: '19.2' } } },
  {
    files: ['mobile/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
  },
  // tsc and the test runners resolve every import already, and understand the platform twins.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default': 'off' } },
  forbidImports(['mobile/components/**'], floors('app'), downOnly),
  forbidImports(['mobile/lib/**'], floors('app', 'components'), downOnly),
  forbidImports(['mobile/constants/**'], floors('app', 'components', 'lib'), downOnly),
  forbidImports(['core/src/**'], ['node:*', 'react', 'react-*', 'expo*', '@chart-viewer/*'], 'core does no I/O.'),
  {
    files: ['mobile/{app,components,lib}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in constants/.' },
      ],
    },
  },
])
