// Finds the figures in a question: levels, lead times, values and dates.
import { DAYS_AND_CLOCKS } from './dates'
import { LEVELS_AND_LEADS } from './levelsAndLeads'
import type { Meaning } from './meaning'
import { VALUES } from './values'

/** Each figure that begins at `start` of the folded text. */
export type FiguresAt = (text: string, start: number, now: number) => { end: number; meaning: Meaning }[]

/** A figure ends where a word does. */
const END = '(?!(?<=[a-z])[a-z]|(?<=\\d)\\d)'

export function createFigureReader(): FiguresAt {
  const readers = [...LEVELS_AND_LEADS, ...VALUES, ...DAYS_AND_CLOCKS].map(([source, read]) => ({
    pattern: new RegExp(source + END, 'y'),
    read,
  }))
  // One object for one meaning, so that its charts are weighed once and not on every keystroke.
  const known = new Map<string, Meaning>()
  function shared(meaning: Meaning): Meaning {
    if (meaning.when) return meaning
    const name = `${meaning.label.en} ${meaning.absent?.name.en}`
    if (!known.has(name)) known.set(name, meaning)
    return known.get(name) ?? meaning
  }
  return (text, start, now) =>
    readers.flatMap(({ pattern, read }) => {
      pattern.lastIndex = start
      const match = pattern.exec(text)
      const meaning = match && read(match.slice(1), now)
      return meaning ? { end: pattern.lastIndex, meaning: shared(meaning) } : []
    })
}
