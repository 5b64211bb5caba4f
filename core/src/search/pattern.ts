// What the readers of figures share.
import type { Meaning } from './meaning'

/** A pattern over folded text, and what its groups mean. Null where they mean nothing, as with 30 February. */
export type Pattern = [source: string, read: (groups: string[], now: number) => Meaning | null]

const ENGLISH_NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const KANJI_DIGITS = '一二三四五六七八九'
export const NUMBER = `(\\d{1,3}|${ENGLISH_NUMBERS.join('|')}|[${KANJI_DIGITS}十]{1,3})`

export function numberOf(text = ''): number {
  if (!text.includes('十')) return Number(text) || ENGLISH_NUMBERS.indexOf(text) + 1 || KANJI_DIGITS.indexOf(text) + 1
  const [tens, ones] = text.split('十')
  return (tens ? numberOf(tens) : 1) * 10 + (ones ? numberOf(ones) : 0)
}
