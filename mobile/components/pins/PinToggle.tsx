// The pin switch, the same wherever a chart appears. It acts on the set that Home last showed.
import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { labelIn } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import { togglePin } from '@/lib/pins/actions'
import { holds } from '@/lib/pins/sets'
import { nameOf, pins, shownSet, usePins } from '@/lib/pins/store'

interface Props {
  chartId: string
  testID: string
  captioned?: boolean
}

export function PinToggle({ chartId, testID, captioned }: Props): ReactNode {
  const words = useWords()
  const { t, language } = words
  const { isPinned, isInAnySet, set } = usePins(() => ({
    isPinned: holds(shownSet(), chartId),
    isInAnySet: pins.getState().some((one) => holds(one, chartId)),
    set: pins.getState().length > 1 ? nameOf(shownSet(), words) : null,
  }))
  const chart = labelIn(language, chartId)
  const label = set ? t(isInAnySet && !isPinned ? 'pins.toggleAlsoIn' : 'pins.toggleIn', { chart, set }) : null
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      tone={isPinned || captioned ? 'accent' : 'quiet'}
      label={label ?? t('pins.toggle', { chart })}
      caption={captioned ? t(isPinned ? 'pins.pinned' : 'pins.pin') : undefined}
      checked={isPinned}
      testID={testID}
      onPress={() => togglePin(chartId)}
    />
  )
}
