// What the catalogue knows about one chart.
import type { Box, MapFrame } from '../frames'
import { both, type Bilingual } from '../language'
import type { Schedule } from '../schedule'
import type { Element } from './elements'
import type { Layout } from './layout'
import type { Plot } from './plots'
import type { Topic } from './topics'

export const FAMILIES = [
  'surface',
  'upper',
  'wave',
  'numerical',
  'outlook',
  'aviation',
  'disaster',
  'external',
] as const
export type Family = (typeof FAMILIES)[number]

export type OverlayRole = 'base' | 'upper' | 'forecast' | 'none'
/** The surface, or a pressure level in hPa. */
export type Level = 'surface' | number

/** Charts that differ only in lead time, level or place, and share one catalogue row. */
export interface Series {
  id: string
  code: string | null
  names: Bilingual
}

/** The region, prefecture, aerodrome or route that a chart is made for. */
export interface Place {
  id: string
  kind: 'region' | 'prefecture' | 'aerodrome' | 'route'
  names: Bilingual
}

/** One map, section or table of a sheet. */
export interface Panel {
  /** Unique within its chart, and fit for a link. */
  id: string
  /** Fits a chip, and tells it from the sheet's other panels: `300`, `T=24`. */
  label: Bilingual
  /** Its level or element, to tell it from other charts on a tile: `850 hPa`, `Surface rain`. */
  tag: Bilingual
  /** What it shows, in full. */
  title: Bilingual
  levels: Level[]
  elements: Element[]
  /** 0 on an analysis; null where it has no one lead time. */
  leadHours: number | null
  /** For a panel of a period: its start and end, in hours after an issue that is on the timetable. */
  periodHours?: [from: number, to: number]
  /** In 0 to 1 of the page; null without evidence. To lay it on a picture, ask `placedPanels`. */
  box: Box | null
  /** A 4:3 part of `box`, around Japan. */
  tileBox: Box | null
  /** In pixels of the layout's page; null for a table, a section or a map not measured. For a picture, ask `framedPanels`. */
  frame: MapFrame | null
}

export interface ChartDef {
  id: string
  family: Family
  /** The English name. */
  name: string
  /** The chart's official page. The addresses of its files stay on the server. */
  sourcePath: string
  tier: 'free' | 'pro'
  supportsPast: boolean
  overlayRole: OverlayRole
  isExternalPage: boolean

  code: string | null
  names: Bilingual
  /** Fits a tile. */
  shortNames: Bilingual
  /** A phrase that adds to the short name. */
  subtitle: Bilingual
  purpose: Bilingual
  /** In reading order. Only a map page has none. */
  panels: Panel[]
  /** The panel that stands for the chart on a tile. */
  mainPanel: Panel | null
  /** The page for which the panels' boxes hold. */
  layout: Pick<Layout, 'page' | 'evidence' | 'isBlackAndWhite'> | null
  pages: Bilingual
  levels: Level[]
  leadHours: number[]
  schedule: Schedule
  /** `published` where the source gives no analysis or run time. One issue can differ: ask `issueTimes`. */
  timeBasis: 'base' | 'published'
  /** An issue stands for a date, and has no hour. */
  isWholeDay: boolean
  credit: 'jma' | 'noaa'
  /** The server stacks or tiles several files into this chart, so its credit says "edited". */
  isComposed: boolean
  topics: Topic[]
  /** Other codes that the sheet goes by. */
  aliases: string[]
  member: { series: Series; label: Bilingual; group?: Bilingual } | null
  place: Place | null
  /** Charts with the same `along` are stepped through in the catalogue's order. */
  step: { along: string; label: Bilingual } | null
  /** The ids of the charts to read beside it. */
  readWith: string[]
}

type Essentials = 'id' | 'names' | 'shortNames' | 'subtitle' | 'purpose' | 'schedule' | 'pages'
type Derived = 'family' | 'name' | 'sourcePath' | 'isExternalPage' | 'levels' | 'leadHours'
type Placed = 'panels' | 'mainPanel' | 'layout'
export type ChartEntry = Pick<ChartDef, Essentials> &
  Partial<Omit<ChartDef, Essentials | Derived | Placed>> & {
    /** In reading order, as the layout's boxes are. */
    panels: Plot[]
    layout?: Layout
    /** The index of the panel that stands for the chart; the first unless given. */
    main?: number
  }

const FREE_FAMILIES: Family[] = ['surface', 'disaster', 'external']

const fromGroundUp = (a: Level, b: Level): number => (a === 'surface' ? -1 : b === 'surface' ? 1 : b - a)

function defineChart(family: Family, { panels: plots, layout, main = 0, ...entry }: ChartEntry): ChartDef {
  const panels = plots.map((plot, index) => ({
    ...plot,
    box: layout?.boxes[index] ?? null,
    tileBox: layout?.tileBoxes[index] ?? null,
    frame: layout?.frames[index] ?? null,
  }))
  return {
    family,
    name: entry.names.en,
    sourcePath: entry.pages.ja,
    tier: FREE_FAMILIES.includes(family) ? 'free' : 'pro',
    isExternalPage: family === 'external',
    supportsPast: false,
    overlayRole: 'none',
    code: null,
    panels,
    mainPanel: panels[main] ?? null,
    layout: layout ? { page: layout.page, evidence: layout.evidence, isBlackAndWhite: layout.isBlackAndWhite } : null,
    levels: [...new Set(panels.flatMap(({ levels }) => levels))].sort(fromGroundUp),
    leadHours: [...new Set(panels.flatMap(({ leadHours }) => leadHours || []))],
    timeBasis: entry.schedule.kind === 'runs' ? 'base' : 'published',
    isWholeDay: false,
    credit: 'jma',
    isComposed: false,
    topics: [],
    aliases: [],
    member: null,
    place: null,
    step: null,
    readWith: [],
    ...entry,
  }
}

export const defineFamily = (family: Family, entries: ChartEntry[]): ChartDef[] =>
  entries.map((entry) => defineChart(family, entry))

/** The id and code of a chart whose id is its code. */
export const coded = (code: string): { id: string; code: string } => ({ id: code.toLowerCase(), code })

export const leadLabel = (leads: number[]): Bilingual => both(`${leads.join(', ')} h`, `${leads.join('・')}時間`)
export const ANALYSIS_LABEL = both('Analysis', '実況')
