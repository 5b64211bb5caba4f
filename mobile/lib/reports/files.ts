// Reading, writing and removing the files of a report.
import { strokesSchema, type Stroke } from '@chart-viewer/core'

import { files } from '@/lib/platform/files'

import { REPORT_FOLDER, type Report } from './store'

export const reportPath = (name: string): string => `${REPORT_FOLDER}/${name}`

export const pathsOf = ({ strokesUri, renderUri, thumbUri, baseUri, layerUri }: Report): string[] =>
  [strokesUri, renderUri, thumbUri, baseUri, layerUri].filter((path) => path !== null)

export const writeStrokes = (path: string, strokes: readonly Stroke[]): Promise<void> =>
  files.write(path, new TextEncoder().encode(JSON.stringify(strokes)))

export const readStrokes = async (path: string): Promise<Stroke[]> =>
  strokesSchema.parse(JSON.parse(new TextDecoder().decode(await files.read(path))))

export const copyFile = async (from: string, to: string): Promise<void> => files.write(to, await files.read(from))

/** For files that no record names any more. One that cannot be removed only takes room. */
export const removeFiles = async (paths: string[]): Promise<void> =>
  void (await Promise.allSettled(paths.map((path) => files.remove(path))))
