// What the sync engine needs of a device. The app supplies its real stores, and tests supply maps.
import { REPORT_PARTS, type ReportPart } from '@chart-viewer/core/sync'

import type { Report } from '../../reports/record'
import type { Cloud } from './cloud'
import type { Entry } from './ledger'

export interface Device {
  cloud: Cloud
  reports: {
    getState(): Readonly<Record<string, Report>>
    /** Writes `next` only if the record is still `expected`, and says whether it did. */
    swap(expected: Report | undefined, next: Report): Promise<boolean>
    /** A report is not replaced under someone who is drawing on it. */
    isBeingEdited(id: string): boolean
  }
  files: {
    read(path: string): Promise<Uint8Array>
    write(path: string, bytes: Uint8Array): Promise<void>
    remove(path: string): Promise<void>
  }
  /** Where a received file goes. `name` is unique to the report and the revision. */
  pathFor(name: string): string
  ledger: {
    getState(): Readonly<Record<string, Entry>>
    put(id: string, entry: Entry): Promise<void>
  }
  cursor: {
    read(): string | null
    write(cursor: string | null): Promise<void>
  }
  newRevision(): string
  /** What follows the title of a conflict's losing copy. */
  conflictSuffix(): string
}

export const filesOf = (report: Report | undefined): [ReportPart, string][] =>
  REPORT_PARTS.flatMap((part) => {
    const path = report?.deleted === false ? report[`${part}Uri`] : null
    return path ? [[part, path]] : []
  })
