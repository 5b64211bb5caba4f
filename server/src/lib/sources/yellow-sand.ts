// The yellow sand forecast: the noon frames of one run, on one sheet.
import { formatTime, HOUR, type ChartDef } from '@chart-viewer/core'

import { ApiError } from '../errors'
import type { Frame } from '../render/job'
import { DATA } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { composedSheet } from './composed'
import { modifiedTime } from './files'
import { issueOf, type Source, type Visit } from './source'
import { parseStamp } from './stamps'

const FOLDER = `${DATA}/env/kosa/fcst`
const INDEX = `${FOLDER}/list_js/s_jpjp_list.js`
const MAX_FRAMES = 6
/** Runs are a day apart, and one run's files are written within minutes. */
const ONE_RUN = 3 * HOUR

interface FrameFile {
  address: string
  valid: number
}
type DatedFile = FrameFile & { modified: number }

/** The index is a script. It is matched as text and never run. */
export function noonFrames(script: string): FrameFile[] {
  const lines = script.matchAll(/imgFcst\[[^\]\n]{0,20}\] *= *["'](\d{8}1200)["']/g)
  const stamps = [...new Set([...lines].map(([, stamp]) => stamp!))].sort()
  return stamps.slice(-MAX_FRAMES).flatMap((stamp) => {
    const valid = parseStamp(stamp, 'JST')
    return valid === null ? [] : [{ address: `${FOLDER}/img/surf/jp/${stamp}_kosafcst-s_jp_jp.png`, valid }]
  })
}

async function newestRun({ upstream, errand }: Visit): Promise<DatedFile[]> {
  const frames = noonFrames(await upstream.text(INDEX, errand))
  if (frames.length === 0) throw invalidSource(INDEX, 'a list without noon frames')
  const files = await Promise.all(
    frames.map(async (frame) => ({
      ...frame,
      modified: modifiedTime(frame.address, await upstream.head(frame.address, errand)),
    })),
  )
  const newest = Math.max(...files.map(({ modified }) => modified))
  return files.filter(({ modified }) => newest - modified < ONE_RUN)
}

async function fetchFrame({ upstream, errand }: Visit, { address, valid, modified }: DatedFile): Promise<Frame> {
  const file = await upstream.get(address, errand)
  if (file.lastModified !== modified) throw new ApiError('not_published', `The source is rewriting ${address}.`)
  return { caption: `Valid ${formatTime(valid, 'en')}`, layers: [file.bytes] }
}

export const yellowSand = (chart: ChartDef): Source => ({
  kind: 'index',
  address: INDEX,
  async list(listing) {
    const files = await newestRun(listing)
    const published = Math.min(...files.map(({ modified }) => modified))
    const issue = issueOf(published, published, files)
    return [
      {
        issue,
        fetch: async (visit) => ({
          issue,
          job: composedSheet(chart, await Promise.all(files.map((file) => fetchFrame(visit, file)))),
        }),
      },
    ]
  },
})
