// Runs a few jobs at a time, and gives each free place to the job that is most urgent at that moment.

/** Higher goes first. It is asked whenever a place comes free, so it may change while the job waits. */
export type Urgency = () => number

export class RankedQueue {
  private waiting: { urgency: Urgency; start: () => void }[] = []
  private running = 0

  constructor(private readonly places: number) {}

  /** Jobs of equal urgency go in the order that they came. */
  async run<Result>(urgency: Urgency, job: () => Result | Promise<Result>): Promise<Result> {
    await new Promise<void>((start) => {
      this.waiting.push({ urgency, start })
      // Waits a microtask, so that jobs added together are ranked together.
      queueMicrotask(() => this.startNext())
    })
    try {
      return await job()
    } finally {
      this.running--
      this.startNext()
    }
  }

  /** The jobs that are waiting never start. */
  clear(): void {
    this.waiting = []
  }

  private startNext(): void {
    if (this.running >= this.places || this.waiting.length === 0) return
    const urgencies = this.waiting.map(({ urgency }) => urgency())
    this.running++
    this.waiting.splice(urgencies.indexOf(Math.max(...urgencies)), 1)[0]!.start()
  }
}
