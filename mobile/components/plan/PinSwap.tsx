// The free way past the pin limit: give up one pin for the new one.
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { labelOf } from '@/lib/charts/wording'
import { canSwapPin, swapPin } from '@/lib/pins/actions'
import { usePinnedIds } from '@/lib/pins/store'

export function PinSwap({ chartId, onSwapped }: { chartId: string; onSwapped: () => void }): ReactNode {
  const { t } = useWords()
  const candidates = usePinnedIds().filter((outId) => canSwapPin(outId, chartId))
  if (candidates.length === 0) return null

  function swapOut(outId: string): void {
    swapPin(outId, chartId)
    onSwapped()
  }

  return (
    <Card flush heading={t('plan.swapHeading')}>
      {candidates.map((outId) => (
        <Row
          key={outId}
          title={t('plan.swapOut', { chart: labelOf(outId) })}
          testID={`swap-${outId}`}
          onPress={() => swapOut(outId)}
          trailing={<Icon name="swap-horizontal" />}
        />
      ))}
    </Card>
  )
}
