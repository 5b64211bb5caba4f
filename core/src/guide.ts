// How to read a chart, put together from its catalogue entry. An entry point of its own, so that a launch need not load it.
import { distinct } from './basics'
import { findChart } from './catalogue'
import type { ChartDef, Panel } from './catalogue/chart'
import type { Element } from './catalogue/elements'
import { AVIATION_KEY } from './guide/aviation'
import { DISASTER_KEY } from './guide/disaster'
import type { KeyEntry } from './guide/key'
import { OUTLOOK_KEY } from './guide/outlook'
import { REFERENCES, type Reference } from './guide/references'
import { SURFACE_KEY } from './guide/surface'
import { TIPS } from './guide/tips'
import { UPPER_KEY } from './guide/upper'
import { WAVE_KEY } from './guide/wave'
import type { Bilingual } from './language'

export { SWATCH_SIZE, type KeyEntry, type Mark } from './guide/key'
export type { Reference }

/** Null where no legend or page could be found that says how the element is drawn. */
export const KEY: Record<Element, KeyEntry | null> = {
  ...SURFACE_KEY,
  ...UPPER_KEY,
  ...WAVE_KEY,
  ...OUTLOOK_KEY,
  ...AVIATION_KEY,
  ...DISASTER_KEY,
}

/** Panels that show the same thing at different times. */
export interface PanelGroup {
  title: Bilingual
  panels: Panel[]
}

export interface Guide {
  groups: PanelGroup[]
  /** What only one group has comes under its title, and then what all have, under none. */
  key: { title: Bilingual | null; entries: KeyEntry[] }[]
  tips: Bilingual[]
  companions: ChartDef[]
  references: Reference[]
}

const elementsOf = (panels: Panel[]): Element[] => distinct(panels.flatMap(({ elements }) => elements))

function groupsOf({ panels }: ChartDef): PanelGroup[] {
  const groups = new Map<string, PanelGroup>()
  for (const panel of panels) {
    const group = groups.get(panel.title.en) ?? { title: panel.title, panels: [] }
    groups.set(panel.title.en, { ...group, panels: [...group.panels, panel] })
  }
  return [...groups.values()]
}

export function guideTo(chart: ChartDef): Guide {
  const groups = groupsOf(chart)
  const elements = elementsOf(chart.panels)
  const shared = elements.filter((element) => chart.panels.every((panel) => panel.elements.includes(element)))
  const key = [
    ...groups.map(({ title, panels }) => ({ title, own: elementsOf(panels).filter((each) => !shared.includes(each)) })),
    { title: null, own: shared },
  ]
    .map(({ title, own }) => ({ title, entries: own.flatMap((element) => KEY[element] ?? []) }))
    .filter(({ entries }) => entries.length > 0)
  const tips = TIPS.filter(({ needs }) => needs.every((element) => elements.includes(element)))
  const cited = [...key.flatMap(({ entries }) => entries), ...tips].flatMap(({ from }) => from)
  return {
    groups,
    key,
    tips: tips.map(({ text }) => text),
    companions: chart.readWith.flatMap((id) => findChart(id) ?? []),
    references: distinct(cited).map((id) => REFERENCES[id]),
  }
}
