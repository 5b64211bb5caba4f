// Splits a question into the words that search knows. Japanese has no spaces, so the cheapest split wins.
import type { Dictionary } from './dictionary'
import type { Meaning } from './meaning'
import { fromRomaji } from './romaji'
import { fold, isKana, isLatin, stemsOf, tidy, unitsOf } from './text'

export interface Term {
  /** As it was typed. */
  text: string
  /** Null where the word is not known. */
  meanings: Meaning[] | null
}

/** One way to read the units from `from` up to `to`. */
interface Step {
  from: number
  to: number
  cost: number
  meanings: Meaning[] | null
}

const COST = { figure: 0.9, word: 1, sound: 1.2, start: 1.6, slip: 2.2, unknown: 3 }
const MOST_UNITS = 16
const VERB_ENDING = /^[ぁ-ゖ]{0,2}(?:[るういくすむつぶぐたて]|そう|ます)(?![ぁ-ゖ])/
/** A stray kana or two, or a plain verb such as 続く. */
const NOT_WORTH_NAMING = /^(?:[ぁ-ゖ]{1,3}|[\u4e00-\u9fff]?[ぁ-ゖ]{0,5}[るういくすむつぶぐたて])$/

const scriptOf = (letter = ''): string =>
  /[ァ-ヴー]/.test(letter)
    ? 'katakana'
    : /[\u4e00-\u9fff]/.test(letter)
      ? 'kanji'
      : /[ぁ-ゖ]/.test(letter)
        ? 'kana'
        : ''

function cheapest(count: number, stepsFrom: (from: number) => Step[]): Step[] {
  const best: ({ cost: number; steps: Step[] } | undefined)[] = [{ cost: 0, steps: [] }]
  for (let from = 0; from < count; from++) {
    const before = best[from]
    if (!before) continue
    for (const step of stepsFrom(from)) {
      const cost = before.cost + step.cost
      if (cost < (best[step.to]?.cost ?? Infinity)) best[step.to] = { cost, steps: [...before.steps, step] }
    }
  }
  return best[count]?.steps ?? []
}

/** Romaji counts only where known words account for all of it. */
function readRomaji(word: string, dictionary: Dictionary): Meaning[][] {
  const kana = word.length >= 4 ? fromRomaji(word) : null
  if (!kana) return []
  return cheapest(kana.length, (from) =>
    [...kana.slice(from)].flatMap((_, index): Step[] => {
      const part = kana.slice(from, from + index + 1)
      const isParticle = from > 0 && part === 'の'
      const meanings = isParticle ? [] : part.length > 2 || from === 0 ? dictionary.bySound(part) : null
      return meanings ? [{ from, to: from + index + 1, cost: 1, meanings }] : []
    }),
  ).map(({ meanings }) => meanings ?? [])
}

export function readQuestion(question: string, dictionary: Dictionary, now: number): Term[] {
  const typed = tidy(question)
  // A keyboard in mid-composition leaves a consonant after the kana: うずd.
  const text = fold(typed).replace(/(?<=[ぁ-ゖ])[bcdfghjkmnprstwyz]{1,2}$/, '')
  const units = unitsOf(text)
  const isFinished = /[?!。]\s*$/.test(text)
  const scriptAt = (index: number): string => scriptOf(typed[units[index]?.start ?? -1])
  const typedAt = (from: number, to: number): string => typed.slice(units[from]?.start, units[to - 1]?.end)
  const touches = (index: number): boolean => index > 0 && units[index - 1]?.end === units[index]?.start
  /** Whether one script runs on across the gap before this unit. */
  const runsOn = (index: number): boolean =>
    touches(index) && !!scriptAt(index) && scriptAt(index) === scriptAt(index - 1)

  function readSpan(from: number, to: number): Pick<Step, 'cost' | 'meanings'> | null {
    const span = units.slice(from, to)
    const key = span.map((unit) => unit.text).join('')
    const isLast = to === units.length
    const isOneWord = span.every((_, index) => index === 0 || touches(from + index))
    const standsApart = isOneWord && !runsOn(from) && !runsOn(to)
    // A part of a katakana word is not a word.
    if (key.length < 3 && scriptAt(from) === 'katakana' && !standsApart) return null

    const singular = span.map(({ text: word }) => (word.endsWith('s') && stemsOf(word)[0]) || word).join('')
    const known = dictionary.whole(key) ?? (singular === key ? null : dictionary.whole(singular))
    const code = /^[a-z\d]+$/.test(key) ? dictionary.inCodes(key) : null
    if (known?.length) return { cost: COST.word, meanings: known }
    // Alone, `a` or `to` is the start of something.
    if (known && units.length > 1) return { cost: COST.word, meanings: known }
    // An abbreviation of a letter or two, such as GW, counts among other words only in capitals.
    const isAlone = span.length === units.length
    const marks = key.length < 3 && (isAlone || /^[A-Z]{2}$/.test(typedAt(from, to))) ? dictionary.marks(key) : []
    if (marks.length > 0) {
      const isCapitals = /[A-Z]/.test(typedAt(from, to))
      return { cost: COST.word, meanings: [...marks, ...((!isCapitals && dictionary.byStart(key)) || [])] }
    }
    // A character or two could begin too many words to narrow the ones before it.
    if (isLast && from > 0 && /^[a-z\d]{1,2}$/.test(key)) return { cost: COST.start, meanings: [] }
    if (code && (key.length > 3 || /\d/.test(key))) return { cost: COST.word, meanings: [code] }

    const heard = isKana(key) && key.length > 1 && (key.length > 3 || standsApart) ? dictionary.bySound(key) : null
    if (heard) return { cost: COST.sound, meanings: heard }
    // Kana straight after another word is that word's ending, as in 曇る, and begins nothing.
    const isAttached = runsOn(from) || (touches(from) && scriptAt(from) === 'kana')
    const mayBeCutShort =
      isLast && !isFinished ? from === 0 || key.length > 2 || !isAttached : span.length === 1 && key.length > 3
    const begun = mayBeCutShort ? dictionary.byStart(key) : null
    if (begun && (isLast || !begun[0]?.absent)) return { cost: COST.start, meanings: begun }
    // A slip is looked for in one word of one script, or in a code.
    const isOneScript = standsApart && span.every((_, index) => index === 0 || runsOn(from + index))
    const maySlip =
      (isOneScript || /^[a-z]{2,5}\d{1,4}$/.test(key)) && key.length > (scriptAt(from) === 'kanji' ? 2 : 3)
    if (!maySlip || (isLatin(key) && readRomaji(key, dictionary).length > 0)) return null
    const meant = dictionary.despiteSlip(key)
    return meant && { cost: COST.slip, meanings: meant }
  }

  const steps = cheapest(units.length, (from) => {
    const found: Step[] = [{ from, to: from + 1, cost: COST.unknown, meanings: null }]
    for (const { end, meaning } of dictionary.figuresAt(text, units[from]?.start ?? 0, now)) {
      found.push({ from, to: units.filter((unit) => unit.end <= end).length, cost: COST.figure, meanings: [meaning] })
    }
    for (let to = from + 1; to <= Math.min(units.length, from + MOST_UNITS); to++) {
      const reading = readSpan(from, to)
      if (reading) found.push({ from, to, ...reading })
    }
    return found
  })

  const isUnknown = (step: Step | undefined): boolean => step?.meanings === null
  const isOneKanji = (step: Step | undefined): step is Step =>
    !!step && step.to - step.from === 1 && scriptAt(step.from) === 'kanji'
  const isVerb = (step: Step): boolean => isOneKanji(step) && VERB_ENDING.test(text.slice(units[step.from]?.end))

  /** Whether a known word is only a part of another: きり in はっきり, 波 in 電波, and both halves of 風船. */
  function isAccident(step: Step, index: number): boolean {
    const { from, to, meanings } = step
    const [before, after] = [runsOn(from) ? steps[index - 1] : undefined, runsOn(to) ? steps[index + 1] : undefined]
    if (scriptAt(from) === 'kana') return to - from < 3 && (isUnknown(before) || isUnknown(after))
    if (!isOneKanji(step)) return false
    const joins = (other: Step | undefined): boolean =>
      isOneKanji(other) && (isUnknown(other) || (!!meanings?.length && !!other.meanings?.length))
    return joins(before) || (joins(after) && !isVerb(after!))
  }

  const terms: Term[] = []
  steps.forEach((step, index) => {
    const shown = typedAt(step.from, step.to)
    const meanings = isAccident(step, index) ? null : step.meanings
    const spoken = !meanings && isLatin(fold(shown)) ? readRomaji(fold(shown), dictionary) : []
    const last = terms.at(-1)
    if (spoken.length > 0) terms.push(...spoken.map((heard) => ({ text: shown, meanings: heard })))
    else if (!meanings && last?.meanings === null && touches(step.from)) last.text += shown
    else terms.push({ text: shown, meanings })
  })
  return terms.filter(({ text: word, meanings }) => (meanings ? meanings.length > 0 : !NOT_WORTH_NAMING.test(word)))
}
