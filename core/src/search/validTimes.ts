// Joins a question's day and hour into one time, and finds the panel of each chart that is valid then.
import type { ChartDef } from '../catalogue/chart'
import { both, type Bilingual, type Language } from '../language'
import type { RunOf } from '../runs'
import { latestAt } from '../schedule'
import { DAY, formatDay, formatInZone, HOUR } from '../time'
import { JST_OFFSET, todayInJapan } from './dates'
import { outlookFor } from './levelsAndLeads'
import { weighByTargets, type Meaning, type Validity, type When } from './meaning'
import type { Term } from './question'
import { TODAY, TONIGHT } from './vocabulary'

/** A day, or an instant. Of the times inside it, the one nearest to `best` is taken. */
interface Span {
  from: number
  to: number
  best: number
}

/** How far back the source lists past issues. */
const PAST_KEPT = 3 * DAY
const rainSoFar = weighByTargets('rain-past-24h')

const instant = (time: number): Span => ({ from: time, to: time, best: time })
const gapTo = ({ from, to }: Span, time: number): number => Math.max(from - time, time - to, 0)

/** The likelier first: an hour with no day can be the last such hour or the next. */
function spansOf({ date, hour, isUtc }: When, isEvening: boolean, now: number): Span[] {
  const offset = isUtc ? 0 : JST_OFFSET
  if (hour === undefined) {
    const from = (date ?? 0) - offset
    return [{ from, to: from + DAY - 1, best: from + (isEvening ? 21 : 12) * HOUR }]
  }
  const sinceMidnight = (isEvening && hour >= 4 && hour < 12 ? hour + 12 : hour) * HOUR - offset
  if (date !== undefined) return [instant(date + sinceMidnight)]
  const last = latestAt(sinceMidnight, DAY, now)
  return (now - last < 6 * HOUR ? [last, last + DAY] : [last + DAY, last]).map(instant)
}

function timesOf(chart: ChartDef, run: number, { best }: Span, now: number): Omit<Validity, 'isExact'>[] {
  const { panels, leadHours, schedule, supportsPast } = chart
  const leads = panels.some((panel) => panel.leadHours === 0) ? [0, ...leadHours] : leadHours
  const times = leads.map((lead) => ({ at: run + lead * HOUR, lead }))
  if (!supportsPast || schedule.kind !== 'runs' || best >= run) return times
  const earlier = schedule.runs
    .map(({ at }) => latestAt(at, schedule.period, best + schedule.period / 2))
    .filter((at) => at < run && at > now - PAST_KEPT)
  return [...times, ...earlier.map((at) => ({ at, lead: null }))]
}

/** An analysis cannot stand in for the future, a forecast for the past, nor the next few hours for another day. */
const mayStandIn = (lead: number | null, { from, to }: Span, now: number): boolean =>
  lead ? to > now && (from === to || lead >= 24) : from <= now

/** How well a chart's nearest time answers, from 0 to 1. */
function nearestIn(chart: ChartDef, run: number, span: Span, now: number): (Validity & { fit: number }) | null {
  // Further ahead the charts are further apart, so a time between two takes its neighbours.
  const slack = (span.from === span.to && span.from < now + 2 * DAY ? 6 : 12) * HOUR
  let nearest: (Validity & { fit: number }) | null = null
  for (const { at, lead } of timesOf(chart, run, span, now)) {
    const gap = gapTo(span, at)
    if (gap > 0 && (gap > slack || !mayStandIn(lead, span, now))) continue
    // For today, the latest analysis beats the one at noon.
    const offBest = lead === 0 ? 0 : Math.abs(at - span.best) / DAY
    const fit = gap === 0 ? 1 - 0.05 * offBest : 0.7 - (0.1 * gap) / slack
    if (fit > (nearest?.fit ?? 0)) nearest = { at, lead, isExact: gap === 0, fit }
  }
  return nearest
}

function labelOf({ from, to }: Span, isUtc = false): Bilingual {
  const write = (language: Language): string =>
    from === to ? formatInZone(from, isUtc ? 'UTC' : 'JST', language) : formatDay(from, 'JST', language)
  return both(write('en'), write('ja'))
}

function validIn(spans: Span[], label: Bilingual, now: number, runOf: RunOf): Meaning {
  const found = new Map<ChartDef, Validity>()
  const hoursAhead = ((spans[0]?.best ?? now) - now) / HOUR
  const outlook = hoursAhead <= 31 * 24 ? outlookFor(hoursAhead) : undefined
  const isYesterday = hoursAhead < 0 && hoursAhead > -36 && spans[0]?.from !== spans[0]?.to
  return {
    label,
    role: 'time',
    validity: (chart) => found.get(chart) ?? null,
    weigh(chart) {
      const run = runOf(chart)
      let weight = 0.7 * (outlook?.(chart) ?? 0) + (isYesterday ? 0.9 * rainSoFar(chart) : 0)
      if (run === null) return weight
      spans.forEach((span, rank) => {
        const nearest = nearestIn(chart, run, span, now)
        const own = nearest ? nearest.fit * (1 - 0.1 * rank) - 0.02 * Math.min(chart.leadHours.length, 4) : 0
        if (!nearest || own <= weight) return
        found.set(chart, nearest)
        weight = own
      })
      return weight
    },
  }
}

const isNamed = ({ meanings }: Term, [name]: readonly string[]): boolean => meanings?.[0]?.label.en === name
const whenOf = ({ meanings }: Term): When | undefined => meanings?.[0]?.when

/** Puts one term in place of the question's days, hours and parts of the day. The first of each counts. */
export function resolveTime(terms: Term[], now: number, runOf: RunOf): Term[] {
  const whens = terms.flatMap((term) => whenOf(term) ?? [])
  if (whens.length === 0) return terms
  const timed = terms.filter((term) => whenOf(term) ?? (isNamed(term, TODAY) || isNamed(term, TONIGHT)))
  const isToday = timed.length > whens.length
  const when = {
    ...whens.find(({ hour }) => hour !== undefined),
    date: whens.find(({ date }) => date !== undefined)?.date ?? (isToday ? todayInJapan(now) : undefined),
  }
  const isEvening = timed.some((term) => isNamed(term, TONIGHT))
  const spans = spansOf(when, isEvening, now)
  const meaning = validIn(spans, labelOf(spans[0]!, when.isUtc), now, runOf)
  const text = timed.map((term) => term.text).join(' ')
  return [...terms.filter((term) => !timed.includes(term)), { text, meanings: [meaning] }]
}
