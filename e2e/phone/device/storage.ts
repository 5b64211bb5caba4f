// A phone's storage to start from, in the formats of the first release, which every later one opens.
import { toDigits, toIso, toMillis, type ImageSize, type Issue } from '@chart-viewer/core'
import { storedEntries, type DeviceState } from '@chart-viewer/stand-ins/device'
import { createFakeApi } from '@chart-viewer/stand-ins/fake-api'
import sharp from 'sharp'

import { DOCUMENTS, type PhoneStorage } from './host'

export const storageWith = (state: DeviceState): PhoneStorage => ({
  entries: new Map(storedEntries(state)),
  files: new Map(),
  secrets: new Map(),
})

/** As many as the app keeps of one chart. */
export const ISSUES_KEPT = 10

/** Saves each chart's last ten issues up to `until`, as sheets and thumbnails from the fake API. */
export async function fillCache(storage: PhoneStorage, chartIds: string[], until: number): Promise<void> {
  const clock = { now: until }
  const api = createFakeApi({ now: () => clock.now })
  const ask = (path: string, init?: RequestInit): Promise<Response> =>
    api.handle(new Request(`https://charts.example/api${path}`, init))
  const { token } = await (await ask('/installs', { method: 'POST' })).json()

  async function save(chartDefId: string, issue: Issue, size: ImageSize): Promise<object> {
    const reply = await ask(`/charts/${chartDefId}/image?time=${issue.issueTimeUtc}&size=${size}`, {
      headers: { authorization: `Bearer ${token}` },
    })
    const file = Buffer.from(await reply.arrayBuffer())
    const name = ['live', chartDefId, toDigits(issue.issueTimeUtc), issue.revision, size].join('_')
    const localUri = `charts/${name}.${size === 'thumb' ? 'webp' : 'png'}`
    storage.files.set(DOCUMENTS + localUri, file)
    const { width, height } = await sharp(file).metadata()
    return {
      chartDefId,
      issue,
      size,
      localUri,
      fetchedAt: toIso(clock.now),
      bytes: file.length,
      width,
      height,
      demo: false,
    }
  }

  for (const chartId of chartIds) {
    const images: object[] = []
    clock.now = until
    for (let count = 0; count < ISSUES_KEPT; count++) {
      const issue = api.issuesOf(chartId)[0]!
      images.push(await save(chartId, issue, 'full'), await save(chartId, issue, 'thumb'))
      clock.now = toMillis(issue.publishedAt) - 1
    }
    storage.entries.set(`wcv/cache/${chartId}`, JSON.stringify({ v: 1, data: images }))
  }
}
