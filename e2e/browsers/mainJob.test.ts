// The main job in the browsers that are not Chromium. An iPhone's are all WebKit.
import { storedEntries } from '@chart-viewer/stand-ins/device'
import { readStamp } from '@chart-viewer/stand-ins/stamp'
import sharp from 'sharp'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { colourAt, readPdf, RED } from '../reports/pdf'
import { proxyFor } from '../support/proxy'
import { startStack } from '../support/stack'
import { NOW } from '../support/suite'
import { openFirefox } from './firefox'
import { findFirefox, hasWebKit } from './install'
import { click, dragOver, find, PATIENCE } from './tab'
import { openWebKit } from './webkit'

const LONG_TEST = { timeout: 600_000 }
const BROWSERS = [
  { name: 'WebKit', isHere: hasWebKit, open: () => openWebKit('normal') },
  { name: "WebKit's private mode", isHere: hasWebKit, open: () => openWebKit('private') },
  { name: 'Firefox', isHere: findFirefox, open: () => openFirefox() },
]

let stack
beforeAll(async () => void (stack = await startStack({ clockStart: NOW })))
afterAll(() => stack?.stop())
const link = proxyFor(() => stack.url)

const pageText = (tab) => tab.run(() => document.body.innerText)
const waitForText = (tab, pattern) => expect.poll(() => pageText(tab), PATIENCE).toMatch(pattern)

async function bytesAt(tab, address) {
  const read = async (url) => {
    const reader = new FileReader()
    reader.readAsDataURL(await (await fetch(url)).blob())
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result.split(',')[1])))
  }
  return Buffer.from(await tab.run(read, address), 'base64')
}

/** The file of the topmost picture in an element, once the browser has decoded one that is wide enough. */
async function pictureIn(tab, testId, leastWidth) {
  const addressOf = ([id, least]) =>
    [...document.querySelectorAll(`[data-testid="${id}"] img`)].findLast((image) => image.naturalWidth >= least)?.src
  await expect.poll(() => tab.run(addressOf, [testId, leastWidth]), PATIENCE).toBeTruthy()
  return bytesAt(tab, await tab.run(addressOf, [testId, leastWidth]))
}

async function drawAndSave(tab) {
  await click(tab, 'action-annotate')
  await dragOver(tab, 'ink-canvas', ...[0.35, 0.4, 0.45, 0.5, 0.55, 0.6].map((x) => [x, 0.5]))
  await click(tab, 'ink-save')
  await click(tab, 'report-save')
}

/** WebDriver cannot read a download, so the file is taken from the link that would start it. */
async function exported(tab, testId) {
  await tab.run(() => {
    HTMLAnchorElement.prototype.click = function () {
      window.download = { name: this.download, address: this.href }
    }
  })
  await click(tab, testId)
  await expect.poll(() => tab.run(() => window.download), PATIENCE).toBeTruthy()
  const { name, address } = await tab.run(() => window.download)
  return { name, bytes: await bytesAt(tab, address) }
}

for (const { name, isHere, open } of BROWSERS) {
  test.skipIf(!isHere())(`${name}: open, pin, reload offline, draw, save and export`, LONG_TEST, async () => {
    const tab = await open()
    await tab.goto(link.origin)
    await click(tab, 'disclaimer-accept')
    await click(tab, 'browse-charts')
    await click(tab, 'chart-row-asas')
    const sheet = await pictureIn(tab, 'chart-image', 3000)
    expect(await readStamp(sheet)).toEqual({ id: 'asas', time: '2026-01-21T00:00:00.000Z' })
    await click(tab, 'action-pin')
    await expect.poll(() => tab.run(() => localStorage.getItem('wcv/pins')), PATIENCE).toMatch(/asas/)
    await tab.goto(link.origin)
    await waitForText(tab, /1 of 1 saved/)

    link.isDown = true
    await tab.goto(link.origin)
    await pictureIn(tab, 'pin-tile-asas', 100)
    await click(tab, 'pin-tile-asas')
    expect((await pictureIn(tab, 'chart-image', 3000)).equals(sheet)).toBe(true)
    expect((await find(tab, 'chart-time')).text).toBe('21 Jan 00:00 UTC (09:00 JST)')

    await drawAndSave(tab)
    await find(tab, 'action-annotate')
    await tab.goto(`${link.origin}/reports`)
    await click(tab, 'report-row-*')
    const report = await pictureIn(tab, 'report-image', 1000)
    expect((await readStamp(report)).id).toBe('asas')
    expect(await colourAt(report, 0.5, 0.5)).toEqual(RED)

    const pdf = await exported(tab, 'report-export-pdf')
    expect(pdf.name).toMatch(/\.pdf$/)
    const pages = await readPdf(pdf.bytes)
    expect(pages).toHaveLength(1)
    expect((await readStamp(pages[0].png)).id).toBe('asas')
    expect(pages[0].text).toContain('21 Jan 2026')
  })
}

test.skipIf(!findFirefox())(
  'where Firefox resists fingerprinting, a tile is its chart, and Save and Export say why they cannot work',
  LONG_TEST,
  async () => {
    const tab = await openFirefox({ 'privacy.resistFingerprinting': true })
    await tab.goto(`${link.origin}/icon-192.png`)
    await tab.run(
      (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
      storedEntries({ pins: ['asas'] }),
    )
    await tab.goto(link.origin)
    await waitForText(tab, /1 of 1 saved/)
    // A chart is mostly white paper, and noise is grey.
    const { channels } = await sharp(await pictureIn(tab, 'pin-tile-asas', 100)).stats()
    expect(channels[0].mean).toBeGreaterThan(200)

    await click(tab, 'pin-tile-asas')
    await pictureIn(tab, 'chart-image', 3000)
    await drawAndSave(tab)
    await waitForText(tab, /scrambles.*Your drawing is kept/s)
    await tab.goto(`${link.origin}/export`)
    await click(tab, 'export-run')
    await waitForText(tab, /Nothing was exported.*Allow canvas access/s)
  },
)

test.skipIf(!hasWebKit())(
  'in WebKit, the app starts after its last page was left during a write',
  LONG_TEST,
  async () => {
    const tab = await openWebKit('private')
    await tab.goto(link.origin)
    await click(tab, 'disclaimer-accept')
    await click(tab, 'browse-charts')
    await tab.run(() => {
      const { put } = IDBObjectStore.prototype
      IDBObjectStore.prototype.put = function (...entry) {
        const keepBusy = () => (this.count().onsuccess = keepBusy)
        keepBusy()
        window.isWriting = true
        return put.apply(this, entry)
      }
    })
    await click(tab, 'chart-row-asas')
    await expect.poll(() => tab.run(() => window.isWriting), PATIENCE).toBe(true)
    await tab.goto(`${link.origin}/chart/fsas24`)
    expect((await readStamp(await pictureIn(tab, 'chart-image', 3000))).id).toBe('fsas24')
  },
)
