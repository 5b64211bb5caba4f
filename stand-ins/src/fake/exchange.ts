// The fake's own plain request and reply, which need no fetch classes and so work under any test runner.
import { ERROR_STATUS, type ErrorCode } from '@chart-viewer/core'

export interface Call {
  method: string
  /** Without `/api` and the query: `/charts/asas/times`. */
  path: string
  query: Record<string, string>
  /** Names are in lower case. */
  headers: Record<string, string>
  body: Uint8Array
}

export interface Reply {
  status: number
  headers: Record<string, string>
  body: Uint8Array
}

/** Keyed by method and path, where each `*` is passed to the handler. */
export type Routes = Record<string, (call: Call, ...segments: string[]) => Reply>

export const bytesReply = (body: Uint8Array, type: string, headers: Record<string, string> = {}): Reply => ({
  status: 200,
  headers: { 'content-type': type, 'cache-control': 'no-store', ...headers },
  body,
})

export const jsonReply = (content: unknown, status = 200): Reply => ({
  ...bytesReply(Buffer.from(JSON.stringify(content)), 'application/json'),
  status,
})

export const errorReply = (code: ErrorCode, message: string): Reply =>
  jsonReply({ error: { code, message } }, ERROR_STATUS[code])

class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message)
  }
}

export function refuse(code: ErrorCode, message: string): never {
  throw new Refusal(code, message)
}

export function dispatch(routes: Routes, call: Call): Reply {
  try {
    for (const [pattern, handler] of Object.entries(routes)) {
      const match = new RegExp(`^${pattern.replaceAll('*', '([^/]+)')}$`).exec(`${call.method} ${call.path}`)
      if (match) return handler(call, ...match.slice(1).map(decodeURIComponent))
    }
    return errorReply('not_found', `There is no route ${call.method} ${call.path}.`)
  } catch (error) {
    if (error instanceof Refusal) return errorReply(error.code, error.message)
    throw error
  }
}
