// Turns whatever a request threw into the API's error format.
import { ERROR_STATUS, type ErrorCode } from '@chart-viewer/core'

import { isStoreFailure } from '../db/failure'
import { isApiError } from '../errors'
import { logFailure } from '../log'

export interface ErrorBody {
  error: { code: ErrorCode; message: string }
}

/** A failure that the API has no name for is logged under `what`, and its cause kept from the caller. */
export function errorBody(error: unknown, what: string): ErrorBody {
  if (isApiError(error)) return { error: { code: error.code, message: error.message } }
  logFailure(what, error)
  return isStoreFailure(error)
    ? { error: { code: 'store_unavailable', message: 'The database is full or not answering. Try again shortly.' } }
    : { error: { code: 'internal', message: 'The server failed. Its log has the cause.' } }
}

export const statusOf = ({ error }: ErrorBody): number => ERROR_STATUS[error.code]
