// Reads the parameters of the chart routes, and names what is wrong with them.
import { findChart, IMAGE_SIZES, isoTime, MAX_LATEST_IDS, type ChartDef, type ImageSize } from '@chart-viewer/core'

import { ApiError } from '../errors'

const quoted = (text: string): string => JSON.stringify(text.slice(0, 60))
const cleaned = (text: string): string => text.normalize('NFKC').trim()

export function findPictureChart(id: string): ChartDef | undefined {
  const chart = findChart(id)
  return chart?.isExternalPage ? undefined : chart
}

export function unknownChart(id: string): ApiError {
  const page = findChart(id)
  const fault = page ? `${quoted(page.id)} is a map page, not a chart.` : `There is no chart ${quoted(id)}.`
  return new ApiError('unknown_chart', fault)
}

export function readChart(id: string): ChartDef {
  const chart = findPictureChart(id)
  if (!chart) throw unknownChart(id)
  return chart
}

export function readTime(text: string | null): string | undefined {
  if (text === null) return undefined
  // An offset's unescaped plus sign arrives as a space.
  const time = isoTime.safeParse(
    cleaned(text)
      .toUpperCase()
      .replace(/ (?=\d\d:\d\d$)/, '+'),
  )
  if (time.success) return time.data
  throw new ApiError('bad_time', `The time ${quoted(text)} is not ISO 8601 with a zone, such as 2026-01-21T00:00:00Z.`)
}

export function readSize(text: string | null): ImageSize {
  const size = IMAGE_SIZES.find((name) => name === cleaned(text ?? 'full').toLowerCase())
  if (size) return size
  throw new ApiError('bad_request', `The size ${quoted(text ?? '')} is not one of ${IMAGE_SIZES.join(', ')}.`)
}

export function readIds(text: string | null): string[] {
  if (text === null) throw new ApiError('bad_request', 'Name the charts in ids, such as ids=asas,aupq35.')
  const ids = text.split(/[,，、]/).map((id) => id.trim())
  if (ids.length > MAX_LATEST_IDS) throw new ApiError('bad_request', `ids takes at most ${MAX_LATEST_IDS} charts.`)
  return [...new Set(ids.filter(Boolean))]
}
