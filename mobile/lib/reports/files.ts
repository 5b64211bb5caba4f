// Naming, reading, writing and removing the files of reports and drafts.
import { strokesSchema, type Stroke } from '@chart-viewer/core'
import { REPORT_PARTS, type ReportPart } from '@chart-viewer/core/sync'
import { randomUUID } from 'expo-crypto'

import { files } from '@/lib/platform/files'
import type { Scene } from '@/lib/viewer/scene'

/** Apart from the chart cache, so that eviction and clearing never reach them. */
export type Folder = 'reports' | 'drafts'

/** A path that is never given twice. It says when it was given, since the file store keeps no dates. */
export const newPath = (folder: Folder, name: string): string =>
  `${folder}/${Date.now()}_${randomUUID().slice(0, 8)}_${name}`

export const timeOfPath = (path: string): number => Number(/\/(\d+)_/.exec(path)?.[1] ?? 0)

export type FileOwner = Partial<Record<`${ReportPart}Uri`, string | null>>

export const pathsOf = (owner: FileOwner): string[] => REPORT_PARTS.flatMap((part) => owner[`${part}Uri`] ?? [])

export const writeStrokes = (path: string, strokes: readonly Stroke[]): Promise<void> =>
  files.write(path, new TextEncoder().encode(JSON.stringify(strokes)))

export const readStrokes = async (path: string): Promise<Stroke[]> =>
  strokesSchema.parse(JSON.parse(new TextDecoder().decode(await files.read(path))))

const copyFile = async (from: string, to: string): Promise<void> => files.write(to, await files.read(from))

export async function copyCharts(
  { base, layer }: Scene,
  to: { baseUri: string; layerUri: string | null },
): Promise<void> {
  await copyFile(base.localUri, to.baseUri)
  if (layer && to.layerUri) await copyFile(layer.localUri, to.layerUri)
}

/** For files that no record names any more. One that cannot be removed is left to the sweep. */
export const removeFiles = async (paths: string[]): Promise<void> =>
  void (await Promise.allSettled(paths.map((path) => files.remove(path))))
