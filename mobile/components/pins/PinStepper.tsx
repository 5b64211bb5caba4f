// Previous and next pin, in a viewer opened from Home.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import type { PinRound } from '@/lib/pins/usePinRound'

export function PinStepper({ round: { place, total, step } }: { round: PinRound }): ReactNode {
  const { t } = useWords()
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('pins.previous')}
        testID="pin-previous"
        disabled={place === 1}
        onPress={() => step(-1)}
      />
      <Text size="small" face="figures" testID="pin-place">
        {`${place} / ${total}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('pins.next')}
        testID="pin-next"
        disabled={place === total}
        onPress={() => step(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
})
