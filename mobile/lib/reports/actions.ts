// Opening, renaming and deleting a report.
import { router } from 'expo-router'

import { confirm } from '@/lib/feedback/confirm'
import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { discardDraft } from './drafts'
import { noteFailedWrite } from '@/lib/storage/disk'

import { pathsOf, removeFiles } from './files'
import { asDeleted, type Report } from './record'
import { changedNow, reports } from './store'

export const openReport = (id: string): void => router.navigate({ pathname: '/report/[id]', params: { id } })

/** Rejects if the disk refuses it. */
export async function renameReport(id: string, title: string): Promise<void> {
  await reports.update(id, (report) =>
    report?.deleted === false && report.title !== title ? { ...report, ...changedNow(report), title } : undefined,
  )
}

async function deleteReport(id: string): Promise<void> {
  let paths: string[] = []
  await reports.update(id, (report) => {
    if (!report || report.deleted) return undefined
    paths = pathsOf(report)
    return { ...asDeleted(report), ...changedNow(report) }
  })
  await removeFiles(paths)
  await discardDraft(id)
}

/** Asks first, and resolves to whether the report went. */
export async function askToDelete({ id, title }: Report): Promise<boolean> {
  const { t } = words()
  const question = {
    title: t('reports.deleteTitle'),
    message: t('reports.deleteMessage', { title }),
    confirmLabel: t('reports.delete'),
  }
  if (!(await confirm(question))) return false
  try {
    await deleteReport(id)
    showToast(t('reports.deleted'))
    return true
  } catch {
    noteFailedWrite()
    return false
  }
}
