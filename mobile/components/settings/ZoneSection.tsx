// The choice of zone for tiles and rows.
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { useZone, zoneChoice, ZONES } from '@/lib/charts/zone'
import { useWords } from '@/lib/i18n/language'

export function ZoneSection(): ReactNode {
  const { t } = useWords()
  const chosen = useZone()
  return (
    <Card flush heading={t('charts.zone')} role="radiogroup" aria-label={t('charts.zone')}>
      {ZONES.map((zone) => (
        <Row
          key={zone}
          title={t(`charts.zones.${zone}`)}
          chosen={zone === chosen}
          testID={`zone-${zone}`}
          onPress={() => void zoneChoice.save(zone)}
        />
      ))}
    </Card>
  )
}
