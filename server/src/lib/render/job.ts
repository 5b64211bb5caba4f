// What the renderer is given, and what it gives back.
export interface Frame {
  caption: string
  /** Pictures of one size, from the bottom up. */
  layers: Uint8Array[]
}

export interface Legend {
  title: string
  swatches: { colour: string; label: string }[]
}

export interface Composition {
  title: string
  frames: Frame[]
  legend?: Legend
  credit: string
}

/**
 * A document is a PDF, PNG or GIF, and is checked against the map frames of the chart that is named.
 * Parts are PNGs or GIFs, each of which goes below the one before.
 */
export type RenderJob = { document: Uint8Array; chartId?: string } | { parts: Uint8Array[] } | Composition

export interface Rendered {
  full: Buffer
  thumb: Buffer
  /** A map is not where its frame says. */
  isOffFrame?: boolean
}

export type WorkerReply = Rendered | { refusal: string }
