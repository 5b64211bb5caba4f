// One choice among several, with an optional count. Put a set of them in a `ChipGroup` or a `Strip`.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { lightHaptic } from '@/lib/platform/haptics'

import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

interface Props {
  label: string
  onPress: () => void
  /** Left out, the chip is a plain button. */
  chosen?: boolean
  count?: number
  icon?: IconName
  /** What a screen reader adds to a label that is cut short. */
  hint?: string
  /** Slighter than its touch target, for a second row of choices. */
  isSlim?: boolean
  testID?: string
}

export function Chip({ label, onPress, chosen, count, icon, hint, isSlim, testID }: Props): ReactNode {
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={hint && `${label} ${count ?? ''}, ${hint}`}
      testID={testID}
      onPress={() => {
        lightHaptic()
        onPress()
      }}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isSlim && styles.slim, pressed && styles.pressed, chosen && styles.chosen]}>
          {icon && <Icon name={icon} size={16} tone={chosen ? 'onAccent' : 'accent'} />}
          <Text size="small" face="strong" tone={chosen ? 'onAccent' : 'text'}>
            {label}
          </Text>
          {count !== undefined && (
            <Text size="caption" face="figures" tone={chosen ? 'onAccent' : 'quiet'}>
              {count}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  )
}

export const ChipGroup = ({ label, children }: { label: string; children: ReactNode }): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {children}
  </View>
)

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.chip,
    backgroundColor: colors.raised,
  },
  slim: { minHeight: 32, paddingHorizontal: 10 },
  pressed: { backgroundColor: colors.pressed },
  chosen: { backgroundColor: colors.accent },
})
