// Android's Back button, for a pane that it should close before it leaves the screen.
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { onBackButton } from './host'

export function useBackButton(onBack: () => void): void {
  const isFocused = useIsFocused()
  useEffect(() => (isFocused ? onBackButton(onBack) : undefined), [isFocused, onBack])
}
