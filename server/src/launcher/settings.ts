// Reads the server's settings from the environment, and says which one is wrong.
import { resolve } from 'node:path'

import { isoTime, toMillis } from '@chart-viewer/core'
import envPaths from 'env-paths'
import * as z from 'zod/mini'

export interface Settings {
  port: number
  host: string
  dataDir: string
  databaseUrl?: string
  mirror?: string
  trustedProxies: number
  /** In bytes, for all keys together. */
  syncStorage: number
  now: () => number
}

export type Environment = Record<string, string | undefined>

const wholeNumber = (most: number): z.ZodMiniType<number> =>
  z.pipe(
    z.transform((text: unknown) => Number(String(text).normalize('NFKC'))),
    z.int().check(z.minimum(0), z.maximum(most)),
  )

export function readSettings(environment: Environment): Settings {
  function read<Value>(name: string, schema: z.ZodMiniType<Value>, expected: string): Value | undefined {
    const text = environment[name]?.trim()
    if (!text) return undefined
    const parsed = schema.safeParse(text)
    if (!parsed.success) throw new Error(`${name} must be ${expected}.`)
    return parsed.data
  }

  const mirror = read('SOURCE_MIRROR', z.url({ protocol: /^https?$/ }), 'an http or https address')
  const clockStart = read('CLOCK_START', isoTime, 'an ISO time with a zone, such as 2026-01-21T07:00:00Z')
  if (clockStart && !mirror) throw new Error('CLOCK_START works only together with SOURCE_MIRROR.')
  const clockOffset = clockStart ? toMillis(clockStart) - Date.now() : 0
  return {
    port: read('PORT', wholeNumber(65_535), 'a number from 0 to 65535') ?? 3000,
    host: read('HOST', z.string(), 'an address') ?? '127.0.0.1',
    dataDir: resolve(read('DATA_DIR', z.string(), 'a folder') ?? envPaths('weather-chart-viewer', { suffix: '' }).data),
    databaseUrl: read('DATABASE_URL', z.string().check(z.regex(/^postgres(ql)?:\/\//)), 'a postgres:// address'),
    mirror: mirror?.replace(/\/+$/, ''),
    trustedProxies: read('TRUSTED_PROXIES', wholeNumber(9), 'a number from 0 to 9') ?? 0,
    syncStorage: 2 ** 20 * (read('SYNC_STORAGE_MB', wholeNumber(1e9), 'a whole number of megabytes') ?? 5120),
    now: () => Date.now() + clockOffset,
  }
}
