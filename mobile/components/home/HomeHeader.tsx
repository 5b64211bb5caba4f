// Home's title, the pin count, and the buttons that act on all pins.
import { FREE_PIN_LIMIT } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { DemoPill } from '@/components/ui/DemoPill'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { space, TOUCH_TARGET } from '@/constants/theme'
import { useIsDemo } from '@/lib/charts/serverState'
import { useWords } from '@/lib/i18n/language'
import { selectPin } from '@/lib/pins/editing'
import { useIsPro } from '@/lib/plan/entitlement'

interface Props {
  pinCount: number
  hasCharts: boolean
  isRefreshing: boolean
  onRefresh: () => void
}

export function HomeHeader({ pinCount, hasCharts, isRefreshing, onRefresh }: Props): ReactNode {
  const { t } = useWords()
  const isPro = useIsPro()
  const isDemo = useIsDemo()
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" size="display" face="strong">
          {t('pins.heading')}
        </Text>
        {pinCount > 0 && (
          <View style={styles.facts}>
            <Text size="small" tone="quiet" testID="pin-count">
              {isPro
                ? t('pins.count', { pinned: pinCount })
                : t('pins.countOfLimit', { pinned: pinCount, limit: FREE_PIN_LIMIT })}
            </Text>
            {isDemo && <DemoPill />}
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        {hasCharts && (
          <IconButton
            icon="refresh"
            label={t('pins.refresh')}
            testID="pins-refresh"
            disabled={isRefreshing}
            onPress={onRefresh}
          />
        )}
        {hasCharts && (
          <IconButton
            icon="share-outline"
            label={t('pins.export')}
            testID="pins-export"
            onPress={() => router.push('/export')}
          />
        )}
        {pinCount > 0 && (
          <Button kind="plain" label={t('pins.edit')} testID="pins-edit" onPress={() => selectPin(null)} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titles: { flexGrow: 1, gap: 2 },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
})
