// Every call to the backend: the install token, the time limit, and one re-registration on a 401.
import { installReplySchema } from '@chart-viewer/core'
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import type * as z from 'zod/mini'

import { secrets } from '@/lib/platform/secrets'

import { Failure, toFailure } from './failure'
import { apiAddress } from './network'

export const http = create({ baseURL: apiAddress, timeout: 15_000 })

let token: Promise<string> | null = null

async function register(): Promise<string> {
  const { token: issued } = installReplySchema.parse((await http.post('/installs')).data)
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
  return http.request<T>({ ...config, headers: { ...config.headers, Authorization: `Bearer ${await bearer}` } })
}

/** Rejects only with a `Failure`. */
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
