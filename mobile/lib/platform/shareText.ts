// Hands a link to the system's share sheet.
import { Share } from 'react-native'

/** Null where the platform has no such sheet. */
export const shareText: ((message: string) => Promise<unknown>) | null = (message) => Share.share({ message })
