// What a failure means to sync. The engine, its timer and its screens all ask here.

/** `code` is the server's error code, or one of the client's own in the table below. */
export class CloudError extends Error {
  override readonly name = 'CloudError'

  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message)
  }
}

export type Trouble =
  | 'unreachable'
  | 'paused'
  | 'tooManyTries'
  /** Another device got there first. */
  | 'overtaken'
  /** The server lacks the key, the report or the file. */
  | 'missing'
  | 'full'
  | 'serverFull'
  | 'refused'
  | 'damaged'
  /** A later release wrote the report. */
  | 'needsUpdate'
  | 'deviceFailed'

const TROUBLE_OF_CODE: Record<string, Trouble> = {
  plan_required: 'paused',
  rate_limited: 'tooManyTries',
  conflict: 'overtaken',
  not_found: 'missing',
  quota_exceeded: 'full',
  server_full: 'serverFull',
  too_large: 'refused',
  not_an_image: 'refused',
  bad_request: 'refused',
  damaged_file: 'damaged',
  later_format: 'needsUpdate',
}

export const troubleOf = (error: unknown): Trouble =>
  error instanceof CloudError ? (TROUBLE_OF_CODE[error.code] ?? 'unreachable') : 'deviceFailed'

/** Whether it would stop every report alike, so that the round ends. */
export const stopsAll = (trouble: Trouble): boolean => ['unreachable', 'paused', 'tooManyTries'].includes(trouble)

/** Whether the next pass mends it, once that has seen what the other device did. */
export const isRace = (trouble: Trouble): boolean => trouble === 'overtaken' || trouble === 'missing'
