// What a device has stored, for tests to start from: pairs of AsyncStorage key and text.
import { toIso } from '@chart-viewer/core'

export interface DeviceState {
  /** True unless said otherwise. */
  accepted?: boolean
  language?: 'en' | 'ja'
  /** `true` is the one-time unlock; a time is a monthly plan that ends then. */
  pro?: boolean | string
  billing?: 'approve' | 'cancel' | 'fail' | 'expire'
  pins?: string[]
  /** Any other stored values, by name. */
  values?: Record<string, unknown>
}

const LONG_AGO = toIso(0)

export function storedEntries({
  accepted = true,
  language,
  pro = false,
  billing = 'approve',
  pins,
  values,
}: DeviceState = {}): [string, string][] {
  const expiresAt = typeof pro === 'string' ? pro : null
  const plan = {
    pro: pro !== false,
    source: expiresAt ? 'monthly' : pro ? 'lifetime' : 'none',
    expiresAt,
    lastCheckedAt: LONG_AGO,
  }
  const all = {
    disclaimer: accepted || undefined,
    language,
    entitlement: plan,
    'local-billing': { owned: plan, behaviour: billing },
    pins: pins?.map((chartDefId, order) => ({ id: `pin-${order}`, chartDefId, order, createdAt: LONG_AGO })),
    ...values,
  }
  return Object.entries(all).flatMap(([name, data]) =>
    data === undefined ? [] : [[`wcv/${name}`, JSON.stringify({ v: 1, data })]],
  )
}
