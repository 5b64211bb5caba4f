import { expect, test } from 'vitest'

import { findChart } from '../src'
import { cellOf, LEVEL_CELLS, rowThrough, stepInColumn } from '../src/levelGrid'

function walk(from, canOpen = () => true) {
  const next = stepInColumn(from, 1, canOpen)
  return next ? [next, ...walk(next, canOpen)] : []
}

test('a column passes through every lead time at its level', () => {
  for (const from of LEVEL_CELLS) {
    const later = LEVEL_CELLS.filter(({ level, lead }) => level === from.level && lead > from.lead)
    expect(walk(from).map(({ lead }) => lead)).toEqual(
      [...new Set(later.map(({ lead }) => lead))].sort((a, b) => a - b),
    )
  }
})

test('a column keeps to its field where it can', () => {
  const cells = walk(cellOf(findChart('axfe578'), 1, 700))
  expect(cells.map(({ chart, field }) => `${chart.id} ${field}`)).toEqual(
    ['fxfe5782', 'fxfe5782', 'fxfe5784', 'fxfe5784', 'fxfe577'].map((id) => `${id} ascent`),
  )
})

test('a free user steps through the free charts', () => {
  const cells = walk(cellOf(findChart('asas'), 0, 'surface'), ({ tier }) => tier === 'free')
  expect(cells.map(({ chart }) => chart.id)).toEqual(['fsas24', 'fsas48'])
})

test('a row has each level once at one lead time, and holds the cell that it was asked for', () => {
  for (const from of LEVEL_CELLS) {
    const row = rowThrough(from)
    expect(row).toContain(from)
    expect(new Set(row.map(({ level }) => level)).size).toBe(row.length)
    expect(row.every(({ lead }) => lead === from.lead)).toBe(true)
  }
})
