// What the app asks of the place where it runs. A phone needs little of it; a browser’s twin does the rest.
import { openSettings, openURL } from 'expo-linking'
import { AccessibilityInfo, BackHandler } from 'react-native'

export function declareLanguage(_language: string): void {}

/** Asks that what is stored be kept when the disk runs low. */
export function askToKeepStorage(): void {}

/** Hears of errors that nothing caught. The system still deals with them. */
export function watchUncaughtErrors(onError: (error: unknown) => void): () => void {
  const usual = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    onError(error)
    usual(error, isFatal)
  })
  return () => ErrorUtils.setGlobalHandler(usual)
}

/** Has Android's Back do this instead of leaving the screen. Returns a function that stops it. */
export function onBackButton(action: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    action()
    return true
  })
  return () => subscription.remove()
}

/** Speaks a message through the screen reader. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message)

/** Opens a web page outside the app. */
export const openPage = (address: string): void => void openURL(address)

/** Opens the app's page in the system's settings, where the platform has one. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings
