// Admits a request by its install token.
import { ApiError } from '../errors'
import type { Services } from '../services'

/** What succeeds is answered from a cache or bounded by a quota, so only an install's failures are counted. */
export async function asInstall<Result>(
  { tokens, limits: { failures } }: Services,
  authorization: string | null | undefined,
  work: (installId: string) => Result | Promise<Result>,
): Promise<Result> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1]
  if (!token) throw new ApiError('unauthorized', 'The bearer token is missing. Get one from POST /api/installs.')
  const installId = tokens.verify(token)
  if (!installId) throw new ApiError('unauthorized', 'The token is not valid here. Get one from POST /api/installs.')
  await failures.check(installId)
  try {
    return await work(installId)
  } catch (error) {
    await failures.count(installId)
    throw error
  }
}
