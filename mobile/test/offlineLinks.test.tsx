// Slow links, links that drop, and servers that hang.
import { CHARTS } from '@chart-viewer/core'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { http } from '@/lib/api/client'
import { pictureTransfer } from '@/lib/api/endpoints'
import { fetchInParts } from '@/lib/api/fetchInParts'
import { imagesOf } from '@/lib/charts/cacheIndex'
import { requestDownloads } from '@/lib/charts/downloads'
import { clearCache } from '@/lib/charts/imageCache'
import { files } from '@/lib/platform/files'

import { api, picturesIn, press, settle, start } from './support/app'
import {
  EIGHT,
  goBack,
  line,
  openTile,
  pictureCalls,
  REAL_WEIGHTS,
  secondsUntil,
  shownSheet,
  UNSAVED,
} from './support/offline'

const mockFetch = jest.fn()
jest.mock('expo/fetch', () => ({ fetch: (...call) => mockFetch(...call) }))

const THIN = { bitsPerSecond: 128_000 }
const DROPPING = { bitsPerSecond: 256_000, dropsEvery: 10_000 }
const ALL_BYTES = 8 * (REAL_WEIGHTS.full + REAL_WEIGHTS.thumb)
const percent = () => screen.getByTestId('chart-progress').props['aria-valuenow']
const hasSheet = (id) => imagesOf(id).some(({ size }) => size === 'full')

beforeEach(() => api.setPadding(REAL_WEIGHTS))

describe.each([
  ['128 kbit/s', THIN],
  ['256 kbit/s that drops every 10 s', DROPPING],
])('at %s', (_, quality) => {
  beforeEach(() => api.link.setQuality(quality))

  test('ASAS shows its preview and time within 3 s, then a moving bar, then the sheet, and no byte comes twice', async () => {
    await start({}, '/chart/asas')
    expect(await secondsUntil(() => screen.queryByTestId('chart-preview'), 3)).toBeGreaterThan(0)
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 00:00 UTC/)
    await settle(4000)
    const early = percent()
    await settle(4000)
    expect([early > 0, percent() > early]).toEqual([true, true])
    await secondsUntil(() => {
      expect(screen.queryByTestId('chart-failure')).toBeNull()
      return hasSheet('asas')
    }, 20)
    await settle()
    expect(await shownSheet()).toMatch(/^asas .* full$/)
    expect(api.link.traffic.bytes).toBeLessThan(1.03 * (ALL_BYTES / 8))
  })

  test('eight pins are saved one at a time, with progress, and nothing else is fetched', async () => {
    await start({ pro: true, pins: EIGHT })
    await settle(45_000)
    expect(line()).toHaveTextContent(/[1-3] of 8 saved\ssaving .+, \d+%$/)
    expect(screen.getByTestId('save-progress')).toBeTruthy()
    api.link.traffic.mostAtOnce = 0
    await secondsUntil(() => EIGHT.every(hasSheet), 180)
    await settle(30_000)
    expect(line()).toHaveTextContent(/8 of 8 saved\snext update/)
    expect(api.link.traffic.mostAtOnce).toBe(1)
    expect(api.link.traffic.bytes).toBeLessThan(1.03 * ALL_BYTES)
  })
})

describe('with more pins than fit the screen', () => {
  const many = CHARTS.filter(({ family }) => family === 'numerical')
    .map(({ id }) => id)
    .slice(0, 14)
    .reverse()

  test('thumbnails come five at a time from the top, and those that went unanswered come again', async () => {
    api.setFault('hang', '/image')
    await start({ pro: true, pins: many, values: UNSAVED })
    expect(pictureCalls()).toEqual(many.slice(0, 5).map((id) => `${id} thumb`))
    api.setFault(null)
    await settle(20_000)
    expect(pictureCalls()).toEqual([...many, ...many.slice(0, 5)].map((id) => `${id} thumb`))
  })

  test('a thin link fetches no thumbnail for a tile out of view', async () => {
    api.link.setQuality(THIN)
    await start({ pro: true, pins: many })
    await secondsUntil(() => hasSheet(many[0]), 50)
    expect(pictureCalls()).toContain(`${many[5]} thumb`)
    expect(pictureCalls()).not.toContain(`${many.at(-1)} thumb`)
  })
})

test('at 1 Mbit/s one tap saves all eight at the first try', async () => {
  api.setPadding({ full: 900_000, thumb: 50_000 })
  api.link.setQuality({ bitsPerSecond: 1e6 })
  await start({ pro: true, pins: EIGHT, values: UNSAVED })
  await settle(5000)
  await press('save-all')
  await secondsUntil(() => EIGHT.every(hasSheet), 65)
  expect(pictureCalls().slice(8, 16)).toEqual(EIGHT.map((id) => `${id} full`))
})

test('saving gives way to the chart being opened, and carries on from where it was', async () => {
  api.link.setQuality(THIN)
  await start({ pins: ['fsas24', 'fsas48'] })
  await settle(15_000)
  await openTile('fsas48')
  expect(picturesIn(screen.getByTestId('chart-preview'))).toEqual([expect.stringMatching(/^fsas48 .* thumb$/)])
  await secondsUntil(() => hasSheet('fsas48'), 25)
  expect(hasSheet('fsas24')).toBe(false)
  await secondsUntil(() => hasSheet('fsas24'), 15)
})

test('a sheet that nobody is looking at any more is not fetched', async () => {
  api.link.setQuality(THIN)
  await start()
  act(() => router.push('/chart/fsas24'))
  await settle(100)
  await secondsUntil(() => pictureCalls().includes('fsas24 full'), 5)
  await goBack()
  await settle(1000)
  const { bytes } = api.link.traffic
  await settle(30_000)
  expect(api.link.traffic.bytes).toBe(bytes)
})

test('a link that stalls midway is called slow, the preview stays, and Retry resumes', async () => {
  api.link.setQuality(THIN)
  await start({}, '/chart/asas')
  await secondsUntil(() => screen.queryByTestId('chart-preview') && percent() > 50, 20)
  api.link.setQuality({ bitsPerSecond: 0 })
  expect(await secondsUntil(() => screen.queryByTestId('chart-failure'), 17)).toBeGreaterThanOrEqual(15)
  expect(screen.getByTestId('chart-failure')).toHaveTextContent(/Your connection is slow/)
  expect(screen.getByTestId('chart-preview')).toHaveTextContent(/Preview only/)
  api.link.setQuality(THIN)
  await press('chart-retry')
  await secondsUntil(() => hasSheet('asas'), 13)
})

describe('a transfer', () => {
  async function fetchSheet() {
    await clearCache()
    let outcome
    const picture = { chartId: 'asas', issue: api.issuesOf('asas')[0], size: 'full' }
    const withdraw = requestDownloads([{ ...picture, priority: 'opened', onOutcome: (got) => (outcome ??= got) }])
    await secondsUntil(() => outcome, 100)
    withdraw()
    return typeof outcome === 'string' ? outcome : Buffer.from(await files.read(outcome.localUri))
  }
  beforeEach(() => start())

  test('pieced together over drops is the very file', async () => {
    const whole = await fetchSheet()
    api.link.setQuality({ bitsPerSecond: 256_000, dropsEvery: 3000 })
    expect((await fetchSheet()).equals(whole)).toBe(true)
    expect(api.calls.filter(({ headers }) => headers.range).length).toBeGreaterThan(3)
  })

  test('starts again when the file changes between two of its parts', async () => {
    api.link.setQuality(DROPPING)
    setTimeout(() => api.setPadding({ full: 300_000 }), 4000)
    const pieced = await fetchSheet()
    api.link.setQuality(null)
    expect(pieced.equals(await fetchSheet())).toBe(true)
  })

  test('gives up on a dropping link when the server cannot resume', async () => {
    api.link.setQuality(DROPPING)
    http.defaults.adapter = (config) => api.adapter({ ...config, headers: config.headers.concat({ Range: 'none' }) })
    expect(await fetchSheet()).toBe('slow')
  })

  test("reads the phone's stream, and after a break asks for the rest", async () => {
    const reply = (status, headers, ...parts) => {
      const read = async () => {
        const part = parts.shift()
        if (part === 'break') throw new Error('The network connection was lost.')
        return { done: !part, value: part && Buffer.from(part) }
      }
      return { status, ok: status < 300, headers: Object.entries(headers), body: { getReader: () => ({ read }) } }
    }
    http.defaults.adapter = fetchInParts
    mockFetch
      .mockResolvedValueOnce(reply(200, { etag: '"a"', 'content-length': '9' }, 'abc', 'de', 'break'))
      .mockResolvedValueOnce(reply(206, { etag: '"a"', 'content-range': 'bytes 5-8/9' }, 'fg', 'hi'))
      .mockResolvedValueOnce(reply(404, {}, '{"error":{"code":"not_published",', '"message":"No."}}'))
    const transfer = pictureTransfer('asas', api.issuesOf('asas')[0], 'full')
    const run = () =>
      transfer(new AbortController().signal, () => {}).then(
        ({ bytes }) => String(Buffer.from(bytes)),
        (failure) => failure.kind,
      )
    expect([await run(), await run()]).toEqual(['unreachable', 'abcdefghi'])
    expect(mockFetch.mock.calls[1]).toEqual([
      expect.stringMatching(/\/api\/charts\/asas\/image\?time=2026-01-21T00:00:00.000Z&revision=/),
      expect.objectContaining({
        headers: expect.objectContaining({ Range: 'bytes=5-', 'If-Range': '"a"', Authorization: expect.any(String) }),
      }),
    ])
    expect(await run()).toBe('notPublished')
  })
})
