// Builds what the routes work with, and takes it down again.
import { refreshInBackground } from '../lib/charts/background'
import { Charts } from '../lib/charts/charts'
import { Shelf } from '../lib/charts/shelf'
import { ChartImages } from '../lib/db/chart-images'
import type { Database } from '../lib/db/database'
import { migrate } from '../lib/db/migrate'
import { loadSecret } from '../lib/db/secrets'
import { rootCause } from '../lib/errors'
import { RateLimit } from '../lib/http/rate-limit'
import { InstallTokens } from '../lib/install-tokens'
import { Renderer } from '../lib/render/renderer'
import type { Services } from '../lib/services'
import { SyncAccess } from '../lib/sync/access'
import { localPlanVerifier } from '../lib/sync/plan-verifier'
import { SyncedReports } from '../lib/sync/synced-reports'
import { Upstream } from '../lib/upstream/upstream'
import { Weather } from '../lib/weather/weather'
import type { Settings } from './settings'

async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  try {
    const database = databaseUrl
      ? (await import('../lib/db/postgres')).openPostgres(databaseUrl)
      : await (await import('../lib/db/embedded')).openEmbedded(dataDir)
    await migrate(database.db)
    return database
  } catch (error) {
    const place = databaseUrl ? 'The database at DATABASE_URL' : `The data folder ${dataDir}`
    throw new Error(`${place} cannot be opened: ${rootCause(error)}.`)
  }
}

export async function openServices(settings: Settings): Promise<{ services: Services; close: () => Promise<void> }> {
  const { db, close: closeDatabase } = await openDatabase(settings)
  const { now, mirror } = settings
  const isDemo = mirror !== undefined
  const upstream = new Upstream(mirror)
  const renderer = new Renderer()
  const services: Services = {
    upstream,
    now,
    isDemo,
    tokens: new InstallTokens(await loadSecret(db, 'install-tokens')),
    limits: { installs: new RateLimit(1200, 'new installs'), failures: new RateLimit(3000, 'failed requests') },
    charts: new Charts({ upstream, renderer, now, shelf: new Shelf(new ChartImages(db, isDemo)) }),
    syncAccess: new SyncAccess(db, localPlanVerifier, now),
    reports: new SyncedReports(db),
    weather: new Weather(upstream, now),
  }
  const stopping = new AbortController()
  void refreshInBackground(services.charts, now, stopping.signal)
  return {
    services,
    async close() {
      stopping.abort()
      renderer.close()
      await closeDatabase()
    },
  }
}
