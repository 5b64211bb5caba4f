// The report and draft stores, driven at random from two tabs through failed reads and writes, full disks and kills.
import { randomUUID } from 'node:crypto'

import { DAY } from '@chart-viewer/core'
import { pathsOf } from '@chart-viewer/core/reportRecord'
import * as fc from 'fast-check'

import { createBrowser } from './support/tabs'

const TIME = '2026-01-21T00:00:00.000Z'
const issue = { issueTimeUtc: TIME, publishedAt: TIME, revision: 'a1' }
const base = { chartDefId: 'asas', issue, width: 100, height: 100, localUri: 'charts/asas.png' }
const SCENE = { base, layer: null, opacity: 50, swapped: false, demo: false }

const WEIGHTS = { open: 6, draw: 14, keep: 6, save: 5, undo: 1, leave: 2, discard: 1, rename: 1, delete: 1 }
const TROUBLES = { follow: 3, failReads: 1, failWrites: 1, failRemoves: 1, fillDisk: 1, mend: 3, kill: 2, wait: 1 }
const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries({ ...WEIGHTS, ...TROUBLES }).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  tab: fc.nat(1),
  number: fc.nat(12),
  /** Whether the next step waits for this one. */
  isAwaited: fc.boolean(),
})
const delays = fc.array(fc.nat(40), { minLength: 7, maxLength: 7 })

/** A stroke is known by its one point. */
const idsOf = (strokes) => strokes.map(({ points }) => points[0][0])
const idle = () => new Promise(setImmediate)

test('no stroke that was kept or saved is lost, none is doubled, and every record has its files', async () => {
  let now = Date.parse(TIME)
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => ++now)
  const reached = { saved: 0, kept: 0, sharedByTabs: 0 }

  const scenario = fc.asyncProperty(delays, fc.array(step, { minLength: 40, maxLength: 80 }), async (waits, steps) => {
    const browser = createBrowser(waits)
    browser.files.set(base.localUri, Uint8Array.of(1))
    const tabs = [await browser.openTab(), await browser.openTab()]
    const [acknowledged, givenUp] = [new Set(), new Set()]
    const addTo = (set, strokes) => idsOf(strokes).forEach((id) => set.add(id))
    const strokesAt = (path) => JSON.parse(Buffer.from(browser.files.get(path)).toString())
    const storedUnder = (key) => JSON.parse(browser.entries.get(key) ?? '{}').data
    let drawn = 0

    /** As Annotate, Edit and Resume do. */
    async function open(tab, number) {
      const { drafts, livingReports, createDraft, basisIn, sceneOf, readStrokes, openEditor } = tab.app
      const known = [...Object.values(drafts.getState()), ...livingReports()]
      const { id = randomUUID() } = known[number % (known.length + 1)] ?? {}
      const report = livingReports().find((one) => one.id === id)
      if (report) {
        const { title, note, createdAt } = report
        await createDraft(
          { id, title, note, createdAt, ...basisIn(report) },
          sceneOf(report),
          await readStrokes(report.strokesUri),
        )
      } else if (!drafts.getState()[id]) await createDraft({ id, title: 'Front', note: '', basedOn: null }, SCENE, [])
      tab.editor = await openEditor(drafts.getState()[id])
      if (tabs[0].editor?.draft.id === tabs[1].editor?.draft.id) reached.sharedByTabs++
    }

    async function act(tab, action, number) {
      const { editor, app } = tab
      const shown = editor?.getState().strokes
      const report = app.livingReports()[number % app.livingReports().length]
      if (action === 'follow') await app.catchUpWithOtherTabs().then(editor?.refresh)
      if (action === 'rename' && report) await app.renameReport(report.id, `Title ${number}`)
      if (action === 'delete' && report) {
        for (const kind of ['report', 'draft']) {
          const record = storedUnder(`wcv/${kind}/${report.id}`)
          if (record && !record.deleted) addTo(givenUp, strokesAt(record.strokesUri))
        }
        await app.askToDelete(report)
      }
      if (!editor) return action === 'open' || action === 'draw' ? open(tab, number) : undefined
      if (action === 'draw') editor.add({ color: 'red', width: 2, tool: 'pen', points: [[++drawn / 1000, 0]] })
      if (action === 'undo') {
        addTo(givenUp, shown.slice(-1))
        editor.undo()
      }
      if (action === 'keep' && (await editor.flush())) {
        addTo(acknowledged, shown)
        reached.kept++
      }
      if (action === 'save' && 'report' in (await editor.save())) {
        addTo(acknowledged, shown)
        reached.saved++
        tab.editor = undefined
      }
      if (action === 'discard' || action === 'leave') {
        if (action === 'discard') addTo(givenUp, shown)
        if (action === 'discard' || !editor.getState().isUnsaved) await editor.close()
        tab.editor = undefined
      }
    }

    for (const { action, tab: index, number, isAwaited } of steps) {
      // One user does one thing at a time in a tab, and deletes only what has come to rest.
      if (tabs[index].isBusy || action === 'delete' || action === 'wait') await idle()
      if (tabs[index].isDead) tabs[index] = await browser.openTab()
      const tab = tabs[index]
      if (action === 'failReads') browser.failing.read = number
      if (action === 'failWrites') browser.failing.write = number % 3
      if (action === 'failRemoves') browser.failing.remove = number
      if (action === 'fillDisk') browser.failing.write = Infinity
      if (action === 'mend') browser.failing = { read: 0, write: 0, remove: 0 }
      if (action === 'kill') tab.stepsLeft = number
      if (action === 'wait') now += 2 * DAY
      tab.isBusy = true
      act(tab, action, number)
        .catch(() => undefined)
        .finally(() => (tab.isBusy = false))
      if (isAwaited || action === 'delete') await idle()
      else for (let wait = number * 10; wait > 0; wait--) await null
    }

    await idle()
    for (const tab of tabs) tab.kill()
    browser.failing = { read: 0, write: 0, remove: 0 }
    now += 2 * DAY
    const { app } = await browser.openTab()
    await idle()
    const records = [...app.livingReports(), ...app.unsavedDrafts()]
    const named = records.flatMap(pathsOf)
    expect(named.filter((path) => !browser.files.has(path))).toEqual([])
    const drawings = records.map(({ strokesUri }) => idsOf(strokesAt(strokesUri)))
    expect(drawings).toEqual(drawings.map((ids) => [...new Set(ids)]))
    expect([...acknowledged].filter((id) => !givenUp.has(id) && !drawings.flat().includes(id))).toEqual([])
    expect(app.storageTrouble.getState().damaged).toBe(0)
  })
  await fc.assert(scenario, { seed: 20260121, numRuns: Number(process.env.STORE_RUNS ?? 60), endOnFailure: true })
  clock.mockRestore()
  expect(Math.min(...Object.values(reached))).toBeGreaterThan(20)
}, 600_000)
