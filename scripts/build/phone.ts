// The iOS and Android bundles as a release has them, except unminified, so that a fault can be read.
import { join } from 'node:path'

import { APP_INPUTS, EXPO_ENV, ROOT, runTool, type Step } from './step'

export const PHONE_BUNDLES = join(ROOT, 'mobile', 'dist', 'native')

// Hermes' compiler is not built for every machine, so a test of its own runs it.
const EXPORT = ['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--no-minify', '--output-dir', PHONE_BUNDLES]

export const phoneStep: Step = {
  name: 'phone bundles',
  inputs: [...APP_INPUTS, 'scripts/build/phone.ts'],
  output: join(PHONE_BUNDLES, 'metadata.json'),
  build: () => runTool('mobile', 'expo', EXPORT, { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://charts.example' }),
}
