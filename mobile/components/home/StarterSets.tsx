// The starter sets. Each shows what it will pin, and where, before it pins anything.
import { chartOfPin, findChart } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { Heading } from '@/components/ui/Heading'
import type { IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Strip } from '@/components/ui/Strip'
import { useWords } from '@/lib/i18n/language'
import { keysIn } from '@/lib/pins/sets'
import {
  addStarter,
  allowedOf,
  keysOf,
  choicesFor,
  likelySet,
  newSetFor,
  placesAskedBy,
  STARTER_NAMES,
  type Places,
  type Starter,
} from '@/lib/pins/starterSets'
import { findSet, nameOf, usePins, useSets } from '@/lib/pins/store'
import { pinLabel } from '@/lib/pins/wording'
import { useIsPro } from '@/lib/plan/entitlement'

const ICONS: Record<Starter, IconName> = { exam: 'school', sea: 'boat', air: 'airplane', week: 'calendar' }
const NEW_SET = 'new'

export function StarterList({ heading, onOpen }: { heading: string; onOpen: (starter: Starter) => void }): ReactNode {
  const { t } = useWords()
  return (
    <Card flush heading={heading}>
      {STARTER_NAMES.map((starter) => (
        <Row
          key={starter}
          icon={ICONS[starter]}
          title={t(`pins.starter.${starter}`)}
          subtitle={t(`pins.starter.about.${starter}`)}
          testID={`starter-${starter}`}
          onPress={() => onOpen(starter)}
        />
      ))}
    </Card>
  )
}

interface QuestionProps {
  label: string
  answers: { id: string; label: string }[]
  chosenId?: string
  onChoose: (id: string) => void
  testID: string
}

function Question({ label, answers, chosenId = '', onChoose, testID }: QuestionProps): ReactNode {
  return (
    <>
      <Heading>{label}</Heading>
      <Strip label={label} items={answers} chosenId={chosenId} testID={testID}>
        {({ id, label: answer }) => (
          <Chip label={answer} chosen={id === chosenId} testID={`${testID}-${id}`} onPress={() => onChoose(id)} />
        )}
      </Strip>
    </>
  )
}

interface Page {
  title: string
  children: ReactNode
  footer: ReactNode
}

export function useStarterPage(starter: Starter | null, onAdded: () => void): Page | null {
  const words = useWords()
  const { t, language } = words
  const isPro = useIsPro()
  const sets = useSets()
  const [places, setPlaces] = useState<Places>({})
  const [chosenSets, setChosenSets] = useState<Partial<Record<Starter, string>>>({})
  const set = usePins(() => (starter ? findSet(chosenSets[starter] ?? likelySet(starter)?.id ?? NEW_SET) : undefined))
  const newSet = usePins(() => (starter ? newSetFor(starter) : undefined))
  const all = starter ? keysOf(starter, places) : []
  const allowed = usePins(() => allowedOf(all))
  if (!starter) return null

  const destination = set ? { setId: set.id } : newSet
  const unanswered = placesAskedBy(starter).find((place) => !places[place])
  const isThere = (key: string): boolean => set !== undefined && keysIn(set).includes(key)
  const freeToAdd = allowed.filter((id) => !isThere(id)).length
  const isComplete = !unanswered && all.every(isThere)
  const needsPro = !isPro && allowed.length < all.length
  const add = (keys: string[]) => (): void => {
    onAdded()
    if (destination) addStarter(starter, keys, destination)
  }

  const children = (
    <>
      {placesAskedBy(starter).map((place) => (
        <Question
          key={place}
          label={t(`pins.starter.${place}`)}
          answers={choicesFor(place).map(({ chartId, name }) => ({ id: chartId, label: name[language] }))}
          chosenId={places[place]}
          testID={`starter-${place}`}
          onChoose={(chartId) => setPlaces({ ...places, [place]: chartId })}
        />
      ))}
      {(sets.length > 1 || sets.some(({ pins }) => pins.length > 0)) && (
        <Question
          label={t('pins.starter.into')}
          answers={[
            ...(newSet ? [{ id: NEW_SET, label: t('pins.sets.new') }] : []),
            ...sets.map((one) => ({ id: one.id, label: nameOf(one, words) })),
          ]}
          chosenId={set?.id ?? NEW_SET}
          testID="starter-into"
          onChoose={(setId) => setChosenSets({ [starter]: setId })}
        />
      )}
      <Card flush>
        {all.map((id) => {
          const chart = findChart(chartOfPin(id))
          if (!chart) return null
          const { family, tier } = chart
          if (isThere(id))
            return <Row key={id} icon="checkmark" tone="good" title={pinLabel(id, words)} subtitle={t('pins.pinned')} />
          if (allowed.includes(id)) return <Row key={id} icon={FAMILY_ICONS[family]} title={pinLabel(id, words)} />
          const reason = t(tier === 'pro' ? 'charts.state.locked' : 'pins.starter.overLimit')
          return <Row key={id} icon="lock-closed" tone="quiet" title={pinLabel(id, words)} subtitle={reason} />
        })}
      </Card>
    </>
  )
  const pinAll = t(needsPro ? 'pins.starter.pinAllWithPro' : 'pins.starter.pinAll', { total: all.length })
  const footer = (
    <>
      {needsPro && freeToAdd > 0 && (
        <Button
          label={t('pins.starter.pinFree', { total: freeToAdd })}
          testID="starter-pin-free"
          onPress={add(allowed)}
          style={styles.half}
        />
      )}
      <Button
        kind="primary"
        label={unanswered ? t(`pins.starter.choose.${unanswered}`) : isComplete ? t('pins.starter.complete') : pinAll}
        testID="starter-pin-all"
        disabled={unanswered !== undefined || isComplete}
        onPress={add(all)}
        style={styles.half}
      />
    </>
  )
  return { title: t(`pins.starter.${starter}`), children, footer }
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } })
