// The browser's own locks, which all of the app's tabs share.
import { createLocalLocks, type Locks } from './localLocks'

const browserLocks: Locks = {
  withLock: async (name, work) => await navigator.locks.request(name, work),
  tryLock: (name) =>
    new Promise((resolve, reject) => {
      const hold = (lock: Lock | null): Promise<void> | void =>
        lock ? new Promise((release) => resolve(release)) : resolve(null)
      navigator.locks.request(name, { ifAvailable: true }, hold).catch(reject)
    }),
}

// A page served over plain HTTP from another machine has no locks.
export const locks: Locks = isSecureContext ? browserLocks : createLocalLocks()
