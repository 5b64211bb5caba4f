// The catalogue. It ships in the app, so browsing and search work offline.
import type { ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'

import { ChartFinder } from './ChartFinder'
import { InfoSheet } from './InfoSheet'

export function CatalogueScreen(): ReactNode {
  const { t } = useWords()
  const [explained, setExplained] = useState<ChartDef | null>(null)
  return (
    <Screen title={t('catalogue.title')}>
      <ChartFinder onInfo={setExplained} />
      {explained && <InfoSheet chart={explained} onClose={() => setExplained(null)} />}
    </Screen>
  )
}
