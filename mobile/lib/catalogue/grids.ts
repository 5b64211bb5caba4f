// The catalogue as tables, worked out from the charts' panels and places: level by lead time, and place by product.
import {
  CHARTS,
  distinct,
  findChart,
  formatClock,
  formatDay,
  HOUR,
  type ChartDef,
  type Level,
  type Zone,
} from '@chart-viewer/core'
import { LEVEL_CELLS, type LevelCell } from '@chart-viewer/core/levelGrid'
import type { RunOf } from '@chart-viewer/core/runs'

import type { Words } from '@/lib/i18n/language'

/** One tap in a table. */
export interface Cell {
  chart: ChartDef
  /** The index in `chart.panels` of the panel to open on. */
  panel?: number
  /** Its column in the table of levels. */
  level?: Level
  title: string
  note?: string
  /** Its valid time, where that is not its row's. */
  ownTime?: string
  /** Where it is in its table, for a screen reader. */
  position?: string
  testID: string
}

export interface Table {
  title?: string
  /** The zone of the table's times. */
  corner?: string
  /** None where the cells simply follow each other. */
  columns: string[]
  rows: { name: string; notes: string[]; cells: Cell[][] }[]
}

export interface GridWording {
  words: Words
  zone: Zone
  runOf: RunOf
}

/** Only FEAS goes further. Its days come last, so that they do not stand between the lower levels and the upper. */
const LAST_SHORT_LEAD = 72

export const levelName = (level: Level, { t }: Words): string =>
  level === 'surface' ? t('catalogue.surface') : t('catalogue.hPa', { level })

function validAt(chart: ChartDef, lead: number, runOf: RunOf): number | null {
  const run = runOf(chart)
  return run === null ? null : run + lead * HOUR
}

const commonest = (times: number[]): number | undefined =>
  distinct(times).sort((a, b) => times.filter((t) => t === b).length - times.filter((t) => t === a).length || b - a)[0]

function leadRow(cells: LevelCell[], hours: number, levels: Level[], wording: GridWording): Table['rows'][number] {
  const { words, zone, runOf } = wording
  const { t, language } = words
  const own = cells.filter(({ lead }) => lead === hours)
  // Charts run at different hours. The row gives the time that most of its cells have, and the others give their own.
  const rowTime = commonest(own.flatMap(({ chart }) => validAt(chart, hours, runOf) ?? []))
  const dayAndClock = (time: number): string[] => [formatDay(time, zone, language), formatClock(time, zone)]
  const name = hours === 0 ? t('catalogue.analysis') : t('catalogue.lead', { hours })
  function toCell({ chart, panel, level, field }: LevelCell): Cell {
    const time = validAt(chart, hours, runOf)
    const written = time === null ? undefined : dayAndClock(time).join(' ')
    return {
      chart,
      panel,
      level,
      title: chart.code ?? chart.shortNames[language],
      note: t(`catalogue.field.${field}`),
      ownTime: time === rowTime ? undefined : (written ?? '—'),
      position: [levelName(level, words), name, written && `${written} ${zone}`].filter(Boolean).join(', '),
      testID: `cell-${chart.id}-${level}-${panel}`,
    }
  }
  return {
    name,
    notes: rowTime === undefined ? [] : dayAndClock(rowTime),
    cells: levels.map((column) => own.filter(({ level }) => level === column).map(toCell)),
  }
}

/** Where the window holds only `mostColumns` levels, the higher ones go into a second table. */
export function levelTables(mostColumns: number, wording: GridWording): Table[] {
  const levelsOf = (cells: LevelCell[]): Level[] => distinct(cells.map(({ level }) => level))
  function tableOf(cells: LevelCell[], title?: string): Table {
    const levels = levelsOf(cells)
    const leads = distinct(cells.map(({ lead }) => lead)).sort((a, b) => a - b)
    return {
      title,
      corner: wording.zone,
      columns: levels.map((level) => levelName(level, wording.words)),
      rows: leads.map((hours) => leadRow(cells, hours, levels, wording)),
    }
  }
  const short = LEVEL_CELLS.filter(({ lead }) => lead <= LAST_SHORT_LEAD)
  const later = LEVEL_CELLS.filter(({ lead }) => lead > LAST_SHORT_LEAD)
  const levels = levelsOf(short)
  const parts = Math.ceil(levels.length / mostColumns)
  const width = Math.ceil(levels.length / parts)
  return [
    ...Array.from({ length: parts }, (_, part) =>
      tableOf(short.filter(({ level }) => Math.floor(levels.indexOf(level) / width) === part)),
    ),
    tableOf(later, wording.words.t('catalogue.laterDays')),
  ]
}

const AVIATION = CHARTS.filter(({ family }) => family === 'aviation')
const REGIONAL = AVIATION.filter(({ place }) => place?.kind === 'region')

/** The charts whose valid times a grid gives. */
export const TIMED_CHARTS = { levels: distinct(LEVEL_CELLS.map(({ chart }) => chart)), places: REGIONAL }

/** An aerodrome or a prefecture lies in the region whose chart is to be read with it. */
const regionOf = (chart: ChartDef): string | undefined =>
  [chart, ...chart.readWith.map(findChart)].find((other) => other?.place?.kind === 'region')?.place?.id

export function placeTables({ words: { t, language }, zone, runOf }: GridWording): Table[] {
  const cell = (chart: ChartDef, title: string, note?: string): Cell => ({
    chart,
    title,
    note,
    testID: `cell-${chart.id}`,
  })
  const regions = [...new Map(REGIONAL.flatMap(({ place }) => (place ? [[place.id, place]] : []))).values()]
  const local = AVIATION.filter(
    (chart) => (chart.place?.kind === 'aerodrome' || chart.place?.kind === 'prefecture') && regionOf(chart),
  )
  const others = AVIATION.filter((chart) => !REGIONAL.includes(chart) && !local.includes(chart))

  function byRegion(own: ChartDef[], productOf: (chart: ChartDef) => string, toCell: (chart: ChartDef) => Cell): Table {
    const columns = distinct(own.map(productOf))
    const rows = regions.map(({ id, names }) => ({
      name: names[language],
      notes: [],
      cells: columns.map((product) => own.filter((c) => regionOf(c) === id && productOf(c) === product).map(toCell)),
    }))
    return { columns, rows: rows.filter(({ cells }) => cells.flat().length > 0) }
  }
  const seriesName = ({ member }: ChartDef): string => member?.series.names[language] ?? t('catalogue.nationwide')
  const label = ({ member, shortNames }: ChartDef): string => (member?.label ?? shortNames)[language]
  function timedCell(chart: ChartDef): Cell {
    const times = chart.leadHours.flatMap((lead) => validAt(chart, lead, runOf) ?? [])
    const clocks = times.map((time) => formatClock(time, zone))
    if (!times[0]) return cell(chart, chart.code ?? label(chart))
    const title = clocks.length > 1 ? clocks.map((clock) => clock.slice(0, 2)).join('·') : clocks.join()
    return { ...cell(chart, title, formatDay(times[0], zone, language)), position: zone }
  }
  const localProduct = ({ place }: ChartDef): string =>
    t(place?.kind === 'aerodrome' ? 'catalogue.aerodromes' : 'catalogue.prefectures')

  return [
    {
      title: REGIONAL[0] && seriesName(REGIONAL[0]),
      ...byRegion(REGIONAL, (chart) => (chart.step ? label(chart) : t('catalogue.series')), timedCell),
      corner: zone,
    },
    {
      title: t('catalogue.local'),
      ...byRegion(local, localProduct, (chart) =>
        cell(chart, chart.place?.names[language] ?? '', chart.code?.split(' ')[1]),
      ),
    },
    ...distinct(others.map(seriesName)).map((title) => {
      const own = others.filter((chart) => seriesName(chart) === title)
      const cells = own.map((chart) => cell(chart, label(chart), (!chart.member && chart.code) || undefined))
      return { title, columns: [], rows: [{ name: '', notes: [], cells: [cells] }] }
    }),
  ]
}
