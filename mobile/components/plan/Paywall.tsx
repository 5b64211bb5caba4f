// The offer: what was asked for, what Pro adds, both products and Restore.
import type { Intent } from '@chart-viewer/core'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { billing, buy, restorePurchases, useIsPro, type BillingOutcome } from '@/lib/plan/entitlement'
import { offerFacts, refusalWords } from '@/lib/plan/wording'

import { PinSwap } from './PinSwap'

const FEATURES = ['charts', 'pins', 'tools', 'reports', 'sync', 'split'] as const

interface Props {
  intent?: Intent
  onClose: () => void
  onUnlocked?: () => void
}

export function Paywall({ intent, onClose, onUnlocked }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const isPro = useIsPro()
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() })
  const [outcome, setOutcome] = useState<BillingOutcome | 'busy' | null>(null)
  const isBusy = outcome === 'busy'
  const asked = intent && refusalWords(intent, words)

  async function attempt(action: () => Promise<BillingOutcome>): Promise<void> {
    setOutcome('busy')
    const result = await action()
    setOutcome(result)
    if (result === 'unlocked') onUnlocked?.()
  }

  return (
    <ScrollView testID="paywall" tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text role="heading" size="display" face="strong" style={styles.grow}>
          {t(isPro ? 'plan.youHavePro' : 'plan.unlockPro')}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="paywall-close" />
      </View>
      {asked && (
        <Card style={styles.asked}>
          <Icon name="lock-closed" />
          <Text testID="paywall-reason" style={styles.grow}>
            {asked}
          </Text>
        </Card>
      )}
      <Card>
        {FEATURES.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon name="checkmark-circle" size={18} />
            <Text size="small" style={styles.grow}>
              {t(`plan.features.${feature}`, offerFacts)}
            </Text>
          </View>
        ))}
      </Card>
      {outcome && !isBusy && (
        <Text
          role="alert"
          testID="paywall-outcome"
          tone={outcome === 'unlocked' ? 'good' : 'warning'}
          style={styles.centred}
        >
          {t(`plan.outcome.${outcome}`)}
        </Text>
      )}
      {products.isError && <Button label={t('plan.reloadProducts')} onPress={() => void products.refetch()} />}
      {products.data?.map(({ id, price }) => (
        <Button
          key={id}
          kind={id === 'pro_lifetime' ? 'primary' : 'secondary'}
          label={[t(`plan.products.${id}`), price].filter(Boolean).join(' · ')}
          testID={`buy-${id}`}
          disabled={isBusy}
          onPress={() => void attempt(() => buy(id))}
        />
      ))}
      {products.data?.every(({ price }) => price === null) && (
        <Text size="caption" tone="quiet" style={styles.centred}>
          {t('plan.noCharge')}
        </Text>
      )}
      <Button
        kind="plain"
        label={t('plan.restore')}
        testID="paywall-restore"
        disabled={isBusy}
        onPress={() => void attempt(restorePurchases)}
      />
      {intent?.action === 'pin' && !isPro && <PinSwap chartId={intent.chartId} onSwapped={onClose} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 560, alignSelf: 'center', padding: space.lg, gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  asked: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 2, borderTopColor: colors.accent },
  feature: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
  centred: { textAlign: 'center' },
})
