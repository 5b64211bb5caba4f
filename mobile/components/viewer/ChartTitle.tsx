// A chart's code over its name, for a header in which one line would cut the name's lead times off.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'

/** The header's two buttons, with their margins. */
const BUTTONS_WIDTH = 120
/** A header does not grow with its text. */
const MOST_SCALE = 1.2

export function ChartTitle({ chart: { code, shortNames } }: { chart: ChartDef }): ReactNode {
  const { language } = useWords()
  const { width } = useWindowDimensions()
  return (
    <View accessible role="heading" aria-level={1} testID="chart-title" style={{ maxWidth: width - BUTTONS_WIDTH }}>
      {code && (
        <Text size="micro" face="figures" tone="accent" maxFontSizeMultiplier={MOST_SCALE}>
          {code}
        </Text>
      )}
      <Text face="strong" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MOST_SCALE}>
        {shortNames[language]}
      </Text>
    </View>
  )
}
