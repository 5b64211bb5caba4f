// Home's notice of a monthly plan that is about to renew, could not be confirmed, or has ended.
import { formatInZone, FREE_PIN_LIMIT } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { useZone } from '@/lib/charts/zone'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { unpinEverywhere } from '@/lib/pins/actions'
import { usePinnedIds } from '@/lib/pins/store'
import { useLockedIds } from '@/lib/plan/access'
import { checkEntitlement } from '@/lib/plan/entitlement'
import { usePlanNotice } from '@/lib/plan/notice'

export function PlanNotice(): ReactNode {
  const { t, language } = useWords()
  const zone = useZone()
  const chartIds = usePinnedIds()
  const locked = useLockedIds(chartIds)
  const isOverLimit = chartIds.length > FREE_PIN_LIMIT
  const notice = usePlanNotice(locked.length > 0 || isOverLimit)
  if (!notice) return null
  const { kind, expiresAt, close } = notice
  const facts = [
    t(`plan.notice.${kind}.detail`),
    kind === 'ended' && locked.length > 0 && t('plan.notice.locked', { total: locked.length }),
    kind === 'ended' && isOverLimit && t('plan.notice.limit', { limit: FREE_PIN_LIMIT }),
  ]
  async function checkAgain(): Promise<void> {
    if (!(await checkEntitlement())) showToast(t('plan.notice.noAnswer'))
  }
  return (
    <Card testID={kind === 'renewing' ? 'renewal-notice' : 'lapse-notice'} style={styles.card}>
      <View style={styles.head}>
        <Text face="strong" style={styles.title}>
          {t(`plan.notice.${kind}.title`, { time: expiresAt && formatInZone(expiresAt, zone, language) })}
        </Text>
        <IconButton icon="close" label={t('common.close')} repeats={false} testID="plan-notice-close" onPress={close} />
      </View>
      <Text size="small" tone="quiet">
        {facts.filter(Boolean).join(t('plan.notice.gap'))}
      </Text>
      {kind === 'unconfirmed' && (
        <Button label={t('plan.notice.checkAgain')} testID="plan-check" onPress={() => void checkAgain()} />
      )}
      {kind === 'ended' && (
        <View style={styles.choices}>
          <Button
            kind="primary"
            label={t('plan.notice.renew')}
            testID="lapse-renew"
            onPress={() => router.navigate('/paywall')}
          />
          {locked.length > 0 && (
            <Button label={t('plan.notice.unpin')} testID="lapse-unpin" onPress={() => unpinEverywhere(locked)} />
          )}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderTopWidth: 2, borderTopColor: colors.accent },
  head: { flexDirection: 'row', alignItems: 'center', margin: -space.sm, marginLeft: 0 },
  title: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})
