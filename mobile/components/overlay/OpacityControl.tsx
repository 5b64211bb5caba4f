// The opacity of the chart on top: its name, slider and figure.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { READING_WIDTH, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

import { PercentSlider } from './PercentSlider'

export function OpacityControl({ value, onChange }: { value: number; onChange: (value: number) => void }): ReactNode {
  const { t } = useWords()
  return (
    <View style={styles.control}>
      <Text size="small" tone="quiet">
        {t('overlay.opacity')}
      </Text>
      <PercentSlider label={t('overlay.opacity')} value={value} onChange={onChange} testID="overlay-opacity" />
      <Text size="small" face="figures" testID="overlay-percent">
        {`${value}%`.padStart(4, '\u00a0')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  control: {
    maxWidth: READING_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
})
