// The whole test run, or with --quick only lint, types and the tests that need no build. Its last line counts the results.
import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { resolve } from 'node:path'

interface Step {
  name: string
  command: string
  /** Where a test runner leaves its counts. A step without one counts as a single check. */
  report?: string
}

const results = resolve('.results')
const appReport = resolve(results, 'app.json')
const nodeReport = resolve(results, 'node.json')
const jest = (only = ''): string => `pnpm -C mobile exec jest ${only} --json --outputFile "${appReport}"`
const vitest = (only = ''): string =>
  `pnpm exec vitest run ${only} --reporter=default --reporter=json --outputFile.json="${nodeReport}"`

const WHOLE: Step[] = [
  { name: 'land shapes', command: 'pnpm run build land' },
  { name: 'lint', command: 'pnpm run lint' },
  { name: 'types', command: 'pnpm run types' },
  { name: 'server, web and phone builds', command: 'pnpm run build server web phone' },
  { name: 'app under iOS and Android', command: jest(), report: appReport },
  { name: 'rules, server, browser and phone bundles', command: vitest(), report: nodeReport },
]
const QUICK: Step[] = [
  { name: 'land shapes', command: 'pnpm run build land' },
  { name: 'lint', command: 'pnpm run lint --cache --cache-location node_modules/.cache/eslint/' },
  { name: 'types', command: 'pnpm run types' },
  // The app's tests that draw nothing end in .ts.
  { name: 'app rules', command: jest('--selectProjects ios --testPathPattern "test.ts$"'), report: appReport },
  { name: 'rules', command: vitest('core/ e2e/phone/worklets'), report: nodeReport },
]
const steps = process.argv.includes('--quick') ? QUICK : WHOLE

rmSync(results, { recursive: true, force: true })
mkdirSync(results)
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' })
const total = { passed: 0, failed: 0, skipped: 0 }
for (const { name, command, report } of steps) {
  console.log(`\n== ${name}`)
  const ok = spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0
  const counts: Record<string, number> = report && existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {}
  total.passed += counts.numPassedTests ?? Number(ok)
  total.failed += counts.numFailedTests || Number(!ok)
  total.skipped += counts.numPendingTests ?? 0
}
if (total.skipped > 0) console.log(`\n${total.skipped} tests were skipped.`)
console.log(`\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed > 0 ? 1 : 0
