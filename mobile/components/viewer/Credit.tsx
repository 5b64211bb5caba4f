// The source credit under a chart.
import { creditLine, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

interface Props {
  chart: ChartDef
  /** A chart drawn with it, credited too where its page differs. */
  second?: ChartDef
  edited?: boolean
}

export function Credit({ chart, second = chart, edited }: Props): ReactNode {
  const { language } = useWords()
  const lines = new Set([chart, second].map((credited) => creditLine(credited, language, edited)))
  return (
    <Text testID="chart-credit" size="micro" tone="quiet" maxFontSizeMultiplier={1.3} style={styles.credit}>
      {[...lines].join('\n')}
    </Text>
  )
}

const styles = StyleSheet.create({ credit: { paddingHorizontal: space.lg, paddingVertical: space.xs } })
