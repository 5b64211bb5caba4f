// Reads a canvas back, where the browser allows it.
import { CanvasBlockedError } from './canvasBlocked'

const PROBE_GREYS = [0, 255, 0, 255]
/** Some browsers add noise too faint to see. */
const TOLERANCE = 16

/** Protection against fingerprinting, such as Firefox's, answers with random or blank pixels, and reports no error. */
function readsTrue(): boolean {
  const probe = new OffscreenCanvas(PROBE_GREYS.length, 1).getContext('2d', { willReadFrequently: true })!
  for (const [x, grey] of PROBE_GREYS.entries()) {
    probe.fillStyle = grey ? 'white' : 'black'
    probe.fillRect(x, 0, 1, 1)
  }
  const { data } = probe.getImageData(0, 0, PROBE_GREYS.length, 1)
  return PROBE_GREYS.every((grey, x) =>
    data.subarray(4 * x, 4 * x + 3).every((read) => Math.abs(read - grey) < TOLERANCE),
  )
}

/** Rejects with a `CanvasBlockedError` rather than give a picture of noise. */
export async function encodeCanvas(canvas: OffscreenCanvas, options?: ImageEncodeOptions): Promise<Uint8Array> {
  if (!readsTrue()) throw new CanvasBlockedError()
  return new Uint8Array(await (await canvas.convertToBlob(options)).arrayBuffer())
}
