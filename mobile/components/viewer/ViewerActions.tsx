// The viewer's actions, each shown only where it applies.
import { baseFor, layersFor, type ChartDef, type Refusal } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'

import { PinToggle } from '@/components/pins/PinToggle'
import type { IconName } from '@/components/ui/Icon'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import { useWords } from '@/lib/i18n/language'
import { useRefusal, withAccess } from '@/lib/plan/access'
import { useIsPro } from '@/lib/plan/entitlement'
import { plainScene } from '@/lib/viewer/scene'
import { handViewOn, type Zoom } from '@/lib/viewer/useZoom'

import { Action } from './ActionBar'
import { AnnotateAction } from './AnnotateAction'

interface Props {
  chart: ChartDef
  image: ChartImage | undefined
  zoom: Zoom
  /** The past time that the user chose, which Overlay and Compare start from. */
  time: string | undefined
  onTimes: () => void
}

export function ViewerActions({ chart, image, zoom, time, onTimes }: Props): ReactNode {
  const { t } = useWords()
  const { id } = chart
  const isPro = useIsPro()
  const overlayRefusal = useRefusal({ action: 'overlay' })
  const compareRefusal = useRefusal({ action: 'compare', chartId: id })
  const trialLook = (label: string, icon: IconName, refusal: Refusal | null): ComponentProps<typeof Action> =>
    refusal
      ? { icon: 'lock-closed', caption: label, label: `${label}, ${t('charts.state.locked')}` }
      : { icon, label, note: isPro ? undefined : t('viewer.freeTry') }
  const overlay = (): void =>
    withAccess({ action: 'overlay' }, () => router.navigate({ pathname: '/overlay', params: { chart: id, time } }))
  const compare = (): void =>
    withAccess({ action: 'compare', chartId: id }, () => {
      if (image) handViewOn(zoom, image)
      router.navigate({ pathname: '/compare/[id]', params: { id, time } })
    })
  return (
    <>
      {chart.supportsPast && (
        <Action icon="time-outline" label={t('viewer.times')} testID="action-times" onPress={onTimes} />
      )}
      {(layersFor(chart).length > 0 || baseFor(chart)) && (
        <Action
          {...trialLook(t('overlay.title'), 'layers-outline', overlayRefusal)}
          testID="action-overlay"
          onPress={overlay}
        />
      )}
      {chart.supportsPast && (
        <Action
          {...trialLook(t('compare.title'), 'git-compare-outline', compareRefusal)}
          testID="action-compare"
          onPress={compare}
        />
      )}
      <AnnotateAction scene={image && plainScene(image)} zoom={zoom} />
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
