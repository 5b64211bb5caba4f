// One chart that can go into an export.
import { chartLabel, formatTime } from '@chart-viewer/core'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Row } from '@/components/ui/Row'
import { colors } from '@/constants/theme'
import { findSheet, useImagesOf } from '@/lib/charts/cacheIndex'
import { issuesQuery } from '@/lib/charts/issueQuery'
import { cachedWords, issueWords } from '@/lib/charts/wording'
import type { Choice } from '@/lib/export/gather'
import { useWords } from '@/lib/i18n/language'

interface Props {
  choice: Choice
  isChosen: boolean
  onToggle: () => void
}

export function ChoiceRow({ choice: { chart, time }, isChosen, onToggle }: Props): ReactNode {
  const { latest, failure } = useQuery(issuesQuery(chart)).data ?? {}
  const words = useWords()
  const { t, language } = words
  const cached = findSheet(useImagesOf(chart.id), time)

  function timeWords(): string {
    if (time) return cached ? issueWords(chart, cached.issue, words) : formatTime(time, language)
    if (latest && !failure) return issueWords(chart, latest, words)
    return cached && failure ? cachedWords(cached.issue, words) : t('exporting.latest')
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      testID={`export-chart-${chart.id}`}
      onPress={onToggle}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        title={chartLabel(chart, language)}
        subtitle={timeWords()}
        trailing={
          <Icon name={isChosen ? 'checkbox' : 'square-outline'} size={24} tone={isChosen ? 'accent' : 'quiet'} />
        }
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({ pressed: { backgroundColor: colors.pressed } })
