// The 30-minute atmospheric analysis: maps of flight levels, and sections along airways and meridians.
import { both, type Bilingual } from '../language'
import { MINUTE } from '../time'
import { coded, type ChartEntry, type Series } from './chart'
import { inferredFrom, LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { atLeads, plot } from './plots'

const common = {
  pages: PAGES.aviation,
  timeBasis: 'base',
  schedule: { kind: 'interval', period: 30 * MINUTE, delay: 30 * MINUTE },
  subtitle: both('Wind, temperature and vertical shear', '風・気温・鉛直シアー'),
} satisfies Partial<ChartEntry>

const seriesOf = (id: string, kind: Bilingual): Series => ({
  id,
  code: null,
  names: both(`30-minute analysis: ${kind.en}`, `三十分大気解析（${kind.ja}）`),
})
const levels = seriesOf('wanlf', both('flight levels', '平面図'))
const airways = seriesOf('wanlc-airways', both('airway sections', '航空路断面図'))
const meridians = seriesOf('wanlc-meridians', both('meridian sections', '経度断面図'))

const twoDigits = (number: number): string => String(number).padStart(2, '0')

const levelCharts = Array.from({ length: 21 }, (_, index): ChartEntry => {
  const tens = twoDigits(5 + 2 * index)
  const level = `FL${tens}0`
  const label = both(level, level)
  return {
    ...common,
    ...coded(`WANLF1${tens}`),
    names: both(`30-minute analysis, ${level}`, `三十分大気解析（平面図・${level}）`),
    shortNames: both(`Analysis, ${level}`, `大気解析 ${level}`),
    purpose: both(
      `The latest wind, temperature and vertical shear at ${level} over Japan.`,
      `日本上空の${level}の風・気温・鉛直シアーを、最新の解析で確かめます。`,
    ),
    panels: atLeads(
      [plot('level', label, common.subtitle, ['analysedShear', 'analysedLevel', 'warmAndCold', 'barbs'])],
      [0],
    ),
    layout: ['05', '35'].includes(tens) ? LAYOUTS.airAnalysisLevel : inferredFrom(LAYOUTS.airAnalysisLevel),
    topics: ['wind', 'temperature', 'shear', 'turbulence'],
    member: { series: levels, label },
    step: { along: levels.id, label },
    readWith: ['wanlc199', 'fbjp', 'fxjp106'],
  }
})

const SECTION = plot('section', both('Section', '断面図'), common.subtitle, [
  'analysedShear',
  'analysedIsotachs',
  'analysedIsotherms',
  'analysedTropopause',
  'barbs',
])

const section = (series: Series, number: number, line: Bilingual): ChartEntry => ({
  ...common,
  ...coded(`WANLC1${twoDigits(number)}`),
  names: both(`30-minute analysis, section ${line.en}`, `三十分大気解析（断面図・${line.ja}）`),
  shortNames: both(`Section ${line.en}`, `解析断面 ${line.ja}`),
  purpose: both(
    `The latest wind, temperature and vertical shear in a section along ${line.en}.`,
    `${line.ja}の断面で、風・気温・鉛直シアーの最新の解析を確かめます。`,
  ),
  panels: atLeads([SECTION], [0]),
  layout: number === 5 ? LAYOUTS.airAnalysisSection : inferredFrom(LAYOUTS.airAnalysisSection),
  topics: ['section', 'wind', 'temperature', 'shear', 'turbulence', 'jet', 'tropopause'],
  member: { series, label: line },
  readWith: ['fxjp106', 'fbjp', 'axjp140'],
})

const AIRWAYS: [number: number, names: Bilingual][] = [
  [1, both('Fukuoka–Kushiro', '福岡〜釧路')],
  [2, both('Fukuoka–Monbetsu', '福岡〜紋別')],
  [3, both('Tokyo–Wakkanai', '東京〜稚内')],
  [4, both('Tokyo–Memanbetsu', '東京〜女満別')],
  [5, both('Fukuoka–Tokyo', '福岡〜東京')],
  [6, both('Kagoshima–Tokyo', '鹿児島〜東京')],
  [7, both('Ishigaki–Tokyo', '石垣〜東京')],
  [8, both('Yonaguni–Takamatsu', '与那国〜高松')],
  [9, both('Yonaguni–Fukuoka', '与那国〜福岡')],
  [99, both('Yonaguni–Wakkanai', '与那国〜稚内')],
]
const airwayCharts = AIRWAYS.map(([number, names]): ChartEntry => ({
  ...section(airways, number, names),
  place: { id: `airway-${number}`, kind: 'route', names },
}))

const meridianCharts = Array.from({ length: 10 }, (_, index): ChartEntry => {
  const east = 145 - 2.5 * index
  const label = both(`${east}°E`, `東経${east}度`)
  return { ...section(meridians, 50 + index, label), step: { along: meridians.id, label } }
})

export const airAnalysisCharts = [...levelCharts, ...airwayCharts, ...meridianCharts]
