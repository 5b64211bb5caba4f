// The server's sync routes, over whatever sends requests with the install token, the key and the plan.
import * as z from 'zod/mini'

import { wholePngSize } from '../image'
import {
  changeSchema,
  changesReplySchema,
  doneReplySchema,
  idOfChange,
  mediaTypeOf,
  revisionSchema,
  uploadReplySchema,
  type Change,
  type ChangesReply,
  type ReportPart,
} from '../sync'
import { holdsJson, holdsStrokes } from '../syncStrokes'
import { CloudError } from './trouble'

export interface CloudRequest {
  method?: 'put' | 'delete'
  url: string
  params?: Record<string, string | undefined>
  headers?: Record<string, string>
  data?: unknown
  /** The device's file that holds the same bytes as `data`. */
  dataPath?: string
  responseType?: 'arraybuffer'
}

/** Resolves to the reply's body, and rejects with a `CloudError`. */
export type Send = (request: CloudRequest) => Promise<unknown>

/** A report's latest revision. It has no `change` where a later release wrote what this one cannot read. */
export interface Listed {
  id: string
  revision: string
  change?: Change
}

const listedSchema = z.union([
  z.pipe(
    changeSchema,
    z.transform((change): Listed => ({ id: idOfChange(change), revision: change.revision, change })),
  ),
  z.pipe(
    z.object({ revision: revisionSchema, content: z.object({ id: z.uuid() }) }),
    z.transform(({ revision, content }): Listed => ({ id: content.id, revision })),
  ),
])
const pageSchema = z.extend(changesReplySchema, { changes: z.array(listedSchema) })

export interface Cloud {
  join(create: boolean): Promise<void>
  erase(): Promise<void>
  list(since: string | null): Promise<Omit<ChangesReply, 'changes'> & { changes: Listed[] }>
  read(id: string): Promise<Listed>
  store(change: Change): Promise<void>
  upload(id: string, part: ReportPart, bytes: Uint8Array, path?: string): Promise<string>
  download(id: string, part: ReportPart, digest: string): Promise<Uint8Array>
}

export function cloudOver(send: Send): Cloud {
  // Even a write's reply is checked: a captive portal answers 200 to anything.
  async function call<T>(request: CloudRequest, schema: z.ZodMiniType<T>): Promise<T> {
    const reply = schema.safeParse(await send(request))
    if (!reply.success) throw new CloudError('bad_reply', `The reply to ${request.url} was not understood`)
    return reply.data
  }
  const command = async (request: CloudRequest): Promise<void> => void (await call(request, doneReplySchema))

  return {
    join: (create) => command({ method: 'put', url: '/sync', data: { create } }),
    erase: () => command({ method: 'delete', url: '/sync' }),
    list: (since) => call({ url: '/reports', params: { since: since ?? undefined } }, pageSchema),
    read: (id) => call({ url: `/reports/${id}` }, listedSchema),
    store(change) {
      if ('content' in change) return command({ method: 'put', url: `/reports/${change.content.id}`, data: change })
      const params = { revision: change.revision, ancestors: change.ancestors.join(',') }
      return command({ method: 'delete', url: `/reports/${change.id}`, params })
    },
    async upload(id, part, bytes, dataPath) {
      // axios sends a view's whole buffer, so the bytes get one of their own.
      const body = { data: new Uint8Array(bytes).buffer, dataPath, headers: { 'Content-Type': mediaTypeOf(part) } }
      return (await call({ method: 'put', url: `/reports/${id}/${part}`, ...body }, uploadReplySchema)).digest
    },
    async download(id, part, digest) {
      const body = await send({ url: `/reports/${id}/${part}`, params: { digest }, responseType: 'arraybuffer' })
      const bytes = new Uint8Array(body as ArrayBuffer)
      if (part === 'strokes' ? holdsStrokes(bytes) : wholePngSize(bytes)) return bytes
      // The server checks what it takes, so whole JSON that fails here is in a form that came after this release.
      throw part === 'strokes' && holdsJson(bytes)
        ? new CloudError('later_format', 'The strokes are in a later format')
        : new CloudError('damaged_file', `The ${part} of a report arrived damaged`)
    },
  }
}
