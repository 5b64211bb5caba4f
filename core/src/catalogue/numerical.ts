// Forecasts of the global model.
import { both, type Bilingual } from '../language'
import { dailyRuns, hours } from '../schedule'
import { coded, defineFamily, type ChartEntry, type Series } from './chart'
import { PAGES } from './pages'
import { MODEL_RUNS } from './upper'

const common = { pages: PAGES.numerical, schedule: MODEL_RUNS }
const leadLabel = (leads: number[]): Bilingual => both(`${leads.join(', ')} h`, `${leads.join('・')}時間`)
const FAR_EAST_LEADS = [[12, 24], [36, 48], [72]]

const farEast = (codes: string[], entry: Omit<ChartEntry, 'id' | 'pages' | 'schedule'>): ChartEntry[] =>
  codes.map((code, index) => {
    const leadHours = FAR_EAST_LEADS[index] ?? []
    const lead = leadLabel(leadHours)
    return {
      ...common,
      ...entry,
      ...coded(code),
      names: both(`${entry.names.en}, ${lead.en}`, `${entry.names.ja}（${lead.ja}）`),
      shortNames: both(`${entry.shortNames.en}, ${lead.en}`, `${entry.shortNames.ja} ${lead.ja}`),
      leadHours,
    }
  })

const feas: Series = {
  id: 'feas',
  code: 'FEAS',
  names: both(
    'Asia 500 hPa vorticity, surface pressure and 850 hPa temperature forecast',
    'アジア地上気圧、850hPa気温／500hPa高度・渦度予想図',
  ),
}
const feasCharts = Array.from({ length: 11 }, (_, index): ChartEntry => {
  const day = index + 1
  const lead = day * 24
  return {
    ...common,
    // The code ends in the lead's tens of hours: 24 h is FEAS502, 264 h is FEAS526.
    ...coded(`FEAS${500 + Math.floor(lead / 10)}`),
    names: both(`${feas.names.en}, ${lead} h`, `${feas.names.ja}（${lead}時間）`),
    shortNames: both(`Asia, day ${day}`, `アジア ${day}日先`),
    purpose: both(
      `The model's large-scale pattern on day ${day}, for following troughs and cold air through the week.`,
      `${day}日先の大きな場を示し、トラフや寒気の動きを週間規模で追います。`,
    ),
    panels: both('Two: 500 hPa; surface and 850 hPa', '2面：500hPa、地上・850hPa'),
    levels: ['surface', 850, 500],
    leadHours: [lead],
    schedule: dailyRuns([hours(12)], hours(10, 30)),
    topics: ['height', 'vorticity', 'trough', 'pressure', 'temperature', 'coldAir'],
    member: { series: feas, label: leadLabel([lead]) },
  }
})

const fupa: Series = {
  id: 'fupa',
  code: 'FUPA',
  names: both('Asia-Pacific upper height, temperature and wind, 24 h', 'アジア太平洋 高度・気温・風予想図（24時間）'),
}
const fupaCharts = [250, 300, 400, 500].map((level): ChartEntry => ({
  ...common,
  ...coded(`FUPA${level / 10}2`),
  names: both(
    `Asia-Pacific ${level} hPa height, temperature and wind, 24 h`,
    `アジア太平洋${level}hPa高度・気温・風予想図`,
  ),
  shortNames: both(`${level} hPa, 24 h`, `${level}hPa 24時間`),
  purpose: both(
    `Winds and temperatures at ${level} hPa a day ahead, for planning a flight.`,
    `飛行計画に向けて、24時間後の${level}hPaの風と気温を読み取ります。`,
  ),
  levels: [level],
  leadHours: [24],
  topics: level <= 300 ? ['height', 'temperature', 'wind', 'jet'] : ['height', 'temperature', 'wind'],
  member: { series: fupa, label: both(`${level} hPa`, `${level}hPa`) },
}))

export const numericalCharts = defineFamily('numerical', [
  ...farEast(['FXFE502', 'FXFE504', 'FXFE507'], {
    names: both(
      'Far East 500 hPa vorticity, surface pressure, wind and rain',
      '極東地上気圧・風・降水量／500hPa高度・渦度予想図',
    ),
    shortNames: both('Vorticity, rain', '渦度・降水'),
    purpose: both(
      'Ties the upper trough to the surface low, and shows where the model puts the rain.',
      '上空のトラフと地上低気圧の対応、そして予想される降水域を読み取ります。',
    ),
    panels: both('500 hPa above, surface below, for each lead time', '予想時間ごとに、上段 500hPa、下段 地上'),
    levels: ['surface', 500],
    topics: ['height', 'vorticity', 'trough', 'pressure', 'wind', 'rain'],
  }),
  ...farEast(['FXFE5782', 'FXFE5784', 'FXFE577'], {
    names: both(
      'Far East 500 and 850 hPa temperature, 700 hPa moisture and ascent',
      '極東850hPa気温・風、700hPa上昇流／700hPa湿数、500hPa気温予想図',
    ),
    shortNames: both('Temp., ascent', '気温・上昇流'),
    purpose: both(
      'Forecasts cold air aloft, moisture and ascent, for cloud, instability and rain or snow.',
      '上空の寒気・湿域・上昇流の予想から、雲域、大気の不安定、雨雪を判断します。',
    ),
    panels: both(
      '500 hPa temperature and 700 hPa moisture above; 850 hPa temperature, wind and 700 hPa ascent below',
      '上段 500hPa気温・700hPa湿数、下段 850hPa気温・風・700hPa上昇流',
    ),
    levels: [850, 700, 500],
    topics: ['temperature', 'wind', 'ascent', 'moisture', 'coldAir'],
  }),
  {
    ...common,
    ...coded('FXJP854'),
    names: both('Japan 850 hPa equivalent potential temperature and wind', '日本850hPa相当温位・風予想図'),
    shortNames: both('850 hPa θe', '850hPa相当温位'),
    purpose: both(
      'Traces fronts and the warm, moist inflow that feeds heavy rain.',
      '前線の位置と、大雨をもたらす暖かく湿った空気の流入を追います。',
    ),
    panels: both('Four: 12, 24, 36 and 48 hours', '4面：12・24・36・48時間'),
    levels: [850],
    leadHours: [12, 24, 36, 48],
    topics: ['thetaE', 'wind', 'front'],
  },
  ...feasCharts,
  ...fupaCharts,
])
