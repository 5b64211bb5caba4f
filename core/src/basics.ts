// Arithmetic on numbers, lists and bytes that every part needs.

/** Where the two bounds cross, `high` wins. Not for worklets, which can call only other worklets. */
export const clamp = (value: number, low: number, high: number): number => Math.min(Math.max(value, low), high)

export const distinct = <T>(items: readonly T[]): T[] => [...new Set(items)]

/** A wait that is `first` after one failure, and doubles with each further one. */
export const doublingWait = (failures: number, first: number, longest: number): number =>
  Math.min(first * 2 ** (failures - 1), longest)

export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0))
  parts.reduce((end, part) => (whole.set(part, end), end + part.length), 0)
  return whole
}
