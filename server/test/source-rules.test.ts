// The rules that read times out of names, headers and scripts, on seeded input.
import { DAY, findChart, HOUR, latestAt, toDigits } from '@chart-viewer/core'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { issueOf, newestFirst, type Listed } from '@/lib/sources/source'
import { parseStamp } from '@/lib/sources/stamps'
import { parseIndexName } from '@/lib/sources/surface'
import { noonFrames } from '@/lib/sources/yellow-sand'
import { isListed, redirectTarget } from '@/lib/upstream/hosts'

import { FBJP } from './support/charts'

const asas = (time: number, published: number) => issueOf(findChart('asas')!, { time, published, identity: '' })
const seeded = { seed: 5, numRuns: 1000 }
const second = fc.integer({ min: 1e9, max: 4e9 }).map((seconds) => seconds * 1000)
const madeOf = (...pieces: string[]) =>
  fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string()), { maxLength: 8 }).map((parts) => parts.join(''))

test('a stamp reads back in either zone, and other digits are a real time or nothing', () => {
  const zone = fc.constantFrom('UTC', 'JST' as const)
  fc.assert(
    fc.property(second, zone, (time, where) => parseStamp(toDigits(time, where), where) === time),
    seeded,
  )
  const digits = fc.stringMatching(/^20\d\d[01]\d[0-3]\d[0-2]\d[0-6]\d00$/)
  fc.assert(
    fc.property(digits, (stamp) => parseStamp(stamp) === null || toDigits(parseStamp(stamp)!) === stamp),
    seeded,
  )
  expect(parseStamp('202602300000')).toBeNull()
})

test("an index name's second stamp is the chart's time", () => {
  const named = fc.property(second, second, (published, time) => {
    const name = `${toDigits(published)}_0_Z__C_010000_${toDigits(time)}_MET_CHT_JCIasas_image.png`
    expect(parseIndexName(name)).toEqual({ name, published, time })
  })
  fc.assert(named, seeded)
})

test('no index entry can lead out of the pictures folder', () => {
  const names = fc.oneof(madeOf('20260310000000_', '../', '/', '?', '%2e'), fc.jsonValue())
  fc.assert(
    fc.property(names, (name) => !/[/\\?#%]/.test(parseIndexName(name)?.name ?? '')),
    seeded,
  )
})

test('any script gives only noon frames, in order, and few', () => {
  const line = second.map((time) => `imgFcst[0] = "${toDigits(time - (time % (6 * HOUR)), 'UTC').slice(0, 12)}";`)
  const frames = fc.property(
    fc.array(fc.oneof(line, madeOf('imgFcst[', '] = "', '999999991200"')), { maxLength: 60, size: 'max' }),
    (lines) => {
      const valid = noonFrames(lines.join('\n')).map((frame) => frame.valid)
      return (
        valid.length <= 6 &&
        valid.every((time, index) => time % DAY === 3 * HOUR && time > (valid[index - 1] ?? -Infinity))
      )
    },
  )
  fc.assert(frames, seeded)
})

test("a slot's run is at its hour, within the day before it was modified", () => {
  const dated = fc.property(fc.nat(23), second, (hour, modified) => {
    const run = latestAt(hour * HOUR, DAY, modified)
    return run % DAY === hour * HOUR && run <= modified && modified - run < DAY
  })
  fc.assert(dated, seeded)
})

test('issues come newest first, each time once, under its last publication', () => {
  const sorted = fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat(9))), (pairs) => {
    const listed = pairs.map(([time, published]) => ({ issue: asas(time, published) }) as Listed)
    const times = [...new Set(pairs.map(([time]) => time))].sort().reverse()
    const lastOf = (time: number) => Math.max(...pairs.filter((pair) => pair[0] === time).map((pair) => pair[1]))
    expect(newestFirst(listed).map(({ issue }) => issue)).toEqual(times.map((time) => asas(time, lastOf(time))))
  })
  fc.assert(sorted, seeded)
})

test('a redirect counts as listed only when its host is', () => {
  const location = madeOf('https://', '//', 'www.jma.go.jp', '@', '.example', '/', '\\', '..', ':1')
  const held = fc.property(location, fc.constantFrom(undefined, 'http://mirror.example/copy'), (to, mirror) => {
    const target = redirectTarget(FBJP, to, mirror)
    return !isListed(target) || ['www.jma.go.jp', 'www.data.jma.go.jp'].includes(new URL(target).host)
  })
  fc.assert(held, seeded)
})
