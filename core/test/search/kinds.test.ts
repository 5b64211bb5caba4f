// The kinds of question on which a search by words alone misleads.
import * as fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import { CATALOGUE, HOUR, toDigits, toIso } from '../../src'
import { chartsWith, GLOSSARY } from '../../src/glossary'
import { scheduledRun } from '../../src/runs'
import { buildSearch, createSearch } from '../../src/search'
import { ABSENT } from '../../src/search/absent'
import { NOW, questionsOf } from './questions'

const search = createSearch(CATALOGUE)
const ask = (question, now = NOW) => search(question, now)
const found = (question) => ask(question).matches.map(({ chart }) => chart.id)
const lacked = (question) => ask(question).absent.map(({ name }) => name.en)

test.each([
  ['明日は曇る？', /^fxfe578/],
  ['雨はいつまで続く？', /^radar/],
  ['雷は鳴る', /^lightning/],
  ['-36℃線', /^aupq35/],
  ['マイナス6度', /^aupq78/],
  ['345K', /^fxjp854/],
  ['5880', /^aupq35/],
  ['50kt', /^asas/],
  ['1500m', /^aupq78/],
  ['台風 950hPa', /^asas/],
  ['東京の天気', /^spas fsas/],
  ['is it raining in Tokyo', /^radar rain/],
  ['横浜港', /^awjp/],
  ['ニセコ', /^aupq78/],
  ['Niseko', /^aupq78/],
  ['鹿児島から大阪', /^qmcd98-rjfk qmcd98-rjbb fbos39 fxjp106/],
])('%s is answered in full', (question, first) => {
  expect(found(question).join(' ')).toMatch(first)
  expect(ask(question)).toMatchObject({ leftOut: [], absent: [] })
})

test.each(['電波', '余波', '風船'])('%s is not found by one of its kanji', (word) => expect(found(word)).toEqual([]))

test.each([
  ['METAR', 'METAR', /^qmcd98/],
  ['エマグラム', 'Emagrams', /^axjp140/],
  ['3か月予報', 'Outlooks beyond a month', /^fcvx1/],
  ['925hPa', '925 hPa', /^aupq78/],
  ['花粉の予報', 'Pollen', /^$/],
  ['RJFK RJOO', 'Aerodrome forecast, Itami', /^qmcd98-rjfk fbos39/],
  ['22日15時', '22 Jan 15:00 JST', /^fsas24/],
  ['3月5日', '5 Mar', /^$/],
])('%s is said to be lacking, above the nearest charts', (question, name, nearest) => {
  expect(lacked(question)).toEqual([name])
  expect(found(question).join(' ')).toMatch(nearest)
})

test('a hazard is never answered with a chart, whatever else is asked', () => {
  const words = ABSENT.filter(([, { absent }]) => absent.isHazard).flatMap(([[en, ja, others]]) => [
    en,
    ja,
    ...others.split(' '),
  ])
  const rest = fc.constantFrom('', '警報', ' warning', 'の高さ', ' 仙台', ' tomorrow', ' ASAS', '？')
  const labelled = ['kinds-tuning', 'kinds-held-out'].flatMap(questionsOf).filter(([, label]) => label === 'hazard')
  const question = fc.oneof(
    fc.tuple(fc.constantFrom('', '明日の', 'Tokyo '), fc.constantFrom(...words), rest).map((parts) => parts.join('')),
    fc.constantFrom(...labelled.map(([text]) => text)),
  )
  fc.assert(
    fc.property(question, (text) => {
      expect(ask(text)).toMatchObject({ matches: [], absent: [{ isHazard: true, page: expect.anything() }] })
    }),
    { seed: 10, numRuns: 300 },
  )
})

test.each([
  // In the morning the 24-hour charts are still those for this evening.
  ['tomorrow', '2026-01-21T02:40Z', 'fsas48-japan', '2026-01-22T12:00Z'],
  ['tomorrow', '2026-01-21T09:00Z', 'fsas24-japan', '2026-01-22T00:00Z'],
  ['22日9時', '2026-01-21T02:40Z', 'fxfe504', '2026-01-22T00:00Z'],
  ['1月21日', '2026-01-21T02:40Z', 'spas', '2026-01-21T00:00Z'],
  ['昨日の夜9時', '2026-01-21T02:40Z', 'spas', '2026-01-20T12:00Z'],
  ['220000Z', '2026-01-21T02:40Z', 'fxfe504', '2026-01-22T00:00Z'],
  // It is already Wednesday in Japan.
  ['土曜日', '2026-01-20T16:00Z', 'feas512', '2026-01-24T12:00Z'],
  ['来週の金曜', '2026-01-21T02:40Z', 'feas524', '2026-01-30T12:00Z'],
  ['1日', '2026-12-31T09:00Z', 'fsas24-japan', '2027-01-01T00:00Z'],
])('%s, asked at %s, is %s at %s', (question, now, id, at) => {
  expect(ask(question, Date.parse(now)).matches[0]).toMatchObject({ chart: { id }, valid: { at: Date.parse(at) } })
})

test('a run that the server names outranks the timetable', () => {
  const late = (chart) => scheduledRun(chart, NOW - 12 * HOUR)
  expect(search('FXFE 22日9時', NOW).matches[0].chart.id).toBe('fxfe502')
  expect(search('FXFE 22日9時', NOW, late).matches[0].chart.id).toBe('fxfe504')
})

test('a row never names a time that its panel is not valid for', () => {
  fc.assert(
    fc.property(fc.nat(365 * 24), fc.integer({ min: -48, max: 264 }), (hours, ahead) => {
      const now = NOW + hours * HOUR
      const wanted = now + ahead * HOUR
      const [, month, day, hour] = /(..)(..)(..)....$/.exec(toDigits(wanted, 'JST')).map(Number)
      for (const { chart, panel = 0, valid } of ask(`${month}月${day}日${hour}時`, now).matches) {
        if (!valid) continue
        expect(valid.isExact).toBe(valid.at === wanted)
        if (valid.lead === null) expect(chart.supportsPast).toBe(true)
        else expect(toIso(valid.at)).toBe(toIso(scheduledRun(chart, now) + chart.panels[panel].leadHours * HOUR))
      }
    }),
    { seed: 11 },
  )
})

test.each(['GW', 'ALMOST STNR', 'ISOL', 'hatching', '矢羽', 'what does GW mean'])(
  '%s gives its meaning, then the charts that carry it',
  (question) => {
    const { marks, matches } = ask(question)
    expect(marks.length).toBeGreaterThan(0)
    expect(marks.flatMap(chartsWith)).toContain(matches[0].chart)
  },
)

test('every entry of the glossary is found by its names and its words', () => {
  const missed = GLOSSARY.flatMap((entry) =>
    [entry.name.en, entry.name.ja, ...entry.words].filter((word) => !ask(word).marks.includes(entry)),
  )
  expect(missed).toEqual([])
}, 60_000)

test('the index is built in many small steps, and seldom calls normalize', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize')
  expect([...buildSearch(CATALOGUE)].length).toBeGreaterThan(1000)
  expect(normalize.mock.calls.length).toBeLessThan(300)
  normalize.mockRestore()
})
