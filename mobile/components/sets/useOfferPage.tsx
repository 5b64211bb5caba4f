// What ready-made sets hold, where they would go, and the buttons that add them. Nothing changes until one is pressed.
import { chartOfPin, distinct, findChart, SET_LIMIT } from '@chart-viewer/core'
import type { SharedSet } from '@chart-viewer/core/setLink'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { allowedOf, intakeOf, likelyDestination, NEW_SET, takeOffers } from '@/lib/pins/offers'
import { placeName } from '@/lib/pins/place'
import { nameOf, usePins, useSets } from '@/lib/pins/store'
import { pinLabel } from '@/lib/pins/wording'
import { useIsPro } from '@/lib/plan/entitlement'

import { Question } from './Question'

export interface Page {
  title: string
  children: ReactNode
  footer?: ReactNode
}

interface Options {
  /** Of the buttons that add everything, what the free plan allows, and everything after a purchase. */
  testIDs: { all: string; free: string; withPro: string }
  /** A dialog must close before the Paywall can open. */
  onPress?: () => void
  onDone?: () => void
}

function PinRow({ pinKey, isThere, isAllowed }: { pinKey: string; isThere: boolean; isAllowed: boolean }): ReactNode {
  const words = useWords()
  const { t } = words
  const chart = findChart(chartOfPin(pinKey))
  const title = pinLabel(pinKey, words)
  if (isThere) return <Row icon="checkmark" tone="good" title={title} subtitle={t('pins.pinned')} />
  if (isAllowed) return <Row icon={chart && FAMILY_ICONS[chart.family]} title={title} />
  const reason = t(chart?.tier === 'pro' ? 'charts.state.locked' : 'pins.starter.overLimit')
  return <Row icon="lock-closed" tone="quiet" title={title} subtitle={reason} />
}

/** Several offers each go to the set of their name. For one, the user chooses. */
export function useOfferPage(offers: SharedSet[], { testIDs, onPress, onDone }: Options): Omit<Page, 'title'> {
  const words = useWords()
  const { t } = words
  const isPro = useIsPro()
  const sets = useSets()
  const [chosenId, setChosenId] = useState<string>()
  const only = offers.length === 1 ? offers[0] : undefined
  const destination = usePins(() => only && (chosenId ?? likelyDestination(only)))
  // Joined, as a list of lists would be a new value at every read.
  const added = usePins(() => intakeOf(offers, destination).results.map((result) => result?.added.join())).map((keys) =>
    keys?.split(',').filter(Boolean),
  )
  const allowed = usePins(() => allowedOf(distinct(offers.flatMap(({ keys }) => keys))))
  const toAdd = added.flatMap((keys) => keys ?? [])
  const freeToAdd = toAdd.filter((key) => allowed.includes(key))
  const needsPro = !isPro && freeToAdd.length < toAdd.length
  const add = (some: SharedSet[]) => (): void => {
    onPress?.()
    takeOffers(some, destination, onDone)
  }
  const freeOffers = offers
    .map((offer) => ({ ...offer, keys: offer.keys.filter((key) => allowed.includes(key)) }))
    .filter(({ keys }) => keys.length > 0)

  const children = (
    <>
      {destination && (sets.length > 1 || sets.some(({ pins }) => pins.length > 0)) && (
        <Question
          label={t('pins.starter.into')}
          answers={[
            ...(sets.length < SET_LIMIT ? [{ id: NEW_SET, label: t('pins.sets.new') }] : []),
            ...sets.map((one) => ({ id: one.id, label: nameOf(one, words) })),
          ]}
          chosenId={destination}
          testID="starter-into"
          onChoose={setChosenId}
        />
      )}
      {offers.map(({ name, keys, place }, index) => (
        <Card key={index} flush testID={`offer-${index}`}>
          <Row
            title={name ?? t('pins.heading')}
            subtitle={
              added[index]
                ? [t('sets.tiles', { total: keys.length }), place && placeName(place, words)]
                    .filter(Boolean)
                    .join(' · ')
                : t('pins.sets.full', { limit: SET_LIMIT })
            }
          />
          {added[index] &&
            keys.map((key) => (
              <PinRow key={key} pinKey={key} isThere={!added[index]?.includes(key)} isAllowed={allowed.includes(key)} />
            ))}
        </Card>
      ))}
    </>
  )
  const pinAll = t(needsPro ? 'pins.starter.pinAllWithPro' : 'pins.starter.pinAll', { total: toAdd.length })
  const footer = (
    <>
      {needsPro && freeToAdd.length > 0 && (
        <Button
          label={t('pins.starter.pinFree', { total: freeToAdd.length })}
          testID={testIDs.free}
          onPress={add(freeOffers)}
          style={styles.half}
        />
      )}
      <Button
        kind="primary"
        label={toAdd.length > 0 ? pinAll : t('pins.starter.complete')}
        testID={needsPro ? testIDs.withPro : testIDs.all}
        disabled={toAdd.length === 0}
        onPress={add(offers)}
        style={styles.half}
      />
    </>
  )
  return { children, footer }
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } })
