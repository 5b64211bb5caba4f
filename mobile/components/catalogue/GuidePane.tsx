// The guide that stands beside a tablet's list, and which chart it is of.
import type { ChartDef } from '@chart-viewer/core'
import { useEffect, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ChartGuide } from '@/components/guide/ChartGuide'
import { colors, readingColumn, space } from '@/constants/theme'

/** How long the list must stand before the guide follows it. */
const TYPING_PAUSE = 400

/** The chart that the user chose from this list, or else its first. `listKey` changes with the list. */
export function useExplained(first: ChartDef | null, listKey: string): [ChartDef | null, (chart: ChartDef) => void] {
  const [shown, setShown] = useState({ chart: first, listKey, isChosen: false })
  const isCurrent = shown.listKey === listKey && (shown.isChosen || shown.chart === first)
  useEffect(() => {
    if (isCurrent) return undefined
    const timer = setTimeout(() => setShown({ chart: first, listKey, isChosen: false }), TYPING_PAUSE)
    return () => clearTimeout(timer)
  }, [first, listKey, isCurrent])
  return [first && (shown.chart ?? first), (chart) => setShown({ chart, listKey, isChosen: true })]
}

export function GuidePane({ chart, onChoose }: { chart: ChartDef; onChoose: (chart: ChartDef) => void }): ReactNode {
  return (
    // Keyed, so that another chart's guide starts at its top.
    <ScrollView key={chart.id} testID="guide-pane" style={styles.pane} contentContainerStyle={styles.guide}>
      <ChartGuide chart={chart} onChoose={onChoose} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.hairline },
  guide: { ...readingColumn, padding: space.lg, paddingTop: space.sm },
})
