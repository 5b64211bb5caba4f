// The drawings that were left unsaved, each a way back into Annotate.
import { formatTimeWithYear } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { drafts, unsavedDrafts } from '@/lib/reports/drafts'
import { resumeDraft } from '@/lib/ink/start'
import { labelOf } from '@/lib/charts/wording'

export function UnsavedDrawings(): ReactNode {
  const { t, language } = useWords()
  const unsaved = unsavedDrafts(useStore(drafts))
  if (unsaved.length === 0) return null
  return (
    <Card flush style={styles.card}>
      {unsaved.map(({ id, chartDefId, issueTimeUtc }) => (
        <Row
          key={id}
          icon="brush"
          testID="unsaved-drawing"
          title={t('ink.unsaved')}
          subtitle={`${labelOf(chartDefId)} · ${formatTimeWithYear(issueTimeUtc, language)}`}
          onPress={() => resumeDraft(id)}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: space.md } })
