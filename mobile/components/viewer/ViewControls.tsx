// The row under the chart: its panels, what Home shows of it, and the steps to the set's other pins.
import type { ChartDef, Issue } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { TOUCH_TARGET } from '@/constants/theme'
import { useIsShort, useIsTablet } from '@/lib/platform/window'
import type { ChartView } from '@/lib/viewer/useChartView'
import type { GridSteps } from '@/lib/viewer/useGridSteps'
import type { PinRound } from '@/lib/viewer/usePinRound'

import { LevelChips, PanelChips, WholeChip } from './PanelChips'
import { PinStep, PinStrip } from './PinSteps'
import { ShowOnHome } from './ShowOnHome'
import { ZoomButtons } from './ZoomButtons'

interface Props {
  chart: ChartDef
  issue: Issue | undefined
  view: ChartView
  round: PinRound | null
  grid: GridSteps | null
}

/** A phone held upright has one row, so there a sheet's panels take the place of the strip of pins. */
export function ViewControls({ chart, issue, view, round, grid }: Props): ReactNode {
  const isShort = useIsShort()
  const isOneRow = !useIsTablet() && !isShort
  const { zoom, stage, panels } = view
  const chips = grid ? (
    <LevelChips grid={grid} />
  ) : (
    panels.length > 1 && <PanelChips chart={chart} issue={issue} view={view} />
  )
  const strip = round && <PinStrip round={round} />
  const tools = (middle: ReactNode, canZoom: boolean): ReactNode => (
    <>
      <WholeChip view={view} />
      <View style={[styles.middle, isShort && chips && styles.ownRow]}>{middle}</View>
      <ShowOnHome chart={chart} view={view} />
      {stage && canZoom && <ZoomButtons zoom={zoom} stage={stage} />}
    </>
  )
  const steps = round && (
    <View style={styles.row}>
      <PinStep round={round} by={-1} />
      {isOneRow ? tools(chips || strip, false) : <View style={styles.middle}>{strip}</View>}
      <PinStep round={round} by={1} />
    </View>
  )
  return (
    <>
      {!(round && isOneRow) && <View style={[styles.row, isShort && styles.wrapping]}>{tools(chips, true)}</View>}
      {steps}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  wrapping: { flexWrap: 'wrap' },
  middle: { flex: 1, flexDirection: 'row' },
  ownRow: { flexGrow: 1, flexBasis: 240 },
})
