// The Reports tab.
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'

export function ReportsScreen(): ReactNode {
  const { t } = useWords()
  return (
    <Screen title={t('common.reports')}>
      <Notice icon="document-text-outline" title={t('reports.empty')} />
    </Screen>
  )
}
