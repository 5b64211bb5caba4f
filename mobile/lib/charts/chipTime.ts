// The short times on chips, in the one zone that the user has chosen.
import {
  DAY,
  formatClock,
  formatDay,
  formatWeekday,
  HOUR,
  type Language,
  type PanelTime,
  type Zone,
} from '@chart-viewer/core'

import { useWords } from '@/lib/i18n/language'

import { useByServerTime } from './serverState'
import { useZone } from './zone'

/** Within this of now, a weekday can mean only one day. */
const NEAR = 3 * DAY

type Span = Pick<PanelTime, 'from' | 'to'>

function hourOf(time: number, zone: Zone, language: Language): string {
  const hour = formatClock(time, zone).replace(/:00$/, '')
  return language === 'ja' && zone === 'JST' ? hour.replace(/^0(?=\d$)/, '') : hour
}

interface Style {
  zone: Zone
  language: Language
  withDate: boolean
}

/** `Sun 09`, `Sun 00Z`, `日曜9時`, and `Sun 15–18` for a period. With the date: `18 Oct 09`, `10月18日 9時`. */
function chipTime({ from, to }: Span, { zone, language, withDate }: Style): string {
  const hours = [from, ...(to > from ? [to] : [])].map((time) => hourOf(time, zone, language)).join('–')
  const unit = zone === 'UTC' ? 'Z' : language === 'ja' && !hours.includes(':') ? '時' : ''
  const weekday = formatWeekday(from, zone, language)
  const day = withDate ? `${formatDay(from, zone, language)} ` : language === 'ja' ? `${weekday}曜` : `${weekday} `
  return `${day}${hours}${unit}`
}

export function useChipTime(): (span: Span) => string {
  const { language } = useWords()
  const zone = useZone()
  const thisHour = useByServerTime((now) => now - (now % HOUR))
  return (span) => chipTime(span, { zone, language, withDate: Math.abs(span.from - thisHour) > NEAR })
}
