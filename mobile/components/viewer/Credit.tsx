// The source of a chart on screen, as a link to its official page. Exports carry the whole credit.
import { creditLine, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { useTintedFrames, type TintablePicture } from '@/lib/charts/landTint'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

interface Props {
  chart: ChartDef
  /** For anything overlaid or drawn on. */
  edited?: boolean
  /** The picture on screen, which is edited too while its land is tinted. */
  picture?: TintablePicture
}

/** Narrow and two lines high, to stand at the end of a row of captions or controls. */
export function Credit({ chart, edited = false, picture }: Props): ReactNode {
  const isEdited = useTintedFrames(picture).length > 0 || edited
  const { t, language } = useWords()
  const source = t(`viewer.sources.${chart.credit}`)
  return (
    <Pressable
      role="link"
      testID="chart-credit"
      accessibilityHint={creditLine(chart, language, isEdited)}
      onPress={() => openPage(chart.pages[language])}
      style={({ pressed }) => [styles.credit, pressed && styles.pressed]}
    >
      <Text size="micro" tone="quiet" maxFontSizeMultiplier={1.3}>
        {t('viewer.source')}
      </Text>
      <Text size="micro" tone="accent" maxFontSizeMultiplier={1.3} style={styles.link}>
        {isEdited || chart.isComposed ? t('viewer.edited', { source }) : source}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  credit: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  link: { textDecorationLine: 'underline' },
  pressed: { backgroundColor: colors.pressed },
})
