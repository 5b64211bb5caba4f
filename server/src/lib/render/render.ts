// Renders one job, in the calling process.
import { drawComposition } from './composition'
import { encode } from './encode'
import type { Rendered, RenderJob } from './job'
import { drawPdf } from './pdf'
import { drawParts, drawRaster } from './raster'

export async function render(job: RenderJob): Promise<Rendered> {
  if ('frames' in job) return encode(await drawComposition(job), false)
  if ('parts' in job) return encode(await drawParts(job.parts), false)
  const file = Buffer.from(job.document)
  const isPdf = file.toString('latin1', 0, 5) === '%PDF-'
  return encode(await (isPdf ? drawPdf(file) : drawRaster(file)), isPdf)
}
