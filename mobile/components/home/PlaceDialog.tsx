// Chooses the part of the Earth that a set's maps show.
import { JAPAN, type SetPlace } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { LocationSearch } from '@/components/pins/LocationSearch'
import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { givePlace } from '@/lib/pins/actions'
import { isJapan, placeAt, placeName } from '@/lib/pins/place'
import type { PinSet } from '@/lib/pins/sets'

export function PlaceDialog({ set: { id, place }, onClose }: { set: PinSet; onClose: () => void }): ReactNode {
  const words = useWords()
  const { t } = words
  function choose(chosen: SetPlace | undefined): void {
    onClose()
    givePlace(id, chosen)
  }
  return (
    <Dialog title={t('pins.place.title')} onClose={onClose} testID="place-dialog">
      <LocationSearch label={t('pins.place.search')} testID="place" onChoose={(location) => choose(placeAt(location))}>
        <Card flush>
          {place && !isJapan(place) && <Row icon="checkmark" title={placeName(place, words)} />}
          <Row
            icon={place && isJapan(place) ? 'checkmark' : 'map'}
            title={t('pins.place.japan')}
            testID="place-japan"
            onPress={() => choose(JAPAN)}
          />
          <Row
            icon={place ? 'close' : 'checkmark'}
            title={t('pins.place.none')}
            subtitle={t('pins.place.noneHint')}
            testID="place-none"
            onPress={() => choose(undefined)}
          />
        </Card>
      </LocationSearch>
      <Text size="caption" tone="quiet">
        {t('pins.place.hint')}
      </Text>
    </Dialog>
  )
}
