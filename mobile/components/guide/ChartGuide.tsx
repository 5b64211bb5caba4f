// How to read a chart, as a column for its parent to scroll. It requests nothing, so it is whole offline and when locked.
import { creditLine, type ChartDef } from '@chart-viewer/core'
import { guideTo } from '@chart-viewer/core/guide'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'
import { togglePin } from '@/lib/pins/actions'
import { useIsPinned } from '@/lib/pins/store'
import { useIsLocked, verdictOn } from '@/lib/plan/access'
import { openPage } from '@/lib/platform/host'
import { openChart, openGuide } from '@/lib/shell/navigation'

import { Companions } from './Companions'
import { Key } from './Key'
import { PanelList } from './PanelList'
import { Timetable } from './Timetable'

interface Props {
  chart: ChartDef
  /** Shows the guide of a chart to read with this one. */
  onChoose?: (chart: ChartDef) => void
  /** Called before another screen opens, which would otherwise come up under the guide. */
  onLeave?: () => void
}

export function ChartGuide({ chart, onChoose = ({ id }) => openGuide(id), onLeave }: Props): ReactNode {
  const { t, language } = useWords()
  const { groups, key, tips, companions, references } = useMemo(() => guideTo(chart), [chart])
  const isLocked = useIsLocked(chart.id)
  const isPinned = useIsPinned(chart.id)

  function open(panel?: number): void {
    onLeave?.()
    openChart(chart.id, panel === undefined ? {} : { panel })
  }
  function pin(): void {
    if (!isPinned && !verdictOn({ action: 'pin', chartId: chart.id }).allowed) onLeave?.()
    togglePin(chart.id)
  }
  const outside = <Icon name="open-outline" size={18} />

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
          <PanelList chart={chart} groups={groups} onOpen={open} />
          {tips.length > 0 && (
            <Card heading={t('guide.tips')} testID="guide-tips">
              {tips.map((tip) => (
                <View key={tip.en} style={styles.tip}>
                  <Icon name="eye-outline" size={18} />
                  <Text style={styles.tipWords}>{unbroken(tip[language])}</Text>
                </View>
              ))}
            </Card>
          )}
          <Key parts={key} />
          <Timetable chart={chart} />
        </>
      )}
      <Companions charts={companions} onChoose={onChoose} />

      <Card flush heading={t('guide.references')} testID="guide-references">
        <Row
          title={t('charts.officialPage')}
          subtitle={creditLine(chart, language)}
          trailing={outside}
          onPress={() => openPage(chart.pages[language])}
        />
        {references.map(({ name, address }) =>
          address ? (
            <Row key={address} title={name[language]} trailing={outside} onPress={() => openPage(address)} />
          ) : (
            <Row key={name.en} title={name[language]} />
          ),
        )}
      </Card>
      <Text size="caption" tone="quiet">
        {t('guide.caution')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  guide: { gap: space.md },
  names: { gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  tipWords: { flex: 1 },
})
