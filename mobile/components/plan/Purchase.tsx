// Buying and restoring. The buttons keep to the foot of the screen, so that no message can move one under a finger.
import type { ProductId } from '@chart-viewer/core'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { billing, buy, restorePurchases, type BillingOutcome, type PlanStatus } from '@/lib/plan/entitlement'

export interface Purchase {
  outcome: BillingOutcome | null
  isBusy: boolean
  buy: (productId: ProductId) => void
  restore: () => void
}

export function usePurchase(onUnlocked?: () => void): Purchase {
  const [state, setState] = useState<BillingOutcome | 'busy' | null>(null)
  async function attempt(action: () => Promise<BillingOutcome>): Promise<void> {
    setState('busy')
    const outcome = await action()
    setState(outcome)
    if (outcome === 'unlocked') onUnlocked?.()
  }
  return {
    outcome: state === 'busy' ? null : state,
    // After a purchase the screen is on its way out, and its buttons have changed.
    isBusy: state === 'busy' || state === 'unlocked',
    buy: (productId) => void attempt(() => buy(productId)),
    restore: () => void attempt(restorePurchases),
  }
}

export function ProductButtons({ status, purchase }: { status: PlanStatus; purchase: Purchase }): ReactNode {
  const { t } = useWords()
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() })
  const { outcome, isBusy } = purchase
  const offered = (products.data ?? []).filter(({ id }) => status !== 'lifetime' && id !== `pro_${status}`)
  if (status === 'lifetime' && !outcome) return null
  return (
    <View style={styles.offer}>
      {outcome && (
        <Text
          role="alert"
          testID="paywall-outcome"
          size="small"
          tone={outcome === 'unlocked' ? 'good' : 'warning'}
          style={styles.centred}
        >
          {t(`plan.outcome.${outcome}`)}
        </Text>
      )}
      {products.isError && <Button label={t('plan.reloadProducts')} onPress={() => void products.refetch()} />}
      <View style={styles.products}>
        {offered.map(({ id, price }) => (
          <View key={id} style={styles.product}>
            <Button
              kind={id === 'pro_lifetime' ? 'primary' : 'secondary'}
              label={[t(`plan.products.${id}`), price].filter(Boolean).join(' · ')}
              testID={`buy-${id}`}
              disabled={isBusy}
              onPress={() => purchase.buy(id)}
            />
            <Text size="micro" tone="quiet" maxFontSizeMultiplier={1.3} style={styles.centred}>
              {t(`plan.productTerms.${id}`)}
            </Text>
          </View>
        ))}
      </View>
      {offered.length > 0 && offered.every(({ price }) => price === null) && (
        <Text size="micro" maxFontSizeMultiplier={1.3} style={styles.centred}>
          {t('plan.noCharge')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  offer: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  products: { flexDirection: 'row', gap: space.sm },
  product: { flex: 1, gap: space.xs },
  centred: { textAlign: 'center' },
})
