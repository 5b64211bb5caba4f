// An in-memory fake of the backend's API, with switches for the ways that a call can go wrong.
import type { ErrorCode } from '@chart-viewer/core'
import type { AxiosAdapter } from 'axios'

import { createFakeCharts, type FakeCharts } from './fake/charts'
import { bytesReply, dispatch, errorReply, jsonReply, type Call, type Reply, type Routes } from './fake/exchange'
import { createLink, type Link } from './fake/link'
import { createFakeReports, type FakeReports } from './fake/reports'
import { axiosAdapter, fetchHandler, type Outcome } from './fake/transports'
import { weatherRoutes } from './fake/weather'

export { labelledPng, labelOf } from './fake/pictures'
export type { Call }

export type ApiFault =
  | { delayMs: number }
  | { error: ErrorCode }
  /** Fails at once, as a call that has timed out does. */
  | 'timeout'
  /** Never answers, so that the caller's own timeout runs. */
  | 'hang'
  | 'unreachable'
  /** The call takes effect, but its reply is lost. */
  | 'lostReply'
  /** Revokes the tokens given so far; a new one works. `{ error: 'unauthorized' }` refuses that too. */
  | 401
  | 403
  | 'html'
  /** Images arrive cut in half. */
  | 'halfPng'

export interface FakeApi extends Omit<FakeCharts & FakeReports, 'routes'> {
  handle: (request: Request) => Promise<Response>
  adapter: AxiosAdapter
  calls: Call[]
  /** What the adapter's replies travel over. At first it takes no time. */
  link: Pick<Link, 'setQuality' | 'traffic'>
  /** `match` is held against `METHOD /path`; the latest match applies. Null with no match lifts every fault. */
  setFault: (fault: ApiFault | null, match?: string | RegExp) => void
  setDemo: (isDemo: boolean) => void
}

export function createFakeApi({ now = () => Date.now() }: { now?: () => number } = {}): FakeApi {
  const calls: Call[] = []
  const faults = new Map<string, { match: string | RegExp; fault: ApiFault }>()
  const tokens = new Set<string>()
  const link = createLink()
  let installs = 0
  let isDemo = false

  const { routes: chartRoutes, ...charts } = createFakeCharts(now, () => isDemo)
  const { routes: reportRoutes, ...reports } = createFakeReports(now)
  const routes = { ...chartRoutes, ...reportRoutes, ...weatherRoutes(now, () => isDemo) }
  const openRoutes: Routes = {
    'GET /health': () => jsonReply({ ok: true }),
    'POST /installs': () => {
      const token = `token-${++installs}`
      tokens.add(`Bearer ${token}`)
      return jsonReply({ token })
    },
  }

  function route(call: Call): Reply {
    if (`${call.method} ${call.path}` in openRoutes) return dispatch(openRoutes, call)
    if (!tokens.has(call.headers.authorization ?? '')) return errorReply('unauthorized', 'Send a valid install token.')
    return dispatch(routes, call)
  }

  async function answer(call: Call): Promise<Outcome> {
    calls.push(call)
    const line = `${call.method} ${call.path}`
    const fault = [...faults.values()].findLast(({ match }) =>
      typeof match === 'string' ? line.includes(match) : line.search(match) >= 0,
    )?.fault
    if (fault === 'timeout' || fault === 'hang' || fault === 'unreachable') return fault
    if (fault === 403) return errorReply('plan_required', 'Sync needs the paid plan.')
    if (fault === 'html') return bytesReply(Buffer.from('<html><body>Sign in to this Wi-Fi</body></html>'), 'text/html')
    if (typeof fault === 'object') {
      if ('error' in fault) return errorReply(fault.error, `The fake was set to answer ${fault.error}.`)
      await new Promise((resolve) => setTimeout(resolve, fault.delayMs))
    }
    const reply = route(call)
    if (fault === 'lostReply') return 'unreachable'
    const isCut = fault === 'halfPng' && reply.headers['content-type']?.startsWith('image/')
    return isCut ? { ...reply, body: reply.body.subarray(0, reply.body.length >> 1) } : reply
  }

  return {
    ...charts,
    ...reports,
    handle: fetchHandler(answer),
    adapter: axiosAdapter(answer, link),
    link,
    calls,
    setFault(fault, match = '') {
      if (fault === 401) return tokens.clear()
      if (!fault && !match) faults.clear()
      faults.delete(String(match))
      if (fault) faults.set(String(match), { match, fault })
    },
    setDemo(value) {
      isDemo = value
    },
  }
}
