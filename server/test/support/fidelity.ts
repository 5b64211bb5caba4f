// How far a served picture is from the one that was drawn, judged without the encoder's own census.
import { TOLERANCE } from '../../src/lib/render/shades'
import type { Sheet } from '../../src/lib/render/sheet'

export interface Fidelity {
  /** Of every colour that fills a square of three pixels somewhere. */
  flatPixelsChanged: number
  /** In any channel. */
  worstError: number
  pixelsPastTolerance: number
  /** The served picture's darkness over the drawn one's: above 1, lines have grown bolder. */
  inkRatio: number
}

function flatColours(words: Int32Array, width: number): Set<number> {
  const around = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1]
  const flat = new Set<number>()
  for (let at = width + 1, last = 0; at < words.length - width - 1; at++) {
    const word = words[at]!
    if (word !== last && around.every((step) => words[at + step] === word)) flat.add((last = word))
  }
  return flat
}

/** `served` is RGBA of the same size. */
export function compareSheets({ width, pixels }: Sheet, served: Uint8Array): Fidelity {
  const words = new Int32Array(Uint8Array.from(pixels).buffer)
  const flat = flatColours(words, width)
  const found = { flatPixelsChanged: 0, worstError: 0, pixelsPastTolerance: 0 }
  const ink = { drawn: 0, served: 0 }
  for (let at = 0; at < words.length; at++) {
    let error = 0
    for (let channel = 4 * at; channel < 4 * at + 3; channel++) {
      error = Math.max(error, Math.abs(pixels[channel]! - served[channel]!))
      ink.drawn += 255 - pixels[channel]!
      ink.served += 255 - served[channel]!
    }
    if (error > 0 && flat.has(words[at]!)) found.flatPixelsChanged++
    if (error > TOLERANCE.sharp) found.pixelsPastTolerance++
    found.worstError = Math.max(found.worstError, error)
  }
  return { ...found, inkRatio: ink.served / ink.drawn }
}
