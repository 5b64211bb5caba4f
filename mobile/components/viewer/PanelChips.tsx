// The chips that choose what of a sheet is in view: all of it, or one panel.
import type { Box, ChartDef, Issue, Size } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Pressable, type TapProps } from '@/components/ui/Pressable'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { usePanelChip } from '@/lib/viewer/panelChips'
import type { ChartView } from '@/lib/viewer/useChartView'
import type { GridSteps } from '@/lib/viewer/useGridSteps'
import { boxInView } from '@/lib/viewer/viewBoxes'
import { isWhole, WHOLE_VIEW } from '@/lib/viewer/zoomMath'

const LOCATOR_SIDE = 18

export function WholeChip({ view: { stage, resting, panels, show } }: { view: ChartView }): ReactNode {
  const { t } = useWords()
  const isInPart = !isWhole(resting)
  if (!stage || (!isInPart && panels.length < 2)) return null
  return (
    <Tool
      testID="view-whole"
      aria-label={t(isInPart ? 'viewer.showAll' : 'viewer.wholeShown')}
      isChosen={!isInPart}
      lines={[t('viewer.whole')]}
      icon={isInPart && <Locator page={stage.fitted} seen={boxInView(resting, stage)} />}
      onPress={() => show(WHOLE_VIEW)}
    />
  )
}

interface Props {
  chart: ChartDef
  issue: Issue | undefined
  view: ChartView
}

export function PanelChips({ chart, issue, view: { panels, panel, showPanel } }: Props): ReactNode {
  const { t } = useWords()
  const linesOf = usePanelChip(chart, issue)
  return (
    <Strip label={t('viewer.panels')} items={panels} chosenId={panel?.id ?? ''} gap={0} testID="view-panels">
      {(each) => (
        <Tool
          role="radio"
          aria-checked={each.id === panel?.id}
          testID={`view-panel-${each.id}`}
          isChosen={each.id === panel?.id}
          lines={linesOf(each)}
          onPress={() => showPanel(each)}
        />
      )}
    </Strip>
  )
}

/** In place of the sheet's own panels: every level at this lead time, on whichever sheet has it. */
export function LevelChips({ grid: { cell, row, go } }: { grid: GridSteps }): ReactNode {
  const { t } = useWords()
  const items = row.map((each) => ({ ...each, id: String(each.level) }))
  return (
    <Strip label={t('viewer.levels')} items={items} chosenId={String(cell.level)} gap={0} testID="grid-levels-strip">
      {(each) => (
        <Tool
          role="radio"
          aria-checked={each.level === cell.level}
          testID={`grid-level-${each.id}`}
          isChosen={each.level === cell.level}
          lines={[each.level === 'surface' ? t('viewer.surface') : each.id, t(`catalogue.field.${each.field}`)]}
          onPress={() => go(each)}
        />
      )}
    </Strip>
  )
}

interface ToolProps extends TapProps {
  lines: string[]
  isChosen?: boolean
  icon?: ReactNode
}

/** A chip that is slighter than its target, to leave the chart the bright thing. */
const Tool = ({ lines, isChosen, icon, ...props }: ToolProps): ReactNode => (
  <Pressable role="button" {...props} style={styles.target}>
    {({ pressed }) => (
      <View style={[styles.tool, pressed && styles.pressed, isChosen && styles.chosen]}>
        {icon}
        <View style={styles.lines}>
          {lines.map((line) => (
            <Text
              key={line}
              size={lines.length > 1 ? 'micro' : 'caption'}
              face="strong"
              tone={isChosen ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {line}
            </Text>
          ))}
        </View>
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
  lines: { alignItems: 'center' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.xs },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: 6,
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
