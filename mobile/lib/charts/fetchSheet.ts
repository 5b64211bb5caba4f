// One try at a chart's sheet, for work that is not a screen.
import type { ChartDef } from '@chart-viewer/core'

import { Failure } from '@/lib/api/failure'

import { findImage, imagesOf, type ChartImage } from './cacheIndex'
import { requestDownloads } from './downloads'
import { forgetIfMissing } from './imageCache'
import { askForList } from './issueQuery'

/** The sheet that the source lists for a time, or its latest. Rejects with a `Failure`, also when `signal` aborts. */
export async function fetchSheet(chart: ChartDef, time: string | undefined, signal: AbortSignal): Promise<ChartImage> {
  const { issues, failure } = await askForList(chart)
  const issue = issues.find(({ issueTimeUtc }) => !time || issueTimeUtc === time)
  if (failure || !issue) throw new Failure(failure ?? 'unknownTime')
  const cached = findImage(imagesOf(chart.id), issue, 'full')
  if (cached) await forgetIfMissing(cached.localUri)

  let withdraw: (() => void) | undefined
  const sheet = await new Promise<ChartImage>((resolve, reject) => {
    const cancel = (): void => reject(new Failure('unreachable', 'The download was cancelled'))
    if (signal.aborted) return cancel()
    signal.addEventListener('abort', cancel)
    const picture = { chartId: chart.id, issue, priority: 'opened' } as const
    withdraw = requestDownloads([
      { ...picture, size: 'thumb' },
      {
        ...picture,
        size: 'full',
        onOutcome: (got) => (typeof got === 'string' ? reject(new Failure(got)) : resolve(got)),
      },
    ])
  }).finally(() => withdraw?.())
  // A notice can come and go under one revision, so it is the list's.
  return { ...sheet, issue: { ...sheet.issue, notice: issue.notice } }
}
