// Chooses a chart for one side: pins first, then the families, or the results of a search.
import { chartLabel, CHARTS, FAMILIES, FAMILY_NAMES, type ChartDef } from '@chart-viewer/core'
import { QUERY_LIMIT } from '@chart-viewer/core/search'
import { useState, type ReactNode } from 'react'

import { AnswerNotes } from '@/components/catalogue/AnswerNotes'
import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { Field, searchProps } from '@/components/ui/Field'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useAnswer } from '@/lib/catalogue/finding'
import { useWords } from '@/lib/i18n/language'
import { useReadablePins } from '@/lib/pins/readable'

interface Props {
  chosen: ChartDef
  onChoose: (chartId: string) => void
  onClose: () => void
}

export function ChartChooser({ chosen, onChoose, onClose }: Props): ReactNode {
  const { t, language } = useWords()
  const [query, setQuery] = useState('')
  const pins = useReadablePins()
  const answer = useAnswer(query, true)
  const groups = (
    answer
      ? [
          {
            name: t('split.found'),
            charts: answer.matches.flatMap(({ chart }) => (chart.isExternalPage ? [] : chart)),
          },
        ]
      : [
          { name: t('pins.pinned'), charts: pins },
          ...FAMILIES.map((family) => ({
            name: FAMILY_NAMES[family][language],
            charts: CHARTS.filter((chart) => chart.family === family),
          })),
        ]
  ).filter(({ charts }) => charts.length > 0)

  return (
    <Dialog title={t('split.choose')} onClose={onClose} testID="chart-chooser">
      <Field
        {...searchProps}
        label={t('catalogue.search')}
        testID="chooser-search"
        maxLength={QUERY_LIMIT}
        onChangeText={(text) => setQuery(text.trim())}
      />
      {answer && <AnswerNotes answer={{ ...answer, marks: [] }} hasRows={false} />}
      {groups.length === 0 && answer?.absent.length === 0 && (
        <Text tone="quiet">{t('catalogue.noMatch', { query })}</Text>
      )}
      {groups.map(({ name, charts }) => (
        <Card key={name} flush heading={name} role="radiogroup" aria-label={name}>
          {charts.map((chart) => (
            <Row
              key={chart.id}
              testID={`choose-${chart.id}`}
              title={chartLabel(chart, language)}
              chosen={chart === chosen}
              onPress={() => {
                onClose()
                onChoose(chart.id)
              }}
            />
          ))}
        </Card>
      ))}
    </Dialog>
  )
}
