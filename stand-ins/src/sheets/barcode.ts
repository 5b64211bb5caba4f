// A chart's id and time as a row of black and white cells between two teal guards.
import { crc32 } from 'node:zlib'

import { CHARTS, MINUTE, toIso } from '@chart-viewer/core'

import { PAPER, rectangle, type Shape } from './drawing'

export interface Stamp {
  id: string
  /** ISO, to the minute. */
  time: string
}

export const GUARD_COLOUR = '#00a0a0'
export const GUARD_CELLS = 3
const ID_BITS = 8
const TIME_BITS = 26
const CHECK_BITS = 10
export const BITS = ID_BITS + TIME_BITS + CHECK_BITS

const binary = (value: number, length: number): string => value.toString(2).padStart(length, '0')
const checkOf = (bits: string): string => binary(crc32(bits) % 2 ** CHECK_BITS, CHECK_BITS)

export function fromBits(bits: string): Stamp | null {
  const payload = bits.slice(0, -CHECK_BITS)
  const chart = CHARTS[parseInt(payload.slice(0, ID_BITS), 2)]
  if (!chart || bits !== payload + checkOf(payload)) return null
  return { id: chart.id, time: toIso(parseInt(payload.slice(ID_BITS), 2) * MINUTE) }
}

export function barcode(id: string, time: number, left: number, top: number, width: number): Shape[] {
  const index = CHARTS.findIndex((chart) => chart.id === id)
  if (index < 0) throw new Error(`No chart has the id ${id}.`)
  const payload = binary(index, ID_BITS) + binary(Math.floor(time / MINUTE), TIME_BITS)
  const cell = width / (BITS + 2 * GUARD_CELLS)
  const cells = (first: number, count: number): string =>
    rectangle({ left: left + first * cell, top, right: left + (first + count) * cell, bottom: top + 1.5 * cell })
  const runs = [...(payload + checkOf(payload)).matchAll(/1+/g)]
  return [
    { path: cells(GUARD_CELLS, BITS), fill: PAPER },
    { path: cells(0, GUARD_CELLS) + cells(GUARD_CELLS + BITS, GUARD_CELLS), fill: GUARD_COLOUR },
    { path: runs.map((run) => cells(GUARD_CELLS + run.index, run[0].length)).join(''), fill: '#000000' },
  ]
}
