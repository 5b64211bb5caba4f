// Opens the app's page in the system's settings, where the platform has one.
import { openSettings } from 'expo-linking'

export const openSystemSettings: (() => Promise<void>) | null = openSettings
