// The shown set's charts in one row, between previous and next, in a viewer opened from Home.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Pressable } from '@/components/ui/Pressable'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { colors, space, TOUCH_TARGET } from '@/constants/theme'
import { labelIn } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import type { PinRound } from '@/lib/pins/usePinRound'

export function PinStepper({ round: { charts, chartId, step, open } }: { round: PinRound }): ReactNode {
  const { t, language } = useWords()
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('pins.previous')}
        testID="pin-previous"
        disabled={chartId === charts[0]?.id}
        onPress={() => step(-1)}
      />
      <Strip label={t('pins.strip')} items={charts} chosenId={chartId} gap={0} testID="pin-strip">
        {({ id, code, shortNames }) => (
          <Pressable
            role="radio"
            aria-checked={id === chartId}
            aria-label={labelIn(language, id)}
            testID={`pin-step-${id}`}
            onPress={() => open(id)}
            style={({ pressed }) => [styles.code, id === chartId && styles.present, pressed && styles.pressed]}
          >
            <Text size="small" face={code ? 'figures' : 'regular'} tone={id === chartId ? 'accent' : 'quiet'}>
              {code ?? shortNames[language]}
            </Text>
          </Pressable>
        )}
      </Strip>
      <IconButton
        icon="chevron-forward"
        label={t('pins.next')}
        testID="pin-next"
        disabled={chartId === charts.at(-1)?.id}
        onPress={() => step(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  code: {
    height: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.clear,
  },
  present: { borderBottomColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
})
