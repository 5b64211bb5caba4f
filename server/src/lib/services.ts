// What the routes work with. The launcher builds it once; Next.js bundles the routes apart, so it travels on globalThis.
import type { ChartService } from './charts/chart-service'
import type { RateLimit } from './http/rate-limit'
import type { InstallTokens } from './install-tokens'
import type { StorageState } from './storage-state'
import type { SyncAccess } from './sync/access'
import type { UploadReceiver } from './sync/bodies'
import type { SyncedReports } from './sync/synced-reports'
import type { Upstream } from './upstream/upstream'
import type { Weather } from './weather/weather'

export interface Services {
  upstream: Upstream
  /** The server's clock, in epoch milliseconds. */
  now: () => number
  isDemo: boolean
  storageState: () => Promise<StorageState>
  tokens: InstallTokens
  limits: { installs: RateLimit; failures: RateLimit }
  charts: ChartService
  syncAccess: SyncAccess
  reports: SyncedReports
  uploads: UploadReceiver
  weather: Weather
}

const shared = globalThis as { chartViewerServices?: Services }

export function provideServices(services: Services): void {
  shared.chartViewerServices = services
}

export function currentServices(): Services {
  if (!shared.chartViewerServices) throw new Error('Start the server with `pnpm start`, not with `next` itself.')
  return shared.chartViewerServices
}
