// Reads the times that the agency writes into file names.
import { HOUR, toDigits, type Zone } from '@chart-viewer/core'

/** `YYYYMMDDHHmm` or `YYYYMMDDHHmmss` as epoch milliseconds, or null where the digits are not a real time. */
export function parseStamp(digits: string, zone: Zone = 'UTC'): number | null {
  const stamp = digits.padEnd(14, '0')
  const wall = Date.parse(stamp.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6Z'))
  // Date.parse lets 30 February run on into March.
  if (Number.isNaN(wall) || toDigits(wall) !== stamp) return null
  return zone === 'JST' ? wall - 9 * HOUR : wall
}
