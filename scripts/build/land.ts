// The land shapes, which the app, the server and the tests all import. An install makes them too.
import { join } from 'node:path'

import { ROOT, runTool, type Step } from './step'

export const landStep: Step = {
  name: 'land shapes',
  inputs: ['scripts/land.ts', 'core/src/{frames,landKey}.ts', 'core/src/catalogue', 'pnpm-lock.yaml'],
  output: join(ROOT, 'core', 'src', 'land.generated.json'),
  build: () => runTool('.', 'tsx', ['scripts/land.ts'], {}),
}
