// The server's sync routes, over whatever sends requests with the install token, the key and the plan.
import { wholePngSize } from '@chart-viewer/core'
import {
  changeSchema,
  changesReplySchema,
  doneReplySchema,
  mediaTypeOf,
  uploadReplySchema,
  type Change,
  type ChangesReply,
  type ReportPart,
} from '@chart-viewer/core/sync'
import { holdsStrokes } from '@chart-viewer/core/syncStrokes'
import type { AxiosRequestConfig } from 'axios'
import type * as z from 'zod/mini'

/** Resolves to the reply's body. */
export type Send = (request: AxiosRequestConfig) => Promise<unknown>

export interface Cloud {
  join(create: boolean): Promise<void>
  erase(): Promise<void>
  list(since: string | null): Promise<ChangesReply>
  read(id: string): Promise<Change>
  store(change: Change): Promise<void>
  upload(id: string, part: ReportPart, bytes: Uint8Array): Promise<string>
  download(id: string, part: ReportPart, digest: string): Promise<Uint8Array>
}

/** `code` is the server's error code, `unreachable` where there was no answer, or `bad_reply`. */
export class CloudError extends Error {
  override readonly name = 'CloudError'

  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message)
  }
}

/** Undefined for a failure on the device itself. */
export const codeOf = (error: unknown): string | undefined => (error instanceof CloudError ? error.code : undefined)

export const hasCode = (error: unknown, ...codes: string[]): boolean => codes.includes(codeOf(error) ?? '')

export function cloudOver(send: Send): Cloud {
  // Even a write's reply is checked: a captive portal answers 200 to anything.
  async function call<T>(request: AxiosRequestConfig, schema: z.ZodMiniType<T>): Promise<T> {
    const reply = schema.safeParse(await send(request))
    if (!reply.success) throw new CloudError('bad_reply', `The reply to ${request.url} was not understood`)
    return reply.data
  }
  const command = async (request: AxiosRequestConfig): Promise<void> => void (await call(request, doneReplySchema))

  return {
    join: (create) => command({ method: 'put', url: '/sync', data: { create } }),
    erase: () => command({ method: 'delete', url: '/sync' }),
    list: (since) => call({ url: '/reports', params: { since: since ?? undefined } }, changesReplySchema),
    read: (id) => call({ url: `/reports/${id}` }, changeSchema),
    store(change) {
      if ('content' in change) return command({ method: 'put', url: `/reports/${change.content.id}`, data: change })
      const params = { revision: change.revision, ancestors: change.ancestors.join(',') }
      return command({ method: 'delete', url: `/reports/${change.id}`, params })
    },
    async upload(id, part, bytes) {
      // axios sends a view's whole buffer, so the bytes get one of their own.
      const body = { data: new Uint8Array(bytes).buffer, headers: { 'Content-Type': mediaTypeOf(part) } }
      return (await call({ method: 'put', url: `/reports/${id}/${part}`, ...body }, uploadReplySchema)).digest
    },
    async download(id, part, digest) {
      const body = await send({ url: `/reports/${id}/${part}`, params: { digest }, responseType: 'arraybuffer' })
      const bytes = new Uint8Array(body as ArrayBuffer)
      const isWhole = part === 'strokes' ? holdsStrokes(bytes) : wholePngSize(bytes) !== null
      if (!isWhole) throw new CloudError('bad_reply', `The ${part} of a report arrived damaged`)
      return bytes
    },
  }
}
