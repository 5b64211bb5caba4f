// The address table: where each chart comes from, and how well that address is attested.
import { DAY, HOUR, toDigits, type ChartDef } from '@chart-viewer/core'

import { DATA, NOAA, WWW } from '../upstream/hosts'
import { ashfall } from './ashfall'
import { fixed, probe, slots } from './files'
import { layered } from './layered'
import type { Source } from './source'
import { datedPdf, overwrittenPdf, surface } from './surface'
import { yellowSand } from './yellow-sand'

export type Evidence = 'fetched' | 'several' | 'once' | 'inferred'
/** A pattern matches a chart's whole id, or its family. The first row that matches applies. */
type Row = [pattern: string, source: (chart: ChartDef) => Source, evidence: Evidence, note?: string]

const NUMERICAL = `${WWW}/bosai/numericmap/data/nwpmap`
const AVIATION = `${DATA}/airinfo/data/pict`
const COMMENTARY = `${DATA}/yoho/data/jishin`
const SEA = `${DATA}/kaiyou/data/db/kaikyo/daily/image/HQ`

const runHours = ({ schedule }: ChartDef): number[] =>
  'runs' in schedule ? schedule.runs.map(({ at }) => at / HOUR) : []

const wave = (id: string, extension: string): Source =>
  probe(`${DATA}/waveinf/data/chart/${id}{YYMMDDHH}.${extension}`, 12 * HOUR, (time) =>
    ['', '/gmd'].map(
      (prefix) => `${DATA}${prefix}/waveinf/data/chart/${id}${toDigits(time).slice(2, 10)}.${extension}`,
    ),
  )

const seaTemperature = (): Source =>
  probe(`${SEA}/{YYYY}/sstD_HQ{YYYYMMDD}.png`, DAY, (time) => [
    `${SEA}/${toDigits(time).slice(0, 4)}/sstD_HQ${toDigits(time).slice(0, 8)}.png`,
  ])

const aerodrome = ({ id }: ChartDef): Source => fixed(`${AVIATION}/taf/QMCD98_${id.slice(-4).toUpperCase()}.png`)
const aviationRuns = (chart: ChartDef): Source => slots(`${AVIATION}/nwp/${chart.id}_{HH}.png`, runHours(chart))

const OLD_PATH = 'seen once, in 2020, under /gmd'

const ROWS: Row[] = [
  ['spas', () => surface('near', 'now', datedPdf('SPAS')), 'fetched', 'large PDF: once'],
  ['asas', () => surface('asia', 'now', datedPdf('ASAS')), 'fetched'],
  ['fsas24-japan', () => surface('near', 'ft24'), 'fetched', '600 px only'],
  ['fsas48-japan', () => surface('near', 'ft48'), 'fetched', '600 px only'],
  ['fsas24', () => surface('asia', 'ft24', overwrittenPdf('FSAS24')), 'fetched', 'rule that dates the PDF: once'],
  ['fsas48', () => surface('asia', 'ft48', overwrittenPdf('FSAS48')), 'fetched', 'large PDF: several'],

  ['upper|numerical', (chart) => slots(`${NUMERICAL}/${chart.id}_{HH}.pdf`, runHours(chart)), 'fetched'],

  ['awjp', ({ id }) => wave(id, 'pdf'), 'several'],
  ['fwjp', ({ id }) => wave(id, 'pdf'), 'inferred', OLD_PATH],
  ['awpn|fwpn', ({ id }) => wave(id, 'png'), 'inferred', OLD_PATH],

  ['fcvx\\d\\d', ({ id }) => fixed(`${DATA}/cpd/data/longfcst/fax/${id}_12.png`), 'fetched'],
  ['fefe19|fzcx50|fxxn519', ({ id }) => fixed(`${NUMERICAL}/${id}.png`), 'fetched'],

  ['fbjp', () => fixed(`${AVIATION}/fbjp/fbjp.png`), 'fetched'],
  ['fbjp112', aviationRuns, 'several'],
  ['fxjp106', aviationRuns, 'fetched'],
  ['fb(sp|sn|tk|os|kg|ok)\\d\\d', ({ id }) => fixed(`${AVIATION}/low-level_sigwx/${id}.png`, 3 * HOUR), 'fetched'],
  ['qyya83', () => fixed(`${AVIATION}/ajpn_cmnt/qyya83.png`), 'several'],
  ['qgma98', () => fixed(`${AVIATION}/sigmet/QGMA98.png`), 'once'],
  ['qmcd98-rjfk', aerodrome, 'fetched'],
  ['qmcd98-\\w{4}', aerodrome, 'inferred', 'the pattern was fetched for RJFK'],
  ['sigwx-high-asia', () => fixed(`${NOAA}/data/products/fax/F24_sigwx_hi_e.gif`), 'several', 'has moved before'],
  ['wind-fl340-asia', () => fixed(`${NOAA}/data/products/fax/F24_wind_340_e.gif`), 'several', 'the pattern only'],

  ['rain-past-1h', (chart) => layered(chart, 'ra', 'rain01'), 'several'],
  ['rain-past-24h', (chart) => layered(chart, 'ra', 'rain24'), 'once'],
  ['rain-next-6h', (chart) => layered(chart, 'srf', 'rain01'), 'several'],
  ['rain-next-15h', (chart) => layered(chart, 'srf15', 'rain01'), 'several'],
  ['lightning', (chart) => layered(chart, 'thunder', 'thunder'), 'once'],
  ['commentary-short', () => fixed(`${COMMENTARY}/kaisetsu_tanki_latest.pdf`), 'fetched'],
  ['commentary-week', () => fixed(`${COMMENTARY}/kaisetsu_shukan_latest.pdf`), 'several'],
  ['ashfall-sakurajima', () => ashfall('506'), 'fetched', 'index to file name: inferred'],
  ['yellow-sand', yellowSand, 'several'],
  ['sea-temperature', seaTemperature, 'several'],
]

export function addressOf(chart: ChartDef): { source: Source; evidence: Evidence; note?: string } {
  const row = ROWS.find(([pattern]) => [chart.id, chart.family].some((name) => RegExp(`^(${pattern})$`).test(name)))
  if (!row) throw new Error(`The address table has no row for ${chart.id}.`)
  const [, source, evidence, note] = row
  return { source: source(chart), evidence, note }
}
