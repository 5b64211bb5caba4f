// Reads Japanese that is typed in Latin letters.
import { toHiragana } from 'wanakana'

import { isKana } from './text'

/** Null where the letters are not romaji. */
export function fromRomaji(word: string): string | null {
  const kana = toHiragana(word.replace(/m(?=[bpm])/g, 'n'))
  return isKana(kana) ? kana : null
}
