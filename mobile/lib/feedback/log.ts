// A short log of faults, which stays on the device until the user copies it. It says where each arose and never what it
// said, since a message can quote a note, a key or a position.
import { toIso } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { storedCollection } from '@/lib/storage/storedCollection'

const KEPT = 30
const FRAMES = 6

const entrySchema = z.object({ at: z.string(), where: z.string(), fault: z.string(), frames: z.array(z.string()) })
export type LogEntry = z.output<typeof entrySchema>

// Unlike a stored value, a collection fails without telling the user.
export const log = storedCollection('log', { version: 1, schema: z.array(entrySchema) })

function describe(error: unknown): Pick<LogEntry, 'fault' | 'frames'> {
  if (!(error instanceof Error)) return { fault: typeof error, frames: [] }
  // A browser words a frame as `at name (address:1:2)` or `name@address:1:2`.
  const frames = (error.stack ?? '').split('\n').flatMap((line) => {
    const name = /^\s*(?:at )?([\w$.]+)(?: \(|@)/.exec(line)?.[1] ?? '?'
    const place = /([\w.-]+\.(?:[jt]sx?|\w*bundle))\S*?(:\d+:\d+)\)?$/.exec(line)
    return place && !error.message.includes(place[0]) ? [`${name} ${place[1]}${place[2]}`] : []
  })
  return { fault: error.name, frames: frames.slice(0, FRAMES) }
}

/** `where` is a fixed name, such as a route's pattern. */
export function logFault(where: string, error: unknown): void {
  const entry = { at: toIso(Date.now()), where, ...describe(error) }
  log.update('faults', (older = []) => [entry, ...older].slice(0, KEPT)).catch(() => undefined)
}

export const logText = (entries: LogEntry[]): string =>
  entries.map(({ at, where, fault, frames }) => [`${at} ${where} ${fault}`, ...frames].join('\n  ')).join('\n')
