// Sets of charts for an empty Home. Each lists what it will pin before it pins anything.
import { findChart } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { FAMILY_ICONS } from '@/components/catalogue/familyIcons'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import type { IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Sheet } from '@/components/ui/Sheet'
import { useWords } from '@/lib/i18n/language'
import { labelOf } from '@/lib/charts/wording'
import {
  addStarter,
  allowedOf,
  chartsOf,
  likelyDestination,
  STARTER_NAMES,
  type Starter as StarterSet,
} from '@/lib/pins/starterSets'
import { useIsPro } from '@/lib/plan/entitlement'

const ICONS: Record<StarterSet, IconName> = { exam: 'school', sea: 'boat', air: 'airplane', week: 'calendar' }

export function StarterSets(): ReactNode {
  const { t, language } = useWords()
  const isPro = useIsPro()
  const [opened, setOpened] = useState<StarterSet | null>(null)

  function summary(set: StarterSet): string {
    const open = allowedOf(chartsOf(set))
    const names = (ids: string[]): string =>
      ids
        .flatMap((id) => findChart(id) ?? [])
        .map((chart) => chart.code ?? chart.shortNames[language])
        .join(' · ')
    const paid = chartsOf(set).filter((id) => !open.includes(id))
    return isPro ? names(open) : `${names(open)}\n${t('pins.starter.withPro', { charts: names(paid) })}`
  }

  return (
    <Card flush heading={t('pins.starter.heading')}>
      {STARTER_NAMES.map((set) => (
        <Row
          key={set}
          icon={ICONS[set]}
          title={t(`pins.starter.${set}`)}
          subtitle={summary(set)}
          testID={`starter-${set}`}
          onPress={() => setOpened(set)}
        />
      ))}
      {opened && <StarterSheet set={opened} onClose={() => setOpened(null)} />}
    </Card>
  )
}

function StarterSheet({ set, onClose }: { set: StarterSet; onClose: () => void }): ReactNode {
  const { t } = useWords()
  const all = chartsOf(set)
  const open = allowedOf(chartsOf(set))
  const needsPro = open.length < all.length
  const closing = (action: () => void) => (): void => {
    onClose()
    action()
  }
  const footer = (
    <>
      {needsPro && (
        <Button
          label={t('pins.starter.pinFree', { total: open.length })}
          testID="starter-pin-free"
          onPress={closing(() => addStarter(set, open, likelyDestination(set)))}
          style={styles.half}
        />
      )}
      <Button
        kind="primary"
        label={t(needsPro ? 'pins.starter.pinAllWithPro' : 'pins.starter.pinAll', { total: all.length })}
        testID="starter-pin-all"
        onPress={closing(() => addStarter(set, all, likelyDestination(set)))}
        style={styles.half}
      />
    </>
  )
  return (
    <Sheet title={t(`pins.starter.${set}`)} onClose={onClose} footer={footer}>
      <Card flush>
        {all
          .flatMap((id) => findChart(id) ?? [])
          .map(({ id, family }) =>
            open.includes(id) ? (
              <Row key={id} icon={FAMILY_ICONS[family]} title={labelOf(id)} />
            ) : (
              <Row key={id} icon="lock-closed" tone="quiet" title={labelOf(id)} subtitle={t('charts.state.locked')} />
            ),
          )}
      </Card>
    </Sheet>
  )
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } })
