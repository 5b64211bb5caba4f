// Every mark of every chart, written once. The keys and search both draw on it. A launch need not load it.
import { CHARTS } from './catalogue'
import type { ChartDef, Panel } from './catalogue/chart'
import type { Element } from './catalogue/elements'
import { AVIATION_KEY } from './guide/aviation'
import { DISASTER_KEY } from './guide/disaster'
import type { KeyEntry, Term } from './guide/key'
import { OUTLOOK_KEY } from './guide/outlook'
import { REFERENCES, type Reference } from './guide/references'
import { SURFACE_KEY } from './guide/surface'
import { UPPER_KEY } from './guide/upper'
import { WAVE_KEY } from './guide/wave'
import { keyOf } from './search/text'

export { SWATCH_SIZE, type Figure, type Mark } from './guide/key'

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

const WRITTEN: Record<GlossarySection, Record<string, KeyEntry | Term | null>> = {
  surface: SURFACE_KEY,
  stationPlot: {},
  upper: UPPER_KEY,
  wave: WAVE_KEY,
  outlook: OUTLOOK_KEY,
  aviation: AVIATION_KEY,
  disaster: DISASTER_KEY,
  captions: {},
}

export const GLOSSARY: GlossaryEntry[] = GLOSSARY_SECTIONS.flatMap((section) =>
  Object.entries(WRITTEN[section]).flatMap(([id, entry]) =>
    entry ? { id, section, on: [id as Element], words: [], ...entry } : [],
  ),
)

export const carries = ({ elements }: Panel, { on }: GlossaryEntry): boolean =>
  on.some((element) => elements.includes(element))

/** In the catalogue's order. */
export const chartsWith = (entry: GlossaryEntry): ChartDef[] =>
  CHARTS.filter(({ panels }) => panels.some((panel) => carries(panel, entry)))

export const referencesOf = ({ from }: GlossaryEntry): Reference[] => from.map((id) => REFERENCES[id])

/** Narrows the glossary as one types: entries that are called so come first, and those that only say so last. */
export function glossaryFilter(): (query: string) => GlossaryEntry[] {
  const index = GLOSSARY.map((entry) => ({
    entry,
    names: [entry.name.en, entry.name.ja, ...entry.words].map(keyOf),
    meaning: keyOf(entry.text.en + entry.text.ja),
  }))
  return (query) => {
    const key = keyOf(query)
    if (!key)
      return query.trim() ? GLOSSARY.filter(({ words }) => words.includes(query.normalize('NFKC').trim())) : GLOSSARY
    const found = [
      ...index.filter(({ names }) => names.includes(key)),
      ...index.filter(({ names }) => names.some((name) => name.startsWith(key))),
      ...index.filter(({ names }) => names.some((name) => name.includes(key))),
      ...index.filter(({ meaning }) => meaning.includes(key)),
    ]
    return [...new Set(found)].map(({ entry }) => entry)
  }
}
