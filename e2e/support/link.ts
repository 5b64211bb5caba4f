// A slow link for one page.
import type { Page } from 'playwright-core'

export const LATENCY = 60

/** Gives the link's switch: while it is down, transfers under way break. */
export async function throttle(page: Page, bitsPerSecond: number): Promise<(isUp: boolean) => Promise<unknown>> {
  const session = await page.context().newCDPSession(page)
  const speed = { latency: LATENCY, downloadThroughput: bitsPerSecond / 8, uploadThroughput: bitsPerSecond / 8 }
  const setUp = (isUp: boolean): Promise<unknown> =>
    session.send('Network.emulateNetworkConditions', { offline: !isUp, ...speed })
  await session.send('Network.enable')
  await setUp(true)
  return setUp
}
