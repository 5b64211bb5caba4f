import { afterEach, expect, test, vi } from 'vitest'

import { formatTime, formatTimeWithYear, formatWeekday, isoTime, toDigits } from '../src'

afterEach(() => vi.unstubAllEnvs())

test.each([
  ['UTC', 18],
  ['Asia/Tokyo', 3],
  ['America/Los_Angeles', 10],
])('the turn of the year reads the same on a device in %s', (zone, localHour) => {
  vi.stubEnv('TZ', zone)
  const time = '2026-12-31T18:00Z'
  expect(new Date(time).getHours()).toBe(localHour)
  expect(formatTime(time, 'en')).toBe('31 Dec 18:00 UTC (1 Jan 03:00 JST)')
  expect(formatTime(time, 'ja')).toBe('12月31日 18:00 UTC (1月1日 03:00 JST)')
  expect(formatTimeWithYear(time, 'en')).toBe('31 Dec 2026 18:00 UTC (1 Jan 03:00 JST)')
  expect([formatWeekday(time, 'UTC', 'en'), formatWeekday(time, 'JST', 'ja')]).toEqual(['Thu', '金'])
  expect(toDigits(time, 'JST')).toBe('20270101030000')
})

test('one moment has one form, and a time without a zone is refused', () => {
  for (const text of ['2026-01-21T00:00Z', '2026-01-21T00:00:00Z', '2026-01-21T09:00:00+09:00']) {
    expect(isoTime.parse(text)).toBe('2026-01-21T00:00:00.000Z')
  }
  for (const text of ['2026-01-21T00:00:00', '2026-02-30T00:00:00Z', 'today'])
    expect(isoTime.safeParse(text).error?.issues[0]?.message).toMatch(/ISO/)
})
