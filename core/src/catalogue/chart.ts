// What the catalogue knows about one chart.
import type { Bilingual } from '../language'
import type { Schedule } from '../schedule'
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
  purpose: Bilingual
  panels: Bilingual | null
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
  /** Other names and readings that people search by. */
  aliases: string[]
  member: { series: Series; label: Bilingual; group?: Bilingual } | null
}

type Essentials = 'id' | 'names' | 'shortNames' | 'purpose' | 'schedule' | 'pages'
type Derived = 'family' | 'name' | 'sourcePath' | 'tier' | 'isExternalPage'
export type ChartEntry = Pick<ChartDef, Essentials> & Partial<Omit<ChartDef, Essentials | Derived>>

const FREE_FAMILIES: Family[] = ['surface', 'disaster', 'external']

export const defineFamily = (family: Family, entries: ChartEntry[]): ChartDef[] =>
  entries.map((entry) => ({
    family,
    name: entry.names.en,
    sourcePath: entry.pages.ja,
    tier: FREE_FAMILIES.includes(family) ? 'free' : 'pro',
    isExternalPage: family === 'external',
    supportsPast: false,
    overlayRole: 'none',
    code: null,
    panels: null,
    levels: [],
    leadHours: [],
    timeBasis: entry.schedule.kind === 'runs' ? 'base' : 'published',
    isWholeDay: false,
    credit: 'jma',
    isComposed: false,
    topics: [],
    aliases: [],
    member: null,
    ...entry,
  }))

/** The id and code of a chart whose id is its code. */
export const coded = (code: string): { id: string; code: string } => ({ id: code.toLowerCase(), code })
