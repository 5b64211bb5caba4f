// What the chart tests share: a stack that cleans up after itself, addresses, and readers of replies.
import { readStamps } from '@chart-viewer/stand-ins/stamp'
import { beforeAll, expect, onTestFinished } from 'vitest'

import { register } from '../../../e2e/support/chart-client'
import { startStack, type StackOptions } from '../../../e2e/support/stack'

export const MORNING = '2026-03-10T07:00:00Z'
export const WWW = 'https://www.jma.go.jp'
export const DATA = 'https://www.data.jma.go.jp'
export const INDEX = `${WWW}/bosai/weather_map/data/list.json`
export const FBJP = `${DATA}/airinfo/data/pict/fbjp/fbjp.png`
export const slot = (name: string) => `${WWW}/bosai/numericmap/data/nwpmap/${name}.pdf`
export const lowLevel = (id: string) => `${DATA}/airinfo/data/pict/low-level_sigwx/${id}.png`
export const SLOWLY = { timeout: 60_000, interval: 200 }

export async function openStack(options: StackOptions = {}) {
  const stack = await startStack({ clockStart: MORNING, ...options })
  return { stack, agency: stack.agency, client: await register(stack.url) }
}

export type Opened = Awaited<ReturnType<typeof openStack>>

/** For a file or a suite. It is started only if one of their tests is to run. */
export function sharedStack(take: (opened: Opened) => void, options?: StackOptions) {
  beforeAll(async () => {
    const opened = await openStack(options)
    take(opened)
    return opened.stack.stop
  })
}

/** For one test. */
export async function ownStack(options?: StackOptions) {
  const opened = await openStack(options)
  onTestFinished(opened.stack.stop)
  return opened
}

/** `10T00:00` in the month of these tests. */
export const march = (dayAndTime: string) => `2026-03-${dayAndTime}:00.000Z`

export const indexName = (published: string, time: string, tag = 'asas_JCP600x512') =>
  `202603${published}00_0_Z__C_010000_202603${time}0000_MET_CHT_JCI${tag}_JRcolor_Tjmahp_image.png`

/** The label and the pixels both give this chart and time. */
export async function expectPicture(
  picture: { issue: { issueTimeUtc: string }; bytes: Buffer },
  id: string,
  time: string,
) {
  expect(picture.issue.issueTimeUtc).toBe(time)
  expect(await readStamps(picture.bytes)).toEqual([{ id, time }])
}

export async function refusal(reply: Promise<Response>) {
  const response = await reply
  return { status: response.status, ...(await response.json()).error }
}
