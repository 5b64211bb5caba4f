// The rules of a set of pins, with no storage and no plan: membership, order and names.
import { characterCount, distinct, pinKey, SET_NAME_LIMIT, type Level, type SetPlace } from '@chart-viewer/core'

export interface Pin {
  id: string
  chartDefId: string
  /** Left out for the chart's main level. */
  level?: Level
  order: number
  createdAt: string
}

export interface PinSet {
  id: string
  /** The first set has none until the user gives it one. */
  name: string | null
  pins: Pin[]
  /** Its maps all show this part of the Earth. */
  place?: SetPlace
}

export const keyOf = ({ chartDefId, level }: Pin): string => pinKey(chartDefId, level)
export const keysIn = ({ pins }: PinSet): string[] => pins.map(keyOf)
/** Each once, however many of its levels are pinned. */
export const chartsIn = ({ pins }: PinSet): string[] => distinct(pins.map(({ chartDefId }) => chartDefId))
/** At any level. */
export const holds = ({ pins }: PinSet, chartId: string): boolean =>
  pins.some(({ chartDefId }) => chartDefId === chartId)
export const distinctCharts = (sets: PinSet[]): string[] => distinct(sets.flatMap(chartsIn))

/** One pin for each level of a chart, numbered without gaps. */
export const withPins = (set: PinSet, pins: Pin[]): PinSet => ({
  ...set,
  pins: pins
    .filter((pin, index) => pins.findIndex((other) => keyOf(other) === keyOf(pin)) === index)
    .map((pin, order) => ({ ...pin, order })),
})

export const inserted = <T>(list: T[], items: T[], index: number): T[] => [
  ...list.slice(0, index),
  ...items,
  ...list.slice(index),
]

/**
 * Where a pin belongs in a list: after as many pins as came before it. Each pair is judged by the first of
 * `orders` that has both, and a pin that none of them has goes last.
 */
export function indexAmong(keys: string[], key: string, orders: string[][]): number {
  const known = orders.filter((order) => order.includes(key))
  if (known.length === 0) return keys.length
  return keys.filter((other) => {
    const order = known.find((one) => one.includes(other))
    return order !== undefined && order.indexOf(other) < order.indexOf(key)
  }).length
}

/** Adds a pin after the last one that leads it in `order`, or else before the first that follows it. */
export function mergedInOrder(keys: string[], key: string, order: string[]): string[] {
  const rank = order.indexOf(key)
  const leader = order.slice(0, rank).findLast((id) => keys.includes(id))
  const follower = order.slice(rank + 1).find((id) => keys.includes(id))
  const index = leader ? keys.indexOf(leader) + 1 : follower ? keys.indexOf(follower) : keys.length
  return keys.includes(key) ? keys : inserted(keys, [key], index)
}

export const MOVES = ['first', 'earlier', 'later', 'last'] as const
export type Move = (typeof MOVES)[number]

/** Moves the chosen items together, keeping their own order. Those already at that end stay. */
export function moved<T>(list: T[], chosen: T[], move: Move): T[] {
  if (move === 'later' || move === 'last')
    return moved([...list].reverse(), chosen, move === 'later' ? 'earlier' : 'first').reverse()
  const isChosen = (item: T): boolean => chosen.includes(item)
  if (move === 'first') return [...list.filter(isChosen), ...list.filter((item) => !isChosen(item))]
  return list.reduce<T[]>((done, item) => {
    const passes = isChosen(item) && done.slice(-1).some((last) => !isChosen(last))
    return inserted(done, [item], done.length - (passes ? 1 : 0))
  }, [])
}

export const canMove = <T>(list: T[], chosen: T[], move: Move): boolean =>
  moved(list, chosen, move).some((item, index) => item !== list[index])

export const cleanName = (typed: string): string => typed.replace(/\s+/g, ' ').trim()

const folded = (name: string): string => cleanName(name).normalize('NFKC').toLowerCase()
export const isSameName = (one: string, other: string): boolean => folded(one) === folded(other)

export function nameFault(typed: string, otherNames: string[]): 'missing' | 'tooLong' | 'taken' | null {
  const name = cleanName(typed)
  if (!name) return 'missing'
  if (characterCount(name) > SET_NAME_LIMIT) return 'tooLong'
  return otherNames.some((other) => isSameName(other, name)) ? 'taken' : null
}

/** `A voyage`, or `A voyage 2` where that is taken. */
export function unusedName(wanted: string, otherNames: string[], copy = 1): string {
  const name = copy === 1 ? wanted : `${[...wanted].slice(0, SET_NAME_LIMIT - ` ${copy}`.length).join('')} ${copy}`
  return nameFault(name, otherNames) === 'taken' ? unusedName(wanted, otherNames, copy + 1) : name
}
