// Anonymous install tokens. They are signed, so checking one reads no database.
import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto'

export class InstallTokens {
  constructor(private readonly secret: Buffer) {}

  issue(): string {
    return this.tokenFor(randomUUID())
  }

  /** The install that a token names, or null for a token that this server did not sign. */
  verify(token: string): string | null {
    const installId = token.split('.')[1] ?? ''
    const given = Buffer.from(token)
    const expected = Buffer.from(this.tokenFor(installId))
    return given.length === expected.length && timingSafeEqual(given, expected) ? installId : null
  }

  private tokenFor(installId: string): string {
    const claim = `v1.${installId}`
    return `${claim}.${createHmac('sha256', this.secret).update(claim).digest('base64url')}`
  }
}
