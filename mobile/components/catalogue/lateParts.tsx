// A row's drawing and buttons. While the user types, every row's words come first, and these a frame later.
import { chartLabel, type ChartDef } from '@chart-viewer/core'
import { memo, useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChartDiagram } from '@/components/guide/ChartDiagram'
import { PinToggle } from '@/components/pins/PinToggle'
import { IconButton } from '@/components/ui/IconButton'
import { TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

interface LateProps {
  chart: ChartDef
  isTyping: boolean
}

/** The row's last chart until it has caught up, or null in a new row. */
function useLateChart({ chart, isTyping }: LateProps): ChartDef | null {
  const late = useDeferredValue<ChartDef | null>(chart, isTyping ? null : undefined)
  return isTyping ? late : chart
}

export const LateDiagram = memo(function LateDiagram({ size, ...props }: LateProps & { size: number }): ReactNode {
  const late = useLateChart(props)
  return late && <ChartDiagram chart={late} size={size} />
})

export interface ButtonsProps {
  chart: ChartDef
  /** Its guide is beside the list. */
  isExplained: boolean
  onExplain: (chart: ChartDef) => void
}

const Buttons = memo(function Buttons({ chart, isExplained, onExplain }: ButtonsProps): ReactNode {
  const { t, language } = useWords()
  return (
    <>
      <IconButton
        icon={isExplained ? 'information-circle' : 'information-circle-outline'}
        tone={isExplained ? 'accent' : 'quiet'}
        label={t('catalogue.about', { chart: chartLabel(chart, language) })}
        testID={`chart-info-${chart.id}`}
        repeats={false}
        onPress={() => onExplain(chart)}
      />
      <PinToggle chartId={chart.id} testID={`pin-toggle-${chart.id}`} />
    </>
  )
})

/** They take no tap while they still belong to the row's last chart. */
export const LateButtons = memo(function LateButtons(props: LateProps & ButtonsProps): ReactNode {
  const { chart, isExplained, onExplain } = props
  const late = useLateChart(props)
  return (
    <View style={[styles.buttons, late !== chart && styles.behind]}>
      {late && <Buttons chart={late} isExplained={isExplained} onExplain={onExplain} />}
    </View>
  )
})

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', minWidth: 2 * TOUCH_TARGET },
  behind: { pointerEvents: 'none' },
})
