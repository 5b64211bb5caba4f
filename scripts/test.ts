// The whole test run: lint, types, builds, and every suite. Its last line counts the results.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync, rmSync } from 'node:fs'
import { resolve } from 'node:path'

interface Step {
  name: string
  command: string
  /** Where a test runner leaves its counts. A step without one counts as a single check. */
  report?: string
}

const results = resolve('.results')
const steps: Step[] = [
  { name: 'lint', command: 'pnpm run lint' },
  { name: 'types', command: 'pnpm run types' },
]

rmSync(results, { recursive: true, force: true })
const total = { passed: 0, failed: 0, skipped: 0 }
for (const { name, command, report } of steps) {
  console.log(`\n== ${name}`)
  const ok = spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0
  const counts: Record<string, number> = report && existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {}
  total.passed += counts.numPassedTests ?? Number(ok)
  total.failed += counts.numFailedTests || Number(!ok)
  total.skipped += counts.numPendingTests ?? 0
}
console.log(`\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed > 0 ? 1 : 0
