// The time allowed for the requests behind one answer.

/** Just under ten seconds, so that the error itself arrives within ten. */
const SOURCE_TIME_LIMIT = 9500

export class Errand {
  private deadline: number | null = null
  private release = (): void => {}
  /** Resolves once a reader is waiting. */
  readonly hurried = new Promise<void>((resolve) => (this.release = resolve))

  /** Nobody waits for a background errand: its requests take turns, and each has the whole time limit. */
  constructor(mode: 'reader' | 'background' = 'reader') {
    if (mode === 'reader') this.hurry()
  }

  get isBackground(): boolean {
    return this.deadline === null
  }

  get timeLeft(): number {
    return this.deadline === null ? SOURCE_TIME_LIMIT : this.deadline - performance.now()
  }

  /** Time spent in the server's own queue is not the source's. */
  excuse(milliseconds: number): void {
    if (this.deadline === null) return
    this.deadline = Math.min(this.deadline + milliseconds, performance.now() + SOURCE_TIME_LIMIT)
  }

  /** A reader has begun to wait for this errand. */
  hurry(): void {
    this.deadline ??= performance.now() + SOURCE_TIME_LIMIT
    this.release()
  }
}
