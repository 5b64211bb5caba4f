import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { CATALOGUE } from '../../src'
import { createSearch } from '../../src/search'
import { placeWords } from '../../src/search/places'
import { weighByTargets } from '../../src/search/meaning'
import { HINTS, PERIODS, SUBJECTS } from '../../src/search/vocabulary'
import { missesOf, NOW, questionsOf } from './questions'

const search = createSearch(CATALOGUE)
const found = (query) => search(query, NOW).matches.map(({ chart }) => chart.id)
const having = (predicate) =>
  CATALOGUE.filter(predicate)
    .map(({ id }) => id)
    .sort()
const fullWidth = (text) => text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0))

test.each([
  ['FXFE5782', 'fxfe5782'],
  ['fxfe 5782', 'fxfe5782'],
  ['ＦＸＦＥ　５７８２', 'fxfe5782'],
  ['fxfe-5782', 'fxfe5782'],
  ['5782', 'fxfe5782'],
  ['AXJP130', 'axjp140'],
  ['FXJP112', 'fxjp106'],
  ['FEAS50', 'feas50'],
  ['feas 50', 'feas50'],
  ['FEAS502', 'feas502'],
  ['相当温位', 'fxjp854'],
  ['そうとうおんい', 'fxjp854'],
  ['ｿｳﾄｳｵﾝｲ', 'fxjp854'],
  ['相当おんい', 'fxjp854'],
  ['theta-e', 'fxjp854'],
  ['θe', 'fxjp854'],
  ['うず', 'axfe578'],
  ['羽田', 'qmcd98-rjtt'],
  ['はねだ', 'qmcd98-rjtt'],
  ['羽田空港', 'qmcd98-rjtt'],
  ['haneda', 'qmcd98-rjtt'],
  ['RJTT', 'qmcd98-rjtt'],
  ['hnd taf', 'qmcd98-rjtt'],
  ['レーダー', 'radar'],
  ['れーだー', 'radar'],
  ['ひまわり', 'satellite'],
  ['キキクル', 'risk-map'],
  ['sigmet', 'qgma98'],
  ['こうさ', 'yellow-sand'],
  ['じっきょうてんきず', 'spas'],
  ['たんきよほうかいせつしりょう', 'commentary-short'],
  ['1ヶ月予報', 'fcvx11'],
  ['fsas24 asia', 'fsas24'],
  ['okinawa 6h', 'fbok06'],
  ['沖縄 6時間', 'fbok06'],
  ['feas 120h', 'feas512'],
  ['blocking', 'auxn50'],
  ['ブロッキング', 'auxn50'],
])('%s finds %s first', (query, id) => expect(found(query)[0]).toBe(id))

test.each(['渦度', 'うず度', 'うずど', 'ウズド', 'vorticity', 'Vort', '渦度の予想 ', 'うず度解析'])(
  '%s finds the charts of vorticity',
  (query) => expect(found(query).sort()).toEqual(having(({ topics }) => topics.includes('vorticity'))),
)

test.each(['500hPa', '500 hpa', '500 mb', '500MB', '５００ｈＰａ', '500ヘクトパスカル', '500h', '500 m'])(
  '%s finds every chart of that level',
  (query) => {
    expect(found(query).sort()).toEqual(having(({ levels }) => levels.includes(500)))
  },
)

test.each([
  ['jet', 'jet'],
  ['ジェット', 'jet'],
  ['turbulence', 'turbulence'],
  ['乱気流', 'turbulence'],
  ['swell', 'wave'],
  ['はろう', 'wave'],
])('%s finds every chart of %s', (query, topic) => {
  expect(found(query).sort()).toEqual(having(({ topics }) => topics.includes(topic)))
})

test.each([
  ['an element by its everyday name', ['cold front', '寒冷前線'], /^(spas|asas)/],
  ['an element by its everyday name', ['wave height'], /^awjp/],
  ['an element by its everyday name', ['wind speed'], /^(fxfe502|asas)/],
  ['an element by its everyday name', ['上昇気流'], /^axfe578/],
  ['an element by its everyday name', ['霧', 'foggy'], /^asas/],
  ['particles', ['500hPaの渦度'], /^axfe578/],
  ['particles', ['850hPaの気温'], /^(aupq78|axfe578)/],
  ['one more word', ['surface chart', 'weather map'], /^spas/],
  ['one more word', ['ASAS chart'], /^asas/],
  ['one more word', ['週間天気図'], /^fefe19/],
  ['one more word', ['数値予報天気図'], /^fxfe/],
  ['one more word', ['成田国際空港'], /^qmcd98-rjaa/],
  ['time', ['3 days', 'FT72', 'T+72', 'day 3', '三日後', 'しあさって'], /^fxfe507/],
  ['time', ['tomorrow', '明日', 'あす', 'ashita'], /^fsas24/],
  ['time', ['the day after tomorrow', '明後日'], /^fsas48/],
  ['time', ['2 days ago', '12時間前', 'おととい'], /^(spas|rain-past)/],
  ['a need or a phenomenon', ['実技', '暴風'], /^asas/],
  ['a need or a phenomenon', ['冬型'], /^spas/],
  ['a need or a phenomenon', ['梅雨'], /^fxjp854/],
  ['a need or a phenomenon', ['sailing'], /^fwjp/],
  ['a place', ['仙台', 'せんだい', 'Sendai'], /^(qmcd98-rjss|fbsn)/],
  ['a place', ['調布', 'Chōfu', 'ちょうふ', '関東'], /^(fbtk|qmcd98-rjtt)/],
  ['a slip', ['FXFE5728', 'FXEF5782', 'FXE5782'], /^fxfe5782/],
  ['a slip', ['vortcity', 'voritcity'], /^axfe578/],
  ['a slip', ['低気厚', 'surfce analisis'], /^spas/],
  ['romaji', ['jikkyoutenkizu', 'jikkyo tenkizu', 'zensen'], /^spas/],
  ['ranking', ['surface pressure'], /^spas asas/],
  ['ranking', ['アジア地上天気図'], /^asas/],
])('%s: %j', (_, queries, first) => {
  for (const query of queries) expect(found(query).join(' '), query).toMatch(first)
})

test('a particle or a space between two words makes no difference', () => {
  for (const query of ['500hPaの渦度', '500hPa渦度']) expect(found(query)).toEqual(found('500hPa 渦度'))
})

test('several words narrow, spaced or not', () => {
  for (const query of ['vorticity 72h', '500hPa渦度72時間']) {
    expect(found(query)).toEqual(['fxfe507', 'feas507', 'fzcx50'])
  }
})

test('a word that matches nothing is left out and named, as it was typed', () => {
  expect(search('swell Banana')).toMatchObject({ matches: search('swell').matches, leftOut: ['Banana'] })
  expect(search('渦度とラーメン').leftOut).toEqual(['ラーメン'])
  expect(search('ASAS 渦度').leftOut).toEqual(['渦度'])
  expect(search('where is the jet stream?').leftOut).toEqual([])
})

test('each match says why, and names the panel that a level and a lead single out', () => {
  const [{ chart, reasons, panel }] = search('850 hPa in 48 h').matches
  expect(reasons.map(({ en }) => en)).toEqual(['850 hPa', '48 h'])
  expect(chart.panels[panel]).toMatchObject({ levels: expect.arrayContaining([850]), leadHours: 48 })
  expect(search('調布').matches[0].reasons).toEqual([{ en: 'Chofu, in East Japan', ja: '調布（東日本）' }])
  expect(search('fxfe502').matches[0].panel).toBeUndefined()
})

test('every place finds its region, and every place with a chart of its own finds that at the top', () => {
  for (const { place, words, airportWords } of placeWords()) {
    for (const word of [...words, ...airportWords])
      expect(found(word), word).toContain(`${place.region.code.toLowerCase()}39`)
  }
  for (const { id, place } of CATALOGUE.filter(({ place }) => /aerodrome|prefecture/.test(place?.kind))) {
    for (const name of Object.values(place.names)) expect(found(name).slice(0, 3), name).toContain(id)
  }
})

test('every subject of the vocabulary has a chart', () => {
  for (const [name, , , charts] of [...SUBJECTS, ...PERIODS, ...HINTS]) {
    for (const target of charts.split(' '))
      expect(CATALOGUE.some(weighByTargets(target)), `${name}: ${target}`).toBe(true)
  }
})

test.each(['tuning', 'held-out', 'kinds-tuning', 'kinds-held-out'])(
  'nine in ten of the %s questions are answered',
  (set) => {
    const misses = missesOf(set, search)
    expect(misses.length, misses.join('\n')).toBeLessThanOrEqual(questionsOf(set).length / 10)
  },
)

test('a word in mid-composition still finds its charts', () => expect(found('うずｄ')).toEqual(found('うず')))

test('nothing typed finds everything; nonsense and over-long text find nothing', () => {
  expect(found(' 　')).toHaveLength(CATALOGUE.length)
  for (const query of [
    'zzzz',
    'asdf qwer',
    'あいうえお',
    'はっきりしない',
    'pizza recipe',
    '猫の写真',
    '(*[',
    '🌀',
    'wave '.repeat(100),
  ])
    expect(found(query)).toEqual([])
})

test('every chart is found by its own names', () => {
  for (const { id, names, shortNames } of CATALOGUE) {
    for (const name of [names.en, names.ja, shortNames.en, shortNames.ja]) expect(found(name), name).toContain(id)
  }
})

test('a code ranks first in any case, width or spacing', () => {
  const coded = fc.constantFrom(...CATALOGUE.flatMap(({ code }) => code ?? []))
  const typed = coded.chain((code) =>
    fc.tuple(fc.constant(code), fc.mixedCase(fc.constant(code)), fc.nat(code.length), fc.boolean()),
  )
  fc.assert(
    fc.property(typed, ([code, text, gap, isWide]) => {
      const spaced = `${text.slice(0, gap)} ${text.slice(gap)}`
      expect(search(isWide ? fullWidth(spaced) : spaced).matches[0].chart.code).toBe(code)
    }),
    { seed: 7, numRuns: 300 },
  )
})

test('any text gives each chart at most once, and an unknown word changes nothing', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 40 }),
      (text) => new Set(found(text)).size === found(text).length,
    ),
    { seed: 8 },
  )
  const word = fc.constantFrom('jet', 'wind', '500hPa', '渦度', 'asia', '24h', '気温', 'forecast')
  fc.assert(
    fc.property(word, word, (first, second) => {
      expect(found(`${first} zzqx ${second}`)).toEqual(found(`${first}, ${second}`))
    }),
    { seed: 9 },
  )
})
