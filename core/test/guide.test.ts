import { readFileSync } from 'node:fs'

import { describe, expect, test } from 'vitest'

import { CATALOGUE, CHARTS, findChart } from '../src'
import { chartsWith, GLOSSARY, glossaryFilter, partLetter } from '../src/glossary'
import { guideTo } from '../src/guide'
import { REFERENCES } from '../src/guide/references'
import { TIPS } from '../src/guide/tips'

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8')
const keyOf = (id) =>
  guideTo(findChart(id)).key.map(({ title, items }) => [title?.en, items.map(({ entry }) => entry.name.en)])
const entriesOf = ({ key, captions }) => [
  ...key.flatMap(({ items }) => items.flatMap(({ entry, terms }) => [entry, ...terms])),
  ...captions,
]
const said = [...GLOSSARY, ...TIPS]

describe('a guide', () => {
  test('says what to look for and has a key', () => {
    const without = (part) =>
      [
        ...new Set(
          CATALOGUE.filter((chart) => !chart.isExternalPage && guideTo(chart)[part].length === 0).map(
            ({ id, member }) => member?.series.id ?? id,
          ),
        ),
      ].sort()
    expect(without('key')).toEqual([])
    expect(without('tips')).toEqual([])
  })

  test('names other entries to read with it', () => {
    const ids = CATALOGUE.map(({ id }) => id)
    for (const { id, readWith } of CATALOGUE) {
      expect(readWith.length, id).toBeGreaterThan(0)
      expect(
        readWith.filter((other) => other === id || !ids.includes(other)),
        id,
      ).toEqual([])
    }
  })

  test('explains an element once, under the panel that has it', () => {
    expect(keyOf('aupq35')).toEqual([
      ['300 hPa height, temperature and wind', ['Height contours', 'Isotachs', 'Temperature', 'Observed temperature']],
      ['500 hPa height and temperature', ['Height contours', 'Isotherms', 'Soundings']],
      [undefined, ['W and C', 'Wind barbs', 'High ground']],
    ])
    for (const chart of CHARTS) {
      const entries = entriesOf(guideTo(chart))
      expect(new Set(entries).size, chart.id).toBe(entries.length)
    }
  })

  test('follows from an entry alone', () => {
    const aupq78 = findChart('aupq78')
    expect(guideTo({ ...aupq78, id: 'new-chart', code: null })).toEqual({ ...guideTo(aupq78), readFrom: aupq78 })
  })

  test('of one panel holds only that panel’s key', () => {
    const chart = findChart('fxfe502')
    const ids = (panel) =>
      entriesOf(
        guideTo(
          chart,
          chart.panels.find(({ id }) => id === panel),
        ),
      ).map(({ id }) => id)
    expect(ids('500-24')).toContain('vorticity')
    expect(ids('500-24')).not.toContain('precipitation')
    expect(ids('surface-24')).toEqual(expect.arrayContaining(['precipitation', 'rainPeriod', 'validTime']))
  })

  test('says which real sheet it was read from, and cites none where there was none', () => {
    const readFrom = (id) => guideTo(findChart(id)).readFrom
    expect(
      ['asas', 'feas512', 'fbkg03', 'fbkg39', 'awjp', 'fbjp112'].map((id) => readFrom(id)?.id ?? readFrom(id)),
    ).toEqual(['own', 'feas502', 'fbtk06', 'fbsn39', null, null])
    expect(guideTo(findChart('awjp')).references).not.toContain(REFERENCES.sheet)
  })

  test('is listed in the docs under what it was read from', () => {
    const lines = read('../../docs/guides.md').split('\n')
    const listed = (label) =>
      lines.filter((line) => line.startsWith(`| ${label}`)).flatMap((line) => line.match(/(?<=`)[\w*-]+(?=`)/g))
    const rows = { own: listed('Its own'), sister: listed('A sister'), none: listed('None') }
    for (const chart of CHARTS.filter(({ isExternalPage }) => !isExternalPage)) {
      const { readFrom } = guideTo(chart)
      const names = (pattern) => new RegExp(`^${pattern.replace('*', '.*')}$`).test(chart.id)
      expect(
        Object.keys(rows).find((row) => rows[row].some(names)),
        chart.id,
      ).toBe(readFrom === 'own' ? 'own' : readFrom ? 'sister' : 'none')
    }
  })

  test('is not loaded with the rest of core', () => {
    expect(read('../src/index.ts')).not.toMatch(/guide|glossary/)
  })
})

describe('what the guides say', () => {
  test('is in whole sentences in both languages, with a source, and every source is used', () => {
    for (const { text, from } of said) {
      expect(text.en).toMatch(/^[^\u3041-\u3096]+\.$/)
      expect(text.ja).toMatch(/[\u3041-\u3096].*。$/)
      expect(from.length, text.en).toBeGreaterThan(0)
    }
    expect([...new Set(said.flatMap(({ from }) => from))].sort()).toEqual(Object.keys(REFERENCES).sort())
  })

  test('all reaches some chart', () => {
    const guides = CATALOGUE.map((chart) => guideTo(chart))
    const shown = new Set(guides.flatMap((guide) => [...guide.tips, ...entriesOf(guide).map(({ text }) => text)]))
    expect(said.filter(({ text }) => !shown.has(text))).toEqual([])
  })

  test('calls no weather safe', () => {
    for (const { text } of said)
      expect(text.en + text.ja).not.toMatch(/\bsafe|do not (fly|sail)|安全|出港でき|飛行でき/i)
  })
})

describe('the keys, where a sister chart’s would mislead', () => {
  const sayings = (id) =>
    entriesOf(guideTo(findChart(id)))
      .map(({ text }) => text.en)
      .join(' ')

  test.each([
    ['fbtk06', /spiky loop is a clear hole.*sea fog is printed with a base of 5.*M12 is −12/s, null],
    ['lsigp-204', /spiky loop.*/, /FL150/],
    ['asas', /without a ×.*purple ×.*no border does not mean no warning/s, null],
    ['fsas24', /only where the wind at sea reaches 30 kt/, /no fog areas/],
    ['fsas48', /no fog areas/, /encloses fog/],
    ['fupa302', /24 hours after it.*wind speed every 20 kt/s, null],
    ['feas502', /every 20 × 10⁻⁶.*Thin dashed lines every 3 °C/s, /every 40|Bold solid lines every 3/],
    ['fxfe502', /every 40 × 10⁻⁶.*stop at 50 mm/s, /every 20 × 10/],
    ['fxxn519', /numbered every 9 °C/, /numbered every 6 °C/],
    ['fzcx50', /hatched from 50%.*cluster's mean/s, /thin line for each member/],
    ['aupa20', /Heavy lines of short dashes/, null],
    ['axfe578', /every 20 hPa\/h/, /is a forecast for\./],
    ['auxn50', /Dashed lines, in °C/, null],
    ['lightning', /shelter at once from level 2/, null],
    ['fwjp', /opposing current/, null],
    ['qmcd98-rjtt', /points downwind.*wind speed, not the crosswind/s, null],
    ['qgma98', /only the edge of the Fukuoka FIR/, null],
  ])('%s', (id, says, neverSays) => {
    expect(sayings(id)).toMatch(says)
    if (neverSays) expect(sayings(id)).not.toMatch(neverSays)
  })
})

describe('the glossary', () => {
  test('has each entry once, on some chart, with a sample that can be drawn', () => {
    expect(new Set(GLOSSARY.map(({ id }) => id)).size).toBe(GLOSSARY.length)
    for (const entry of GLOSSARY) {
      expect(chartsWith(entry), entry.id).not.toEqual([])
      expect(entry.swatch, entry.id).not.toEqual([])
      expect(JSON.stringify([entry.swatch, entry.figure?.marks]), entry.id).not.toMatch(/NaN|undefined/)
    }
  })

  test('letters every part of a figure in the drawing', () => {
    for (const { id, figure } of GLOSSARY.filter(({ figure }) => figure)) {
      const letters = figure.marks.flatMap(({ text }) => (/^[a-z]$/.test(text ?? '') ? text : []))
      expect(letters, id).toEqual(figure.parts.map((_, index) => partLetter(index)))
    }
  })

  test.each([
    ['GW', 'galeWarning'],
    ['ｇｗ ', 'galeWarning'],
    ['almost stnr', 'almostStationary'],
    ['ISOL', 'isolated'],
    ['やばね', 'barbs'],
    ['×', 'centres'],
    ['積雲', 'lowCloudTypes'],
  ])('narrowed to “%s” leads with %s', (query, id) => {
    expect(glossaryFilter()(query)[0].id).toBe(id)
  })

  test('explains each of the 100 sampled marks in the guide of its own chart', () => {
    const marks = read('./sampledMarks.tsv')
      .trim()
      .split('\n')
      .filter((line) => !line.startsWith('#'))
      .map((line) => line.split('\t'))
    expect(marks).toHaveLength(100)
    expect(
      marks.filter(([chart, , , , entry]) => !entriesOf(guideTo(findChart(chart))).some(({ id }) => id === entry)),
    ).toEqual([])
  })

  test('uses one Japanese word for each thing', () => {
    const japanese = said.map(({ name, text }) => `${name?.ja}${text.ja}`).join()
    expect(japanese).not.toMatch(/雲形の線|高圧部|ジェット軸|予想時刻|南縁|鉛直p速度/)
  })
})

describe('the entries', () => {
  test.each(['en', 'ja'])('have short names of their own, and subtitles that do not repeat them, in %s', (language) => {
    const labels = CATALOGUE.map(({ code, shortNames }) => `${code} ${shortNames[language]}`)
    expect(new Set(labels).size).toBe(CATALOGUE.length)
    for (const { id, shortNames, subtitle } of CATALOGUE) {
      const words = (text) =>
        text
          .toLowerCase()
          .split(/[\s,:/・、（）]+/)
          .filter((word) => word.length > 1 && word !== 'and')
      const title = words(shortNames[language])
      expect(title.filter((word) => subtitle[language].toLowerCase().includes(word)).length, id).toBeLessThan(
        title.length,
      )
    }
  })

  test('agree with the real sheets', () => {
    const lowLevel = findChart('fbtk06')
    expect(lowLevel.topics).toEqual(expect.arrayContaining(['rain', 'snow', 'thunder']))
    expect(lowLevel.topics).not.toContain('icing')
    expect(lowLevel.shortNames.ja).toContain('下層悪天')
    expect(findChart('qyya83').names.en).toContain('en route')
    expect(findChart('fxjp106').purpose.ja).toMatch(/相当温位.*湿域/)
    expect(findChart('fbjp').purpose.ja).toContain('山岳波')
    expect(findChart('fefe19').names.ja).toBe('週間アンサンブル予想図')
    expect(['fcvx11', 'fcvx21'].map((id) => findChart(id).member.series.code)).toEqual([null, null])
  })
})
