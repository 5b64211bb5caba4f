// Answers a question with charts, best first, and says why. An entry point of its own keeps it out of the app's launch.
import type { ChartDef, Panel } from './catalogue/chart'
import type { Bilingual } from './language'
import { createDictionary } from './search/dictionary'
import { weighByTargets, type Meaning } from './search/meaning'
import { readQuestion, type Term } from './search/question'
import { keyOf } from './search/text'

export const QUERY_LIMIT = 100

export interface Match {
  chart: ChartDef
  /** What the chart has that was asked for. */
  reasons: Bilingual[]
  /** The panel of the level and lead that were asked for. */
  panel?: number
}

export interface Answer {
  matches: Match[]
  /** The typed words that none of the matches answers. */
  leftOut: string[]
}

export type Search = (question: string, now?: number) => Answer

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

/** The parts of a panel's title, each of one level: `850hPa 気温・風`, `700hPa 鉛直流`. */
const fieldsOf = ({ title }: Panel): string[] => title.ja.split('、')

/** Whether the panel draws an element that was asked for at a level that was asked for. */
const pairs = (panel: Panel, meanings: Meaning[]): boolean =>
  meanings.some(
    (level) =>
      level.level &&
      fieldsOf(panel).some(
        (field) =>
          field.includes(level.label.ja) && meanings.some((other) => !other.level && field.includes(other.label.ja)),
      ),
  )

/** The one panel that a level or a lead singles out. */
function panelFor({ panels }: ChartDef, meanings: Meaning[]): number | undefined {
  if (panels.length < 2 || !meanings.some(({ level, lead }) => level ?? lead)) return undefined
  const fits = panels.map(
    ({ levels, leadHours }) =>
      meanings.filter(({ level, lead }) => (level ? levels.includes(level) : lead === leadHours)).length,
  )
  const best = fits.indexOf(Math.max(...fits))
  return best === fits.lastIndexOf(Math.max(...fits)) ? best : undefined
}

/** A hint is worth naming only where nothing else matched. */
function reasonsFor(meanings: Meaning[]): Bilingual[] {
  const telling = meanings.filter(({ role }) => role !== 'hint')
  return [...new Set((telling.length > 0 ? telling : meanings).map(({ label }) => label))]
}

/** A term's weight for each chart, and the meaning that gave it. */
interface Weighed {
  term: Term
  isHint: boolean
  weights: Float32Array
  because: (Meaning | undefined)[]
}

export function createSearch(charts: readonly ChartDef[]): Search {
  const dictionary = createDictionary(charts)
  const priors = charts.map(priorOf)
  const nameKeys = charts.map(({ names, shortNames }) => [names, shortNames].flatMap(Object.values).map(keyOf))
  const hitsByMeaning = new WeakMap<Meaning, [index: number, weight: number][]>()

  function hitsOf(meaning: Meaning): [number, number][] {
    let hits = hitsByMeaning.get(meaning)
    if (!hits) {
      hits = []
      for (const [index, chart] of charts.entries()) {
        const weight = meaning.weigh(chart)
        if (weight > 0) hits.push([index, weight * IMPORTANCE[meaning.role ?? 'subject']])
      }
      hitsByMeaning.set(meaning, hits)
    }
    return hits
  }

  function weigh(term: Term, isAlone: boolean): Weighed {
    const meanings = (term.meanings ?? []).filter(({ isBackdrop }) => !(isBackdrop && isAlone))
    const weights = new Float32Array(charts.length)
    const because: Weighed['because'] = new Array(charts.length)
    const isRepeated = new Uint8Array(charts.length)
    for (const meaning of meanings) {
      for (const [index, weight] of hitsOf(meaning)) {
        if (because[index]) isRepeated[index] = 1
        if (weight <= (weights[index] ?? 0)) continue
        weights[index] = weight
        because[index] = meaning
      }
    }
    isRepeated.forEach((repeated, index) => (weights[index] = (weights[index] ?? 0) * (1 + repeated * SECOND_MEANING)))
    return { term, weights, because, isHint: meanings.length > 0 && meanings.every(({ role }) => role === 'hint') }
  }

  return (question, now = Date.now()) => {
    if (question.trim() === '') return { matches: charts.map((chart) => ({ chart, reasons: [] })), leftOut: [] }
    if (question.length > QUERY_LIMIT) return { matches: [], leftOut: [] }
    const terms = readQuestion(question, dictionary, now)
    const weighed = terms.map((term) => weigh(term, terms.length === 1))
    const telling = weighed.filter(({ isHint, weights }) => !isHint && weights.some(Boolean))
    const finders = telling.length > 0 ? telling : weighed
    const key = keyOf(question)

    const scored = charts.flatMap((chart, index) => {
      const isNamed = nameKeys[index]?.includes(key) ?? false
      const isFound = finders.some(({ because }) => because[index] && !because[index].isBackdrop)
      if (!isNamed && !isFound) return []
      const meanings = weighed.flatMap(({ because }) => because[index] ?? [])
      const bonus = (priors[index] ?? 0) + (chart.panels.some((panel) => pairs(panel, meanings)) ? SAME_PANEL : 0)
      const sum = weighed.reduce((total, { weights }) => total + (weights[index] ?? 0), bonus)
      return { chart, index, meanings, sum, score: sum + (isNamed ? EXACT_NAME : 0) }
    })
    const byScore = (a: { score: number }, b: { score: number }): number => b.score - a.score
    const best = scored.sort(byScore)[0]
    if (!best) return { matches: [], leftOut: [] }

    const required = finders.filter(({ because }) => because[best.index])
    const kept = scored.filter(
      ({ index, score }) => required.every(({ because }) => because[index]) || score >= best.sum * NEAR_ENOUGH,
    )
    // One series must not fill the first rows by a hair.
    const seen = new Set<string>()
    for (const entry of kept) {
      const series = entry.chart.member?.series.id
      if (series && seen.has(series)) entry.score -= SAME_SERIES
      if (series) seen.add(series)
    }
    const unanswered = weighed.filter(({ isHint, because }) => !isHint && !kept.some(({ index }) => because[index]))
    return {
      matches: kept.sort(byScore).map(({ chart, meanings }) => ({
        chart,
        reasons: reasonsFor(meanings),
        panel: panelFor(chart, meanings),
      })),
      leftOut: best.score > best.sum ? [] : [...new Set(unanswered.map(({ term }) => term.text))],
    }
  }
}
