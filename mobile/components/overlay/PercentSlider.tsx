// The system's slider, from 0 to 100.
import Slider from '@react-native-community/slider'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { colors, TOUCH_TARGET } from '@/constants/theme'

export interface PercentSliderProps {
  label: string
  value: number
  onChange: (value: number) => void
  testID: string
}

export function PercentSlider({ label, value, onChange, testID }: PercentSliderProps): ReactNode {
  // Writing each value back would pull the thumb from under the finger.
  const [start] = useState(value)
  return (
    <Slider
      testID={testID}
      accessibilityLabel={label}
      minimumValue={0}
      maximumValue={100}
      step={1}
      tapToSeek
      value={start}
      onValueChange={(moved) => onChange(Math.round(moved))}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.quiet}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  )
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } })
