// The warnings, labels and texts of the surface charts.
import { both } from '../../language'
import type { Term } from '../entry'
import { label, printed, RED } from '../pens'

export const SURFACE_TERMS: Record<string, Term> = {
  nearGaleWarning: {
    name: both('[W] near-gale warning', '[W] 海上風警報'),
    text: both('Winds of 28 kt to under 34 kt, which is force 7.', '最大風速が28ノット以上34ノット未満（風力7）です。'),
    words: ['W', '[W]', 'NEAR GALE', '海上風警報'],
    swatch: label('[W]', '#f3ef8e'),
    on: ['seaWarnings'],
    from: ['sheet', 'seaWarnings'],
  },
  galeWarning: {
    name: both('[GW] gale warning', '[GW] 海上強風警報'),
    text: both(
      'Winds of 34 kt to under 48 kt, which is force 8 or 9.',
      '最大風速が34ノット以上48ノット未満（風力8・9）です。',
    ),
    words: ['GW', 'GALE WARNING', '海上強風警報'],
    swatch: label('[GW]', '#e6c882'),
    on: ['seaWarnings'],
    from: ['sheet', 'seaWarnings'],
  },
  stormWarning: {
    name: both('[SW] storm warning', '[SW] 海上暴風警報'),
    text: both(
      'Winds of 48 kt or more, which is force 10 and above. It has no upper limit for a low that is not a typhoon.',
      '最大風速が48ノット以上（風力10以上）です。台風以外の低気圧では、風速の上限はありません。',
    ),
    words: ['SW', 'STORM WARNING', '海上暴風警報'],
    swatch: label('[SW]', '#ff8f78'),
    on: ['seaWarnings'],
    from: ['sheet', 'seaWarnings'],
  },
  typhoonWarning: {
    name: both('[TW] typhoon warning', '[TW] 海上台風警報'),
    text: both(
      'Winds of 64 kt or more from a typhoon, which is force 12.',
      '台風による最大風速が64ノット以上（風力12）です。',
    ),
    words: ['TW', 'TYPHOON WARNING', '海上台風警報'],
    swatch: label('[TW]', '#c878f5'),
    on: ['seaWarnings'],
    from: ['sheet', 'seaWarnings'],
  },
  fogWarning: {
    name: both('FOG[W] dense fog warning', 'FOG[W] 海上濃霧警報'),
    text: both(
      'Visibility of 0.3 nautical miles (about 500 m) or less; in the Seto Inland Sea, 0.5 nautical miles.',
      '視程が0.3海里（約500m）以下です。瀬戸内海では0.5海里以下です。',
    ),
    words: ['FOG[W]', 'DENSE FOG', '海上濃霧警報'],
    swatch: label('FOG[W]', '#f3ef8e'),
    on: ['seaWarnings'],
    from: ['sheet', 'seaWarnings'],
  },
  slow: {
    name: both('SLW: slow', 'SLW（ゆっくり）'),
    text: both(
      'The centre moves at 5 kt (9 km/h) or less, in a known direction.',
      '速さが5ノット（約9km/h）以下で、進む方向が定まっています。',
    ),
    words: ['SLW', 'ゆっくり'],
    swatch: printed('SLW', RED),
    on: ['movement'],
    from: ['sheet', 'slowMovement'],
  },
  almostStationary: {
    name: both('ALMOST STNR: almost stationary', 'ALMOST STNR（ほとんど停滞）'),
    text: both(
      'The centre moves at 5 kt (9 km/h) or less, in no settled direction.',
      '速さが5ノット（約9km/h）以下で、進む方向が定まっていません。',
    ),
    words: ['ALMOST STNR', 'ほとんど停滞', 'ほとんどていたい'],
    swatch: printed('ALMOST\nSTNR', RED),
    on: ['movement'],
    from: ['sheet', 'slowMovement'],
  },
  newLow: {
    name: both('New (EXPECTED)', 'New（発生予想）'),
    text: both(
      'A low that has not yet formed, and is expected by the time written under it.',
      'まだ発生していない低気圧で、下に書かれた時刻までに発生が予想されています。',
    ),
    words: ['New', 'FORMATION EXPECTED'],
    swatch: printed('New\n(EXPECTED)', RED),
    on: ['forecastCircle'],
    from: ['sheet'],
  },
  lowText: {
    name: both('DEVELOPING LOW', 'DEVELOPING LOW（発達中の低気圧）'),
    text: both(
      'The text of a strong low gives its pressure, position, movement and winds, and how many nautical miles they reach. DEVELOPING is expected to deepen or strengthen; DEVELOPED is at its peak or past it.',
      '発達した低気圧の英文には、中心気圧・位置・移動・風速と、その風が及ぶ範囲（海里）を記します。DEVELOPINGは今後も発達する低気圧、DEVELOPEDは最盛期か衰弱期の低気圧です。',
    ),
    words: ['DEVELOPED LOW', 'DEVELOPING LOW', 'WINDS'],
    swatch: printed('DEVELOPING\nLOW'),
    on: ['seaWarnings'],
    from: ['sheet', 'lowText'],
  },
  tropicalDepression: {
    name: both('TD: tropical depression', 'TD（熱帯低気圧）'),
    text: both(
      'A tropical low whose winds are under 34 kt. “DOWNGRADED FROM” names the typhoon that it was.',
      '最大風速が34ノット未満の熱帯低気圧です。「DOWNGRADED FROM」の後は、弱まる前の台風の番号と名前です。',
    ),
    words: ['TD', 'DOWNGRADED FROM', '熱帯低気圧', 'ねったいていきあつ'],
    swatch: printed('TD', RED),
    on: ['typhoon'],
    from: ['sheet', 'typhoonClasses'],
  },
  typhoonClass: {
    name: both('TS, STS and T', 'TS・STS・T（台風の階級）'),
    text: both(
      "A tropical storm (TS) has winds from 34 kt, a severe tropical storm (STS) from 48 kt, and a typhoon (T) from 64 kt. Japan calls all three 台風. In “T 2629”, 26 is the year and 29 the storm's number; its name follows.",
      '最大風速がTSは34ノット以上、STSは48ノット以上、Tは64ノット以上で、いずれも台風です。「T 2629」は2026年の台風第29号で、その後に名前が続きます。',
    ),
    words: ['TS', 'STS', 'tropical storm', '台風番号'],
    swatch: printed('T 2629\n950 hPa'),
    on: ['typhoon'],
    from: ['sheet', 'typhoonClasses', 'typhoonGrades'],
  },
  positionAccuracy: {
    name: both('PSN GOOD, FAIR, POOR', 'PSN（中心位置の確度）'),
    text: both(
      "How well a typhoon's centre, given as latitude and longitude, is known: GOOD is within 30 nautical miles, FAIR within 60, and POOR worse. The next line is its heading and speed.",
      '緯度・経度で示した台風の中心位置の確度です。誤差はGOODが30海里以下、FAIRが60海里以下、POORが60海里超です。次の行は進行方向と速さです。',
    ),
    words: ['PSN', 'PSN GOOD', 'PSN FAIR', 'PSN POOR'],
    swatch: printed('PSN\nGOOD'),
    on: ['seaWarnings'],
    from: ['sheet', 'typhoonText'],
  },
  maximumWinds: {
    name: both('MAX WINDS and GUST', 'MAX WINDS・GUST（最大風速・最大瞬間風速）'),
    text: both(
      'The highest sustained wind NEAR CENTER and the highest gust, in knots. Japan calls a typhoon strong from 64 kt, very strong from 85 kt, and violent from 105 kt.',
      '中心付近（NEAR CENTER）の最大風速と最大瞬間風速で、単位はノットです。最大風速64ノット以上が「強い」、85ノット以上が「非常に強い」、105ノット以上が「猛烈な」台風です。',
    ),
    words: ['MAX WINDS', 'MAX', 'GUST', 'NEAR CENTER', '最大風速', '最大瞬間風速'],
    swatch: printed('MAX WINDS\n90 KT'),
    on: ['typhoon'],
    from: ['sheet', 'typhoonText'],
  },
  windRadius: {
    name: both('OVER 30 KT WITHIN … NM', 'OVER … KT WITHIN … NM（強風域・暴風域）'),
    text: both(
      'How far from the centre winds over 30 kt or 50 kt reach, in nautical miles. “180 NM N-SEMICIRCLE, 150 NM ELSEWHERE” is 180 on the north side and 150 on the other.',
      '30ノット以上の強風域と50ノット以上の暴風域の半径（海里）です。「180 NM N-SEMICIRCLE 150 NM ELSEWHERE」は、北側180海里、その他の側150海里を表します。',
    ),
    words: ['OVER', 'WITHIN', 'SEMICIRCLE', 'ELSEWHERE', '強風域', '暴風域'],
    swatch: printed('OVER 30 KT\nWITHIN'),
    on: ['seaWarnings'],
    from: ['sheet', 'typhoonText'],
  },
}
