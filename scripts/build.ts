// Builds the parts named on the command line, or the server and the web app, skipping what is up to date.
import { buildIfChanged, type Step } from './build/step'
import { landStep } from './build/land'
import { phoneStep } from './build/phone'
import { serverSteps } from './build/server'
import { webStep } from './build/web'

const PARTS: Record<string, Step[]> = { server: serverSteps, web: [webStep], phone: [phoneStep], land: [] }

const asked = process.argv.slice(2)
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name))
if (unknown) {
  console.error(`There is no part "${unknown}" to build. Choose from: ${Object.keys(PARTS).join(', ')}.`)
  process.exit(2)
}

// Every other part imports these.
await buildIfChanged(landStep)

const steps = (asked.length > 0 ? asked : ['server', 'web']).flatMap((name) => PARTS[name]!)
const failures = (await Promise.allSettled(steps.map(buildIfChanged))).filter((step) => step.status === 'rejected')
for (const { reason } of failures) console.error(reason instanceof Error ? reason.message : reason)
process.exitCode = failures.length > 0 ? 1 : 0
