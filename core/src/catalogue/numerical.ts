// Forecasts of the global model.
import { both } from '../language'
import { dailyRuns, hours } from '../schedule'
import { coded, defineFamily, leadLabel, type ChartEntry, type Series } from './chart'
import { inferredFrom, LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { ASCENT, ASIA_MODEL_MAPS, atLeads, levelPlot, plot, VORTICITY, type Plot } from './plots'
import { MODEL_RUNS } from './upper'

const common = { pages: PAGES.numerical, schedule: MODEL_RUNS }

const RAIN: Plot = {
  ...plot(
    'surface',
    both('Surface rain', '地上 降水'),
    both('Surface pressure, wind and rain', '地上気圧・風・降水量'),
    ['modelIsobars', 'precipitation', 'barbs', 'highGround'],
    ['surface'],
  ),
  label: both('Surface', '地上'),
}
const MOISTURE: Plot = {
  ...plot(
    '500',
    both('500 temp.', '500 気温'),
    both('500 hPa temperature, 700 hPa dew-point depression', '500hPa 気温、700hPa 湿数'),
    ['isotherms500', 'warmAndCold', 'moistHatch', 'highGround'],
    [700, 500],
  ),
  label: both('500', '500'),
}

const FAR_EAST = [
  {
    vorticity: 'FXFE502',
    ascent: 'FXFE5782',
    leads: [12, 24],
    layout: LAYOUTS.farEastFour,
    others: ['fxjp854', 'fsas24'],
  },
  {
    vorticity: 'FXFE504',
    ascent: 'FXFE5784',
    leads: [36, 48],
    layout: LAYOUTS.farEastFour,
    others: ['fxjp854', 'fsas48'],
  },
  { vorticity: 'FXFE507', ascent: 'FXFE577', leads: [72], layout: LAYOUTS.farEastTwo, others: ['feas507'] },
]

const farEast = (
  kind: 'vorticity' | 'ascent',
  rows: Plot[],
  entry: Pick<ChartEntry, 'names' | 'shortNames' | 'subtitle' | 'purpose' | 'topics'>,
): ChartEntry[] =>
  FAR_EAST.map(({ leads, layout, others, ...codes }) => {
    const lead = leadLabel(leads)
    return {
      ...common,
      ...entry,
      ...coded(codes[kind]),
      names: both(`${entry.names.en}, ${lead.en}`, `${entry.names.ja}（${lead.ja}）`),
      shortNames: both(`${entry.shortNames.en} ${lead.en}`, `${entry.shortNames.ja} ${leads.join('/')}時間`),
      panels: atLeads(rows, leads),
      layout,
      // The first panel of the lower row.
      main: leads.length,
      step: { along: `far-east-${kind}`, label: lead },
      readWith: [codes[kind === 'ascent' ? 'vorticity' : 'ascent'].toLowerCase(), 'axfe578', ...others],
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
  const label = leadLabel([lead])
  return {
    ...common,
    // The code ends in the lead's tens of hours: 24 h is FEAS502, 264 h is FEAS526.
    ...coded(`FEAS${500 + Math.floor(lead / 10)}`),
    names: both(`${feas.names.en}, ${lead} h`, `${feas.names.ja}（${lead}時間）`),
    shortNames: both(`Asia, day ${day}`, `アジア ${day}日先`),
    subtitle: both('Vorticity, pressure, 850 hPa temperature', '500hPa渦度、地上気圧、850hPa気温'),
    purpose: both(
      `The model's large-scale pattern on day ${day}, for following troughs and cold air through the week.`,
      `${day}日先の総観場から、トラフや寒気の動きを追います。`,
    ),
    panels: atLeads(ASIA_MODEL_MAPS, [lead]),
    layout: day === 1 || day === 11 ? LAYOUTS.asiaModel : inferredFrom(LAYOUTS.asiaModel),
    main: 1,
    schedule: dailyRuns([hours(12)], hours(10, 30)),
    topics: ['height', 'vorticity', 'trough', 'pressure', 'temperature', 'coldAir'],
    member: { series: feas, label },
    step: { along: 'feas', label },
    readWith: ['feas50', 'fefe19', 'fzcx50', 'commentary-week'],
  }
})

const fupa: Series = {
  id: 'fupa',
  code: 'FUPA',
  names: both('Asia-Pacific upper height, temperature and wind, 24 h', 'アジア太平洋 高度・気温・風予想図（24時間）'),
}
const fupaCharts = [250, 300, 400, 500].map((level): ChartEntry => {
  const map = levelPlot(level, both('height, temperature and wind', '高度・気温・風'), [
    'runTimeOnly',
    level === 500 ? 'heights60' : 'heights120',
    'isotachs',
    'spotTemperatures',
    'warmAndCold',
    'lowLatitudeBarbs',
    'barbs',
    'airportsAndFixes',
  ])
  return {
    ...common,
    ...coded(`FUPA${level / 10}2`),
    names: both(
      `Asia-Pacific ${level} hPa height, temperature and wind, 24 h`,
      `アジア太平洋${level}hPa高度・気温・風予想図`,
    ),
    shortNames: both(`${level} hPa, 24 h`, `${level}hPa 24時間`),
    subtitle: both('Asia-Pacific height, temperature and wind', 'アジア太平洋域の高度・気温・風'),
    purpose: both(
      `Winds and temperatures at ${level} hPa a day ahead, for planning a flight.`,
      `飛行計画に向けて、24時間後の${level}hPa面の風と気温を読み取ります。`,
    ),
    panels: atLeads([map], [24]),
    layout: LAYOUTS.pacificUpper,
    topics: level <= 300 ? ['height', 'temperature', 'wind', 'jet'] : ['height', 'temperature', 'wind'],
    member: { series: fupa, label: map.tag },
    step: { along: 'fupa', label: map.tag },
    readWith: [level === 250 ? 'aupa25' : 'aupq35', 'fbjp', 'fxjp106'],
  }
})

export const numericalCharts = defineFamily('numerical', [
  ...farEast('vorticity', [VORTICITY, RAIN], {
    names: both(
      'Far East 500 hPa vorticity, surface pressure, wind and rain',
      '極東地上気圧・風・降水量／500hPa高度・渦度予想図',
    ),
    shortNames: both('Vorticity, rain', '渦度・降水'),
    subtitle: both('500 hPa over surface pressure and wind', '上段 500hPa高度、下段 地上気圧・風'),
    purpose: both(
      'Ties the upper trough to the surface low, and shows where the model puts the rain.',
      '上空のトラフと地上低気圧の対応と、予想される降水域を読み取ります。',
    ),
    topics: ['height', 'vorticity', 'trough', 'pressure', 'wind', 'rain'],
  }),
  ...farEast('ascent', [MOISTURE, ASCENT], {
    names: both(
      'Far East 500 and 850 hPa temperature, 700 hPa moisture and ascent',
      '極東850hPa気温・風、700hPa上昇流／700hPa湿数、500hPa気温予想図',
    ),
    shortNames: both('Temp., ascent', '気温・鉛直流'),
    subtitle: both('500 hPa cold, 700 hPa moisture, 850 hPa wind', '500hPaの寒気、700hPa湿数、850hPaの風'),
    purpose: both(
      'Forecasts cold air aloft, moisture and ascent, for cloud, instability and rain or snow.',
      '上空の寒気・湿域・上昇流の予想から、雲域、大気の安定度、雨か雪かを判断します。',
    ),
    topics: ['temperature', 'wind', 'ascent', 'moisture', 'coldAir'],
  }),
  {
    ...common,
    ...coded('FXJP854'),
    names: both('Japan 850 hPa equivalent potential temperature and wind', '日本850hPa相当温位・風予想図'),
    shortNames: both('850 hPa θe', '850hPa相当温位'),
    subtitle: both('Fronts and moist inflow, 12 to 48 h', '前線と暖湿気の流入、12〜48時間'),
    purpose: both(
      'Traces fronts and the warm, moist inflow that feeds heavy rain.',
      '前線の位置と、大雨をもたらす暖かく湿った空気の流入を追います。',
    ),
    panels: atLeads(
      [
        {
          ...levelPlot(850, both('equivalent potential temperature and wind', '相当温位・風'), ['thetaE', 'barbs']),
          tag: both('850 θe', '850 相当温位'),
        },
      ],
      [12, 24, 36, 48],
    ),
    layout: LAYOUTS.japanFour,
    topics: ['thetaE', 'wind', 'front'],
    readWith: ['fxfe502', 'fxfe5782', 'aupq78', 'fsas24'],
  },
  ...feasCharts,
  ...fupaCharts,
])
