// Joins two edits of one revision, where they changed different things.
import type { SyncedReport } from '../sync'
import { toIso, toMillis } from '../time'

export type Content = SyncedReport['content']

/** A short hash of each field of a revision, which is enough to tell later which side changed it. */
export type Fingerprint = Record<string, string>

const sortingKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value

/** The same for equal values, in whatever order their fields were written. */
export const canonicalJson = (value: unknown): string => JSON.stringify(value ?? null, sortingKeys)

/** Two 32-bit multiplicative hashes, side by side. */
function hashOf(value: unknown): string {
  const text = canonicalJson(value)
  let [a, b] = [0x811c9dc5, 0x9e3779b9]
  for (let index = 0; index < text.length; index++) {
    a = Math.imul(a ^ text.charCodeAt(index), 0x01000193)
    b = Math.imul(b ^ (b >>> 15) ^ text.charCodeAt(index), 0x85ebca6b)
  }
  return (a >>> 0).toString(36) + (b >>> 0).toString(36)
}

export const fingerprintOf = (content: Content): Fingerprint =>
  Object.fromEntries(Object.entries(content).map(([field, value]) => [field, hashOf(value)]))

/** Takes each field from the side that changed it since `base`. Null if both changed one field, and not alike. */
export function mergeContent(base: Fingerprint, ours: Content, theirs: Content): Content | null {
  const mine: Record<string, unknown> = ours
  const other: Record<string, unknown> = theirs
  const merged: Record<string, unknown> = {}
  for (const field of Object.keys({ ...ours, ...theirs })) {
    const [before, a, b] = [base[field] ?? hashOf(null), hashOf(mine[field]), hashOf(other[field])]
    if (field !== 'updatedAt' && a !== b && a !== before && b !== before) return null
    const value = (a === before ? other : mine)[field]
    if (value !== undefined) merged[field] = value
  }
  // Later than both, so that an edit that began on either can tell that the report has changed.
  const updatedAt = toIso(Math.max(toMillis(ours.updatedAt), toMillis(theirs.updatedAt)) + 1)
  return { ...(merged as Content), updatedAt }
}
