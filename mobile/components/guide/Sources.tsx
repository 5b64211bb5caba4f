// A chart's official page, the sources of its guide, and what the guide is not.
import { creditLine, type ChartDef } from '@chart-viewer/core'
import type { Reference } from '@chart-viewer/core/guide'
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

export function Sources({ chart, references }: { chart: ChartDef; references: Reference[] }): ReactNode {
  const { t, language } = useWords()
  const outside = <Icon name="open-outline" size={18} />
  return (
    <>
      <Card flush heading={t('guide.references')} testID="guide-references">
        <Row
          title={t('charts.officialPage')}
          subtitle={creditLine(chart, language)}
          trailing={outside}
          onPress={() => openPage(chart.pages[language])}
        />
        {references.map(({ name, address }) =>
          address ? (
            <Row key={address} title={name[language]} trailing={outside} onPress={() => openPage(address)} />
          ) : (
            <Row key={name.en} title={name[language]} />
          ),
        )}
      </Card>
      <Text size="caption" tone="quiet">
        {t('guide.caution')}
      </Text>
    </>
  )
}
