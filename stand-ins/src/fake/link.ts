// The link between a device and the fake: replies share its speed, and it can drop.
export interface LinkQuality {
  bitsPerSecond: number
  /** At each multiple of this many milliseconds, the link is down for a second. */
  dropsEvery?: number
}

export interface Link {
  setQuality: (quality: LinkQuality | null) => void
  isDown: () => boolean
  /** Resolves to whether the whole body got through. */
  carry: (body: Uint8Array, onPart: (part: Uint8Array) => void, isAborted: () => boolean) => Promise<boolean>
  /** The bytes that have been carried, and the most replies at one time. */
  traffic: { bytes: number; mostAtOnce: number }
}

const TICK = 100
const DOWN_FOR = 1000

export function createLink(): Link {
  const traffic = { bytes: 0, mostAtOnce: 0 }
  let quality: LinkQuality | null = null
  let flows = 0
  const isDown = (): boolean =>
    quality?.dropsEvery !== undefined && Date.now() % quality.dropsEvery >= quality.dropsEvery - DOWN_FOR

  async function carry(...[body, onPart, isAborted]: Parameters<Link['carry']>): Promise<boolean> {
    for (let sent = 0; sent < body.length;) {
      if (quality) await new Promise((resolve) => setTimeout(resolve, TICK))
      if (isDown() || isAborted()) return false
      traffic.mostAtOnce = Math.max(traffic.mostAtOnce, flows)
      const share = quality ? Math.floor((quality.bitsPerSecond * TICK) / 8000 / flows) : body.length
      const part = body.subarray(sent, sent + share)
      sent += part.length
      traffic.bytes += part.length
      if (part.length > 0) onPart(part)
    }
    return true
  }

  return {
    traffic,
    isDown,
    setQuality: (given) => void (quality = given),
    carry(...reply) {
      flows++
      return carry(...reply).finally(() => flows--)
    },
  }
}
