// What a tile looks like: the picture with its corner badges, and the caption under it.
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space, type Tone } from '@/constants/theme'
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

export const TileFace = memo(function TileFace({ chartId, ...tile }: Tile & { chartId: string }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const { chart, preview, state, isNew, isSaved } = tile
  const look = LOOKS[state]
  const [issued, ...otherTimes] = chart && preview ? timeLines(chart, preview.issue, words) : []
  const details = [...otherTimes, nextWords(tile, words)].filter(Boolean).join('\n')
  const code = chart ? chart.code : chartId.toUpperCase()
  return (
    <>
      <View style={[styles.picture, preview && styles.paper]}>
        {preview ? (
          <StoredImage path={preview.localUri} contentFit="cover" contentPosition="top" />
        ) : state === 'checking' ? (
          <Skeleton style={StyleSheet.absoluteFill} />
        ) : (
          <Icon
            name={chart && state === 'mapPage' ? FAMILY_ICONS[chart.family] : (look.icon ?? 'image')}
            size={36}
            tone={state === 'mapPage' ? 'accent' : 'quiet'}
          />
        )}
        {isNew && (
          <Text size="micro" face="strong" tone="onAccent" style={styles.new}>
            {t('pins.new')}
          </Text>
        )}
        <View style={styles.badges}>
          <Pill label={t(`charts.state.${state}`)} {...look} />
          {isSaved && <Pill label={t('pins.saved')} icon="download" tone="good" />}
        </View>
      </View>
      <View style={styles.caption}>
        <Text size="small" face="strong">
          {code && <Text size="small" face="figures" tone="accent">{`${code} `}</Text>}
          {chart?.shortNames[language]}
        </Text>
        {issued && <Text size="caption">{issued}</Text>}
        {details !== '' && (
          <Text size="micro" tone="quiet">
            {details}
          </Text>
        )}
      </View>
    </>
  )
})

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.bar },
  paper: { backgroundColor: colors.paper },
  new: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
  badges: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  caption: { padding: 10, gap: 2 },
})
