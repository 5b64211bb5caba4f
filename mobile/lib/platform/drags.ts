// A phone's gestures keep their drags to themselves already.
import type { View } from 'react-native'

export const claimDrags = (_view: View | null, _isClaimed?: () => boolean) => (): void => undefined
