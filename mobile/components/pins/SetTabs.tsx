// The sets as a row of chips with their counts. With one set there is nothing to choose, and it draws nothing.
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { Strip } from '@/components/ui/Strip'
import { useWords } from '@/lib/i18n/language'
import { nameOf, useSets } from '@/lib/pins/store'

export function SetTabs({ chosenId, onChoose }: { chosenId: string; onChoose: (setId: string) => void }): ReactNode {
  const words = useWords()
  const sets = useSets()
  if (sets.length < 2) return null
  return (
    <Strip label={words.t('pins.sets.title')} items={sets} chosenId={chosenId} testID="set-tabs">
      {(set, index) => (
        <Chip
          isSlim
          label={nameOf(set, words)}
          count={set.pins.length}
          chosen={set.id === chosenId}
          testID={`set-tab-${index}`}
          onPress={() => onChoose(set.id)}
        />
      )}
    </Strip>
  )
}
