// Every mark of every chart, written once. The keys and search both draw on it. A launch need not load it.
import { CHARTS } from './catalogue'
import type { ChartDef, Panel } from './catalogue/chart'
import type { Element } from './catalogue/elements'
import { AERODROME_KEY } from './guide/aerodrome'
import { AIR_SECTION_KEY } from './guide/airSections'
import { DISASTER_KEY } from './guide/disaster'
import type { KeyEntry, Term } from './guide/entry'
import { LOW_LEVEL_KEY } from './guide/lowLevel'
import { OUTLOOK_KEY } from './guide/outlook'
import { REFERENCES, type Reference } from './guide/references'
import { SIGWX_KEY } from './guide/sigwx'
import { SOUNDING_SECTION_KEY } from './guide/soundingSections'
import { SURFACE_KEY } from './guide/surface'
import { AERODROME_TERMS } from './guide/terms/aerodrome'
import { AIR_SECTION_TERMS } from './guide/terms/airSections'
import { CAPTION_TERMS } from './guide/terms/captions'
import { DISASTER_TERMS } from './guide/terms/disaster'
import { OUTLOOK_TERMS } from './guide/terms/outlook'
import { SIGWX_TERMS } from './guide/terms/sigwx'
import { STATION_PLOT_TERMS } from './guide/terms/stationPlot'
import { SURFACE_TERMS } from './guide/terms/surface'
import { UPPER_TERMS } from './guide/terms/upper'
import { WAVE_TERMS } from './guide/terms/wave'
import { UPPER_KEY } from './guide/upper'
import { WAVE_KEY } from './guide/wave'
import { keyOf } from './search/text'

export { partLetter, SWATCH_SIZE, type Figure, type Mark } from './guide/entry'

export const GLOSSARY_SECTIONS = [
  'surface',
  'stationPlot',
  'upper',
  'wave',
  'outlook',
  'aviation',
  'disaster',
  'captions',
] as const
export type GlossarySection = (typeof GLOSSARY_SECTIONS)[number]

export interface GlossaryEntry extends Term {
  /** The entry of an element has the element's name as its id. */
  id: string
  section: GlossarySection
  words: string[]
}

const { stationPlots, ...surfaceKey } = SURFACE_KEY

const WRITTEN: Record<GlossarySection, Record<string, KeyEntry | Term>[]> = {
  surface: [surfaceKey, SURFACE_TERMS],
  stationPlot: [{ stationPlots }, STATION_PLOT_TERMS],
  upper: [UPPER_KEY, UPPER_TERMS, SOUNDING_SECTION_KEY],
  wave: [WAVE_KEY, WAVE_TERMS],
  outlook: [OUTLOOK_KEY, OUTLOOK_TERMS],
  aviation: [SIGWX_KEY, LOW_LEVEL_KEY, SIGWX_TERMS, AERODROME_KEY, AERODROME_TERMS, AIR_SECTION_KEY, AIR_SECTION_TERMS],
  disaster: [DISASTER_KEY, DISASTER_TERMS],
  captions: [CAPTION_TERMS],
}

export const GLOSSARY: GlossaryEntry[] = GLOSSARY_SECTIONS.flatMap((section) =>
  WRITTEN[section]
    .flatMap((entries) => Object.entries(entries))
    .map(([id, entry]) => ({ id, section, on: [id as Element], words: [], ...entry })),
)

export const carries = ({ elements, leadHours }: Panel, { on, isOnForecastsOnly }: GlossaryEntry): boolean =>
  !(isOnForecastsOnly && leadHours === 0) && on.some((element) => elements.includes(element))

/** In the catalogue's order. */
export const chartsWith = (entry: GlossaryEntry): ChartDef[] =>
  CHARTS.filter(({ panels }) => panels.some((panel) => carries(panel, entry)))

export const referencesOf = ({ from }: GlossaryEntry): Reference[] => from.map((id) => REFERENCES[id])

interface Keys {
  entry: GlossaryEntry
  names: string[]
  meaning: string
}

const keysOf = (entry: GlossaryEntry): Keys => ({
  entry,
  names: [entry.name.en, entry.name.ja, ...entry.words].map(keyOf),
  meaning: keyOf(entry.text.en + entry.text.ja),
})

/** Narrows the glossary as one types: entries that are called so come first, and those that only say so last. */
export function glossaryFilter(): (query: string) => GlossaryEntry[] {
  // Built at the first keystroke, so that opening the glossary to read it costs nothing more.
  let index: Keys[] | undefined
  return (query) => {
    const typed = query.normalize('NFKC').trim()
    if (!typed) return GLOSSARY
    const key = keyOf(typed)
    // A sign such as × has no key.
    if (!key) return GLOSSARY.filter(({ words }) => words.includes(typed))
    index ??= GLOSSARY.map(keysOf)
    const found = [
      ...index.filter(({ names }) => names.includes(key)),
      ...index.filter(({ names }) => names.some((name) => name.startsWith(key))),
      ...index.filter(({ names }) => names.some((name) => name.includes(key))),
      ...index.filter(({ meaning }) => meaning.includes(key)),
    ]
    return [...new Set(found)].map(({ entry }) => entry)
  }
}
