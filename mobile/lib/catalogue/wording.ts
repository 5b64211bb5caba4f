// A chart's schedule and scope, in words.
import { DAY, formatClock, HOUR, MINUTE, type ChartDef, type Zone } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'

export function scheduleWords({ schedule }: ChartDef, { t }: Words): string {
  if (schedule.kind === 'irregular') return t('catalogue.schedule.irregular')
  if (schedule.kind === 'interval') {
    return schedule.period > HOUR
      ? t('catalogue.schedule.everyHours', { hours: schedule.period / HOUR })
      : t('catalogue.schedule.everyMinutes', { minutes: schedule.period / MINUTE })
  }
  if (schedule.period > DAY) return t('catalogue.schedule.thursdays')
  const clocks = (zone: Zone): string => `${schedule.runs.map(({ at }) => formatClock(at, zone)).join(', ')} ${zone}`
  return `${clocks('UTC')}\n${clocks('JST')}`
}

export const levelWords = ({ levels }: ChartDef, { t }: Words): string =>
  levels.map((level) => (level === 'surface' ? t('catalogue.surface') : `${level} hPa`)).join(', ')

export const leadWords = ({ leadHours }: ChartDef, { t }: Words): string =>
  leadHours.length > 0 ? t('catalogue.hours', { list: leadHours.join(', ') }) : ''
