// The rain and lightning maps: transparent layers stacked between a base map and its borders.
import { formatTime, HOUR, isoTime, toDigits, toMillis, type ChartDef } from '@chart-viewer/core'
import * as z from 'zod/mini'

import type { Frame, Legend } from '../render/job'
import { WWW } from '../upstream/hosts'
import { composedSheet } from './composed'
import { issueOf, type Source, type Visit } from './source'

const RAIN = `${WWW}/bosai/rain`
const RAIN_COLOURS = ['#F2F2FF', '#A0D2FF', '#218CFF', '#0041FF', '#FFF500', '#FF9900', '#FF2800', '#B40068']
const timeSchema = z.object({ time: isoTime })

const rainLegend = (title: string, steps: number[]): Legend => ({
  title,
  swatches: RAIN_COLOURS.map((colour, index) => ({ colour, label: `${steps[index]}–${steps[index + 1] ?? ''}` })),
})

const LEGENDS = {
  rain01: rainLegend('mm in the hour to the valid time / 前1時間降水量 (mm)', [0, 1, 5, 10, 20, 30, 50, 80]),
  rain24: rainLegend(
    'mm in the 24 hours to the valid time / 前24時間降水量 (mm)',
    [0, 50, 80, 100, 150, 200, 250, 300],
  ),
  // The colours of the levels are not established, so they are not drawn.
  thunder: {
    title:
      'Activity 1 (lightning possible) to 4 (severe). Colours: see the official page / 活動度1〜4（凡例は公式ページ）',
    swatches: [],
  },
}

export function layered(chart: ChartDef, kind: string, element: keyof typeof LEGENDS): Source {
  const index = `${RAIN}/data/${kind}/time.json`
  const leads = chart.leadHours.length > 0 ? chart.leadHours : [0]

  /** Any missing layer fails the whole sheet: an empty map would read as "no danger". */
  async function fetchFrames({ upstream, errand }: Visit, time: number): Promise<Frame[]> {
    const layer = async (path: string): Promise<Buffer> => (await upstream.get(`${RAIN}/${path}_a00.png`, errand)).bytes
    const stamp = toDigits(time)
    const [map, border, ...fields] = await Promise.all([
      layer('const/map/map'),
      layer('const/map/border'),
      ...leads.map((lead) => layer(`data/${kind}/${stamp}/${element}_${stamp}_f${String(lead).padStart(2, '0')}`)),
    ])
    return leads.map((lead, position) => ({
      caption: `${lead > 0 ? `+${lead} h  ` : ''}Valid ${formatTime(time + lead * HOUR, 'en')}`,
      layers: [map, fields[position]!, border],
    }))
  }

  return {
    kind: 'index',
    address: `${index} (${element})`,
    async list({ upstream, errand }) {
      const time = toMillis((await upstream.json(index, timeSchema, errand)).time)
      const issue = issueOf(time, time, chart.id)
      return [
        {
          issue,
          fetch: async (visit) => ({
            issue,
            job: composedSheet(chart, await fetchFrames(visit, time), LEGENDS[element]),
          }),
        },
      ]
    },
  }
}
