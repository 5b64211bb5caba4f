// A status in words, with an icon or a dot: never colour alone.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, space, type Tone } from '@/constants/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  label: string
  tone?: Tone
  icon?: IconName
  testID?: string
}

export function Pill({ label, tone = 'quiet', icon, testID }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.pill}>
      {icon ? (
        <Icon name={icon} size={12} tone={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
      <Text size="micro" style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
})
