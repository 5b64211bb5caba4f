// How much a chart is wanted now: its requests, each counting half as much with every minute that passes.
import { MINUTE } from '@chart-viewer/core'

export class Demand {
  askedAt = -Infinity
  private requests = 0

  constructor(private readonly now: () => number) {}

  readonly level = (): number => this.requests * 0.5 ** (Math.max(0, this.now() - this.askedAt) / MINUTE)

  count(): void {
    this.requests = this.level() + 1
    this.askedAt = this.now()
  }
}
