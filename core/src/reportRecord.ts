// A report as a device keeps it: a record that names files. Editing and sync both change it through `replaceReport`.
import * as z from 'zod/mini'

import { characterCount, reportContentSchema, TITLE_LIMIT } from './report'
import { REPORT_PARTS, type ReportPart } from './sync'

export const reportSchema = z.extend(reportContentSchema, {
  strokesUri: z.string(),
  renderUri: z.string(),
  thumbUri: z.string(),
  baseUri: z.string(),
  layerUri: z.nullable(z.string()),
  /** A change by the user sets `local`, or `conflict` where it had to become a copy. Only sync sets the others. */
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** The record of a deleted report stays, so that sync can pass the deletion on. */
  deleted: z.boolean(),
})
export type Report = z.output<typeof reportSchema>

export const asDeleted = (report: Report): Report => ({ ...report, note: '', deleted: true })

export const conflictTitle = (title: string, suffix: string): string =>
  [...title]
    .slice(0, TITLE_LIMIT - characterCount(suffix))
    .join('')
    .trimEnd() + suffix

/** A report or a draft. */
export type FileOwner = Partial<Record<`${ReportPart}Uri`, string | null>> & { deleted?: boolean }

export const filesOf = (owner: FileOwner | undefined): [ReportPart, string][] =>
  REPORT_PARTS.flatMap((part) => {
    const path = owner?.deleted ? null : owner?.[`${part}Uri`]
    return path ? [[part, path]] : []
  })

export const pathsOf = (owner: FileOwner | undefined): string[] => filesOf(owner).map(([, path]) => path)

export const fileNameOf = (part: ReportPart): string => `${part}.${part === 'strokes' ? 'json' : 'png'}`

export interface ReportStore<T = Report> {
  records: {
    getState(): Readonly<Record<string, T>>
    /** Writes `next` only if the record is still `expected`, and says whether it did. */
    swap(expected: T | undefined, next: T): Promise<boolean>
  }
  files: {
    read(path: string): Promise<Uint8Array>
    write(path: string, bytes: Uint8Array): Promise<void>
    remove(path: string): Promise<void>
  }
}

/**
 * Writes the files that `next` adds, then swaps the record unless it has changed meanwhile, and says whether it did.
 * However that ends, the files of whichever version is not kept are removed, or left to the sweep if they cannot be.
 */
export async function replaceReport<T extends FileOwner & { id: string }>(
  { records, files }: ReportStore<T>,
  old: T | undefined,
  next: T,
  bytesOf?: (part: ReportPart) => Promise<Uint8Array>,
): Promise<boolean> {
  let isSwapped = false
  try {
    for (const [part, path] of filesOf(next)) {
      if (bytesOf && !pathsOf(old).includes(path)) await files.write(path, await bytesOf(part))
    }
    isSwapped = await records.swap(old, next)
    return isSwapped
  } finally {
    const kept = pathsOf(records.getState()[next.id])
    const dropped = pathsOf(isSwapped ? old : next).filter((path) => !kept.includes(path))
    await Promise.allSettled(dropped.map((path) => files.remove(path)))
  }
}
