// Report Detail. It shows the report's own files, so it works whole offline and on any plan.
import { formatTimeWithYear } from '@chart-viewer/core'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { ExportStatus } from '@/components/export/ExportStatus'
import { CaptureStage } from '@/components/ink/CaptureStage'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { colors, space } from '@/constants/theme'
import { useExport } from '@/lib/export/useExport'
import { useWords } from '@/lib/i18n/language'
import { editReport } from '@/lib/ink/start'
import { askToDelete } from '@/lib/reports/actions'
import { sceneOf } from '@/lib/reports/scene'
import type { Report } from '@/lib/reports/record'
import { reports } from '@/lib/reports/store'
import { goBack } from '@/lib/shell/navigation'
import { useZoom } from '@/lib/viewer/useZoom'

import { RenameSheet } from './RenameSheet'
import { SceneCaption, SceneCredit } from './SceneCaption'
import { SyncPill } from './SyncPill'

export function ReportScreen(): ReactNode {
  const { t } = useWords()
  const { id } = useLocalSearchParams<{ id: string }>()
  const report = useStore(reports, (records) => records[id])
  if (report?.deleted === false) return <ReportDetail key={report.id} report={report} />
  return (
    <Screen title={t('reports.report')}>
      <Notice icon="document-text-outline" title={t('reports.gone')}>
        <Button label={t('common.reports')} onPress={() => router.dismissTo('/reports')} />
      </Notice>
    </Screen>
  )
}

function ReportDetail({ report }: { report: Report }): ReactNode {
  const { t, language } = useWords()
  const zoom = useZoom()
  const exporter = useExport()
  const [isRenaming, setIsRenaming] = useState(false)
  const scene = sceneOf(report)
  const captioned = (label: string): { label: string; caption: string } => ({ label, caption: label })

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="brush-outline"
        {...captioned(t('reports.edit'))}
        testID="report-edit"
        onPress={() => editReport(report)}
      />
      <IconButton
        icon="text-outline"
        {...captioned(t('reports.rename'))}
        testID="report-rename"
        onPress={() => setIsRenaming(true)}
      />
      {(['pdf', 'png'] as const).map((format) => (
        <IconButton
          key={format}
          icon={format === 'pdf' ? 'document-outline' : 'image-outline'}
          label={t('exporting.asFormat', { format: format.toUpperCase() })}
          caption={format.toUpperCase()}
          testID={`report-export-${format}`}
          disabled={exporter.isBusy}
          onPress={() => exporter.exportReport(report, format)}
        />
      ))}
      <IconButton
        icon="trash-outline"
        tone="danger"
        {...captioned(t('reports.delete'))}
        testID="report-delete"
        onPress={async () => (await askToDelete(report)) && goBack()}
      />
    </View>
  )

  return (
    <Screen title={t('reports.report')} footer={actions}>
      <CaptureStage />
      <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.wordsContent}>
        <Text role="heading" size="title" face="strong" testID="report-heading">
          {report.title}
        </Text>
        <SceneCaption scene={scene} />
        <View style={styles.facts}>
          <SyncPill state={report.syncState} />
          <Text size="caption" tone="quiet">
            {t('reports.created', { time: formatTimeWithYear(report.createdAt, language) })}
          </Text>
        </View>
        {report.note !== '' && (
          <Text selectable testID="report-note-text">
            {report.note}
          </Text>
        )}
      </ScrollView>
      <ZoomSurface zoom={zoom} picture={report.base} label={report.title} testID="report-image">
        {() => <StoredImage path={report.renderUri} />}
      </ZoomSurface>
      <SceneCredit scene={scene} />
      <ExportStatus exporter={exporter} />
      <RenameSheet report={report} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  words: { flexGrow: 0, maxHeight: '40%' },
  wordsContent: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: space.xs,
    backgroundColor: colors.bar,
  },
})
