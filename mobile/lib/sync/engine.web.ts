// A browser fetches the engine for its first round, so that a launch does not wait for it.
import { CloudError } from '@chart-viewer/core/syncEngine/trouble'

import { loadLater } from '@/lib/platform/appCode.web'

import type * as Engine from './engine'

const fetched = <T>(load: () => Promise<T>): Promise<T> =>
  loadLater(load).catch(() => {
    throw new CloudError('unreachable', 'The code for sync could not be fetched')
  })

export const syncRound: typeof Engine.syncRound = async (...given) =>
  (await fetched(() => import('@chart-viewer/core/syncEngine/round'))).syncRound(...given)

export const restoreFiles: typeof Engine.restoreFiles = async (...given) =>
  (await fetched(() => import('@chart-viewer/core/syncEngine/transfer'))).restoreFiles(...given)
