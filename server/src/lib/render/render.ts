// Renders one job, in the calling process.
import { findChart } from '@chart-viewer/core'

import { encode } from './encode'
import { isOffFrame } from './frame-check'
import type { Rendered, RenderJob } from './job'
import { drawPdf } from './pdf'
import { drawParts, drawRaster } from './raster'

export async function render(job: RenderJob): Promise<Rendered> {
  if ('frames' in job) {
    // Only a composition needs the canvas, so a process that draws PDFs is spared its memory.
    const { drawComposition } = await import('./composition')
    return encode(await drawComposition(job), false)
  }
  if ('parts' in job) return encode(await drawParts(job.parts), false)
  const file = Buffer.from(job.document)
  const isPdf = file.toString('latin1', 0, 5) === '%PDF-'
  const sheet = await (isPdf ? drawPdf(file) : drawRaster(file))
  const chart = findChart(job.chartId ?? '')
  // Checked first, because the encoder changes the pixels.
  const verdict = chart && isOffFrame(chart, sheet) && { isOffFrame: true }
  return { ...(await encode(sheet, isPdf)), ...verdict }
}
