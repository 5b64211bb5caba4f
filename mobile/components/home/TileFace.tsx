// What a tile shows and says: a part of the chart with its label, a badge for an exception, the name and the times.
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { briefTimes, useDatedWords } from '@/lib/charts/wording'
import { useZone } from '@/lib/charts/zone'
import { useChartState, type ChartState, type ChartStatus } from '@/lib/offline/useChartState'
import { stateWords, statusWords, tileBadge, type Badge } from '@/lib/offline/wording'
import { CAPTION_PADDING, type GridLayout } from '@/lib/pins/gridLayout'
import { useTilePicture, type Part, type TilePicture } from '@/lib/pins/tilePictures'

interface Tile {
  state: ChartState
  picture: TilePicture
  /** Over the picture's corner: the chart's code, and the level or element in view where the sheet has others too. */
  code: string | undefined
  tag: string | undefined
  title: string
  valid: string | undefined
  /** The issue's time, or why there is none. */
  issued: string
  badge: Badge | undefined
  /** What it shows, in the same order for voice control, and then the whole state. */
  spoken: string
}

/** The picture and the times come from one issue. */
export function useTile(chartId: string, isCompact: boolean): Tile {
  const words = useDatedWords()
  const zone = useZone()
  const state = useChartState(chartId)
  const picture = useTilePicture(chartId, state)

  const { chart, issue, status } = state
  const panel = chart && chart.panels.length > 1 ? picture.part?.panel : undefined
  const times = chart && issue && briefTimes(chart, issue, words, zone, panel?.leadHours ?? undefined, isCompact)
  const name = unbroken(chart?.shortNames[words.language] ?? chartId.toUpperCase())
  const shown = {
    code: (!isCompact && chart?.code) || undefined,
    tag: panel?.tag[words.language],
    title: (isCompact && chart?.code) || name,
    valid: times?.valid ?? undefined,
    issued: times?.issue ?? (status === 'retired' ? words.t('pins.retired') : statusWords(state, words)),
  }
  const badge = tileBadge(state, words)
  const inFull = stateWords(state, words)
  const said = [...Object.values(shown), badge && !inFull.startsWith(badge.label) && badge.label, inFull, name]
  return { state, picture, ...shown, badge, spoken: [...new Set(said.filter(Boolean))].join(', ') }
}

const BLANKS: Partial<Record<ChartStatus, IconName>> = { locked: 'lock-closed', retired: 'close-circle' }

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
  if (status === 'checking' || status === 'updating' || picture.isCropComing)
    return <Skeleton style={StyleSheet.absoluteFill} />
  if (chart?.isExternalPage) return <Icon name={FAMILY_ICONS[chart.family]} size={32} />
  return <Icon name={BLANKS[status] ?? 'image-outline'} size={28} tone="quiet" />
}

const CODE = { face: 'figures', tone: 'accent' } as const

interface Props {
  tile: Tile
  layout: GridLayout
  showsBadge: boolean
}

export function TileFace({ tile, layout, showsBadge }: Props): ReactNode {
  const { state, picture, code, tag, title, valid, issued, badge } = tile
  const { isCompact, pictureAspect, pictureHeight, captionHeight } = layout
  const hasPicture = Boolean(picture.thumbnail ?? picture.crop)
  const titleLook = title === state.chart?.code ? CODE : ({ face: 'strong' } as const)
  return (
    <View style={styles.face}>
      <View style={[styles.picture, hasPicture && styles.paper, { height: pictureHeight }]}>
        {hasPicture ? <PartOfChart picture={picture} frameAspect={pictureAspect} /> : <Blank {...tile} />}
        {(code ?? tag) && (
          <View style={[styles.label, isCompact && styles.narrowLabel]}>
            {code && (
              <Text size="micro" {...CODE}>
                {code}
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
        <Text size={isCompact ? 'caption' : 'small'} {...titleLook}>
          {title}
        </Text>
        {valid && <Text size="micro">{valid}</Text>}
        <Text size="micro" tone={state.issue && !valid ? 'text' : 'quiet'}>
          {issued}
        </Text>
      </View>
      {badge && showsBadge && (
        <View style={styles.badge}>
          {badge.look ? (
            <Pill label={badge.label} {...badge.look} />
          ) : (
            <Text size="micro" face="strong" tone="onAccent" style={styles.new}>
              {badge.label}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // A browser ends a drag when the element under the finger is replaced, as a picture or a badge can be.
  face: { pointerEvents: 'none' },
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
  narrowLabel: { paddingHorizontal: 6 },
  shrinks: { flexShrink: 1 },
  // It overlaps the picture, whose edge would otherwise show as a line under the label.
  caption: {
    marginTop: -1,
    backgroundColor: colors.card,
    paddingHorizontal: space.sm,
    paddingTop: CAPTION_PADDING - 2,
    paddingBottom: CAPTION_PADDING + 2,
  },
  narrow: { paddingLeft: 6, paddingRight: 3 },
})
