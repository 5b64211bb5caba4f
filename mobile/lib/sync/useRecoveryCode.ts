// The recovery code that this device holds, or null. Secure storage has no events, so it is read again on demand.
import { useCallback, useEffect, useState } from 'react'

import { readCode } from './actions'

export function useRecoveryCode(): [code: string | null, reread: () => void] {
  const [code, setCode] = useState<string | null>(null)
  const reread = useCallback(() => void readCode().then(setCode, () => setCode(null)), [])
  useEffect(reread, [reread])
  return [code, reread]
}
