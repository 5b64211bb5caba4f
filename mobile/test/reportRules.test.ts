import * as fc from 'fast-check'

import { fileStem } from '@/lib/export/figure'
import { layOutCaption } from '@/lib/ink/captureJob'
import { inkTracer, lineOf } from '@/lib/ink/lines'
import { share } from '@/lib/platform/share.web'

const SEEDED = { seed: 20260121, numRuns: 200 }

test('any title gives a short file name of safe characters', () => {
  const scene = { base: { chartDefId: 'asas', issue: { issueTimeUtc: '2026-01-21T00:00:00.000Z' } }, demo: false }
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (title) => {
      expect(fileStem(scene, title)).toMatch(/^ASAS_20260121T0000Z(_[\p{L}\p{N}-]{1,40})?$/u)
    }),
    SEEDED,
  )
})

test('a caption is cut into rows with every character kept', () => {
  const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('台風、', 'front ', 'W'.repeat(70), '👩‍✈️'))
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('').replaceAll('\n', '')
      const { rows } = layOutCaption([{ text }], 600, 12)
      expect(rows.map((row) => row.text).join('')).toBe(text)
      expect(rows.some((row) => /W{67}/.test(row.text))).toBe(false)
    }),
    SEEDED,
  )
})

test("a cancel stops a browser's downloads", async () => {
  jest.useFakeTimers()
  const run = new AbortController()
  const click = jest.fn(() => run.abort())
  globalThis.document = { createElement: () => ({ click }) }
  jest.spyOn(URL, 'createObjectURL').mockReturnValue('blob:chart')
  const delivery = share(Array(3).fill({ stem: 'ASAS', format: 'png', bytes: new Uint8Array(1) }), run.signal)
  await jest.advanceTimersByTimeAsync(1000)
  expect([await delivery, click.mock.calls.length]).toEqual(['cancelled', 1])
})

describe('the eraser', () => {
  const picture = { width: 1000, height: 700 }
  const fraction = fc.integer({ min: 0, max: 20 }).map((step) => step / 20)
  const points = fc.array(fc.tuple(fraction, fraction), { minLength: 1, maxLength: 5 })
  const stroke = (tool, widths) =>
    fc.record({ tool: fc.constant(tool), color: fc.constant('red'), width: fc.constantFrom(...widths), points })
  const [pens, erasers] = [stroke('pen', [1, 2, 4]), stroke('eraser', [5, 30, 100])]

  function distance([x, y], { spots }) {
    const gaps = spots.map(([ax, ay], index) => {
      const [bx, by] = spots[index + 1] ?? [ax, ay]
      const along = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1)
      const t = Math.min(1, Math.max(0, along))
      return Math.hypot(x - ax - t * (bx - ax), y - ay - t * (by - ay))
    })
    return Math.min(...gaps)
  }
  const samples = ({ spots }) =>
    spots.flatMap(([ax, ay], index) => {
      const [bx, by] = spots[index + 1] ?? [ax, ay]
      return Array.from({ length: 21 }, (_, step) => [ax + ((bx - ax) * step) / 20, ay + ((by - ay) * step) / 20])
    })

  test('removes all the ink that it passes over, and no other', () => {
    fc.assert(
      fc.property(pens, erasers, (drawn, eraser) => {
        const [line, rub] = [lineOf(drawn, picture), lineOf(eraser, picture)]
        const reach = (line.width + rub.width) / 2
        const left = inkTracer(picture)([drawn, eraser])
        const isInked = (spot) => left.some((piece) => distance(spot, piece) < 0.01)
        expect(
          samples(line)
            .filter((spot) => distance(spot, rub) > reach + 0.1)
            .every(isInked),
        ).toBe(true)
        expect(
          left.flatMap(samples).every((spot) => distance(spot, rub) > reach - 0.1 && distance(spot, line) < 0.01),
        ).toBe(true)
        expect(inkTracer(picture)([eraser, drawn])).toEqual([line])
      }),
      SEEDED,
    )
  })

  test('gives the same ink step by step, forwards and back, as all at once', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(pens, erasers)), fc.array(fc.nat(10)), (strokes, lengths) => {
        const trace = inkTracer(picture)
        for (const some of lengths.map((length) => strokes.slice(0, length)))
          expect(trace(some)).toEqual(inkTracer(picture)(some))
      }),
      { ...SEEDED, numRuns: 50 },
    )
  })
})
