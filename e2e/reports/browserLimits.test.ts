// Reports in a browser that refuses Blobs or scrambles a canvas, and with the files of an earlier release.
import { expect, test } from 'vitest'

import { pictureIn } from '../support/browser'
import { browserSuite } from '../support/suite'
import { countLines, draw, openAnnotate, saveAs } from './steps'

const { open } = browserSuite()

async function openWith(script, path, device) {
  const page = await open('/privacy', device)
  await page.addInitScript(script)
  await page.goto(path)
  return page
}

async function annotate(page) {
  await openAnnotate(page)
  await draw(page, [0.2, 0.5], [0.8, 0.5])
}

/** As WebKit's private mode does. */
function refuseBlobs() {
  const { put } = IDBObjectStore.prototype
  IDBObjectStore.prototype.put = function (value, key) {
    if (value instanceof Blob) throw new DOMException('Error preparing Blob/File data', 'UnknownError')
    return put.call(this, value, key)
  }
}

/** As Firefox's resistFingerprinting does, until the user allows the site. */
function scrambleCanvas() {
  const { getImageData } = OffscreenCanvasRenderingContext2D.prototype
  const { convertToBlob } = OffscreenCanvas.prototype
  const noise = (width, height) =>
    new ImageData(
      new Uint8ClampedArray(width * height * 4).map((_, at) => (at * 97) % 251),
      width,
    )
  OffscreenCanvasRenderingContext2D.prototype.getImageData = function (...box) {
    return window.isAllowed ? getImageData.apply(this, box) : noise(box[2], box[3])
  }
  OffscreenCanvas.prototype.convertToBlob = function (options) {
    if (window.isAllowed) return convertToBlob.call(this, options)
    window.wasScrambled = true
    const scrambled = new OffscreenCanvas(this.width, this.height)
    scrambled.getContext('2d').putImageData(noise(this.width, this.height), 0, 0)
    return convertToBlob.call(scrambled, options)
  }
}

test('where a Blob is refused, a chart opens and a report is saved', async () => {
  const page = await openWith(refuseBlobs, '/chart/asas')
  await annotate(page)
  await saveAs(page, 'Private')
  await page.getByTestId('toast-action').click()
  await page.reload()
  expect((await pictureIn(page, 'report-image')).length).toBeGreaterThan(10_000)
})

test('files that an earlier release stored as Blobs open and are edited', async () => {
  const page = await open('/chart/asas')
  await annotate(page)
  await saveAs(page, 'Old')
  await page.getByTestId('toast-action').click()
  const before = await pictureIn(page, 'report-image')
  await page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const database = await result(indexedDB.open('weather-chart-viewer'))
    const store = () => database.transaction('files', 'readwrite').objectStore('files')
    for (const path of await result(store().getAllKeys())) {
      const bytes = await result(store().get(path))
      await result(store().put(new Blob([bytes]), path))
    }
  })
  await page.reload()
  expect((await pictureIn(page, 'report-image')).equals(before)).toBe(true)
  await page.getByTestId('report-edit').click()
  await expect.poll(() => countLines(page)).toBe(1)
})

test('where a canvas is scrambled, no picture of noise is made: Save and Export say why, and work once allowed', async () => {
  const page = await openWith(scrambleCanvas, '/export', { pins: ['asas'] })
  await page.getByTestId('export-run').click()
  expect(await page.getByTestId('export-result').innerText()).toMatch(/Nothing was exported.*Allow canvas access/)

  await page.goto('/')
  await page.getByTestId('pin-tile-asas').locator('img').first().waitFor()
  await page.getByTestId('pin-tile-asas').click()
  await page.getByTestId('view-whole').click()
  await annotate(page)
  await page.getByTestId('ink-save').click()
  await page.getByTestId('report-save').click()
  expect(await page.getByTestId('report-save-failure').innerText()).toMatch(/scrambles.*Your drawing is kept/)
  expect(await page.evaluate('window.wasScrambled')).toBeUndefined()
  await page.evaluate('window.isAllowed = true')
  await page.getByTestId('report-save').click()
  await page.getByText('Report saved.').last().waitFor()
})
