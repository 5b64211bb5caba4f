// The iOS and Android bundles as a release has them, except unminified, so that a fault can be read.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { APP_INPUTS, EXPO_ENV, ROOT, runTool, type Step } from './step'

const PHONE_BUNDLES = join(ROOT, 'mobile', 'dist', 'native')

/** The path of a platform's bundle, in this checkout's export or in another's. */
export function bundleOf(platform: 'ios' | 'android', exported = PHONE_BUNDLES): string {
  const folder = join(exported, '_expo', 'static', 'js', platform)
  return join(folder, readdirSync(folder)[0]!)
}

// Hermes' compiler is not built for every machine, so a test of its own runs it.
const EXPORT = ['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--no-minify', '--output-dir', PHONE_BUNDLES]

export const phoneStep: Step = {
  name: 'phone bundles',
  inputs: [...APP_INPUTS, 'scripts/build/phone.ts'],
  output: join(PHONE_BUNDLES, 'metadata.json'),
  build: () => runTool('mobile', 'expo', EXPORT, { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://charts.example' }),
}
