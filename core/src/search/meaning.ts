// What a word or a figure in a question can stand for.
import type { ChartDef, Level } from '../catalogue/chart'
import type { Bilingual } from '../language'
import type { Subject } from './vocabulary'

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
}

const BY_TOPIC = 0.7
const STEP = 0.03

function testFor(target: string): (chart: ChartDef) => boolean {
  const name = target.slice(1)
  if (target.startsWith('#')) return ({ topics }) => topics.some((topic) => topic === name)
  if (target.startsWith('@')) return ({ family }) => family === name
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

export const meaningOf = ([en, ja, , charts]: Subject, role?: Meaning['role']): Meaning => ({
  label: { en, ja },
  weigh: weighByTargets(charts),
  role,
})
