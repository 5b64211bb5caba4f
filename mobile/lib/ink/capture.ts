// Flattens a job by photographing it on the `CaptureStage` of the screen in front.
import { wholePngSize } from '@chart-viewer/core'
import { File } from 'expo-file-system'
import pLimit from 'p-limit'
import type { View } from 'react-native'
import { captureRef, releaseCapture } from 'react-native-view-shot'
import { createStore } from 'zustand'

import { JPEG_QUALITY, type CaptureJob } from './captureJob'

const LOAD_LIMIT = 15_000

export interface Staging {
  job: CaptureJob
  serial: number
  /** For the stage to call once every picture shows. */
  onReady: (view: View) => void
}

export const staging = createStore<Staging | null>(() => null)

const inTurn = pLimit(1)
let serial = 0

const stage = (job: CaptureJob): Promise<View> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The chart did not load')), LOAD_LIMIT)
    const onReady = (view: View): void => {
      clearTimeout(timer)
      resolve(view)
    }
    staging.setState({ job, serial: ++serial, onReady }, true)
  })

async function photograph(view: View, { format = 'png' }: CaptureJob): Promise<Uint8Array> {
  // The default method on iOS leaves a view blank if it is larger than the screen.
  const uri = await captureRef(view, { format, quality: JPEG_QUALITY, result: 'tmpfile', useRenderInContext: true })
  try {
    const bytes = await new File(uri.startsWith('/') ? `file://${uri}` : uri).bytes()
    if (format === 'png' && !wholePngSize(bytes)) throw new Error('The capture is not a whole picture')
    return bytes
  } finally {
    releaseCapture(uri)
  }
}

export const capture = (job: CaptureJob): Promise<Uint8Array> =>
  inTurn(async () => {
    try {
      return await photograph(await stage(job), job)
    } finally {
      staging.setState(null, true)
    }
  })
