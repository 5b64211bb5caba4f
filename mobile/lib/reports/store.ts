// The report records, and which are open in the editor. Their files never change: an edit writes new ones.
import { toIso, toMillis } from '@chart-viewer/core'
import { reportSchema, type Report } from '@chart-viewer/core/reportRecord'
import { createStore } from 'zustand'

import { storedCollection, type Records } from '@/lib/storage/storedCollection'

import { storeOver } from './files'

export const reports = storedCollection('report', { version: 1, schema: reportSchema })

export const reportStore = storeOver(reports)

export const livingReports = (all = reports.getState()): Report[] =>
  Object.values(all).filter(({ deleted }) => !deleted)

export const countReports = (): number => livingReports().length

/** How a report stands to the other side of its conflict, for as long as the copy is marked as one. */
export function versionOf(report: Report, all: Records<Report>): 'newer' | 'older' | undefined {
  // A copy keeps the creation time of its report, to the millisecond.
  const rivals = livingReports(all).filter(
    ({ id, createdAt, syncState }) =>
      id !== report.id && createdAt === report.createdAt && [syncState, report.syncState].includes('conflict'),
  )
  if (rivals.length === 0) return undefined
  return rivals.some(({ updatedAt }) => updatedAt > report.updatedAt) ? 'older' : 'newer'
}

/** Marks a user's change. Its time is always later than the last one's, whatever the clock does. */
export const changedNow = (previous?: Report): Pick<Report, 'updatedAt' | 'syncState'> => ({
  updatedAt: toIso(Math.max(Date.now(), previous ? toMillis(previous.updatedAt) + 1 : 0)),
  syncState: 'local',
})

/** Sync leaves these alone meanwhile. */
export const openForEditing = createStore<readonly string[]>(() => [])

export const isBeingEdited = (id: string): boolean => openForEditing.getState().includes(id)

/** Holds until the returned function is called. */
export function holdForEditing(id: string): () => void {
  openForEditing.setState((ids) => [...ids, id], true)
  return () => openForEditing.setState((ids) => ids.filter((held) => held !== id), true)
}
