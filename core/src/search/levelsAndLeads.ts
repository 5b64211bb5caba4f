// Reads the levels and the lead times in a question, in whichever unit and language they come.
import type { ChartDef, Level } from '../catalogue/chart'
import { both, type Bilingual } from '../language'
import { SEASONAL } from './absent'
import { meaningOf, weighByTargets, type Meaning } from './meaning'
import { NUMBER, numberOf, type Pattern } from './pattern'
import { PAST, SURFACE } from './vocabulary'

/** The flight level of each pressure level in the standard atmosphere. */
const FLIGHT_LEVELS = { 850: 50, 700: 100, 500: 180, 400: 240, 300: 300, 250: 340, 200: 390 }
const LEVELS = Object.keys(FLIGHT_LEVELS).map(Number)
const LOW_LEVEL_TOP = 150
const HPA = 'hpa|mbar|mb|millibars?|hectopascals?|へくとぱすかる|へくと|みりばーる'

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
      if (chart.place?.kind === 'region') return flightLevel <= LOW_LEVEL_TOP ? 0.75 : 0
      return gap > 30 ? 0 : (chart.family === 'aviation' ? 1 : 0.9) - gap / 100
    },
  }
}

const alongMeridian = (east: string): Meaning => ({
  label: both(`${east}°E`, `東経${east}度`),
  weigh: ({ names }) => (names.en.includes(`${east}°E`) ? 1 : 0),
})

const [weekly, twoWeekly, monthly] = ['fefe19 commentary-week fzcx50 fxxn519', 'fcvx2?', 'fcvx1?'].map(weighByTargets)
/** The outlooks that span a lead time. */
export const outlookFor = (lead: number): Meaning['weigh'] | undefined =>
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

const spanning = (label: Bilingual, days: number): Meaning => ({
  label,
  role: 'time',
  weigh: (chart) => outlookFor(days * 24)?.(chart) ?? 0,
})

function missingLevel(hPa: number): Meaning {
  const [closest = 850] = [...LEVELS].sort((a, b) => Math.abs(a - hPa) - Math.abs(b - hPa))
  return { ...atLevel(hPa > 950 ? 'surface' : closest), absent: { name: atLevel(hPa).label } }
}

const seaLevelPressure = (hPa: number): Meaning => ({
  label: both(`${hPa} hPa at sea level`, `海面気圧${hPa}hPa`),
  weigh: weighByTargets(`${SURFACE} #pressure`),
})

/** Models are published every 25 hPa near the ground. Any other figure there is an isobar's or a low's. */
const inHectopascals = (hPa: number): Meaning =>
  hPa > 1000 || (hPa > 860 && hPa % 25 !== 0) ? seaLevelPressure(hPa) : missingLevel(hPa)

const inWeeks = (weeks: number): Meaning =>
  weeks > 5 ? SEASONAL : spanning(both(`Week ${weeks}`, `${weeks}週間先`), weeks * 7)

const AHEAD = '(?:後|先|目|間|ご|さき)?'

// Partly typed units count too, so that results do not blink away between `500` and `500hPa`.
export const LEVELS_AND_LEADS: Pattern[] = [
  [`(${LEVELS.join('|')})\\s*(?:${HPA}|hp|h|mba|m)?`, ([level]) => atLevel(Number(level))],
  [
    `(?<=(?:台風|低気圧|中心|typhoon|low|centre|center).*)(9\\d\\d|1000)\\s*(?:${HPA})`,
    ([hPa]) => seaLevelPressure(Number(hPa)),
  ],
  [`(10[0-8]\\d|\\d{2,3})\\s*(?:${HPA})`, ([hPa]) => inHectopascals(Number(hPa))],
  ['(925|950|975)(?:hp?)?', ([hPa]) => missingLevel(Number(hPa))],
  ['(?:fl|flight level)\\s*(\\d{2,3})', ([level]) => atFlightLevel(Number(level))],
  ['(\\d{1,2}),?(\\d)00\\s*(?:ft|feet|ふぃーと)', (digits) => atFlightLevel(Number(digits.join('')))],
  [`${NUMBER}[\\s-]*(?:hours?|hou|ho|hrs?|h|時間|じかん)${AHEAD}`, ([hours]) => inHours(numberOf(hours))],
  ['(36|48|72|96)時', ([hours]) => inHours(Number(hours))],
  [`${NUMBER}\\s*(?:(?:hours?|h) ago|時間前)`, () => meaningOf(PAST, 'time')],
  ['(?:東経\\s*)?(1[2-4]\\d(?:\\.5)?)\\s*(?:°?\\s*e(?:ast)?|度)', ([east = '']) => alongMeridian(east)],
  ['(?:ft|t)\\s*[=+]?\\s*(\\d{1,3})(?:\\s*h)?', ([hours]) => inHours(Number(hours))],
  [`${NUMBER}[\\s-]*(?:days?|d|(?:日|にち)(?:先|目|間|さき|(?=予[報想])))`, ([days]) => inDays(numberOf(days))],
  [`(?:day|d)\\s*\\+?\\s*${NUMBER}`, ([days]) => inDays(numberOf(days))],
  [`${NUMBER}[\\s-]*(?:weeks?|週間?|しゅうかん)${AHEAD}`, ([weeks]) => inWeeks(numberOf(weeks))],
  [
    `${NUMBER}[\\s-]*(?:months?|か月|かげつ)${AHEAD}`,
    ([months]) => (numberOf(months) > 1 ? SEASONAL : spanning(both('The month ahead', '1か月先'), 30)),
  ],
  ['(12|24|36|48|72|96|120|144|168|192|216|240|264)', ([hours]) => inHours(Number(hours))],
]
