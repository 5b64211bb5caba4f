// What a panel's chip says: its level and its clock time, as far as they tell it from the sheet's others.
import { distinct, panelTimes, type ChartDef, type Issue, type Panel } from '@chart-viewer/core'

import { useChipTime } from '@/lib/charts/chipTime'
import { useWords, type Words } from '@/lib/i18n/language'

/** `Surface`, `850·700`. Empty for a panel of no level. */
export const levelsOf = ({ levels }: Panel, { t }: Words): string =>
  levels.map((level) => (level === 'surface' ? t('viewer.surface') : level)).join('·')

/** One line or two. */
export function usePanelChip(chart: ChartDef, issue: Issue | undefined): (panel: Panel) => string[] {
  const words = useWords()
  const chipTime = useChipTime()
  const times = issue ? panelTimes(chart, issue) : []
  const isOneTime =
    distinct(chart.panels.map(({ leadHours, periodHours }) => `${leadHours} ${periodHours}`)).length === 1
  return (panel) => {
    const levels = levelsOf(panel, words)
    const label = panel.label[words.language]
    if (isOneTime) return [levels || label]
    const time = times.find((one) => one.panel.id === panel.id)
    // An issue that is dated only by its publication has a lead, but no clock time.
    const lead = panel.leadHours === null ? label : words.t('viewer.lead', { hours: panel.leadHours })
    return [levels, time ? chipTime(time) : lead].filter(Boolean)
  }
}
