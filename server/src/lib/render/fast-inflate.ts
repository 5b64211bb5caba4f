// pdf.js inflates pictures through DecompressionStream. Node's passes 16 kB at a time between threads, which costs
// a tenth of a scanned page's render, so it is replaced by one that makes a single call.
import { brotliDecompressSync, inflateSync } from 'node:zlib'

// Four bytes for each pixel of the largest picture allowed.
const OPTIONS = { chunkSize: 4 << 20, maxOutputLength: 200_000_000 }

class WholeDecompressionStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor(format: string) {
    const decompress = format === 'brotli' ? brotliDecompressSync : inflateSync
    const chunks: Uint8Array[] = []
    super({
      transform: (chunk) => void chunks.push(chunk),
      flush: (output) => output.enqueue(decompress(Buffer.concat(chunks), OPTIONS)),
    })
  }
}

Object.assign(globalThis, { DecompressionStream: WholeDecompressionStream })
