/**
 * Japan's places, under the code of their low-level SIGWX region. The first line of a region names it.
 *
 * A line is a kind, the Japanese name, the English name with hyphens for spaces, and the reading. An `area` is a region
 * or a prefecture, and holds the indented lines under it; a `part` is a district. Every other kind goes on with an id,
 * a latitude and a longitude. Other names follow, an airport's codes first; `+RJTT` is an airport that serves the place.
 *
 * Users store the ids, so they never change. Positions are from GeoNames (CC BY 4.0), OurAirports and OpenFlights, or
 * were checked against the bounds of Japan's municipalities, which the Japan Meteorological Agency publishes.
 */
export const PLACE_TABLE = {
  FBSP: `
area 北海道 Hokkaido ほっかいどう
  part 道央 Central-Hokkaido どうおう
  part 道東 Eastern-Hokkaido どうとう
  part 道北 Northern-Hokkaido どうほく
  part 道南 Southern-Hokkaido どうなん
  city 札幌 Sapporo さっぽろ sapporo 43.07 141.35 +RJCC
  city 函館 Hakodate はこだて hakodate 41.78 140.74
  city 旭川 Asahikawa あさひかわ asahikawa 43.77 142.36
  city 釧路 Kushiro くしろ kushiro 42.98 144.37
  city 帯広 Obihiro おびひろ obihiro 42.92 143.20 十勝 Tokachi
  city 稚内 Wakkanai わっかない wakkanai 45.41 141.67
  city 紋別 Monbetsu もんべつ monbetsu 44.35 143.35
  city 小樽 Otaru おたる otaru 43.19 141.00
  city 苫小牧 Tomakomai とまこまい tomakomai 42.64 141.60
  city 網走 Abashiri あばしり abashiri 44.02 144.27
  city 根室 Nemuro ねむろ nemuro 43.32 145.57
  city 北見 Kitami きたみ kitami 43.80 143.89
  city 室蘭 Muroran むろらん muroran 42.32 140.99
  airport 新千歳 New-Chitose しんちとせ rjcc 42.78 141.69 RJCC CTS 千歳 Chitose Shinchitose
  airport 丘珠 Okadama おかだま rjco 43.12 141.38 RJCO OKD
  airport 函館 Hakodate はこだて rjch 41.77 140.82 RJCH HKD
  airport 旭川 Asahikawa あさひかわ rjec 43.67 142.45 RJEC AKJ
  airport 釧路 Kushiro くしろ rjck 43.04 144.19 RJCK KUH
  airport 帯広 Obihiro おびひろ rjcb 42.73 143.22 RJCB OBO
  airport 女満別 Memanbetsu めまんべつ rjcm 43.88 144.16 RJCM MMB
  airport 稚内 Wakkanai わっかない rjcw 45.40 141.80 RJCW WKJ
  airport 紋別 Monbetsu もんべつ rjeb 44.30 143.40 RJEB MBE
  airport 中標津 Nakashibetsu なかしべつ rjcn 43.58 144.96 RJCN SHB
  airport 利尻 Rishiri りしり rjer 45.24 141.19 RJER RIS
  airport 奥尻 Okushiri おくしり rjeo 42.07 139.43 RJEO OIR
  port 小樽 Otaru おたる port-otaru 43.20 141.01
  port 苫小牧 Tomakomai とまこまい port-tomakomai 42.63 141.63
  port 函館 Hakodate はこだて port-hakodate 41.79 140.71
  port 釧路 Kushiro くしろ port-kushiro 42.98 144.36
  port 稚内 Wakkanai わっかない port-wakkanai 45.41 141.69
  mountain 大雪山 Daisetsu たいせつざん mt-daisetsu 43.66 142.85 旭岳 Asahidake Daisetsuzan だいせつざん
  mountain 利尻山 Rishiri りしりざん mt-rishiri 45.18 141.24
  mountain 羅臼岳 Rausu らうすだけ mt-rausu 44.08 145.12 知床 Shiretoko
  mountain 十勝岳 Tokachi とかちだけ mt-tokachi 43.42 142.69
  mountain トムラウシ山 Tomuraushi とむらうしやま mt-tomuraushi 43.53 142.85 トムラウシ
  mountain 羊蹄山 Yotei ようていざん mt-yotei 42.83 140.81
  resort ニセコ Niseko にせこ niseko 42.86 140.68 倶知安 Kutchan ひらふ Hirafu
  resort ルスツ Rusutsu るすつ rusutsu 42.75 140.90 留寿都
  resort 富良野 Furano ふらの furano 43.33 142.35
  resort トマム Tomamu とまむ tomamu 43.06 142.63
  resort キロロ Kiroro きろろ kiroro 43.08 140.99`,
  FBSN: `
area 東北 Tohoku とうほく
  part 三陸 Sanriku さんりく
area 青森 Aomori あおもり
  city 青森 Aomori あおもり aomori 40.82 140.73
  city 八戸 Hachinohe はちのへ hachinohe 40.50 141.50
  city 弘前 Hirosaki ひろさき hirosaki 40.59 140.47
  airport 青森 Aomori あおもり rjsa 40.73 140.69 RJSA AOJ
  airport 三沢 Misawa みさわ rjsm 40.70 141.37 RJSM MSJ
  port 八戸 Hachinohe はちのへ port-hachinohe 40.54 141.53
  mountain 八甲田山 Hakkoda はっこうださん mt-hakkoda 40.66 140.88 八甲田
  mountain 岩木山 Iwaki いわきさん mt-iwaki 40.66 140.30
area 岩手 Iwate いわて
  city 盛岡 Morioka もりおか morioka 39.70 141.15
  airport 花巻 Hanamaki はなまき rjsi 39.43 141.13 RJSI HNA
  mountain 岩手山 Iwate いわてさん mt-iwate 39.85 141.00
  mountain 八幡平 Hachimantai はちまんたい mt-hachimantai 39.96 140.85
  resort 安比高原 Appi-Kogen あっぴこうげん appi-kogen 40.00 140.97 安比 Appi
area 宮城 Miyagi みやぎ
  city 仙台 Sendai せんだい sendai 38.27 140.87
  city 石巻 Ishinomaki いしのまき ishinomaki 38.42 141.30
  city 松島 Matsushima まつしま matsushima 38.38 141.07
  airport 仙台 Sendai せんだい rjss 38.14 140.92 RJSS SDJ
  port 仙台 Sendai せんだい port-sendai 38.27 141.02
  port 気仙沼 Kesennuma けせんぬま port-kesennuma 38.90 141.58
area 秋田 Akita あきた
  city 秋田 Akita あきた akita 39.72 140.12
  airport 秋田 Akita あきた rjsk 39.62 140.22 RJSK AXT
  airport 大館能代 Odate-Noshiro おおだてのしろ rjsr 40.19 140.37 RJSR ONJ 大館 能代
  port 秋田 Akita あきた port-akita 39.76 140.05
area 山形 Yamagata やまがた
  city 山形 Yamagata やまがた yamagata 38.23 140.37
  city 酒田 Sakata さかた sakata 38.92 139.85
  city 鶴岡 Tsuruoka つるおか tsuruoka 38.72 139.82
  airport 山形 Yamagata やまがた rjsc 38.41 140.37 RJSC GAJ
  airport 庄内 Shonai しょうない rjsy 38.81 139.79 RJSY SYO
  mountain 鳥海山 Chokai ちょうかいさん mt-chokai 39.10 140.05
  mountain 月山 Gassan がっさん mt-gassan 38.55 140.03
  mountain 蔵王山 Zao ざおうさん mt-zao 38.14 140.44 蔵王 ざおう 蔵王温泉
area 福島 Fukushima ふくしま
  part 会津 Aizu あいづ
  city 福島 Fukushima ふくしま fukushima 37.75 140.47
  city 郡山 Koriyama こおりやま koriyama 37.40 140.38
  city いわき Iwaki いわき iwaki 37.05 140.88
  airport 福島 Fukushima ふくしま rjsf 37.23 140.43 RJSF FKS
  port 小名浜 Onahama おなはま port-onahama 36.94 140.90
  mountain 磐梯山 Bandai ばんだいさん mt-bandai 37.60 140.07 磐梯
  mountain 安達太良山 Adatara あだたらやま mt-adatara 37.62 140.29`,
  FBTK: `
area 東日本 East-Japan ひがしにほん Eastern-Japan Higashinihon
  part 関東 Kanto かんとう 首都圏 関東甲信
  part 甲信 Koshin こうしん 甲信越
  part 東海 Tokai とうかい
  part 中部 Chubu ちゅうぶ
  part 北陸 Hokuriku ほくりく
area 茨城 Ibaraki いばらき
  city 水戸 Mito みと mito 36.35 140.45
  city つくば Tsukuba つくば tsukuba 36.08 140.08
  airport 茨城 Ibaraki いばらき rjah 36.18 140.41 RJAH IBR 百里
  port 大洗 Oarai おおあらい port-oarai 36.31 140.57
  mountain 筑波山 Tsukuba つくばさん mt-tsukuba 36.23 140.11
area 栃木 Tochigi とちぎ
  city 宇都宮 Utsunomiya うつのみや utsunomiya 36.57 139.88
  city 日光 Nikko にっこう nikko 36.75 139.62
  mountain 那須岳 Nasu なすだけ mt-nasu 37.12 139.96 那須
  mountain 男体山 Nantai なんたいさん mt-nantai 36.77 139.49
area 群馬 Gunma ぐんま
  city 前橋 Maebashi まえばし maebashi 36.40 139.08
  city 高崎 Takasaki たかさき takasaki 36.33 139.02
  mountain 谷川岳 Tanigawa たにがわだけ mt-tanigawa 36.84 138.93
  mountain 赤城山 Akagi あかぎやま mt-akagi 36.56 139.19
  resort 草津温泉 Kusatsu-Onsen くさつおんせん kusatsu-onsen 36.62 138.60 草津 Kusatsu
  resort 尾瀬 Oze おぜ oze 36.93 139.23
area 埼玉 Saitama さいたま
  city さいたま Saitama さいたま saitama 35.91 139.66
  city 川越 Kawagoe かわごえ kawagoe 35.91 139.49
  city 川口 Kawaguchi かわぐち kawaguchi 35.81 139.71
  city 越谷 Koshigaya こしがや koshigaya 35.89 139.79
  city 熊谷 Kumagaya くまがや kumagaya 36.13 139.39
  city 所沢 Tokorozawa ところざわ tokorozawa 35.80 139.47
  city 入間 Iruma いるま iruma 35.84 139.39
area 千葉 Chiba ちば 房総 Boso
  city 千葉 Chiba ちば chiba 35.60 140.12
  city 船橋 Funabashi ふなばし funabashi 35.69 139.98
  city 柏 Kashiwa かしわ kashiwa 35.86 139.98
  city 松戸 Matsudo まつど matsudo 35.78 139.90
  city 市川 Ichikawa いちかわ ichikawa 35.72 139.93
  city 館山 Tateyama たてやま tateyama 34.98 139.87
  airport 成田 Narita なりた rjaa 35.76 140.39 RJAA NRT
  port 千葉 Chiba ちば port-chiba 35.59 140.09
  port 銚子 Choshi ちょうし port-choshi 35.74 140.85
area 東京 Tokyo とうきょう
  city 東京 Tokyo とうきょう tokyo 35.69 139.69 +RJTT +RJAA
  city 八王子 Hachioji はちおうじ hachioji 35.66 139.32
  city 町田 Machida まちだ machida 35.54 139.45
  airport 羽田 Haneda はねだ rjtt 35.55 139.78 RJTT HND 東京国際空港
  airfield 調布 Chofu ちょうふ rjtf 35.67 139.53 RJTF
  airfield 横田 Yokota よこた rjty 35.75 139.35 RJTY
  airport 大島 Oshima おおしま rjto 34.78 139.36 RJTO OIM 伊豆大島 Izu-Oshima
  airport 八丈島 Hachijojima はちじょうじま rjth 33.12 139.79 RJTH HAC
  airport 三宅島 Miyakejima みやけじま rjtq 34.07 139.56 RJTQ MYE
  airport 新島 Niijima にいじま rjan 34.37 139.27 RJAN
  airport 神津島 Kozushima こうづしま rjaz 34.19 139.13 RJAZ
  port 東京 Tokyo とうきょう port-tokyo 35.62 139.78
  mountain 高尾山 Takao たかおさん mt-takao 35.63 139.24
  mountain 雲取山 Kumotori くもとりやま mt-kumotori 35.86 138.94
area 神奈川 Kanagawa かながわ
  part 湘南 Shonan しょうなん
  city 横浜 Yokohama よこはま yokohama 35.43 139.65
  city 川崎 Kawasaki かわさき kawasaki 35.52 139.72
  city 相模原 Sagamihara さがみはら sagamihara 35.57 139.37 相模 Sagami
  city 横須賀 Yokosuka よこすか yokosuka 35.28 139.67
  city 藤沢 Fujisawa ふじさわ fujisawa 35.35 139.48
  airfield 厚木 Atsugi あつぎ rjta 35.45 139.45 RJTA
  port 横浜 Yokohama よこはま port-yokohama 35.45 139.66
  port 三崎 Misaki みさき port-misaki 35.14 139.62
  mountain 丹沢山 Tanzawa たんざわさん mt-tanzawa 35.47 139.16 丹沢
  resort 箱根 Hakone はこね hakone 35.23 139.03
area 新潟 Niigata にいがた
  city 新潟 Niigata にいがた niigata 37.92 139.04
  city 長岡 Nagaoka ながおか nagaoka 37.45 138.85
  airport 新潟 Niigata にいがた rjsn 37.96 139.12 RJSN KIJ
  airport 佐渡 Sado さど rjsd 38.06 138.41 RJSD
  port 新潟 Niigata にいがた port-niigata 37.94 139.07
  mountain 妙高山 Myoko みょうこうさん mt-myoko 36.89 138.11 妙高 妙高高原
  resort 苗場 Naeba なえば naeba 36.79 138.78
  resort 越後湯沢 Echigo-Yuzawa えちごゆざわ echigo-yuzawa 36.94 138.81 湯沢 Yuzawa
area 富山 Toyama とやま
  city 富山 Toyama とやま toyama 36.70 137.22
  airport 富山 Toyama とやま rjnt 36.65 137.19 RJNT TOY
  port 伏木 Fushiki ふしき port-fushiki 36.79 137.06
  mountain 立山 Tateyama たてやま mt-tateyama 36.58 137.62 室堂 Murodo
  mountain 剱岳 Tsurugidake つるぎだけ mt-tsurugidake 36.62 137.62 剣岳
area 石川 Ishikawa いしかわ
  city 金沢 Kanazawa かなざわ kanazawa 36.60 136.62
  airport 小松 Komatsu こまつ rjnk 36.39 136.41 RJNK KMQ
  airport 能登 Noto のと rjnw 37.29 136.96 RJNW NTQ
  port 金沢 Kanazawa かなざわ port-kanazawa 36.62 136.61
  mountain 白山 Hakusan はくさん mt-hakusan 36.16 136.77
area 福井 Fukui ふくい
  city 福井 Fukui ふくい fukui 36.06 136.22
  airport 福井 Fukui ふくい rjnf 36.14 136.22 RJNF
  port 敦賀 Tsuruga つるが port-tsuruga 35.66 136.07
area 山梨 Yamanashi やまなし
  city 甲府 Kofu こうふ kofu 35.67 138.57
  mountain 富士山 Fuji ふじさん mt-fuji 35.36 138.73 富士
  mountain 北岳 Kitadake きただけ mt-kitadake 35.67 138.24 南アルプス Southern-Alps Minami-Alps
  mountain 甲斐駒ヶ岳 Kaikoma かいこまがたけ mt-kaikoma 35.76 138.24 甲斐駒
area 長野 Nagano ながの 信州
  city 長野 Nagano ながの nagano 36.65 138.18
  city 松本 Matsumoto まつもと matsumoto 36.24 137.97
  airport 松本 Matsumoto まつもと rjaf 36.17 137.92 RJAF MMJ
  mountain 槍ヶ岳 Yari やりがたけ mt-yari 36.34 137.65 北アルプス Northern-Alps Japan-Alps Kita-Alps 日本アルプス
  mountain 穂高岳 Hotaka ほたかだけ mt-hotaka 36.29 137.65 穂高 奥穂高岳
  mountain 白馬岳 Shirouma しろうまだけ mt-shirouma 36.76 137.76
  mountain 乗鞍岳 Norikura のりくらだけ mt-norikura 36.11 137.55 乗鞍
  mountain 御嶽山 Ontake おんたけさん mt-ontake 35.89 137.48
  mountain 木曽駒ヶ岳 Kisokoma きそこまがたけ mt-kisokoma 35.79 137.80 中央アルプス Central-Alps
  mountain 八ヶ岳 Yatsugatake やつがたけ mt-yatsugatake 35.97 138.37
  mountain 浅間山 Asama あさまやま mt-asama 36.41 138.52
  resort 白馬 Hakuba はくば hakuba 36.70 137.84 八方尾根 Happo
  resort 志賀高原 Shiga-Kogen しがこうげん shiga-kogen 36.72 138.51
  resort 野沢温泉 Nozawa-Onsen のざわおんせん nozawa-onsen 36.92 138.45 野沢 Nozawa
  resort 上高地 Kamikochi かみこうち kamikochi 36.25 137.64
  resort 軽井沢 Karuizawa かるいざわ karuizawa 36.35 138.60
area 岐阜 Gifu ぎふ
  city 岐阜 Gifu ぎふ gifu 35.42 136.76
  city 高山 Takayama たかやま takayama 36.13 137.25
  airfield 岐阜 Gifu ぎふ rjng 35.39 136.87 RJNG
area 静岡 Shizuoka しずおか
  part 伊豆 Izu いず
  part 駿河 Suruga するが
  city 静岡 Shizuoka しずおか shizuoka 34.98 138.38
  city 浜松 Hamamatsu はままつ hamamatsu 34.70 137.73
  airport 静岡 Shizuoka しずおか rjns 34.80 138.19 RJNS FSZ
  port 清水 Shimizu しみず port-shimizu 35.02 138.50
  port 下田 Shimoda しもだ port-shimoda 34.67 138.95
area 愛知 Aichi あいち
  city 名古屋 Nagoya なごや nagoya 35.18 136.91 +RJGG
  city 豊田 Toyota とよた toyota 35.08 137.15
  city 豊橋 Toyohashi とよはし toyohashi 34.77 137.38
  city 岡崎 Okazaki おかざき okazaki 34.95 137.17
  city 一宮 Ichinomiya いちのみや ichinomiya 35.30 136.80
  airport 中部 Chubu ちゅうぶ rjgg 34.86 136.80 RJGG NGO セントレア Centrair
  airport 小牧 Komaki こまき rjna 35.26 136.92 RJNA NKM
  port 名古屋 Nagoya なごや port-nagoya 35.05 136.85
area 三重 Mie みえ
  city 津市 Tsu つし tsu 34.73 136.52
  city 四日市 Yokkaichi よっかいち yokkaichi 34.97 136.62
  city 伊勢 Ise いせ ise 34.48 136.70
  port 四日市 Yokkaichi よっかいち port-yokkaichi 34.96 136.65`,
  FBOS: `
area 西日本 West-Japan にしにほん Western-Japan Nishinihon
  part 関西 Kansai かんさい
  part 近畿 Kinki きんき
  part 中国地方 Chugoku ちゅうごくちほう
  part 山陰 Sanin さんいん
  part 山陽 Sanyo さんよう
  part 瀬戸内 Setouchi せとうち
  part 四国 Shikoku しこく
  part 九州 Kyushu きゅうしゅう
area 滋賀 Shiga しが
  part 琵琶湖 Biwako びわこ
  city 大津 Otsu おおつ otsu 35.00 135.87
  mountain 伊吹山 Ibuki いぶきやま mt-ibuki 35.42 136.41
area 京都 Kyoto きょうと
  city 京都 Kyoto きょうと kyoto 35.02 135.75
  port 舞鶴 Maizuru まいづる port-maizuru 35.48 135.39
area 大阪 Osaka おおさか
  city 大阪 Osaka おおさか osaka 34.69 135.50 +RJBB
  city 堺 Sakai さかい sakai 34.58 135.47
  city 豊中 Toyonaka とよなか toyonaka 34.78 135.47
  city 枚方 Hirakata ひらかた hirakata 34.81 135.65
  city 吹田 Suita すいた suita 34.76 135.52
  city 高槻 Takatsuki たかつき takatsuki 34.85 135.62
  airport 関西 Kansai かんさい rjbb 34.43 135.24 RJBB KIX 関空 Kanku
  airport 伊丹 Itami いたみ rjoo 34.79 135.44 RJOO ITM 大阪国際空港
  airport 八尾 Yao やお rjoy 34.60 135.60 RJOY
  port 大阪 Osaka おおさか port-osaka 34.65 135.42
area 兵庫 Hyogo ひょうご
  city 神戸 Kobe こうべ kobe 34.69 135.18
  city 姫路 Himeji ひめじ himeji 34.82 134.70
  city 西宮 Nishinomiya にしのみや nishinomiya 34.74 135.34
  city 尼崎 Amagasaki あまがさき amagasaki 34.72 135.42
  city 明石 Akashi あかし akashi 34.66 135.01
  airport 神戸 Kobe こうべ rjbe 34.63 135.22 RJBE UKB
  airport 但馬 Tajima たじま rjbt 35.51 134.79 RJBT TJH
  port 神戸 Kobe こうべ port-kobe 34.68 135.20
  mountain 六甲山 Rokko ろっこうさん mt-rokko 34.78 135.26
area 奈良 Nara なら
  city 奈良 Nara なら nara 34.69 135.80
  mountain 大台ヶ原山 Odaigahara おおだいがはらやま mt-odaigahara 34.19 136.11 大台ヶ原
area 和歌山 Wakayama わかやま
  city 和歌山 Wakayama わかやま wakayama 34.23 135.17
  airport 南紀白浜 Nanki-Shirahama なんきしらはま rjbd 33.66 135.36 RJBD SHM 白浜 Shirahama
  port 串本 Kushimoto くしもと port-kushimoto 33.47 135.78
area 鳥取 Tottori とっとり
  city 鳥取 Tottori とっとり tottori 35.50 134.23
  airport 鳥取 Tottori とっとり rjor 35.53 134.17 RJOR TTJ
  airport 米子 Yonago よなご rjoh 35.49 133.24 RJOH YGJ
  mountain 大山 Daisen だいせん mt-daisen 35.37 133.55
area 島根 Shimane しまね
  city 松江 Matsue まつえ matsue 35.48 133.05
  airport 出雲 Izumo いずも rjoc 35.41 132.89 RJOC IZO
  airport 石見 Iwami いわみ rjow 34.68 131.79 RJOW IWJ
  airport 隠岐 Oki おき rjno 36.18 133.32 RJNO OKI
  port 浜田 Hamada はまだ port-hamada 34.89 132.05
area 岡山 Okayama おかやま
  city 岡山 Okayama おかやま okayama 34.65 133.93
  city 倉敷 Kurashiki くらしき kurashiki 34.58 133.77
  airport 岡山 Okayama おかやま rjob 34.76 133.85 RJOB OKJ
  airfield 岡南 Konan こうなん rjbk 34.59 133.93 RJBK
  port 水島 Mizushima みずしま port-mizushima 34.51 133.74
area 広島 Hiroshima ひろしま
  city 広島 Hiroshima ひろしま hiroshima 34.40 132.45
  city 福山 Fukuyama ふくやま fukuyama 34.48 133.37
  airport 広島 Hiroshima ひろしま rjoa 34.44 132.92 RJOA HIJ
  port 広島 Hiroshima ひろしま port-hiroshima 34.35 132.46
area 山口 Yamaguchi やまぐち
  city 山口 Yamaguchi やまぐち yamaguchi 34.18 131.47
  city 下関 Shimonoseki しものせき shimonoseki 33.95 130.95
  airport 山口宇部 Yamaguchi-Ube やまぐちうべ rjdc 33.93 131.28 RJDC UBJ 宇部 Ube
  airport 岩国 Iwakuni いわくに rjoi 34.15 132.25 RJOI IWK
  port 下関 Shimonoseki しものせき port-shimonoseki 33.95 130.93
area 徳島 Tokushima とくしま
  city 徳島 Tokushima とくしま tokushima 34.07 134.57
  airport 徳島 Tokushima とくしま rjos 34.13 134.61 RJOS TKS
  mountain 剣山 Tsurugisan つるぎさん mt-tsurugisan 33.85 134.09
area 香川 Kagawa かがわ
  city 高松 Takamatsu たかまつ takamatsu 34.33 134.05
  airport 高松 Takamatsu たかまつ rjot 34.21 134.02 RJOT TAK
  port 高松 Takamatsu たかまつ port-takamatsu 34.35 134.05
area 愛媛 Ehime えひめ
  city 松山 Matsuyama まつやま matsuyama 33.84 132.77
  airport 松山 Matsuyama まつやま rjom 33.83 132.70 RJOM MYJ
  port 松山 Matsuyama まつやま port-matsuyama 33.86 132.71
  mountain 石鎚山 Ishizuchi いしづちさん mt-ishizuchi 33.77 133.11
area 高知 Kochi こうち
  city 高知 Kochi こうち kochi 33.55 133.53
  airport 高知 Kochi こうち rjok 33.55 133.67 RJOK KCZ
  port 高知 Kochi こうち port-kochi 33.53 133.56
area 福岡 Fukuoka ふくおか
  city 福岡 Fukuoka ふくおか fukuoka 33.60 130.42
  city 北九州 Kitakyushu きたきゅうしゅう kitakyushu 33.88 130.88
  city 久留米 Kurume くるめ kurume 33.32 130.52
  airport 福岡 Fukuoka ふくおか rjff 33.59 130.45 RJFF FUK
  airport 北九州 Kitakyushu きたきゅうしゅう rjfr 33.85 131.04 RJFR KKJ
  port 博多 Hakata はかた port-hakata 33.61 130.40 +RJFF
  port 門司 Moji もじ port-moji 33.95 130.96
area 佐賀 Saga さが
  city 佐賀 Saga さが saga 33.23 130.30
  airport 佐賀 Saga さが rjfs 33.15 130.30 RJFS HSG
area 長崎 Nagasaki ながさき
  city 長崎 Nagasaki ながさき nagasaki 32.75 129.88
  city 佐世保 Sasebo させぼ sasebo 33.17 129.73
  airport 長崎 Nagasaki ながさき rjfu 32.92 129.91 RJFU NGS
  airport 対馬 Tsushima つしま rjdt 34.28 129.33 RJDT TSJ
  airport 壱岐 Iki いき rjdb 33.75 129.79 RJDB IKI
  airport 福江 Fukue ふくえ rjfe 32.67 128.83 RJFE FUJ 五島 Goto
  port 長崎 Nagasaki ながさき port-nagasaki 32.74 129.87
  mountain 雲仙岳 Unzen うんぜんだけ mt-unzen 32.76 130.30 雲仙
area 熊本 Kumamoto くまもと
  city 熊本 Kumamoto くまもと kumamoto 32.81 130.69
  airport 熊本 Kumamoto くまもと rjft 32.84 130.85 RJFT KMJ
  airfield 天草 Amakusa あまくさ rjda 32.48 130.16 RJDA AXJ
  mountain 阿蘇山 Aso あそさん mt-aso 32.88 131.10 阿蘇
area 大分 Oita おおいた
  city 大分 Oita おおいた oita 33.23 131.60
  city 別府 Beppu べっぷ beppu 33.28 131.50
  airport 大分 Oita おおいた rjfo 33.48 131.74 RJFO OIT
  port 大分 Oita おおいた port-oita 33.25 131.59
  mountain 九重山 Kuju くじゅうさん mt-kuju 33.09 131.25 くじゅう 久住山
area 宮崎 Miyazaki みやざき
  city 宮崎 Miyazaki みやざき miyazaki 31.92 131.42
  airport 宮崎 Miyazaki みやざき rjfm 31.88 131.45 RJFM KMI
  port 宮崎 Miyazaki みやざき port-miyazaki 31.91 131.46
area 鹿児島 Kagoshima かごしま
  city 鹿児島 Kagoshima かごしま kagoshima 31.57 130.55
  airport 鹿児島 Kagoshima かごしま rjfk 31.80 130.72 RJFK KOJ
  airport 種子島 Tanegashima たねがしま rjfg 30.61 130.99 RJFG TNE
  airport 屋久島 Yakushima やくしま rjfc 30.39 130.66 RJFC KUM
  port 鹿児島 Kagoshima かごしま port-kagoshima 31.59 130.57
  port 志布志 Shibushi しぶし port-shibushi 31.47 131.10
  mountain 霧島山 Kirishima きりしまやま mt-kirishima 31.93 130.86 霧島
  mountain 桜島 Sakurajima さくらじま mt-sakurajima 31.59 130.66
  mountain 宮之浦岳 Miyanoura みやのうらだけ mt-miyanoura 30.34 130.50`,
  FBKG: `
area 奄美 Amami あまみ 奄美大島 Amami-Oshima
  airport 奄美 Amami あまみ rjka 28.43 129.71 RJKA ASJ
  airport 徳之島 Tokunoshima とくのしま rjkn 27.84 128.88 RJKN TKN
  airport 喜界 Kikai きかい rjki 28.32 129.93 RJKI KKX
  airport 沖永良部 Okinoerabu おきのえらぶ rjkb 27.43 128.70 RJKB OKE
  airport 与論 Yoron よろん rory 27.04 128.40 RORY RNJ
  port 名瀬 Naze なぜ port-naze 28.39 129.50`,
  FBOK: `
area 沖縄 Okinawa おきなわ +ROAH 琉球 Ryukyu 南西諸島
  part 八重山 Yaeyama やえやま
  part 先島 Sakishima さきしま
  city 那覇 Naha なは naha 26.22 127.68
  city 石垣 Ishigaki いしがき ishigaki 24.34 124.16
  city 名護 Nago なご nago 26.62 127.99
  airport 那覇 Naha なは roah 26.20 127.65 ROAH OKA
  airfield 嘉手納 Kadena かでな rodn 26.35 127.77 RODN
  airport 石垣 Ishigaki いしがき roig 24.40 124.25 ROIG ISG
  airport 宮古 Miyako みやこ romy 24.78 125.29 ROMY MMY 宮古島 Miyakojima
  airport 下地島 Shimojishima しもじしま rors 24.83 125.14 RORS SHI
  airport 久米島 Kumejima くめじま rokj 26.36 126.71 ROKJ UEO
  airport 与那国 Yonaguni よなぐに royn 24.47 122.98 ROYN OGN
  airport 多良間 Tarama たらま rort 24.65 124.68 RORT TRA
  airport 南大東 Minamidaito みなみだいとう romd 25.85 131.26 ROMD MMD
  airport 北大東 Kitadaito きただいとう rork 25.94 131.33 RORK KTD
  port 那覇 Naha なは port-naha 26.22 127.67
  port 石垣 Ishigaki いしがき port-ishigaki 24.34 124.15
`,
}
