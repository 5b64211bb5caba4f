// Renders one job, in the calling process.
import { drawComposition } from './composition'
import { encode } from './encode'
import type { Rendered, RenderJob } from './job'
import { drawPdf } from './pdf'
import { drawRaster } from './raster'
import type { Sheet } from './sheet'

function draw(job: RenderJob): Promise<Sheet> {
  if (!('document' in job)) return drawComposition(job)
  const file = Buffer.from(job.document)
  return file.toString('latin1', 0, 5) === '%PDF-' ? drawPdf(file) : drawRaster(file)
}

export const render = async (job: RenderJob): Promise<Rendered> => encode(await draw(job))
