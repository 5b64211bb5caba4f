// What a word or a figure in a question can stand for.
import type { ChartDef, Level } from '../catalogue/chart'
import type { GlossaryEntry } from '../glossary'
import type { Bilingual } from '../language'
import type { NamedPlace } from '../places/gazetteer'
import type { Subject } from './vocabulary'

/** Something that was asked for, and that the app does not have. */
export interface Absent {
  name: Bilingual
  /** Lives depend on it, so no chart is offered in its place. */
  isHazard?: boolean
  /** A day or an hour for which none of the charts found is valid. */
  isTime?: boolean
  /** The charts found answer the rest of the question in full. */
  isOnePart?: boolean
  /** Where the agency publishes it. */
  page?: Bilingual
}

/** A day, an hour of the clock, or both. */
export interface When {
  /** 00 UTC of the calendar date, whatever the zone. */
  date?: number
  hour?: number
  isUtc?: boolean
}

/** The moment at which a chart comes nearest to a time that was asked for. */
export interface Validity {
  at: number
  isExact: boolean
  /** Null for an earlier issue. */
  lead: number | null
}

export interface Meaning {
  /** Tells the reader why a chart matched. */
  label: Bilingual
  /** How well a chart answers it, from 0 to 1. */
  weigh: (chart: ChartDef) => number
  /** A time narrows a subject, and a hint only orders what the other words found. */
  role?: 'time' | 'hint'
  /** True of so many charts that it finds none by itself. */
  isBackdrop?: boolean
  /** These single out a panel. */
  level?: Level
  lead?: number
  mark?: GlossaryEntry
  validity?: (chart: ChartDef) => Validity | null
  /** It finds no chart until it is joined with the question's other days and hours. */
  when?: When
  /** The charts that it finds are only the nearest. */
  absent?: Absent
  place?: NamedPlace
  /** A town's aviation charts, which do not answer a question about its everyday weather. */
  isForPilots?: boolean
}

const BY_TOPIC = 0.7
const STEP = 0.03

function testFor(target: string): (chart: ChartDef) => boolean {
  const name = target.slice(1)
  if (target.startsWith('#')) return ({ topics }) => topics.some((topic) => topic === name)
  if (target.startsWith('@')) return ({ family }) => family === name
  if (!/[*?]/.test(target)) return ({ id }) => id === target
  const pattern = new RegExp(`^${target.replaceAll('?', '.').replaceAll('*', '.*')}$`)
  return ({ id }) => pattern.test(id)
}

/** Weighs a chart by the first of the targets that it is among. See `Subject` for how they are written. */
export function weighByTargets(list: string): Meaning['weigh'] {
  const targets = list.split(' ')
  let tests: ((chart: ChartDef) => boolean)[] | undefined
  return (chart) => {
    const rank = (tests ??= targets.map(testFor)).findIndex((test) => test(chart))
    if (rank < 0) return 0
    return targets[rank]?.startsWith('#') ? BY_TOPIC : Math.max(BY_TOPIC, 1 - rank * STEP)
  }
}

export const findsNothing: Meaning['weigh'] = () => 0

export const meaningOf = ([en, ja, , charts]: Subject, role?: Meaning['role']): Meaning => ({
  label: { en, ja },
  weigh: weighByTargets(charts),
  role,
})
