// One half of Split View: a whole viewer under its choice of chart.
import { chartLabel, type ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ActionBar } from '@/components/viewer/ActionBar'
import { ChartCaption } from '@/components/viewer/ChartCaption'
import { Band } from '@/components/viewer/ChartLayout'
import { ChartPicture } from '@/components/viewer/ChartPicture'
import { Credit } from '@/components/viewer/Credit'
import { useViewerParts } from '@/components/viewer/useViewerParts'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'

import { ChartChooser } from './ChartChooser'

interface Props {
  chart: ChartDef
  time: string | undefined
  zoom: Zoom
  onChange: (chartId: string, time?: string) => void
  testID: string
}

export function SplitPane({ chart, time, zoom, onChange, testID }: Props): ReactNode {
  const { t, language } = useWords()
  const { state, actionsWith, timePicker } = useViewerParts(chart, time, (chosen) => onChange(chart.id, chosen))
  const [isChoosing, setIsChoosing] = useState(false)
  const name = chartLabel(chart, language)
  return (
    <View testID={testID} style={styles.pane}>
      <Button
        icon="chevron-down"
        label={name}
        spokenLabel={t('split.change', { name })}
        testID={`${testID}-choose`}
        onPress={() => setIsChoosing(true)}
        style={styles.choose}
      />
      <Band>
        <ChartCaption chart={chart} state={state} />
      </Band>
      <ChartPicture chart={chart} state={state} zoom={zoom} onTime={(chosen) => onChange(chart.id, chosen)} />
      <Credit chart={chart} picture={state.image ?? state.preview} />
      <ActionBar>{actionsWith(zoom)}</ActionBar>
      {timePicker}
      {isChoosing && (
        <ChartChooser
          chosen={chart}
          onChoose={(id) => id !== chart.id && onChange(id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  choose: { marginHorizontal: space.lg, marginTop: space.sm, marginBottom: space.xs },
})
