// Upper-air analyses.
import { both } from '../language'
import { dailyRuns, everyHours, hours } from '../schedule'
import { coded, defineFamily, type ChartEntry } from './chart'
import type { Element } from './elements'
import { LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { ASCENT, ASIA_MODEL_MAPS, atLeads, levelPlot, plot, VORTICITY, type Plot } from './plots'

const MODEL_DELAY = hours(3, 36)
export const MODEL_RUNS = dailyRuns(everyHours(12), MODEL_DELAY)

const twice = { pages: PAGES.upper, schedule: MODEL_RUNS }
const once = { pages: PAGES.upper, schedule: dailyRuns([hours(12)], MODEL_DELAY) }

const OBSERVED: Element[] = ['heights60', 'dashedIsotherms', 'warmAndCold', 'soundings', 'barbs', 'highGround']

const jetLevel = (level: number, others: Element[]): Plot =>
  levelPlot(level, both('height, temperature and wind', '高度・気温・風'), [
    'heights120',
    'isotachs',
    'spotTemperatures',
    'warmAndCold',
    'barbs',
    ...others,
  ])

const section = (east: number): Plot =>
  plot(`${east}e`, both(`${east}°E`, `東経${east}度`), both(`Cross-section along ${east}°E`, `東経${east}度の断面`), [
    'potentialTemperature',
    'sectionIsotherms',
    'sectionIsotachs',
    'tropopauseStars',
    'maximumWindLevel',
    'sectionSoundings',
    'barbs',
    'sectionSurfaceReports',
    'sectionScales',
  ])

const pacificStep = (level: number): ChartEntry['step'] => ({
  along: 'pacific-upper',
  label: both(`${level} hPa`, `${level}hPa`),
})

export const upperCharts = defineFamily('upper', [
  {
    ...twice,
    ...coded('AUPA20'),
    names: both(
      'Asia-Pacific 200 hPa height, temperature, wind and tropopause',
      'アジア太平洋200hPa高度・気温・風・圏界面天気図',
    ),
    shortNames: both('200 hPa analysis', '200hPa解析'),
    subtitle: both('Subtropical jet and tropopause', '亜熱帯ジェット気流と圏界面'),
    purpose: both(
      'Locates the subtropical jet and the tropopause at airliner cruising levels.',
      '旅客機の巡航高度付近で、亜熱帯ジェット気流と圏界面の位置をつかみます。',
    ),
    overlayRole: 'upper',
    topics: ['height', 'temperature', 'wind', 'jet', 'tropopause'],
    panels: [jetLevel(200, ['lowLatitudeBarbs', 'jetArrows', 'tropopausePressure', 'airportsAndFixes'])],
    layout: LAYOUTS.pacificUpper,
    step: pacificStep(200),
    readWith: ['aupa25', 'aupn30', 'axjp140', 'fbjp'],
  },
  {
    ...twice,
    ...coded('AUPA25'),
    names: both('Asia-Pacific 250 hPa height, temperature and wind', 'アジア太平洋250hPa高度・気温・風天気図'),
    shortNames: both('250 hPa analysis', '250hPa解析'),
    subtitle: both('Asia-Pacific jet streams', 'アジア太平洋域のジェット気流'),
    purpose: both(
      'Shows the jet streams and the winds near 34,000 ft.',
      '上空約10,400mの風とジェット気流を読み取ります。',
    ),
    overlayRole: 'upper',
    topics: ['height', 'temperature', 'wind', 'jet'],
    panels: [jetLevel(250, ['lowLatitudeBarbs', 'airportsAndFixes'])],
    layout: LAYOUTS.pacificUpper,
    step: pacificStep(250),
    readWith: ['aupa20', 'aupn30', 'fupa252'],
  },
  {
    ...twice,
    ...coded('AUPN30'),
    names: both('North Pacific 300 hPa height, temperature and wind', '北太平洋300hPa高度・気温・風天気図'),
    shortNames: both('300 hPa, N Pacific', '300hPa 北太平洋'),
    subtitle: both('Polar-front jet and isotachs', '寒帯前線ジェット気流'),
    purpose: both(
      'Follows the polar-front jet across the North Pacific.',
      '北太平洋を横切る寒帯前線ジェット気流を追います。',
    ),
    overlayRole: 'upper',
    topics: ['height', 'temperature', 'wind', 'jet'],
    panels: [jetLevel(300, ['stationTemperatures', 'airportsAndFixes'])],
    layout: LAYOUTS.pacificUpper,
    step: pacificStep(300),
    readWith: ['aupq35', 'aupa25', 'fupa302'],
  },
  {
    ...twice,
    ...coded('AUPQ35'),
    names: both(
      'Asia 500 and 300 hPa height, temperature, wind and isotachs',
      'アジア500hPa・300hPa高度・気温・風・等風速線天気図',
    ),
    shortNames: both('500 / 300 hPa', '500・300hPa解析'),
    subtitle: both('Troughs, cold air and jet axes', 'トラフ・寒気・強風軸'),
    purpose: both(
      'Finds the troughs, cold air and jet axes that steer and deepen lows.',
      '低気圧の進路と発達を左右するトラフ・寒気・強風軸を見つけます。',
    ),
    overlayRole: 'upper',
    topics: ['height', 'temperature', 'wind', 'jet', 'trough', 'coldAir'],
    panels: [
      jetLevel(300, ['stationTemperatures', 'highGround']),
      levelPlot(500, both('height and temperature', '高度・気温'), OBSERVED),
    ],
    layout: LAYOUTS.asiaUpper,
    main: 1,
    readWith: ['asas', 'aupq78', 'axfe578', 'axjp140'],
  },
  {
    ...twice,
    ...coded('AUPQ78'),
    names: both(
      'Asia 850 and 700 hPa height, temperature, wind and moisture',
      'アジア850hPa・700hPa高度・気温・風・湿数天気図',
    ),
    shortNames: both('850 / 700 hPa', '850・700hPa解析'),
    subtitle: both('Frontal zones, advection and moist air', '前線帯・温度移流・湿域'),
    purpose: both(
      'Shows frontal zones, warm and cold advection, and the moist air that makes cloud.',
      '前線帯、暖気・寒気の移流、雲域に対応する湿域を読み取ります。',
    ),
    topics: ['height', 'temperature', 'wind', 'moisture', 'front', 'coldAir'],
    panels: [700, 850].map((level) =>
      levelPlot(level, both('height, temperature and moisture', '高度・気温・湿数'), ['moistDots', ...OBSERVED]),
    ),
    layout: LAYOUTS.asiaUpper,
    main: 1,
    readWith: ['asas', 'aupq35', 'axfe578', 'fxjp854'],
  },
  {
    ...once,
    ...coded('AUXN50'),
    names: both('Northern Hemisphere 500 hPa height and temperature', '北半球500hPa高度・気温天気図'),
    shortNames: both('500 hPa, hemisphere', '500hPa 北半球'),
    subtitle: both('Long waves and blocking', '偏西風の蛇行とブロッキング'),
    purpose: both(
      'Shows the long waves and blocking that set the weather for days ahead.',
      '数日先までの天候を決める偏西風の蛇行やブロッキングを見渡します。',
    ),
    topics: ['height', 'temperature', 'trough', 'coldAir'],
    panels: [
      levelPlot(500, both('height and temperature', '高度・気温'), [
        'heights60',
        'dashedIsotherms',
        'warmAndCold',
        'highGround',
      ]),
    ],
    layout: LAYOUTS.hemisphere,
    readWith: ['aupq35', 'feas50', 'fxxn519'],
  },
  {
    ...twice,
    ...coded('AXFE578'),
    names: both(
      'Far East 500 hPa vorticity, 850 hPa temperature and wind, 700 hPa ascent',
      '極東850hPa気温・風、700hPa上昇流／500hPa高度・渦度天気図',
    ),
    shortNames: both('Vorticity and ascent', '渦度・鉛直流解析'),
    subtitle: both('500 hPa over 850 and 700 hPa, Far East', '上段 500hPa、下段 850・700hPa'),
    purpose: both(
      'Sets vorticity against temperature advection and ascent, to judge whether a low will deepen.',
      '渦度と温度移流・上昇流を見比べ、低気圧が発達するかを判断します。',
    ),
    topics: ['height', 'vorticity', 'trough', 'temperature', 'wind', 'ascent', 'coldAir'],
    panels: atLeads([VORTICITY, ASCENT], [0]),
    layout: LAYOUTS.farEastTwo,
    readWith: ['asas', 'aupq35', 'fxfe502', 'fxfe5782'],
  },
  {
    ...twice,
    ...coded('AXJP140'),
    schedule: dailyRuns(everyHours(12), hours(1, 52)),
    names: both('Cross-sections along 130°E and 140°E', '高層断面図（風・気温・露点等）東経130度／140度解析'),
    shortNames: both('Cross-sections', '高層断面図'),
    subtitle: both('Jet cores and fronts along 140°E and 130°E', '東経140度・130度のジェット気流と前線面'),
    purpose: both(
      'Cuts through jet cores, frontal layers and the tropopause, where clear-air turbulence forms.',
      'ジェット気流の中心・前線面・圏界面の鉛直構造から、晴天乱気流の起きやすい層を探します。',
    ),
    topics: ['section', 'wind', 'temperature', 'moisture', 'jet', 'tropopause', 'turbulence'],
    aliases: ['AXJP130'],
    panels: atLeads([140, 130].map(section), [0]),
    layout: LAYOUTS.sections,
    readWith: ['aupq35', 'aupa20', 'fxjp106'],
  },
  {
    ...once,
    ...coded('FEAS50'),
    names: both(
      'Asia 500 hPa vorticity, surface pressure and 850 hPa temperature',
      'アジア地上気圧、850hPa気温／500hPa高度・渦度天気図',
    ),
    shortNames: both('Asia, initial state', 'アジア初期値'),
    subtitle: both('Vorticity, pressure, 850 hPa temperature', '500hPa渦度、地上気圧、850hPa気温'),
    purpose: both(
      'The initial state from which the FEAS forecasts start.',
      'FEAS予想図の出発点となる初期時刻の場を確かめます。',
    ),
    topics: ['height', 'vorticity', 'trough', 'pressure', 'temperature'],
    panels: atLeads(ASIA_MODEL_MAPS, [0]),
    layout: LAYOUTS.asiaModel,
    main: 1,
    step: { along: 'feas', label: both('Initial', '初期値') },
    readWith: ['feas502', 'auxn50', 'asas'],
  },
])
