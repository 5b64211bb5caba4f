// A row that turns one thing on or off. The whole row is its target.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/constants/theme'

import type { IconName } from './Icon'
import { Pressable } from './Pressable'
import { Row } from './Row'

interface Props {
  icon: IconName
  title: string
  subtitle: string
  isOn: boolean
  onPress: () => void
  testID: string
}

export function SwitchRow({ isOn, onPress, testID, ...row }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        {...row}
        trailing={
          // Drawn, since the platform's switch would be a second control inside this one.
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed },
  // The clear border is drawn where a browser forces its own colours.
  track: {
    width: 50,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: 15,
    backgroundColor: colors.pressed,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onAccent },
})
