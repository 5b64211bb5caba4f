// The whole test run: lint, types, builds, and every suite. Its last line counts the results.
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
const steps: Step[] = [
  { name: 'lint', command: 'pnpm run lint' },
  { name: 'types', command: 'pnpm run types' },
  { name: 'server and web builds', command: 'pnpm run build' },
  // Hermes' compiler is not built for every machine, and the bundles are only being checked here.
  {
    name: 'iOS and Android bundles',
    command:
      'EXPO_PUBLIC_API_URL=https://charts.example pnpm -C mobile exec expo export -p ios -p android --no-bytecode --output-dir dist/native',
  },
  {
    name: 'app under iOS and Android',
    command: `pnpm -C mobile exec jest --json --outputFile "${appReport}"`,
    report: appReport,
  },
  {
    name: 'rules, server and browser',
    command: `pnpm exec vitest run --reporter=default --reporter=json --outputFile.json="${nodeReport}"`,
    report: nodeReport,
  },
]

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
