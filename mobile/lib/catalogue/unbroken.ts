// Keeps a figure and its unit on one line.
const WORD_JOINER = '\u2060'
const NO_BREAK_SPACE = '\u00a0'

const LATIN_GAP = /(?<=\d,?) (?=(\d+ )?(h|hPa|°C)\b)|(?<=\b[Dd]ay) (?=\d)/g
const JAPANESE_FIGURE = /(\d[〜・/]\d*)?\d(時間|日先|週間|か月|日|度|分)/g

/** Japanese may otherwise break between any two characters, as in 72時／間. */
export const unbroken = (text: string): string =>
  text.replace(LATIN_GAP, NO_BREAK_SPACE).replace(JAPANESE_FIGURE, (figure) => [...figure].join(WORD_JOINER))
