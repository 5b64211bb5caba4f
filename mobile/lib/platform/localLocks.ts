// Named locks within one running copy of the app.

export interface Locks {
  /** Runs `work` once all earlier holders of the name have finished. Asking for a name while holding it never ends. */
  withLock<T>(name: string, work: () => Promise<T>): Promise<T>
  /** Takes the lock if it is free, and gives the function that releases it; otherwise null. A tab that closes releases its locks. */
  tryLock(name: string): Promise<(() => void) | null>
}

export function createLocalLocks(): Locks {
  const lastInLine = new Map<string, Promise<void>>()

  async function acquire(name: string): Promise<() => void> {
    const earlier = lastInLine.get(name)
    let release: () => void
    const released = new Promise<void>((resolve) => (release = resolve))
    lastInLine.set(name, released)
    await earlier
    return () => {
      if (lastInLine.get(name) === released) lastInLine.delete(name)
      release()
    }
  }

  return {
    async withLock(name, work) {
      const release = await acquire(name)
      try {
        return await work()
      } finally {
        release()
      }
    },
    tryLock: async (name) => (lastInLine.has(name) ? null : acquire(name)),
  }
}
