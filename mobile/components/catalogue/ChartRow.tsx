// The rows of the list: a chart, which opens, explains and pins, and a series, which opens into its members.
import { chartLabel, formatInZone, formatWeekday, toIso, type ChartDef, type Series } from '@chart-viewer/core'
import type { Match } from '@chart-viewer/core/search'
import type { ReactNode } from 'react'
import { StyleSheet, View, type PressableStateCallbackType, type StyleProp, type ViewStyle } from 'react-native'

import { ChartDiagram } from '@/components/guide/ChartDiagram'
import { PinToggle } from '@/components/pins/PinToggle'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { LandTint } from '@/components/viewer/LandTint'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import { ageWords, briefTimes, useDatedWords } from '@/lib/charts/wording'
import { useZone } from '@/lib/charts/zone'
import { useWords } from '@/lib/i18n/language'
import { useChartState } from '@/lib/offline/useChartState'
import { holds } from '@/lib/pins/sets'
import { nameOf, useIsPinned, usePinnedIds, useSets } from '@/lib/pins/store'
import { useIsLocked } from '@/lib/plan/access'
import { useIsShort } from '@/lib/platform/window'
import { openChart } from '@/lib/shell/navigation'

const PICTURE = 60

interface FaceProps {
  chart: ChartDef
  /** A stored picture to show in place of the diagram. */
  picture?: ChartImage
  /** The chart stands for its whole series. */
  isSeries?: boolean
  isLocked: boolean
  code: string | null
  title: string
  subtitle: string
  note?: string
  /** The stored picture has expired or been replaced. */
  isOld?: boolean
  /** What a search found in it. */
  why?: string
  /** It only comes near to what was asked, and so gets no tick. */
  isNearest?: boolean
  /** The names of the sets that hold it, where the shown set does not. */
  otherSets?: string
}

/** The code leads, since the official names begin alike. Nothing is cut short. */
function RowFace({
  chart,
  picture,
  isSeries,
  isLocked,
  code,
  title,
  subtitle,
  note,
  isOld,
  why,
  isNearest,
  otherSets,
}: FaceProps): ReactNode {
  const { t } = useWords()
  const isShort = useIsShort()
  return (
    <>
      <View style={styles.picture}>
        {picture ? (
          <View testID="row-thumbnail" style={styles.thumbnail}>
            <StoredImage path={picture.localUri} contentFit="cover" />
            <LandTint picture={picture} contentFit="cover" shownAs="row" />
          </View>
        ) : (
          <ChartDiagram chart={chart} size={PICTURE} isSeries={isSeries} />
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
        {!!note && (
          <Text size="caption" tone={isOld ? 'danger' : 'text'}>
            {note}
          </Text>
        )}
        {!!why && (
          <Text testID="row-why" size="caption" tone={isNearest ? 'text' : 'good'}>
            {`${isNearest ? '' : '✓ '}${unbroken(why)}`}
          </Text>
        )}
        {!!otherSets && (
          <Text testID="row-other-sets" size="caption">
            {t('catalogue.inOtherSets', { sets: otherSets })}
          </Text>
        )}
      </View>
    </>
  )
}

const targetStyle = ({ pressed }: PressableStateCallbackType): StyleProp<ViewStyle> =>
  pressed ? [styles.target, styles.pressed] : styles.target

interface ChartProps {
  match: Match
  /** Under its series' row, a member needs only what sets it apart. */
  inSeries: boolean
  validAt?: number
  isNearest: boolean
  /** Its guide is beside the list. */
  isExplained: boolean
  onExplain: (chart: ChartDef) => void
}

export function ChartRow({ match, inSeries, validAt, isNearest, isExplained, onExplain }: ChartProps): ReactNode {
  const { chart, reasons, panel, valid } = match
  const words = useDatedWords()
  const { t, language } = words
  const zone = useZone()
  const { status, issue, thumbnail, age } = useChartState(chart.id)
  const isLocked = status === 'locked'
  const member = inSeries ? chart.member : null
  const validTime =
    validAt === undefined
      ? ''
      : t('catalogue.valid', {
          weekday: formatWeekday(validAt, zone, language),
          time: formatInZone(validAt, zone, language),
        })
  const why = [...(isNearest ? [] : reasons.map((reason) => reason[language])), ...(valid ? [validTime] : [])]
  const time = valid?.lead === null ? toIso(valid.at) : undefined
  const sets = useSets()
  const otherSets = useIsPinned(chart.id) ? [] : sets.filter((set) => holds(set, chart.id))
  const subtitle = member ? validTime : chart.subtitle[language]
  const stored = issue && briefTimes(chart, issue, words, zone).issue
  const note = [age && ageWords(age, words), stored, thumbnail?.demo && t('charts.demo')].filter(Boolean).join(' · ')
  return (
    <View style={[styles.row, isExplained && styles.explained]}>
      <Pressable
        role="button"
        testID={`chart-row-${chart.id}`}
        onPress={() => openChart(chart.id, { panel, time })}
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
          isOld={!!age}
          why={why.join(' · ')}
          isNearest={isNearest || valid?.isExact === false}
          otherSets={otherSets.map((set) => nameOf(set, words)).join(' · ')}
        />
      </Pressable>
      <IconButton
        icon={isExplained ? 'information-circle' : 'information-circle-outline'}
        tone={isExplained ? 'accent' : 'quiet'}
        label={t('catalogue.about', { chart: chartLabel(chart, language) })}
        testID={`chart-info-${chart.id}`}
        repeats={false}
        onPress={() => onExplain(chart)}
      />
      {/* The list reuses a row for another chart. The key keeps the focus from passing to that chart's pin. */}
      <PinToggle key={chart.id} chartId={chart.id} testID={`pin-toggle-${chart.id}`} />
    </View>
  )
}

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
        <RowFace chart={first} isSeries isLocked={isLocked} code={series.code} title={title} subtitle={subtitle} />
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
    gap: 10,
    paddingLeft: 8,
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
    bottom: -5,
    left: -5,
    padding: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.pressed,
  },
  words: { flex: 1 },
  airy: { paddingVertical: space.xs },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  chevron: { paddingRight: space.md },
})
