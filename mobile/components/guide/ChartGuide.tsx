// How to read a chart, as a column for its parent to scroll. It requests nothing, so it is whole offline and when locked.
import type { ChartDef } from '@chart-viewer/core'
import { guideTo } from '@chart-viewer/core/guide'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'
import { togglePin } from '@/lib/pins/actions'
import { useIsPinned } from '@/lib/pins/store'
import { useIsLocked, verdictOn, whenDeclined } from '@/lib/plan/access'
import { openChart, openGuide } from '@/lib/shell/navigation'

import { Companions } from './Companions'
import { Key } from './Key'
import { PanelList } from './PanelList'
import { Sources } from './Sources'
import { Timetable } from './Timetable'
import { Tips } from './Tips'

interface Props {
  chart: ChartDef
  /** Shows the guide of a chart to read with this one. */
  onChoose?: (chart: ChartDef) => void
  /** Called before another screen opens, which would otherwise come up under the guide. */
  onLeave?: () => void
}

const showGuide = ({ id }: ChartDef): void => openGuide(id)

export function ChartGuide({ chart, onChoose = showGuide, onLeave }: Props): ReactNode {
  const { t, language } = useWords()
  const guide = guideTo(chart)
  const isLocked = useIsLocked(chart.id)
  const isPinned = useIsPinned(chart.id)

  const returnIfDeclined = (): void => onLeave && whenDeclined(() => showGuide(chart))
  function open(panel?: number): void {
    onLeave?.()
    openChart(chart.id, panel === undefined ? {} : { panel })
    returnIfDeclined()
  }
  function pin(): void {
    if (!isPinned && !verdictOn({ action: 'pin', chartId: chart.id }).allowed) onLeave?.()
    togglePin(chart.id)
    returnIfDeclined()
  }

  return (
    <View testID="chart-guide" style={styles.guide}>
      <View style={styles.names}>
        {chart.code && (
          <Text face="figures" tone="accent">
            {chart.code}
          </Text>
        )}
        <Text role="heading" aria-level={2} size="title" face="strong">
          {unbroken(chart.names[language])}
        </Text>
        <Text size="caption" tone="quiet">
          {unbroken(chart.names[language === 'en' ? 'ja' : 'en'])}
        </Text>
      </View>
      <Text>{unbroken(chart.purpose[language])}</Text>
      <View style={styles.actions}>
        <Button
          icon={isPinned ? 'pin' : 'pin-outline'}
          label={t(isPinned ? 'pins.unpin' : 'pins.pin')}
          testID="guide-pin"
          onPress={pin}
          style={styles.action}
        />
        <Button
          kind="primary"
          icon={isLocked ? 'lock-closed' : undefined}
          label={t(isLocked ? 'plan.unlockPro' : 'guide.open')}
          testID="guide-open"
          onPress={() => open()}
          style={styles.action}
        />
      </View>

      {chart.isExternalPage ? (
        <Text size="small" tone="quiet">
          {t('guide.mapPage')}
        </Text>
      ) : (
        <>
          <PanelList chart={chart} groups={guide.groups} onOpen={open} />
          <Tips tips={guide.tips} />
          <Key guide={guide} heading={t('guide.key')} />
          <Timetable chart={chart} />
        </>
      )}
      <Companions charts={guide.companions} onChoose={onChoose} />
      <Sources chart={chart} references={guide.references} />
    </View>
  )
}

const styles = StyleSheet.create({
  guide: { gap: space.md },
  names: { gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
})
