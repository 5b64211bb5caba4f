import { readStamp } from '@chart-viewer/stand-ins/stamp'
import { findChart, WHOLE_BOX } from '@chart-viewer/core'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { pictureIn, setOffline } from '../support/browser'
import { picturesLoaded, tileOrder } from '../support/home'
import { RECORDING } from '../support/stack'
import { browserSuite } from '../support/suite'

const sources = [
  { name: 'sample sheets', recording: false },
  ...(RECORDING ? [{ name: 'the recording', recording: true }] : []),
]

describe.each(sources)('on $name', ({ recording }) => {
  const { open, stack } = browserSuite({ recording, clockStart: '2026-01-21T02:40:00Z' })

  test('accept, open ASAS, zoom, pin, reload, lose the network, and open it again', async () => {
    const page = await open('/', { accepted: false, timezoneId: 'America/Los_Angeles' })
    await page.getByTestId('disclaimer-accept').click()
    await page.getByTestId('browse-charts').click()
    await page.getByTestId('chart-row-asas').click()
    const chart = page.getByTestId('chart-image')
    await chart.dblclick()
    await expect.poll(async () => (await chart.boundingBox()).width).toBeGreaterThan(1000)
    expect(await page.getByTestId('chart-time').textContent()).toBe('21 Jan 00:00 UTC (09:00 JST)')
    expect(await page.getByText('Demo data').locator('visible=true').count()).toBe(1)
    const sheet = await pictureIn(page, 'chart-image')
    expect((await sharp(sheet).metadata()).width).toBeGreaterThan(3300)
    await page.getByTestId('action-pin').click()

    await page.goto('/')
    await picturesLoaded(page, 1)
    await setOffline(page, true)
    await page.reload()
    await page.getByRole('button', { name: /^ASAS.*Offline copy/ }).tap()
    await page.getByText('Cached — issued 00:00 UTC, 21 Jan').waitFor()
    await expect.poll(async () => (await pictureIn(page, 'chart-image')).equals(sheet)).toBe(true)
    await page.goto('/chart/spas')
    await page.getByText('Chart unavailable offline').waitFor()
  })

  test('a new run reaches Home marked New, with its own picture and every tile in place', async () => {
    const pins = ['fxfe502', 'aupq35', 'asas']
    // The whole sheet, whose stamp says which issue it is.
    const views = { aupq35: { page: findChart('aupq35').layout.page, box: WHOLE_BOX } }
    const page = await open('/', { pro: true, pins, values: { 'tile-views': views } })
    const text = (id) => page.getByTestId(`pin-tile-${id}`).getAttribute('aria-label')
    for (const id of ['aupq35', 'asas']) {
      await page.getByTestId(`pin-tile-${id}`).tap()
      await page.getByTestId('chart-image').waitFor()
      await page.goBack()
    }
    await expect.poll(() => text('aupq35')).toMatch(/^AUPQ35(?!.*New).*20 Jan 12:00 UTC/)
    const before = await pictureIn(page, 'pin-tile-aupq35')

    await stack().restart({ clockStart: '2026-01-21T07:00:00Z' })
    await page.reload()
    await expect.poll(() => text('aupq35')).toMatch(/^AUPQ35.*21 Jan 00:00 UTC, New, Current/)
    const after = await pictureIn(page, 'pin-tile-aupq35')
    expect(after.equals(before)).toBe(false)
    if (!recording) expect(await readStamp(after)).toEqual({ id: 'aupq35', time: '2026-01-21T00:00:00.000Z' })
    expect(await text('asas')).not.toContain('New')
    expect(await tileOrder(page)).toEqual(pins)
  })
})
