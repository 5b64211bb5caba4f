import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { countLines, saveAs } from '../reports/steps'
import { seriousFaults } from '../support/axe'
import { pictureIn, setOffline, TABLET } from '../support/browser'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn } from '../support/touch'

const suite = browserSuite()

const rowsOf = (page: Page) => page.getByTestId(/^report-row-/)

/** `drop` is how far below the middle of the chart the line goes. */
async function drawAndSave(page: Page, drop: number, note: string) {
  const { x, y } = await centreOf(page.getByTestId('ink-canvas'))
  const fingers = await fingersOn(page)
  await fingers.down({ x: x - 80, y: y + drop })
  await fingers.moveTo([{ x: x + 80, y: y + drop }])
  await fingers.up()
  await saveAs(page, 'Cold front', note)
}

async function syncNow(page: Page) {
  await page.goto('/settings')
  await page.getByTestId('sync-status').click()
  await page.getByText('Up to date').waitFor()
}

/** Adds a line to the report, and resolves to how many it had. */
async function addLine(page: Page, id: string, drop: number, note: string) {
  await page.goto(`/report/${id}`)
  await page.getByTestId('report-edit').click()
  await expect.poll(() => countLines(page)).toBeGreaterThan(0)
  const before = await countLines(page)
  await drawAndSave(page, drop, note)
  return before
}

async function reportOn(page: Page, id: string) {
  await page.goto(`/report/${id}`)
  const [title, note] = ['report-heading', 'report-note-text'].map((part) => page.getByTestId(part).innerText())
  await expect.poll(async () => (await pictureIn(page, 'report-image')).readUInt32BE(16)).toBeGreaterThan(3000)
  return { title: await title, note: await note, render: await pictureIn(page, 'report-image') }
}

test('a report drawn in one browser is edited in another, and offline edits in both leave one conflict copy', async () => {
  const phone = await suite.open('/chart/asas', { pro: true })
  await phone.getByTestId('chart-image').waitFor()
  await phone.getByTestId('action-annotate').click()
  await drawAndSave(phone, 0, 'drawn on the phone')
  await phone.goto('/settings')
  await phone.getByTestId('sync-toggle').click()
  const code = await phone.getByTestId('sync-code').innerText()
  await phone.getByText('Up to date').waitFor()
  await expect.poll(() => seriousFaults(phone)).toEqual([])

  const tablet = await suite.open('/settings', { pro: true, viewport: TABLET })
  await tablet.getByTestId('sync-join').click()
  await tablet.getByTestId('sync-join-code').fill(code.toLowerCase().replaceAll('-', '　'))
  await tablet.getByTestId('sync-join-confirm').click()
  await tablet.getByText('Up to date').waitFor()
  await expect.poll(() => seriousFaults(tablet)).toEqual([])
  await tablet.goto('/reports')
  const id = (await rowsOf(tablet).getAttribute('data-testid'))!.replace('report-row-', '')
  expect(await addLine(tablet, id, 20, 'edited on the tablet')).toBe(1)
  for (const page of [tablet, phone]) await syncNow(page)

  for (const page of [phone, tablet]) await setOffline(page, true)
  expect(await addLine(phone, id, 40, 'older')).toBe(2)
  expect(await addLine(tablet, id, 60, 'newer')).toBe(2)
  const [older, newer] = [await reportOn(phone, id), await reportOn(tablet, id)]
  await expect.poll(() => tablet.getByTestId('report-sync').last().innerText()).toContain('Waiting to sync')
  for (const page of [phone, tablet]) await setOffline(page, false)
  for (const page of [phone, tablet, phone]) await syncNow(page)

  for (const page of [phone, tablet]) {
    await page.goto('/reports')
    await expect.poll(() => rowsOf(page).count()).toBe(2)
    const copyId = await rowsOf(page).filter({ hasText: '(conflict copy)' }).getAttribute('data-testid')
    const [winner, copy] = [await reportOn(page, id), await reportOn(page, copyId!.replace('report-row-', ''))]
    expect([winner.title, winner.note, winner.render.equals(newer.render)]).toEqual(['Cold front', 'newer', true])
    expect([copy.title, copy.note]).toEqual(['Cold front (conflict copy)', 'older'])
    expect([copy.render.equals(older.render), copy.render.equals(newer.render)]).toEqual([true, false])
  }
}, 400_000)
