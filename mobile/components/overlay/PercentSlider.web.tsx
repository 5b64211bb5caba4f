// The browser's own slider: the library's web version takes no keyboard.
import type { ReactNode } from 'react'

import { colors, TOUCH_TARGET } from '@/constants/theme'

import type { PercentSliderProps } from './PercentSlider'

export const PercentSlider = ({ label, value, onChange, testID }: PercentSliderProps): ReactNode => (
  <input
    type="range"
    data-testid={testID}
    aria-label={label}
    value={value}
    onChange={({ target }) => onChange(target.valueAsNumber)}
    style={{ flex: 1, minWidth: 0, height: TOUCH_TARGET, margin: 0, accentColor: colors.accent }}
  />
)
