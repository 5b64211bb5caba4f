// The child process that renders, so that a slow or hostile file cannot stall or bring down the server.
import sharp from 'sharp'

import { rootCause } from '../errors'
import type { RenderJob, WorkerReply } from './job'
import { render } from './render'
import { releasePixels } from './sheet'

sharp.cache(false)

process.on('message', async (job: RenderJob) => {
  const reply: WorkerReply = await render(job).catch((error: unknown) => ({ refusal: rootCause(error) }))
  process.send?.(reply)
  releasePixels()
})
process.on('disconnect', () => process.exit())
