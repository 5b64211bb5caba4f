// What people ask for, in their own words, and the charts that answer it.

/**
 * Its names in English and Japanese, other words for it, and its charts, the most useful first. A hyphen joins the
 * words of a phrase. A chart is an id, where `*` and `?` stand for any letters and any one, a `#topic` or an `@family`.
 */
export type Subject = [english: string, japanese: string, words: string, charts: string]

export const SURFACE = 'spas asas fsas*'
export const LOW_LEVEL = 'fb??39 fb??0? lsigp*'
export const SEA = 'fwjp awjp sea-forecast sea-warnings fwpn awpn'
export const MOUNTAIN = 'aupq78 fxfe57* spas fsas* fxjp854'

// prettier-ignore
const ELEMENTS: Subject[] = [
  ['Pressure', '気圧', 'surface-pressure sea-level-pressure air-pressure atmospheric-pressure barometric barometer isobar mslp slp pressure-pattern pressure-system synoptic 地上気圧 海面気圧 等圧線 気圧配置', `${SURFACE} #pressure`],
  ['Lows and highs', '高・低気圧', 'low high low-pressure high-pressure depression anticyclone cyclone extratropical 低気圧 高気圧 温帯低気圧 移動性高気圧', `${SURFACE} #pressure`],
  ['Fronts', '前線', 'front frontal cold-front warm-front stationary-front occluded-front occlusion occluded frontal-zone 寒冷前線 温暖前線 停滞前線 閉塞前線 前線帯 閉塞', `${SURFACE} fxjp854 aupq78 #front`],
  ['Typhoons', '台風', 'typhoon hurricane tropical-cyclone tropical-storm tropical-depression 熱帯低気圧 熱低 ハリケーン サイクロン', 'typhoon asas fsas* #typhoon'],
  ['Typhoon track', '台風の進路', 'track path landfall 進路 予報円 上陸', 'typhoon'],
  ['Height', '高度', 'geopotential contour 等高度線 高度場 ジオポテンシャル', 'aupq35 #height'],
  ['Troughs and ridges', 'トラフ・リッジ', 'trough ridge shortwave short-wave トラフ リッジ 気圧の谷 気圧の尾根', 'aupq35 axfe578 fxfe50? auxn50 #trough'],
  ['Temperature', '気温', 'temp isotherm 温度 等温線', 'aupq78 axfe578 fxfe57* aupq35 #temperature'],
  ['Cold air', '寒気', 'cold cold-wave cold-snap cold-spell cold-air-outbreak cold-surge frost chilly 寒波 冷え 寒く 寒い 寒さ 冷え込み 寒気団', 'aupq35 fxfe57* aupq78 auxn50 feas5?? fxxn519 #coldAir'],
  ['Temperature advection', '温度移流', 'warm-air warm-advection cold-advection warm-air-advection cold-air-advection thermal-advection air-mass 暖気 暖気移流 寒気移流 気団', 'aupq78 axfe578 fxfe57*'],
  ['Advection', '移流', '', 'axfe578 aupq78 fxfe*'],
  ['Wind', '風', 'wind-speed wind-direction breeze blow knot barb 吹く 吹き 吹い 海風 雨風 風雨 風速 風向 風向き 矢羽根 ノット', 'fxfe502 asas aupq78 #wind'],
  ['Wind at aerodromes', '飛行場の風', 'crosswind gust headwind tailwind 横風 ガスト 突風', 'qmcd98*'],
  ['Winds aloft', '上空の風', 'upper-wind upper-level-wind cruise cruising cruising-level cruising-altitude flight-level 高層風 上層風 巡航 巡航高度 フライトレベル', 'fupa* wind-fl340-asia fxjp106 aupa* wanlf* aupn30 aupq35'],
  ['Jet stream', 'ジェット気流', 'jet isotach jet-core jet-axis polar-jet ジェット 強風軸 等風速線 ジェット軸', 'aupq35 aupa25 aupn30 aupa20 #jet'],
  ['Subtropical jet', '亜熱帯ジェット', '亜熱帯ジェット気流', 'aupa20 aupa25'],
  ['Westerlies', '偏西風', 'long-wave rossby-wave planetary-wave meander blocking blocking-high polar-vortex 蛇行 ブロッキング ブロッキング高気圧 極渦 北極振動 ロスビー波', 'auxn50 fxxn519 fcvx?2 aupn30'],
  ['Tropopause', '圏界面', 'stratosphere 対流圏界面 トロポポーズ 成層圏', 'aupa20 axjp140 #tropopause'],
  ['Vorticity', '渦度', 'vort pva positive-vorticity negative-vorticity うず度 渦 正渦度 負渦度', 'axfe578 fxfe50? #vorticity'],
  ['Vertical motion', '上昇流', 'ascent descent omega updraft updraught downdraft vertical-velocity rising-air sinking-air lift subsidence 上昇気流 下降流 下降気流 鉛直流 鉛直p速度 鉛直速度 上昇', 'axfe578 fxfe57* #ascent'],
  ['Moisture', '湿域', 'moist humidity humid dew-point dew-point-depression dew-point-spread t-td dry-air 湿数 湿度 露点 露点温度 湿り 乾燥 湿潤域 水蒸気', 'aupq78 fxfe57* #moisture'],
  ['Equivalent potential temperature', '相当温位', 'theta-e theta θe ept equivalent-potential equivalent-potential-temp potential-temperature 相当 温位 暖湿気 暖湿流 暖湿 湿舌', 'fxjp854 #thetaE'],
  ['Rain', '雨', 'rainfall precipitation precip shower drizzle wet umbrella pour 雨量 降水 降水量 降雨 雨域 降水域 傘', 'radar rain-next-6h rain-past-1h rain-* fxfe50? #rain'],
  ['Rain so far', '降った雨', 'fell fallen accumulated accumulation total 積算 累積 総雨量', 'rain-past-24h rain-past-1h'],
  ['Snow', '雪', 'snowfall heavy-snow blizzard sleet ski powder 積も 風雪 雪雲 新雪 パウダー 大雪 降雪 豪雪 吹雪 積雪 みぞれ 雨雪 スキー jpcz', `fxfe57* aupq78 aupq35 fxfe50? qmcd98* #snow`],
  ['Waves', '波', 'wave wave-height significant-wave-height wave-period swell sea-state seas rough-sea rough chop surf 波浪 波高 有義波高 波の高さ 周期 波向 うねり 風浪 高波 波風 時化 海況 サーフィン 波乗り', 'awjp fwjp awpn fwpn #wave'],
  ['Coastal waters', '沿岸', 'coast coastal inshore nearshore bay harbour harbor port beach 海岸 湾 港 近海 岸 灘 海峡 瀬戸内海', 'awjp fwjp sea-forecast'],
  ['Open sea', '外洋', 'offshore ocean high-seas open-ocean 沖 沖合 遠洋 外海', 'awpn fwpn asas fsas24 fsas48'],
  ['At sea', '海上', 'sea marine maritime 海 海域 洋上 日本海 東シナ海 オホーツク海 sea-of-japan east-china-sea okhotsk', `${SEA} asas fsas24 fsas48 sea-*`],
  ['Sea temperature', '海面水温', 'sst water-temperature sea-surface-temperature ocean-temperature water 水温 海水温', 'sea-temperature'],
  ['Currents', '海流', 'ocean-current sea-current kuroshio oyashio 黒潮 親潮 対馬暖流', 'currents sea-temperature'],
  ['Wind profiler', 'ウィンドプロファイラ', 'profiler windas プロファイラ プロファイラー ウインドプロファイラ', 'wind-profiler'],
  ['Sea ice', '海氷', 'drift-ice pack-ice ice-floe 流氷', 'sea-ice'],
  ['Cross-section', '断面図', 'section vertical vertical-profile profile sounding radiosonde 断面 鉛直 鉛直断面 鉛直分布 ゾンデ', 'axjp140 fxjp106 #section'],
  ['Ensemble', 'アンサンブル', 'spread uncertainty confidence probability スプレッド ばらつき 信頼度 不確実性', 'fzcx50 fefe19 fcvx13 #ensemble'],
  ['Anomalies', '平年差', 'anomaly normal average climate 偏差 平年 平年比 暖冬 冷夏', 'fcvx?4 #anomaly'],
  ['Significant weather', '悪天', 'sigwx hazard bad-weather 悪天候', 'fbjp fbjp112 sigwx-high-asia #sigwx'],
  ['Cumulonimbus', '積乱雲', 'cb cloud-top convection convective 雲頂 対流雲 入道雲', 'fbjp fbjp112 sigwx-high-asia qgma98 #sigwx'],
  ['Turbulence', '乱気流', 'turb cat clear-air-turbulence bump bumpy 晴天乱気流 タービュランス 揺れ 揺れる', 'fbjp fbjp112 fxjp106 #turbulence'],
  ['Wind shear', 'ウィンドシアー', 'shear vertical-shear vws シアー シア シヤー 鉛直シアー', 'fxjp106 wanlc* wanlf* #shear'],
  ['Mountain waves', '山岳波', 'mountain-wave lee-wave mtw', 'fbjp #mountainWave'],
  ['Icing', '着氷', 'ice アイシング', 'fbjp fbjp112 #icing'],
  ['Freezing level', '0℃高度', 'freezing zero-degree 凍結高度 氷点 フリージングレベル', `${LOW_LEVEL} fbjp`],
  ['Visibility', '視程', 'vis haze 視界', `qmcd98* ${LOW_LEVEL} #visibility sea-forecast`],
  ['Fog', '霧', 'mist sea-fog 濃霧 海霧 もや', `asas sea-warnings fsas24 qmcd98* ${LOW_LEVEL} #fog`],
  ['Cloud base', '雲底', 'ceiling low-cloud シーリング 雲高 下層雲', `${LOW_LEVEL} qmcd98*`],
  ['Cloud', '雲', 'overcast 曇 雲域 雲海', `satellite fxfe57* aupq78 ${LOW_LEVEL} qmcd98*`],
  ['Thunder', '雷', 'thunderstorm lightning hail tornado 雷雨 落雷 雷雲 発雷 雷電 竜巻 ひょう 夕立', 'lightning fbjp #thunder'],
  ['Volcanic ash', '火山灰', 'ash volcano volcanic eruption 火山 噴火 灰 降灰 噴煙', 'ashfall-* volcanic-ash #volcano'],
  ['Ash advisories', '航空路火山灰情報', 'vaa vaac', 'volcanic-ash'],
  ['Yellow sand', '黄砂', 'dust sand asian-dust kosa 砂 ダスト', 'yellow-sand'],
  ['Satellite', '衛星', 'himawari infrared imagery 気象衛星 ひまわり 赤外 可視 衛星画像 雲画像', 'satellite'],
  ['Radar', 'レーダー', 'nowcast rain-cloud echo ナウキャスト 雨雲 エコー', 'radar rain-past-1h lightning'],
]

// prettier-ignore
const PHENOMENA: Subject[] = [
  ['Winter pattern', '冬型', 'winter monsoon winter-monsoon siberian-high 冬 西高東低 季節風 木枯らし シベリア高気圧', `spas asas aupq35 fxfe57* fsas*`],
  ['Rainy season', '梅雨', 'baiu autumn-rain ばいう 梅雨前線 ばいうぜんせん 秋雨 秋雨前線 梅雨入り 梅雨明け 長雨', `fxjp854 ${SURFACE} aupq78`],
  ['Summer pattern', '夏型', 'summer pacific-high subtropical-high 夏 太平洋高気圧 チベット高気圧 亜熱帯高気圧 サブハイ 南高北低', 'asas aupq35 auxn50 fxxn519 fsas24 fsas48'],
  ['Heat', '高温', 'hot warm heat-wave 猛暑 酷暑 残暑 熱波 暑い 暑く 暑さ 暖かい', 'fcvx24 fxxn519 fcvx* fxfe57*'],
  ['Seasonal winds', '季節の風', 'foehn spring-storm 春一番 やませ フェーン おろし 春の嵐 メイストーム', `${SURFACE} aupq78`],
  ['Deepening lows', '発達する低気圧', 'cyclogenesis bomb bomb-cyclone explosive deepening 爆弾低気圧 南岸低気圧 日本海低気圧 二つ玉低気圧 発達', 'asas fsas* axfe578 fxfe50? spas'],
  ['Cold vortex', '寒冷渦', 'cut-off-low cut-off cold-low upper-low 寒冷低気圧 切離低気圧', 'aupq35 axfe578 auxn50 fxfe50?'],
  ['Gales and storms', '暴風', 'gale storm strong-wind high-wind windy squall 強風 嵐 荒天 荒れ 大荒れ 風が強い 強い風', 'asas fsas24 fsas48 sea-warnings warnings fxfe50? fwjp fwpn'],
  ['Heavy rain', '大雨', 'downpour torrential rain-band cloudburst 豪雨 集中豪雨 ゲリラ豪雨 線状降水帯 強い雨', 'radar rain-next-6h risk-map fxjp854 rain-* warnings'],
  ['Instability', '不安定', 'unstable stability ssi cape 安定度 対流不安定', 'fxfe57* fxjp854 aupq35'],
  ['Floods and landslides', '洪水・土砂災害', 'flood landslide mudslide inundation risk danger evacuation river kikikuru 洪水 土砂 土砂災害 土砂崩れ 崖崩れ 浸水 氾濫 危険 危険度 避難 川', 'risk-map warnings rain-past-24h'],
  ['Warnings', '警報', 'warning advisory alert 注意報 特別警報', 'warnings sea-warnings risk-map asas'],
  ['Marine warnings', '海上警報', 'marine-warning gale-warning storm-warning 海上強風警報 海上暴風警報 海上風警報', 'asas sea-warnings #seaWarning'],
]

// prettier-ignore
const NEEDS: Subject[] = [
  ['Forecaster exam', '実技試験', 'exam practical practice study learn test beginner 実技 試験 予報士 気象予報士 勉強 学習 受験 過去問 練習 初心者 専門天気図', 'asas aupq35 aupq78 axfe578 fxfe* fxjp854 commentary-short'],
  ['Sailing and fishing', '船舶・漁業', 'sail yacht boat ship vessel ferry fish fisherman kayak dive voyage passage crossing navigation 船舶 船 漁業 漁 漁船 出漁 釣り ヨット ボート セーリング フェリー 出港 出航 航海 カヤック ダイビング', `${SEA} fsas* asas sea-temperature`],
  ['Radiofax', '気象FAX', 'weatherfax fax jmh ファックス', 'asas fsas24 fsas48 awpn fwpn'],
  ['Flying', '航空', 'fly flight pilot aircraft plane airplane airline aviation ifr 飛行 飛行機 航空機 フライト パイロット 運航', `fbjp ${LOW_LEVEL} @aviation`],
  ['Light aircraft', '小型機', 'vfr low-level low-sigwx helicopter glider drone paraglider balloon cessna general-aviation 有視界 有視界飛行 下層 低高度 ヘリ ヘリコプター グライダー ドローン パラグライダー 気球 セスナ', LOW_LEVEL],
  ['Aerodromes', '飛行場', 'aerodrome airport airfield taf terminal runway landing takeoff 空港 国際空港 international-airport 滑走路 着陸 離陸', `qmcd98* qyya86* ${LOW_LEVEL}`],
  ['En route', '航空路', 'airway route enroute airspace fir 経路 ルート エンルート 空域', 'fxjp106 qyya83 fbjp qyya82 wanlc10? wanlc199'],
  ['International flights', '国際線', 'international high-level long-haul wafc 国際 高高度 海外', 'sigwx-high-asia wind-fl340-asia'],
  ['Briefing', 'ブリーフィング', 'preflight 飛行前', 'qyya* fbjp'],
  ['Commentary', '解説', 'discussion explanation reasoning forecaster notes 解説資料 予報官 根拠 概況', 'commentary-* #commentary'],
  ['Mountains', '登山', 'mountain mount mt summit hike climb mountaineering ski-resort 山 山岳 山頂 雪山 冬山 夏山 スキー場 ハイキング', MOUNTAIN],
  ['Upper air', '高層', 'upper upper-level aloft 上空 上層 中層', 'aupq35 aupq78 axfe578 @upper fxfe57* fupa* fxfe50? wanlf*'],
  ['Numerical model', '数値予報', 'model numerical nwp gsm gpv モデル 全球モデル', 'fxfe* @numerical'],
  ['30-minute analysis', '三十分大気解析', '30-minute thirty-minute half-hourly hourly-analysis 30分 30分大気解析 大気解析 毎時大気解析 毎時', 'wanlf* wanlc*'],
]

export const SUBJECTS = [...ELEMENTS, ...PHENOMENA, ...NEEDS]

const WEEKLY = 'fefe19 commentary-week fzcx50 fxxn519 feas5??'

// prettier-ignore
export const PAST: Subject = ['Past times', '過去', 'past earlier previous history archive last-night last-week 昨夜 先週 さっき', 'rain-past-24h spas asas awjp awpn rain-past-1h']
// prettier-ignore
export const TODAY: Subject = ['Today', '今日', 'morning afternoon 本日 今朝 朝 午前 午後 昼', 'spas asas rain-next-* awjp awpn radar lightning fbjp qmcd98* fb??39 fb??0? lsigp* @upper']
// prettier-ignore
export const TONIGHT: Subject = ['Tonight', '今夜', 'overnight evening night 今晩 夜 夜間 夕方 明け方', 'rain-next-15h rain-next-6h fxfe502 fxfe5782 fbjp112 qmcd98*']

/** Times that have no exact hour. */
// prettier-ignore
export const PERIODS: Subject[] = [
  ['Now', '現在', 'right-now current currently latest live present observed actual real-time 今 最新 ただいま リアルタイム', 'spas asas radar lightning rain-past-1h awjp awpn satellite typhoon warnings risk-map qgma98 @upper wanl*'],
  TODAY,
  ['The next hours', '数時間先', 'soon later next-few-hours few-hours next-hour これから このあと この後 今後 数時間 まもなく', 'rain-next-6h radar rain-next-15h fb??0? qmcd98*'],
  TONIGHT,
  PAST,
  ['The week ahead', '週間', 'week weekly weekend next-week this-week medium-range few-days 今週 来週 週末 土日 連休 週明け 数日 中期', WEEKLY],
  ['Two weeks ahead', '2週間先', 'fortnight week-after-next 再来週', 'fcvx2? feas52?'],
  ['The month ahead', '1か月先', 'month monthly next-month this-month 来月 今月 ひと月 月間', 'fcvx1?'],
  ['Long range', '長期', 'long-term extended', 'fcvx1? fcvx2?'],
]

/** Words that fit most charts. They order the results, and rule none out. */
// prettier-ignore
export const HINTS: Subject[] = [
  ['Weather chart', '天気図', 'weather weather-map 天気 気象 天候 空模様 晴れ 崩れ 回復 sunny sunshine fine clear clear-up', `${SURFACE} fefe19 commentary-*`],
  ['Forecast', '予想', 'prog prognosis prognostic prediction predicted expected future 予想図 予報 予測 見通し 見込み', 'fsas* fwjp fwpn fx* f* rain-next-* qmcd98* lsigp* sea-forecast'],
  ['Analysis', '実況', 'analyses analysed analyzed observation 実況図 解析 解析図 観測 速報', 'spas asas a* feas50 rain-past-* wanl*'],
  ['Japan', '日本', 'japanese にっぽん 全国 日本付近 日本周辺', 'spas *-japan *jp*'],
]

/** Grammar, and words that ask for nothing in particular. */
export const FILLER =
  `a about ahead air all am an and any are area around at be before big by can chart check condition could
data day diagram do does for forward from get give go going good how i if image in info information into is it its jma level
like look many map me much my near need next of off on or out output over pattern picture plan planning please position s
see should show some system than that the there this time to up use used view want was we what when where which will with would you
between continue end last line mean meaning start stop symbol until via why
の は が を に で と も へ や か から まで より って です ます ください したい たい する した して なる ある いる ない
いつ どこ どう どの どれ どんな 何 ような よう について ため 向け 用 図 面 域 版 地図 画像 情報 資料 状態 状況 様子 位置 場所 付近
周辺 地方 県 府 都 市 見る 見たい 見方 知りたい 教えて 確認 使う 行く 来る 出る 降る 前 後 先 日 流れ 流入 動き 気象庁
通過 接近 意味 記号 とは 線 発 着 行き 経由 頃 ごろ だろう でしょう そう かな`.split(/\s+/)
