// The latest picture of a chart, and an earlier one.
import { isoTime, type ChartDef } from '@chart-viewer/core'

import { useTimeChoices, type TimeChoices } from '@/lib/charts/issues'
import { useChartImage, type ChartImageState } from '@/lib/charts/useChartImage'

export interface Comparison {
  latest: ChartImageState
  earlier: ChartImageState
  choices: TimeChoices
  latestTime: string | undefined
  /** Undefined while no earlier issue is known. */
  earlierTime: string | undefined
}

// Matches no issue, where no time at all would mean the latest.
const NO_TIME = 'none'

/** Takes the issue before the latest, unless `asked` names an earlier time. */
export function useComparison(chart: ChartDef, asked: string | undefined): Comparison {
  const latest = useChartImage(chart)
  const choices = useTimeChoices(chart)
  const latestTime = latest.image?.issue.issueTimeUtc ?? choices.times[0]
  const askedTime = isoTime.safeParse(asked).data
  const isEarlier = (time: string | undefined): boolean => !!time && !!latestTime && time < latestTime
  // A link's time that is no time is reported, never replaced by another.
  const earlierTime = asked && !askedTime ? asked : [askedTime, ...choices.times].find(isEarlier)
  return { latest, earlier: useChartImage(chart, earlierTime ?? NO_TIME), choices, latestTime, earlierTime }
}
