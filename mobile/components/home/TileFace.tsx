// A tile's face: a part of the chart with its label, a badge for an exception, the name and the times.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { colors, radius, space } from '@/constants/theme'
import type { Tile } from '@/lib/home/useTile'
import type { ChartStatus } from '@/lib/offline/useChartState'
import { CAPTION_PADDING, type GridLayout } from '@/lib/pins/gridLayout'

import { PartOfChart } from './PartOfChart'

const BLANKS: Partial<Record<ChartStatus, IconName>> = { locked: 'lock-closed', retired: 'close-circle' }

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
  const { state, picture, code, tag, title, valid, issued, badge, shortfall, isDimmed } = tile
  const { isCompact, pictureAspect, pictureHeight, captionHeight } = layout
  const hasPicture = Boolean(picture.thumbnail ?? picture.crop)
  const titleLook = title === state.chart?.code ? CODE : ({ face: 'strong' } as const)
  return (
    <View style={styles.face}>
      <View style={[styles.picture, hasPicture && styles.paper, { height: pictureHeight }]}>
        {hasPicture ? <PartOfChart picture={picture} frameAspect={pictureAspect} /> : <Blank {...tile} />}
        {isDimmed && <View testID="tile-veil" style={styles.veil} />}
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
      {showsBadge && (
        <View style={styles.badges}>
          {badge?.look && <Pill label={badge.label} {...badge.look} />}
          {badge && !badge.look && !shortfall && (
            <Text size="micro" face="strong" tone="onAccent" style={styles.new}>
              {badge.label}
            </Text>
          )}
          {shortfall && !(tile.sister && isCompact) && (
            <Pill label={shortfall} icon={isDimmed ? 'time' : 'location'} testID="tile-shortfall" />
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
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  badges: {
    position: 'absolute',
    top: 5,
    left: 5,
    right: 5,
    gap: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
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
