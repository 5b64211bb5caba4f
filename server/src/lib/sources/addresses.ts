// The address table: where each chart comes from, and how well that address is attested.
import { DAY, hours, toDigits, type ChartDef } from '@chart-viewer/core'

import { AVIATION, BOSAI, DATA, NOAA } from '../upstream/hosts'
import { aerodrome } from './aerodrome'
import { aerodromeCommentary } from './aerodrome-commentary'
import { airAnalysis } from './air-analysis'
import { ashfall } from './ashfall'
import { layered } from './layered'
import { fixed, fixedRuns, fixedValidAtNext, slots } from './overwritten'
import { probe } from './probe'
import { amended, type Source } from './source'
import { datedPdf, overwrittenPdf, surface } from './surface'
import { yellowSand } from './yellow-sand'

export type Evidence = 'fetched' | 'several' | 'once' | 'inferred'
/** A pattern matches a chart's whole id, or its family. The first row that matches applies. */
type Row = [pattern: string, source: (chart: ChartDef) => Source, evidence: Evidence, note?: string]

const NUMERICAL = `${BOSAI}/numericmap/data/nwpmap`
const COMMENTARY = `${DATA}/yoho/data/jishin`
const SEA = `${DATA}/kaiyou/data/db/kaikyo/daily/image/HQ`

/** One address, dated by its publication. */
const at =
  (address: string) =>
  (chart: ChartDef): Source =>
    fixed(chart, address.replace('{id}', chart.id))

const model = (chart: ChartDef): Source => slots(chart, `${NUMERICAL}/${chart.id}_{HH}.pdf`)
const aviationRuns = (chart: ChartDef): Source => slots(chart, `${AVIATION}/nwp/${chart.id}_{HH}.png`)
const lowLevel = (chart: ChartDef): Source => fixedRuns(chart, `${AVIATION}/low-level_sigwx/${chart.id}.png`)

const prefecture = (chart: ChartDef): Source =>
  fixedRuns(chart, `${AVIATION}/low-level_sigwx_p/Lsigp_Fig${chart.id.slice(-3)}.png`)

const fbjp = (chart: ChartDef): Source => amended(fixedValidAtNext(chart, `${AVIATION}/fbjp/fbjp.png`))
const sigmet = (chart: ChartDef): Source => amended(fixed(chart, `${AVIATION}/sigmet/${chart.code}.png`))

const wave =
  (extension: string) =>
  (chart: ChartDef): Source =>
    probe(chart, {
      address: `${DATA}/waveinf/data/chart/${chart.id}{YYMMDDHH}.${extension}`,
      period: hours(12),
      earliest: chart.supportsPast ? hours(2, 15) : hours(4),
      addressesAt(time) {
        const stem = `waveinf/data/chart/${chart.id}${toDigits(time).slice(2, 10)}`
        return [`${DATA}/${stem}.${extension}`, `${DATA}/${stem}_col.pdf`, `${DATA}/gmd/${stem}.${extension}`]
      },
    })

const seaTemperature = (chart: ChartDef): Source =>
  probe(chart, {
    address: `${SEA}/{YYYY}/sstD_HQ{YYYYMMDD}.png`,
    period: DAY,
    earliest: DAY,
    addressesAt: (time) => [`${SEA}/${toDigits(time).slice(0, 4)}/sstD_HQ${toDigits(time).slice(0, 8)}.png`],
  })

const OLD_PATH = 'seen once, in 2020, under /gmd'

const ROWS: Row[] = [
  ['spas', (chart) => surface(chart, 'near.now', datedPdf('SPAS')), 'fetched', 'large PDF: once'],
  ['asas', (chart) => surface(chart, 'asia.now', datedPdf('ASAS')), 'fetched'],
  ['fsas24-japan', (chart) => surface(chart, 'near.ft24'), 'fetched', '600 px only'],
  ['fsas48-japan', (chart) => surface(chart, 'near.ft48'), 'fetched', '600 px only'],
  ['fsas24', (chart) => surface(chart, 'asia.ft24', overwrittenPdf('FSAS24')), 'fetched', 'index to PDF: inferred'],
  ['fsas48', (chart) => surface(chart, 'asia.ft48', overwrittenPdf('FSAS48')), 'fetched', 'large PDF: several'],

  ['upper|numerical', model, 'fetched'],

  ['awjp', wave('pdf'), 'several'],
  ['fwjp', wave('pdf'), 'once', 'seen as _col.pdf'],
  ['awpn|fwpn', wave('png'), 'inferred', OLD_PATH],

  ['fcvx\\d\\d', at(`${DATA}/cpd/data/longfcst/fax/{id}_12.png`), 'fetched'],
  ['fefe19|fzcx50|fxxn519', at(`${NUMERICAL}/{id}.png`), 'fetched'],

  ['fbjp', fbjp, 'fetched'],
  ['fbjp112', aviationRuns, 'several'],
  ['fxjp106', aviationRuns, 'fetched'],
  ['fb(sp|sn|tk|os|kg|ok)\\d\\d', lowLevel, 'fetched'],
  ['lsigp-20[46]', prefecture, 'fetched'],
  ['lsigp-\\d{3}', prefecture, 'once', 'the pattern was fetched for Miyagi'],
  ['qyya8[23]', at(`${AVIATION}/ajpn_cmnt/{id}.png`), 'fetched'],
  ['qyya86', at(`${AVIATION}/ajpn_cmnt/qyya86-0.png`), 'once'],
  ['qgma98', sigmet, 'fetched'],
  ['qg[op]a98', sigmet, 'once'],
  ['qmcd98-(rjfk|rjss)', aerodrome, 'fetched'],
  ['qmcd98-rjs[fnciyk]', aerodrome, 'once'],
  ['qmcd98-\\w{4}', aerodrome, 'inferred', 'the pattern was fetched for RJFK'],
  ['adjh01-rjcc', aerodromeCommentary, 'fetched'],
  ['adjh01-\\w{4}', aerodromeCommentary, 'once', 'the pattern was fetched for RJCC'],
  ['wanlf1(05|35)', airAnalysis, 'fetched'],
  ['wanlf1(07|43|45)', airAnalysis, 'once'],
  ['wanlf1\\d\\d', airAnalysis, 'several'],
  ['wanlc1(05|52)', airAnalysis, 'fetched'],
  ['wanlc1\\d\\d', airAnalysis, 'once', 'the pattern was fetched for WANLC105'],
  ['sigwx-high-asia', at(`${NOAA}/data/products/fax/F24_sigwx_hi_e.gif`), 'several', 'has moved before'],
  ['wind-fl340-asia', at(`${NOAA}/data/products/fax/F24_wind_340_e.gif`), 'several', 'the pattern only'],

  ['rain-past-1h', (chart) => layered(chart, 'ra', 'rain01'), 'several'],
  ['rain-past-24h', (chart) => layered(chart, 'ra', 'rain24'), 'once'],
  ['rain-next-6h', (chart) => layered(chart, 'srf', 'rain01'), 'several'],
  ['rain-next-15h', (chart) => layered(chart, 'srf15', 'rain01'), 'several'],
  ['lightning', (chart) => layered(chart, 'thunder', 'thunder'), 'once'],
  ['commentary-short', at(`${COMMENTARY}/kaisetsu_tanki_latest.pdf`), 'fetched'],
  ['commentary-week', at(`${COMMENTARY}/kaisetsu_shukan_latest.pdf`), 'several'],
  ['ashfall-sakurajima', (chart) => ashfall(chart, '506'), 'fetched', 'index to file name: inferred'],
  ['ashfall-kirishima', (chart) => ashfall(chart, '551'), 'fetched', 'index to file name: inferred'],
  ['yellow-sand', yellowSand, 'several'],
  ['sea-temperature', seaTemperature, 'several'],
]

export function addressOf(chart: ChartDef): { source: Source; evidence: Evidence; note?: string } {
  const row = ROWS.find(([pattern]) => [chart.id, chart.family].some((name) => RegExp(`^(${pattern})$`).test(name)))
  if (!row) throw new Error(`The address table has no row for ${chart.id}.`)
  const [, source, evidence, note] = row
  return { source: source(chart), evidence, note }
}
