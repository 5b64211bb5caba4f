// A volcano's regular ashfall forecast, which is listed only while the volcano is active.
import { HOUR, isoTime, latestAt, toDigits, toMillis, type ChartDef } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { BOSAI } from '../upstream/hosts'
import { issueOf, type Listed, type Source } from './source'

const FOLDER = `${BOSAI}/volcano/data/ashfall`
const INDEX = `${FOLDER}/japan.json`
const FIRST_OF_THE_DAY = 2 * HOUR
const SPACING = 3 * HOUR

export function ashfall(chart: ChartDef, volcano: string): Source {
  const reportSchema = z.object({ reportDatetime: isoTime, type: z.optional(z.string()) })
  const indexSchema = z.object({ [volcano]: z.optional(reportSchema) })
  return {
    kind: 'index',
    address: `${INDEX} (${volcano})`,
    isAmended: true,
    mayBeQuiet: true,
    async list(reader, newest) {
      const report = (await reader.json(INDEX, indexSchema))[volcano]
      if (!report) return []
      const reported = toMillis(report.reportDatetime)
      // The reports that follow an eruption have file names that are not known.
      const isRegular = (report.type ?? 'regular') === 'regular'
      const last = isRegular ? reported : latestAt(FIRST_OF_THE_DAY, SPACING, reader.now())
      const times = [last, last - SPACING, last - 2 * SPACING, ...(newest ? [toMillis(newest.issueTimeUtc)] : [])]
      return times.map((time): Listed => {
        const address = `${FOLDER}/pdf/Z__C_RJTD_${toDigits(time)}_EQV_CHT_JCIashfallr_JR${volcano}X_N1_image.pdf`
        const issue = issueOf(chart, { time, identity: address })
        const isOvertaken = isRegular ? time < reported : time <= reported
        return { issue: isOvertaken ? { ...issue, notice: 'newer_report' } : issue, files: { address } }
      })
    },
  }
}
