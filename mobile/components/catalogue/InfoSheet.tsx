// What a chart shows, when it comes, and where it is from. It opens for locked charts too, and offline.
import { chartLabel, creditLine, formatTime, nextReleaseAfter, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { leadWords, levelWords, scheduleWords } from '@/lib/catalogue/wording'
import { useByServerTime } from '@/lib/charts/serverState'
import { useWords } from '@/lib/i18n/language'
import { togglePin } from '@/lib/pins/actions'
import { useIsPinned } from '@/lib/pins/store'
import { useIsLocked, verdictOn } from '@/lib/plan/access'
import { openPage } from '@/lib/platform/openPage'
import { openChart } from '@/lib/shell/navigation'

import { LatestPreview } from './LatestPreview'

export function InfoSheet({ chart, onClose }: { chart: ChartDef; onClose: () => void }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const isLocked = useIsLocked(chart.id)
  const isPinned = useIsPinned(chart.id)
  const next = useByServerTime((now) => nextReleaseAfter(chart.schedule, now))
  const facts = [
    [t('catalogue.facts.panels'), chart.panels.map(({ title }) => title[language]).join('; ')],
    [t('catalogue.facts.levels'), levelWords(chart, words)],
    [t('catalogue.facts.leads'), leadWords(chart, words)],
    [t(`catalogue.facts.${chart.timeBasis}`), !chart.isExternalPage && scheduleWords(chart, words)],
    [t('catalogue.facts.next'), next && formatTime(next, language)],
  ] as const

  function pin(): void {
    // The Paywall would open underneath the sheet.
    if (!isPinned && !verdictOn({ action: 'pin', chartId: chart.id }).allowed) onClose()
    togglePin(chart.id)
  }
  function open(): void {
    onClose()
    openChart(chart.id)
  }

  const footer = (
    <>
      <Button
        icon={isPinned ? 'pin' : 'pin-outline'}
        label={t(isPinned ? 'pins.unpin' : 'pins.pin')}
        testID="info-pin"
        onPress={pin}
        style={styles.half}
      />
      <Button
        kind="primary"
        icon={isLocked ? 'lock-closed' : undefined}
        label={t(isLocked ? 'plan.unlockPro' : 'catalogue.open')}
        testID="info-open"
        onPress={open}
        style={styles.half}
      />
    </>
  )
  return (
    <Sheet title={chartLabel(chart, language)} onClose={onClose} footer={footer} testID="chart-info">
      <Text size="small" tone="quiet">
        {`${chart.names[language]}\n${chart.names[language === 'en' ? 'ja' : 'en']}`}
      </Text>
      <Text>{chart.purpose[language]}</Text>
      {!isLocked && !chart.isExternalPage && <LatestPreview chart={chart} />}
      <Card flush>
        {facts.map(([name, value]) => (value ? <Row key={name} title={value} subtitle={name} /> : null))}
        <Row
          title={t('charts.officialPage')}
          subtitle={creditLine(chart, language)}
          trailing={<Icon name="open-outline" />}
          onPress={() => openPage(chart.pages[language])}
        />
      </Card>
    </Sheet>
  )
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } })
