// Charts that are published in parts: rain layers, yellow sand frames, and the weekly commentary's pages.
import { DAY, toDigits, toIso } from '@chart-viewer/core'

import type { Drawing } from '../sheets/drawing'
import { encode } from '../sheets/encode'
import { A4, plainLayout } from '../sheets/layouts'
import { rainBackground, rainBorders, rainLayer, sampleSheet } from '../sheets/sample'
import { at, DATA, every, jsonFile, latestEdition, recentEditions, textFile, WWW, type Section } from './site'

const RAIN = `${WWW}/bosai/rain`
const KINDS = {
  ra: every(at(0, 10), 0, at(0, 15)),
  srf: every(at(0, 10), 0, at(0, 15)),
  srf15: every(at(1), 0, at(0, 15)),
  thunder: every(at(0, 10), 0, at(0, 5)),
}
const LAYERS = [
  { id: 'rain-past-1h', kind: 'ra', element: 'rain01', leads: [0] },
  { id: 'rain-past-24h', kind: 'ra', element: 'rain24', leads: [0] },
  { id: 'rain-next-6h', kind: 'srf', element: 'rain01', leads: [1, 2, 3, 4, 5, 6] },
  { id: 'rain-next-15h', kind: 'srf15', element: 'rain01', leads: [7, 8, 9, 10, 11, 12, 13, 14, 15] },
  { id: 'lightning', kind: 'thunder', element: 'thunder', leads: [0] },
] as const

export const rain: Section = (url, now) => {
  if (url === `${RAIN}/const/map/map_a00.png`)
    return { modified: 0, stamp: 0, bytes: () => encode('png', rainBackground()) }
  if (url === `${RAIN}/const/map/border_a00.png`)
    return { modified: 0, stamp: 0, bytes: () => encode('png', rainBorders()) }
  for (const { id, kind, element, leads } of LAYERS.filter((layer) => url.startsWith(`${RAIN}/data/${layer.kind}/`))) {
    const latest = latestEdition(KINDS[kind], now)
    if (url === `${RAIN}/data/${kind}/time.json`) {
      return jsonFile(latest.published, { time: toIso(latest.time).replace('.000Z', '+00:00') })
    }
    for (const { time, published } of recentEditions(KINDS[kind], now, at(6))) {
      const stem = `${RAIN}/data/${kind}/${toDigits(time)}/${element}_${toDigits(time)}`
      const lead = leads.find((hours) => url === `${stem}_f${String(hours).padStart(2, '0')}_a00.png`)
      if (lead !== undefined)
        return { modified: published, stamp: time, bytes: () => encode('png', rainLayer(id, time, lead)) }
    }
  }
  return undefined
}

const SAND = `${DATA}/env/kosa/fcst`
const SAND_FRAME = plainLayout(800, 640)

export const yellowSand: Section = (url, now) => {
  const { time } = latestEdition(every(DAY, at(21)), now)
  const frames = Array.from({ length: 25 }, (_, step) => toDigits(time + at(3 * step), 'JST').slice(0, 12))
  if (url === `${SAND}/list_js/s_jpjp_list.js`) {
    const lines = frames.map((frame, index) => `imgFcst[${index}] = "${frame}";\n`)
    return textFile(time, `var imgFcst = new Array();\n${lines.join('')}`)
  }
  const frame = frames.find((valid) => url === `${SAND}/img/surf/jp/${valid}_kosafcst-s_jp_jp.png`)
  if (!frame) return undefined
  return {
    modified: time,
    stamp: time,
    bytes: () => encode('png', sampleSheet('yellow-sand', time, SAND_FRAME, frame)),
  }
}

export const weeklyCommentary: Section = (url, now) => {
  if (url !== `${DATA}/yoho/data/jishin/kaisetsu_shukan_latest.pdf`) return undefined
  const { time } = latestEdition(every(DAY, at(1)), now)
  const page = (number: number): Drawing => sampleSheet('commentary-week', time, A4, `P${number}`)
  return { modified: time, stamp: time, bytes: () => encode('pdf', page(1), page(2), page(3)) }
}
