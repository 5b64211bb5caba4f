// Reading a set at one time: the times on offer, and the panel that each pin has for one.
import { distinct } from './basics'
import type { ChartDef, Panel } from './catalogue/chart'
import { panelsOfPin, pinKeyOfPanel } from './catalogue/levels'
import { stepsOf } from './catalogue/series'
import type { Issue } from './issue'
import { covers, panelTimes, type PanelTime } from './panelTimes'
import { scheduledRun } from './runs'
import { HOUR, toMillis } from './time'

export interface PinIssues {
  key: string
  chart: ChartDef
  /** The issue that its tile shows under Latest. */
  latest: Issue | undefined
  /** Those that are on the device. They count only for a chart with past times. */
  earlier: Issue[]
}

export interface IssuePanel extends PanelTime {
  issue: Issue
}

function panelsOn({ key, chart }: PinIssues, issue: Issue | undefined): IssuePanel[] {
  if (!issue) return []
  const own = panelsOfPin(key)
  return panelTimes(chart, issue).flatMap((time) => (own.includes(time.panel) ? { ...time, issue } : []))
}

const allPanelsOf = (pin: PinIssues): IssuePanel[] =>
  [pin.latest, ...(pin.chart.supportsPast ? pin.earlier : [])].flatMap((issue) => panelsOn(pin, issue))

/** The pin's panel for a time, or else its nearest. Undefined where none of its panels has a known time. */
export function panelNearest(pin: PinIssues, time: number): IssuePanel | undefined {
  const gap = (one: PanelTime): number =>
    covers(one, time) ? -1 : Math.min(Math.abs(one.from - time), Math.abs(one.to - time))
  return allPanelsOf(pin).sort((a, b) => gap(a) - gap(b))[0]
}

export function panelAt(pin: PinIssues, time: number): IssuePanel | undefined {
  const nearest = panelNearest(pin, time)
  return nearest && covers(nearest, time) ? nearest : undefined
}

export interface TimeChoice {
  time: number
  /** Of the pins that have a panel for it. */
  count: number
}

/**
 * The whole hours at which a panel of the latest issues is valid or begins, in order. None where there is only one.
 * A chosen time stays on offer when new issues have left it behind, so that a set never changes time unasked.
 */
export function timeChoices(pins: PinIssues[], chosen?: number): TimeChoice[] {
  const starts = pins.flatMap((pin) => panelsOn(pin, pin.latest)).map(({ from }) => from)
  const times = distinct([
    ...starts.filter((time) => time % HOUR === 0),
    ...(chosen === undefined ? [] : [chosen]),
  ]).sort((a, b) => a - b)
  const panelsByPin = pins.map(allPanelsOf)
  const countAt = (time: number): number =>
    panelsByPin.filter((panels) => panels.some((one) => covers(one, time))).length
  return times.length < 2 && chosen === undefined ? [] : times.map((time) => ({ time, count: countAt(time) }))
}

/** The hours from the oldest to the newest of the surface and upper-air analyses. */
export function analysisGapHours(pins: PinIssues[]): number {
  const times = pins
    .filter(({ chart }) => ['surface', 'upper'].includes(chart.family) && chart.leadHours.length === 0)
    .flatMap((pin) => panelsOn(pin, pin.latest))
    .map(({ from }) => from)
  return times.length > 0 ? (Math.max(...times) - Math.min(...times)) / HOUR : 0
}

/** The key of a pin that shows the same fields at a time that this one lacks: FXFE504's for FXFE502's. */
export function sisterAt({ key, chart, latest }: PinIssues, time: number, now: number): string | undefined {
  const [own] = panelsOfPin(key)
  for (const sister of stepsOf(chart)) {
    // Sheets of one model come out together, so the one in hand tells the sister's run better than the clock does.
    const run = sister.schedule === chart.schedule && latest ? toMillis(latest.issueTimeUtc) : scheduledRun(sister, now)
    const isWanted = ({ levels, leadHours }: Panel): boolean =>
      levels.join() === own?.levels.join() && leadHours !== null && run === time - leadHours * HOUR
    const panel = sister === chart ? undefined : sister.panels.find(isWanted)
    if (panel) return pinKeyOfPanel(sister, panel)
  }
}
