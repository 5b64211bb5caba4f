// Wave analyses and forecasts.
import { both } from '../language'
import { dailyRuns, everyHours, hours } from '../schedule'
import { ANALYSIS_LABEL, coded, defineFamily, leadLabel, type ChartEntry } from './chart'
import type { Element } from './elements'
import { PAGES } from './pages'
import { atLeads, plot, type Plot } from './plots'

const common = {
  pages: PAGES.wave,
  schedule: dailyRuns(everyHours(12), hours(4, 30)),
  topics: ['wave', 'wind'],
} satisfies Partial<ChartEntry>
const forecast = { schedule: dailyRuns(everyHours(12), hours(9)) }

const COASTAL: Element[] = ['coastalWaveHeights', 'waveDirection', 'wavePeriod', 'barbs', 'coastalTable']
const OCEAN: Element[] = ['oceanWaveHeights', 'waveDirection']
const waveMap = (lead: number, elements: Element[]): Plot[] =>
  atLeads(
    [plot('waves', both('Waves', '波高'), both('Significant wave height and direction', '有義波高・波向'), elements)],
    [lead],
  )

export const waveCharts = defineFamily('wave', [
  {
    ...common,
    ...coded('AWJP'),
    names: both('Coastal wave analysis', '沿岸波浪実況図'),
    shortNames: both('Coastal waves', '沿岸波浪実況'),
    subtitle: both('Height, period and direction around Japan', '日本近海の波高・周期・波向'),
    purpose: both(
      'Wave height, period and direction along the coasts of Japan.',
      '日本沿岸の波の高さ・周期・向きの実況を確かめます。',
    ),
    supportsPast: true,
    panels: waveMap(0, [...COASTAL, 'waveGauges']),
    step: { along: 'coastal-waves', label: ANALYSIS_LABEL },
    readWith: ['fwjp', 'awpn', 'spas', 'sea-warnings'],
  },
  {
    ...common,
    ...coded('AWPN'),
    names: both('Ocean wave analysis', '外洋波浪実況図'),
    shortNames: both('Ocean waves', '外洋波浪実況'),
    subtitle: both('Seas and swell, western North Pacific', '北西太平洋の風浪とうねり'),
    purpose: both('Seas and swell over the western North Pacific.', '北西太平洋の風浪とうねりの分布を確かめます。'),
    supportsPast: true,
    panels: waveMap(0, [...OCEAN, 'shipReports']),
    step: { along: 'ocean-waves', label: ANALYSIS_LABEL },
    readWith: ['fwpn', 'awjp', 'asas', 'sea-warnings'],
  },
  {
    ...common,
    ...coded('FWJP'),
    names: both('Coastal wave 24-hour forecast', '沿岸波浪24時間予想図'),
    shortNames: both('Coastal waves, 24 h', '沿岸波浪 24時間'),
    subtitle: both('Height, period and wind around Japan', '日本近海の波高・周期・海上風の予想'),
    purpose: both(
      'Coastal seas a day ahead, for planning a passage.',
      '航海の計画に向けて、24時間後の沿岸の波を見積もります。',
    ),
    ...forecast,
    panels: waveMap(24, [...COASTAL, 'roughSeas']),
    step: { along: 'coastal-waves', label: leadLabel([24]) },
    readWith: ['awjp', 'fsas24-japan', 'sea-forecast', 'sea-warnings'],
  },
  {
    ...common,
    ...coded('FWPN'),
    names: both('Ocean wave 24-hour forecast', '外洋波浪24時間予想図'),
    shortNames: both('Ocean waves, 24 h', '外洋波浪 24時間'),
    subtitle: both('Height, wind and crossing seas', '波高・海上風・多方向から波が来る海域'),
    purpose: both(
      'Ocean seas a day ahead, for routing round heavy weather.',
      '高波を避ける航路の検討に、24時間後の外洋の波を見ます。',
    ),
    ...forecast,
    panels: waveMap(24, [...OCEAN, 'barbs', 'roughSeas', 'crossingSeas']),
    step: { along: 'ocean-waves', label: leadLabel([24]) },
    readWith: ['awpn', 'fsas24', 'sea-warnings'],
  },
])
