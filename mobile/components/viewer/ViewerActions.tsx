// The viewer's actions, each shown only where it applies.
import { baseFor, layersFor, type ChartDef } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { PinToggle } from '@/components/pins/PinToggle'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import { useWords } from '@/lib/i18n/language'
import { withAccess } from '@/lib/plan/access'
import { plainScene } from '@/lib/viewer/scene'

import { Action } from './ActionBar'
import { AnnotateAction } from './AnnotateAction'

interface Props {
  chart: ChartDef
  image: ChartImage | undefined
  /** The past time that the user chose, which Overlay and Compare start from. */
  time: string | undefined
  onTimes: () => void
}

export function ViewerActions({ chart, image, time, onTimes }: Props): ReactNode {
  const { t } = useWords()
  const { id } = chart
  const overlay = (): void =>
    withAccess({ action: 'overlay' }, () => router.navigate({ pathname: '/overlay', params: { chart: id, time } }))
  const compare = (): void =>
    withAccess({ action: 'compare', chartId: id }, () =>
      router.navigate({ pathname: '/compare/[id]', params: { id, time } }),
    )
  return (
    <>
      {chart.supportsPast && (
        <Action icon="time-outline" label={t('viewer.times')} testID="action-times" onPress={onTimes} />
      )}
      {(layersFor(chart).length > 0 || baseFor(chart)) && (
        <Action icon="layers-outline" label={t('overlay.title')} testID="action-overlay" onPress={overlay} />
      )}
      {chart.supportsPast && (
        <Action icon="git-compare-outline" label={t('compare.title')} testID="action-compare" onPress={compare} />
      )}
      <AnnotateAction scene={image && plainScene(image)} />
      <PinToggle chartId={id} testID="action-pin" captioned />
      <Action
        icon="share-outline"
        label={t('viewer.export')}
        testID="action-export"
        disabled={!image}
        onPress={() => router.navigate({ pathname: '/export', params: { chart: id, time: image?.issue.issueTimeUtc } })}
      />
    </>
  )
}
