// Both charts' names and times, which a small screen must show, and then every reason to doubt the pair.
import { briefLabel, hasFrame, isAssumedPair } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { ChartCaption, ChartTrouble } from '@/components/viewer/ChartCaption'
import { Remark } from '@/components/viewer/Remark'
import { useWords, type Words } from '@/lib/i18n/language'
import { layerWords, type OverlayState, type Pair } from '@/lib/overlay/overlay'

interface Props {
  pair: Pair
  state: OverlayState
  swapped: boolean
  onMatch: () => void
}

function whyNotDrawn(pair: Pair, { base, layer, placed }: OverlayState, words: Words): string | null {
  const { t } = words
  const name = layerWords(pair.layer, words)
  if (!layer.image)
    return layer.failure && t('overlay.layerFailed', { name, reason: t(`charts.failure.${layer.failure}`) })
  if (!base.image || placed) return null
  return t('overlay.noFrame', { name, code: briefLabel(hasFrame(base.image) ? pair.layer : pair.base, words.language) })
}

export function OverlayCaption({ pair, state, swapped, onMatch }: Props): ReactNode {
  const words = useWords()
  const { t, language } = words
  const { base, layer, placed, mismatch } = state
  const named = (name: string, isOnTop: boolean): string => (isOnTop && placed ? t('overlay.onTop', { name }) : name)
  const baseName = named(briefLabel(pair.base, language), swapped)
  const layerName = named(layerWords(pair.layer, words), !swapped)
  const trouble = whyNotDrawn(pair, state, words)
  function retry(): void {
    base.retry()
    layer.retry()
  }
  return (
    <>
      <ChartCaption isBrief chart={pair.base} state={base} name={baseName} testID="overlay-base" />
      {trouble ? (
        <Remark testID="layer-failure" text={trouble}>
          <Button kind="plain" label={t('common.retry')} onPress={retry} testID="layer-retry" />
        </Remark>
      ) : (
        <ChartCaption
          isBrief
          chart={pair.layer}
          state={layer}
          name={layer.image ? layerName : t('overlay.loading', { name: layerName })}
          testID="overlay-layer"
        />
      )}
      {placed && isAssumedPair(pair.base.id, pair.layer.id) && (
        <Remark testID="alignment-assumed" text={t('overlay.assumed')} />
      )}
      {mismatch && (
        <Remark testID="times-differ" text={t(mismatch.canMatch ? 'overlay.apart' : 'overlay.apartForGood', mismatch)}>
          {mismatch.canMatch && (
            <Button kind="plain" label={t('overlay.match')} testID="times-match" onPress={onMatch} />
          )}
        </Remark>
      )}
      <ChartTrouble chart={pair.base} state={base} />
      <ChartTrouble chart={pair.layer} state={layer} />
    </>
  )
}
