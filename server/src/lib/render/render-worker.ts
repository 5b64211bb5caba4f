// The child process that renders, so that a slow or hostile file cannot stall or bring down the server.
import sharp from 'sharp'

import { rootCause } from '../errors'
import type { RenderJob, WorkerReply } from './job'
import { creationDateOf } from './pdf'
import { render } from './render'
import { releasePixels } from './sheet'

export type Task = RenderJob | { dateOf: Uint8Array }
export type DateReply = { date: string | null }

sharp.cache(false)
// The processes already share the cores, and more threads cost more CPU in all.
sharp.concurrency(1)

const perform = async (task: Task): Promise<WorkerReply | DateReply> =>
  'dateOf' in task ? { date: await creationDateOf(task.dateOf) } : render(task)

process.on('message', async (task: Task) => {
  const reply = await perform(task).catch((error: unknown) => ({ refusal: rootCause(error) }))
  process.send?.(reply)
  releasePixels()
})
process.on('disconnect', () => process.exit())
