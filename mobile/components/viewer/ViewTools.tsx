// One row under the chart: the whole sheet or a panel, the tile's picture, and zoom.
import type { Box, ChartDef, Size } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Pressable, type TapProps } from '@/components/ui/Pressable'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'
import { useIsShort } from '@/lib/platform/window'
import type { ChartView } from '@/lib/viewer/useChartView'
import { showOnTile } from '@/lib/viewer/viewActions'
import { boxInView, viewOfPanel } from '@/lib/viewer/viewBoxes'
import { isWhole, WHOLE_VIEW } from '@/lib/viewer/zoomMath'

import { ZoomButtons } from './ZoomButtons'

const LOCATOR_SIDE = 18

interface Props {
  chart: ChartDef
  view: ChartView
}

export function ViewTools({ chart, view }: Props): ReactNode {
  const { t, language } = useWords()
  const { zoom, stage, resting, panels, panel, show } = view
  const isPinned = usePinnedIds().includes(chart.id)
  const isShort = useIsShort()
  const isInPart = stage !== null && !isWhole(resting)
  return (
    <View style={[styles.row, isShort && styles.wrapping]}>
      {stage && (isInPart || panels.length > 1) && (
        <Tool
          testID="view-whole"
          aria-label={t(isInPart ? 'viewer.showAll' : 'viewer.wholeShown')}
          isChosen={!isInPart}
          label={t('viewer.whole')}
          icon={isInPart && <Locator page={stage.fitted} seen={boxInView(resting, stage)} />}
          onPress={() => show(WHOLE_VIEW)}
        />
      )}
      {stage && panels.length > 1 ? (
        <View style={isShort ? styles.ownRow : styles.fill}>
          <Strip label={t('viewer.panels')} items={panels} chosenId={panel?.id ?? ''} gap={0} testID="view-panels">
            {(each) => (
              <Tool
                role="radio"
                aria-checked={each === panel}
                testID={`view-panel-${each.id}`}
                isChosen={each === panel}
                label={each.label[language]}
                onPress={() => show(viewOfPanel(each, stage))}
              />
            )}
          </Strip>
        </View>
      ) : (
        <View style={styles.fill} />
      )}
      {stage && isPinned && (
        <IconButton
          icon="crop-outline"
          label={t('viewer.useOnTile')}
          testID="view-to-tile"
          repeats={false}
          onPress={() => void showOnTile(chart.id, view)}
        />
      )}
      {stage && <ZoomButtons zoom={zoom} stage={stage} />}
    </View>
  )
}

interface ToolProps extends TapProps {
  label: string
  isChosen?: boolean
  icon?: ReactNode
}

/** A chip that is slighter than its target, to leave the chart the bright thing. */
const Tool = ({ label, isChosen, icon, ...props }: ToolProps): ReactNode => (
  <Pressable role="button" {...props} style={styles.target}>
    {({ pressed }) => (
      <View style={[styles.tool, pressed && styles.pressed, isChosen && styles.chosen]}>
        {icon}
        <Text size="caption" face="strong" tone={isChosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    )}
  </Pressable>
)

/** The sheet in miniature, with the part in view lit. */
function Locator({ page, seen }: { page: Size; seen: Box }): ReactNode {
  const fit = LOCATOR_SIDE / Math.max(page.width, page.height)
  const [width, height] = [page.width * fit, page.height * fit]
  const part = {
    left: seen.left * width,
    top: seen.top * height,
    width: (seen.right - seen.left) * width,
    height: (seen.bottom - seen.top) * height,
  }
  return (
    <View testID="view-locator" style={[styles.page, { width, height }]}>
      <View style={[styles.seen, part]} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1, flexDirection: 'row' },
  ownRow: { flexGrow: 1, flexBasis: 240, flexDirection: 'row' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.xs },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 30,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  pressed: { backgroundColor: colors.pressed },
  chosen: { backgroundColor: colors.accent },
  page: { backgroundColor: colors.quiet },
  seen: {
    position: 'absolute',
    minWidth: 3,
    minHeight: 3,
    borderWidth: 1,
    borderColor: colors.screen,
    backgroundColor: colors.paper,
  },
})
