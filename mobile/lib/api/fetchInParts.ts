// An axios adapter that hands over a reply's bytes as they come. A phone's XMLHttpRequest reports progress but loses
// the bytes of a broken transfer, and axios's own fetch adapter finds no streams there.
import { joinBytes } from '@chart-viewer/core'
import axios, { AxiosError, AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios'
import { fetch } from 'expo/fetch'

export type ReplyHead = Pick<AxiosResponse, 'status' | 'headers'>

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Called with each part of a successful reply's body. */
    onPart?: (part: Uint8Array, head: ReplyHead) => void
  }
}

async function receive(config: InternalAxiosRequestConfig): Promise<AxiosResponse<ArrayBuffer>> {
  const reply = await fetch(axios.getUri(config), {
    headers: config.headers.toJSON(true) as Record<string, string>,
    signal: config.signal as AbortSignal,
    credentials: 'omit',
  })
  const head = { status: reply.status, headers: new AxiosHeaders(Object.fromEntries(reply.headers)) }
  const reader = reply.body?.getReader()
  const parts: Uint8Array[] = []
  let loaded = 0
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    const bytes = read.value.length
    parts.push(read.value)
    loaded += bytes
    config.onDownloadProgress?.({ bytes, loaded, lengthComputable: false })
    if (reply.ok) config.onPart?.(read.value, head)
  }
  return { ...head, statusText: reply.statusText, data: joinBytes(parts).buffer, config }
}

export async function fetchInParts(config: InternalAxiosRequestConfig): Promise<AxiosResponse<ArrayBuffer>> {
  const response = await receive(config).catch((error: unknown) => {
    throw new AxiosError(String(error), AxiosError.ERR_NETWORK, config)
  })
  if (config.validateStatus?.(response.status)) return response
  throw new AxiosError(`The server answered ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response)
}
