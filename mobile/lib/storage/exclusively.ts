// Work on stored data that no other tab may do at the same time.
import { locks } from '@/lib/platform/locks'

import { catchUpWithOtherTabs } from './disk'

/** Waits for the named lock, and takes in what other tabs have stored before `work` starts. Never nest one name. */
export const exclusively = <T>(name: string, work: () => Promise<T>): Promise<T> =>
  locks.withLock(name, async () => {
    await catchUpWithOtherTabs()
    return work()
  })
