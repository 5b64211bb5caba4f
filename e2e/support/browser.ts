// The web app in Chromium, as a phone or a tablet with its own storage.
import { storedEntries, type DeviceState } from '@chart-viewer/stand-ins/device'
import { chromium, type Browser, type Page } from 'playwright-core'

import { findChromium } from './chromium'

export const PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1180, height: 820 }

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] })

export interface DeviceOptions extends DeviceState {
  viewport?: { width: number; height: number }
  pixelRatio?: number
  timezoneId?: string
  /** Lets the service worker keep the app. It is off otherwise, since routes and byte counts cannot see past it. */
  installs?: boolean
}

/** A new profile that has not loaded the app yet. `page.goto` takes the app's own paths. */
export async function newDevice(browser: Browser, origin: string, options: DeviceOptions = {}): Promise<Page> {
  const { viewport = PHONE, pixelRatio = 1, timezoneId, installs } = options
  const context = await browser.newContext({
    baseURL: origin,
    viewport,
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId,
    serviceWorkers: installs ? 'allow' : 'block',
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: storedEntries(options).map(([name, value]) => ({ name, value })) }],
    },
  })
  context.setDefaultTimeout(45_000)
  return context.newPage()
}

/** Offline means that the API cannot be reached; the app's own files still load. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await (isOffline
    ? page.context().route('**/api/**', (route) => route.abort('internetdisconnected'))
    : page.context().unroute('**/api/**'))
}

/** The bytes of the topmost picture inside an element, once it has loaded. */
export async function pictureIn(page: Page, testId: string): Promise<Buffer> {
  const address = await page
    .getByTestId(testId)
    .locator('img')
    .last()
    .evaluate(async (image: HTMLImageElement) => {
      const reader = new FileReader()
      reader.readAsDataURL(await (await fetch(image.src)).blob())
      return new Promise<string>((resolve) => reader.addEventListener('load', () => resolve(String(reader.result))))
    })
  return Buffer.from(address.split(',')[1] ?? '', 'base64')
}
