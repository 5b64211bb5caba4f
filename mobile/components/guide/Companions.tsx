// The charts to read beside this one. Each leads to its own guide.
import { chartLabel, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'

import { ChartDiagram } from './ChartDiagram'

export function Companions({
  charts,
  onChoose,
}: {
  charts: ChartDef[]
  onChoose: (chart: ChartDef) => void
}): ReactNode {
  const { t, language } = useWords()
  if (charts.length === 0) return null
  return (
    <Card flush heading={t('guide.readWith')}>
      {charts.map((chart) => (
        <Row
          key={chart.id}
          title={unbroken(chartLabel(chart, language))}
          subtitle={unbroken(chart.subtitle[language])}
          trailing={<ChartDiagram chart={chart} size={44} />}
          testID={`guide-with-${chart.id}`}
          onPress={() => onChoose(chart)}
        />
      ))}
    </Card>
  )
}
