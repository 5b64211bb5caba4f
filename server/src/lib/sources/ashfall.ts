// A volcano's regular ashfall forecast, which is listed only while the volcano is active.
import { isoTime, toDigits, toMillis } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { WWW } from '../upstream/hosts'
import { issueOf, type Source } from './source'

const FOLDER = `${WWW}/bosai/volcano/data/ashfall`
const INDEX = `${FOLDER}/japan.json`

export function ashfall(volcano: string): Source {
  const indexSchema = z.object({ [volcano]: z.optional(z.object({ reportDatetime: isoTime })) })
  return {
    kind: 'index',
    address: `${INDEX} (${volcano})`,
    async list({ upstream, errand }) {
      const report = (await upstream.json(INDEX, indexSchema, errand))[volcano]
      if (!report) return []
      const time = toMillis(report.reportDatetime)
      const address = `${FOLDER}/pdf/Z__C_RJTD_${toDigits(time)}_EQV_CHT_JCIashfallr_JR${volcano}X_N1_image.pdf`
      const issue = issueOf(time, time, address)
      return [
        {
          issue,
          fetch: async (visit) => ({ issue, job: { document: (await upstream.get(address, visit.errand)).bytes } }),
        },
      ]
    },
  }
}
