// Report Detail. It shows the report's own files, so it works whole offline and on any plan.
import { characterCount, formatTimeWithYear } from '@chart-viewer/core'
import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { ExportStatus } from '@/components/export/ExportStatus'
import { CaptureStage } from '@/components/ink/CaptureStage'
import { Button } from '@/components/ui/Button'
import { DemoPill } from '@/components/ui/DemoPill'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { Action } from '@/components/viewer/ActionBar'
import { ChartLayout } from '@/components/viewer/ChartLayout'
import { StoredImage } from '@/components/viewer/StoredImage'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { space } from '@/constants/theme'
import { useExporter } from '@/lib/export/exporter'
import { useWords } from '@/lib/i18n/language'
import { editReport } from '@/lib/ink/start'
import { files } from '@/lib/platform/files'
import { askToDelete } from '@/lib/reports/actions'
import { sceneOf } from '@/lib/reports/scene'
import type { Report } from '@chart-viewer/core/reportRecord'
import { reports } from '@/lib/reports/store'
import { goBack } from '@/lib/shell/navigation'
import { reachOfDeleting } from '@/lib/sync/actions'
import { syncStatus } from '@/lib/sync/runner'
import { useZoom } from '@/lib/viewer/useZoom'

import { RenameDialog } from './RenameDialog'
import { ReportPills } from './ReportPills'
import { SceneCaption, SceneCredit } from '@/components/ink/SceneCaption'

/** A longer one is set smaller, to leave room for the note. */
const SHORT_TITLE = 20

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

/** A backup may bring a record without its files. Sync may then bring them, so each round's end looks again. */
function useIsMissing(path: string): boolean {
  const [missingPath, setMissingPath] = useState<string>()
  const isSyncing = useStore(syncStatus, ({ isRunning }) => isRunning)
  useEffect(() => {
    files.exists(path).then(
      (isThere) => setMissingPath(isThere ? undefined : path),
      // A failed read says nothing about the file.
      () => undefined,
    )
  }, [path, isSyncing])
  return missingPath === path
}

function ReportDetail({ report }: { report: Report }): ReactNode {
  const { t, language } = useWords()
  const zoom = useZoom()
  const exporter = useExporter()
  const [isRenaming, setIsRenaming] = useState(false)
  const scene = sceneOf(report)
  const isMissing = useIsMissing(report.renderUri)

  const actions = (
    <>
      <Action
        icon="brush-outline"
        label={t('reports.edit')}
        repeats={false}
        testID="report-edit"
        onPress={() => editReport(report)}
      />
      <Action
        icon="text-outline"
        label={t('reports.rename')}
        repeats={false}
        testID="report-rename"
        onPress={() => setIsRenaming(true)}
      />
      {(['pdf', 'png'] as const).map((format) => (
        <Action
          key={format}
          icon={format === 'pdf' ? 'document-outline' : 'image-outline'}
          label={t('exporting.asFormat', { format: format.toUpperCase() })}
          caption={format.toUpperCase()}
          testID={`report-export-${format}`}
          disabled={exporter.isBusy}
          onPress={() => exporter.exportReport(report, format)}
        />
      ))}
      <Action
        icon="print-outline"
        label={t('exporting.print')}
        testID="report-print"
        disabled={exporter.isBusy}
        onPress={() => exporter.exportReport(report, 'print')}
      />
      <Action
        icon="trash-outline"
        tone="danger"
        label={t('reports.delete')}
        repeats={false}
        testID="report-delete"
        onPress={async () => (await askToDelete(report, reachOfDeleting(report))) && goBack()}
      />
    </>
  )

  return (
    <ChartLayout
      isWordy
      title={t('reports.report')}
      caption={
        <View style={styles.caption}>
          <Text
            role="heading"
            size={characterCount(report.title) > SHORT_TITLE ? 'caption' : 'body'}
            face="strong"
            testID="report-heading"
          >
            {report.title}
          </Text>
          <SceneCaption scene={scene} />
        </View>
      }
      credit={null}
      controls={
        <View style={styles.facts}>
          {report.demo && <DemoPill />}
          {report.note !== '' && (
            <Text selectable testID="report-note-text">
              {report.note}
            </Text>
          )}
          <View style={styles.foot}>
            <View style={styles.standing}>
              <ReportPills report={report} />
              <Text size="micro" tone="quiet">
                {t('reports.created', { time: formatTimeWithYear(report.createdAt, language) })}
              </Text>
            </View>
            <SceneCredit scene={scene} />
          </View>
        </View>
      }
      actions={actions}
    >
      <CaptureStage />
      {isMissing ? (
        <Notice
          testID="report-missing"
          icon="image-outline"
          title={t('reports.noPicture')}
          message={t('reports.noPictureHint')}
        />
      ) : (
        <ZoomSurface zoom={zoom} picture={report.base} label={report.title} testID="report-image">
          {() => <StoredImage path={report.renderUri} />}
        </ZoomSurface>
      )}
      <ExportStatus exporter={exporter} />
      {isRenaming && <RenameDialog report={report} onClose={() => setIsRenaming(false)} />}
    </ChartLayout>
  )
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center' },
  standing: { flex: 1, gap: space.xs },
  facts: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
})
