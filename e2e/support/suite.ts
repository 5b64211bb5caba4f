// One server and one browser for a test file, and a device for each test. An uncaught error in a page fails the test.
import type { Browser, Page } from 'playwright-core'
import { afterAll, afterEach, beforeAll, expect } from 'vitest'

import { launchBrowser, newDevice, type DeviceOptions } from './browser'
import { ORIGINALS_END, startStack, type Stack, type StackOptions } from './stack'

export const NOW = '2026-01-21T07:00:00.000Z'

export interface Suite {
  stack: () => Stack
  open: (path: string, device?: DeviceOptions, origin?: string) => Promise<Page>
}

export function browserSuite(options: StackOptions = {}): Suite {
  let stack: Stack
  let browser: Browser
  const errors: string[] = []
  beforeAll(async () => {
    const clockStart = options.originals ? ORIGINALS_END : NOW
    ;[stack, browser] = await Promise.all([startStack({ clockStart, ...options }), launchBrowser()])
  })
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()))
    expect(errors.splice(0)).toEqual([])
  })
  afterAll(() => Promise.all([browser?.close(), stack?.stop()]))
  return {
    stack: () => stack,
    async open(path, device, origin = stack.url) {
      const page = await newDevice(browser, origin, device)
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
      await page.goto(path)
      return page
    },
  }
}
