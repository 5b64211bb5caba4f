import { base64urlnopad } from '@scure/base'
import { bstr } from 'crc-32'
import * as fc from 'fast-check'
import { deflateSync, strToU8 } from 'fflate'
import { expect, test } from 'vitest'

import { CHARTS, pinKeyOfPanel, SET_LIMIT } from '../src'
import { LINK_LIMIT, readSetLink, writeSetFragment } from '../src/setLink'

const SEEDED = { seed: 26, numRuns: 150 }
const KEYS = [...new Set(CHARTS.flatMap((chart) => chart.panels.map((panel) => pinKeyOfPanel(chart, panel))))]
const edge = (min, max) => fc.integer({ min, max }).map((whole) => whole / 10_000)
const view = fc.record({
  page: fc.record({ width: edge(5000, 20_000), height: fc.constant(1) }),
  box: fc.record({ left: edge(0, 4999), top: edge(0, 4999), right: edge(5000, 10_000), bottom: edge(5000, 10_000) }),
})
const place = fc.record(
  {
    latitude: edge(0, 600_000),
    longitude: edge(0, 3_600_000),
    spanKm: fc.integer({ min: 1, max: 9000 }),
    locationId: fc.constant('rjtt'),
  },
  { requiredKeys: ['latitude', 'longitude', 'spanKm'] },
)
const name = fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 24 }).filter((text) => text.trim())
const setOf = (least, most) =>
  fc
    .tuple(
      fc.option(name),
      fc.uniqueArray(fc.tuple(fc.constantFrom(...KEYS), fc.option(view)), {
        selector: ([key]) => key,
        minLength: least,
        maxLength: most,
      }),
      fc.option(place, { nil: undefined }),
    )
    .map(([named, pins, placed]) => ({
      name: named,
      keys: pins.map(([key]) => key),
      place: placed,
      views: Object.fromEntries(pins.filter(([, one]) => one)),
    }))
const sets = fc.array(setOf(0, 12), { minLength: 1, maxLength: 3 })
const linkOf = (some) => `https://charts.example/set#${writeSetFragment(some)}`
const FAULTS = ['notALink', 'cut', 'damaged', 'oversized', 'laterVersion']

function fragmentOf(text) {
  const body = base64urlnopad.encode(deflateSync(strToU8(text)))
  return `s1-${body.length}-${body}${(bstr(body) >>> 0).toString(16).padStart(8, '0')}`
}

test('a link of version 1 reads as it was written', () => {
  expect(
    readSetLink(
      'https://charts.example/set#s1-195-LU5LCsIwEL2KvPVQ2iaxWkTcikcIXcRWpJKm0aSrUnDtJbyBt9JzOIVuHjPvx9MjnOkuKPH9vH-v52p33oPgWxdQag0TTADpTGayIJGmKeUzFDOscymritg0-LtQB5bBP7w1NTeOsCa2cWj4FipRimB7d12YTGyTYkMI3rhThzKX3MiGmjO9Oza86HGLEdNU_QE49956400',
    ),
  ).toEqual([
    {
      name: '実技 <b>',
      keys: ['asas', 'aupq35@300'],
      place: { latitude: 35.55, longitude: 139.78, spanKm: 2400, locationId: 'rjtt' },
      views: { asas: { page: { width: 1.4147, height: 1 }, box: { left: 0.3, top: 0.2, right: 0.7, bottom: 0.6244 } } },
    },
  ])
})

test('any sets arrive equal, however a chat app has mangled their link', () => {
  const manglings = fc.constantFrom(
    (link) => link,
    (link) => `${link}.`,
    (link) => `See (${link}), and say what you think`,
    (link) => `「${link}」です。`,
    (link) => `${link}?utm_source=line&utm_medium=share`,
    (link) => link.replace('#', '?utm_source=line#'),
    (link) => link.replace('#', '%23'),
    (link, at) => `${link.slice(0, at)}\r\n ${link.slice(at)}`,
    (link, at) => `${link.slice(0, at)}%20${link.slice(at)}`,
    (link) => link.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
  )
  fc.assert(
    fc.property(sets, manglings, fc.nat(70), (some, mangle, at) => {
      expect(readSetLink(mangle(linkOf(some), at))).toEqual(some)
    }),
    SEEDED,
  )
})

test('the most sets, each of fifty pins with views, fit a link', () => {
  const most = fc.sample(setOf(50, 50), { seed: 26, numRuns: SET_LIMIT })
  expect(readSetLink(linkOf(most))).toEqual(most)
})

test('a link that is cut, or has a letter changed, says so and is never read as other sets', () => {
  fc.assert(
    fc.property(sets, fc.nat(), (some, number) => {
      const link = linkOf(some)
      const start = link.indexOf('#')
      expect(readSetLink(link.slice(0, start + (number % (link.length - start))))).toBe('cut')
      const at = link.length - 1 - (number % 30)
      expect(readSetLink(link.slice(0, at) + (link[at] === 'a' ? 'b' : 'a') + link.slice(at + 1))).toBe('damaged')
    }),
    SEEDED,
  )
})

test('an oversized link, one that unpacks to too much, and one of a later version are refused by name', () => {
  expect(readSetLink('x'.repeat(LINK_LIMIT + 1))).toBe('oversized')
  expect(readSetLink(fragmentOf(' '.repeat(5_000_000)))).toBe('oversized')
  expect(readSetLink('https://charts.example/set#s2-anything')).toBe('laterVersion')
  expect(readSetLink('https://charts.example/chart/asas')).toBe('notALink')
})

test('no text and no content makes the reader throw or accept what is not a set', () => {
  const contents = fc.oneof(
    fc.json(),
    fc.string(),
    fc.array(fc.record({ name: fc.jsonValue(), pins: fc.array(fc.jsonValue(), { minLength: 1 }) })).map(JSON.stringify),
  )
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string().map((text) => `s1-${text}`),
        contents.map(fragmentOf),
      ),
      (text) => {
        expect(FAULTS).toContain(readSetLink(text))
      },
    ),
    { seed: 26, numRuns: 1000 },
  )
})
