// Upper-air analyses.
import { both } from '../language'
import { dailyRuns, everyHours, hours } from '../schedule'
import { coded, defineFamily } from './chart'
import { PAGES } from './pages'

const MODEL_DELAY = hours(3, 36)
export const MODEL_RUNS = dailyRuns(everyHours(12), MODEL_DELAY)

const twice = { pages: PAGES.upper, schedule: MODEL_RUNS }
const once = { pages: PAGES.upper, schedule: dailyRuns([hours(12)], MODEL_DELAY) }

export const upperCharts = defineFamily('upper', [
  {
    ...twice,
    ...coded('AUPA20'),
    names: both(
      'Asia-Pacific 200 hPa height, temperature, wind and tropopause',
      'アジア太平洋200hPa高度・気温・風・圏界面天気図',
    ),
    shortNames: both('200 hPa analysis', '200hPa解析'),
    purpose: both(
      'Locates the subtropical jet and the tropopause at airliner cruising levels.',
      '旅客機の巡航高度付近で、亜熱帯ジェット気流と圏界面の位置をつかみます。',
    ),
    overlayRole: 'upper',
    levels: [200],
    topics: ['height', 'temperature', 'wind', 'jet', 'tropopause'],
  },
  {
    ...twice,
    ...coded('AUPA25'),
    names: both('Asia-Pacific 250 hPa height, temperature and wind', 'アジア太平洋250hPa高度・気温・風天気図'),
    shortNames: both('250 hPa analysis', '250hPa解析'),
    purpose: both(
      'Shows the jet streams and the winds near 34,000 ft.',
      '高度約10,400mの風とジェット気流の分布を読み取ります。',
    ),
    overlayRole: 'upper',
    levels: [250],
    topics: ['height', 'temperature', 'wind', 'jet'],
  },
  {
    ...twice,
    ...coded('AUPN30'),
    names: both('North Pacific 300 hPa height, temperature and wind', '北太平洋300hPa高度・気温・風天気図'),
    shortNames: both('300 hPa, N Pacific', '300hPa 北太平洋'),
    purpose: both(
      'Follows the polar-front jet across the North Pacific.',
      '北太平洋を横切る寒帯前線ジェット気流を追います。',
    ),
    overlayRole: 'upper',
    levels: [300],
    topics: ['height', 'temperature', 'wind', 'jet'],
  },
  {
    ...twice,
    ...coded('AUPQ35'),
    names: both(
      'Asia 500 and 300 hPa height, temperature, wind and isotachs',
      'アジア500hPa・300hPa高度・気温・風・等風速線天気図',
    ),
    shortNames: both('500 / 300 hPa', '500・300hPa解析'),
    purpose: both(
      'Finds the troughs, cold air and jet axes that steer and deepen lows.',
      '低気圧の進路と発達を左右するトラフ・寒気・強風軸を見つけます。',
    ),
    panels: both('300 hPa above, 500 hPa below', '上段 300hPa、下段 500hPa'),
    overlayRole: 'upper',
    levels: [500, 300],
    topics: ['height', 'temperature', 'wind', 'jet', 'trough', 'coldAir'],
  },
  {
    ...twice,
    ...coded('AUPQ78'),
    names: both(
      'Asia 850 and 700 hPa height, temperature, wind and moisture',
      'アジア850hPa・700hPa高度・気温・風・湿数天気図',
    ),
    shortNames: both('850 / 700 hPa', '850・700hPa解析'),
    purpose: both(
      'Shows frontal zones, warm and cold advection, and the moist air that makes cloud.',
      '前線帯、暖気・寒気の移流、雲域に対応する湿域を読み取ります。',
    ),
    panels: both('700 hPa above, 850 hPa below', '上段 700hPa、下段 850hPa'),
    levels: [850, 700],
    topics: ['height', 'temperature', 'wind', 'moisture', 'front', 'coldAir'],
  },
  {
    ...once,
    ...coded('AUXN50'),
    names: both('Northern Hemisphere 500 hPa height and temperature', '北半球500hPa高度・気温天気図'),
    shortNames: both('500 hPa, hemisphere', '500hPa 北半球'),
    purpose: both(
      'Shows the long waves and blocking that set the weather for days ahead.',
      '数日先までの天候を決める偏西風の蛇行やブロッキングを見渡します。',
    ),
    levels: [500],
    topics: ['height', 'temperature', 'trough', 'coldAir'],
  },
  {
    ...twice,
    ...coded('AXFE578'),
    names: both(
      'Far East 500 hPa vorticity, 850 hPa temperature and wind, 700 hPa ascent',
      '極東850hPa気温・風、700hPa上昇流／500hPa高度・渦度天気図',
    ),
    shortNames: both('Vorticity and ascent', '渦度・上昇流解析'),
    purpose: both(
      'Sets vorticity against temperature advection and ascent, to judge whether a low will deepen.',
      '渦度と温度移流・上昇流を見比べ、低気圧が発達するかを判断します。',
    ),
    panels: both('500 hPa above, 850 and 700 hPa below', '上段 500hPa、下段 850・700hPa'),
    levels: [850, 700, 500],
    topics: ['height', 'vorticity', 'trough', 'temperature', 'wind', 'ascent', 'coldAir'],
  },
  {
    ...twice,
    ...coded('AXJP140'),
    names: both('Cross-sections along 130°E and 140°E', '高層断面図（風・気温・露点等）東経130度／140度解析'),
    shortNames: both('Cross-sections', '高層断面図'),
    purpose: both(
      'Cuts through jet cores, frontal layers and the tropopause, where clear-air turbulence forms.',
      'ジェット気流の核・前線面・圏界面の鉛直構造から、晴天乱気流の起きやすい層を探します。',
    ),
    panels: both('140°E above, 130°E below', '上段 東経140度、下段 東経130度'),
    topics: ['section', 'wind', 'temperature', 'moisture', 'jet', 'tropopause', 'turbulence'],
    aliases: ['AXJP130'],
  },
  {
    ...once,
    ...coded('FEAS50'),
    names: both(
      'Asia 500 hPa vorticity, surface pressure and 850 hPa temperature',
      'アジア地上気圧、850hPa気温／500hPa高度・渦度天気図',
    ),
    shortNames: both('Asia, initial state', 'アジア初期値'),
    purpose: both(
      'The initial state from which the FEAS forecasts start.',
      'FEAS予想図の出発点となる初期時刻の場を確かめます。',
    ),
    panels: both('Two: 500 hPa; surface and 850 hPa', '2面：500hPa、地上・850hPa'),
    levels: ['surface', 850, 500],
    topics: ['height', 'vorticity', 'trough', 'pressure', 'temperature'],
  },
])
