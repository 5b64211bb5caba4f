// Opening, renaming and deleting a report.
import { asDeleted, replaceReport, type Report } from '@chart-viewer/core/reportRecord'
import { router } from 'expo-router'

import { confirm } from '@/lib/feedback/confirm'
import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { noteFailedWrite } from '@/lib/storage/disk'

import { discardDraft, drafts } from './drafts'
import { changedNow, reports, reportStore } from './store'

export const openReport = (id: string): void => router.navigate({ pathname: '/report/[id]', params: { id } })

/** Rejects if the disk refuses it. */
export async function renameReport(id: string, title: string): Promise<void> {
  await reports.update(id, (report) =>
    report?.deleted === false && report.title !== title ? { ...report, ...changedNow(report), title } : undefined,
  )
}

async function deleteReport(id: string): Promise<void> {
  const report = reports.getState()[id]
  if (!report || report.deleted) return
  const marker = { ...asDeleted(report), ...changedNow(report) }
  if (!(await replaceReport(reportStore, report, marker))) return deleteReport(id)
  await discardDraft(id)
}

/** How a deletion gets to other devices: by sync, once sync is on again, or once the same code is joined again. */
export type Reach = 'syncing' | 'syncOff' | 'sameCode'

/** Asks first, and resolves to whether the report went. `reach` says that sync will carry the deletion further. */
export async function askToDelete({ id, title }: Report, reach?: Reach): Promise<boolean> {
  const { t } = words()
  const question = {
    title: t('reports.deleteTitle'),
    message: [
      t('reports.deleteMessage', { title }),
      drafts.getState()[id]?.isUnsaved && t('reports.deleteEdit'),
      reach && t(`reports.deleteReach.${reach}`),
    ]
      .filter(Boolean)
      .join('\n'),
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
