// Chooses the part of the Earth that a set's maps show.
import { JAPAN, type SetPlace } from '@chart-viewer/core'
import { findLocations, type LocationKind } from '@chart-viewer/core/places'
import { useState, type ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { Field } from '@/components/ui/Field'
import type { IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { givePlace } from '@/lib/pins/actions'
import { isJapan, placeAt, placeName } from '@/lib/pins/place'
import type { PinSet } from '@/lib/pins/sets'

const MOST_FOUND = 8
const LONGEST_QUERY = 60

const ICONS: Record<LocationKind, IconName> = {
  city: 'business',
  airport: 'airplane',
  port: 'boat',
  mountain: 'triangle',
  resort: 'trail-sign',
}

export function PlaceDialog({ set, onClose }: { set: PinSet; onClose: () => void }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const [query, setQuery] = useState('')
  const found = findLocations(query).slice(0, MOST_FOUND)
  const { place } = set
  function choose(chosen: SetPlace | undefined): void {
    onClose()
    givePlace(set.id, chosen)
  }
  return (
    <Dialog title={t('pins.place.title')} onClose={onClose} testID="place-dialog">
      <Field
        label={t('pins.place.search')}
        placeholder={t('pins.place.example')}
        maxLength={LONGEST_QUERY}
        autoCorrect={false}
        returnKeyType="search"
        testID="place-search"
        onChangeText={setQuery}
        onSubmitEditing={() => found[0] && choose(placeAt(found[0]))}
        error={query.trim() && found.length === 0 ? t('pins.place.notFound') : undefined}
      />
      <Card flush>
        {found.map((location) => (
          <Row
            key={location.id}
            icon={ICONS[location.kind]}
            title={location.names[language]}
            subtitle={[location.prefecture[language], location.icao].filter(Boolean).join(' · ')}
            testID={`place-${location.id}`}
            onPress={() => choose(placeAt(location))}
          />
        ))}
        {found.length === 0 && (
          <>
            {place && !isJapan(place) && <Row icon="checkmark" tone="good" title={placeName(place, words)} />}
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
          </>
        )}
      </Card>
      <Text size="caption" tone="quiet">
        {t('pins.place.hint')}
      </Text>
    </Dialog>
  )
}
