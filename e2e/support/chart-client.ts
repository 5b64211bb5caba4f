// A registered install that calls the chart routes, for tests and benchmarks of the server.
import { installReplySchema, ISSUE_HEADER, issueSchema, latestReplySchema, timesReplySchema } from '@chart-viewer/core'
import type { Issue, LatestReply } from '@chart-viewer/core'

type Query = Record<string, string>

export interface ChartClient {
  token: string
  get: (path: string, query?: Query) => Promise<Response>
  times: (id: string) => Promise<Issue[]>
  latest: (...ids: string[]) => Promise<LatestReply['charts']>
  image: (id: string, query?: Query) => Promise<{ issue: Issue; bytes: Buffer; headers: Headers }>
}

export async function register(url: string): Promise<ChartClient> {
  const { token } = installReplySchema.parse(await (await fetch(`${url}/api/installs`, { method: 'POST' })).json())
  const get: ChartClient['get'] = (path, query) =>
    fetch(`${url}/api${path}${query ? `?${new URLSearchParams(query)}` : ''}`, {
      headers: { authorization: `Bearer ${token}` },
    })
  const getOk: ChartClient['get'] = async (path, query) => {
    const response = await get(path, query)
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`)
    return response
  }
  return {
    token,
    get,
    times: async (id) => timesReplySchema.parse(await (await getOk(`/charts/${id}/times`)).json()).issues,
    latest: async (...ids) =>
      latestReplySchema.parse(await (await getOk('/charts/latest', { ids: ids.join() })).json()).charts,
    async image(id, query) {
      const response = await getOk(`/charts/${id}/image`, query)
      const issue = issueSchema.parse(JSON.parse(response.headers.get(ISSUE_HEADER) ?? ''))
      return { issue, bytes: Buffer.from(await response.arrayBuffer()), headers: response.headers }
    },
  }
}
