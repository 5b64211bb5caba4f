// When each panel of an issue is valid.
import type { ChartDef, Panel } from './catalogue/chart'
import { issueTimes, type Issue } from './issue'
import { latestAt } from './schedule'
import { HOUR, toIso, toMillis } from './time'

/** In epoch milliseconds. An instant has `from` equal to `to`, and a period ends just before `to`. */
export interface PanelTime {
  panel: Panel
  from: number
  to: number
}

function isOnTimetable({ schedule }: ChartDef, time: number): boolean {
  return 'runs' in schedule && schedule.runs.some(({ at }) => latestAt(at, schedule.period, time) === time)
}

/** Leaves out a panel whose time is not known: a lead is never added to the time at which a file came out. */
export function panelTimes(chart: ChartDef, issue: Issue): PanelTime[] {
  const { basis, valid } = issueTimes(chart, issue)
  const issued = toMillis(issue.issueTimeUtc)
  return chart.panels.flatMap((panel) => {
    const { leadHours, periodHours } = panel
    const instant = (time: number): PanelTime => ({ panel, from: time, to: time })
    if (periodHours) {
      const [from, to] = periodHours
      return isOnTimetable(chart, issued) ? { panel, from: issued + from * HOUR, to: issued + to * HOUR } : []
    }
    if (basis === 'base' && leadHours !== null) {
      const time = issued + leadHours * HOUR
      return leadHours === 0 || valid.includes(toIso(time)) ? instant(time) : []
    }
    return chart.panels.length === 1 && valid.length === 1 ? valid.map(toMillis).map(instant) : []
  })
}

export const timeOfPanel = (chart: ChartDef, issue: Issue, panel: Panel): PanelTime | undefined =>
  panelTimes(chart, issue).find((time) => time.panel.id === panel.id)

export const covers = ({ from, to }: PanelTime, time: number): boolean => time === from || (from < time && time < to)
