// Japan's regions, prefectures, large cities and airports, and the charts that cover each.
import type { ChartDef } from '../catalogue/chart'
import { both, type Bilingual } from '../language'
import type { Meaning } from './meaning'

/**
 * By the code of their low-level SIGWX area. A line is a prefecture or a district, then its places. A place is
 * `Japanese:English`, then any other names. An ICAO code among those is its aerodrome, and one after `+` serves it.
 */
const AREAS = {
  FBSP: `北海道:Hokkaido 道央:Central-Hokkaido 道東:Eastern-Hokkaido 道北:Northern-Hokkaido 道南:Southern-Hokkaido 札幌:Sapporo:+RJCC
      新千歳:New-Chitose:RJCC:CTS:千歳:Chitose:Shinchitose 丘珠:Okadama:RJCO 函館:Hakodate:RJCH:HKD 旭川:Asahikawa:RJEC:AKJ
      釧路:Kushiro:RJCK:KUH 帯広:Obihiro:RJCB:OBO:十勝:Tokachi 女満別:Memanbetsu:RJCM:MMB 稚内:Wakkanai:RJCW 紋別:Monbetsu:RJEB
      中標津:Nakashibetsu:RJCN 利尻:Rishiri:RJER 奥尻:Okushiri:RJEO 小樽:Otaru 苫小牧:Tomakomai 網走:Abashiri 根室:Nemuro 北見:Kitami 室蘭:Muroran`,
  FBSN: `東北:Tohoku 三陸:Sanriku
    青森:Aomori:RJSA:AOJ 八戸:Hachinohe 弘前:Hirosaki 三沢:Misawa:RJSM:MSJ
    岩手:Iwate 盛岡:Morioka 花巻:Hanamaki:RJSI:HNA
    宮城:Miyagi 仙台:Sendai:RJSS:SDJ 石巻:Ishinomaki 松島:Matsushima
    秋田:Akita:RJSK:AXT 大館能代:Odate-Noshiro:RJSR:大館:能代
    山形:Yamagata:RJSC:GAJ 庄内:Shonai:RJSY:SYO 酒田:Sakata 鶴岡:Tsuruoka
    福島:Fukushima:RJSF:FKS 郡山:Koriyama いわき:Iwaki 会津:Aizu`,
  FBTK: `東日本:East-Japan:Eastern-Japan:Higashinihon 関東:Kanto:首都圏:関東甲信 甲信:Koshin:甲信越 東海:Tokai 北陸:Hokuriku
    茨城:Ibaraki:RJAH:IBR:百里 水戸:Mito つくば:Tsukuba
    栃木:Tochigi 宇都宮:Utsunomiya 日光:Nikko
    群馬:Gunma 前橋:Maebashi 高崎:Takasaki
    埼玉:Saitama 川越:Kawagoe 川口:Kawaguchi 越谷:Koshigaya 熊谷:Kumagaya 所沢:Tokorozawa 入間:Iruma
    千葉:Chiba:房総:Boso 成田:Narita:RJAA:NRT 船橋:Funabashi 柏:Kashiwa 松戸:Matsudo 市川:Ichikawa 銚子:Choshi 館山:Tateyama
    東京:Tokyo:+RJTT:+RJAA 羽田:Haneda:RJTT:HND:東京国際空港 調布:Chofu:RJTF 八王子:Hachioji 町田:Machida 横田:Yokota:RJTY 伊豆大島:Izu-Oshima:RJTO:大島:Oshima
      八丈島:Hachijojima:RJTH:HAC 三宅島:Miyakejima:RJTQ 新島:Niijima:RJAN 神津島:Kozushima:RJAZ
    神奈川:Kanagawa 横浜:Yokohama 川崎:Kawasaki 相模原:Sagamihara:相模:Sagami 横須賀:Yokosuka 藤沢:Fujisawa 厚木:Atsugi:RJTA 湘南:Shonan
    新潟:Niigata:RJSN:KIJ 長岡:Nagaoka 佐渡:Sado:RJSD
    富山:Toyama:RJNT:TOY
    石川:Ishikawa 金沢:Kanazawa 小松:Komatsu:RJNK:KMQ 能登:Noto:RJNW
    福井:Fukui:RJNF
    山梨:Yamanashi 甲府:Kofu 富士山:Fuji:富士:Fujisan
    長野:Nagano:信州 松本:Matsumoto:RJAF:MMJ 軽井沢:Karuizawa
    岐阜:Gifu:RJNG 高山:Takayama
    静岡:Shizuoka:RJNS:FSZ 浜松:Hamamatsu 伊豆:Izu 駿河:Suruga
    愛知:Aichi 名古屋:Nagoya:+RJGG 中部:Chubu:RJGG:NGO:セントレア:Centrair 小牧:Komaki:RJNA:NKM 豊田:Toyota 豊橋:Toyohashi 岡崎:Okazaki 一宮:Ichinomiya
    三重:Mie 四日市:Yokkaichi 伊勢:Ise 津市:Tsu`,
  FBOS: `西日本:West-Japan:Western-Japan:Nishinihon 近畿:Kinki 中国地方:Chugoku 山陰:Sanin 山陽:Sanyo 瀬戸内:Setouchi 四国:Shikoku 九州:Kyushu
    滋賀:Shiga 大津:Otsu 琵琶湖:Biwako
    京都:Kyoto 舞鶴:Maizuru
    大阪:Osaka:+RJBB 関西:Kansai:RJBB:KIX:関空:Kanku 伊丹:Itami:RJOO:ITM:大阪国際空港 八尾:Yao:RJOY 堺:Sakai 豊中:Toyonaka 枚方:Hirakata 吹田:Suita 高槻:Takatsuki
    兵庫:Hyogo 神戸:Kobe:RJBE:UKB 姫路:Himeji 西宮:Nishinomiya 尼崎:Amagasaki 明石:Akashi 但馬:Tajima:RJBT
    奈良:Nara
    和歌山:Wakayama 南紀白浜:Nanki-Shirahama:RJBD:白浜:Shirahama
    鳥取:Tottori:RJOR:TTJ 米子:Yonago:RJOH:YGJ
    島根:Shimane 松江:Matsue 出雲:Izumo:RJOC:IZO 石見:Iwami:RJOW 隠岐:Oki:RJNO
    岡山:Okayama:RJOB:OKJ 倉敷:Kurashiki 岡南:Konan:RJBK
    広島:Hiroshima:RJOA:HIJ 福山:Fukuyama
    山口:Yamaguchi 宇部:Ube:RJDC:UBJ 岩国:Iwakuni:RJOI:IWK 下関:Shimonoseki
    徳島:Tokushima:RJOS:TKS
    香川:Kagawa 高松:Takamatsu:RJOT:TAK
    愛媛:Ehime 松山:Matsuyama:RJOM:MYJ
    高知:Kochi:RJOK:KCZ
    福岡:Fukuoka:RJFF:FUK:博多:Hakata 北九州:Kitakyushu:RJFR:KKJ 久留米:Kurume
    佐賀:Saga:RJFS:HSG
    長崎:Nagasaki:RJFU:NGS 佐世保:Sasebo 対馬:Tsushima:RJDT 壱岐:Iki:RJDB 五島:Goto:RJFE:福江:Fukue
    熊本:Kumamoto:RJFT:KMJ 天草:Amakusa:RJDA 阿蘇:Aso
    大分:Oita:RJFO:OIT 別府:Beppu
    宮崎:Miyazaki:RJFM:KMI
    鹿児島:Kagoshima:RJFK:KOJ 種子島:Tanegashima:RJFG 屋久島:Yakushima:RJFC`,
  FBKG: `奄美:Amami:RJKA:ASJ:奄美大島:Amami-Oshima 徳之島:Tokunoshima:RJKN 喜界:Kikai:RJKI 沖永良部:Okinoerabu:RJKB 与論:Yoron:RORY`,
  FBOK: `沖縄:Okinawa:+ROAH:琉球:Ryukyu:南西諸島 那覇:Naha:ROAH:OKA 嘉手納:Kadena:RODN 石垣:Ishigaki:ROIG:ISG 宮古島:Miyakojima:ROMY:MMY:宮古:Miyako
      下地島:Shimojishima:RORS 久米島:Kumejima:ROKJ 与那国:Yonaguni:ROYN 多良間:Tarama:RORT 南大東:Minamidaito:ROMD 北大東:Kitadaito:RORK 八重山:Yaeyama 先島:Sakishima`,
}

export interface KnownPlace {
  names: Bilingual
  words: string[]
  aerodromes: string[]
  prefecture: Bilingual
  area: Bilingual
  areaCode: string
}

const wordsOf = (entry: string): string[] => entry.replaceAll('-', ' ').split(':')
function namesOf(entries: string): Bilingual {
  const [japanese = '', english = ''] = wordsOf(entries.split(/\s/)[0] ?? '')
  return both(english, japanese)
}

export const PLACES: KnownPlace[] = Object.entries(AREAS).flatMap(([areaCode, text]) =>
  // A deeper indent continues the line above.
  text.split(/\n {4}(?! )/).flatMap((line) =>
    line.split(/\s+/).map((entry) => ({
      names: namesOf(entry),
      words: wordsOf(entry).filter((word) => !word.startsWith('+')),
      aerodromes: entry.match(/R[JO][A-Z]{2}/g) ?? [],
      prefecture: namesOf(line),
      area: namesOf(text),
      areaCode,
    })),
  ),
)

const PREFECTURE_OF = new Map(PLACES.map(({ names, prefecture }) => [names.ja, prefecture.ja]))

const within = (place: Bilingual, wider: Bilingual): Bilingual =>
  place.ja === wider.ja ? place : both(`${place.en}, in ${wider.en}`, `${place.ja}（${wider.ja}）`)

/** From the place's own aerodrome out to the charts of all Japan. */
export function meaningsOf({ names, aerodromes, prefecture, area, areaCode }: KnownPlace): Meaning[] {
  function own({ id, place }: ChartDef): number {
    if (place?.kind === 'route') return place.names.ja.includes(names.ja) ? 0.6 : 0
    if (place?.kind !== 'aerodrome') return id === 'ashfall-sakurajima' && names.en === 'Kagoshima' ? 0.6 : 0
    const rank = aerodromes.indexOf(place.id.toUpperCase())
    return rank < 0 ? 0 : 1 - rank / 200
  }
  function inPrefecture({ place }: ChartDef): number {
    if (!place || place.kind === 'region' || PREFECTURE_OF.get(place.names.ja) !== prefecture.ja) return 0
    return place.kind === 'prefecture' ? 0.92 : 0.8
  }
  return [
    { label: names, weigh: own },
    { label: within(names, prefecture), weigh: inPrefecture },
    { label: within(names, area), weigh: ({ code }) => (code?.startsWith(areaCode) ? 0.85 : 0) },
    {
      label: both(`Covers ${names.en}`, `${names.ja}を含む範囲`),
      isBackdrop: true,
      weigh: ({ place }) => (place ? 0 : 0.3),
    },
  ]
}
