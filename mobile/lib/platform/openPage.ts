// Opens a web page outside the app.
import { openURL } from 'expo-linking'

export const openPage = (address: string): void => void openURL(address)
