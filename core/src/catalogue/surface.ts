// Surface analyses and forecasts.
import { both } from '../language'
import { dailyRuns, everyHours, hours, type Schedule } from '../schedule'
import { DAY } from '../time'
import { coded, defineFamily, type ChartEntry } from './chart'
import { PAGES } from './pages'

const common = {
  pages: PAGES.surface,
  levels: ['surface'],
  topics: ['pressure', 'front', 'typhoon'],
} satisfies Partial<ChartEntry>

const twiceDaily = (delay00: number, delay12: number): Schedule => ({
  kind: 'runs',
  period: DAY,
  runs: [
    { at: 0, delay: delay00 },
    { at: hours(12), delay: delay12 },
  ],
})

const forecasts = (lead: number, schedule: Schedule): ChartEntry[] =>
  [
    { suffix: '-japan', area: both('Japan', '日本周辺域'), short: both('Japan', '日本') },
    { suffix: '', area: both('Asia-Pacific', 'アジア太平洋域'), short: both('Asia', 'アジア') },
  ].map(({ suffix, area, short }) => ({
    ...common,
    id: `fsas${lead}${suffix}`,
    code: `FSAS${lead}`,
    names: both(`${lead}-hour surface forecast, ${area.en}`, `${lead}時間予想天気図（${area.ja}）`),
    shortNames: both(`${lead} h forecast, ${short.en}`, `${lead}時間予想（${short.ja}）`),
    purpose: both(
      `Where the forecasters expect lows, highs and fronts to lie ${lead} hours after the run.`,
      `初期時刻から${lead}時間後の高・低気圧と前線の位置を、予報官の予想で確かめます。`,
    ),
    overlayRole: 'forecast',
    leadHours: [lead],
    schedule,
    aliases: ['prog prognosis'],
  }))

export const surfaceCharts = defineFamily('surface', [
  {
    ...common,
    ...coded('SPAS'),
    names: both('Surface analysis, Japan', '実況天気図（日本周辺域）'),
    shortNames: both('Analysis, Japan', '実況（日本）'),
    purpose: both(
      'The quickest view of the pressure pattern and fronts around Japan, drawn seven times a day.',
      '日本付近の気圧配置と前線を、1日7回の解析でいち早くつかみます。',
    ),
    supportsPast: true,
    overlayRole: 'base',
    schedule: dailyRuns(
      everyHours(3).filter((at) => at !== hours(15)),
      hours(2, 10),
    ),
    aliases: ['速報天気図 そくほうてんきず'],
  },
  {
    ...common,
    ...coded('ASAS'),
    names: both('Surface analysis, Asia-Pacific', '実況天気図（アジア太平洋域）'),
    shortNames: both('Analysis, Asia', '実況（アジア）'),
    purpose: both(
      'The starting point of a forecast: isobars, fronts, station plots and marine warnings.',
      '等圧線・前線・地上観測・海上警報を載せた、予報の出発点となる解析図です。',
    ),
    supportsPast: true,
    overlayRole: 'base',
    schedule: dailyRuns(everyHours(6), hours(2, 30)),
    aliases: ['gale storm warning 海上警報 かいじょうけいほう アジア地上解析'],
  },
  ...forecasts(24, twiceDaily(hours(5, 30), hours(6, 50))),
  ...forecasts(48, twiceDaily(hours(7, 45), hours(8, 10))),
])
