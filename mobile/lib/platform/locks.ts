// A phone runs one copy of the app, so its locks are in memory.
import { createLocalLocks, type Locks } from './localLocks'

export const locks: Locks = createLocalLocks()
