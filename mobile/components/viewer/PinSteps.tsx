// The ways to the shown set's other pins, in a viewer opened from Home.
import { briefLabel, ownCode, panelsOfPin, type PinIssues } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Pressable } from '@/components/ui/Pressable'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { colors, space, TOUCH_TARGET } from '@/constants/theme'
import { useWords, type Words } from '@/lib/i18n/language'
import { pinLabel } from '@/lib/pins/wording'
import { levelsOf } from '@/lib/viewer/panelChips'
import type { PinRound } from '@/lib/viewer/usePinRound'

export function PinStep({ round: { pins, pinKey, step }, by }: { round: PinRound; by: 1 | -1 }): ReactNode {
  const { t } = useWords()
  const way = by === 1 ? 'next' : 'previous'
  return (
    <IconButton
      icon={by === 1 ? 'chevron-forward' : 'chevron-back'}
      label={t(`pins.${way}`)}
      testID={`pin-${way}`}
      disabled={pinKey === pins.at(by === 1 ? -1 : 0)?.key}
      onPress={() => step(by)}
    />
  )
}

/** With the level, unless the pin stands for its whole sheet. */
function stripLabel({ key, chart }: PinIssues, pins: PinIssues[], words: Words): string {
  const label = briefLabel(chart, words.language)
  const [panel] = panelsOfPin(key)
  const hasLevels = pins.some((pin) => pin.chart === chart && pin.key !== chart.id)
  return panel && hasLevels ? `${label} ${levelsOf(panel, words)}` : label
}

export function PinStrip({ round: { pins, pinKey, open } }: { round: PinRound }): ReactNode {
  const words = useWords()
  const items = pins.map((pin) => ({
    id: pin.key,
    label: stripLabel(pin, pins, words),
    isCode: ownCode(pin.chart) !== null,
  }))
  return (
    <Strip label={words.t('pins.strip')} items={items} chosenId={pinKey} gap={0} testID="pin-strip">
      {({ id, label, isCode }) => (
        <Pressable
          role="radio"
          aria-checked={id === pinKey}
          aria-label={pinLabel(id, words)}
          testID={`pin-step-${id}`}
          onPress={() => open(id)}
          style={({ pressed }) => [styles.code, id === pinKey && styles.present, pressed && styles.pressed]}
        >
          <Text size="small" face={isCode ? 'figures' : 'regular'} tone={id === pinKey ? 'accent' : 'quiet'}>
            {label}
          </Text>
        </Pressable>
      )}
    </Strip>
  )
}

const styles = StyleSheet.create({
  code: {
    height: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.clear,
  },
  present: { borderBottomColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
})
