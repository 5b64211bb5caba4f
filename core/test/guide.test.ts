import { readFileSync } from 'node:fs'

import { describe, expect, test } from 'vitest'

import { CATALOGUE, CHARTS, findChart } from '../src'
import { GLOSSARY } from '../src/glossary'
import { guideTo } from '../src/guide'
import { REFERENCES } from '../src/guide/references'
import { TIPS } from '../src/guide/tips'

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

  test('is not loaded with the rest of core', () => {
    expect(readFileSync(new URL('../src/index.ts', import.meta.url), 'utf8')).not.toMatch(/guide/)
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
