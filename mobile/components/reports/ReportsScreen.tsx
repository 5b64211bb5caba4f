// The Reports tab: unsaved drawings, then reports, newest first. It works whole offline.
import { useFocusEffect } from 'expo-router'
import type { ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { SyncStatusRow } from '@/components/sync/SyncStatusRow'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Row } from '@/components/ui/Row'
import { Screen } from '@/components/ui/Screen'
import { readingColumn, space } from '@/constants/theme'
import { useWords, type Words } from '@/lib/i18n/language'
import { resumeDraft } from '@/lib/ink/start'
import { useReportsToDelete } from '@/lib/plan/access'
import { caughtUp, drafts, unsavedDrafts, type Draft } from '@/lib/reports/drafts'
import { sceneOf } from '@/lib/reports/scene'
import { livingReports, reports } from '@/lib/reports/store'
import { offeredTitle, sceneSummary } from '@/lib/reports/wording'
import { requestSync, syncStatus } from '@/lib/sync/runner'

import { ReportRow } from './ReportRow'

export function ReportsScreen(): ReactNode {
  const { t } = useWords()
  useFocusEffect(requestSync)
  const records = useStore(reports)
  const listed = livingReports(records).sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1))
  return (
    <Screen title={t('common.reports')}>
      <FlatList
        testID="report-list"
        data={listed}
        renderItem={({ item }) => <ReportRow report={item} />}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.column}
        ListHeaderComponent={<Waiting />}
        ListEmptyComponent={<Notice testID="reports-empty" icon="document-text-outline" title={t('reports.empty')} />}
      />
    </Screen>
  )
}

function draftName(draft: Draft, words: Words): string {
  const title = draft.title.trim()
  if (draft.basedOn) return words.t('ink.unsavedEdit', { title })
  const isTyped = title !== '' && title !== offeredTitle(sceneOf(draft), words)
  return isTyped ? words.t('ink.unsavedNamed', { title }) : words.t('ink.unsaved')
}

/** What is not in the list yet: drawings that were left unsaved, and reports that need a later release. */
function Waiting(): ReactNode {
  const words = useWords()
  const records = useStore(reports)
  const unsaved = unsavedDrafts(useStore(drafts)).map((draft) => caughtUp(draft, records))
  const toDelete = useReportsToDelete()
  const needsUpdate = useStore(syncStatus, ({ outcome }) => outcome === 'needsUpdate')
  if (unsaved.length === 0 && !needsUpdate) return null
  return (
    <Card flush style={styles.waiting}>
      {needsUpdate && <SyncStatusRow state="needsUpdate" />}
      {unsaved.map((draft) => {
        const { name, time } = sceneSummary(sceneOf(draft), words)
        return (
          <Row
            key={draft.id}
            icon="brush"
            testID="unsaved-drawing"
            title={draftName(draft, words)}
            subtitle={`${name}\n${time}`}
            onPress={() => resumeDraft(draft.id)}
          />
        )
      })}
      {toDelete > 0 && unsaved.some(({ basedOn }) => !basedOn) && (
        <Row icon="lock-closed" testID="reports-no-room" title={words.t('reports.noRoom', { number: toDelete })} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  waiting: { marginBottom: space.md },
  column: { flexGrow: 1, ...readingColumn, padding: space.lg },
})
