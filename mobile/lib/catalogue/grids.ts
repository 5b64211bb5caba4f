// The catalogue as tables, worked out from the charts' panels and places: level by lead time, and place by product.
import { CHARTS, distinct, findChart, type ChartDef, type Element, type Level, type Panel } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'

/** One tap in a table. */
export interface Cell {
  chart: ChartDef
  /** The place in `chart.panels` of the panel to open on. */
  panel?: number
  title: string
  note?: string
  /** Where it is in its table, for a screen reader. */
  position?: string
  testID: string
}

export interface Table {
  title?: string
  /** None where the cells simply follow each other. */
  columns: string[]
  rows: { name: string; note?: string; cells: Cell[][] }[]
}

/** What a cell says that its panel has at its level: the first of these that fits. */
const FIELDS = [
  ['vorticity', 'vorticity', 500],
  ['thetaE', 'thetaE', 850],
  ['ascent', 'ascent', 700],
  ['moistHatch', 'moisture', 700],
  ['isotherms850', 'temperature', 850],
  ['dashedIsotherms850', 'temperature', 850],
  ['isotherms500', 'temperature', 500],
  ['precipitation', 'rain', 'surface'],
  ['modelIsobars', 'pressure', 'surface'],
] as const satisfies [Element, string, Level][]

function fieldAt(chart: ChartDef, { elements }: Panel, level: Level, { t }: Words): string {
  // These differ only in their area.
  if (chart.family === 'surface') return t(`catalogue.field.${chart.names.en.includes('Japan') ? 'japan' : 'asia'}`)
  if (chart.names.en.includes('Hemisphere')) return t('catalogue.field.hemisphere')
  const field = FIELDS.find(([element, , at]) => at === level && elements.includes(element))
  return t(`catalogue.field.${field?.[1] ?? 'height'}`)
}

const LEVEL_FAMILIES = ['surface', 'upper', 'numerical']
const heightOf = (level: Level): number => (level === 'surface' ? -Infinity : -level)

/** Where the window holds only `mostColumns` levels, the higher ones go into a second table. */
export function levelTables(mostColumns: number, words: Words): Table[] {
  const { t } = words
  const placed = CHARTS.filter(({ family }) => LEVEL_FAMILIES.includes(family)).flatMap((chart) =>
    chart.panels.flatMap((panel, index) =>
      panel.levels.flatMap((level) =>
        panel.leadHours === null ? [] : { chart, panel, index, level, lead: panel.leadHours },
      ),
    ),
  )
  const levelName = (level: Level): string =>
    level === 'surface' ? t('catalogue.surface') : t('catalogue.hPa', { level })
  const leadName = (hours: number): string => (hours === 0 ? t('catalogue.analysis') : t('catalogue.lead', { hours }))
  const levels = distinct(placed.map(({ level }) => level)).sort((a, b) => heightOf(a) - heightOf(b))
  const parts = Math.ceil(levels.length / mostColumns)
  const width = Math.ceil(levels.length / parts)
  return Array.from({ length: parts }, (_, part) => {
    const columns = levels.slice(part * width, (part + 1) * width)
    const leads = distinct(placed.flatMap(({ level, lead }) => (columns.includes(level) ? lead : [])))
    return {
      columns: columns.map(levelName),
      rows: leads
        .sort((a, b) => a - b)
        .map((hours) => ({
          name: leadName(hours),
          note: hours >= 72 ? t('catalogue.leadDay', { day: hours / 24 }) : undefined,
          cells: columns.map((column) =>
            placed
              .filter(({ level, lead }) => level === column && lead === hours)
              .map(({ chart, panel, index }) => ({
                chart,
                panel: chart.panels.length > 1 ? index : undefined,
                title: chart.code ?? chart.shortNames[words.language],
                note: fieldAt(chart, panel, column, words),
                position: `${levelName(column)}, ${leadName(hours)}`,
                testID: `cell-${chart.id}-${column}-${index}`,
              })),
          ),
        })),
    }
  })
}

/** An aerodrome or a prefecture lies in the region whose chart is to be read with it. */
const regionOf = (chart: ChartDef): string | undefined =>
  [chart, ...chart.readWith.map(findChart)].find((other) => other?.place?.kind === 'region')?.place?.id

export function placeTables({ t, language }: Words): Table[] {
  const charts = CHARTS.filter(({ family }) => family === 'aviation')
  const cell = (chart: ChartDef, title: string, note?: string): Cell => ({
    chart,
    title,
    note,
    testID: `cell-${chart.id}`,
  })
  const regional = charts.filter(({ place }) => place?.kind === 'region')
  const regions = [...new Map(regional.flatMap(({ place }) => (place ? [[place.id, place]] : []))).values()]
  const local = charts.filter(
    (chart) => (chart.place?.kind === 'aerodrome' || chart.place?.kind === 'prefecture') && regionOf(chart),
  )
  const others = charts.filter((chart) => !regional.includes(chart) && !local.includes(chart))

  function byRegion(own: ChartDef[], productOf: (chart: ChartDef) => string, toCell: (chart: ChartDef) => Cell): Table {
    const columns = distinct(own.map(productOf))
    const rows = regions.map(({ id, names }) => ({
      name: names[language],
      cells: columns.map((product) => own.filter((c) => regionOf(c) === id && productOf(c) === product).map(toCell)),
    }))
    return { columns, rows: rows.filter(({ cells }) => cells.flat().length > 0) }
  }
  const seriesName = ({ member }: ChartDef): string => member?.series.names[language] ?? t('catalogue.nationwide')
  const label = ({ member, shortNames }: ChartDef): string => (member?.label ?? shortNames)[language]

  return [
    {
      title: regional[0] && seriesName(regional[0]),
      ...byRegion(regional, label, (chart) => cell(chart, chart.code ?? label(chart))),
    },
    {
      title: t('catalogue.local'),
      ...byRegion(
        local,
        ({ place }) => t(place?.kind === 'aerodrome' ? 'catalogue.aerodromes' : 'catalogue.prefectures'),
        (chart) =>
          cell(chart, chart.place?.names[language] ?? '', chart.code?.split(' ')[1] ?? chart.mainPanel?.tag[language]),
      ),
    },
    ...distinct(others.map(seriesName)).map((title) => {
      const own = others.filter((chart) => seriesName(chart) === title)
      const cells = own.map((chart) => cell(chart, label(chart), (!chart.member && chart.code) || undefined))
      return { title, columns: [], rows: [{ name: '', cells: [cells] }] }
    }),
  ]
}
