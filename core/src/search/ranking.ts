// Scores the charts against a question's terms, and keeps those that answer it.
import { distinct } from '../basics'
import type { ChartDef } from '../catalogue/chart'
import type { Element } from '../catalogue/elements'
import type { Steps } from './dictionary'
import { weighByTargets, type Meaning } from './meaning'
import { pairsElementWithLevel } from './panels'
import type { Term } from './question'
import { keyOf } from './text'

export interface Ranked {
  chart: ChartDef
  /** For each term that the chart answers, the meaning that fits it best. */
  meanings: Meaning[]
}

export interface Ranking {
  rank: (question: string, terms: Term[]) => { ranked: Ranked[]; unanswered: Term[] }
  /** The charts that answer a term best, by itself. */
  bestFor: (term: Term) => ChartDef[]
}

const IMPORTANCE = { subject: 1, time: 0.8, hint: 0.25 }
/** A chart that misses a word which the best one has must score this share of the best. */
const NEAR_ENOUGH = 0.85
const SECOND_MEANING = 0.1
const SAME_PANEL = 0.2
const SAME_SERIES = 0.04
const EXACT_NAME = 10

/** Breaks ties: the charts that most readers want, and the sheet that sums up its series. */
const favour = weighByTargets('spas asas fsas* aupq* axfe578 fxfe* fxjp854 fbjp fb??39')
const priorOf = (chart: ChartDef): number => 0.03 * favour(chart) + (chart.member ? 0 : 0.02)

/** The charts that a meaning finds, by their index, and how well each answers. */
interface Hits {
  indexes: number[]
  weights: number[]
}

/** A term's weight for each chart, and the meaning that gave it. */
interface Weighed {
  term: Term
  isHint: boolean
  weights: Float32Array
  because: (Meaning | undefined)[]
}

interface Scored extends Ranked {
  index: number
  sum: number
  /** The sum, and a bonus for the chart's exact name. */
  score: number
}

const byScore = (a: Scored, b: Scored): number => b.score - a.score

/** One series must not fill the first rows by a hair. */
function spreadSeries(sorted: Scored[]): Scored[] {
  const seen = new Set<string>()
  for (const entry of sorted) {
    const series = entry.chart.member?.series.id
    if (series && seen.has(series)) entry.score -= SAME_SERIES
    if (series) seen.add(series)
  }
  return sorted.sort(byScore)
}

export function* buildRanking(charts: readonly ChartDef[]): Steps<Ranking> {
  const priors: number[] = []
  const byElement = new Map<Element, number[]>()
  const byName = new Map<string, Set<number>>()
  for (const [index, chart] of charts.entries()) {
    priors.push(priorOf(chart))
    for (const element of distinct(chart.panels.flatMap(({ elements }) => elements))) {
      if (!byElement.has(element)) byElement.set(element, [])
      byElement.get(element)?.push(index)
    }
    for (const key of [chart.names, chart.shortNames].flatMap(Object.values).map(keyOf)) {
      byName.set(key, (byName.get(key) ?? new Set<number>()).add(index))
    }
    yield
  }

  // Kept by the function, which many meanings share.
  const known = new WeakMap<Meaning['weigh'], Hits>()
  function hitsOf({ weigh: weightOf, mark }: Meaning): Hits {
    const hits = known.get(weightOf) ?? { indexes: [], weights: [] }
    if (known.has(weightOf)) return hits
    known.set(weightOf, hits)
    if (mark) {
      hits.indexes = distinct(mark.on.map((element) => byElement.get(element) ?? []).flat())
      hits.weights = hits.indexes.map(() => 1)
      return hits
    }
    charts.forEach((chart, index) => {
      const weight = weightOf(chart)
      if (weight <= 0) return
      hits.indexes.push(index)
      hits.weights.push(weight)
    })
    return hits
  }

  function weigh(term: Term, isAlone: boolean): Weighed {
    const meanings = (term.meanings ?? []).filter(({ isBackdrop }) => !(isBackdrop && isAlone))
    const weights = new Float32Array(charts.length)
    const because: Weighed['because'] = new Array(charts.length)
    const isRepeated = new Uint8Array(charts.length)
    for (const meaning of meanings) {
      const hits = hitsOf(meaning)
      const importance = IMPORTANCE[meaning.role ?? 'subject']
      hits.indexes.forEach((index, at) => {
        const weight = (hits.weights[at] ?? 0) * importance
        const earlier = because[index]
        if (earlier && !meaning.isBackdrop && earlier.place === meaning.place) isRepeated[index] = 1
        if (weight <= (weights[index] ?? 0)) return
        weights[index] = weight
        because[index] = meaning
      })
    }
    isRepeated.forEach((repeated, index) => repeated && (weights[index] = (weights[index] ?? 0) * (1 + SECOND_MEANING)))
    return { term, weights, because, isHint: meanings.length > 0 && meanings.every(({ role }) => role === 'hint') }
  }

  function score(index: number, weighed: Weighed[], isNamed: boolean): Scored {
    const chart = charts[index]!
    const meanings: Meaning[] = []
    let sum = priors[index] ?? 0
    for (const { because, weights } of weighed) {
      if (because[index]) meanings.push(because[index])
      sum += weights[index] ?? 0
    }
    if (meanings.length > 1 && chart.panels.some((panel) => pairsElementWithLevel(panel, meanings))) sum += SAME_PANEL
    return { chart, index, meanings, sum, score: sum + (isNamed ? EXACT_NAME : 0) }
  }

  const rank: Ranking['rank'] = (question, terms) => {
    const weighed = terms.map((term) => weigh(term, terms.length === 1))
    const telling = weighed.filter(({ isHint, weights }) => !isHint && weights.some(Boolean))
    // A hint alone does not stand in for something that the app lacks.
    const lacksSubject = terms.some(({ meanings }) => meanings?.[0]?.absent ?? meanings?.[0]?.validity)
    const finders = telling.length > 0 || lacksSubject ? telling : weighed
    const named = byName.get(keyOf(question))
    const scored: Scored[] = []
    for (let index = 0; index < charts.length; index++) {
      const isNamed = named?.has(index) ?? false
      const isFound = finders.some(({ because }) => because[index] && !because[index]?.isBackdrop)
      if (isNamed || isFound) scored.push(score(index, weighed, isNamed))
    }
    const best = scored.sort(byScore)[0]
    if (!best) return { ranked: [], unanswered: [] }

    const required = finders.filter(({ because }) => because[best.index])
    const kept = scored.filter(
      (entry) => required.every(({ because }) => because[entry.index]) || entry.score >= best.sum * NEAR_ENOUGH,
    )
    const unanswered = weighed.filter(({ isHint, because }) => !isHint && !kept.some(({ index }) => because[index]))
    return { unanswered: best.score > best.sum ? [] : unanswered.map(({ term }) => term), ranked: spreadSeries(kept) }
  }

  function bestFor(term: Term): ChartDef[] {
    const { weights } = weigh(term, true)
    const most = Math.max(...weights)
    return charts.filter((_, index) => most > 0 && weights[index] === most)
  }

  return { rank, bestFor }
}
