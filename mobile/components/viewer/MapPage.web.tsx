// A browser cannot embed the agency's page, so it opens in a tab of its own.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

export function MapPage({ chart }: { chart: ChartDef }): ReactNode {
  const { t, language } = useWords()
  return (
    <Notice icon="map-outline" title={chart.purpose[language]} message={t('charts.mapInNewTab')}>
      <Button
        kind="primary"
        icon="open-outline"
        label={t('charts.openMap')}
        testID="open-map"
        onPress={() => openPage(chart.pages[language])}
      />
    </Notice>
  )
}
