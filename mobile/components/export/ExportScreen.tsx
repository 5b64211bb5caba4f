// Export. Offline it takes the cached pictures, and names any chart that it lacks.
import { findChart, isoTime } from '@chart-viewer/core'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CaptureStage } from '@/components/ink/CaptureStage'
import { SetTabs } from '@/components/pins/SetTabs'
import { Gate } from '@/components/plan/Gate'
import { BrowseButton } from '@/components/shell/BrowseButton'
import { NotFound } from '@/components/shell/NotFound'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Chip, ChipGroup } from '@/components/ui/Chip'
import { Heading } from '@/components/ui/Heading'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { readingColumn, space } from '@/constants/theme'
import { useChipTime } from '@/lib/charts/chipTime'
import type { Choice } from '@/lib/export/gather'
import { useExporter, withoutMissing, type Output } from '@/lib/export/exporter'
import { useSetChoices } from '@/lib/export/useSetChoices'
import { useWords } from '@/lib/i18n/language'
import { useReadablePins } from '@/lib/pins/readable'
import { findSet, shownSet, usePins } from '@/lib/pins/store'
import type { ExportFormat } from '@/lib/platform/shareTypes'

import { ChoiceRow } from './ChoiceRow'
import { ExportStatus } from './ExportStatus'

export function ExportScreen(): ReactNode {
  const { chart: id, time } = useLocalSearchParams<{ chart?: string; time?: string }>()
  if (!id) return <ExportForm />
  const chart = findChart(String(id))
  const exactTime = isoTime.safeParse(time).data
  if (!chart) return <NotFound chartId={String(id)} />
  if (chart.isExternalPage || (time && !exactTime)) return <NotFound />
  return (
    <Gate intent={{ action: 'export', chartId: chart.id }}>
      <ExportForm key={chart.id} current={{ chart, time: exactTime }} />
    </Gate>
  )
}

function ExportForm({ current }: { current?: Choice }): ReactNode {
  const { t } = useWords()
  const [setId, setSetId] = useState(() => shownSet().id)
  const hasPins = useReadablePins().length > 0
  const set = usePins(() => findSet(setId) ?? shownSet())
  const { choices: ofSet, ticked, time } = useSetChoices(set)
  const chipTime = useChipTime()
  const pinned = ofSet.map((choice) => (choice.chart === current?.chart ? current : choice))
  const choices = current && !pinned.includes(current) ? [current, ...pinned] : pinned
  const idsOf = (some: Choice[]): string[] => some.map(({ chart }) => chart.id)
  // Each set keeps its own ticks while another is shown.
  const [ticksBySet, setTicksBySet] = useState<Record<string, string[]>>({})
  const chosenIds = ticksBySet[setId] ?? idsOf(current ? [current] : ticked)
  const setChosenIds = (ids: string[]): void => setTicksBySet({ ...ticksBySet, [setId]: ids })
  const [format, setFormat] = useState<ExportFormat>('pdf')
  const [isPrinting, setIsPrinting] = useState(false)
  const exporter = useExporter()
  const chosen = choices.filter(({ chart }) => chosenIds.includes(chart.id))
  const isAllChosen = chosen.length === choices.length
  const toggle = (id: string): void =>
    setChosenIds(chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
  const rest = withoutMissing(chosen, exporter.state)
  function run(some: Choice[], output: Output): void {
    setIsPrinting(output === 'print')
    const isFromSet = some.every(({ chart }) => pinned.some((one) => one.chart === chart))
    exporter.exportCharts(some, output, (isFromSet && set.name) || undefined)
  }

  if (!current && !hasPins) {
    return (
      <Screen title={t('exporting.title')}>
        <Notice icon="share-outline" title={t('exporting.empty')} message={t('exporting.emptyHint')}>
          <BrowseButton />
        </Notice>
      </Screen>
    )
  }

  const footer = (
    <View style={styles.footer}>
      <CaptureStage />
      <ExportStatus exporter={exporter}>
        {rest.length > 0 && (
          <Button
            label={t(isPrinting ? 'exporting.printWithoutThem' : 'exporting.withoutThem', { number: rest.length })}
            testID="export-rest"
            onPress={() => run(rest, isPrinting ? 'print' : format)}
          />
        )}
      </ExportStatus>
      <View style={styles.buttons}>
        <Button
          icon="print-outline"
          label={t('exporting.print')}
          testID="export-print"
          disabled={chosen.length === 0 || exporter.isBusy}
          onPress={() => run(chosen, 'print')}
        />
        <Button
          kind="primary"
          icon="share-outline"
          label={t('exporting.run', { number: chosen.length })}
          testID="export-run"
          disabled={chosen.length === 0 || exporter.isBusy}
          onPress={() => run(chosen, format)}
          style={styles.run}
        />
      </View>
    </View>
  )
  return (
    <Screen scrolls title={t('exporting.title')} footer={footer}>
      <Heading>{t('exporting.format')}</Heading>
      <ChipGroup label={t('exporting.format')}>
        {(['pdf', 'png'] as const).map((one) => (
          <Chip
            key={one}
            label={t(`exporting.formats.${one}`)}
            testID={`export-format-${one}`}
            chosen={one === format}
            onPress={() => setFormat(one)}
          />
        ))}
      </ChipGroup>
      <View style={styles.listHead}>
        <Heading>
          {time === undefined
            ? t('exporting.charts')
            : t('pins.time.charts', { time: chipTime({ from: time, to: time }) })}
        </Heading>
        <Button
          kind="plain"
          label={t(isAllChosen ? 'exporting.chooseNone' : 'exporting.chooseAll')}
          testID="export-all"
          onPress={() => setChosenIds(isAllChosen ? [] : idsOf(choices))}
        />
      </View>
      <SetTabs chosenId={setId} onChoose={setSetId} />
      <Card flush>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.chart.id}
            choice={choice}
            isChosen={chosen.includes(choice)}
            onToggle={() => toggle(choice.chart.id)}
          />
        ))}
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  listHead: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: -space.sm },
  footer: readingColumn,
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, margin: space.lg, marginTop: space.sm },
  run: { flexGrow: 1 },
})
