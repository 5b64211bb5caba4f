// What a tile shows and says: a part of the chart with its label, a badge for an exception, the name and the times.
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space, type Tone } from '@/constants/theme'
import { briefTimes, labelOf, type BriefTimes } from '@/lib/charts/wording'
import { useZone } from '@/lib/charts/zone'
import { useWords } from '@/lib/i18n/language'
import { stateWords, statusWords, useChartState, type ChartState, type ChartStatus } from '@/lib/offline/useChartState'
import { useTilePicture, type Part, type TilePicture } from '@/lib/pins/tilePictures'

import { CAPTION_PADDING, type GridLayout } from './gridLayout'

interface Tile {
  chartId: string
  state: ChartState
  picture: TilePicture
  /** The level or element in view, where the sheet has others too. */
  tag: string | undefined
  times: BriefTimes | undefined
  /** All of it, for a screen reader. */
  spoken: string
}

/** The picture and the times come from one issue. */
export function useTile(chartId: string, isCompact: boolean): Tile {
  const words = useWords()
  const zone = useZone()
  const state = useChartState(chartId)
  const picture = useTilePicture(chartId, state)
  const { chart, issue } = state
  const panel = chart && chart.panels.length > 1 ? picture.part?.panel : undefined
  const tag = panel?.tag[words.language]
  const timesOf = (isTerse: boolean): BriefTimes | undefined =>
    chart && issue && briefTimes(chart, issue, words, zone, panel?.leadHours ?? undefined, isTerse)
  const inFull = timesOf(false)
  const times = isCompact ? timesOf(true) : inFull
  const spoken = [labelOf(chartId), tag, inFull?.valid, inFull?.issue, stateWords(state, words)]
  return { chartId, state, picture, tag, times, spoken: spoken.filter(Boolean).join(words.t('offline.comma')) }
}

interface Look {
  icon: IconName
  tone: Tone
}

const EXCEPTIONS: Partial<Record<ChartStatus, Look>> = {
  late: { icon: 'warning', tone: 'danger' },
  newerReport: { icon: 'alert-circle', tone: 'warning' },
}
const BLANKS: Partial<Record<ChartStatus, IconName>> = { locked: 'lock-closed', retired: 'close-circle' }

/** One at most, the gravest. */
function Badge({ state }: { state: ChartState }): ReactNode {
  const words = useWords()
  const { status, isSaved, isNew, hold } = state
  const exception = EXCEPTIONS[status]
  const notSaved = <Pill label={words.t('offline.notSaved')} icon="cloud-offline" tone="warning" />
  if (status === 'previewOnly') return notSaved
  if (exception) return <Pill label={statusWords(state, words)} {...exception} />
  if (isNew)
    return (
      <Text size="micro" face="strong" tone="onAccent" style={styles.new}>
        {words.t('offline.new')}
      </Text>
    )
  return !isSaved && hold && notSaved
}

const percent = (fraction: number): DimensionValue => `${100 * fraction}%`

/** Where the whole page lies, for its part to fill the parent. */
function pageAround({ box }: Part): ViewStyle {
  const [across, down] = [box.right - box.left, box.bottom - box.top]
  return {
    position: 'absolute',
    left: percent(-box.left / across),
    top: percent(-box.top / down),
    width: percent(1 / across),
    height: percent(1 / down),
  }
}

function PartOfChart({ picture, frameAspect }: { picture: TilePicture; frameAspect: number }): ReactNode {
  const { part, thumbnail, crop } = picture
  // The thumbnail stays under a new crop until that has been drawn.
  const [drawnCrop, setDrawnCrop] = useState(crop)
  if (!part) return thumbnail && <StoredImage path={thumbnail} contentFit="cover" />
  const { aspect, box } = part
  const isWholeAndTall = box.bottom - box.top === 1 && aspect < 1
  const width = isWholeAndTall ? aspect / frameAspect : 1
  return (
    <View style={[styles.part, { width: percent(width), aspectRatio: aspect }]}>
      {thumbnail && (!crop || crop !== drawnCrop) && (
        <View style={pageAround(part)}>
          <StoredImage path={thumbnail} contentFit="contain" />
        </View>
      )}
      {crop && <StoredImage path={crop} contentFit="contain" onDisplay={() => setDrawnCrop(crop)} />}
    </View>
  )
}

function Blank({ state: { chart, status }, picture }: Tile): ReactNode {
  if (status === 'checking' || picture.isCropComing) return <Skeleton style={StyleSheet.absoluteFill} />
  if (chart?.isExternalPage) return <Icon name={FAMILY_ICONS[chart.family]} size={32} />
  return <Icon name={BLANKS[status] ?? 'image-outline'} size={28} tone="quiet" />
}

interface Props {
  tile: Tile
  layout: GridLayout
  showsBadge: boolean
}

export function TileFace({ tile, layout, showsBadge }: Props): ReactNode {
  const words = useWords()
  const { chartId, state, picture, tag, times } = tile
  const { isCompact, pictureAspect, pictureHeight, captionHeight } = layout
  const { chart, issue, status } = state
  const hasPicture = Boolean(picture.thumbnail ?? picture.crop)
  const name = chart?.shortNames[words.language] ?? chartId.toUpperCase()
  const cornerCode = isCompact ? undefined : chart?.code
  return (
    <>
      <View style={[styles.picture, hasPicture && styles.paper, { height: pictureHeight }]}>
        {hasPicture ? <PartOfChart picture={picture} frameAspect={pictureAspect} /> : <Blank {...tile} />}
        {issue && showsBadge && (
          <View style={styles.badge}>
            <Badge state={state} />
          </View>
        )}
        {(cornerCode || tag) && (
          <View style={[styles.label, isCompact && styles.narrow]}>
            {cornerCode && (
              <Text size="micro" face="figures" tone="accent">
                {cornerCode}
              </Text>
            )}
            {tag && (
              <Text size={isCompact ? 'micro' : 'caption'} face="strong" style={styles.shrinks}>
                {tag}
              </Text>
            )}
          </View>
        )}
      </View>
      <View style={[styles.caption, isCompact && styles.narrow, { minHeight: captionHeight }]}>
        {isCompact && chart?.code ? (
          <Text size="caption" face="figures" tone="accent">
            {chart.code}
          </Text>
        ) : (
          <Text size={isCompact ? 'caption' : 'small'} face="strong">
            {name}
          </Text>
        )}
        {times?.valid && <Text size="micro">{times.valid}</Text>}
        <Text size="micro" tone={times && !times.valid ? 'text' : 'quiet'}>
          {times?.issue ?? (status === 'retired' ? words.t('pins.retired') : statusWords(state, words))}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.raised },
  paper: { backgroundColor: colors.paper },
  part: { position: 'absolute', overflow: 'hidden' },
  badge: { position: 'absolute', top: 5, left: 5, right: 5, flexDirection: 'row', justifyContent: 'flex-end' },
  new: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
  // A tab that rises from the caption.
  label: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingHorizontal: space.sm,
    paddingTop: 3,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.card,
  },
  shrinks: { flexShrink: 1 },
  caption: { paddingHorizontal: space.sm, paddingTop: CAPTION_PADDING - 2, paddingBottom: CAPTION_PADDING + 2 },
  narrow: { paddingLeft: 6, paddingRight: 3 },
})
