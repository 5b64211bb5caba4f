// Reads the levels and the times in a question, in whichever unit and language they come.
import type { ChartDef, Level } from '../catalogue/chart'
import { both, type Bilingual } from '../language'
import { HOUR } from '../time'
import { meaningOf, weighByTargets, type Meaning } from './meaning'
import { PAST } from './vocabulary'

/** The flight level of each pressure level in the standard atmosphere. */
const FLIGHT_LEVELS = { 850: 50, 700: 100, 500: 180, 400: 240, 300: 300, 250: 340, 200: 390 }
const LEVELS = Object.keys(FLIGHT_LEVELS).join('|')
const ENGLISH_NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const KANJI_DIGITS = '一二三四五六七八九'
const NUMBER = `(\\d{1,3}|${ENGLISH_NUMBERS.join('|')}|[${KANJI_DIGITS}十]{1,3})`
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ')
const KANJI_WEEKDAYS = '日月火水木金土'

function numberOf(text: string): number {
  if (!text.includes('十')) return Number(text) || ENGLISH_NUMBERS.indexOf(text) + 1 || KANJI_DIGITS.indexOf(text) + 1
  const [tens, ones] = text.split('十')
  return (tens ? numberOf(tens) : 1) * 10 + (ones ? numberOf(ones) : 0)
}

export const atLevel = (level: Level): Meaning => ({
  label: level === 'surface' ? both('Surface', '地上') : both(`${level} hPa`, `${level}hPa`),
  level,
  weigh: ({ levels, family }) => (levels.includes(level) ? (family === 'surface' ? 1 : 0.85) : 0),
})

function atFlightLevel(flightLevel: number): Meaning {
  const heightsOf = ({ levels, names }: ChartDef): number[] => {
    const named = /FL(\d+)/.exec(names.en)
    return named ? [Number(named[1])] : levels.flatMap((level) => FLIGHT_LEVELS[level as 850] ?? [])
  }
  return {
    label: both(`Near FL${flightLevel}`, `FL${flightLevel}付近`),
    weigh(chart) {
      const gap = Math.min(...heightsOf(chart).map((height) => Math.abs(height - flightLevel)))
      return gap > 30 ? 0 : (chart.family === 'aviation' ? 1 : 0.9) - gap / 100
    },
  }
}

const alongMeridian = (east: string): Meaning => ({
  label: both(`${east}°E`, `東経${east}度`),
  weigh: ({ names }) => (names.en.includes(`${east}°E`) ? 1 : 0),
})

const [weekly, twoWeekly, monthly] = ['fefe19 commentary-week fzcx50 fxxn519', 'fcvx2?', 'fcvx1?'].map(weighByTargets)
const outlookFor = (lead: number): Meaning['weigh'] | undefined =>
  lead > 15 * 24 ? monthly : lead > 7 * 24 ? twoWeekly : lead >= 3 * 24 ? weekly : undefined

/** A chart's own lead counts most, then one within `slack` hours, then the outlook that spans it. */
function atLead(lead: number, label: Bilingual, slack: number): Meaning {
  const inName = new RegExp(`(?<![\\d・])${lead}時間`)
  return {
    label,
    role: 'time',
    lead,
    weigh(chart) {
      const { leadHours, names, family } = chart
      const gap = Math.min(...leadHours.map((hours) => Math.abs(hours - lead)))
      if (gap === 0) return family === 'outlook' ? 0.8 : 1 - Math.min(leadHours.length - 1, 3) * 0.02
      if (slack === 0 && inName.test(names.ja)) return 0.95
      return Math.max(gap <= slack ? 0.6 : 0, 0.7 * (outlookFor(lead)?.(chart) ?? 0))
    },
  }
}

// Charts are drawn every 3 hours at first, then every 12 and every 24: an hour between them takes its neighbours.
const spacingAt = (lead: number): number => (lead > 48 ? 24 : lead > 15 ? 12 : 1)
const inHours = (lead: number): Meaning =>
  atLead(lead, both(`${lead} h`, `${lead}時間`), lead % spacingAt(lead) === 0 ? 0 : spacingAt(lead) / 2)
const inDays = (days: number): Meaning =>
  atLead(days * 24, both(`${days} ${days === 1 ? 'day' : 'days'} ahead`, `${days}日先`), days <= 2 ? 12 : 1)

/** The coming one, by the calendar in Japan. */
function onWeekday(weekday: number, now: number): Meaning {
  const today = new Date(now + 9 * HOUR).getUTCDay()
  return inDays(((weekday - today + 6) % 7) + 1)
}

const spanning = (label: Bilingual, days: number): Meaning => ({
  label,
  role: 'time',
  weigh: (chart) => outlookFor(days * 24)?.(chart) ?? 0,
})

const AHEAD = '(?:後|先|目|間|ご|さき)?'
type Reader = (figure: string, now: number) => Meaning

// Partly typed units count too, so that results do not blink away between `500` and `500hPa`.
const PATTERNS: [string, Reader][] = [
  [
    `(${LEVELS})\\s*(?:hpa|hp|h|mbar|mba|mb|m|millibars?|hectopascals?|へくとぱすかる|へくと|みりばーる)?`,
    (level) => atLevel(Number(level)),
  ],
  ['(?:fl|flight level)\\s*(\\d{2,3})', (level) => atFlightLevel(Number(level))],
  ['(\\d{1,2}),?000\\s*(?:ft|feet|ふぃーと)', (thousands) => atFlightLevel(Number(thousands) * 10)],
  [`${NUMBER}[\\s-]*(?:hours?|hou|ho|hrs?|h|時間|じかん)${AHEAD}`, (hours) => inHours(numberOf(hours))],
  [`${NUMBER}\\s*(?:(?:hours?|h|days?) ago|(?:時間|日)前)`, () => meaningOf(PAST, 'time')],
  // An hour of the clock is not a lead.
  ['(\\d\\d?)\\s*(?:utc|z|jst|am|pm|時)', () => ({ label: both('', ''), role: 'hint', weigh: () => 0 })],
  ['(?:東経\\s*)?(1[2-4]\\d(?:\\.5)?)\\s*(?:°?\\s*e(?:ast)?|度)', alongMeridian],
  ['(?:ft|t)\\s*[=+]?\\s*(\\d{1,3})(?:\\s*h)?', (hours) => inHours(Number(hours))],
  [`${NUMBER}[\\s-]*(?:days?|d|日|にち)${AHEAD}`, (days) => inDays(numberOf(days))],
  [`(?:day|d)\\s*\\+?\\s*${NUMBER}`, (days) => inDays(numberOf(days))],
  ['(tomorrow|tomorow|tommorow|tmrw|next day|明日|翌日|明朝|あした|あす|ashita)', () => inDays(1)],
  ['(day after tomorrow|明後日|あさって|asatte)', () => inDays(2)],
  ['(明々後日|明明後日|しあさって|shiasatte)', () => inDays(3)],
  [
    `(${WEEKDAYS.join('|').toLowerCase()})`,
    (name, now) =>
      onWeekday(
        WEEKDAYS.findIndex((weekday) => weekday.toLowerCase() === name),
        now,
      ),
  ],
  [`([${KANJI_WEEKDAYS}])曜日?`, (name, now) => onWeekday(KANJI_WEEKDAYS.indexOf(name), now)],
  [
    `${NUMBER}[\\s-]*(?:weeks?|週間?|しゅうかん)${AHEAD}`,
    (text) => spanning(both(`Week ${numberOf(text)}`, `${numberOf(text)}週間先`), numberOf(text) * 7),
  ],
  [`(1|one|一)[\\s-]*(?:months?|か月|かげつ)${AHEAD}`, () => spanning(both('The month ahead', '1か月先'), 30)],
  ['(12|24|36|48|72|96|120|144|168|192|216|240|264)', (hours) => inHours(Number(hours))],
]
// A figure ends where a word does.
const END = '(?!(?<=[a-z])[a-z]|(?<=\\d)\\d)'
const READERS = PATTERNS.map(([source, read]) => ({ pattern: new RegExp(source + END, 'y'), read }))

/** One object for one meaning, so that its charts are weighed once and not on every keystroke. */
const meanings = new Map<string, Meaning>()

/** Each figure that begins at `start` of the folded text. */
export const figuresAt = (text: string, start: number, now: number): { end: number; meaning: Meaning }[] =>
  READERS.flatMap(({ pattern, read }) => {
    pattern.lastIndex = start
    const match = pattern.exec(text)
    if (!match) return []
    const meaning = read(match[1] ?? '', now)
    const known = meanings.get(meaning.label.en) ?? meaning
    meanings.set(known.label.en, known)
    return { end: pattern.lastIndex, meaning: known }
  })
