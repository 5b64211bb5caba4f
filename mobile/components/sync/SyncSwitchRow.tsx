// The sync switch. The whole row is its target.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Pressable } from '@/components/ui/Pressable'
import { Row } from '@/components/ui/Row'
import { colors } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { useIsPro } from '@/lib/plan/entitlement'
import { syncIsOn } from '@/lib/sync/device'

export function SyncSwitchRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords()
  const isOn = useStore(syncIsOn)
  const isPro = useIsPro()
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      testID="sync-toggle"
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        icon={isPro ? 'cloud' : 'lock-closed'}
        title={t('sync.toggle')}
        subtitle={t(isPro ? 'sync.purpose' : 'sync.needsPro')}
        trailing={
          // Drawn, since the platform's switch would be a second control inside this one.
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.pressed },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onAccent },
})
