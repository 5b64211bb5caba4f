// How to read a chart, put together from its catalogue entry. An entry point of its own, so that a launch need not load it.
import { distinct } from './basics'
import { findChart } from './catalogue'
import type { ChartDef, Panel } from './catalogue/chart'
import type { Element } from './catalogue/elements'
import { carries, GLOSSARY, type GlossaryEntry } from './glossary'
import { sheetReadFor } from './guide/evidence'
import { REFERENCES, type Reference } from './guide/references'
import { TIPS } from './guide/tips'
import type { Bilingual } from './language'

export type { Reference }

/** Panels that show the same thing at different times. */
export interface PanelGroup {
  title: Bilingual
  panels: Panel[]
}

/** An element, with the symbols and abbreviations that go with it. */
export interface KeyItem {
  entry: GlossaryEntry
  terms: GlossaryEntry[]
}

export interface Guide {
  groups: PanelGroup[]
  /** What only one group has comes under its title, and then what all have, under none. */
  key: { title: Bilingual | null; items: KeyItem[] }[]
  captions: GlossaryEntry[]
  /** The real sheet that the key was read from: the chart's own, a sister chart's, or none. */
  readFrom: 'own' | ChartDef | null
  tips: Bilingual[]
  companions: ChartDef[]
  references: Reference[]
}

const elementsOf = (panels: Panel[]): Element[] => distinct(panels.flatMap(({ elements }) => elements))

function groupsOf(panels: Panel[]): PanelGroup[] {
  const groups = new Map<string, PanelGroup>()
  for (const panel of panels) {
    const group = groups.get(panel.title.en) ?? { title: panel.title, panels: [] }
    groups.set(panel.title.en, { ...group, panels: [...group.panels, panel] })
  }
  return [...groups.values()]
}

function keyOf(panels: Panel[], carried: GlossaryEntry[]): Guide['key'] {
  const elements = elementsOf(panels)
  const shared = elements.filter((element) => panels.every((panel) => panel.elements.includes(element)))
  const terms = carried.filter(({ id, section }) => section !== 'captions' && !elements.includes(id as Element))
  // A term that goes with several of the chart's elements is listed once, under the first that it names.
  const termsOf = (element: Element): GlossaryEntry[] =>
    terms.filter(({ on }) => on.find((each) => elements.includes(each)) === element)
  const itemsOf = (element: Element): KeyItem[] =>
    carried.filter(({ id }) => id === element).map((entry) => ({ entry, terms: termsOf(element) }))
  return [
    ...groupsOf(panels).map(({ title, panels: own }) => ({
      title,
      items: elementsOf(own)
        .filter((element) => !shared.includes(element))
        .flatMap(itemsOf),
    })),
    { title: null, items: shared.flatMap(itemsOf) },
  ].filter(({ items }) => items.length > 0)
}

/** Given a panel, the key holds only what that panel shows. */
export function guideTo(chart: ChartDef, panel: Panel | null = null): Guide {
  const panels = panel ? [panel] : chart.panels
  const carried = GLOSSARY.filter((entry) => panels.some((each) => carries(each, entry)))
  const elements = elementsOf(chart.panels)
  const tips = TIPS.filter(({ needs }) => needs.every((element) => elements.includes(element)))
  const sheet = sheetReadFor(chart)
  // An entry that is shared with other charts may rest on their sheets, which says nothing for this one.
  const cited = [...carried, ...tips].flatMap(({ from }) => from).filter((id) => sheet || id !== 'sheet')
  return {
    groups: groupsOf(chart.panels),
    key: keyOf(panels, carried),
    captions: carried.filter(({ section }) => section === 'captions'),
    readFrom: sheet === chart ? 'own' : sheet,
    tips: tips.map(({ text }) => text),
    companions: chart.readWith.flatMap((id) => findChart(id) ?? []),
    references: distinct(cited).map((id) => REFERENCES[id]),
  }
}
