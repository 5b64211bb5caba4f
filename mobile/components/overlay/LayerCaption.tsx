// The layer's time, or why the layer is not drawn.
import { hasFrame } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { ChartCaption } from '@/components/viewer/ChartCaption'
import { space } from '@/constants/theme'
import { useWords, type Words } from '@/lib/i18n/language'
import type { Pair } from '@/lib/overlay/pairs'
import type { OverlayState } from '@/lib/overlay/useOverlay'

interface Props {
  pair: Pair
  state: OverlayState
  name: string
}

function troubleWith({ pair, state: { base, layer, placed }, name }: Props, { t }: Words): string | null {
  if (!layer.image)
    return layer.failure && t('overlay.layerFailed', { name, reason: t(`charts.failure.${layer.failure}`) })
  if (!base.image || placed) return null
  return t('overlay.noFrame', { name, code: (hasFrame(base.image) ? pair.layer : pair.base).code })
}

export function LayerCaption(props: Props): ReactNode {
  const words = useWords()
  const { pair, state, name } = props
  const trouble = troubleWith(props, words)
  if (!trouble) {
    const heading = state.layer.image ? name : words.t('overlay.loading', { name })
    return <ChartCaption chart={pair.layer} state={state.layer} name={heading} testID="overlay-layer" />
  }
  function retry(): void {
    state.base.retry()
    state.layer.retry()
  }
  return (
    <View testID="layer-failure" style={styles.trouble}>
      <Icon name="alert-circle-outline" tone="warning" />
      <Text role="alert" size="small" style={styles.reason}>
        {trouble}
      </Text>
      <Button kind="plain" label={words.t('common.retry')} onPress={retry} testID="layer-retry" />
    </View>
  )
}

const styles = StyleSheet.create({
  trouble: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg, padding: space.xs },
  reason: { flex: 1 },
})
