// Rain, lightning, ash and the forecasters' commentaries.
import { both, type Bilingual } from '../language'
import { dailyReleases, dailyRuns, everyHours, hours } from '../schedule'
import { DAY, MINUTE } from '../time'
import { defineFamily, type ChartEntry } from './chart'
import { inferredFrom, LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { atLeads, plot, type Plot } from './plots'

const layeredMap = (
  everyMinutes: number,
  delayMinutes = 20,
): Pick<ChartEntry, 'pages' | 'timeBasis' | 'isComposed' | 'topics' | 'schedule'> => ({
  pages: PAGES.rain,
  timeBasis: 'base',
  isComposed: true,
  topics: ['rain'],
  schedule: { kind: 'interval', period: everyMinutes * MINUTE, delay: delayMinutes * MINUTE },
})
const eachHour = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index)

const HOURLY_RAIN = plot('rain', both('1 h rain', '1時間雨量'), both('Rain in the hour', '前1時間降水量'), [
  'hourlyRain',
])
const NOTES = both('Notes', '解説')
const ashPeriod = (period: number): Plot => ({
  ...plot(
    `period-${period}`,
    both(`Period ${period}`, `期間${period}`),
    both('Ash above and small stones below, for three hours', '3時間ごとの降灰（上）と小さな噴石（下）'),
    ['ashArea', 'stoneArea'],
  ),
  // The report of 14:00 JST begins with 15:00 to 18:00.
  periodHours: [3 * period - 2, 3 * period + 1],
})

const ashfall = ({ en, ja }: Bilingual): ChartEntry => ({
  id: `ashfall-${en.toLowerCase()}`,
  names: both(`Ashfall forecast, ${en}`, `降灰予報（${ja}）`),
  shortNames: both(`${en} ashfall`, `降灰予報（${ja}）`),
  subtitle: both('Ash and small stones, 18 hours ahead', '18時間先までの火山灰と小さな噴石'),
  purpose: both(
    `Where ash and small stones would fall if ${en} erupted.`,
    `${ja}が噴火した場合に、火山灰や小さな噴石が降る範囲を確かめます。`,
  ),
  pages: PAGES.agency,
  schedule: dailyReleases(everyHours(3, hours(2))),
  topics: ['volcano'],
  panels: eachHour(1, 6).map(ashPeriod),
  layout: LAYOUTS.ashfall,
  readWith: ['qmcd98-rjfk', 'qgma98', 'aupq78'],
})

export const disasterCharts = defineFamily('disaster', [
  {
    ...layeredMap(10),
    id: 'rain-past-1h',
    names: both('Analysed rainfall, past hour', '解析雨量（1時間）'),
    shortNames: both('Rain, past hour', '解析雨量 1時間'),
    subtitle: both('Radar and gauges, on a 1 km grid', 'レーダーと雨量計による1km格子の解析'),
    purpose: both(
      'Where heavy rain has just fallen, from radar and rain gauges.',
      'レーダーと雨量計から、直前1時間に強い雨が降った場所を確かめます。',
    ),
    panels: atLeads([HOURLY_RAIN], [0]),
    readWith: ['rain-past-24h', 'rain-next-6h', 'radar', 'risk-map'],
  },
  {
    ...layeredMap(10),
    id: 'rain-past-24h',
    names: both('Analysed rainfall, past 24 hours', '解析雨量（24時間）'),
    shortNames: both('Rain, past 24 h', '解析雨量 24時間'),
    subtitle: both('Totals from radar and gauges', 'レーダーと雨量計による積算値'),
    purpose: both(
      "The day's accumulated rain, which raises the risk of landslides and floods.",
      '土砂災害や洪水の危険を高める、24時間の積算雨量を確かめます。',
    ),
    panels: atLeads(
      [plot('rain', both('24 h rain', '24時間雨量'), both('Rain in 24 hours', '前24時間降水量'), ['dailyRain'])],
      [0],
    ),
    readWith: ['rain-past-1h', 'risk-map', 'warnings'],
  },
  {
    ...layeredMap(10),
    id: 'rain-next-6h',
    names: both('Rain forecast, next 6 hours', '降水短時間予報'),
    shortNames: both('Rain, next 6 h', '降水短時間予報'),
    subtitle: both('A map for each hour', '1〜6時間先の雨を1時間ごとに'),
    purpose: both(
      'How the rain areas will move over the next six hours.',
      '6時間先までの雨域の動きと強さを見通します。',
    ),
    panels: atLeads([HOURLY_RAIN], eachHour(1, 6)),
    readWith: ['rain-past-1h', 'rain-next-15h', 'risk-map', 'warnings'],
  },
  {
    ...layeredMap(60),
    id: 'rain-next-15h',
    names: both('Rain forecast, 7 to 15 hours', '降水15時間予報'),
    shortNames: both('Rain, 7 to 15 h', '降水15時間予報'),
    subtitle: both('A map for each hour, on a 5 km grid', '7〜15時間先の雨を1時間ごとに'),
    purpose: both(
      'Whether heavy rain is likely overnight or later in the day.',
      '夜間や半日先に大雨となる可能性を見通します。',
    ),
    panels: atLeads([HOURLY_RAIN], eachHour(7, 15)),
    readWith: ['rain-next-6h', 'fxfe502', 'fxjp854', 'warnings'],
  },
  {
    ...layeredMap(10, 10),
    id: 'lightning',
    names: both('Lightning nowcast', '雷ナウキャスト'),
    shortNames: both('Lightning', '雷ナウキャスト'),
    subtitle: both('Activity now, in four levels', '現在の活動度を4段階で'),
    purpose: both(
      'Lightning activity now, from level 1 (possible) to 4 (severe).',
      '現在の雷の活動度を、1（雷可能性あり）から4（激しい雷）で示します。',
    ),
    pages: PAGES.radar,
    topics: ['thunder'],
    panels: atLeads(
      [plot('lightning', both('Activity', '活動度'), both('Lightning activity', '雷の活動度'), ['lightningLevels'])],
      [0],
    ),
    readWith: ['radar', 'rain-next-6h', 'warnings'],
  },
  {
    id: 'commentary-short',
    names: both('Short-range forecast commentary', '短期予報解説資料'),
    shortNames: both('Short-range notes', '短期予報解説資料'),
    subtitle: both("The forecasters' reasoning, in Japanese", '明後日までの予報の根拠と着目点'),
    purpose: both(
      "The agency's reasoning for the next two days and the hazards to watch, in Japanese.",
      '明後日までの予報の根拠と防災上の着目点を、予報官の解説で読みます。',
    ),
    pages: PAGES.agency,
    schedule: dailyReleases(everyHours(12, hours(6, 40))),
    topics: ['commentary'],
    panels: [
      plot('notes', NOTES, both('Commentary and a map of the main systems', '解説文と主要じょう乱解説図'), [
        'shortNotes',
        'systemTracks',
      ]),
    ],
    readWith: ['asas', 'aupq35', 'fxfe502', 'fxjp854', 'fsas24'],
  },
  {
    id: 'commentary-week',
    names: both('Weekly forecast commentary', '週間天気予報解説資料'),
    shortNames: both('Weekly notes', '週間予報解説資料'),
    subtitle: both('Reasoning and uncertainty, in Japanese', '1週間の予報の根拠と不確実性'),
    purpose: both(
      "The agency's reasoning for the week ahead and its uncertainty, in Japanese.",
      '週間予報の根拠と不確実性を、予報官の解説で読みます。',
    ),
    pages: PAGES.agency,
    isComposed: true,
    schedule: dailyReleases([hours(1)]),
    topics: ['commentary'],
    panels: [plot('notes', NOTES, both('Every page, on one sheet', '全ページを1枚に配置'), ['weekNotes'])],
    readWith: ['fefe19', 'fzcx50', 'fxxn519'],
  },
  ashfall(both('Sakurajima', '桜島')),
  { ...ashfall(both('Kirishima', '霧島山')), layout: inferredFrom(LAYOUTS.ashfall), tier: 'pro' },
  {
    id: 'yellow-sand',
    names: both('Yellow sand forecast', '黄砂解析予測図'),
    shortNames: both('Yellow sand', '黄砂'),
    subtitle: both('Dust near the ground, at noon each day', '地表付近の濃度、各日の正午'),
    purpose: both(
      'Where Asian dust will reach the ground over the next few days.',
      '数日先までに地表付近へ黄砂が飛来する範囲を見通します。',
    ),
    pages: PAGES.yellowSand,
    isComposed: true,
    schedule: dailyReleases([hours(21)]),
    panels: [
      plot(
        'dust',
        both('Dust', '濃度'),
        both('Dust near the ground, at noon JST of each day', '地表付近の黄砂の濃度（各日の正午）'),
        ['dust'],
      ),
    ],
    topics: ['dust'],
    readWith: ['asas', 'aupq78', 'satellite'],
  },
  {
    id: 'sea-temperature',
    names: both('Daily sea surface temperature', '日別海面水温'),
    shortNames: both('Sea temperature', '海面水温'),
    subtitle: both('A daily analysis of the seas near Japan', '日本近海の日ごとの解析値'),
    purpose: both(
      'The warm water that feeds typhoons, heavy rain and snow.',
      '台風・大雨・大雪を強める暖かい海域を確かめます。',
    ),
    pages: PAGES.seaTemperature,
    schedule: dailyRuns([0], 2 * DAY),
    isWholeDay: true,
    panels: [plot('sea', both('SST', '水温'), both('Sea surface temperature', '海面水温'), ['seaTemperature'])],
    topics: ['seaTemperature'],
    readWith: ['typhoon', 'fxjp854', 'sea-ice'],
  },
])
