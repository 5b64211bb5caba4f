// Asks which set some pins should go to. The screen in front draws it, since a toast on any screen can open it.
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { Chip, ChipGroup } from '@/components/ui/Chip'
import { Dialog } from '@/components/ui/Dialog'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { awaitingSet, sendPins, type Destination, type Parcel } from '@/lib/pins/actions'
import { nameOf, useSets } from '@/lib/pins/store'
import { subject } from '@/lib/pins/wording'

import { NewSetRow } from './SetNameForm'

const close = (): void => awaitingSet.setState(null, true)

export function SendDialog(): ReactNode {
  const parcel = useStore(awaitingSet)
  return parcel && <Destinations {...parcel} />
}

function Destinations({ keys, fromSetId }: Parcel): ReactNode {
  const words = useWords()
  const { t } = words
  const sets = useSets()
  const [how, setHow] = useState<'move' | 'copy'>('move')
  function send(to: Destination): void {
    close()
    sendPins(keys, fromSetId, to, how)
  }
  return (
    <Dialog title={subject(keys, words)} onClose={close} testID="send-dialog">
      <ChipGroup label={t('pins.sets.send')}>
        {(['move', 'copy'] as const).map((way) => (
          <Chip
            key={way}
            label={t(`pins.sets.way.${way}`)}
            chosen={way === how}
            testID={`send-${way}`}
            onPress={() => setHow(way)}
          />
        ))}
      </ChipGroup>
      <Card flush>
        {sets.map(
          (set, index) =>
            set.id !== fromSetId && (
              <Row
                key={set.id}
                icon="albums"
                title={nameOf(set, words)}
                subtitle={t('pins.count', { pinned: set.pins.length })}
                testID={`send-to-${index}`}
                onPress={() => send({ setId: set.id })}
              />
            ),
        )}
        <NewSetRow onSave={(name) => send({ name })} />
      </Card>
    </Dialog>
  )
}
