// The source credit under a chart.
import { creditLine, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

export function Credit({ chart, edited }: { chart: ChartDef; edited?: boolean }): ReactNode {
  const { language } = useWords()
  return (
    <Text testID="chart-credit" size="micro" tone="quiet" maxFontSizeMultiplier={1.3} style={styles.credit}>
      {creditLine(chart, language, edited)}
    </Text>
  )
}

const styles = StyleSheet.create({ credit: { paddingHorizontal: space.lg, paddingVertical: space.xs } })
