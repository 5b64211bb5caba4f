import { toIso } from '@chart-viewer/core'
import { createFakeApi, labelOf } from '@chart-viewer/stand-ins/fake-api'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { createDevice, newKey, strokesFile, type TestDevice } from '../support/syncDevice'

const device = fc.nat(2)
const change = fc.record({ device, which: fc.nat(20) })
const action = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constant('create'), device }) },
  { weight: 8, arbitrary: change.map((one) => ({ type: 'edit', ...one })) },
  { weight: 4, arbitrary: change.map((one) => ({ type: 'rename', ...one })) },
  { weight: 2, arbitrary: change.map((one) => ({ type: 'delete', ...one })) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('sync'), device }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('kill', 'editMidSync'), device, step: fc.nat(30) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('syncTogether') }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('outage'),
      device,
      fault: fc.constantFrom('unreachable', 'lostReply', 'html', 'halfPng', 401, 403),
      match: fc.constantFrom('', 'PUT /reports', 'GET /reports/', 'DELETE', /PUT \/reports\/[^/]+$/),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('backUp', 'restore', 'erase'), device }) },
)
const YEAR = 365 * 24 * 3600_000
const skews = fc.array(fc.integer({ min: -YEAR, max: YEAR }), { minLength: 3, maxLength: 3 })

const viewOf = (one: TestDevice) =>
  Object.fromEntries(one.live().map(({ id, title, note, updatedAt }) => [id, { title, note, updatedAt }]))

test('random edits, renames, deletions, outages, kills, restores and skewed clocks converge and lose no edit', async () => {
  const scenario = fc.asyncProperty(
    skews,
    fc.array(action, { minLength: 10, maxLength: 50 }),
    async (skew, actions) => {
      const fake = createFakeApi()
      Object.assign(fake.syncLimits, { pageSize: 3, guessesPerInstall: Infinity })
      const key = newKey()
      const devices = skew.map(() => createDevice({ baseURL: '/api', adapter: fake.adapter }, key))
      // Each edit adds a word of its own to the note, and each rename a letter to the title. A word may vanish only with a report that a user deleted.
      const mustSurvive = new Set<string>()
      let [ticks, restore] = [0, fake.backUp()]

      const pick = (index: number, which: number) => devices[index].live()[which % devices[index].live().length]
      function edit(index: number, report?: { id: string; note: string }) {
        const word = `w${++ticks}`
        const updatedAt = toIso(Date.parse('2026-06-01') + skew[index] + ticks)
        devices[index].save({
          ...(report && { id: report.id }),
          note: `${report?.note ?? ''} ${word}`.trim(),
          updatedAt,
        })
        mustSurvive.add(word)
      }
      const trySync = (one: TestDevice) => one.sync().catch(() => undefined)

      for (const step of actions as any[]) {
        const one = devices[step.device]
        if (step.type === 'create') edit(step.device)
        if (step.type === 'edit') edit(step.device, pick(step.device, step.which))
        if (step.type === 'rename' && one.live().length > 0) {
          const report = pick(step.device, step.which)
          const letter = String.fromCodePoint(0x4e00 + ++ticks)
          const updatedAt = toIso(Date.parse(report.updatedAt) + 1)
          one.reports[report.id] = {
            ...report,
            title: (letter + report.title).slice(0, 60),
            updatedAt,
            syncState: 'local',
          }
          mustSurvive.add(letter)
        }
        if (step.type === 'delete' && one.live().length > 0) {
          const { id, note, title } = pick(step.device, step.which)
          for (const word of [...note.split(' '), ...title]) mustSurvive.delete(word)
          one.remove(id)
        }
        if (step.type === 'sync') expect(await one.sync()).toEqual({ failures: new Map(), isAtRest: true })
        if (step.type === 'syncTogether') await Promise.all(devices.map((each) => each.sync()))
        if (step.type === 'kill' || step.type === 'editMidSync') {
          let steps = 0
          one.beforeStep = () => {
            if (step.type === 'kill' && steps >= step.step) throw new Error('killed')
            if (steps++ === step.step) edit(step.device, pick(step.device, step.step))
          }
          await trySync(one)
          one.beforeStep = () => undefined
        }
        if (step.type === 'outage') {
          fake.setFault(step.fault, step.match)
          await trySync(one)
          fake.setFault(null)
        }
        if (step.type === 'backUp') restore = fake.backUp()
        if (step.type === 'restore') restore()
        if (step.type === 'erase') await one.cloud.erase()
      }

      for (let lap = 0; lap < 3; lap++) for (const one of devices) await one.sync()
      const newcomer = createDevice({ baseURL: '/api', adapter: fake.adapter }, key)
      await newcomer.sync()
      for (const one of devices) {
        expect(viewOf(one)).toEqual(viewOf(newcomer))
        for (const { note, renderUri, strokesUri, baseUri, syncState } of one.live()) {
          expect([labelOf(one.disk.get(renderUri)!), labelOf(one.disk.get(baseUri)!)]).toEqual([note, 'base'])
          expect(Buffer.compare(one.disk.get(strokesUri)!, strokesFile(note.length + 1))).toBe(0)
          expect(['synced', 'conflict']).toContain(syncState)
        }
      }
      const words = newcomer.live().flatMap(({ note, title }) => [...note.split(' '), ...title])
      expect([...mustSurvive].filter((word) => !words.includes(word))).toEqual([])
    },
  )
  await fc.assert(scenario, { seed: 20260121, numRuns: Number(process.env.SYNC_RUNS ?? 60), endOnFailure: true })
}, 600_000)
