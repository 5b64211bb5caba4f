// A set's charts as Export lists them, kept to the time chosen on Home.
import { panelAt } from '@chart-viewer/core'

import { useChosenTime } from '@/lib/home/chosenTime'
import { usePinIssues } from '@/lib/home/pinIssues'
import { useReadableSet } from '@/lib/pins/readable'
import type { PinSet } from '@/lib/pins/sets'

import type { Choice } from './gather'

interface SetChoices {
  /** Each sheet once, however many of its levels are pinned. */
  choices: Choice[]
  /** Those that start ticked: all of them, or those with a panel for the chosen time. */
  ticked: Choice[]
  time: number | undefined
}

export function useSetChoices(set: PinSet): SetChoices {
  const time = useChosenTime(set)
  const pins = usePinIssues(set)
  const choices = useReadableSet(set.id).map((chart): Choice => {
    const [panel] = pins.flatMap((pin) => (time !== undefined && pin.chart === chart && panelAt(pin, time)) || [])
    return { chart, time: panel?.issue.issueTimeUtc }
  })
  return { choices, ticked: choices.filter((choice) => time === undefined || choice.time), time }
}
