// One lint set-up for every package, with the rules that keep imports going down and colours in tokens.
import { readdirSync } from 'node:fs'

import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
})
const inFolders = (...names) => names.flatMap((name) => [`@/${name}/*`, `**/../${name}/*`])
const downOnly = 'Imports go down only: app, components, lib, constants.'

// From the top. A folder imports only from the lines under its own, so folders cannot form a cycle.
const LIB_FLOORS = [
  ['shell'],
  ['export', 'sync'],
  ['ink'],
  ['reports', 'overlay', 'compare', 'split'],
  ['viewer'],
  ['home'],
  ['catalogue'],
  ['offline'],
  ['pins', 'weather'],
  ['plan'],
  ['charts'],
  ['api'],
  ['i18n', 'feedback'],
  ['storage'],
  ['platform'],
]
const COMPONENT_FLOORS = [
  ['home', 'reports', 'settings', 'overlay', 'compare', 'split', 'weather'],
  ['sets'],
  ['catalogue', 'export', 'sync', 'offline'],
  ['ink'],
  ['viewer'],
  ['plan'],
  ['guide'],
  ['shell'],
  ['pins'],
  ['ui'],
]

/** A folder that has no floor can be imported by none of its neighbours, and can import none. */
function floorRules(parent, floors, above) {
  const folders = readdirSync(new URL(`mobile/${parent}`, import.meta.url))
  return folders.map((folder) => {
    const floor = floors.findIndex((names) => names.includes(folder))
    const allowed = [folder, ...(floor < 0 ? [] : floors.slice(floor + 1).flat())]
    const refused = folders.filter((name) => !allowed.includes(name))
    const group = [...inFolders(...above), ...refused.flatMap((name) => [`@/${parent}/${name}/*`, `../${name}/*`])]
    return forbidImports([`mobile/${parent}/${folder}/**`], group, 'Imports go down only: see eslint.config.js.')
  })
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.next/', '**/.expo/', '**/*-env.d.ts', '.results/', 'mobile/{public,ios,android}/']),
  expo,
  { settings: { react: { version: '19.2' } } },
  {
    files: ['mobile/test/**', 'mobile/*.config.js', 'mobile/plugins/**'],
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
  },
  // tsc and the test runners resolve every import already, and understand the platform twins.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default': 'off' } },
  floorRules('components', COMPONENT_FLOORS, ['app']),
  floorRules('lib', LIB_FLOORS, ['app', 'components']),
  forbidImports(['mobile/constants/**'], inFolders('app', 'components', 'lib'), downOnly),
  forbidImports(['core/src/**'], ['node:*', 'react', 'react-*', 'expo*', '@chart-viewer/*'], 'core does no I/O.'),
  {
    files: ['mobile/{app,components,lib}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in constants/.' },
        {
          selector:
            "ImportDeclaration[source.value='react-native'] > ImportSpecifier[local.name=/^(Pressable$|Touchable)/]",
          message: 'Use components/ui/Pressable, which ignores the second tap of a double tap.',
        },
        {
          selector:
            ":function[id.name=/^(use)?[A-Z]/] :not(ExpressionStatement) > UpdateExpression[prefix=false][argument.type='MemberExpression']",
          message: 'React Compiler makes `a.b++` yield the new value. Increment in a statement of its own.',
        },
      ],
    },
  },
])
