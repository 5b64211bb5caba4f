// Starts a phone's bundle in a process of its own, where any uncaught error fails it, and prints what it drew.
import { DAY } from '@chart-viewer/core'
import type { DeviceState } from '@chart-viewer/stand-ins/device'
import { createFakeApi, labelOf } from '@chart-viewer/stand-ins/fake-api'
import { setTimeout as sleep } from 'node:timers/promises'

import type { Platform } from './device/host'
import { startPhone } from './device/phone'
import { fillCache, storageWith } from './device/storage'

export interface Boot {
  bundle: string
  platform: Platform
  /** Its pins start with a full cache, a day old. */
  state: DeviceState
  /** The testID that shows that the app has started. */
  awaited: string
  /** A pin to open, once the fake API's latest issue of it is on its tile. Without one the phone is offline. */
  opens?: string
}

/** What runs just after the first frame can fail too. */
const SETTLING_MS = 1000

function fail(error: unknown): never {
  console.error((error as Error | undefined)?.stack ?? error)
  process.exit(1)
}
process.on('uncaughtException', fail).on('unhandledRejection', fail)

const { bundle, platform, state, awaited, opens }: Boot = JSON.parse(process.argv[2]!)
const storage = storageWith(state)
await fillCache(storage, state.pins ?? [], Date.now() - DAY)
const api = createFakeApi()
const phone = startPhone({ bundle, platform, storage, fail, server: opens ? api.handle : undefined })
const labels = (): string[] => phone.pictures().flatMap((picture) => labelOf(picture) ?? [])
process.on('SIGTERM', () => fail(`It drew only: ${phone.testIds()} ${labels()}`))
void phone.until(() => phone.testIds().includes('fault')).then(() => fail('A screen failed to draw.'))

await phone.until(() => phone.testIds().includes(awaited))
if (opens) {
  const { issueTimeUtc, revision } = api.issuesOf(opens)[0]!
  const sheets = (): number => labels().filter((label) => label === `${opens} ${issueTimeUtc} ${revision} full`).length
  // The tile's crop is made from the sheet, and so has its label.
  await phone.until(() => sheets() === 1)
  await phone.press(`pin-tile-${opens}`)
  await phone.layOut('zoom-pane')
  await phone.until(() => sheets() > 1)
}
await sleep(SETTLING_MS)
process.stdout.write(JSON.stringify({ testIds: phone.testIds(), pictures: labels() }), () => process.exit(0))
