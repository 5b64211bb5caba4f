// A source that is wrong, slow or absent gets a clear error, and never costs the last good issue.
import { CHARTS } from '@chart-viewer/core'
import { sampleFile } from '@chart-viewer/stand-ins/agency'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import {
  DATA,
  expectPicture,
  FBJP,
  INDEX,
  lowLevel,
  march,
  openStack,
  ownStack,
  refusal,
  SLOWLY,
  WWW,
  sharedStack,
  type Opened,
} from './support/charts'
import { pdfOf } from './support/pdf'

const plainPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .png()
    .toBuffer()

describe('with nothing stored', () => {
  let agency: Opened['agency']
  let client: Opened['client']
  sharedStack((opened) => ({ agency, client } = opened))
  const imageOf = (id: string) => refusal(client.get(`/charts/${id}/image`))
  const saying = (text: string) => expect.stringContaining(text)

  test.concurrent.each([
    ['fbsp03', 'notFound', 404, 'not_published', 'not published'],
    ['fbsp06', 'html', 502, 'source_invalid', 'error page'],
    ['fbsp09', 'cutOff', 502, 'source_invalid', 'part of the file'],
    ['fbsp39', 'half', 502, 'source_invalid', 'cut short'],
    ['aupq78', 'half', 502, 'source_invalid', 'cut short'],
    ['fbsn03', 'hang', 504, 'source_timeout', 'too long'],
  ] as const)('%s: %s', async (id, fault, status, code, words) => {
    agency.setFault(id, fault)
    expect(await imageOf(id)).toEqual({ status, code, message: saying(words) })
  })

  test.concurrent.each([
    ['fbtk03', { body: Buffer.alloc(30_000_001) }, 'more than 30 MB'],
    ['fbtk06', { body: pdfOf({ width: 14_000, height: 14_000, content: '' }) }, '50 megapixels'],
    ['fbtk09', { body: '<html>Maintenance</html>' }, 'not a PDF, PNG or GIF'],
    ['fbtk39', { body: '', status: 503 }, 'answered 503'],
    ['fbos03', { body: 'undated', headers: { 'last-modified': '' } }, 'cannot be dated'],
    ['fbos06', { body: '', status: 302, headers: { location: lowLevel('fbos06') } }, 'too many redirects'],
  ])('%s: an unusable reply', async (id, reply, words) => {
    agency.override(lowLevel(id), reply)
    expect(await imageOf(id)).toMatchObject({ status: 502, message: saying(words) })
  })

  test('a redirect is followed within the listed hosts only', async () => {
    agency.override(`${DATA}/moved/fbkg03.png`, {
      body: await sampleFile('fbkg03', march('10T03:00'), 'png'),
      lastModified: march('10T04:30'),
    })
    agency.override(lowLevel('fbkg03'), {
      body: '',
      status: 301,
      headers: { location: '../../../../moved/fbkg03.png' },
    })
    await expectPicture(await client.image('fbkg03'), 'fbkg03', march('10T03:00'))
    agency.override(lowLevel('fbkg06'), {
      body: '',
      status: 301,
      headers: { location: `${agency.url}/unlisted/a.png` },
    })
    expect(await imageOf('fbkg06')).toMatchObject({ status: 502, message: saying('outside the listed hosts') })
    expect(agency.requests.filter(({ url }) => url.includes('unlisted'))).toEqual([])
  })

  test('a missing rain layer is an error, never an empty map', async () => {
    agency.setFault('_f04_', 'notFound')
    expect(await imageOf('rain-next-6h')).toMatchObject({ code: 'not_published' })
  })

  test('a quiet volcano has no ashfall forecast', async () => {
    agency.override(`${WWW}/bosai/volcano/data/ashfall/japan.json`, { body: '{}' })
    expect(await imageOf('ashfall-sakurajima')).toMatchObject({ status: 404, code: 'not_published' })
  })

  test('a hanging chart is pending while the others are answered', async () => {
    agency.setFault('fbok03', 'hang')
    await client.times('fbok06')
    expect(await client.latest('fbok03', 'fbok06')).toMatchObject({
      fbok03: { pending: true },
      fbok06: { revision: saying('') },
    })
  })

  test('a source that keeps failing is not asked again for every reader', async () => {
    agency.setFault('fbok09', 'notFound')
    for (let reader = 0; reader < 40; reader++) await imageOf('fbok09')
    expect(agency.requests.filter(({ url }) => url.includes('fbok09')).length).toBeLessThan(10)
  })
})

test.concurrent(
  'the last good issue outlasts every kind of failure, and the new one follows',
  async ({ expect, onTestFinished }) => {
    const { stack, agency, client } = await openStack()
    onTestFinished(stack.stop)
    const good = await client.image('fbjp')
    for (const fault of ['notFound', 'html', 'cutOff', 'hang', 'half'] as const) {
      agency.setFault(FBJP, fault)
      await stack.restart({ clockStart: march('10T13:00') })
      expect((await client.image('fbjp')).bytes.equals(good.bytes), fault).toBe(true)
      expect(await client.times('fbjp'), fault).toEqual([good.issue])
      await expect.poll(() => client.latest('fbjp'), SLOWLY).toEqual({ fbjp: good.issue })
    }
    agency.setFault(FBJP, null)
    await stack.restart()
    await expect.poll(async () => (await client.image('fbjp')).issue, SLOWLY).not.toEqual(good.issue)
  },
)

test('a placeholder that comes with 200 never replaces the last good issue', async () => {
  const { stack, agency, client } = await ownStack()
  const good = await client.image('fbjp')
  agency.override(`${DATA}/sorry.png`, { body: await sampleFile('fbjp', march('01T00:00'), 'png') })
  for (const [reply, words] of [
    [{ body: await plainPicture(1, 1) }, 'too small'],
    [{ body: await plainPicture(1525, 1130) }, 'blank'],
    [{ body: '', status: 302, headers: { location: '../../../../sorry.png' } }, 'another file'],
  ] as const) {
    agency.override(FBJP, { ...reply, lastModified: march('10T12:20') })
    await stack.restart({ clockStart: march('10T13:00') })
    await client.times('fbjp')
    await expect.poll(stack.server.output, SLOWLY).toContain(words)
    const { issue, bytes } = await client.image('fbjp')
    expect([issue, bytes.equals(good.bytes)]).toEqual([good.issue, true])
  }
})

test.concurrent('more charts than a thin link brings within the time limit all arrive', async ({ onTestFinished }) => {
  const { stack, agency, client } = await openStack()
  onTestFinished(stack.stop)
  const ids = CHARTS.map(({ id }) => id).filter((id) => /^fb(sp|sn|tk|os|kg|ok)\d\d$/.test(id))
  const body = await sampleFile('fbjp', march('10T03:00'), 'png')
  for (const id of ids) agency.override(lowLevel(id), { body, lastModified: march('10T04:30') })
  agency.setFault('low-level', { oneEveryMs: 11_000 / ids.length })
  await client.latest(...ids)
  const replies = await Promise.all(ids.map((id) => client.get(`/charts/${id}/image`, { size: 'thumb' })))
  expect(replies.map(({ status }) => status)).toEqual(Array(24).fill(200))
  // However slow the machine, a later check of a file that is in hand is answered 304.
  expect(agency.requests.filter(({ url, status }) => url.includes('low-level') && status === 200)).toHaveLength(24)
})

test('a broken index is named, and a PDF that hangs leaves time for the index picture', async () => {
  const { agency, client } = await ownStack()
  agency.override(INDEX, { body: '{"asia": 3}' })
  expect(await refusal(client.get('/charts/asas/times'))).toMatchObject({ status: 502, code: 'source_invalid' })
  agency.override(INDEX, null)
  agency.setFault('ASAS_COLOR', 'hang')
  await expectPicture(await client.image('asas'), 'asas', march('10T00:00'))
})
