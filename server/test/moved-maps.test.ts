// A map that the agency has moved on its page is still served, and the app and the owner are told.
import { encode } from '@chart-viewer/stand-ins/sheets/encode'
import { layoutOf } from '@chart-viewer/stand-ins/sheets/layouts'
import { sampleSheet } from '@chart-viewer/stand-ins/sheets/sample'
import { expect, test } from 'vitest'

import { FBJP, INDEX, indexName, march, ownStack, WWW } from './support/charts'

function movedSheet(id: string, time: string) {
  const layout = layoutOf(id)
  const shapes = sampleSheet(id, Date.parse(time), layout).shapes.map((shape, index) => ({
    ...shape,
    // The first shape is the paper.
    path: index === 0 ? shape.path : shape.path.replace(/[-\d.]+(?=,)/g, (x) => String(Number(x) + 15)),
  }))
  return encode('png', { ...layout, shapes })
}

const statusOf = async (stack) => (await fetch(`${stack.url}/api/status`)).json()

test('a moved sheet is marked on its pictures and in the status, also after a restart', async () => {
  const { stack, agency, client } = await ownStack()
  expect((await client.image('aupq35')).issue).not.toHaveProperty('isOffFrame')
  expect(await statusOf(stack)).toMatchObject({ ok: true, charts: { aupq35: { isOffFrame: false } } })

  agency.override(FBJP, { body: await movedSheet('fbjp', march('10T06:20')), lastModified: march('10T06:20') })
  const verdicts = async () => [
    (await client.image('fbjp')).issue.isOffFrame,
    (await client.image('fbjp', { size: 'thumb' })).issue.isOffFrame,
    (await statusOf(stack)).charts.fbjp.isOffFrame,
    (await statusOf(stack)).ok,
  ]
  expect(await verdicts()).toEqual([true, true, true, false])
  await stack.restart()
  expect(await verdicts()).toEqual([true, true, true, false])
})

test("SPAS's small picture, which Overlay uses, is checked apart from its large sheet", async () => {
  const { stack, agency, client } = await ownStack()
  const name = indexName('100510', '1003', 'spas_JCP600x581')
  agency.override(INDEX, { body: JSON.stringify({ near: { now: [name] }, asia: {} }) })
  agency.override(`${WWW}/bosai/weather_map/data/png/${name}`, { body: await movedSheet('spas', march('10T03:00')) })
  expect((await client.image('spas')).issue).not.toHaveProperty('isOffFrame')
  expect((await client.image('spas', { size: 'small' })).issue.isOffFrame).toBe(true)
  expect((await statusOf(stack)).charts.spas.isOffFrame).toBe(true)
})
