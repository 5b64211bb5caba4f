// Where a link to nothing ends.
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'

import { BrowseButton } from './BrowseButton'

export function NotFound({ chartId }: { chartId?: string }): ReactNode {
  const { t } = useWords()
  return (
    <Screen title={t('common.appName')}>
      <Notice
        icon="help-circle-outline"
        title={chartId ? t('common.noSuchChart', { id: chartId.slice(0, 40) }) : t('common.noSuchPage')}
      >
        <BrowseButton />
      </Notice>
    </Screen>
  )
}
