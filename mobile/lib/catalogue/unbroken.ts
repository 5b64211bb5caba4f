// Keeps a figure and its unit on one line.
const WORD_JOINER = '\u2060'
const NO_BREAK_SPACE = '\u00a0'

/** Japanese may otherwise break between any two characters, as in 72時／間. */
export const unbroken = (text: string): string =>
  text
    .replace(/(?<=\d) (?=(h|hPa|°C)\b)|(?<=\b[Dd]ay) (?=\d)/g, NO_BREAK_SPACE)
    .replace(/\d(時間|日先|週間|か月|日|度|分)/g, (figure) => [...figure].join(WORD_JOINER))
