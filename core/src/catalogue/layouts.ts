// The measured pages. A map's frame is fitted to the printed graticule and coast of a real sheet.
import { layout, type Layout } from './layout'

export const inferredFrom = (sister: Layout): Layout => ({ ...sister, evidence: 'inferred' })

export const LAYOUTS = {
  nearJapan: layout('measured', {
    size: [600, 581],
    box: [0, 0, 600, 581],
    tile: [8, 70, 588, 505],
    map: { border: [7, 5, 587, 572], pole: [342.8, -287.2], radius: 1098.1, meridian: 140, stretch: 0.9622 },
  }),
  asiaSurface: layout('measured', {
    size: [3309, 2339],
    box: [88, 76, 3220, 2261],
    tile: [900, 480, 2300, 1530],
    map: { border: [88, 76, 3220, 2261], pole: [1659.3, -163], radius: 2390.1, meridian: 140 },
  }),
  pacificUpper: layout('measured', {
    size: [2048, 1760],
    box: [92, 170, 2036, 1750],
    tile: [520, 750, 1520, 1500],
    map: { border: [102, 185, 2026, 1740], pole: [1070.5, 296.2], radius: 1633.9, meridian: 141 },
    isBlackAndWhite: true,
  }),
  hemisphere: layout('measured', {
    size: [2048, 1763],
    box: [92, 80, 2036, 1734],
    tile: [380, 1040, 1100, 1580],
    map: { border: [102, 89, 2026, 1669], pole: [1282.7, 923.4], radius: 1364, meridian: 190 },
    isBlackAndWhite: true,
  }),
  asiaUpper: layout('measured', {
    size: [2016, 2946],
    box: [44, 109, 1970, 1468],
    tile: [720, 350, 1760, 1130],
    map: { border: [54, 119, 1960, 1419], pole: [1355, -357.3], radius: 2177.1, meridian: 140 },
    isBlackAndWhite: true,
    rows: [0, 1393.7],
  }),
  sections: layout('measured', {
    size: [2048, 2789],
    box: [34, 132, 2008, 1430],
    tile: [40, 138, 1756, 1425],
    rows: [0, 1346],
  }),
  farEastFour: layout('measured', {
    size: [2544, 2016],
    box: [106, 14, 1299, 980],
    tile: [380, 182, 1260, 842],
    map: { border: [117, 24, 1290, 930], pole: [912.4, -536.1], radius: 2035, meridian: 140 },
    isBlackAndWhite: true,
    columns: [0, 1212.5],
    rows: [0, 968.6],
  }),
  farEastTwo: layout('measured', {
    size: [2048, 3101],
    box: [165, 23, 2000, 1510],
    tile: [586, 281, 1938, 1295],
    map: { border: [180, 38, 1985, 1431], pole: [1403.3, -824.6], radius: 3130.3, meridian: 140 },
    isBlackAndWhite: true,
    rows: [0, 1490],
  }),
  asiaModel: layout('measured', {
    size: [2048, 2605],
    box: [103, 132, 1943, 1332],
    tile: [956, 470, 1836, 1130],
    map: { border: [118, 147, 1928, 1211], pole: [921.5, 147], radius: 1585.2, meridian: 100 },
    isBlackAndWhite: true,
    rows: [0, 1256.2],
  }),
  japanFour: layout('measured', {
    size: [2016, 2316],
    box: [15, 109, 1005, 1142],
    tile: [22, 230, 998, 962],
    map: { border: [22, 119, 999, 1096], pole: [731.5, -725.1], radius: 2530.4, meridian: 140 },
    isBlackAndWhite: true,
    columns: [0, 992],
    rows: [0, 1071],
  }),
  weeklySurface: layout('measured', {
    size: [2068, 2048],
    box: [96, 411, 694, 1026],
    tile: [108, 554, 682, 984.5],
    map: { border: [106, 421, 684, 985], pole: [461.1, 100], radius: 1258.5, meridian: 140, stretch: 0.9866 },
    isBlackAndWhite: true,
    columns: [0, 641.8, 1283.6],
    rows: [0, 797.8],
  }),
  domesticSigwx: layout('measured', {
    size: [1525, 1130],
    box: [45, 40, 1479, 1089],
    tile: [346, 60, 1478, 909],
    map: { border: [345, 40, 1479, 1089], pole: [1184.7, -1503.3], radius: 3900.2, meridian: 140 },
  }),
  airwaySections: layout('measured', {
    size: [2048, 2545],
    box: [36, 128, 2005, 1306],
    tile: [40, 132, 1600, 1302],
    rows: [0, 1203],
  }),
  // The server sets Part 2 under Part 1.
  aerodrome: layout('measured', {
    size: [1200, 1560],
    box: [0, 0, 1200, 780],
    tile: [40, 8, 776, 560],
    rows: [0, 780],
  }),
  airAnalysisSection: layout('measured', { size: [1000, 580], box: [0, 0, 1000, 580], tile: [0, 0, 772, 579] }),
  airAnalysisLevel: layout('measured', {
    size: [780, 580],
    box: [0, 0, 780, 580],
    tile: [24, 70, 608, 508],
    map: { border: [23, 35, 609, 536], pole: [480.4, -818.9], radius: 2121.3, meridian: 140 },
  }),
  sigmet: layout('measured', {
    size: [1200, 800],
    box: [0, 0, 1200, 800],
    tile: [0, 0, 900, 675],
    map: { border: [0, 0, 900, 675], pole: [402.5, -528.1], radius: 1679.7, meridian: 140 },
  }),
  ashfall: layout('measured', {
    size: [1653, 2337],
    box: [90, 456, 579, 1289],
    tile: [90, 456, 578, 822],
    columns: [0, 494, 989],
    rows: [0, 889],
  }),
} satisfies Record<string, Layout>
