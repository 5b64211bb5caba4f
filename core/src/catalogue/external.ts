// The agency's own map pages, which open in a browser view.
import { both } from '../language'
import { defineFamily, type ChartEntry } from './chart'
import { PAGES } from './pages'

const maps: Omit<ChartEntry, 'schedule' | 'shortNames'>[] = [
  {
    id: 'satellite',
    names: both('Satellite', '気象衛星ひまわり'),
    purpose: both("Himawari's infrared view of the cloud.", 'ひまわりの赤外画像で雲の分布を見ます。'),
    pages: PAGES.satellite,
    aliases: ['himawari infrared cloud えいせい 赤外 せきがい 雲 くも'],
  },
  {
    id: 'radar',
    names: both('Rain radar', '雨雲の動き'),
    purpose: both('Rain now and for the next hour.', '現在と1時間先までの雨雲を見ます。'),
    pages: PAGES.radar,
    topics: ['rain'],
    aliases: ['nowcast レーダー ナウキャスト あまぐも'],
  },
  {
    id: 'risk-map',
    names: both('Real-time risk map', 'キキクル（危険度分布）'),
    purpose: both(
      'The present risk of landslides, inundation and floods.',
      '土砂災害・浸水害・洪水の危険度の高まりを見ます。',
    ),
    pages: PAGES.risk,
    aliases: ['kikikuru きけんどぶんぷ どしゃさいがい こうずい'],
  },
  {
    id: 'typhoon',
    names: both('Typhoon tracks', '台風情報'),
    purpose: both('The position and forecast track of each tropical cyclone.', '台風の位置と進路予報を見ます。'),
    pages: PAGES.typhoon,
    topics: ['typhoon'],
  },
  {
    id: 'warnings',
    names: both('Warnings and advisories', '警報・注意報'),
    purpose: both('The official warnings in force.', '発表中の警報・注意報を見ます。'),
    pages: PAGES.warnings,
    aliases: ['けいほう ちゅういほう'],
  },
]

export const externalMaps = defineFamily(
  'external',
  maps.map((map) => ({ ...map, shortNames: map.names, schedule: { kind: 'irregular' } })),
)
