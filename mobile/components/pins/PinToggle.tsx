// The pin switch, the same wherever a chart appears.
import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { useWords } from '@/lib/i18n/language'
import { labelOf } from '@/lib/charts/wording'
import { togglePin } from '@/lib/pins/actions'
import { useIsPinned } from '@/lib/pins/store'

interface Props {
  chartId: string
  testID: string
  captioned?: boolean
}

export function PinToggle({ chartId, testID, captioned }: Props): ReactNode {
  const { t } = useWords()
  const isPinned = useIsPinned(chartId)
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      tone={isPinned || captioned ? 'accent' : 'quiet'}
      label={t('pins.toggle', { chart: labelOf(chartId) })}
      caption={captioned ? t(isPinned ? 'pins.pinned' : 'pins.pin') : undefined}
      checked={isPinned}
      testID={testID}
      onPress={() => togglePin(chartId)}
    />
  )
}
