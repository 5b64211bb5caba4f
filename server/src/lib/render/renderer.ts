// Hands render jobs to a few child processes, started when needed and stopped when idle.
import { fork, type ChildProcess } from 'node:child_process'
import { availableParallelism } from 'node:os'

import { ApiError } from '../errors'
import { RENDER_WORKER } from '../paths'
import { RankedQueue, type Urgency } from '../ranked-queue'
import type { Rendered, RenderJob } from './job'
import type { DateReply, Task } from './render-worker'

const PROCESSES = Math.min(2, availableParallelism())
const TIME_LIMIT = 30_000
const IDLE_LIMIT = 60_000

type Refusal = { refusal: string }

function ask<Reply>(worker: ChildProcess, task: Task): Promise<Reply | Refusal> {
  return new Promise((resolve) => {
    const finish = (reply: Reply | Refusal): void => {
      clearTimeout(timer)
      worker.off('exit', died).off('message', finish)
      resolve(reply)
    }
    const died = (): void => finish({ refusal: 'the renderer stopped before it had finished' })
    const timer = setTimeout(() => worker.kill('SIGKILL'), TIME_LIMIT)
    worker.on('exit', died).on('message', finish)
    worker.send(task, (error) => error && died())
  })
}

export class Renderer {
  private readonly queue = new RankedQueue(PROCESSES)
  private readonly workers = new Set<ChildProcess>()
  /** Each with the timer that will stop it. */
  private readonly idle = new Map<ChildProcess, NodeJS.Timeout>()

  async render(job: RenderJob, urgency: Urgency = () => 0): Promise<Rendered> {
    const rendered = await this.perform<Rendered>(job, urgency)
    // Both are views of one message, which a thumbnail would keep whole after its sheet has left memory.
    return { ...rendered, thumb: Buffer.from(rendered.thumb) }
  }

  /** The text of a PDF's `CreationDate`, or null. It is quick, so it goes ahead of the renders that wait. */
  async creationDate(pdf: Uint8Array): Promise<string | null> {
    return (await this.perform<DateReply>({ dateOf: pdf }, () => Infinity)).date
  }

  /** Lets a process load its libraries while a file is still downloading. */
  prepare(): void {
    if (this.workers.size === 0) this.rest(this.start())
  }

  close(): void {
    this.queue.clear()
    for (const worker of this.workers) this.stop(worker)
  }

  private async perform<Reply extends object>(task: Task, urgency: Urgency): Promise<Reply> {
    const reply = await this.queue.run(urgency, () => {
      const [worker = this.start()] = this.idle.keys()
      this.wake(worker)
      return ask<Reply>(worker, task).finally(() => this.rest(worker))
    })
    if ('refusal' in reply) throw new ApiError('source_invalid', `The source's file cannot be shown: ${reply.refusal}.`)
    return reply
  }

  private start(): ChildProcess {
    const worker = fork(RENDER_WORKER, {
      serialization: 'advanced',
      execArgv: ['--expose-gc', '--max-old-space-size=1024', '--max-semi-space-size=2'],
      // Makes glibc hand freed memory back to the system.
      env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072', MALLOC_ARENA_MAX: '1' },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    })
    worker.on('exit', () => this.stop(worker)).on('error', () => this.stop(worker))
    this.workers.add(worker)
    return worker
  }

  private wake(worker: ChildProcess): void {
    clearTimeout(this.idle.get(worker))
    this.idle.delete(worker)
  }

  private rest(worker: ChildProcess): void {
    if (!this.workers.has(worker)) return
    this.idle.set(
      worker,
      setTimeout(() => this.stop(worker), IDLE_LIMIT),
    )
  }

  private stop(worker: ChildProcess): void {
    this.wake(worker)
    if (this.workers.delete(worker)) worker.kill('SIGKILL')
  }
}
