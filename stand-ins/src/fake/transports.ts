// The two ways into the fake: as a fetch handler, and as an axios adapter.
import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios'
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios'

import type { Call, Reply } from './exchange'
import type { Link } from './link'

export type Outcome = Reply | 'unreachable' | 'timeout' | 'hang'
type Answer = (call: Call) => Promise<Outcome>

function toCall(method: string, address: string, headers: Record<string, string>, body: Uint8Array): Call {
  const { pathname, searchParams } = new URL(address, 'http://fake.invalid')
  return {
    method: method.toUpperCase(),
    path: pathname.replace(/^\/api/, ''),
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value])),
    body,
  }
}

export const fetchHandler =
  (answer: Answer) =>
  async (request: Request): Promise<Response> => {
    const body = new Uint8Array(await request.arrayBuffer())
    const outcome = await answer(toCall(request.method, request.url, Object.fromEntries(request.headers), body))
    if (outcome === 'unreachable') throw new TypeError('fetch failed')
    if (outcome === 'timeout') throw new DOMException('The operation timed out.', 'TimeoutError')
    if (outcome === 'hang') {
      return new Promise((_, reject) => request.signal.addEventListener('abort', () => reject(request.signal.reason)))
    }
    return new Response(Uint8Array.from(outcome.body), outcome)
  }

function toResponse({ status, headers, body }: Reply, config: InternalAxiosRequestConfig): AxiosResponse {
  const data = config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : Buffer.from(body).toString()
  return { status, statusText: '', headers: new AxiosHeaders(headers), config, data }
}

/** The app's own setting, for a download that keeps what it has received. */
interface InParts {
  onPart?: (part: Uint8Array, head: AxiosResponse) => void
}

export const axiosAdapter =
  (answer: Answer, link: Link): AxiosAdapter =>
  (config: InternalAxiosRequestConfig & InParts) => {
    let timer: ReturnType<typeof setTimeout> | undefined
    return new Promise<AxiosResponse>((resolve, reject) => {
      const timeOut = (): void => reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config, {}))
      const broken = (): AxiosError => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {})
      if (link.isDown()) throw broken()
      if (config.timeout) timer = setTimeout(timeOut, config.timeout)
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()))
      const headers = config.headers.toJSON(true) as Record<string, string>
      answer(toCall(config.method ?? 'get', axios.getUri(config), headers, Buffer.from(config.data ?? '')))
        .then(async (outcome) => {
          if (outcome === 'hang') return undefined
          if (outcome === 'timeout') return timeOut()
          if (outcome === 'unreachable') throw broken()
          const response = toResponse(outcome, config)
          const isGood = config.validateStatus?.(response.status) ?? true
          let loaded = 0
          const deliver = (part: Uint8Array): void => {
            config.onDownloadProgress?.({
              bytes: part.length,
              loaded: (loaded += part.length),
              lengthComputable: false,
            })
            if (isGood) config.onPart?.(part, response)
          }
          if (!(await link.carry(outcome.body, deliver, () => config.signal?.aborted === true))) throw broken()
          if (isGood) return resolve(response)
          const code = response.status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE
          throw new AxiosError(`Request failed with status code ${response.status}`, code, config, {}, response)
        })
        .catch(reject)
    }).finally(() => clearTimeout(timer))
  }
