// The yellow sand forecast: the noon frames of one run, on one sheet.
import { formatTime, HOUR, type ChartDef } from '@chart-viewer/core'

import type { Frame } from '../render/job'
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

async function newestRun(reader: SourceReader): Promise<DatedFile[]> {
  const frames = noonFrames(await reader.text(INDEX))
  if (frames.length === 0) throw invalidSource(INDEX, 'a list without noon frames')
  const files = await Promise.all(frames.map(async (frame) => ({ ...frame, ...(await reader.look(frame.address)) })))
  const newest = Math.max(...files.map(writtenAt))
  return files.filter((file) => newest - writtenAt(file) < ONE_RUN)
}

const frameOf = async ({ valid, bytes }: DatedFile): Promise<Frame> => ({
  caption: `Valid ${formatTime(valid, 'en')}`,
  layers: [await bytes()],
})

export const yellowSand = (chart: ChartDef): Source => ({
  kind: 'index',
  address: INDEX,
  async list(reader) {
    const run = await newestRun(reader)
    const issue = issueOf(chart, { time: Math.min(...run.map(writtenAt)), identity: run.map(({ digest }) => digest) })
    return [{ issue, files: async () => composedSheet(chart, await Promise.all(run.map(frameOf))) }]
  },
})
