// Every word that search knows, with what it can mean: looked up whole, by its start, by its sound, or despite a slip.
import SearchableMap from 'minisearch/SearchableMap'

import { FAMILY_NAMES } from '../catalogue'
import { FAMILIES, type ChartDef } from '../catalogue/chart'
import { carries, type GlossaryEntry } from '../glossary'
import { both } from '../language'
import { ABSENT } from './absent'
import { createFigureReader, type FiguresAt } from './figures'
import { atLevel } from './levelsAndLeads'
import { meaningOf, weighByTargets, type Meaning } from './meaning'
import { meaningsOf, placeWords } from './places'
import { inKana, japaneseWords } from './readings'
import { isKana, isLatin, keyOf, soundOf, stemsOf, tidy } from './text'
import { FILLER, HINTS, PERIODS, SUBJECTS, type Subject } from './vocabulary'

/** Each lookup gives null for a word that is not known, and no meanings for one that asks for nothing. */
export interface Dictionary {
  whole: (key: string) => Meaning[] | null
  bySound: (kana: string) => Meaning[] | null
  byStart: (key: string) => Meaning[] | null
  despiteSlip: (key: string) => Meaning[] | null
  /** Codes that begin with the key, or hold it if it is a number. */
  inCodes: (key: string) => Meaning | null
  /** The glossary's entries that are called so. */
  marks: (text: string) => Meaning[]
  figuresAt: FiguresAt
}

/** Work that pauses often, so that its caller can spread it over several frames. */
export type Steps<Result> = Generator<void, Result, void>

const BY_CODE = both('Its code', 'コードが一致')
const MOST_COMPLETIONS = 10
const IN_NAME = 0.7
const IN_PURPOSE = 0.4

const codesOf = ({ code, id, aliases }: ChartDef): string[] =>
  code ? [code, id, ...code.split(' '), ...aliases.filter((alias) => /^[A-Z]+\d+$/.test(alias))].map(keyOf) : []

const wordsIn = (text: string): string[] => [
  ...(text.match(/[A-Za-z]{3,}/g) ?? []),
  ...(/[ぁ-\u9fff]/.test(text) ? japaneseWords(text) : []),
]

function* chartsByWord(
  charts: readonly ChartDef[],
  read: (chart: ChartDef) => string[],
): Steps<Map<string, Set<ChartDef>>> {
  const found = new Map<string, Set<ChartDef>>()
  // The charts of a series share most of their sentences.
  const wordsByText = new Map<string, string[]>()
  for (const chart of charts) {
    for (const text of read(chart)) {
      const words = wordsByText.get(text) ?? wordsIn(text).map((word) => word.toLowerCase())
      wordsByText.set(text, words)
      for (const word of words) found.set(word, (found.get(word) ?? new Set<ChartDef>()).add(chart))
    }
    yield
  }
  return found
}

/** A symbol such as × has no key, and stands for itself. */
const markKeyOf = (text: string): string => keyOf(text) || tidy(text).trim()

const markOf = (mark: GlossaryEntry): Meaning => ({
  label: mark.name,
  mark,
  weigh: ({ panels }) => (panels.some((panel) => carries(panel, mark)) ? 1 : 0),
})

/** A guess says that the app lacks something only where it can be nothing else. */
function possibleOf(guesses: Meaning[]): Meaning[] | null {
  const had = guesses.filter(({ absent }) => !absent)
  return guesses.length > 0 ? [...new Set(had.length > 0 ? had : guesses)] : null
}

const swapsOf = (key: string): string[] =>
  [...key.slice(1)].map((letter, at) => key.slice(0, at) + letter + key.charAt(at) + key.slice(at + 2))

export function* buildDictionary(charts: readonly ChartDef[], glossary: readonly GlossaryEntry[]): Steps<Dictionary> {
  const words = new Map<string, Meaning[]>()
  const sounds = new Map<string, Meaning[]>()
  const join = (map: Map<string, Meaning[]>, key: string, meanings: Meaning[]): void =>
    void map.set(key, [...new Set([...(map.get(key) ?? []), ...meanings])])

  function add(word: string, ...meanings: Meaning[]): void {
    const key = keyOf(word)
    join(words, key, meanings)
    if (isLatin(key)) return
    const reading = keyOf(inKana(word))
    if (!isKana(reading) || reading.length < 2) return
    join(words, reading, meanings)
    join(sounds, soundOf(reading), meanings)
  }
  function* addSubjects(subjects: [Subject, Meaning][]): Steps<void> {
    for (const [[english, japanese, others], meaning] of subjects) {
      for (const word of [english, japanese, ...(others.match(/\S+/g) ?? [])]) add(word, meaning)
      yield
    }
  }

  yield* addSubjects(SUBJECTS.map((subject) => [subject, meaningOf(subject)]))
  yield* addSubjects(PERIODS.map((period) => [period, meaningOf(period, 'time')]))
  yield* addSubjects(HINTS.map((hint) => [hint, meaningOf(hint, 'hint')]))
  yield* addSubjects(ABSENT)
  const surface = atLevel('surface')
  for (const word of ['surface', 'sfc', 'ground', '地上', '地表']) add(word, surface)
  for (const family of FAMILIES) {
    const label = FAMILY_NAMES[family]
    const meaning = { label, weigh: weighByTargets(`@${family}`) }
    for (const word of [label.en, label.ja]) if (!words.has(keyOf(word))) add(word, meaning)
  }
  const placeKeys = new Set<string>()
  for (const { place, words: townWords, airportWords } of placeWords()) {
    for (const own of [townWords, airportWords].filter(({ length }) => length > 0)) {
      const meanings = meaningsOf(place, own === airportWords)
      for (const key of own.map(keyOf)) {
        placeKeys.add(key)
        join(words, key, meanings)
      }
      if (!own.includes(place.shortNames.ja)) continue
      join(sounds, soundOf(place.reading), meanings)
      // A shorter reading would turn up inside other words.
      if (place.reading.length > 3) join(words, place.reading, meanings)
    }
    yield
  }

  const codes = new Map<ChartDef, string[]>()
  for (const chart of charts) {
    codes.set(chart, codesOf(chart))
    yield
  }
  const allCodes = [...new Set([...codes.values()].flat())]
  function inCodes(key: string): Meaning | null {
    // Letters inside a code mean nothing (`as` in FEAS), but its digits do (`5782`).
    const isNumber = /^\d+$/.test(key)
    const holds = (code: string): boolean => (isNumber ? code.includes(key) : code.startsWith(key))
    if (!allCodes.some(holds)) return null
    return {
      label: BY_CODE,
      weigh: (chart) => (codes.get(chart)?.includes(key) ? 2 : codes.get(chart)?.some(holds) ? 1 : 0),
    }
  }
  const codeKeys = SearchableMap.from(allCodes.map((code) => [code, true] as const))

  const filler = new Set(FILLER.map(keyOf))
  const whole = (key: string): Meaning[] | null =>
    words.get(key) ??
    (filler.has(key) ? [] : null) ??
    (isLatin(key) ? stemsOf(key) : []).flatMap((stem) =>
      filler.has(stem) ? [[]] : words.has(stem) ? [words.get(stem) ?? []] : [],
    )[0] ??
    null

  for (const [word, named] of yield* chartsByWord(charts, ({ names, shortNames }) => [
    ...Object.values(names),
    ...Object.values(shortNames),
  ])) {
    const known = whole(keyOf(word))
    yield
    if (known?.length === 0 || known?.[0]?.absent || placeKeys.has(keyOf(word))) continue
    const label = known?.[0]?.label ?? both(`“${word}” in its name`, `名称に「${word}」`)
    add(word, ...(known ?? []), { label, role: known?.[0]?.role, weigh: (chart) => (named.has(chart) ? IN_NAME : 0) })
  }
  // A mark's word finds the charts that carry it, unless the word has a meaning already.
  const marks = new Map<string, Meaning[]>()
  for (const entry of glossary) {
    const meaning = markOf(entry)
    for (const name of Object.values(entry.name)) join(marks, markKeyOf(name), [meaning])
    for (const word of entry.words) {
      const key = markKeyOf(word)
      join(marks, key, [meaning])
      const isShort = key.length < (/^[a-z\d]*$/.test(key) ? 3 : 2)
      const isFree = whole(key)?.[0]?.mark ?? (!whole(key) && !inCodes(key) && !/^\d+$/.test(key))
      if (isFree && !isShort) add(word, meaning)
    }
    yield
  }
  // The purposes are prose, so a word of theirs counts only where it has no other meaning.
  for (const [word, described] of yield* chartsByWord(charts, ({ purpose, subtitle }) =>
    [purpose, subtitle].flatMap(Object.values),
  )) {
    yield
    if (whole(keyOf(word)) || isKana(word) || inCodes(word)) continue
    const label = both(`“${word}” in its description`, `説明に「${word}」`)
    add(word, { label, role: 'hint', weigh: (chart) => (described.has(chart) ? IN_PURPOSE : 0) })
  }

  // A tree finds words by their start or despite a slip, but is slow to read and change, so it is filled last.
  const tree = new SearchableMap<Meaning[]>()
  for (const [key, meanings] of words) {
    tree.set(key, meanings)
    yield
  }

  function despiteSlip(key: string): Meaning[] | null {
    // One kanji for another is a slip of conversion. In a short word, one letter for another is another word.
    const isShort = key.length < (/^[a-z\d]+$/.test(key) ? 6 : isKana(key) ? 5 : 3)
    const isLikely = (near: string): boolean =>
      near.startsWith(key.slice(0, key.length > 3 ? 1 : 2)) && (!isShort || near.length > key.length || /\d/.test(key))
    const nearIn = <T>(map: SearchableMap<T>): string[] => {
      const swapped = swapsOf(key).filter((swap) => map.has(swap))
      if (swapped.length > 0) return swapped
      const near = [...map.fuzzyGet(key, key.length >= 9 ? 2 : 1)].filter(([word]) => isLikely(word))
      const least = Math.min(...near.map(([, [, distance]]) => distance))
      return near.flatMap(([word, [, distance]]) => (distance === least ? word : []))
    }
    const meanings = [
      ...nearIn(codeKeys).flatMap((code) => inCodes(code) ?? []),
      ...nearIn(tree).flatMap((word) => words.get(word) ?? []),
    ]
    return possibleOf(meanings)
  }

  function byStart(key: string): Meaning[] | null {
    const code = inCodes(key)
    // A first letter or two are more often a code's than a word's.
    const longer = code && key.length < 3 ? [] : [...tree.atPrefix(key)]
    // A letter or two begin too many of the glossary's words.
    const likely = key.length < 4 ? longer.filter(([, [first]]) => !first?.mark) : longer
    const nearest = likely.sort(([a], [b]) => a.length - b.length).slice(0, MOST_COMPLETIONS)
    return possibleOf([...nearest.flatMap(([, meant]) => meant), ...(code ? [code] : [])])
  }

  return {
    whole,
    bySound: (kana) => sounds.get(soundOf(kana)) ?? null,
    byStart,
    despiteSlip,
    inCodes,
    marks: (text) => marks.get(markKeyOf(text)) ?? [],
    figuresAt: createFigureReader(),
  }
}
