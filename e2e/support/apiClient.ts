// An install that calls the API as any HTTP client would, for tests of the fake and the real server alike.
import type { ReportContent } from '@chart-viewer/core'
import { ENTITLEMENT_HEADER, SYNC_KEY_HEADER, type SyncedReport } from '@chart-viewer/core/sync'

import { newKey, newRevision, picture, PRO, reportContent, strokesFile } from './syncDevice'

/** `path` follows `/api`. */
export type Transport = (path: string, init: RequestInit) => Promise<Response>

export interface Answer {
  status: number
  headers: Headers
  bytes: Buffer
  json: any
  /** `200`, or the status and the error's code: `404 not_found`. */
  outcome: string
}

export interface ApiClient {
  key: string
  headers: Record<string, string>
  /** `line` is `METHOD /path`. A body that is not bytes goes as JSON. */
  call(line: string, body?: unknown, headers?: Record<string, string>): Promise<Answer>
  /** Uploads a new report's files, and returns its record, not yet stored. */
  draft(changes?: Partial<ReportContent>): Promise<SyncedReport>
  store(report: SyncedReport): Promise<Answer>
}

/** Requests go to each server in turn. */
export function transportTo(...urls: string[]): Transport {
  let turn = 0
  return (path, init) => fetch(`${urls[turn++ % urls.length]}/api${path}`, init)
}

export const edited = (report: SyncedReport, changes: Partial<ReportContent> = {}): SyncedReport => ({
  ...report,
  revision: newRevision(),
  ancestors: [report.revision, ...report.ancestors].slice(0, 10),
  content: { ...report.content, ...changes },
})

/** A paid install that has not yet joined its key. */
export async function newInstall(transport: Transport, key = newKey()): Promise<ApiClient> {
  const { token } = await (await transport('/installs', { method: 'POST' })).json()
  const client: ApiClient = {
    key,
    headers: { authorization: `Bearer ${token}`, [SYNC_KEY_HEADER]: key, [ENTITLEMENT_HEADER]: JSON.stringify(PRO) },
    async call(line, content, headers) {
      const [method, path = ''] = line.split(' ')
      const body = content instanceof Uint8Array ? new Uint8Array(content) : JSON.stringify(content)
      const response = await transport(path, { method, body, headers: { ...client.headers, ...headers } })
      const bytes = Buffer.from(await response.arrayBuffer())
      const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : undefined
      const outcome = [response.status, json?.error?.code].filter(Boolean).join(' ')
      return { status: response.status, headers: response.headers, bytes, json, outcome }
    },
    async draft(changes) {
      const content = reportContent(changes)
      const upload = async (part: string, bytes = picture(part)): Promise<string> =>
        (await client.call(`PUT /reports/${content.id}/${part}`, bytes)).json.digest
      const pictures = { render: await upload('render'), thumb: await upload('thumb'), base: await upload('base') }
      const files = { strokes: await upload('strokes', strokesFile(3)), ...pictures }
      return { revision: newRevision(), ancestors: [], content, files }
    },
    store: (report) => client.call(`PUT /reports/${report.content.id}`, report),
  }
  return client
}

export async function joinedInstall(transport: Transport, key?: string): Promise<ApiClient> {
  const client = await newInstall(transport, key)
  const { outcome } = await client.call('PUT /sync', { create: true })
  if (outcome !== '200') throw new Error(`Joining answered ${outcome}.`)
  return client
}
