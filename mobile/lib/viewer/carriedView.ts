// The view that one chart passes to the next. It travels in the link, so a step taken before a sheet has loaded keeps it.
import { areaSchema, type Area } from '@chart-viewer/core'

import { pageViewSchema, type PageView } from '@/lib/pins/views'

export interface CarriedView {
  /** For a map of any sheet. */
  area?: Area
  /** For a sheet of the same proportions. */
  onPage?: PageView
}

export interface CarriedParams {
  area: string | undefined
  view: string | undefined
}

const written = (...numbers: number[]): string => numbers.map((number) => Number(number.toFixed(5))).join('_')
const numbersIn = (text = ''): number[] => String(text).split('_').map(Number)

export const carriedParams = ({ area, onPage }: CarriedView): CarriedParams => ({
  area: area && written(area.latitude, area.longitude, area.spanKm),
  view: onPage && written(onPage.page.width / onPage.page.height, onPage.view.scale, onPage.view.x, onPage.view.y),
})

/** What cannot be read is left out, and the chart opens as it would have without it. */
export function readCarried({ area, view }: Partial<CarriedParams>): CarriedView {
  const [latitude, longitude, spanKm] = numbersIn(area)
  const [width, scale, x, y] = numbersIn(view)
  return {
    area: areaSchema.safeParse({ latitude, longitude, spanKm }).data,
    onPage: pageViewSchema.safeParse({ page: { width, height: 1 }, view: { scale, x, y } }).data,
  }
}
