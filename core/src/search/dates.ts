// Reads days and hours of the clock. Days follow the calendar in Japan, and so does an hour that names no zone.
import { both } from '../language'
import { latestAt } from '../schedule'
import { DAY, HOUR } from '../time'
import { findsNothing, type Meaning, type When } from './meaning'
import { NUMBER, numberOf, type Pattern } from './pattern'

export const JST_OFFSET = 9 * HOUR
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ')
const KANJI_WEEKDAYS = '日月火水木金土'
const MONTHS = 'january february march april may june july august september october november december'.split(' ')
const MONTH = `(${MONTHS.flatMap((name) => [name, name.slice(0, 3)]).join('|')})\\.?`
const ORDINAL = '(?:st|nd|rd|th)'

/** As 00 UTC of that calendar date. */
export const todayInJapan = (now: number): number => latestAt(0, DAY, now + JST_OFFSET)

const meaningAt = (when: When): Meaning => ({ label: both('', ''), role: 'time', weigh: findsNothing, when })
const daysAhead = (days: number, now: number): Meaning => meaningAt({ date: todayInJapan(now) + days * DAY })
const weekdayOf = (now: number): number => new Date(todayInJapan(now)).getUTCDay()
const onWeekday = (weekday: number, now: number): Meaning => daysAhead((weekday - weekdayOf(now) + 7) % 7, now)

/** Weeks begin on Monday. */
const nextWeekOn = (weekday: number, now: number): Meaning =>
  daysAhead(7 - ((weekdayOf(now) + 6) % 7) + ((weekday + 6) % 7), now)

/** What is not said is taken from the nearest such date, looking further ahead than back. */
function dateOf(now: number, day: number, month?: number, year?: number): number | undefined {
  const today = new Date(todayInJapan(now))
  const [thisYear, thisMonth] = [today.getUTCFullYear(), today.getUTCMonth()]
  const distance = (date: number): number => Math.abs(date - today.getTime() - 5 * DAY)
  return [-1, 0, 1]
    .map((step) =>
      month === undefined
        ? Date.UTC(thisYear, thisMonth + step, day)
        : Date.UTC(year ?? thisYear + step, month - 1, day),
    )
    .filter((date) => new Date(date).getUTCDate() === day && (month === undefined || (month >= 1 && month <= 12)))
    .sort((a, b) => distance(a) - distance(b))[0]
}

function onDate(now: number, day?: string, month?: number, year?: string): Meaning | null {
  const date = dateOf(now, numberOf(day), month, year ? Number(year) : undefined)
  return date === undefined ? null : meaningAt({ date })
}

const monthNamed = (name = ''): number => MONTHS.findIndex((month) => month.startsWith(name)) + 1

/** `marks` holds whatever was typed around the figures: a zone, or the half of the day. */
function atClock(hours: number, minutes = '0', marks = '', date?: number): Meaning | null {
  if (hours > 24 || Number(minutes) > 59) return null
  const hour = /pm|午後/.test(marks) ? (hours % 12) + 12 : /am|午前/.test(marks) ? hours % 12 : hours
  return meaningAt({ date, hour: hour + Number(minutes) / 60, isUtc: /utc|z/.test(marks) })
}

export const DAYS_AND_CLOCKS: Pattern[] = [
  ['(?:tomorrow|tomorow|tommorow|tmrw|next day|明日|翌日|明朝|あした|あす|ashita)', (_, now) => daysAhead(1, now)],
  ['(?:day after tomorrow|明後日|あさって|asatte)', (_, now) => daysAhead(2, now)],
  ['(?:明々後日|明明後日|しあさって|shiasatte)', (_, now) => daysAhead(3, now)],
  ['(?:yesterday|昨日|きのう)', (_, now) => daysAhead(-1, now)],
  ['(?:day before yesterday|一昨日|おととい)', (_, now) => daysAhead(-2, now)],
  [`${NUMBER}\\s*(?:日後|にちご|days? (?:later|from now))`, ([days], now) => daysAhead(numberOf(days), now)],
  [`in ${NUMBER} days?`, ([days], now) => daysAhead(numberOf(days), now)],
  [`${NUMBER}\\s*(?:日前|days? ago)`, ([days], now) => daysAhead(-numberOf(days), now)],
  [`(${WEEKDAYS.join('|')})`, ([name = ''], now) => onWeekday(WEEKDAYS.indexOf(name), now)],
  [`(${WEEKDAYS.join('|')}) next week`, ([name = ''], now) => nextWeekOn(WEEKDAYS.indexOf(name), now)],
  [`([${KANJI_WEEKDAYS}])曜日?`, ([name = ''], now) => onWeekday(KANJI_WEEKDAYS.indexOf(name), now)],
  [`来週の?\\s*([${KANJI_WEEKDAYS}])曜日?`, ([name = ''], now) => nextWeekOn(KANJI_WEEKDAYS.indexOf(name), now)],

  [`${NUMBER}\\s*(?:日|にち|${ORDINAL})`, ([day], now) => onDate(now, day)],
  [
    `(?:(20\\d\\d)年\\s*)?${NUMBER}月\\s*${NUMBER}日?`,
    ([year, month, day], now) => onDate(now, day, numberOf(month), year),
  ],
  ['(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)t?', ([year, month, day], now) => onDate(now, day, Number(month), year)],
  ['(\\d\\d?)/(\\d\\d?)(?!時間|\\s?h)', ([month, day], now) => onDate(now, day, Number(month))],
  [
    `(\\d\\d?)${ORDINAL}?\\s*(?:of )?${MONTH}(?:,? (20\\d\\d))?`,
    ([day, month, year], now) => onDate(now, day, monthNamed(month), year),
  ],
  [
    `${MONTH}\\s*(\\d\\d?)${ORDINAL}?(?:,? (20\\d\\d))?`,
    ([month, day, year], now) => onDate(now, day, monthNamed(month), year),
  ],

  [
    `(午前|午後)?\\s*${NUMBER}時(?!間)(半|\\d\\d?分)?\\s*(utc|z|jst)?`,
    ([half, hours, minutes, zone]) =>
      atClock(numberOf(hours), minutes?.replace('半', '30').replace('分', ''), `${half} ${zone}`),
  ],
  [
    '(\\d\\d?)(?::?(\\d\\d))?\\s*(utc|z|jst|[ap]m(?: (?:utc|jst))?)',
    ([hours, minutes, marks]) => atClock(Number(hours), minutes, marks),
  ],
  ['(\\d\\d?):(\\d\\d)', ([hours, minutes]) => atClock(Number(hours), minutes)],
  ['(?:noon|midday|正午)', () => atClock(12)],
  // As the sheets print it: 220000Z.
  [
    '(\\d\\d)(\\d\\d)(\\d\\d)\\s*(?:z|utc)',
    ([day, hours, minutes], now) => atClock(Number(hours), minutes, 'z', dateOf(now, Number(day))),
  ],
]
