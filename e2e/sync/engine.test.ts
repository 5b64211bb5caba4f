import { characterCount } from '@chart-viewer/core'
import { troubleOf } from '@chart-viewer/core/syncEngine/trouble'
import { createFakeApi, labelOf } from '@chart-viewer/stand-ins/fake-api'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { createDevice, newKey, picture, type TestDevice } from '../support/syncDevice'

async function twoDevices(title = 'Front') {
  const fake = createFakeApi()
  const key = newKey()
  const [a, b] = [0, 1].map(() => createDevice({ baseURL: '/api', adapter: fake.adapter }, key))
  const id = a.save({ title, note: 'first' })
  const settle = async () => {
    for (const one of [a, b, a]) await one.sync()
  }
  await settle()
  fake.calls.length = 0
  return { fake, a, b, id, settle }
}
const shown = (one: TestDevice) =>
  one
    .live()
    .map(({ title, note }) => `${title}: ${note}`)
    .sort()

test.each([
  ['the first to sync', '2026-02-02T00:00:00.000Z', ['Front (conflict copy): b', 'Front: a']],
  ['the second to sync', '2026-02-04T00:00:00.000Z', ['Front (conflict copy): a', 'Front: b']],
])('the newer of two edits wins when it is %s, and the other is one copy', async (_, updatedAt, expected) => {
  const { a, b, id, settle } = await twoDevices()
  a.save({ id, note: 'a', updatedAt: '2026-02-03T00:00:00.000Z' })
  b.save({ id, note: 'b', updatedAt })
  await settle()
  expect([shown(a), shown(b)]).toEqual([expected, expected])
  expect([a.disk.size, b.disk.size]).toEqual([8, 8])
})

test("a conflict copy's title is cut to fit, between characters", async () => {
  const { a, b, id, settle } = await twoDevices('🌀'.repeat(60))
  for (const one of [a, b]) one.save({ id, note: one === a ? 'a' : 'b' })
  await settle()
  const { title } = a.live().find((report) => report.id !== id)!
  expect([title, characterCount(title)]).toEqual([`${'🌀'.repeat(44)} (conflict copy)`, 60])
})

test('edits in turn make no copy, though a clock is a year behind and a reply is lost', async () => {
  const { fake, a, b, id, settle } = await twoDevices()
  b.save({ id, note: 'second', updatedAt: '2020-01-01T00:00:00.000Z' })
  fake.setFault('lostReply', /PUT \/reports\/[^/]+$/)
  await expect(b.sync()).rejects.toMatchObject({ code: 'unreachable' })
  fake.setFault('unreachable')
  for (let edit = 0; edit < 150; edit++) {
    b.save({ id, note: `edit ${edit}`, updatedAt: '2020-01-01T00:00:00.000Z' })
    await b.sync().catch(() => undefined)
  }
  expect(b.reports[id].syncState).toBe('pending')
  fake.setFault(null)
  await settle()
  expect(shown(a)).toEqual(['Front: edit 149'])
})

test('an edit outlives a deletion made elsewhere, and a plain deletion spreads', async () => {
  const { a, b, id, settle } = await twoDevices()
  a.remove(id)
  b.save({ id, note: 'kept' })
  await settle()
  expect(shown(a)).toEqual(['Front: kept'])
  a.remove(id)
  await settle()
  expect([shown(b), b.disk.size]).toEqual([[], 0])
})

const rename = (one: TestDevice, id: string, changes: object) =>
  (one.reports[id] = { ...one.reports[id], ...changes, updatedAt: '2026-03-01T00:00:00.000Z', syncState: 'local' })

test.each([
  ['first', [0, 1]],
  ['second', [1, 0]],
])('edits of different things are merged, when the ink syncs %s', async (_, order) => {
  const { a, b, id, settle } = await twoDevices()
  a.save({ id, note: 'drawn' })
  rename(b, id, { title: 'Renamed', tags: ['later'] })
  for (const index of order) await [a, b][index].sync()
  await settle()
  for (const one of [a, b]) {
    expect(one.live()).toMatchObject([{ title: 'Renamed', note: 'drawn', tags: ['later'], syncState: 'synced' }])
    expect([labelOf(one.disk.get(one.reports[id].renderUri)!), one.disk.size]).toEqual(['drawn', 4])
  }
})

test('a merge starts from the revision that was sent, though its reply was lost', async () => {
  const { fake, a, b, id, settle } = await twoDevices()
  rename(a, id, { title: 'Other' })
  fake.setFault('lostReply', /PUT \/reports\/[^/]+$/)
  await a.sync().catch(() => undefined)
  fake.setFault(null)
  await b.sync()
  rename(b, id, { title: 'Front' })
  await b.sync()
  a.save({ id, note: 'drawn' })
  await settle()
  expect(shown(b)).toEqual(['Front: drawn'])
})

test('a ledger from an earlier release, which has no bases, merges after one round', async () => {
  const { a, b, id, settle } = await twoDevices()
  await a.ledger.put(id, { ...a.ledger.getState()[id], bases: undefined })
  await a.sync()
  rename(b, id, { title: 'Renamed' })
  await b.sync()
  a.save({ id, note: 'drawn' })
  await settle()
  expect(shown(b)).toEqual(['Renamed: drawn'])
})

test('a rename sends one record and no file, and an idle round makes one call', async () => {
  const { fake, a, id, settle } = await twoDevices()
  await a.sync()
  expect(fake.calls).toHaveLength(1)
  a.reports[id] = { ...a.reports[id], title: 'Renamed', syncState: 'local' }
  await settle()
  expect(fake.calls.filter(({ path }) => path !== '/reports').map(({ path }) => path)).toEqual([`/reports/${id}`])
})

test('a report is not replaced while it is being drawn on', async () => {
  const { a, b, id, settle } = await twoDevices()
  b.editing.add(id)
  a.save({ id, note: 'a' })
  await settle()
  b.save({ id, note: 'b', updatedAt: '2099-01-01T00:00:00.000Z' })
  b.editing.delete(id)
  await settle()
  expect(shown(a)).toEqual(['Front (conflict copy): a', 'Front: b'])
})

test('a download that fails part way, or whose record is refused, leaves no file behind', async () => {
  const { fake, a, b, id } = await twoDevices()
  a.save({ id, note: 'second' })
  await a.sync()
  const before = new Map(b.disk)
  fake.setFault('unreachable', '/render')
  await expect(b.sync()).rejects.toMatchObject({ code: 'unreachable' })
  expect(b.disk).toEqual(before)
  fake.setFault(null)
  b.records.swap = () => Promise.reject(new Error('The disk is full'))
  await b.sync().catch(() => undefined)
  expect([b.disk, shown(b)]).toEqual([before, ['Front: first']])
})

test('a record lost from the device comes back, and is not taken for a deletion', async () => {
  const { a, id } = await twoDevices()
  delete a.reports[id]
  await a.sync()
  expect(shown(a)).toEqual(['Front: first'])
})

test('a report that the server refuses stays pending, and the others still sync', async () => {
  const { a, b } = await twoDevices()
  const bad = a.save({ note: 'bad' }, { render: Buffer.from('not a picture') })
  a.save({ note: 'good' })
  expect((await a.sync()).failures.get(bad)).toMatchObject({ code: 'not_an_image' })
  await b.sync()
  expect([a.reports[bad].syncState, shown(b)]).toEqual(['pending', ['Cold front: good', 'Front: first']])
})

test("an overlay's layer travels with its report, and with a conflict copy", async () => {
  const { a, b, id, settle } = await twoDevices()
  const placement = {
    crop: { left: 0, top: 0, right: 8, bottom: 8 },
    scale: 1.1,
    radians: -0.02,
    shift: { x: 1, y: 2 },
  }
  const layer = { ...a.reports[id].base, placement }
  a.disk.set('layer', picture('layer'))
  a.reports[id] = { ...a.reports[id], overlayChartDefId: 'aupq35', layer, layerUri: 'layer', syncState: 'local' }
  await settle()
  for (const one of [a, b]) one.reports[id] = { ...one.reports[id], title: one === a ? 'A' : 'B', syncState: 'local' }
  await settle()
  const layers = [a, b].flatMap((one) => one.live().map((each) => [each.layer, labelOf(one.disk.get(each.layerUri!)!)]))
  expect(layers).toEqual(Array(4).fill([layer, 'layer']))
})

test('a conflict copy is marked on both devices, until either renames it', async () => {
  const { a, b, id, settle } = await twoDevices()
  for (const one of [a, b]) one.save({ id, note: one === a ? 'a' : 'b' })
  await settle()
  const copy = a.live().find((report) => report.id !== id)!
  expect([copy.syncState, b.reports[copy.id].syncState]).toEqual(['conflict', 'conflict'])
  a.reports[copy.id] = { ...copy, title: 'Mine', syncState: 'local' }
  await settle()
  expect(b.reports[copy.id]).toMatchObject({ title: 'Mine', syncState: 'synced' })
})

test("a conflict's loser reaches the server before the winner replaces it", async () => {
  const { fake, a, b, id } = await twoDevices()
  a.save({ id, note: 'a', updatedAt: '2026-02-02T00:00:00.000Z' })
  await a.sync()
  b.save({ id, note: 'b', updatedAt: '2026-02-03T00:00:00.000Z' })
  fake.setFault('unreachable', new RegExp(`PUT /reports/(?!${id})[^/]+$`))
  await expect(b.sync()).rejects.toMatchObject({ code: 'unreachable' })
  expect((await a.cloud.read(id)).change).toMatchObject({ content: { note: 'a' } })
})

test('the loser of a conflict is not given up until its copy is stored', async () => {
  const { a, b, id } = await twoDevices()
  b.save({ id, note: 'b', updatedAt: '2026-02-02T00:00:00.000Z' })
  a.save({ id, note: 'a', updatedAt: '2026-02-03T00:00:00.000Z' })
  await a.sync()
  const { swap } = b.records
  b.records.swap = async (expected, next) => next.id === id && swap(expected, next)
  await b.sync()
  expect(shown(b)).toEqual(['Front: b'])
})

test('a record that a later release wrote waits, and the others arrive', async () => {
  const { fake, a } = await twoDevices()
  const later = a.save({ note: 'later' })
  await a.sync()
  async function adapter(config) {
    const reply = await fake.adapter(config)
    if (config.responseType) return reply
    const data = typeof reply.data === 'string' ? JSON.parse(reply.data) : structuredClone(reply.data)
    for (const { content } of data.changes ?? [data]) if (content?.id === later) content.overlayOpacity = 'auto'
    return { ...reply, data }
  }
  const reader = createDevice({ baseURL: '/api', adapter }, a.key)
  for (let round = 0; round < 2; round++)
    expect(troubleOf((await reader.sync()).failures.get(later))).toBe('needsUpdate')
  expect(shown(reader)).toEqual(['Front: first'])
})

test('on a link that drops, each file is sent once and fetched once', async () => {
  const { fake, a, b } = await twoDevices()
  const id = a.save({ note: 'heavy' })
  for (const one of [a, b]) {
    fake.calls.length = 0
    for (const part of ['render', 'thumb', 'base']) {
      fake.setFault('unreachable', `/${part}`)
      await expect(one.sync()).rejects.toMatchObject({ code: 'unreachable' })
      fake.setFault(null)
    }
    await one.sync()
    const tries = (part) => fake.calls.filter(({ path }) => path === `/reports/${id}/${part}`).length
    // Each but the first had one try that the link dropped.
    expect(['strokes', 'render', 'thumb', 'base'].map(tries)).toEqual([1, 2, 2, 2])
  }
  expect([shown(b), a.inTransit.size, b.inTransit.size]).toEqual([shown(a), 0, 0])
})

test('a render is sent as the device captured it', async () => {
  const { a, b, settle } = await twoDevices()
  const paper = sharp({ create: { width: 400, height: 300, channels: 4, background: 'white' } })
  const render = await paper.png().toBuffer()
  const id = a.save({}, { render })
  await settle()
  expect(render.equals(b.disk.get(b.reports[id].renderUri))).toBe(true)
})
