// Which panel of a chart answers a question.
import type { ChartDef, Panel } from '../catalogue/chart'
import { carries } from '../glossary'
import type { Meaning } from './meaning'

/** The parts of a panel's title, each of one level: `850hPa 気温・風`, `700hPa 鉛直流`. */
const fieldsOf = ({ title }: Panel): string[] => title.ja.split('、')

/** Whether the panel draws an element that was asked for at a level that was asked for. */
export const pairsElementWithLevel = (panel: Panel, meanings: Meaning[]): boolean =>
  meanings.some(
    (level) =>
      level.level &&
      fieldsOf(panel).some(
        (field) =>
          field.includes(level.label.ja) && meanings.some((other) => !other.level && field.includes(other.label.ja)),
      ),
  )

/** The one panel that a level, a mark or a time singles out. `validLead` is that of a day or an hour of the clock. */
export function panelFor(chart: ChartDef, meanings: Meaning[], validLead?: number | null): number | undefined {
  const { panels, mainPanel } = chart
  if (panels.length < 2) return undefined
  const lead = validLead ?? meanings.find((meaning) => meaning.lead !== undefined)?.lead
  if (lead === undefined && !meanings.some(({ level, mark }) => level ?? mark)) return undefined
  const fits = panels.map((panel) => {
    const asked = meanings.filter(({ level, mark }) =>
      level ? panel.levels.includes(level) : mark && carries(panel, mark),
    )
    if (panel.leadHours !== lead) return asked.length
    // Of the panels for that time, the one of the element asked for, or else the chart's main one.
    const isTitled = meanings.some(({ label }) => panel.title.ja.includes(label.ja))
    return asked.length + 2 + (isTitled ? 0.5 : 0) + (panel.title.en === mainPanel?.title.en ? 0.25 : 0)
  })
  const most = Math.max(...fits)
  const first = fits.indexOf(most)
  return panels[first]?.leadHours === lead || first === fits.lastIndexOf(most) ? first : undefined
}
