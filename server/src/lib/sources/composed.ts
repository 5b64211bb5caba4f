// The words on a sheet that the server puts together from several files.
import { creditLine, type ChartDef } from '@chart-viewer/core'

import type { Frame, Legend, RenderJob } from '../render/job'

export const composedSheet = (chart: ChartDef, frames: Frame[], legend?: Legend): RenderJob => ({
  title: `${chart.names.en} / ${chart.names.ja}`,
  frames,
  legend,
  credit: creditLine(chart, 'ja', true),
})
