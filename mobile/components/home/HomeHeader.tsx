// What stands over Home's tiles: the title with what is saved, the tools, and the notice of a plan that has ended.
import { FREE_PIN_LIMIT } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { isTrouble, SavedSummary } from '@/components/offline/SavedSummary'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space, TOUCH_TARGET } from '@/constants/theme'
import { useIsDemo } from '@/lib/charts/serverState'
import { useWords } from '@/lib/i18n/language'
import { useSummary } from '@/lib/offline/summary'
import { unpinEverywhere } from '@/lib/pins/actions'
import { selectPins } from '@/lib/pins/editing'
import { usePinnedIds, useShownIds } from '@/lib/pins/store'
import { useLockedIds } from '@/lib/plan/access'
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

/** Only Pro can have pinned a paid chart or a fifth one. */
export function LapseNotice(): ReactNode {
  const { t } = useWords()
  const isPro = useIsPro()
  const chartIds = usePinnedIds()
  const locked = useLockedIds(chartIds)
  const isOverLimit = chartIds.length > FREE_PIN_LIMIT
  if (isPro || (locked.length === 0 && !isOverLimit)) return null
  const facts = [
    t('pins.lapse.kept'),
    locked.length > 0 && t('pins.lapse.locked', { total: locked.length }),
    isOverLimit && t('pins.lapse.limit', { limit: FREE_PIN_LIMIT }),
  ]
  return (
    <Card testID="lapse-notice" style={styles.lapse}>
      <Text face="strong">{t('pins.lapse.title')}</Text>
      <Text size="small" tone="quiet">
        {facts.filter(Boolean).join(t('pins.lapse.gap'))}
      </Text>
      <View style={styles.choices}>
        <Button
          kind="primary"
          label={t('pins.lapse.renew')}
          testID="lapse-renew"
          onPress={() => router.navigate('/paywall')}
        />
        {locked.length > 0 && (
          <Button label={t('pins.lapse.unpin')} testID="lapse-unpin" onPress={() => unpinEverywhere(locked)} />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titles: { flexGrow: 1, flexBasis: 120 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, pointerEvents: 'none' },
  word: { paddingHorizontal: space.xs },
  tools: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -space.sm },
  lapse: { gap: space.xs, padding: space.md, borderTopWidth: 2, borderTopColor: colors.accent },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
})
