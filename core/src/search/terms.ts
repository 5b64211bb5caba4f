// Turns text, as people type it, into the terms that search compares.
const KATAKANA_OFFSET = 0x60
const LEVELS = '200|250|300|400|500|700|850'
// Partly typed units count too, so that results do not blink away between `500` and `500hPa`.
const LEVEL = new RegExp(
  `(?<![a-z\\d])(${LEVELS})\\s*(?:(?:hpa|hp|h|mbar|mba|mb|m|millibars?)(?![a-z])|へくとぱすかる|みりばーる)`,
  'g',
)
const LEAD = /(?<![a-z\d])(\d{1,3})[\s-]*(?:(?:hours|hour|hou|ho|hrs|hr|h)(?![a-z])|時間|じかん)/g
const TERM = /[a-z\dθ]+|[ぁ-ゖー々\u4e00-\u9fff]+/g

/** One width, one case, one kana. */
export const fold = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヴ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ヶヵケ箇]月|け月/g, 'か月')

/** Levels become `500hpa` and lead times `24h`, in whichever unit and language they came. */
export const termsOf = (text: string): string[] =>
  fold(text).replace(LEVEL, ' $1hpa ').replace(LEAD, ' $1h ').match(TERM) ?? []

export const isJapanese = (term: string): boolean => term >= '\u3005'
