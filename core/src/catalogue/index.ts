// Every chart and map page, in the order of the families.
import { both, type Bilingual, type Language } from '../language'
import { aviationCharts } from './aviation'
import type { ChartDef, Family } from './chart'
import { disasterCharts } from './disaster'
import { externalMaps } from './external'
import { numericalCharts } from './numerical'
import { outlookCharts } from './outlook'
import { surfaceCharts } from './surface'
import { upperCharts } from './upper'
import { waveCharts } from './wave'

export const CATALOGUE: readonly ChartDef[] = [
  ...surfaceCharts,
  ...upperCharts,
  ...waveCharts,
  ...numericalCharts,
  ...outlookCharts,
  ...aviationCharts,
  ...disasterCharts,
  ...externalMaps,
]

/** The entries that are pictures, which leaves out the map pages. */
export const CHARTS: readonly ChartDef[] = CATALOGUE.filter((chart) => !chart.isExternalPage)

export const FAMILY_NAMES: Record<Family, Bilingual> = {
  surface: both('Surface', '地上'),
  upper: both('Upper-air', '高層'),
  wave: both('Wave', '波浪'),
  numerical: both('Numerical', '数値予報'),
  outlook: both('Outlook', '週間・長期'),
  aviation: both('Aviation', '航空'),
  disaster: both('Disaster', '防災'),
  external: both('External maps', '外部の地図'),
}

const byId = new Map(CATALOGUE.map((chart) => [chart.id, chart]))

/** Ids are matched as people type them into a link: in any case or width. */
export const findChart = (id: string): ChartDef | undefined =>
  byId.get(id) ?? byId.get(id.normalize('NFKC').trim().toLowerCase())

const SHARED_CODES = new Set(
  CATALOGUE.map(({ code }) => code).filter((code, index, codes) => codes.indexOf(code) !== index),
)

/** The code, where it names this chart alone. FSAS24 and FSAS48 each name a chart of Asia and one of Japan. */
export const ownCode = ({ code }: ChartDef): string | null => (SHARED_CODES.has(code) ? null : code)

/** The shortest label that no other chart has: `ASAS`, but `24 h forecast, Japan`. */
export const briefLabel = (chart: ChartDef, language: Language): string => ownCode(chart) ?? chart.shortNames[language]

/** `ASAS · Analysis, Asia`: the code where there is one, then the short name. */
export const chartLabel = (chart: ChartDef, language: Language): string =>
  [chart.code, chart.shortNames[language]].filter(Boolean).join(' · ')
