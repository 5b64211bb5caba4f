// Builds the parts named on the command line, or all of them, skipping what is up to date.
import { buildIfChanged, type Step } from './build/step'
import { serverSteps } from './build/server'
import { webStep } from './build/web'

const PARTS: Record<string, Step[]> = { server: serverSteps, web: [webStep] }

const asked = process.argv.slice(2)
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name))
if (unknown) {
  console.error(`There is no part "${unknown}" to build. Choose from: ${Object.keys(PARTS).join(', ')}.`)
  process.exit(2)
}

const steps = (asked.length > 0 ? asked : Object.keys(PARTS)).flatMap((name) => PARTS[name]!)
const failures = (await Promise.allSettled(steps.map(buildIfChanged))).filter((step) => step.status === 'rejected')
for (const { reason } of failures) console.error(reason instanceof Error ? reason.message : reason)
process.exitCode = failures.length > 0 ? 1 : 0
