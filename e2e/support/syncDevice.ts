// A device made of maps, running the app's real sync engine against the fake or a real server.
import { randomBytes, randomUUID } from 'node:crypto'

import { toIso, type Entitlement, type ReportContent, type Stroke } from '@chart-viewer/core'
import { filesOf, type Report } from '@chart-viewer/core/reportRecord'
import { ENTITLEMENT_HEADER, SYNC_KEY_HEADER } from '@chart-viewer/core/sync'
import { cloudOver, type Send } from '@chart-viewer/core/syncEngine/cloud'
import type { Device, Entry } from '@chart-viewer/core/syncEngine/ledger'
import { syncRound, type RoundResult } from '@chart-viewer/core/syncEngine/round'
import { CloudError } from '@chart-viewer/core/syncEngine/trouble'
import { SYNC_KEY_LENGTH, syncKeyFrom } from '@chart-viewer/core/syncKey'
import { labelledPng } from '@chart-viewer/stand-ins/fake-api'
import { create, type AxiosError, type CreateAxiosDefaults } from 'axios'

const TIME = '2026-01-21T00:00:00.000Z'
export const PRO: Entitlement = { pro: true, source: 'lifetime', expiresAt: null, lastCheckedAt: TIME }

export const newKey = (): string => syncKeyFrom(randomBytes(SYNC_KEY_LENGTH))
export const newRevision = (): string => randomBytes(8).toString('hex')
export const picture = (label: string): Uint8Array => labelledPng({ width: 8, height: 8 }, label)

export function strokesFile(points: number): Uint8Array {
  const line = Array.from({ length: points }, (_, index): [number, number] => [index / points, 0.5])
  return Buffer.from(JSON.stringify([{ color: 'red', width: 2, tool: 'pen', points: line } satisfies Stroke]))
}

export const reportContent = (changes: Partial<ReportContent> = {}): ReportContent => ({
  id: randomUUID(),
  title: 'Cold front',
  note: '',
  chartDefId: 'asas',
  issueTimeUtc: TIME,
  overlayChartDefId: null,
  overlayOpacity: 50,
  overlaySwapped: false,
  base: { issue: { issueTimeUtc: TIME, publishedAt: TIME, revision: 'r1' }, width: 8, height: 8 },
  layer: null,
  demo: false,
  createdAt: TIME,
  updatedAt: TIME,
  ...changes,
})

function sender(connection: CreateAxiosDefaults, key: string): Send {
  const headers = { [SYNC_KEY_HEADER]: key, [ENTITLEMENT_HEADER]: JSON.stringify(PRO) }
  const http = create({ timeout: 15_000, proxy: false, ...connection, headers })
  let token = ''
  const attempt: Send = async (request) =>
    (await http.request({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } })).data
  return (request) =>
    attempt(request)
      .catch(async (error: AxiosError) => {
        if (error.status !== 401) throw error
        token = (await http.post('/installs')).data.token
        return attempt(request)
      })
      .catch(({ response, message }: AxiosError<{ error?: { code: string } }>) => {
        throw new CloudError(
          response?.status === 404 ? 'not_found' : (response?.data.error?.code ?? 'unreachable'),
          message,
        )
      })
}

export interface TestDevice extends Device {
  key: string
  reports: Record<string, Report>
  disk: Map<string, Uint8Array>
  editing: Set<string>
  /** Runs before each step that touches storage or the network. One that throws is a kill. */
  beforeStep: () => void
  /** As the user does: creates or changes a report, with a render labelled with its note. */
  save(changes: Partial<ReportContent>, drawn?: Partial<Record<'strokes' | 'render' | 'base', Uint8Array>>): string
  remove(id: string): void
  live(): Report[]
  sync(): Promise<RoundResult>
}

export function createDevice(connection: CreateAxiosDefaults, key: string): TestDevice {
  const records: Record<string, Report> = {}
  const entries: Record<string, Entry> = {}
  const disk = new Map<string, Uint8Array>()
  let cursor: string | null = null

  const step =
    <A extends unknown[], R>(action: (...args: A) => R) =>
    async (...args: A): Promise<Awaited<R>> => {
      device.beforeStep()
      return await action(...args)
    }
  const keep = (bytes: Uint8Array): string => {
    const path = randomUUID()
    disk.set(path, bytes)
    return path
  }
  const replace = (next: Report): void => {
    const kept = filesOf(next).map(([, path]) => path)
    for (const [, path] of filesOf(records[next.id])) if (!kept.includes(path)) disk.delete(path)
    records[next.id] = next
  }

  const device: TestDevice = {
    key,
    reports: records,
    disk,
    inTransit: new Map(),
    isBeingEdited: (id) => device.editing.has(id),
    editing: new Set(),
    beforeStep: () => undefined,
    cloud: cloudOver(step(sender(connection, key))),
    records: {
      getState: () => records,
      swap: step((expected, next) => records[next.id] === expected && Boolean((records[next.id] = next))),
    },
    files: {
      read: step((path) => disk.get(path) ?? Promise.reject(new Error(`There is no file ${path}`))),
      write: step((path, bytes) => void disk.set(path, bytes)),
      remove: step((path) => void disk.delete(path)),
    },
    pathFor: (name) => name,
    ledger: { getState: () => entries, put: step((id, entry) => void (entries[id] = entry)) },
    cursor: { read: () => cursor, write: step((next) => void (cursor = next)) },
    newRevision,
    conflictSuffix: () => ' (conflict copy)',

    save(changes, drawn = {}) {
      const old = records[changes.id ?? '']
      const content = reportContent({ ...old, updatedAt: toIso(Date.now()), ...changes })
      replace({
        ...content,
        strokesUri: keep(drawn.strokes ?? strokesFile(content.note.length + 1)),
        renderUri: keep(drawn.render ?? picture(content.note)),
        thumbUri: keep(picture('thumb')),
        baseUri: old?.baseUri ?? keep(drawn.base ?? picture('base')),
        layerUri: null,
        syncState: 'local',
        deleted: false,
      })
      return content.id
    },
    remove(id) {
      const report = records[id]
      if (report) replace({ ...report, deleted: true, syncState: 'local' })
    },
    live: () => Object.values(records).filter(({ deleted }) => !deleted),
    sync: () => syncRound(device),
  }
  return device
}
