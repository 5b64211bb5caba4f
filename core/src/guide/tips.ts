// What to look for. A tip holds for every chart that has all the elements that it needs, and none sets a safe limit.
import type { Element } from '../catalogue/elements'
import { both, type Bilingual } from '../language'
import type { ReferenceId } from './references'

interface Tip {
  needs: Element[]
  text: Bilingual
  from: ReferenceId[]
}

export const TIPS: Tip[] = [
  {
    needs: ['isobars'],
    text: both(
      'Follow each low and high from one chart to the next: where it moves, and whether its central pressure falls. Note where isobars crowd or bend.',
      '高・低気圧ごとに、前後の図で位置と中心気圧の変化を追います。等圧線の間隔と曲がり方にも注目します。',
    ),
    from: ['lab'],
  },
  {
    needs: ['seaWarnings'],
    text: both(
      'Times are in UTC: 210000UTC is 00:00 on the 21st, or 09:00 in Japan. The warnings drawn are those of that time, so check the latest.',
      '時刻はUTCで、「210000UTC」は日本時間の21日9時です。図の海上警報はその時点のものなので、最新の発表も確認します。',
    ),
    from: ['asas'],
  },
  {
    needs: ['strongWindBarbs'],
    text: both(
      'The title box has two times: the run above, and the valid time after “FCST FOR”. For changes, go by the marine warnings.',
      '表題の上の時刻が初期時刻、「FCST FOR」の後が予想対象時刻です。その後の変化は海上警報で確認します。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['strongWindBarbs', 'fogArea'],
    text: both(
      'Its fog areas are mostly carried over from the analysis, and fog that moves with a low can be left out.',
      '霧域は主に実況天気図のものを引き継いでいて、低気圧とともに動く霧は描かれないことがあります。',
    ),
    from: ['strongWinds', 'sheet'],
  },
  {
    needs: ['isotachs'],
    text: both(
      'Trace the jet axis through the fastest isotachs, along the barbs. It need not follow one height contour.',
      '等風速線の極大を矢羽の向きに沿ってたどり、強風軸を描きます。強風軸は1本の等高度線に沿うとは限りません。',
    ),
    from: ['aupq35', 'lab'],
  },
  {
    needs: ['tropopausePressure'],
    text: both(
      'Look for places where the tropopause dips, and set them against the jet and the deep troughs.',
      '圏界面が低く垂れ下がった所を探し、強風軸や深いトラフとの位置関係を見ます。',
    ),
    from: ['lab'],
  },
  {
    needs: ['latitudeTime'],
    text: both(
      'Find the large troughs and ridges first, then the short waves within them.',
      'まず大きなトラフとリッジをつかみ、次にその中の短波のトラフを見ます。',
    ),
    from: ['lab'],
  },
  {
    needs: ['heights60'],
    text: both(
      'Troughs are the valleys of the contours, and ridges the crests. The weather tends to worsen ahead of a trough, and to mend ahead of a ridge.',
      '等高度線の谷がトラフ、尾根がリッジです。トラフの前面では天気が崩れやすく、リッジの前面では回復に向かいます。',
    ),
    from: ['fxfe502'],
  },
  {
    needs: ['moistDots'],
    text: both(
      'A band of crowded isotherms points to a front. Dotted areas are where cloud is likely.',
      '等温線の集中帯は前線の目安です。湿域には雲が広がりやすくなります。',
    ),
    from: ['advection'],
  },
  {
    needs: ['moistDots'],
    text: both(
      'Wind across the isotherms is advection. Warm advection ahead of a trough and cold advection behind it favour a deepening low.',
      '等温線を横切る風が温度移流です。トラフの前面に暖気移流、後面に寒気移流があると、低気圧は発達しやすくなります。',
    ),
    from: ['advection'],
  },
  {
    needs: ['vorticity'],
    text: both(
      'Follow the peaks of positive vorticity to track a trough. A peak that grows as it approaches brings worse weather.',
      '正渦度の極大を追うとトラフの動きがわかります。極大が強まりながら近づくと、天気は崩れやすくなります。',
    ),
    from: ['fxfe502'],
  },
  {
    needs: ['vorticity', 'modelIsobars'],
    text: both(
      'Set the surface low against the 500 hPa trough of the same time, to judge where it will go. It tends to deepen while the trough lies to its west.',
      '同じ時刻の地上低気圧と500hPaのトラフの位置関係から、進路と盛衰を判断します。トラフが低気圧の西にある間は、発達しやすくなります。',
    ),
    from: ['fxfe502', 'deepening'],
  },
  {
    needs: ['precipitation'],
    text: both(
      'The rain is a total over many hours, not an intensity. Its place and timing can be off.',
      '降水量は積算値で、雨の強さではありません。位置や時間がずれることも見込みます。',
    ),
    from: ['lab'],
  },
  {
    needs: ['moistHatch'],
    text: both(
      'Moist areas at 700 hPa match rain well. Dry air at that level holds cloud down, unless the air is very unstable.',
      '700hPaの湿域は雨域とよく対応します。この高さが乾いていると、大気が非常に不安定な場合を除き、雲は発達しにくくなります。',
    ),
    from: ['fxfe5782'],
  },
  {
    needs: ['ascent'],
    text: both(
      'Look for strong ascent where the 850 hPa wind carries warm air across the isotherms, and check that the air there is moist.',
      '850hPaの暖気移流と強い上昇流が重なる所を探し、そこが湿っているかも確かめます。',
    ),
    from: ['lab'],
  },
  {
    needs: ['isotherms500', 'isotherms850'],
    text: both(
      'The larger the difference between 850 and 500 hPa temperatures, the less stable the air.',
      '850hPaと500hPaの気温差が大きいほど、大気の状態は不安定です。',
    ),
    from: ['advection'],
  },
  {
    needs: ['thetaE'],
    text: both(
      'A front often lies along the warm edge of crowded lines, though they may be only a border between moist and dry air.',
      '前線は、等相当温位線の集中帯の暖気側の縁に解析されることが多くあります。ただし、乾湿の境目にすぎないこともあります。',
    ),
    from: ['fxjp854'],
  },
  {
    needs: ['thetaE'],
    text: both(
      'A tongue of high values pushed north by the wind is warm, moist inflow. A low is often found near its tip.',
      '高相当温位域が南風で北へ張り出す所は暖湿気の流入域で、その付近に低気圧があることが多くあります。',
    ),
    from: ['fxjp854'],
  },
  {
    needs: ['potentialTemperature'],
    text: both(
      'Closed isotachs ring the jet cores: the polar-front jet near 300–350 hPa, and the subtropical jet near 150–250 hPa.',
      '等風速線の閉じた中心がジェット気流です。寒帯前線ジェットは300〜350hPa、亜熱帯ジェットは150〜250hPa付近に現れます。',
    ),
    from: ['axjp'],
  },
  {
    needs: ['potentialTemperature'],
    text: both(
      'Crowded potential temperature lines are a stable layer, such as a front. Turbulence favours places where isotachs crowd there too.',
      '等温位線が密な所は、前線面などの安定層です。そこで等風速線も混んでいると、乱気流が起きやすくなります。',
    ),
    from: ['axjp'],
  },
  {
    needs: ['waveDirection'],
    text: both(
      'Significant wave height is the mean of the highest third of the waves. Some single waves are higher: one in 1,000 is nearly twice as high.',
      '有義波高は、高いほうから3分の1の波の平均です。個々の波には、これより高いものがあり、1,000波に1波は2倍近くになります。',
    ),
    from: ['awjp', 'significantWave'],
  },
  {
    needs: ['waveDirection'],
    text: both(
      'An arrow shows only the dominant waves. Others, from other directions, may run with them.',
      '矢印は卓越する波だけを示します。実際には、別の方向からの波が重なっていることがあります。',
    ),
    from: ['coastal'],
  },
  {
    needs: ['coastalWaveHeights'],
    text: both(
      'The chart takes no account of surf in shallow water near the shore.',
      '海岸近くの浅い海の磯波は考慮されていません。',
    ),
    from: ['awjp'],
  },
  {
    needs: ['meanRain'],
    text: both(
      'Follow the rain area from day to day, then see on FZCX50 how many members agree with it.',
      '降水域の動きを日ごとに追い、どれだけのメンバーが支持しているかをFZCX50で確かめます。',
    ),
    from: ['lab'],
  },
  {
    needs: ['spread'],
    text: both(
      'Note when and where the spread grows. A small spread means that the members agree, not that they are right.',
      'スプレッドが大きくなる時期と場所に注目します。小さくても、予想が当たる保証にはなりません。',
    ),
    from: ['lab'],
  },
  {
    needs: ['temperatureSeries'],
    text: both(
      'Look for when the anomaly changes sign, and whether the members split into two groups.',
      '偏差の符号が変わる時期と、メンバーが2つに分かれていないかを見ます。',
    ),
    from: ['lab'],
  },
  {
    needs: ['heightAnomaly'],
    text: both(
      'Check the period that each map averages. A mean shows the lasting pattern, not the weather of any one day.',
      '各図の平均期間を確かめます。平均図が示すのは持続する場で、特定の日の天気ではありません。',
    ),
    from: ['lab'],
  },
  {
    needs: ['velocityPotential', 'streamFunction'],
    text: both(
      'Find where tropical convection is active, then see how the flow at 200 and 850 hPa answers it towards Japan.',
      '熱帯の対流活動が活発な所を探し、それに応じた200hPaと850hPaの循環の偏差を日本付近までたどります。',
    ),
    from: ['lab'],
  },
  {
    needs: ['remarks'],
    text: both(
      'The chart holds for one moment, printed as VALID. Find the areas on your route, then compare their tops and bases with your level.',
      '図はVALIDの時刻の予想です。経路にかかる悪天域を探し、その上端・下端を飛行高度と比べます。',
    ),
    from: ['sheet', 'fbjp'],
  },
  {
    needs: ['modelHazards'],
    text: both(
      'No forecaster edits this chart, so its fronts can differ from those of the surface charts.',
      '予報官の修正が入らないため、前線の位置が地上天気図と異なることがあります。',
    ),
    from: ['fbjp112'],
  },
  {
    needs: ['airwayShear'],
    text: both(
      'The larger the shear, the rougher the air may be. Closed isotachs around strong wind are a jet.',
      '鉛直シアーが大きい所ほど揺れる可能性があります。強風を囲んで閉じた等風速線はジェット気流です。',
    ),
    from: ['fxjp106'],
  },
  {
    needs: ['airwayShear'],
    text: both(
      'The section bends along the airway, as its small map shows. Take the panel whose valid time is nearest to your flight.',
      '断面は、右上の地図のとおり航空路に沿って折れ曲がっています。予想対象時刻が飛行の時刻に近い図を使います。',
    ),
    from: ['fxjp106'],
  },
  {
    needs: ['lowCloud'],
    text: both(
      'Heights are above sea level, not above the ground. Of several layers, the lowest base and the highest top are given.',
      '高度は海抜で、地面からの高さではありません。雲が何層もあるときは、最下層の雲底と最上層の雲頂を示します。',
    ),
    from: ['sheet', 'lowLevel'],
  },
  {
    needs: ['lowCloud'],
    text: both(
      "It is drawn by the model alone, so it can differ from an aerodrome's TAF.",
      '数値予報から自動で作られるため、飛行場予報（TAF）と異なることがあります。',
    ),
    from: ['lowLevel'],
  },
  {
    needs: ['forecastRows'],
    text: both(
      'It is reissued whenever the TAF is amended, so check ISSUED TIME. Read the Tempo rows as well as the main ones.',
      'TAFの修正のたびに更新されるので、ISSUED TIMEを確かめます。Tempoの行も見落とさないようにします。',
    ),
    from: ['aerodrome', 'sheet'],
  },
  {
    needs: ['analysedTropopause'],
    text: both(
      'The map under the section shows where it is cut. Flight levels are on the left, and pressure on the right.',
      '断面の位置は下の地図で確かめます。左の目盛りはFL、右の目盛りは気圧です。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['aerodromeNotes'],
    text: both(
      'Read it for the whole country first, then go to the forecast of your own aerodrome.',
      'まず全国の流れをつかみ、次に利用する飛行場の予報を見ます。',
    ),
    from: ['aerodromeNotes'],
  },
  {
    needs: ['highJet'],
    text: both(
      'North is not straight up everywhere on this map: take directions from the meridians.',
      '図の上が北とは限りません。風向は経線を基準に読みます。',
    ),
    from: ['highJet'],
  },
  {
    needs: ['hourlyRain'],
    text: both(
      'Follow the heavy rain from one map to the next, and read it with the warnings and the risk map.',
      '強い雨域の動きを前後の図で追い、警報・注意報やキキクルもあわせて確認します。',
    ),
    from: ['rainUse'],
  },
  {
    needs: ['lightningLevels'],
    text: both(
      'A storm can grow suddenly where no activity is shown.',
      '活動度が出ていない所でも、雷雲が急に発達することがあります。',
    ),
    from: ['lightning'],
  },
  {
    needs: ['shortNotes'],
    text: both(
      'For practice, read the charts yourself first, then check your points against sections 1 and 2.',
      '学習では、先に自分で天気図を解析し、1項と2項で答え合わせをします。',
    ),
    from: ['shortNotes'],
  },
  {
    needs: ['shortNotes'],
    text: both(
      'Its amounts can change. Use those given in warnings and bulletins.',
      '量的な予報は変わることがあります。数値は警報・注意報や気象情報のものを使います。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['weekNotes'],
    text: both(
      'Read its 500 hPa maps as you would FXFE502: a trough coming from the west brings worse weather.',
      '500hPaの図はFXFE502と同じように読みます。西からトラフが近づく日は、天気が崩れやすくなります。',
    ),
    from: ['weekNotes'],
  },
  {
    needs: ['ashArea'],
    text: both(
      'It shows what would fall if the volcano erupted in each period, for the plume height stated at the top. It does not mean that it has erupted.',
      '冒頭に書かれた噴煙の高さで、各時間帯に噴火した場合の予想です。噴火が起きたことを示すものではありません。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['dust'],
    text: both(
      'Very thin dust can be seen outside the coloured area too.',
      '色の付いていない所でも、ごく薄い黄砂が観測されることがあります。',
    ),
    from: ['dust'],
  },
  {
    needs: ['dailyRain'],
    text: both(
      'It is an estimate of what has fallen, from radar and gauges, and not a forecast.',
      'レーダーと雨量計から推定した、すでに降った雨の量です。予報ではありません。',
    ),
    from: ['analysedRain'],
  },
  {
    needs: ['sigmetAreas'],
    text: both(
      "Check each area's period and levels as well as its outline, and whether it was observed or is forecast.",
      '範囲だけでなく、予想期間と高度、観測か予想かの別も確かめます。',
    ),
    from: ['airspace'],
  },
  {
    needs: ['analysedLevel'],
    text: both(
      'It is an analysis of the present, not a forecast. Step up and down the levels to see how the wind changes with height.',
      '予想ではなく実況の解析です。上下の高度の図と見比べて、風の鉛直方向の変化をつかみます。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['seaTemperature'],
    text: both(
      'Currents show in the pattern: the warm Kuroshio south of Honshu, and the cold Oyashio to its east. A sharp change is where waters meet.',
      '分布には海流が表れ、本州の南は黒潮で高く、東は親潮で低くなります。水温が急に変わる所は潮目の目安です。',
    ),
    from: ['seaTemperature'],
  },
  {
    needs: ['spreadFigure'],
    text: both(
      'Compare the boxed spread from day to day, and see where the chosen contours part. Members that agree can still be wrong.',
      '枠内のスプレッドを日ごとに比べ、特定高度線が離れる場所を探します。メンバーがそろっていても、当たるとは限りません。',
    ),
    from: ['sheet', 'lab'],
  },
  {
    needs: ['letteredRemarks'],
    text: both(
      'Compare the two maps to see which areas grow or fade, then read the lettered remarks for when.',
      '2つの図を見比べて悪天域の盛衰をつかみ、変化の時刻は英字の注記で確かめます。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['aerodromeCommentary'],
    text: both(
      'Read the points to watch first, then follow the coloured cells along the table. Its top row is Japan’s time, unlike the sequential forecast’s.',
      'まず留意事項を読み、次に表の色の付いたセルを時間順に追います。飛行場時系列予報と違い、表の上端は日本時間です。',
    ),
    from: ['sheet'],
  },
  {
    needs: ['levelWinds'],
    text: both(
      'It shows one level only. For turbulence and cumulonimbus there, read it with the high-level SIGWX chart.',
      '1つの高度の風と気温だけの図です。その高度の乱気流や積乱雲は、高高度悪天予想図で確かめます。',
    ),
    from: ['highCloud', 'windsAloft'],
  },
]
