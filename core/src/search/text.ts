// Turns text, as people type it, into the units and keys that search compares.
const KATAKANA_OFFSET = 0x60
/** Japanese has no spaces, so each of its characters is a unit. */
const UNIT = /[a-zθ]+|\d+|[ぁ-ゖー々\u4e00-\u9fff]/g

export interface Unit {
  text: string
  start: number
  end: number
}

const FULL_WIDTH_OFFSET = 0xfee0
/** Text that normalising would leave as it is. */
const ALREADY_TIDY = /^[ -~θ°×–−→·、。々〜ぁ-ゖァ-ー\u4e00-\u9fff]*$/

/** One width, and no accents on Latin letters. Android's Hermes sends each `normalize` to Java, so most text skips it. */
export function tidy(text: string): string {
  const narrow = text.replace(/[！-～]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - FULL_WIDTH_OFFSET))
  if (ALREADY_TIDY.test(narrow)) return narrow
  return narrow
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
}

/** One case and one kana. Tidy text keeps its length, so a place in one is a place in the other. */
export const fold = (tidyText: string): string =>
  tidyText
    .replace(/[A-ZΘ]/g, (letter) => letter.toLowerCase())
    .replace(/[ァ-ヴ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ヶヵ箇け](?=月)/g, 'か')
    .replace(/(?<=[\u4e00-\u9fff])[ヶヵけ](?=[岳原峰])/g, 'が')

export const unitsOf = (folded: string): Unit[] =>
  [...folded.matchAll(UNIT)].map(({ 0: text, index }) => ({ text, start: index, end: index + text.length }))

/** Without spaces or marks, so that `sig wx`, `SIGWX` and `sig-wx` are one. */
export const keyOf = (text: string): string => fold(tidy(text)).match(UNIT)?.join('') ?? ''

export const isLatin = (text: string): boolean => /^[a-zθ]+$/.test(text)
export const isKana = (text: string): boolean => /^[ぁ-ゖー]+$/.test(text)

/** What an English word may be a form of. */
export const stemsOf = (word: string): string[] =>
  [
    word.replace(/(?<=...)s$/, ''),
    word.replace(/(?<=...)(es|ed|ing|y)$/, ''),
    word.replace(/(?<=..)(ed|ing)$/, 'e'),
    word.replace(/(?<=..)(.)\1(ed|ing|y)$/, '$1'),
    word.replace(/(?<=..)ies$/, 'y'),
  ].filter((stem) => stem !== word)

const SYLLABLES_AFTER_N: Record<string, string> = { あ: 'な', い: 'に', え: 'ね', お: 'の', や: 'にゃ', よ: 'にょ' }
const FULL_SIZE: Record<string, string> = { ぁ: 'あ', ぃ: 'い', ぅ: 'う', ぇ: 'え', ぉ: 'お', づ: 'ず', ぢ: 'じ' }

/** Kana without what romaji and hasty typing leave out: `とうきょう` and `tokyo` sound alike. */
export const soundOf = (kana: string): string =>
  kana
    .replace(/[ぁぃぅぇぉづぢ]/g, (letter) => FULL_SIZE[letter] ?? letter)
    .replace(/ん([あいえおやよ])/g, (_, letter: string) => SYLLABLES_AFTER_N[letter] ?? letter)
    .replace(/ー|ん(?=[な-の])/g, '')
    .replace(/(?<=[おこそとのほもよろごぞどぼぽょ])[うお]+|(?<=[うくすつぬふむゆるぐずぶぷゅ])う/g, '')
