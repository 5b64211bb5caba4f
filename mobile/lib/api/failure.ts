// Why a call failed, in the few kinds that a reader is told apart.
import { errorReplySchema } from '@chart-viewer/core'
import { isAxiosError, type AxiosResponse } from 'axios'

import { isStruggling, looksOffline } from './network'

export type FailureKind =
  /** No connection was made, and the device says that it has no network. */
  | 'offline'
  /** No answer came, though the device has a network. */
  | 'unreachable'
  /** The server was sending, and the link stalled. */
  | 'slow'
  /** A page came in place of our server's answer: the network wants a sign-in. */
  | 'portal'
  /** Our server's answer was no use. */
  | 'server'
  | 'notPublished'
  | 'unknownTime'
  /** The agency's site is slow, down or sending something that is not the chart. */
  | 'source'
  | 'diskFull'
  /** The device's storage failed for another reason, which may pass. */
  | 'storage'

export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string = kind,
    /** The server's own error code and status, where it gave them. */
    readonly reply?: { code: string; status?: number },
  ) {
    super(message)
  }
}

export function kindOfCode(code: string): FailureKind {
  if (code === 'not_published') return 'notPublished'
  if (code === 'unknown_time' || code === 'bad_time') return 'unknownTime'
  return code.startsWith('source_') ? 'source' : 'server'
}

function errorBody(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('byteLength' in data)) return data
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
  } catch {
    return undefined
  }
}

const NETWORK_AUTHENTICATION_REQUIRED = 511

/** The API never sends a page. An error page is a proxy's, and means that our server is at fault. */
export const isFromPortal = ({ status, headers }: Pick<AxiosResponse, 'status' | 'headers'>): boolean =>
  status === NETWORK_AUTHENTICATION_REQUIRED || (status < 400 && String(headers['content-type']).includes('text/html'))

export function toFailure(error: unknown): Failure {
  if (error instanceof Failure) return error
  if (!isAxiosError(error)) return new Failure('server', String(error))
  if (!error.response)
    return new Failure(looksOffline() ? 'offline' : isStruggling() ? 'slow' : 'unreachable', error.message)
  if (isFromPortal(error.response)) return new Failure('portal', error.message)
  const { code, message } = errorReplySchema.safeParse(errorBody(error.response.data)).data?.error ?? {
    code: 'internal',
    message: error.message,
  }
  return new Failure(kindOfCode(code), message, { code, status: error.response.status })
}

export const isDisconnected = (kind: FailureKind): boolean => ['offline', 'unreachable', 'portal'].includes(kind)

/** Whether the call ended with no whole answer, good or bad. */
export const isUnanswered = (kind: FailureKind): boolean => isDisconnected(kind) || kind === 'slow'
