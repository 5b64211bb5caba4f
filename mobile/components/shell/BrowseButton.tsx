// The way on from a screen that has nothing to show.
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { useWords } from '@/lib/i18n/language'

export function BrowseButton(): ReactNode {
  const { t } = useWords()
  return <Button label={t('pins.browse')} onPress={() => router.dismissTo('/catalogue')} />
}
