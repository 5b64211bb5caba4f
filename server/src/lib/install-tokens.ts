// Anonymous install tokens. They are signed, so checking one reads no database.
import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto'

import { LRUCache } from 'lru-cache'

export class InstallTokens {
  private readonly verified = new LRUCache<string, string>({ max: 10_000 })

  constructor(private readonly secret: Buffer) {}

  issue(): string {
    return this.tokenFor(randomUUID())
  }

  /** The install that a token names, or null for a token that this server did not sign. */
  verify(token: string): string | null {
    const known = this.verified.get(token)
    if (known) return known
    const installId = token.split('.')[1] ?? ''
    const given = Buffer.from(token)
    const expected = Buffer.from(this.tokenFor(installId))
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null
    this.verified.set(token, installId)
    return installId
  }

  private tokenFor(installId: string): string {
    const claim = `v1.${installId}`
    return `${claim}.${createHmac('sha256', this.secret).update(claim).digest('base64url')}`
  }
}
