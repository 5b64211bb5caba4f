// The chart service on the stand-in agency, under a clock that jumps: days pass in seconds, for tests and benchmarks.
import { CHARTS, findChart, toIso, toMillis, type ChartDef, type Issue } from '@chart-viewer/core'
import { startAgency, type Agency } from '@chart-viewer/stand-ins/agency'
import { readSketch } from '@chart-viewer/stand-ins/sheets/sketch'

import { ChartService } from '../../src/lib/charts/chart-service'
import type { Render } from '../../src/lib/charts/image-builder'
import { ImageStore, type ImageTable } from '../../src/lib/charts/image-store'
import type { Pictures } from '../../src/lib/db/chart-images'
import type { WithLease } from '../../src/lib/db/leases'
import type { RecordTable } from '../../src/lib/db/source-tables'
import type { PauseStore } from '../../src/lib/upstream/host-pace'
import { Upstream } from '../../src/lib/upstream/upstream'

export interface Tables {
  images: ImageTable
  records: RecordTable
  pauses: PauseStore
  withLease: WithLease
}

export function memoryTables(): Tables {
  const stored = new Map<string, { issue: Issue; pictures: Pictures }[]>()
  const [records, pauses, turns] = [new Map<string, string>(), new Map<string, number>(), new Map<string, unknown>()]
  const rowsOf = (id: string): { issue: Issue; pictures: Pictures }[] => stored.get(id) ?? []
  return {
    images: {
      issues: async (id) => rowsOf(id).map(({ issue }) => issue),
      read: async (id, { revision }, size) =>
        rowsOf(id).find(({ issue, pictures }) => issue.revision === revision && pictures[size])?.pictures[size],
      write: async (id, issue, pictures) => void stored.set(id, [{ issue, pictures }, ...rowsOf(id)]),
      async keepOnly(id, kept) {
        const times = kept.map(({ issueTimeUtc }) => issueTimeUtc)
        stored.set(
          id,
          rowsOf(id).filter(({ issue }) => times.includes(issue.issueTimeUtc)),
        )
      },
    },
    records: { read: async (id) => records.get(id) ?? null, write: async (id, text) => void records.set(id, text) },
    pauses: { read: async (host) => pauses.get(host), write: async (host, until) => void pauses.set(host, until) },
    withLease(name, work) {
      const turn = Promise.resolve(turns.get(name)).then(work, work)
      turns.set(name, turn)
      return turn
    },
  }
}

/** Passes on the file that carries the stamp. */
export const renderer: Render = {
  creationDate: async () => null,
  prepare() {},
  async render(job) {
    const files = Object.values(job).flat() as (Uint8Array | { layers: Uint8Array[] })[]
    const file = files.find((value) => typeof value === 'object')!
    const full = Buffer.from('layers' in file ? (file.layers[1] ?? file.layers[0]!) : file)
    return { full, thumb: full }
  },
}

export const chartsOf = (...ids: string[]): ChartDef[] =>
  ids.length > 0 ? ids.map((id) => findChart(id)!) : [...CHARTS]

export interface Simulation {
  agency: Agency
  /** A process on the same tables, as after a restart; or on others. */
  start: (tables?: Tables) => ChartService
  /** Moves the clock on in steps, and after each lets the services do what is due. */
  pass: (span: number, step: number, services: ChartService[], afterStep?: () => Promise<unknown>) => Promise<void>
  moveTo: (time: string | number) => void
  /** The newest picture's issue, and the time that is stamped on it. */
  open: (service: ChartService, id: string) => Promise<Issue & { stamped: string }>
}

export async function simulate(clockStart: string): Promise<Simulation> {
  const agency = await startAgency({ clockStart, isSimulated: true })
  const { now } = agency
  const shared = memoryTables()
  const moveTo: Simulation['moveTo'] = (time) => agency.setClock(toIso(toMillis(time)))
  return {
    agency,
    moveTo,
    start({ images, records, pauses, withLease } = shared) {
      const upstream = new Upstream({ mirror: agency.url, now, pauses, backgroundSpacing: 0 })
      return new ChartService({ upstream, renderer, now, records, withLease, images: new ImageStore(images) })
    },
    async pass(span, step, services, afterStep) {
      for (const end = now() + span; now() < end; await afterStep?.()) {
        moveTo(now() + step)
        await Promise.all(services.map((service) => service.checkDue()))
      }
    },
    async open(service, id) {
      const { issue, bytes } = await service.image(findChart(id)!, { size: 'full' })
      return { ...issue, stamped: readSketch(bytes) }
    },
  }
}
