// Builds what the routes work with, and takes it down again.
import { ChartService } from '../lib/charts/chart-service'
import { ImageStore } from '../lib/charts/image-store'
import { ChartImages } from '../lib/db/chart-images'
import type { Database } from '../lib/db/database'
import { leasesIn, withoutLease } from '../lib/db/leases'
import { migrate } from '../lib/db/migrate'
import { loadSecret } from '../lib/db/secrets'
import { pauseTable, recordTable } from '../lib/db/source-tables'
import { rootCause } from '../lib/errors'
import { RateLimit } from '../lib/http/rate-limit'
import { InstallTokens } from '../lib/install-tokens'
import { Renderer } from '../lib/render/renderer'
import type { Services } from '../lib/services'
import { storageStateReader } from '../lib/storage-state'
import { SyncAccess } from '../lib/sync/access'
import { UploadReceiver } from '../lib/sync/bodies'
import { localPlanVerifier } from '../lib/sync/plan-verifier'
import { startSweeping } from '../lib/sync/storage'
import { SyncedReports } from '../lib/sync/synced-reports'
import { Upstream } from '../lib/upstream/upstream'
import { Weather } from '../lib/weather/weather'
import type { Settings } from './settings'

const LOOK_FOR_DUE_CHARTS = 1000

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
  const database = await openDatabase(settings)
  const { db } = database
  const { now, mirror } = settings
  const isDemo = mirror !== undefined
  const upstream = new Upstream({ mirror, now, pauses: pauseTable(db, isDemo) })
  const renderer = new Renderer()
  const uploads = new UploadReceiver()
  const services: Services = {
    upstream,
    now,
    isDemo,
    storageState: storageStateReader(database, uploads, settings.syncStorage),
    tokens: new InstallTokens(await loadSecret(db, 'install-tokens')),
    limits: { installs: new RateLimit(1200, 'new installs'), failures: new RateLimit(3000, 'failed requests') },
    charts: new ChartService({
      upstream,
      renderer,
      now,
      images: new ImageStore(new ChartImages(db, isDemo)),
      records: recordTable(db, isDemo),
      withLease: settings.databaseUrl ? leasesIn(db) : withoutLease,
    }),
    syncAccess: new SyncAccess(db, localPlanVerifier, now, settings.syncStorage),
    reports: new SyncedReports(db, settings.syncStorage),
    uploads,
    weather: new Weather(upstream, now),
  }
  const checking = setInterval(() => void services.charts.checkDue(), LOOK_FOR_DUE_CHARTS).unref()
  const stopSweeping = startSweeping(db)
  return {
    services,
    async close() {
      clearInterval(checking)
      stopSweeping()
      renderer.close()
      await database.close()
    },
  }
}
