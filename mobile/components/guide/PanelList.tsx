// A chart's diagram, beside what each of its panels shows and a way to open on it.
import type { ChartDef } from '@chart-viewer/core'
import type { PanelGroup } from '@chart-viewer/core/guide'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'

import { ChartDiagram } from './ChartDiagram'

interface Props {
  chart: ChartDef
  groups: PanelGroup[]
  onOpen: (panel: number) => void
}

export function PanelList({ chart, groups, onOpen }: Props): ReactNode {
  const { t, language } = useWords()
  const hasSeveral = chart.panels.length > 1
  const labels = chart.panels.map(({ label }) => label[language])
  return (
    <Card heading={t('guide.panels')} testID="guide-panels" style={styles.card}>
      <ChartDiagram chart={chart} size={hasSeveral ? 200 : 88} labels={hasSeveral ? labels : undefined} />
      <View style={[styles.groups, hasSeveral && styles.wide]}>
        {groups.map(({ title, panels }) => (
          <View key={title.en} style={styles.group}>
            <Text style={styles.title}>{unbroken(title[language])}</Text>
            {hasSeveral && chart.layout && (
              <View style={styles.buttons}>
                {panels.map((panel) => (
                  <Button
                    key={panel.id}
                    label={panel.label[language]}
                    spokenLabel={t('guide.openPanel', { panel: panel.label[language] })}
                    testID={`guide-panel-${panel.id}`}
                    onPress={() => onOpen(chart.panels.indexOf(panel))}
                  />
                ))}
              </View>
            )}
          </View>
        ))}
        {chart.leadHours.length > 0 && (
          <Text size="small" tone="quiet">
            {t('guide.leads', { list: chart.leadHours.join(language === 'ja' ? '・' : ', ') })}
          </Text>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.lg },
  groups: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: space.md },
  wide: { flexBasis: 220 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})
