import { CHARTS, freshness, isWholeWebp, wholePngSize } from '@chart-viewer/core'
import { create } from 'axios'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { createFakeApi, labelOf } from '../src/fake-api'

const NOW = Date.parse('2026-01-21T07:00Z')
const TIME = '2026-01-21T00:00:00.000Z'

async function connect() {
  const fake = createFakeApi({ now: () => NOW })
  const client = create({ baseURL: 'http://localhost/api', adapter: fake.adapter })
  client.defaults.headers.common.Authorization = `Bearer ${(await client.post('/installs')).data.token}`
  const image = async (size: string) =>
    new Uint8Array(
      (await client.get('/charts/asas/image', { params: { time: TIME, size }, responseType: 'arraybuffer' })).data,
    )
  return { fake, client, image }
}

test('every chart has a current issue', async () => {
  const { fake } = await connect()
  const states = CHARTS.map(({ id, schedule }) => freshness(schedule, fake.issuesOf(id)[0].issueTimeUtc, NOW))
  expect(new Set(states)).toEqual(new Set(['current']))
  expect(fake.issuesOf('asas')).toHaveLength(13)
})

test('pictures decode, and follow a correction', async () => {
  const { fake, image } = await connect()
  fake.publish('asas', TIME, { revision: 'fixed' })
  const [full, thumb] = [await image('full'), await image('thumb')]
  expect(labelOf(full)).toBe(`asas ${TIME} fixed full`)
  expect((await sharp(full).raw().toBuffer({ resolveWithObject: true })).info.width).toBe(3309)
  expect([isWholeWebp(thumb), (await sharp(thumb).raw().toBuffer()).length > 0]).toEqual([true, true])
})

test('faults reach axios as the real ones do', async () => {
  const { fake, client, image } = await connect()
  const times = (timeout = 0) => client.get('/charts/asas/times', { timeout })
  fake.setFault({ delayMs: 500 })
  await expect(times(10)).rejects.toMatchObject({ code: 'ECONNABORTED' })
  fake.setFault('unreachable')
  await expect(times()).rejects.toMatchObject({ code: 'ERR_NETWORK' })
  fake.setFault('halfPng')
  fake.setFault({ error: 'source_timeout' }, '/times')
  await expect(times()).rejects.toMatchObject({ response: { data: { error: { code: 'source_timeout' } } } })
  expect(wholePngSize(await image('full'))).toBeNull()
  fake.setFault(null)
  fake.setFault(401)
  await expect(times()).rejects.toMatchObject({ response: { status: 401 } })
})
