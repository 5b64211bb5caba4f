// Guards a screen that a link can reach. Refused, its children never mount, so nothing locked is fetched or flashed.
import type { Intent } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'
import { useRefusal } from '@/lib/plan/access'
import { goBack } from '@/lib/shell/navigation'

import { Paywall } from './Paywall'

interface Props {
  intent: Intent
  /** The visit that spent the trial goes on. */
  onTrial?: boolean
  children: ReactNode
}

export function Gate({ intent, onTrial, children }: Props): ReactNode {
  const { t } = useWords()
  const refusal = useRefusal(intent)
  if (refusal === null || (refusal === 'trialUsed' && onTrial)) return children
  return (
    <Screen title={t('plan.pro')}>
      <Paywall intent={intent} onClose={goBack} />
    </Screen>
  )
}
