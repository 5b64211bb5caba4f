// How every call reaches the backend: the install token, the time limit, and one re-registration on a 401.
import { installReplySchema } from '@chart-viewer/core'
import {
  create,
  getAdapter,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios'
import type * as z from 'zod/mini'

import { secrets } from '@/lib/platform/secrets'
import { serverAddress } from '@/lib/platform/serverAddress'

import { Failure, isFromPortal, toFailure } from './failure'
import { fetchInParts } from './fetchInParts'

/** How long a transfer may go without progress. One that is moving is never cut off. */
export const STALL_LIMIT = 15_000

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A file with the same bytes as `data`. A phone sends that, since it would turn `data` into base64 in JavaScript. */
    dataUri?: string
  }
}

function sendWhole({ dataUri, ...config }: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  return getAdapter('xhr')(dataUri ? { ...config, data: { uri: dataUri } } : config)
}

export const http = create({
  baseURL: `${serverAddress.replace(/\/+$/, '')}/api`,
  adapter: (config) => (config.onPart ? fetchInParts(config) : sendWhole(config)),
})

async function whileMoving<T>({ signal, ...config }: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const call = new AbortController()
  const abort = (): void => call.abort()
  let timer: ReturnType<typeof setTimeout> | undefined
  let isOver = false
  const restartTimer = (): void => {
    clearTimeout(timer)
    if (!isOver) timer = setTimeout(abort, STALL_LIMIT)
  }
  if (signal?.aborted) abort()
  signal?.addEventListener?.('abort', abort)
  restartTimer()
  try {
    const watching = { onUploadProgress: restartTimer, onDownloadProgress: restartTimer }
    const reply = await http.request<T>({ ...config, ...watching, signal: call.signal })
    if (isFromPortal(reply)) throw new Failure('portal', 'A web page came in place of the reply')
    return reply
  } finally {
    isOver = true
    clearTimeout(timer)
    signal?.removeEventListener?.('abort', abort)
  }
}

let token: Promise<string> | null = null

async function register(): Promise<string> {
  const { token: issued } = installReplySchema.parse((await whileMoving({ method: 'post', url: '/installs' })).data)
  // A token that cannot be kept still serves until the app closes.
  await secrets.write('install-token', issued).catch(() => undefined)
  return issued
}

/** Calls made meanwhile share the attempt; a failed one is forgotten, so that the next call tries again. */
function adopt(attempt: Promise<string>): Promise<string> {
  token = attempt
  attempt.catch(() => {
    if (token === attempt) token = null
  })
  return attempt
}

const currentToken = (): Promise<string> =>
  token ?? adopt(secrets.read('install-token').then((kept) => kept ?? register(), register))

async function send<T>(config: AxiosRequestConfig, bearer: Promise<string>): Promise<AxiosResponse<T>> {
  return whileMoving<T>({ ...config, headers: { ...config.headers, Authorization: `Bearer ${await bearer}` } })
}

/** Rejects only with a `Failure`. A call that `config.signal` aborts fails as one that had no answer. */
export async function request<T = unknown>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const used = currentToken()
  return send<T>(config, used)
    .catch((error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error
      return send<T>(config, token && token !== used ? token : adopt(register()))
    })
    .catch((error: unknown) => {
      throw toFailure(error)
    })
}

export async function requestJson<T>(config: AxiosRequestConfig, schema: z.ZodMiniType<T>): Promise<T> {
  const reply = schema.safeParse((await request(config)).data)
  if (!reply.success) throw new Failure('server', `The reply to ${config.url} was not understood`)
  return reply.data
}
