// Finds a city, port or airport by name or code.
import { findLocations, type Location, type LocationKind } from '@chart-viewer/core/places'
import { useState, type ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Field, searchProps } from '@/components/ui/Field'
import type { IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'

const MOST_FOUND = 6
const LONGEST_QUERY = 60

const ICONS: Record<LocationKind, IconName> = {
  city: 'business',
  airport: 'airplane',
  port: 'boat',
  mountain: 'triangle',
  resort: 'trail-sign',
}

interface Props {
  label: string
  /** Finds only this kind. */
  kind?: LocationKind
  onChoose: (location: Location) => void
  /** The field is `{testID}-search`, and each answer `{testID}-{id}`. */
  testID: string
  /** Shown until something is found. */
  children?: ReactNode
}

export function LocationSearch({ label, kind, onChoose, testID, children }: Props): ReactNode {
  const { t, language } = useWords()
  const [query, setQuery] = useState('')
  const found = findLocations(query)
    .filter((location) => !kind || location.kind === kind)
    .slice(0, MOST_FOUND)
  return (
    <>
      <Field
        {...searchProps}
        label={label}
        placeholder={t('pins.place.example')}
        maxLength={LONGEST_QUERY}
        testID={`${testID}-search`}
        onChangeText={setQuery}
        onSubmitEditing={() => found[0] && onChoose(found[0])}
        error={query.trim() && found.length === 0 ? t('pins.place.notFound') : undefined}
      />
      {found.length === 0 ? (
        children
      ) : (
        <Card flush>
          {found.map((location) => (
            <Row
              key={location.id}
              icon={ICONS[location.kind]}
              title={location.names[language]}
              subtitle={[location.prefecture[language], location.icao].filter(Boolean).join(' · ')}
              testID={`${testID}-${location.id}`}
              onPress={() => onChoose(location)}
            />
          ))}
        </Card>
      )}
    </>
  )
}
