// The errors that the API names to its callers.
import type { ErrorCode } from '@chart-viewer/core'

export class ApiError extends Error {
  override readonly name = 'ApiError'

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message)
  }
}

/** By name, because the launcher and the routes are bundled apart and each has its own copy of the class. */
export const isApiError = (error: unknown, code?: ErrorCode): error is ApiError =>
  error instanceof Error && error.name === 'ApiError' && (!code || (error as ApiError).code === code)

/** The innermost message. Outer ones can quote a query with its parameters, which must stay out of logs. */
export function rootCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  if (error instanceof AggregateError) return rootCause(error.errors[0])
  return error.cause ? rootCause(error.cause) : error.message
}

/** A `catch` handler that turns "not there" into null and lets every other failure through. */
export function nullIfUnpublished(error: unknown): null {
  if (isApiError(error, 'not_published')) return null
  throw error
}
