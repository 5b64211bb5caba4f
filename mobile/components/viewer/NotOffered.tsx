// A screen reached by a link that it cannot serve: why, and the way back.
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'
import { goBack } from '@/lib/shell/navigation'

export function NotOffered({ title, reason }: { title: string; reason: string }): ReactNode {
  const { t } = useWords()
  return (
    <Screen title={title} scrolls>
      <Notice icon="information-circle-outline" title={reason} testID="not-offered">
        <Button label={t('viewer.back')} onPress={goBack} />
      </Notice>
    </Screen>
  )
}
