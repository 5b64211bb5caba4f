// Split View: two viewers, each with its own chart, time and zoom. Offline each shows its cached picture.
import { findChart } from '@chart-viewer/core'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Gate } from '@/components/plan/Gate'
import { NotFound } from '@/components/shell/NotFound'
import { Screen } from '@/components/ui/Screen'
import { NotOffered } from '@/components/viewer/NotOffered'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { useReadablePins } from '@/lib/pins/readable'
import { useCanSplit } from '@/lib/split/useCanSplit'
import { useZoom } from '@/lib/viewer/useZoom'
import { WHOLE_VIEW } from '@/lib/viewer/zoomMath'

import { SplitPane } from './SplitPane'

const SIDES = ['left', 'right'] as const
const USUAL_CHARTS = ['asas', 'fsas24']

type Side = (typeof SIDES)[number]
type Params = Partial<Record<Side | `${Side}Time`, string>>

export const SplitScreen = (): ReactNode => (
  <Gate intent={{ action: 'split' }}>
    <Split />
  </Gate>
)

function Split(): ReactNode {
  const { t } = useWords()
  const params = useLocalSearchParams<Params>()
  const canSplit = useCanSplit()
  const pins = useReadablePins()
  // Settled once, so that pinning or choosing on one side never changes the other.
  const [first] = useState(() => {
    const usual = [...pins.map(({ id }) => id), ...USUAL_CHARTS]
    const left = params.left || usual.find((id) => id !== params.right)
    return { left, right: usual.find((id) => id !== left) }
  })
  const idOf = (side: Side): string => String(params[side] || first[side])
  // Held here, since the panes go while a small tablet is turned upright.
  const zooms = { left: useZoom(), right: useZoom() }
  function change(side: Side, id: string, time?: string): void {
    if (id !== idOf(side)) zooms[side].set(WHOLE_VIEW)
    const timeParam = `${side}Time`
    router.setParams({ [side]: id, [timeParam]: time })
  }
  const unknown = SIDES.map(idOf).find((id) => !findChart(id))
  if (unknown) return <NotFound chartId={unknown} />
  if (!canSplit) return <NotOffered title={t('split.title')} reason={t('split.tooNarrow')} />
  const charts = SIDES.flatMap((side) => findChart(idOf(side)) ?? [])
  if (charts.some((chart) => chart.isExternalPage))
    return <NotOffered title={t('split.title')} reason={t('split.noMaps')} />

  return (
    <Screen title={t('split.title')} testID="split">
      <View style={styles.sides}>
        {SIDES.map((side, index) => (
          <SplitPane
            key={`${side} ${idOf(side)}`}
            testID={`split-${side}`}
            chart={charts[index]!}
            time={params[`${side}Time`] || undefined}
            zoom={zooms[side]}
            onChange={(id, time) => change(side, id, time)}
          />
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({ sides: { flex: 1, flexDirection: 'row', gap: space.xs } })
