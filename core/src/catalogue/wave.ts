// Wave analyses and forecasts.
import { both } from '../language'
import { dailyRuns, everyHours, hours } from '../schedule'
import { coded, defineFamily, type ChartEntry } from './chart'
import { PAGES } from './pages'

const common = {
  pages: PAGES.wave,
  schedule: dailyRuns(everyHours(12), hours(4, 30)),
  topics: ['wave', 'wind'],
} satisfies Partial<ChartEntry>
const forecast = { leadHours: [24], schedule: dailyRuns(everyHours(12), hours(9)) }

export const waveCharts = defineFamily('wave', [
  {
    ...common,
    ...coded('AWJP'),
    names: both('Coastal wave analysis', '沿岸波浪実況図'),
    shortNames: both('Coastal waves', '沿岸波浪実況'),
    purpose: both(
      'Wave height, period and direction along the coasts of Japan.',
      '日本沿岸の波の高さ・周期・向きの実況を確かめます。',
    ),
    supportsPast: true,
  },
  {
    ...common,
    ...coded('AWPN'),
    names: both('Ocean wave analysis', '外洋波浪実況図'),
    shortNames: both('Ocean waves', '外洋波浪実況'),
    purpose: both('Seas and swell over the western North Pacific.', '北西太平洋の風浪とうねりの分布を確かめます。'),
    supportsPast: true,
  },
  {
    ...common,
    ...coded('FWJP'),
    names: both('Coastal wave 24-hour forecast', '沿岸波浪24時間予想図'),
    shortNames: both('Coastal waves, 24 h', '沿岸波浪24時間'),
    purpose: both(
      'Coastal seas a day ahead, for deciding whether to sail.',
      '出港の判断に向けて、24時間後の沿岸の波を見積もります。',
    ),
    ...forecast,
  },
  {
    ...common,
    ...coded('FWPN'),
    names: both('Ocean wave 24-hour forecast', '外洋波浪24時間予想図'),
    shortNames: both('Ocean waves, 24 h', '外洋波浪24時間'),
    purpose: both(
      'Ocean seas a day ahead, for routing round heavy weather.',
      '高波を避ける航路の検討に、24時間後の外洋の波を見ます。',
    ),
    ...forecast,
  },
])
