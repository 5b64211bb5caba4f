// The sequential forecast of each aerodrome.
import { both, type Bilingual } from '../language'
import { dailyReleases, everyHours, hours } from '../schedule'
import type { ChartEntry, Series } from './chart'
import type { Element } from './elements'
import { inferredFrom, LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { plot } from './plots'

const series: Series = {
  id: 'qmcd98',
  code: 'QMCD98',
  names: both('Aerodrome sequential forecast', '飛行場時系列予報'),
}
const AERODROMES: [icao: string, names: Bilingual, regional: string][] = [
  ['RJCC', both('New Chitose', '新千歳'), 'fbsp39'],
  ['RJSK', both('Akita', '秋田'), 'fbsn39'],
  ['RJSI', both('Hanamaki', '花巻'), 'fbsn39'],
  ['RJSY', both('Shonai', '庄内'), 'fbsn39'],
  ['RJSC', both('Yamagata', '山形'), 'fbsn39'],
  ['RJSS', both('Sendai', '仙台'), 'fbsn39'],
  ['RJSF', both('Fukushima', '福島'), 'fbsn39'],
  ['RJSN', both('Niigata', '新潟'), 'fbtk39'],
  ['RJAA', both('Narita', '成田'), 'fbtk39'],
  ['RJTT', both('Haneda', '羽田'), 'fbtk39'],
  ['RJGG', both('Chubu', '中部'), 'fbtk39'],
  ['RJBB', both('Kansai', '関西'), 'fbos39'],
  ['RJFF', both('Fukuoka', '福岡'), 'fbos39'],
  ['RJFK', both('Kagoshima', '鹿児島'), 'fbos39'],
  ['ROAH', both('Naha', '那覇'), 'fbok39'],
]

const TABLE: Element[] = ['runwayWind', 'forecastRows', 'tintedCells', 'thunderChance']
const PARTS = [
  plot('part-1', both('To 12 h', '12時間まで'), both('Part 1: every hour', 'Part 1：1時間ごと'), TABLE),
  plot('part-2', both('To 30 h', '30時間まで'), both('Part 2: every three hours', 'Part 2：3時間ごと'), TABLE),
]

export const aerodromeCharts = AERODROMES.map(([icao, names, regional]): ChartEntry => ({
  id: `qmcd98-${icao.toLowerCase()}`,
  code: `QMCD98 ${icao}`,
  names: both(`${series.names.en}, ${names.en}`, `${series.names.ja}（${names.ja}）`),
  shortNames: both(`${names.en} forecast`, `${names.ja} 時系列予報`),
  subtitle: both('Wind, visibility, ceiling and weather', '風・視程・シーリング・天気'),
  purpose: both(
    `Wind, visibility, ceiling and weather at ${names.en}, for up to 30 hours.`,
    `${names.ja}空港の風・視程・シーリング・天気を、最長30時間先まで確かめます。`,
  ),
  pages: PAGES.aviation,
  panels: PARTS,
  isComposed: true,
  layout: icao === 'RJFK' ? LAYOUTS.aerodrome : inferredFrom(LAYOUTS.aerodrome),
  schedule: dailyReleases(everyHours(6, hours(5, 5))),
  topics: ['wind', 'visibility', 'thunder'],
  member: { series, label: both(`${names.en} ${icao}`, `${names.ja} ${icao}`) },
  place: { id: icao.toLowerCase(), kind: 'aerodrome', names },
  readWith: [regional, 'qyya86', 'radar'],
}))
