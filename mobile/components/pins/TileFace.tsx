// What a tile looks like: the picture with its corner badges, and the caption under it.
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space, typeScale, type Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import type { TileState } from '@/lib/pins/tileState'
import type { Tile } from '@/lib/pins/useTile'
import { nextWords, timeLines } from '@/lib/pins/wording'

const LOOKS: Record<TileState, { tone: Tone; icon?: IconName }> = {
  current: { tone: 'good' },
  checking: { tone: 'quiet', icon: 'sync' },
  due: { tone: 'warning', icon: 'time' },
  late: { tone: 'danger', icon: 'warning' },
  offlineCopy: { tone: 'warning', icon: 'cloud-offline' },
  neverFetched: { tone: 'danger', icon: 'cloud-offline' },
  locked: { tone: 'quiet', icon: 'lock-closed' },
  mapPage: { tone: 'quiet', icon: 'globe-outline' },
  retired: { tone: 'danger', icon: 'close-circle' },
}

interface Props extends Tile {
  chartId: string
  /** Room is kept for this many, so that the tiles are of one height and none shifts as its times arrive. */
  detailLines: number
}

export const TileFace = memo(function TileFace({ chartId, detailLines, ...tile }: Props): ReactNode {
  const words = useWords()
  const { t, language } = words
  const { chart, preview, state, isNew, isSaved } = tile
  const look = LOOKS[state]
  const [issued, ...otherTimes] = chart && preview ? timeLines(chart, preview.issue, words) : []
  const details = [...otherTimes, nextWords(tile, words)].filter(Boolean).join('\n')
  const isMap = chart && state === 'mapPage'
  return (
    <>
      <View style={[styles.picture, preview && styles.paper]}>
        {preview ? (
          <StoredImage path={preview.localUri} contentFit="cover" />
        ) : state === 'checking' ? (
          <Skeleton style={StyleSheet.absoluteFill} />
        ) : (
          <Icon
            name={isMap ? FAMILY_ICONS[chart.family] : (look.icon ?? 'image')}
            size={36}
            tone={isMap ? 'accent' : 'quiet'}
          />
        )}
        <View style={[styles.badges, styles.top]}>
          {chart?.code && (
            <Text size="caption" face="figures" tone="accent" style={[styles.badge, styles.code]}>
              {chart.code}
            </Text>
          )}
          {isNew && (
            <Text size="caption" face="strong" tone="onAccent" style={[styles.badge, styles.new]}>
              {t('pins.new')}
            </Text>
          )}
        </View>
        <View style={[styles.badges, styles.bottom]}>
          <Pill label={t(`charts.state.${state}`)} {...look} />
          {isSaved && <Pill label={t('pins.saved')} icon="download" tone="good" />}
        </View>
      </View>
      <View style={[styles.caption, { minHeight: CAPTION_HEIGHT + detailLines * typeScale.micro.lineHeight }]}>
        <Text size="small" face="strong" numberOfLines={issued ? 1 : 2}>
          {chart?.shortNames[language] ?? chartId.toUpperCase()}
        </Text>
        {issued && <Text size="caption">{issued}</Text>}
        <Text size="micro" tone="quiet">
          {isMap ? chart.purpose[language] : state === 'retired' ? t('pins.retired') : details}
        </Text>
      </View>
    </>
  )
})

const PADDING = 10
const GAP = 2
const CAPTION_HEIGHT = 2 * PADDING + 2 * GAP + typeScale.small.lineHeight + typeScale.caption.lineHeight

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
  paper: { backgroundColor: colors.paper },
  badges: { position: 'absolute', left: 6, right: 6, flexDirection: 'row', gap: space.xs },
  top: { top: 6, flexWrap: 'wrap' },
  bottom: { bottom: 6, flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.badge, overflow: 'hidden' },
  code: { backgroundColor: colors.screen },
  new: { backgroundColor: colors.accent },
  caption: { padding: PADDING, gap: GAP },
})
