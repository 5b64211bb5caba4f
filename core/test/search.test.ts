import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { CATALOGUE, createSearch } from '../src'

const search = createSearch(CATALOGUE)
const found = (query) => search(query).map(({ id }) => id)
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
  '%s finds only charts of vorticity',
  (query) => {
    const vorticity = having(({ topics }) => topics.includes('vorticity'))
    expect(found(query).length).toBeGreaterThan(0)
    expect(vorticity).toEqual(expect.arrayContaining(found(query)))
    if (!/予想|解析/.test(query)) expect(found(query).sort()).toEqual(vorticity)
  },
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

test('several words narrow, spaced or not', () => {
  expect(found('vorticity 72h').sort()).toEqual(['feas507', 'fxfe507'])
  expect(found('500hPa渦度72時間').sort()).toEqual(['feas507', 'fxfe507'])
  expect(found('wave 羽田')).toEqual([])
})

test('a word in mid-composition still finds its charts', () => expect(found('うずｄ')).toEqual(found('うず')))

test('nothing typed finds everything; nonsense and over-long text find nothing', () => {
  expect(found(' 　')).toHaveLength(CATALOGUE.length)
  for (const query of ['zzzz', '(*[', '🌀', 'wave '.repeat(100)]) expect(found(query)).toEqual([])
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
      expect(search(isWide ? fullWidth(spaced) : spaced)[0].code).toBe(code)
    }),
    { seed: 7, numRuns: 300 },
  )
})

test('any text gives each chart at most once, and another word never adds a chart', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 40 }),
      (text) => new Set(found(text)).size === found(text).length,
    ),
    { seed: 8 },
  )
  const word = fc.constantFrom('jet', 'wind', '500hPa', '渦度', 'asia', '24h', '気温', 'forecast')
  fc.assert(
    fc.property(word, word, (first, second) => found(`${first} ${second}`).every((id) => found(first).includes(id))),
    { seed: 9 },
  )
})
