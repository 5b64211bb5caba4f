// Readings of the Japanese words in names and vocabulary, so that a word is found before it is converted to kanji.
const WORDS = `
実況:じっきょう 天気図:てんきず 天気:てんき 日本:にほん 周辺:しゅうへん 北太平洋:きたたいへいよう 太平洋:たいへいよう
時間:じかん 予想:よそう 予報:よほう 予測:よそく 解析:かいせき 北半球:きたはんきゅう 極東:きょくとう 高層:こうそう
断面:だんめん 東経:とうけい 地上:ちじょう 気圧:きあつ 気温:きおん 沿岸:えんがん 外洋:がいよう 波浪:はろう 数値:すうち
週間:しゅうかん 長期:ちょうき 短期:たんき 短時間:たんじかん 支援:しえん 資料:しりょう 解説:かいせつ か月:かげつ
高偏差:こうへんさ 確率:かくりつ 熱帯:ねったい 中緯度:ちゅういど 各種:かくしゅ 時系列:じけいれつ 国内:こくない
悪天:あくてん 航空路:こうくうろ 航空:こうくう 下層:かそう 全国:ぜんこく 気象:きしょう 情報:じょうほう
飛行場:ひこうじょう 飛行機:ひこうき 飛行:ひこう 高高度:こうこうど 防災:ぼうさい 雨量:うりょう 降水:こうすい
降灰:こうはい 黄砂:こうさ 日別:にちべつ 海面:かいめん 水温:すいおん 衛星:えいせい 雨雲:あまぐも 動き:うごき
台風:たいふう 地図:ちず 詳細:しょうさい 三十分:さんじゅっぷん 大気:たいき 平面:へいめん 空域:くういき 海上:かいじょう
警報:けいほう 注意報:ちゅういほう 分布:ぶんぷ 海氷:かいひょう 流氷:りゅうひょう 危険度:きけんど 桜島:さくらじま
初期:しょき 速報:そくほう 配置:はいち 等圧線:とうあつせん 低気圧:ていきあつ 高気圧:こうきあつ 前線:ぜんせん
寒冷:かんれい 温暖:おんだん 停滞:ていたい 閉塞:へいそく 高度:こうど 温度:おんど 等温線:とうおんせん 寒気:かんき
暖気:だんき 移流:いりゅう 風速:ふうそく 風向:ふうこう 気流:きりゅう 強風:きょうふう 暴風:ぼうふう 偏西風:へんせいふう
圏界面:けんかいめん 渦度:うずど 上昇:じょうしょう 下降:かこう 鉛直:えんちょく 速度:そくど 湿数:しっすう 湿域:しついき
湿度:しつど 露点:ろてん 相当:そうとう 温位:おんい 波高:はこう 周期:しゅうき 偏差:へんさ 平年:へいねん
積乱雲:せきらんうん 乱気流:らんきりゅう 晴天:せいてん 着氷:ちゃくひょう 視程:してい 雲底:うんてい 雷雨:らいう
落雷:らくらい 火山灰:かざんばい 火山:かざん 噴火:ふんか 山岳波:さんがくは 実技:じつぎ 試験:しけん 冬型:ふゆがた
梅雨:つゆ 秋雨:あきさめ 大雨:おおあめ 豪雨:ごうう 大雪:おおゆき 寒波:かんぱ 猛暑:もうしょ 上空:じょうくう
空港:くうこう 船舶:せんぱく 漁業:ぎょぎょう 黒潮:くろしお 洪水:こうずい 土砂:どしゃ 災害:さいがい 進路:しんろ
赤外:せきがい 登山:とざん 不安定:ふあんてい 今日:きょう 明日:あした 明後日:あさって 昨日:きのう 来週:らいしゅう
今週:こんしゅう 週末:しゅうまつ 来月:らいげつ 今夜:こんや 現在:げんざい 最新:さいしん 過去:かこ 専門:せんもん
津波:つなみ 地震:じしん 震度:しんど 高潮:たかしお 雪崩:なだれ 花粉:かふん 紫外線:しがいせん 潮汐:ちょうせき 矢羽:やばね
濃霧:のうむ 時化:しけ 釣り:つり 高さ:たかさ 揺れ:ゆれ 雷:かみなり 風:かぜ 雨:あめ 雪:ゆき 波:なみ 海:うみ 雲:くも
霧:きり 谷:たに 渦:うず 船:ふね 今:いま 図:ず 報:ほう 域:いき 量:りょう 流:りゅう 軸:じく 線:せん 等:とう 差:さ 版:ばん`

const READINGS = new Map(
  WORDS.trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
)
const LONGEST = Math.max(...[...READINGS.keys()].map(({ length }) => length))

/** Cuts text at its known words, the longest first. One pattern of them all is many times slower without a JIT. */
function split(text: string): string[] {
  const parts = ['']
  for (let at = 0; at < text.length;) {
    let length = Math.min(LONGEST, text.length - at)
    while (length > 0 && !READINGS.has(text.slice(at, at + length))) length--
    if (length > 0) parts.push(text.slice(at, at + length), '')
    else parts[parts.length - 1] += text.charAt(at)
    at += Math.max(length, 1)
  }
  return parts
}

export const inKana = (text: string): string =>
  split(text)
    .map((part) => READINGS.get(part) ?? part)
    .join('')

/** The words of a Japanese name or sentence. One character alone says too little. */
export const japaneseWords = (text: string): string[] =>
  split(text)
    .flatMap((part) => (READINGS.has(part) ? part : (part.match(/[ァ-ヴー]+|[ぁ-ゖ]{3,}|[\u4e00-\u9fff]+/g) ?? [])))
    .filter(({ length }) => length > 1)
