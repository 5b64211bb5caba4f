// The agency's own map pages, which open in a browser view.
import { both } from '../language'
import { defineFamily, type ChartEntry } from './chart'
import { PAGES } from './pages'

const maps: Omit<ChartEntry, 'schedule' | 'shortNames' | 'panels'>[] = [
  {
    id: 'satellite',
    names: both('Satellite', '気象衛星ひまわり'),
    subtitle: both("Himawari's infrared cloud images", '赤外画像で見る雲の分布'),
    purpose: both("Himawari's infrared view of the cloud.", 'ひまわりの赤外画像で雲の分布を見ます。'),
    pages: PAGES.satellite,
    readWith: ['asas', 'aupq35', 'radar'],
  },
  {
    id: 'radar',
    names: both('Rain radar', '雨雲の動き'),
    subtitle: both('Now and the next hour', '現在から1時間先まで'),
    purpose: both('Rain now and for the next hour.', '現在と1時間先までの雨雲を見ます。'),
    pages: PAGES.radar,
    topics: ['rain'],
    readWith: ['rain-next-6h', 'lightning', 'risk-map'],
  },
  {
    id: 'risk-map',
    names: both('Real-time risk map', 'キキクル（危険度分布）'),
    subtitle: both('Landslides, inundation and floods', '土砂災害・浸水害・洪水'),
    purpose: both(
      'The present risk of landslides, inundation and floods.',
      '土砂災害・浸水害・洪水の危険度の高まりを見ます。',
    ),
    pages: PAGES.risk,
    readWith: ['warnings', 'rain-past-24h', 'rain-next-6h'],
  },
  {
    id: 'typhoon',
    names: both('Typhoon tracks', '台風情報'),
    subtitle: both('Positions and forecast circles', '現在位置と進路予報'),
    purpose: both('The position and forecast track of each tropical cyclone.', '台風の位置と進路予報を見ます。'),
    pages: PAGES.typhoon,
    topics: ['typhoon'],
    readWith: ['asas', 'satellite', 'fwpn', 'sea-temperature'],
  },
  {
    id: 'warnings',
    names: both('Warnings and advisories', '警報・注意報'),
    subtitle: both('Those in force, by area', '発表中の地域を地図で'),
    purpose: both('The official warnings in force.', '発表中の警報・注意報を見ます。'),
    pages: PAGES.warnings,
    readWith: ['risk-map', 'commentary-short'],
  },
  {
    id: 'sea-warnings',
    names: both('Marine warnings', '海上警報・予報'),
    subtitle: both('By sea area, with forecasts, in Japanese', '海域ごとの発表状況'),
    purpose: both(
      'The official warnings and forecasts for each sea area.',
      '海域ごとに、発表中の海上警報と海上予報を見ます。',
    ),
    pages: PAGES.seaWarnings,
    topics: ['seaWarning', 'wind', 'fog'],
    readWith: ['asas', 'fwjp', 'sea-forecast'],
  },
  {
    id: 'sea-forecast',
    names: both('Marine forecast map', '海上分布予報'),
    subtitle: both('Weather at sea on a grid, in Japanese', '日本近海の風や波を格子ごとに'),
    purpose: both(
      'How wind and waves will be spread over the seas near Japan.',
      '日本近海の風や波の分布の予想を見ます。',
    ),
    pages: PAGES.seaForecast,
    topics: ['wave', 'wind'],
    readWith: ['sea-warnings', 'fwjp', 'fsas24'],
  },
  {
    id: 'sea-ice',
    names: both('Sea ice', '海氷'),
    subtitle: both('The latest analysis, in Japanese', '最新の解析による分布'),
    purpose: both('Where the sea is covered with ice.', '海氷の分布を見ます。'),
    pages: PAGES.seaIce,
    topics: ['seaIce'],
    readWith: ['fsas24', 'sea-temperature', 'sea-warnings'],
  },
  {
    id: 'wave-map',
    names: both('Wave map', '波浪実況・予想図'),
    subtitle: both('Analysis and forecast, in Japanese', '拡大できる地図で見る波の高さ'),
    purpose: both('The waves now and ahead, on a map that zooms.', '波の実況と予想を、拡大できる地図で見ます。'),
    pages: PAGES.waves,
    topics: ['wave'],
    readWith: ['awjp', 'fwjp', 'sea-warnings'],
  },
  {
    id: 'currents',
    names: both('Ocean currents', '海流'),
    subtitle: both('The latest analysis, in Japanese', '最新の解析による流れ'),
    purpose: both('Where the currents near Japan run.', '日本近海の海流の位置と強さを見ます。'),
    pages: PAGES.currents,
    readWith: ['sea-temperature', 'fwjp'],
  },
  {
    id: 'wind-profiler',
    names: both('Wind profiler', 'ウィンドプロファイラ'),
    subtitle: both('Measured aloft at each station, in Japanese', '観測点ごとの上空の風'),
    purpose: both('The wind that is measured above each station.', '各観測点の上空で観測された風を見ます。'),
    pages: PAGES.windProfiler,
    topics: ['wind'],
    readWith: ['wanlf105', 'aupq78'],
  },
  {
    id: 'volcanic-ash',
    names: both('Volcanic ash advisories', '航空路火山灰情報'),
    subtitle: both('For aviation, from the Tokyo centre', '航空機向け、東京のセンターの発表一覧'),
    purpose: both('The advisories of volcanic ash in the air.', '航空機に影響する火山灰の情報を見ます。'),
    pages: PAGES.ashAdvisories,
    topics: ['volcano'],
    readWith: ['qgma98', 'ashfall-sakurajima'],
  },
]

export const externalMaps = defineFamily(
  'external',
  maps.map((map) => ({ ...map, shortNames: map.names, panels: [], schedule: { kind: 'irregular' } })),
)
