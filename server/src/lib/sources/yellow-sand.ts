// The yellow sand forecast: the noon frames of one run, on one sheet.
import { formatDay, formatTime, HOUR, MINUTE, type ChartDef } from '@chart-viewer/core'

import { ApiError } from '../errors'
import type { Frame, Legend } from '../render/job'
import { DATA } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { composedSheet } from './composed'
import { issueOf, type Source } from './source'
import { writtenAt, type SourceFile, type SourceReader } from './source-reader'
import { parseStamp } from './stamps'

const FOLDER = `${DATA}/env/kosa/fcst`
const INDEX = `${FOLDER}/list_js/s_jpjp_list.js`
const MAX_FRAMES = 6
/** Runs are a day apart, and one run's files are written within minutes. */
const ONE_RUN = 3 * HOUR
/** For this long after a run's first frame, the sheet before stands while the other frames arrive. */
const STILL_ARRIVING = 30 * MINUTE

interface FrameFile {
  address: string
  valid: number
}
type DatedFile = FrameFile & SourceFile

/** The index is a script. It is matched as text and never run. */
export function noonFrames(script: string): FrameFile[] {
  const lines = script.matchAll(/imgFcst\[[^\]\n]{0,20}\] *= *["'](\d{8}1200)["']/g)
  const stamps = [...new Set([...lines].map(([, stamp]) => stamp!))].sort()
  return stamps.slice(-MAX_FRAMES).flatMap((stamp) => {
    const valid = parseStamp(stamp, 'JST')
    return valid === null ? [] : [{ address: `${FOLDER}/img/surf/jp/${stamp}_kosafcst-s_jp_jp.png`, valid }]
  })
}

async function lookAtFrames(reader: SourceReader): Promise<DatedFile[]> {
  const frames = noonFrames(await reader.text(INDEX))
  if (frames.length === 0) throw invalidSource(INDEX, 'a list without noon frames')
  return Promise.all(frames.map(async (frame) => ({ ...frame, ...(await reader.look(frame.address)) })))
}

function leftOutNote(frames: FrameFile[]): Legend | undefined {
  if (frames.length === 0) return undefined
  const [en, ja] = (['en', 'ja'] as const).map((language) =>
    frames.map(({ valid }) => formatDay(valid, 'JST', language)).join(', '),
  )
  return { title: `Left out, as not yet renewed: ${en} / 未更新のため省略：${ja}`, swatches: [] }
}

const frameOf = async ({ valid, bytes }: DatedFile): Promise<Frame> => ({
  caption: `Valid ${formatTime(valid, 'en')}`,
  layers: [await bytes()],
})

export const yellowSand = (chart: ChartDef): Source => ({
  kind: 'index',
  address: INDEX,
  async list(reader, inHand) {
    const files = await lookAtFrames(reader)
    const runFrom = Math.max(...files.map(writtenAt)) - ONE_RUN
    const time = Math.min(...files.map(writtenAt).filter((written) => written > runFrom))
    // A frame without dust can be written again with yesterday's bytes, so only its header shows that it is renewed.
    const run = files.filter((file) => Math.max(writtenAt(file), file.lastModified ?? 0) > runFrom)
    const leftOut = files.filter((file) => !run.includes(file))
    if (leftOut[0]) {
      // As a failure, it is looked for again soon.
      reader.problem ??= new ApiError('not_published', `A frame is still of the run before (${leftOut[0].address}).`)
      if (inHand && reader.now() - time < STILL_ARRIVING) return []
    }
    const issue = issueOf(chart, { time, identity: run.map(({ digest }) => digest) })
    return [
      { issue, files: async () => composedSheet(chart, await Promise.all(run.map(frameOf)), leftOutNote(leftOut)) },
    ]
  },
})
