// Answers a question with charts, best first, and says why. An entry point of its own keeps it out of the app's launch.
import { distinct } from './basics'
import type { ChartDef } from './catalogue/chart'
import { GLOSSARY, type GlossaryEntry } from './glossary'
import type { Bilingual } from './language'
import { scheduledRun, type RunOf } from './runs'
import { buildDictionary, type Dictionary, type Steps } from './search/dictionary'
import type { Absent, Meaning, Validity } from './search/meaning'
import { panelFor } from './search/panels'
import { resolvePlaces } from './search/places'
import { readQuestion, type Term } from './search/question'
import { buildRanking, type Ranked } from './search/ranking'
import { resolveTime } from './search/validTimes'

export type { Absent, Steps }

export const QUERY_LIMIT = 100

export interface Match {
  chart: ChartDef
  /** What the chart has that was asked for, but for a day or an hour. */
  reasons: Bilingual[]
  /** The panel of the level and time that were asked for. */
  panel?: number
  /** When the chart is valid, if a day or an hour was asked for. */
  valid?: Validity
}

export interface Answer {
  matches: Match[]
  /** The typed words that none of the matches answers. */
  leftOut: string[]
  /** What was asked for and the app lacks. With a hazard among these there are no matches. */
  absent: Absent[]
  /** The glossary's entries for the mark that was asked about. */
  marks: GlossaryEntry[]
}

/** Without `runOf`, valid times follow from the timetable. */
export type Search = (question: string, now?: number, runOf?: RunOf) => Answer

const NOTHING: Answer = { matches: [], leftOut: [], absent: [], marks: [] }

/** A hint is worth naming only where nothing else matched. */
function reasonsFor(meanings: Meaning[], valid: Validity | undefined): Bilingual[] {
  const telling = meanings.filter(({ role }) => role !== 'hint')
  const named = (telling.length > 0 ? telling : meanings).filter(({ validity }) => !(valid && validity))
  return distinct(named.map(({ label }) => label))
}

function matchOf({ chart, meanings }: Ranked, time: Meaning | undefined): Match {
  const valid = time?.validity?.(chart) ?? undefined
  return { chart, reasons: reasonsFor(meanings, valid), panel: panelFor(chart, meanings, valid?.lead), valid }
}

/** A mark is explained where it is all that was asked, or where the word means nothing else. */
function marksAsked(question: string, terms: Term[], dictionary: Dictionary): Meaning[] {
  const whole = dictionary.marks(question)
  if (whole.length > 0) return whole
  return terms.flatMap(({ text, meanings }) => {
    if (terms.length === 1 && dictionary.marks(text).length > 0) return dictionary.marks(text)
    return meanings?.every(({ mark }) => mark) ? meanings : []
  })
}

/** Where one word names several marks, those on the best charts come first. */
function entriesOf(marks: Meaning[], ranked: Ranked[]): GlossaryEntry[] {
  const ofBest = ranked.slice(0, 10).flatMap(({ chart }) => marks.filter(({ weigh }) => weigh(chart) > 0))
  return distinct([...ofBest, ...marks].flatMap(({ mark }) => mark ?? []))
}

/** The time itself, where no chart is valid then. An outlook that spans it counts as valid. */
function missedTime(time: Meaning | undefined, ranked: Ranked[]): Absent[] {
  if (!time) return []
  const answers = ({ chart, meanings }: Ranked): boolean =>
    meanings.includes(time) && (time.validity?.(chart)?.isExact ?? true)
  return ranked.some(answers) ? [] : [{ name: time.label, isTime: true }]
}

export function* buildSearch(
  charts: readonly ChartDef[],
  glossary: readonly GlossaryEntry[] = GLOSSARY,
): Steps<Search> {
  const dictionary = yield* buildDictionary(charts, glossary)
  const { rank, bestFor } = yield* buildRanking(charts)
  const isAviation = (term: Term): boolean =>
    !term.meanings?.[0]?.validity && bestFor(term).some(({ family }) => family === 'aviation')

  return (question, now = Date.now(), runOf = (chart) => scheduledRun(chart, now)) => {
    if (question.trim() === '') return { ...NOTHING, matches: charts.map((chart) => ({ chart, reasons: [] })) }
    if (question.length > QUERY_LIMIT) return NOTHING
    const read = resolvePlaces(resolveTime(readQuestion(question, dictionary, now), now, runOf), isAviation)
    const meanings = read.flatMap((term) => term.meanings ?? [])
    const lacked = [...new Map(meanings.flatMap(({ absent }) => (absent ? [[absent.name.en, absent]] : []))).values()]
    const hazards = lacked.filter(({ isHazard }) => isHazard)
    if (hazards.length > 0) return { ...NOTHING, absent: hazards }

    const marks = lacked.length > 0 ? [] : marksAsked(question, read, dictionary)
    // A mark's name or symbol, in words that search does not otherwise know, finds the charts that carry it.
    const isUnread = dictionary.marks(question).length > 0 && (read.length === 0 || read.some((term) => !term.meanings))
    const terms = isUnread ? [{ text: question, meanings: marks }] : read
    const { ranked, unanswered } = rank(question, terms)
    const time = meanings.find(({ validity }) => validity)
    const isExplained = (term: Term): boolean =>
      term.meanings?.some(({ absent, validity, mark }) => absent ?? validity ?? mark) ?? false
    return {
      matches: ranked.map((entry) => matchOf(entry, time)),
      leftOut: distinct(unanswered.filter((term) => !isExplained(term)).map(({ text }) => text)),
      absent: [...lacked, ...missedTime(time, ranked)],
      marks: entriesOf(marks, ranked),
    }
  }
}

/** Builds the index in one go. */
export function createSearch(...sources: Parameters<typeof buildSearch>): Search {
  const steps = buildSearch(...sources)
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value
  }
}
