// The choice of analysis, and of the layers that can be placed on it.
import { chartLabel, CHARTS, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Chip, ChipGroup } from '@/components/ui/Chip'
import { Dialog } from '@/components/ui/Dialog'
import { Heading } from '@/components/ui/Heading'
import { useWords } from '@/lib/i18n/language'
import { layerChoices, layerWords, type Pair } from '@/lib/overlay/overlay'

interface Props {
  pair: Pair
  onBase: (base: ChartDef) => void
  onLayer: (layer: ChartDef) => void
  onClose: () => void
}

export function PairDialog({ pair, onBase, onLayer, onClose }: Props): ReactNode {
  const words = useWords()
  const { t, language } = words
  function chooseLayer(layer: ChartDef): void {
    onClose()
    onLayer(layer)
  }
  const group = (role: keyof Pair, charts: ChartDef[], onChoose: Props['onBase']): ReactNode => (
    <>
      <Heading>{t(`overlay.${role}`)}</Heading>
      <ChipGroup label={t(`overlay.${role}`)}>
        {charts.map((chart) => (
          <Chip
            key={chart.id}
            testID={`${role}-${chart.id}`}
            label={role === 'base' ? chartLabel(chart, language) : layerWords(chart, words)}
            chosen={chart === pair[role]}
            onPress={() => onChoose(chart)}
          />
        ))}
      </ChipGroup>
    </>
  )
  const bases = CHARTS.filter(({ overlayRole }) => overlayRole === 'base')
  // The bases come last: the dialog grows upwards, so they hold still while the list of layers changes.
  return (
    <Dialog title={t('overlay.charts')} onClose={onClose} testID="pair-dialog">
      {group('layer', layerChoices(pair.base), chooseLayer)}
      {group('base', bases, onBase)}
    </Dialog>
  )
}
