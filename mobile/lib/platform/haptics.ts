// The light tap that marks a choice, a refresh or a lifted tile.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function lightHaptic(): void {
  // A device without a motor rejects, and that is no fault.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined)
}
