// The choice of layer: only those that can be placed on this base.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { layerChoices, type Pair } from '@/lib/overlay/pairs'
import { layerWords } from '@/lib/overlay/wording'

export function LayerChips({ pair, onChoose }: { pair: Pair; onChoose: (layer: ChartDef) => void }): ReactNode {
  const words = useWords()
  return (
    <View role="radiogroup" aria-label={words.t('overlay.layer')} style={styles.chips}>
      {layerChoices(pair.base).map((layer) => (
        <Chip
          key={layer.id}
          testID={`layer-${layer.id}`}
          label={layerWords(layer, words)}
          chosen={layer === pair.layer}
          onPress={() => onChoose(layer)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
})
