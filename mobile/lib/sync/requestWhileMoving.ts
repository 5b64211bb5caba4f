// A request whose time limit starts again with each bit of progress, so that a picture gets through a slow link.
import type { AxiosRequestConfig, AxiosResponse } from 'axios'

import { http, request } from '@/lib/api/client'

export async function requestWhileMoving(config: AxiosRequestConfig, signal?: AbortSignal): Promise<AxiosResponse> {
  const call = new AbortController()
  const abort = (): void => call.abort()
  let timer: ReturnType<typeof setTimeout> | undefined
  const restartTimer = (): void => {
    clearTimeout(timer)
    timer = setTimeout(abort, http.defaults.timeout)
  }
  if (signal?.aborted) abort()
  signal?.addEventListener('abort', abort)
  restartTimer()
  try {
    const watching = { onUploadProgress: restartTimer, onDownloadProgress: restartTimer }
    return await request({ ...config, ...watching, timeout: 0, signal: call.signal })
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
  }
}
