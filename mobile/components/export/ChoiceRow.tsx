// One chart that can go into an export.
import { chartLabel, formatTime } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Row } from '@/components/ui/Row'
import { colors } from '@/constants/theme'
import type { Choice } from '@/lib/export/gather'
import { useWords } from '@/lib/i18n/language'

interface Props {
  choice: Choice
  isChosen: boolean
  onToggle: () => void
}

export function ChoiceRow({ choice: { chart, time }, isChosen, onToggle }: Props): ReactNode {
  const { t, language } = useWords()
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
        subtitle={time ? formatTime(time, language) : t('exporting.latest')}
        trailing={
          <Icon name={isChosen ? 'checkbox' : 'square-outline'} size={24} tone={isChosen ? 'accent' : 'quiet'} />
        }
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({ pressed: { backgroundColor: colors.pressed } })
