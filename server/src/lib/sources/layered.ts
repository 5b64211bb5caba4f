// The rain and lightning maps: transparent layers stacked between a base map and its borders.
import {
  DAY,
  formatTime,
  HOUR,
  isoTime,
  spacing,
  toDigits,
  toMillis,
  wholePngSize,
  type ChartDef,
} from '@chart-viewer/core'
import { DAILY_RAIN_SCALE, HOURLY_RAIN_SCALE } from '@chart-viewer/core/catalogue/rainScales'
import * as z from 'zod/mini'

import type { Frame } from '../render/job'
import { BOSAI } from '../upstream/hosts'
import { keptFor } from '../upstream/kept'
import { invalidSource, parseJson } from '../upstream/upstream'
import { composedSheet } from './composed'
import { issueOf, type Listed, type Source } from './source'
import type { SourceReader } from './source-reader'

const RAIN = `${BOSAI}/rain`
const LEAST_WIDTH = 200
const timeSchema = z.object({ time: isoTime })

const LEGENDS = {
  rain01: { title: 'mm in the hour to the valid time / 前1時間降水量 (mm)', swatches: HOURLY_RAIN_SCALE },
  rain24: { title: 'mm in the 24 hours to the valid time / 前24時間降水量 (mm)', swatches: DAILY_RAIN_SCALE },
  // The colours of the levels are not established, so they are not drawn.
  thunder: {
    title:
      'Activity 1 (lightning possible) to 4 (severe). Colours: see the official page / 活動度1〜4（凡例は公式ページ）',
    swatches: [],
  },
}

async function readLayer(address: string, reader: SourceReader): Promise<Buffer> {
  const { bytes } = await reader.get(address)
  if ((wholePngSize(bytes)?.width ?? 0) >= LEAST_WIDTH) return bytes
  throw invalidSource(address, 'something other than a whole map layer')
}

export function layered(chart: ChartDef, kind: string, element: keyof typeof LEGENDS): Source {
  const index = `${RAIN}/data/${kind}/time.json`
  const leads = chart.leadHours.length > 0 ? chart.leadHours : [0]
  const constantLayer = keptFor(DAY, 2, readLayer)

  /** Any missing layer fails the whole sheet: an empty map would read as "no danger". */
  async function fetchFrames(reader: SourceReader, time: number): Promise<Frame[]> {
    const stem = `${RAIN}/data/${kind}/${toDigits(time)}/${element}_${toDigits(time)}`
    const map = await constantLayer(`${RAIN}/const/map/map_a00.png`, reader)
    const border = await constantLayer(`${RAIN}/const/map/border_a00.png`, reader)
    const frames: Frame[] = []
    // From the last, which is the likeliest to be missing.
    for (const lead of leads.toReversed()) {
      frames.unshift({
        caption: `${lead > 0 ? `+${lead} h  ` : ''}Valid ${formatTime(time + lead * HOUR, 'en')}`,
        layers: [map, await readLayer(`${stem}_f${String(lead).padStart(2, '0')}_a00.png`, reader), border],
      })
    }
    return frames
  }

  return {
    kind: 'index',
    address: `${index} (${element})`,
    async list(reader) {
      const file = await reader.get(index)
      const named = toMillis(parseJson(index, file, timeSchema).time)
      const published = Math.max(named, Math.min(file.lastModified ?? named, reader.now()))
      // The index can name a time whose layers have not arrived.
      return [0, spacing(chart.schedule)].map((back): Listed => ({
        issue: issueOf(chart, { time: named - back, published: published - back, identity: chart.id }),
        files: async () => composedSheet(chart, await fetchFrames(reader, named - back), LEGENDS[element]),
      }))
    },
  }
}
