// What a chart can show, each under every word that a reader may type for it. Readings are in hiragana.
export const TOPIC_WORDS = {
  pressure:
    'pressure isobars mslp lows highs depression anticyclone 気圧 きあつ 等圧線 とうあつせん 低気圧 ていきあつ 高気圧 こうきあつ',
  front: 'fronts frontal 前線 ぜんせん',
  typhoon: 'typhoons tropical cyclones 台風 たいふう',
  height: 'heights geopotential contours 高度 こうど 等高度線 とうこうどせん',
  trough: 'troughs ridges とらふ りっじ 気圧の谷 きあつのたに',
  temperature: 'temperatures isotherms 気温 きおん 温度 おんど 等温線 とうおんせん',
  coldAir: 'cold air advection 寒気 かんき 暖気 だんき 移流 いりゅう',
  wind: 'winds 風 かぜ 風速 ふうそく 風向 ふうこう',
  jet: 'jet streams jetstream isotachs じぇっと気流 じぇっときりゅう 強風軸 きょうふうじく 等風速線 とうふうそくせん',
  tropopause: 'tropopause 圏界面 けんかいめん',
  vorticity: 'vorticity 渦度 うずど うず度',
  ascent: 'vertical motion velocity ascent omega updraft 上昇流 じょうしょうりゅう 鉛直流 えんちょくりゅう 鉛直p速度',
  moisture: 'moisture humidity dewpoint dew point depression 湿数 しっすう 湿域 しついき 湿度 しつど 露点 ろてん',
  thetaE: 'equivalent potential temperature theta-e thetae θe ept 相当温位 そうとうおんい',
  rain: 'rain rainfall precipitation 雨 あめ 雨量 うりょう 降水量 こうすいりょう',
  wave: 'waves swell sea marine ocean 波浪 はろう 波高 はこう なみ うねり 海 うみ',
  section: 'cross sections cross-section vertical 断面図 だんめんず',
  ensemble: 'ensemble spread あんさんぶる すぷれっど',
  anomaly: 'anomaly anomalies 偏差 へんさ 平年差 へいねんさ',
  sigwx: 'sigwx significant weather cb cumulonimbus 悪天 あくてん 積乱雲 せきらんうん',
  turbulence: 'turbulence cat 乱気流 らんきりゅう たーびゅらんす 揺れ ゆれ',
  icing: 'icing freezing level 着氷 ちゃくひょう',
  visibility: 'visibility ceiling cloud fog 視程 してい しーりんぐ 雲 くも 霧 きり',
  thunder: 'thunderstorms lightning 雷 かみなり 雷雨 らいう 落雷 らくらい',
  volcano: 'volcano volcanic ash eruption 火山灰 かざんばい 噴火 ふんか',
  commentary: 'commentary discussion briefing 解説資料 かいせつしりょう',
} as const

export type Topic = keyof typeof TOPIC_WORDS
