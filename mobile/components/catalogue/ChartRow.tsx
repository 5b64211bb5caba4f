// The rows of the list: a chart, which opens, explains and pins, and a series, which opens into its members.
import { formatDay, formatWeekday, type ChartDef, type Series } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View, type PressableStateCallbackType, type StyleProp, type ViewStyle } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { LandTint } from '@/components/viewer/LandTint'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import { briefTimes } from '@/lib/charts/wording'
import { useZone } from '@/lib/charts/zone'
import { useWords } from '@/lib/i18n/language'
import { useChartState } from '@/lib/offline/useChartState'
import { usePinnedIds } from '@/lib/pins/store'
import { useIsLocked } from '@/lib/plan/access'
import { useIsShort } from '@/lib/platform/window'
import { openChart } from '@/lib/shell/navigation'

import { LateButtons, LateDiagram, type ButtonsProps } from './lateParts'

/** The usual; long names and large text make a row higher. */
export const ROW_HEIGHT = 80
const PICTURE = 52

interface FaceProps {
  chart: ChartDef
  /** A stored picture to show in place of the diagram. */
  picture?: ChartImage
  isLocked: boolean
  code: string | null
  title: string
  subtitle: string
  note?: string
  why?: string
  isTyping?: boolean
}

/** The code leads, since the official names begin alike. Nothing is cut short. */
function RowFace({
  chart,
  picture,
  isLocked,
  code,
  title,
  subtitle,
  note,
  why,
  isTyping = false,
}: FaceProps): ReactNode {
  const { t } = useWords()
  const isShort = useIsShort()
  return (
    <>
      <View style={styles.picture}>
        {picture ? (
          <View testID="row-thumbnail" style={styles.thumbnail}>
            <StoredImage path={picture.localUri} contentFit="cover" />
            <LandTint picture={picture} contentFit="cover" isCoarse />
          </View>
        ) : (
          <LateDiagram chart={chart} size={PICTURE} isTyping={isTyping} />
        )}
        {isLocked && (
          <View role="img" aria-label={t('charts.state.locked')} testID="row-lock" style={styles.lock}>
            <Icon name="lock-closed" size={12} tone="text" />
          </View>
        )}
      </View>
      <View style={[styles.words, !isShort && styles.airy]}>
        <View style={isShort && styles.inline}>
          {code && (
            <Text size="caption" face="figures" tone="accent">
              {code}
            </Text>
          )}
          <Text>{unbroken(title)}</Text>
        </View>
        {subtitle !== '' && (
          <Text size="caption" tone="quiet">
            {unbroken(subtitle)}
          </Text>
        )}
        {!!note && <Text size="caption">{note}</Text>}
        {!!why && (
          <Text testID="row-why" size="caption" tone="good">
            {`✓ ${unbroken(why)}`}
          </Text>
        )}
      </View>
    </>
  )
}

const targetStyle = ({ pressed }: PressableStateCallbackType): StyleProp<ViewStyle> =>
  pressed ? [styles.target, styles.pressed] : styles.target

interface ChartProps extends ButtonsProps {
  /** Under its series' row, a member needs only what sets it apart. */
  inSeries: boolean
  validAt?: string
  /** What a search found in it, and the panel that this singles out. */
  why: string
  panel?: number
  isTyping: boolean
}

export const ChartRow = memo(function ChartRow(props: ChartProps): ReactNode {
  const { chart, inSeries, validAt, why, panel, isTyping, isExplained, onExplain } = props
  const words = useWords()
  const { t, language } = words
  const zone = useZone()
  const { status, issue, thumbnail } = useChartState(chart.id)
  const isLocked = status === 'locked'
  const member = inSeries ? chart.member : null
  const validDay = validAt
    ? t('catalogue.validDay', {
        weekday: formatWeekday(validAt, zone, language),
        day: formatDay(validAt, zone, language),
        zone,
      })
    : ''
  const subtitle = member ? validDay : chart.subtitle[language]
  const held = issue && briefTimes(chart, issue, words, zone).issue
  const note = thumbnail?.demo ? `${held} · ${t('charts.demo')}` : held
  return (
    <View style={[styles.row, isExplained && styles.explained]}>
      <Pressable
        role="button"
        testID={`chart-row-${chart.id}`}
        onPress={() => openChart(chart.id, { panel })}
        style={targetStyle}
      >
        <RowFace
          chart={chart}
          picture={thumbnail}
          isLocked={isLocked}
          code={member && chart.code?.includes(' ') ? null : chart.code}
          title={(member?.label ?? chart.shortNames)[language]}
          subtitle={subtitle}
          note={note}
          why={why}
          isTyping={isTyping}
        />
      </Pressable>
      <LateButtons chart={chart} isTyping={isTyping} isExplained={isExplained} onExplain={onExplain} />
    </View>
  )
})

interface SeriesProps {
  series: Series
  members: ChartDef[]
  isOpen: boolean
  onToggle: (seriesId: string) => void
}

export function SeriesRow({ series, members, isOpen, onToggle }: SeriesProps): ReactNode {
  const { t, language } = useWords()
  const [first] = members
  const isLocked = useIsLocked(first?.id ?? '')
  const pinnedIds = usePinnedIds()
  const pinned = members.filter(({ id }) => pinnedIds.includes(id)).length
  const subtitle = [
    t('catalogue.members', { total: members.length }),
    pinned > 0 && t('catalogue.membersPinned', { pinned }),
  ]
    .filter(Boolean)
    .join(' · ')
  const title = series.names[language]
  return (
    first && (
      <Pressable
        role="button"
        aria-expanded={isOpen}
        testID={`series-row-${series.id}`}
        onPress={() => onToggle(series.id)}
        style={targetStyle}
      >
        <RowFace chart={first} isLocked={isLocked} code={series.code} title={title} subtitle={subtitle} />
        <View style={styles.chevron}>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
        </View>
      </Pressable>
    )
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  explained: { backgroundColor: colors.raised },
  target: {
    flex: 1,
    minHeight: PICTURE + space.md,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 10,
    paddingVertical: space.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  picture: { width: PICTURE, height: PICTURE },
  thumbnail: {
    flex: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  lock: {
    position: 'absolute',
    top: -5,
    right: -6,
    padding: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.pressed,
  },
  words: { flex: 1 },
  airy: { paddingVertical: space.xs },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  chevron: { paddingRight: space.md },
})
