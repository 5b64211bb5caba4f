// Fetches a listed issue's files and renders them, refusing what is not that issue's chart.
import { wholePngSize, type ChartDef, type Issue } from '@chart-viewer/core'

import type { Pictures } from '../db/chart-images'
import { ApiError, isApiError } from '../errors'
import type { Urgency } from '../ranked-queue'
import type { Rendered, RenderJob } from '../render/job'
import type { Renderer } from '../render/renderer'
import { digestOf, type IssueDocument, type Listed } from '../sources/source'
import type { SourceReader } from '../sources/source-reader'
import { isOfIssue } from '../sources/surface'
import { asFallback, at, type Held } from './chart-record'

const TIME_FOR_FALLBACK = 2000
/** The smallest chart is 512 px high and tens of kilobytes. A placeholder is tiny, or so plain that it packs to nothing. */
const LEAST = { side: 200, bytes: 4000, bytesPerPixel: 0.002 }

export type Render = Pick<Renderer, 'render' | 'prepare' | 'creationDate'>

export interface Built extends Held {
  pictures: Pictures
}

const notAChart = (fault: string): ApiError => new ApiError('source_invalid', `The source's file is ${fault}.`)

function checkIsChart({ full }: Rendered): void {
  const { width = 0, height = 0 } = wholePngSize(full) ?? {}
  if (Math.min(width, height) < LEAST.side) throw notAChart(`too small to be a chart: ${width}×${height}`)
  if (full.length < Math.max(LEAST.bytes, LEAST.bytesPerPixel * width * height)) throw notAChart('blank')
}

export class ImageBuilder {
  /** `held` are the chart's issues in hand. */
  constructor(
    private readonly chart: ChartDef,
    private readonly reader: SourceReader,
    private readonly renderer: Render,
    private readonly held: Held[],
    private readonly urgency?: Urgency,
  ) {}

  /** The index picture stands in for a large file that fails, and the failure is left with the reader. */
  async sheet({ issue, files }: Listed): Promise<Built> {
    this.renderer.prepare()
    if (typeof files === 'function') return this.build(issue, await files())
    const small = files.small === files.address ? undefined : files.small
    try {
      return await this.build(issue, await this.download(files, small ? TIME_FOR_FALLBACK : 0))
    } catch (failure) {
      const fallback = asFallback(issue)
      if (!small || at(this.held, issue.issueTimeUtc)?.issue.revision === fallback.revision) throw failure
      this.reader.problem ??= failure
      return this.small(fallback, small).catch((error: unknown) => {
        // Of two failures, the one that is more than "not there yet" says most.
        throw isApiError(failure, 'not_published') ? error : failure
      })
    }
  }

  async small(issue: Issue, address: string): Promise<Built> {
    return this.build(issue, { document: (await this.reader.get(address)).bytes })
  }

  private async download(document: IssueDocument, spare: number): Promise<RenderJob> {
    const { address } = document
    const file = await this.reader.look(address, spare)
    if (!isOfIssue(file, document)) {
      throw new ApiError('not_published', `The source's file is of another issue (${address}).`)
    }
    return { document: await file.bytes() }
  }

  private async build(issue: Issue, job: RenderJob): Promise<Built> {
    // A document prints its time. Layers do not: two dry hours are the same bytes.
    const digest = 'document' in job ? digestOf(job.document) : undefined
    const twin = this.held.find((one) => digest && one.digest === digest)?.issue.issueTimeUtc
    if (twin && twin !== issue.issueTimeUtc) throw notAChart(`the issue of ${twin}, sent again under a new time`)
    const named = 'document' in job ? { ...job, chartId: this.chart.id } : job
    const { isOffFrame, ...pictures } = await this.renderer.render(named, this.urgency)
    checkIsChart(pictures)
    return { issue: isOffFrame ? { ...issue, isOffFrame } : issue, digest, pictures }
  }
}
