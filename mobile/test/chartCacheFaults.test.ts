// The chart cache, driven at random from two tabs through failed reads and writes, full disks and kills.
/* eslint-disable @typescript-eslint/no-require-imports -- each tab loads modules of its own */
import { HOUR, toIso } from '@chart-viewer/core'
import * as fc from 'fast-check'

import { createBrowser } from './support/tabs'

const PINS = ['asas', 'fsas24', 'aupq35']
const CHART_IDS = [...PINS, 'spas']
const BYTES = 100

const WEIGHTS = { store: 14, correct: 2, open: 3, follow: 2, launch: 2, kill: 3 }
const TROUBLES = { failReads: 2, failWrites: 2, failRemoves: 1, setQuota: 2, mend: 2 }
const step = fc.record({
  action: fc.constantFrom(...Object.entries({ ...WEIGHTS, ...TROUBLES }).flatMap(([name, n]) => Array(n).fill(name))),
  tab: fc.nat(1),
  number: fc.nat(11),
  /** Whether the next step waits for this one. */
  isAwaited: fc.boolean(),
})
const delays = fc.array(fc.nat(40), { minLength: 7, maxLength: 7 })
const idle = () => new Promise(setImmediate)

async function launch() {
  const app = {
    ...require('@/lib/storage/disk'),
    ...require('@/lib/charts/cacheIndex'),
    ...require('@/lib/charts/imageCache'),
  }
  await app.loadStorage()
  app.keepNewestOf(() => PINS)
  app.repairCache().catch(() => undefined)
  return app
}

function pictureOf(chartDefId, hour, revision) {
  const time = toIso(hour * HOUR)
  const localUri = `charts/${chartDefId}_${hour}_${revision}.png`
  const issue = { issueTimeUtc: time, publishedAt: time, revision }
  const image = { chartDefId, issue, size: 'full', localUri, fetchedAt: time, bytes: BYTES, width: 1, height: 1 }
  return [{ ...image, demo: false }, Buffer.from(localUri.padEnd(BYTES))]
}

test('a pin never loses the newest sheet that it was told is saved, and every entry opens as its own picture', async () => {
  const reached = { saved: 0, madeRoom: 0, diskFull: 0, storage: 0 }

  const scenario = fc.asyncProperty(delays, fc.array(step, { minLength: 40, maxLength: 80 }), async (waits, steps) => {
    const browser = createBrowser(waits, launch)
    const tabs = [await browser.openTab(), await browser.openTab()]
    const hours = Object.fromEntries(CHART_IDS.map((id) => [id, 1]))
    const acknowledged = {}
    let revisions = 0
    const storedOf = (id) => JSON.parse(browser.entries.get(`wcv/cache/${id}`) ?? '{"data":[]}').data

    async function store(app, id) {
      const [image, bytes] = pictureOf(id, hours[id], `r${++revisions}`)
      const wasFull = (browser.files.size + 1) * BYTES > browser.quota
      try {
        await app.storeImage(image, bytes)
        acknowledged[id] = [acknowledged[id] ?? '', image.issue.issueTimeUtc].sort()[1]
        reached[wasFull ? 'madeRoom' : 'saved']++
      } catch ({ kind }) {
        reached[kind]++
      }
    }

    async function act(index, action, number) {
      const tab = tabs[index]
      const id = CHART_IDS[number % CHART_IDS.length]
      if (action === 'store') hours[id]++
      if (action === 'store' || action === 'correct') await store(tab.app, id)
      // As a view does when its picture would not load.
      if (action === 'open') await tab.app.forgetIfMissing(tab.app.imagesOf(id)[0]?.localUri)
      if (action === 'follow') await tab.app.catchUpWithOtherTabs()
      if (action === 'kill') tab.stepsLeft = number
      if (action === 'failReads') browser.failing.read = number
      if (action === 'failWrites') browser.failing.write = number % 4
      if (action === 'failRemoves') browser.failing.remove = number
      if (action === 'setQuota') browser.quota = number * BYTES
      if (action === 'mend') Object.assign(browser, { quota: Infinity, failing: { read: 0, write: 0, remove: 0 } })
    }

    function check() {
      for (const id of CHART_IDS)
        for (const { localUri } of storedOf(id)) expect(String(browser.files.get(localUri)).trim()).toBe(localUri)
      for (const id of PINS.filter((pin) => acknowledged[pin]))
        expect(storedOf(id).some(({ issue }) => issue.issueTimeUtc >= acknowledged[id])).toBe(true)
    }

    for (const { action, tab, number, isAwaited } of steps) {
      if (action === 'launch') tabs[tab].kill()
      if (tabs[tab].isDead) tabs[tab] = await browser.openTab()
      act(tab, action, number).catch(() => undefined)
      if (isAwaited) await idle()
      check()
    }
    await idle()
    await act(0, 'mend', 0)
    await browser.openTab()
    await idle()
    check()
    const named = CHART_IDS.flatMap(storedOf).map(({ localUri }) => localUri)
    expect([...browser.files.keys()].sort()).toEqual(named.sort())
  })

  await fc.assert(scenario, { seed: 24, numRuns: 60 })
  for (const count of Object.values(reached)) expect(count).toBeGreaterThan(10)
})
