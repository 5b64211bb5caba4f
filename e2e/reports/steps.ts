// What a user does in Annotate and Export, for tests and benchmarks.
import { readFile } from 'node:fs/promises'

import type { Point } from '@chart-viewer/core'
import type { Download, Page } from 'playwright-core'

import { fingersOn } from '../support/touch'

export type Fraction = [x: number, y: number]

export async function openAnnotate(page: Page): Promise<void> {
  await page.getByTestId('chart-image').waitFor()
  await page.getByTestId('action-annotate').locator('visible=true').click()
  await page.getByTestId('ink-canvas').waitFor()
}

/** Where points of the chart are on screen now. */
export async function onScreen(page: Page, ...points: Fraction[]): Promise<Point[]> {
  const box = (await page.getByTestId('ink-canvas').boundingBox())!
  return points.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }))
}

export async function draw(page: Page, ...points: Fraction[]): Promise<void> {
  const [first, ...rest] = await onScreen(page, ...points)
  const fingers = await fingersOn(page)
  await fingers.down(first!)
  for (const point of rest) await fingers.moveTo([point])
  await fingers.up()
}

export const countLines = (page: Page): Promise<number> => page.getByTestId('ink-lines').locator('path').count()

export async function saveAs(page: Page, title: string, note = ''): Promise<void> {
  await page.getByTestId('ink-save').click()
  await page.getByTestId('report-title').fill(title)
  await page.getByTestId('report-note').fill(note)
  await page.getByTestId('report-save').click()
  await page.getByText('Report saved.').last().waitFor()
}

export async function download(page: Page, testId: string, count = 1): Promise<{ name: string; bytes: Buffer }[]> {
  const started: Download[] = []
  const all = page.waitForEvent('download', (one) => started.push(one) === count)
  await page.getByTestId(testId).click()
  await all
  return Promise.all(
    started.map(async (one) => ({ name: one.suggestedFilename(), bytes: await readFile(await one.path()) })),
  )
}
