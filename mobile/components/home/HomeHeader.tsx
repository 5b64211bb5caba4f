// What stands over Home's tiles: the title with what is saved, and the tools.
import { FREE_PIN_LIMIT } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { isTrouble, SavedSummary } from '@/components/offline/SavedSummary'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { space, TOUCH_TARGET } from '@/constants/theme'
import { useIsDemo } from '@/lib/charts/serverState'
import { useWords } from '@/lib/i18n/language'
import { useSummary } from '@/lib/offline/summary'
import { selectPins } from '@/lib/pins/editing'
import { usePinnedIds, useShownIds } from '@/lib/pins/store'
import { useIsPro } from '@/lib/plan/entitlement'

interface Props {
  isRefreshing: boolean
  onRefresh: () => void
  onArrange: () => void
}

export function HomeHeader({ isRefreshing, onRefresh, onArrange }: Props): ReactNode {
  const { t } = useWords()
  const isPro = useIsPro()
  const isDemo = useIsDemo()
  const pinned = usePinnedIds().length
  const chartIds = useShownIds()
  const summary = useSummary(chartIds)
  const line = <SavedSummary summary={summary} />
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.facts}>
            <Text role="heading" size="title" face="strong">
              {t('pins.heading')}
            </Text>
            {pinned > 0 && !isPro && (
              <Text size="caption" tone="quiet" testID="pin-count">
                {pinned > FREE_PIN_LIMIT
                  ? t('pins.count', { pinned })
                  : t('pins.countOfLimit', { pinned, limit: FREE_PIN_LIMIT })}
              </Text>
            )}
            {pinned > 0 && isDemo && (
              <Text size="micro" face="strong" tone="accent">
                {t('charts.demo')}
              </Text>
            )}
          </View>
          {!isTrouble(summary) && line}
        </View>
        <View style={styles.tools}>
          {summary.total > 0 && (
            <>
              <IconButton
                icon="refresh"
                label={t('pins.refresh')}
                testID="pins-refresh"
                disabled={isRefreshing}
                onPress={onRefresh}
              />
              <IconButton
                icon="share-outline"
                label={t('pins.export')}
                testID="pins-export"
                repeats={false}
                onPress={() => router.push('/export')}
              />
            </>
          )}
          <Button
            kind="plain"
            label={t('pins.sets.title')}
            spokenLabel={t('pins.sets.arrange')}
            testID="pins-arrange"
            onPress={onArrange}
            style={styles.word}
          />
          {chartIds.length > 0 && (
            <Button
              kind="plain"
              label={t('pins.edit')}
              testID="pins-edit"
              onPress={() => selectPins([])}
              style={styles.word}
            />
          )}
        </View>
      </View>
      {isTrouble(summary) && line}
    </>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titles: { flexGrow: 1, flexBasis: 120 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, pointerEvents: 'none' },
  word: { paddingHorizontal: space.xs },
  tools: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -space.sm },
})
