// The sources of the app's data, each with its terms and a link to it.
import { PAGES } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

export function CreditsSection(): ReactNode {
  const { t, language } = useWords()
  const sources = [
    ['agency', PAGES.agency[language]],
    ['noaa', PAGES.noaa[language]],
    ['naturalEarth', 'https://www.naturalearthdata.com/'],
    ['geoNames', 'https://www.geonames.org/'],
    ['ourAirports', 'https://ourairports.com/data/'],
    ['openFlights', 'https://openflights.org/'],
  ] as const
  return (
    <Card flush heading={t('settings.credits')}>
      {sources.map(([source, address]) => (
        <Row
          key={source}
          title={t(`settings.sources.${source}`)}
          subtitle={t(`settings.terms.${source}`)}
          trailing={<Icon name="open-outline" />}
          onPress={() => openPage(address)}
        />
      ))}
    </Card>
  )
}
