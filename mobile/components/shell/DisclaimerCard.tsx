// The full disclaimer.
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'

export function DisclaimerCard(): ReactNode {
  const { t } = useWords()
  return (
    <Card heading={t('common.disclaimer.title')}>
      <Text>{t('common.disclaimer.unofficial')}</Text>
      <Text face="strong">{t('common.disclaimer.check')}</Text>
      <Text>{t('common.disclaimer.limits')}</Text>
    </Card>
  )
}
