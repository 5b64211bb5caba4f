// The abbreviations of the significant weather charts and SIGMETs.
import { both } from '../../language'
import type { Term } from '../entry'
import { BLUE, BROWN, cyclone, fraction, glyph, GREEN, lettered, line, printed, RED } from '../pens'

const THUNDER = 'm-6 8v-16h12l-6 8l6 8m-4 0h4v-4'
const SIGMET_FIGURE = lettered(
  [
    glyph(THUNDER, RED),
    glyph(`${THUNDER}m-9 -12l3 -5l3 5`, RED),
    glyph('m-11 8h4l7 -12l7 12h4m-15 -11l4 -8l4 8', '#22bb22'),
    glyph('m-9 -7a9 9 0 0 0 18 0m-13 3v11m4 -11v11m4 -11v11', BLUE),
    glyph('m-11 0a11 7 0 1 0 22 0a11 7 0 1 0 -22 0m3 4l6 -10m-1 12l8 -12m-1 12l6 -9', BROWN),
    glyph('m5 -5c-3 -6 -12 -2 -9 3s12 4 8 9c-2 2 -7 2 -9 -2m-4 -5h19l-3 -2v4l3 -2', BROWN),
    (x, y) => [cyclone(x, RED, y)],
    (x, y) => [cyclone(x, BLUE, y)],
    glyph('m-8 9l4 -12h8l4 12m-8 -12v-7m-2 7l-4 -6m8 6l4 -6', RED),
    glyph('m-7 -9h14v18h-14z', '#ff9900'),
  ],
  [
    both('TS: thunderstorms', 'TS：雷電'),
    both('TSGR: thunderstorms with hail', 'TSGR：ひょうを伴う雷電'),
    both('SEV TURB: severe turbulence', 'SEV TURB：強い乱気流'),
    both('SEV ICE: severe icing', 'SEV ICE：強い着氷'),
    both('SEV MTW: severe mountain waves', 'SEV MTW：強い山岳波'),
    both('HVY DS, HVY SS: a heavy duststorm or sandstorm', 'HVY DS・HVY SS：強い砂じん嵐'),
    both(
      'TC PSN: a tropical cyclone, with its observed CB outlined',
      'TC PSN：台風の位置。赤い枠は観測された積乱雲域（CB OBS）',
    ),
    both('FCST PSN: its forecast position', 'FCST PSN：台風の予想位置'),
    both(
      'A volcano, with its observed ash cloud (VA CLD OBS) in dark red',
      '火山。濃い赤の枠は観測された火山灰域（VA CLD OBS）',
    ),
    both('VA CLD FCST: the forecast ash cloud', 'VA CLD FCST：予想される火山灰域'),
  ],
)

export const SIGWX_TERMS: Record<string, Term> = {
  cumulonimbus: {
    name: both('CB: cumulonimbus', 'CB（積乱雲）'),
    text: both(
      'Thundercloud. The word before it says how much of the area it covers.',
      '雷雲のことです。前に付く略語が、領域に占める割合を表します。',
    ),
    words: ['CB'],
    swatch: printed('CB'),
    on: ['cloudArea'],
    from: ['sheet', 'fbjp'],
  },
  isolated: {
    name: both('ISOL: isolated', 'ISOL（孤立）'),
    text: both(
      'Separate cumulonimbus clouds, over less than half of the area.',
      '孤立した積乱雲で、領域の50％未満を占めます。',
    ),
    words: ['ISOL'],
    swatch: printed('ISOL'),
    on: ['cloudArea'],
    from: ['sheet', 'fbjp'],
  },
  occasional: {
    name: both('OCNL: occasional', 'OCNL（散在）'),
    text: both('Cumulonimbus over half to three quarters of the area.', '積乱雲が領域の50〜75％を占めます。'),
    words: ['OCNL'],
    swatch: printed('OCNL'),
    on: ['cloudArea'],
    from: ['fbjp'],
  },
  frequent: {
    name: both('FRQ: frequent', 'FRQ（頻発）'),
    text: both('Cumulonimbus over three quarters of the area or more.', '積乱雲が領域の75％以上を占めます。'),
    words: ['FRQ'],
    swatch: printed('FRQ'),
    on: ['cloudArea'],
    from: ['fbjp'],
  },
  embedded: {
    name: both('EMBD: embedded', 'EMBD（埋もれた）'),
    text: both(
      'Cumulonimbus hidden in other cloud, and so hard to see.',
      'ほかの雲に埋もれていて、見分けにくい積乱雲です。',
    ),
    words: ['EMBD'],
    swatch: printed('EMBD'),
    on: ['cloudArea'],
    from: ['sheet', 'fbjp'],
  },
  middleCloudBase: {
    name: both('OVC AC AS, and BASE', 'OVC AC ASとBASE'),
    text: both(
      'An overcast layer of altocumulus and altostratus. With BASE in the remarks, it marks turbulence at the base of that cloud.',
      '全天を覆う高積雲と高層雲です。REMARKS欄のBASEは雲底のことで、この中層雲の雲底付近の乱気流を表します。',
    ),
    words: ['OVC AC AS', 'OVC', 'AC', 'AS', 'BASE', '中層雲底'],
    swatch: printed('OVC\nAC AS'),
    on: ['cloudArea'],
    from: ['sheet', 'turbulenceTopics', 'abbreviations'],
  },
  topOverBase: {
    name: both('Top over base', '上端／下端'),
    text: both(
      'The top and base of a layer, in hundreds of feet: 160 over 020 is from 2,000 to 16,000 ft.',
      '層の上端と下端を100ft単位で示します。160／020は2,000ftから16,000ftまでです。',
    ),
    words: ['fraction', '分数'],
    swatch: fraction('160', '020'),
    on: ['cloudArea', 'clearAirTurbulence'],
    from: ['sheet'],
  },
  strength: {
    name: both('MOD and SEV', 'MODとSEV（並・強）'),
    text: both(
      'MOD is moderate and SEV severe. OCNL SEV is severe at times.',
      'MODは並、SEVは強です。OCNL SEVは、ときどき強になることを表します。',
    ),
    words: ['MOD', 'SEV', 'OCNL SEV'],
    swatch: printed('MOD\nSEV'),
    on: ['turbulence', 'lowTurbulence', 'sigmetAreas'],
    from: ['sheet', 'abbreviations'],
  },
  jetChangeBar: {
    name: both('Double bar on a jet', '強風軸の二重線'),
    text: both(
      "Two short strokes across the axis mark a change of 20 kt in the jet's speed.",
      '軸を横切る2本の短い線は、風速が20ノット変わる所です。',
    ),
    words: ['change bar', '二重線'],
    swatch: [line('M4 22H60', 2.2, GREEN), line('M31 12l-3 20M37 12l-3 20', 1.3, GREEN)],
    on: ['jetAxis'],
    from: ['sheet', 'jetBars'],
  },
  areaMovement: {
    name: both('MOV and STNR', 'MOVとSTNR（移動・停滞）'),
    text: both(
      '“MOV ENE 30KT” is moving towards the east-north-east at 30 kt. STNR is stationary.',
      '「MOV ENE 30KT」は東北東へ30ノットで移動、STNRは停滞です。',
    ),
    words: ['MOV', 'STNR'],
    swatch: printed('MOV E\n20KT'),
    on: ['remarks', 'sigmetAreas'],
    from: ['sheet', 'abbreviations'],
  },
  shearCauses: {
    name: both('VWS and HWS', 'VWSとHWS（鉛直・水平シアー）'),
    text: both(
      'Vertical and horizontal wind shear: a sharp change of wind with height, or over a short distance.',
      'VWSは鉛直シアー、HWSは水平シアーで、高さ方向や水平方向の風の急な変化です。',
    ),
    words: ['VWS', 'HWS'],
    swatch: printed('VWS\nHWS'),
    on: ['remarks', 'letteredRemarks'],
    from: ['sheet'],
  },
  transverseBand: {
    name: both('TVB: transverse band', 'TVB（トランスバースバンド）'),
    text: both(
      'Stripes of high cloud near a jet or a typhoon, where turbulence is common.',
      'ジェット気流や台風の近くに現れる縞状の上層雲で、乱気流が起きやすい所です。',
    ),
    words: ['TVB', 'トランスバースライン'],
    swatch: printed('TVB'),
    on: ['remarks', 'letteredRemarks'],
    from: ['sheet', 'transverseBand'],
  },
  frontCauses: {
    name: both('FRONT and JET FRONT', 'FRONTとJET FRONT'),
    text: both(
      'The area goes with a front, or with the frontal layer of a jet stream.',
      'FRONTは前線、JET FRONTはジェット気流に伴う前線面が、悪天の要因であることを示します。',
    ),
    words: ['JET FRONT'],
    swatch: printed('JET\nFRONT'),
    on: ['remarks'],
    from: ['sheet'],
  },
  coldCauses: {
    name: both('UCA and CVX', 'UCAとCVX（上空の寒気・寒冷渦）'),
    text: both('UCA is upper cold air, and CVX a cold vortex.', 'UCAは上空の寒気、CVXは寒冷渦です。'),
    words: ['UCA', 'CVX'],
    swatch: printed('UCA\nCVX'),
    on: ['remarks'],
    from: ['sheet'],
  },
  stabilityCauses: {
    name: both('LSL and USAM', 'LSLとUSAM（低安定層・不安定な気団）'),
    text: both(
      'LSL is a layer of low stability, and USAM an unstable air mass.',
      'LSLは安定度の低い層、USAMは不安定な気団です。',
    ),
    words: ['LSL', 'USAM'],
    swatch: printed('LSL\nUSAM'),
    on: ['remarks'],
    from: ['sheet'],
  },
  lowLevelCauses: {
    name: both('LCVG and LWHA', 'LCVGとLWHA（下層収束・下層暖湿気）'),
    text: both(
      'LCVG is convergence at low levels, and LWHA warm, humid air at low levels.',
      'LCVGは下層の収束、LWHAは下層の暖かく湿った空気です。',
    ),
    words: ['LCVG', 'LWHA'],
    swatch: printed('LCVG\nLWHA'),
    on: ['remarks'],
    from: ['sheet'],
  },
  flightInformationRegion: {
    name: both('Fukuoka FIR', '福岡FIR（飛行情報区）'),
    text: both(
      'The thin red outline is the edge of the flight information region that Japan serves. Its code is RJJJ.',
      '細い赤の線は、日本が担当する飛行情報区の境界です。略号はRJJJです。',
    ),
    words: ['FIR', 'RJJJ', '飛行情報区'],
    swatch: [line('M8 36L18 22L30 14L40 5L56 20L46 26L49 38Z', 0.9, RED)],
    on: ['sigmetAreas', 'enRouteNotes'],
    from: ['sheet'],
  },
  sigmetText: {
    name: both("The SIGMET's text", 'シグメットの本文'),
    text: both(
      'After the heading (WSJP31, from Tokyo, RJTD) come its number and its VALID period in UTC. FCST is forecast and OBS observed; WI gives the corners, N3430 being 34°30′N; FL020/180 is base and top. INTSF is intensifying, WKN weakening and NC no change.',
      '見出し（WSJP31、発信は東京RJTD）の後に、番号と有効期間（VALID、UTC）が続きます。FCSTは予想、OBSは観測、WIの後は領域の頂点で、N3430は北緯34度30分です。FL020/180は下端／上端です。INTSFは強まる、WKNは弱まる、NCは変化なしです。',
    ),
    words: ['WSJP31', 'RJTD', 'WI', 'FCST', 'OBS', 'INTSF', 'WKN', 'NC'],
    swatch: printed('FCST WI\nINTSF', BLUE),
    on: ['sigmetAreas'],
    from: ['sheet', 'sigmetCode', 'abbreviations'],
  },
  noSigmet: {
    name: both('NIL', 'NIL（発表なし）'),
    text: both(
      "No SIGMET was in force at the time in the map's corner.",
      '図の左上の時刻に、有効なシグメットがないことを示します。',
    ),
    words: ['NIL'],
    swatch: printed('-- NIL --', BLUE),
    on: ['sigmetAreas'],
    from: ['sheet'],
  },
  sigmetHazards: {
    name: both('SIGMET symbols', 'シグメットの記号'),
    text: both(
      'Each kind of hazard has its own symbol and colour, and its area is outlined in that colour.',
      '現象の種類ごとに記号と色が決まっていて、対象空域も同じ色で囲みます。',
    ),
    words: [
      'TSGR',
      'SEV TURB',
      'SEV ICE',
      'SEV MTW',
      'HVY DS',
      'HVY SS',
      'TC PSN',
      'FCST PSN',
      'CB OBS',
      'VA CLD',
      'Volcano',
    ],
    swatch: [cyclone(18, RED), line('M34 32h5l7 -16l7 16h5M41 18l5 -10l5 10', 1.3, '#22cc22')],
    figure: SIGMET_FIGURE,
    on: ['sigmetAreas'],
    from: ['sheet', 'sigmetCode', 'weatherCodes'],
  },
  outOfRange: {
    name: both('XXX', 'XXX（範囲外）'),
    text: both(
      "A height outside the chart's range, which is the surface to FL150. As a top, it is above FL150; in the 0 °C row, there is no such level in the range. Do not wait for XXX as a sign of cloud at the surface: sea fog is printed with a base of 5.",
      '図の範囲（地上〜FL150）の外にある高さです。上端ではFL150より上、0℃高度の行では範囲内に0℃の高さがないことを表します。地表に達する雲がXXXになるとは限らず、海霧の雲底も5と記されます。',
    ),
    words: ['XXX'],
    swatch: fraction('XXX', '10'),
    on: ['freezingLevel', 'lowTurbulence', 'aerodromeProfiles'],
    from: ['sheet', 'lowLevel'],
  },
}
