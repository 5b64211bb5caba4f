// How much a chart is wanted now: its requests, each counting half as much with every minute that passes.
import { MINUTE } from '@chart-viewer/core'

export class Demand {
  private requests = 0
  private countedAt = -Infinity

  constructor(private readonly now: () => number) {}

  readonly level = (): number => this.requests * 0.5 ** (Math.max(0, this.now() - this.countedAt) / MINUTE)

  count(): void {
    this.requests = this.level() + 1
    this.countedAt = this.now()
  }
}
