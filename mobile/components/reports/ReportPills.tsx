// Where a report stands: with the cloud, with a conflict's other side, and with an edit that has not been saved.
import { formatTimeWithYear } from '@chart-viewer/core'
import type { Report } from '@chart-viewer/core/reportRecord'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { space, type Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { drafts } from '@/lib/reports/drafts'
import { reports, versionOf } from '@/lib/reports/store'
import { useSyncState } from '@/lib/sync/actions'

const LOOKS: Record<Report['syncState'], { icon: IconName; tone: Tone }> = {
  local: { icon: 'phone-portrait-outline', tone: 'quiet' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'good' },
  conflict: { icon: 'git-branch-outline', tone: 'warning' },
}

export function ReportPills({ report, children }: { report: Report; children?: ReactNode }): ReactNode {
  const { t, language } = useWords()
  const state = useSyncState(report)
  const hasEdit = useStore(drafts, (all) => all[report.id]?.isUnsaved)
  const version = useStore(reports, (all) => versionOf(report, all))
  return (
    <View style={styles.pills}>
      <Pill testID="report-sync" label={t(`reports.syncState.${state}`)} {...LOOKS[state]} />
      {hasEdit && <Pill testID="report-edit-waiting" icon="brush" tone="warning" label={t('reports.editWaiting')} />}
      {children}
      {version && (
        <Text size="micro" tone="warning" testID="report-version" style={styles.version}>
          {t(`reports.version.${version}`, { time: formatTimeWithYear(report.updatedAt, language) })}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: 2 },
  version: { width: '100%' },
})
