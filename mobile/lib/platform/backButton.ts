// Android's Back button, for a pane that it should close before it leaves the screen.
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { BackHandler } from 'react-native'

export function useBackButton(onBack: () => void): void {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!isFocused) return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => listener.remove()
  }, [isFocused, onBack])
}
