// Who may use a key's reports. Joining is the one call that tells a real key from a guess, so it is rationed.
import { hasPro } from '@chart-viewer/core'
import { SYNC_LIMITS } from '@chart-viewer/core/sync'

import type { Db } from '../db/database'
import { deleteSpace, findJoinedSpace, findSpace, joinSpace } from '../db/sync-spaces'
import { ApiError } from '../errors'
import { RateLimit } from '../http/rate-limit'
import type { PlanVerifier } from './plan-verifier'
import { checkServerRoom } from './storage'

export interface Caller {
  key: string
  installId: string
  address: string
  proofOfPlan: string | null
}

export class SyncAccess {
  private readonly requests = new RateLimit(SYNC_LIMITS.requestsPerMinute, 'sync requests')
  private readonly installGuesses = new RateLimit(SYNC_LIMITS.guessesPerInstall, 'unknown keys')
  private readonly addressGuesses = new RateLimit(SYNC_LIMITS.guessesPerAddress, 'unknown keys from one address')

  constructor(
    private readonly db: Db,
    private readonly verifier: PlanVerifier,
    private readonly now: () => number,
    /** The bytes that all keys together may hold. */
    private readonly cap: number,
  ) {}

  /** The caller's space. The refusal is the same whether or not the key exists. */
  async enter(caller: Caller): Promise<string> {
    await this.admit(caller)
    const space = await findJoinedSpace(this.db, caller.key, caller.installId)
    if (space) return space
    throw new ApiError('not_found', 'This install has not joined that key. Join it with PUT /api/sync.')
  }

  async join(caller: Caller, create: boolean): Promise<void> {
    await this.admit(caller)
    const exists = await findSpace(this.db, caller.key)
    // Checked after the wait for the database, so that guesses sent all at once are counted too.
    await this.installGuesses.check(caller.installId)
    await this.addressGuesses.check(caller.address)
    if (!exists) {
      await Promise.all([this.installGuesses.count(caller.installId), this.addressGuesses.count(caller.address)])
      if (!create) throw new ApiError('not_found', 'No cloud copy has that key.')
      await checkServerRoom(this.db, this.cap, 1)
    }
    await joinSpace(this.db, caller.key, caller.installId)
  }

  /** Needs no plan, so that a lapsed user can take their data away. It answers alike for any key. */
  async erase(caller: Caller): Promise<void> {
    await this.addressGuesses.take(caller.address)
    await deleteSpace(this.db, caller.key)
  }

  private async admit({ installId, proofOfPlan }: Caller): Promise<void> {
    await this.requests.take(installId)
    if (hasPro(await this.verifier.getEntitlement(proofOfPlan), this.now())) return
    throw new ApiError('plan_required', 'Sync needs the paid plan.')
  }
}
