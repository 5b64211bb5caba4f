// Which issue is the latest, and that a picture is never served under another issue's time.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { findChart, freshness, wholePngSize } from '@chart-viewer/core'
import { sampleFile } from '@chart-viewer/stand-ins/agency'
import { readStamps } from '@chart-viewer/stand-ins/stamp'
import { describe, expect, test } from 'vitest'

import { RECORDING } from '../../e2e/support/stack'
import { DATA, expectPicture, FBJP, INDEX, indexName, march, slot, ownStack, SLOWLY } from './support/charts'

const QUICK = `${DATA}/yoho/data/wxchart/quick`
const asasIndex = (...names: string[]) => ({ body: JSON.stringify({ asia: { now: names } }) })
const widthOf = ({ bytes }: { bytes: Buffer }) => wholePngSize(bytes)!.width

test('a stalled index stays dated, its last chart outlives a 404, and other charts are unharmed', async () => {
  const { stack, agency, client } = await ownStack()
  agency.override(INDEX, asasIndex(indexName('070830', '0706')))
  const { issue } = await client.image('asas')
  expect(freshness(findChart('asas')!.schedule, issue.issueTimeUtc, agency.now())).toBe('late')

  agency.setFault(INDEX, 'notFound')
  await stack.restart()
  expect(await client.times('asas')).toEqual([issue])
  await expectPicture(await client.image('asas'), 'asas', march('07T06:00'))
  await expect
    .poll(() => client.latest('asas', 'spas', 'aupq35'), SLOWLY)
    .toMatchObject({
      asas: issue,
      spas: { error: { code: 'not_published' } },
      aupq35: { issueTimeUtc: march('10T00:00') },
    })
})

test('when an overwritten address changes, label and pixels change together', async () => {
  const { stack, agency, client } = await ownStack()
  const first = await client.image('fbjp')
  await stack.restart({ clockStart: march('10T13:00') })
  const second = await client.image('fbjp')
  await expectPicture(second, 'fbjp', second.issue.issueTimeUtc)
  expect(second.issue.issueTimeUtc > first.issue.issueTimeUtc).toBe(true)
  expect((await client.image('fbjp', { time: first.issue.issueTimeUtc })).bytes.equals(first.bytes)).toBe(true)
  expect(agency.requests.filter(({ status, url }) => status === 200 && url === FBJP)).toHaveLength(2)
})

test("while the 00 slot holds yesterday's run, the 12 run is the latest, and the list never goes back", async () => {
  const { stack, agency, client } = await ownStack({ clockStart: march('10T01:30') })
  await expectPicture(await client.image('aupq35'), 'aupq35', march('09T12:00'))
  await stack.restart({ clockStart: march('10T07:00') })
  await expectPicture(await client.image('aupq35'), 'aupq35', march('10T00:00'))
  agency.setFault('aupq35_00', 'notFound')
  await stack.restart()
  await expectPicture(await client.image('aupq35'), 'aupq35', march('10T00:00'))
})

test('a shuffled index is sorted, and a correction replaces the picture under a new revision', async () => {
  const { stack, agency, client } = await ownStack()
  const names = [indexName('091430', '0912'), indexName('100230', '1000'), indexName('092030', '0918'), 'stray.png']
  agency.override(INDEX, asasIndex(...names))
  const original = await client.image('asas')

  agency.override(INDEX, asasIndex(indexName('100400', '1000'), ...names))
  const body = await sampleFile('asas', march('10T00:00'), 'pdf', 'CORRECTED')
  agency.override(`${QUICK}/202603/ASAS_COLOR_202603100000.pdf`, { body, lastModified: march('10T04:00') })
  await stack.restart()
  const issues = await client.times('asas')
  expect(issues.map((issue) => issue.issueTimeUtc)).toEqual(['10T00:00', '09T18:00', '09T12:00'].map(march))
  expect(issues[0]!.publishedAt).toBe(march('10T04:00'))

  const corrected = await client.image('asas', { time: march('10T00:00'), revision: original.issue.revision })
  expect(corrected.issue).toEqual(issues[0])
  expect(corrected.bytes.equals(original.bytes)).toBe(false)
  expect(corrected.headers.get('cache-control')).toBe('no-store')
})

test('the index picture stands in for a missing PDF, until the PDF turns up', async () => {
  const { stack, agency, client } = await ownStack()
  agency.setFault('ASAS_COLOR', 'notFound')
  const fallback = await client.image('asas')
  await expectPicture(fallback, 'asas', march('10T00:00'))
  expect(widthOf(fallback)).toBe(600)
  expect((await client.times('asas'))[0]).toEqual(fallback.issue)
  expect((await client.image('asas', { size: 'small' })).issue).toEqual(fallback.issue)

  agency.setFault('ASAS_COLOR', null)
  await stack.restart()
  await expect.poll(async () => (await client.times('asas'))[0]!.revision, SLOWLY).not.toBe(fallback.issue.revision)
  const large = await client.image('asas')
  await expectPicture(large, 'asas', march('10T00:00'))
  expect(widthOf(large)).toBe(3309)
})

test('an overwritten PDF that is still the previous run is not served', async () => {
  const { agency, client } = await ownStack()
  const body = await sampleFile('fsas24', march('09T12:00'), 'pdf')
  agency.override(`${QUICK}/FSAS24_COLOR_ASIA.pdf`, { body, lastModified: march('09T18:50') })
  await expectPicture(await client.image('fsas24'), 'fsas24', march('10T00:00'))
})

test('the yellow sand sheet never mixes two runs', async () => {
  const { agency, client } = await ownStack()
  const body = await sampleFile('yellow-sand', march('08T21:00'), 'png')
  const frame = `${DATA}/env/kosa/fcst/img/surf/jp/202603111200_kosafcst-s_jp_jp.png`
  agency.override(frame, { body, lastModified: march('08T21:00') })
  expect(await readStamps((await client.image('yellow-sand')).bytes)).toEqual([
    { id: 'yellow-sand', time: march('09T21:00') },
  ])
})

test('a chart that falls due is renewed with nobody asking', async () => {
  const { agency, client } = await ownStack()
  agency.setFault('aupq35_00', 'notFound')
  await expectPicture(await client.image('aupq35'), 'aupq35', march('09T12:00'))
  agency.setFault('aupq35_00', null)
  await expect
    .poll(() => agency.requests.some(({ url, status }) => url.includes('_00.pdf') && status === 200), SLOWLY)
    .toBe(true)
  await expect
    .poll(() => client.latest('aupq35'), SLOWLY)
    .toMatchObject({ aupq35: { issueTimeUtc: march('10T00:00') } })
})

test('a redeploy of the site changes no label and no picture', async () => {
  const { stack, agency, client } = await ownStack({ clockStart: march('10T02:40') })
  const open = () => Promise.all(['aupq35', 'fbjp', 'fbos39', 'fsas24', 'yellow-sand'].map((id) => client.image(id)))
  const before = await open()
  agency.redeploy()
  await stack.restart()
  expect((await open()).map(({ issue }) => issue)).toEqual(before.map(({ issue }) => issue))
  await expectPicture(await client.image('aupq35'), 'aupq35', march('09T12:00'))
})

describe.skipIf(!RECORDING)('on the recording', () => {
  test('AUPQ35 is the run of 20 Jan 12:00 at 02:40, whatever the 00 slot claims, and that of 21 Jan 00:00 at 07:00', async () => {
    const { stack, agency, client } = await ownStack({ recording: true, clockStart: '2026-01-21T02:40:00Z' })
    const body = readFileSync(join(RECORDING!, 'files', 'aupq35-2026012000.pdf'))
    agency.override(slot('aupq35_00'), { body, lastModified: '2026-01-21T00:40:00Z' })
    const night = await client.image('aupq35')
    agency.override(slot('aupq35_00'), { body, lastModified: '2026-01-21T02:30:00Z' })
    await stack.restart()
    expect(await client.times('aupq35')).toEqual([night.issue])
    agency.override(slot('aupq35_00'), null)
    await stack.restart({ clockStart: '2026-01-21T07:00:00Z' })
    const morning = await client.image('aupq35')
    expect([night, morning].map(({ issue }) => issue.issueTimeUtc)).toEqual([
      '2026-01-20T12:00:00.000Z',
      '2026-01-21T00:00:00.000Z',
    ])
    expect(night.bytes.equals(morning.bytes)).toBe(false)
  })

  test('every recorded chart has the time that is printed on it', async () => {
    const { client } = await ownStack({ recording: true, clockStart: '2026-01-21T07:00:00Z' })
    const rows = readFileSync(join(RECORDING!, 'manifest.tsv'), 'utf8').trim().split('\n').slice(1).sort()
    const printed = new Map(
      rows
        .map((row) => row.split('\t'))
        .flatMap(([, , file, time]) => (time ? [[/files\/(.*)-\d+\./.exec(file!)![1]!, time] as const] : [])),
    )
    expect(printed.size).toBeGreaterThan(10)
    for (const [id, time] of printed) expect([id, (await client.image(id)).issue.issueTimeUtc]).toEqual([id, time])
  })

  test('the real sheets come out at the size of their map frames', async () => {
    const { client } = await ownStack({ recording: true, clockStart: '2026-01-21T07:00:00Z' })
    const sizes = ['asas', 'fsas24', 'aupq35'].map(async (id) => wholePngSize((await client.image(id)).bytes))
    const asia = { width: 3309, height: 2339 }
    expect(await Promise.all(sizes)).toEqual([asia, asia, { width: 2016, height: 2946 }])
  })
})
