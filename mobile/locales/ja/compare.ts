import type { compare as english } from '../en/compare'

export const compare: typeof english = {
  title: '比較',
  earlier: '過去の図',
  earlierTime: '比べる時刻',
  divider: 'スライド比較',
  noEarlier: '提供元の一覧に、これより前の図はありません。',
  misfit: '2枚は図の様式が異なり地図の位置が合わないため、スライド比較はできません。',
  notOffered: 'この図には過去の時刻がありません。比較できるのは実況天気図と波浪実況図です。',
}
