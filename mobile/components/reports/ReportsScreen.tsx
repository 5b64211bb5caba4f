// The Reports tab: unsaved drawings, then reports, newest first. It works whole offline.
import { useFocusEffect } from 'expo-router'
import { useMemo, type ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { READING_WIDTH, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { livingReports, reports } from '@/lib/reports/store'
import { requestSync } from '@/lib/sync/runner'

import { ReportRow } from './ReportRow'
import { UnsavedDrawings } from './UnsavedDrawings'

export function ReportsScreen(): ReactNode {
  const { t } = useWords()
  useFocusEffect(requestSync)
  const records = useStore(reports)
  const listed = useMemo(
    () => livingReports(records).sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1)),
    [records],
  )
  return (
    <Screen title={t('common.reports')}>
      <FlatList
        testID="report-list"
        data={listed}
        renderItem={({ item }) => <ReportRow report={item} />}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.column}
        ListHeaderComponent={UnsavedDrawings}
        ListEmptyComponent={<Notice testID="reports-empty" icon="document-text-outline" title={t('reports.empty')} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: space.lg },
})
