import { describe, expect, test } from 'vitest'

import {
  briefLabel,
  CATALOGUE,
  chartLabel,
  CHARTS,
  creditLine,
  FAMILIES,
  findChart,
  isAgencyPage,
  MAX_LATEST_IDS,
} from '../src'

const ids = (charts) => charts.map(({ id }) => id)

describe('the catalogue', () => {
  test('holds each entry once, family by family', () => {
    expect(new Set(ids(CATALOGUE)).size).toBe(CATALOGUE.length)
    expect([...new Set(CATALOGUE.map(({ family }) => family))]).toEqual(FAMILIES)
  })

  test('loses no entry: pins and links name them', () => {
    const least = [6, 9, 4, 22, 12, 112, 11, 12]
    for (const [index, name] of FAMILIES.entries())
      expect(CATALOGUE.filter(({ family }) => family === name).length, name).toBeGreaterThanOrEqual(least[index])
  })

  test('fits into one call for the latest issues', () => {
    expect(CHARTS.length).toBeLessThanOrEqual(MAX_LATEST_IDS)
  })

  test('gives away six surface and ten disaster charts', () => {
    const free = CHARTS.filter(({ tier }) => tier === 'free').map(({ family }) => family)
    expect(free).toEqual([...Array(6).fill('surface'), ...Array(10).fill('disaster')])
  })

  test('offers past times for the four analyses only', () => {
    expect(ids(CATALOGUE.filter(({ supportsPast }) => supportsPast))).toEqual(['spas', 'asas', 'awjp', 'awpn'])
  })

  test.each(['en', 'ja'])('tells every entry from every other by name, in %s', (language) => {
    expect(new Set(CATALOGUE.map(({ names }) => names[language])).size).toBe(CATALOGUE.length)
    for (const { purpose } of CATALOGUE)
      expect(purpose[language]).toMatch(language === 'ja' ? /^[^。]+。$/ : /^[A-Z].+\.$/)
  })

  test.each(['en', 'ja'])('never gives two entries one label, long or short, in %s', (language) => {
    for (const label of [chartLabel, briefLabel, ({ shortNames }) => shortNames[language]]) {
      const labels = CATALOGUE.map((chart) => label(chart, language))
      expect(labels.filter((one, index) => labels.indexOf(one) !== index)).toEqual([])
    }
    expect(briefLabel(findChart('asas'), language)).toBe('ASAS')
  })

  test('finds an id in any case or width', () => {
    expect(findChart(' ＡＳＡＳ ')?.id).toBe('asas')
    expect(findChart('constructor')).toBeUndefined()
  })
})

test("a credit names the chart's own source, and says when it is edited", () => {
  expect(creditLine(findChart('asas'), 'en')).toBe(
    'Source: Japan Meteorological Agency website (https://www.jma.go.jp/bosai/weather_map/)',
  )
  expect(creditLine(findChart('asas'), 'ja', true)).toMatch(/^出典：気象庁ホームページ.*を加工して作成$/)
  expect(creditLine(findChart('rain-past-1h'), 'en')).toMatch(/edited$/)
  expect(creditLine(findChart('sigwx-high-asia'), 'en')).toMatch(/^Source: NOAA/)
})

test("only the agency's own hosts count as its pages", () => {
  for (const { pages } of CATALOGUE.filter(({ isExternalPage }) => isExternalPage))
    expect(Object.values(pages).every(isAgencyPage)).toBe(true)
  const others = [
    'https://www.jma.go.jp.example/',
    'https://www.jma.go.jp@other.example/',
    'http://www.jma.go.jp/',
    'javascript:0',
  ]
  expect(others.filter(isAgencyPage)).toEqual([])
})
