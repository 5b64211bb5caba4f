// Named locks within one running copy of the app.
import pLimit, { type LimitFunction } from 'p-limit'

export interface Locks {
  /** Runs `work` once all earlier holders of the name have finished. Asking for a name while holding it never ends. */
  withLock<T>(name: string, work: () => Promise<T>): Promise<T>
}

export function createLocalLocks(): Locks {
  const queues: Record<string, LimitFunction> = {}
  return { withLock: (name, work) => (queues[name] ??= pLimit(1))(work) }
}
