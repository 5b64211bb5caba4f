// The key to the aerodromes' forecasts and commentaries.
import type { AerodromeElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry } from './entry'
import { BLACK, filled, line, pair, PROSE, RED, square, TABLE, text } from './pens'

export const AERODROME_KEY: Record<AerodromeElement, KeyEntry> = {
  runwayWind: {
    name: both('Wind and runway', '風と滑走路'),
    text: both(
      'The arrow points downwind, over the grey runway. Its colour is the wind speed, not the crosswind: white to 24 kt, yellow to 33 kt, and red from 34 kt. The small figure is the crosswind in knots, from the mean wind alone, so gusts add to it.',
      '灰色の滑走路に重ねた矢印は、風下を指します。色は横風ではなく風速を表し、24ノットまで白、33ノットまで黄、34ノット以上は赤です。右下の数字は平均風から求めた横風成分（ノット）で、ガストは含みません。',
    ),
    words: ['Cross', 'Crosswind Component', 'Runway', '横風成分', 'よこかぜ'],
    swatch: [
      filled('M20 6l7 -2l10 34l-7 2Z', '#dddddd', '#999999'),
      filled('M46 8L22 38L23 25L10 23Z', '#ffff33', BLACK),
      text('12', 52, 38),
    ],
    from: ['sheet'],
  },
  forecastRows: {
    name: both('Rows', '各行の要素'),
    text: both(
      'Wind as the direction it comes from in degrees and its speed in knots, then gusts, visibility in metres, ceiling in feet, and weather. A column is headed by the UTC hour at which it ends, in Part 2 with the day before it.',
      '風向（度）／風速（ノット）、ガスト、視程（m）、シーリング（ft）、天気です。列の見出しは時間帯の終わりの時刻（UTC）で、Part 2では「日／時」です。',
    ),
    words: ['DIR/Speed', 'Gust', 'AERODROME SEQUENTIAL FORECAST', 'ガスト'],
    swatch: [line(`${square(6, 7, 52, 30)}M6 21H58`, 0.8), text('~07', 32, 18), text('330/18', 32, 33)],
    from: ['sheet'],
  },
  tintedCells: {
    name: both('Tinted cells', 'セルの色'),
    text: both(
      "Yellow: wind or gusts of 25–33 kt, visibility 1,000–3,100 m, ceiling 200–900 ft or TS probability B. Pink: worse than that, or a thunderstorm. They are the sheet's own classes, not limits for a flight.",
      '黄は風速かガストが25〜33ノット、視程1,000〜3,100m、シーリング200〜900ft、発雷確度Bです。桃色はそれより悪い値か雷です。図の表示区分であり、運航の基準ではありません。',
    ),
    words: ['TILE'],
    swatch: pair('#ffff66', '#ffd9ff'),
    from: ['sheet'],
  },
  thunderChance: {
    name: both('TS probability', '発雷確度'),
    text: both(
      'A is 30% or more, B about 15%, C about 5%, and D under 1%.',
      'Aは30％以上、Bは15％程度、Cは5％程度、Dは1％未満です。',
    ),
    words: ['TS Prob.', 'はつらいかくど'],
    swatch: [text('A B C D', 32, 26, 12)],
    from: ['aerodrome'],
  },
  aerodromeCommentary: {
    name: both('The regular commentary', '定時の気象解説情報'),
    text: both(
      'In Japanese, 留意事項 gives the points to watch and サブシナリオ another course that the weather may take. The table is in three-hour columns, with JST at the top and UTC at the foot. Beside it are a surface chart, and the expected temperatures and amounts (量的予想).',
      '「留意事項」は注意点、「サブシナリオ」は別の経過をたどる場合の見通しです。表は3時間ごとで、上端が日本時間、下端がUTCです。右には地上天気図と、気温や降雪量などの量的予想があります。',
    ),
    words: ['AERODROME WX COMMENTARY', '留意事項', 'サブシナリオ', '量的予想', '時系列予想'],
    swatch: TABLE,
    from: ['sheet'],
  },
  specialCommentary: {
    name: both('A special issue', '臨時の気象解説情報'),
    text: both(
      "It is issued between the regular ones, for one kind of weather, such as snow (雪臨時). The yellow box says what has changed, and a table follows. Compare its time with the regular sheet's to see which is newer.",
      '定時の発表の間に、雪などの現象ごとに発表されます。黄色の枠に変更点があり、その下に時系列の表が続きます。定時の情報とどちらが新しいかは、発表時刻で確かめます。',
    ),
    words: ['雪臨時', '個別形式'],
    swatch: [
      filled(square(6, 6, 52, 12), '#ffffcc', RED),
      line(`${square(6, 22, 52, 16)}M6 30H58M23 22V38M40 22V38`, 0.8),
    ],
    from: ['sheet'],
  },
  aerodromeNotes: {
    name: both('Sections', '構成'),
    text: both(
      'In Japanese: the pressure pattern and its key points, bad weather at the aerodromes of four regions, and points to watch.',
      '気圧配置とポイント、4つの地域ごとの飛行場の悪天概況、留意点の順に書かれています。',
    ),
    swatch: PROSE,
    from: ['aerodromeNotes'],
  },
}
