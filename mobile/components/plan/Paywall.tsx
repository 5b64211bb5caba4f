// The offer: what was asked for, Free beside Pro, and whichever products the user lacks.
import { briefLabel, findChart, type ChartDef, type Intent } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { ChartDiagram } from '@/components/guide/ChartDiagram'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { labelIn } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import { canSwapPin, swapPin } from '@/lib/pins/actions'
import { pinnedIds, usePins } from '@/lib/pins/store'
import { useRefusal, useReportsToDelete } from '@/lib/plan/access'
import { usePlanStatus } from '@/lib/plan/entitlement'
import { offerFacts, refusalWords } from '@/lib/plan/wording'
import { useIsShort } from '@/lib/platform/window'

import { ProductButtons, usePurchase } from './Purchase'

const FEATURES = ['charts', 'pages', 'pins', 'reports', 'tools', 'sync', 'split'] as const

function AskedChart({ chart }: { chart: ChartDef }): ReactNode {
  const { language } = useWords()
  return (
    <>
      <View testID="paywall-chart" style={styles.row}>
        <ChartDiagram chart={chart} size={84} />
        <View style={styles.grow}>
          {chart.code && (
            <Text size="small" face="figures" tone="accent">
              {chart.code}
            </Text>
          )}
          <Text face="strong">{unbroken(chart.names[language])}</Text>
        </View>
      </View>
      <Text size="small" tone="quiet">
        {unbroken(chart.purpose[language])}
      </Text>
    </>
  )
}

/** The free way past the pin limit: give up one pin for the new one. */
function PinSwap({ chartId, onSwapped }: { chartId: string; onSwapped: () => void }): ReactNode {
  const { t, language } = useWords()
  const candidates = usePins(() => pinnedIds().filter((outId) => canSwapPin(outId, chartId)))
  if (candidates.length === 0) return null
  return (
    <Card flush heading={t('plan.swapHeading')}>
      {candidates.map((outId) => (
        <Row
          key={outId}
          title={t('plan.swapOut', { chart: labelIn(language, outId) })}
          testID={`swap-${outId}`}
          onPress={() => {
            swapPin(outId, chartId)
            onSwapped()
          }}
          trailing={<Icon name="swap-horizontal" />}
        />
      ))}
    </Card>
  )
}

/** What was refused and why, with the free way round it where there is one. */
function Asked({ intent, onClose }: { intent: Intent; onClose: () => void }): ReactNode {
  const words = useWords()
  const refusal = useRefusal(intent)
  const toDelete = useReportsToDelete()
  if (!refusal) return null
  const chart = refusal === 'paidChart' && 'chartId' in intent && findChart(intent.chartId)
  return (
    <>
      <Card style={styles.asked}>
        {chart && <AskedChart chart={chart} />}
        <View style={styles.row}>
          <Icon name="lock-closed" size={18} />
          <Text testID="paywall-reason" size={chart ? 'small' : 'body'} style={styles.grow}>
            {refusalWords(intent, refusal, words)}
          </Text>
        </View>
        {refusal === 'reportLimit' && (
          <Button
            label={toDelete > 1 ? words.t('plan.toManyReports', { number: toDelete }) : words.t('plan.toReports')}
            testID="paywall-reports"
            onPress={() => router.dismissTo('/reports')}
          />
        )}
      </Card>
      {intent.action === 'pin' && <PinSwap chartId={intent.chartId} onSwapped={onClose} />}
    </>
  )
}

function AskedCharts({ chartIds }: { chartIds: string[] }): ReactNode {
  const { t, language } = useWords()
  const labels = chartIds.flatMap((id) => findChart(id) ?? []).map((chart) => briefLabel(chart, language))
  return (
    <Card style={[styles.asked, styles.row]}>
      <Icon name="lock-closed" size={18} />
      <Text testID="paywall-reason" style={styles.grow}>
        {t('plan.severalCharts', { total: labels.length, charts: labels.join(' · ') })}
      </Text>
    </Card>
  )
}

function Comparison(): ReactNode {
  const { t } = useWords()
  return (
    <Card flush testID="plan-comparison">
      <View aria-hidden style={styles.feature}>
        <View style={styles.name} />
        <Text size="small" face="strong" tone="quiet" style={styles.value}>
          {t('plan.free')}
        </Text>
        <Text size="small" face="strong" tone="accent" style={[styles.value, styles.pro]}>
          {t('plan.pro')}
        </Text>
      </View>
      {FEATURES.map((feature) => {
        const [name, free, pro] = (['name', 'free', 'pro'] as const).map((column) =>
          t(`plan.features.${feature}.${column}`, offerFacts),
        )
        return (
          <View
            key={feature}
            accessible
            role="group"
            aria-label={`${name}: ${t('plan.free')} ${free}, ${t('plan.pro')} ${pro}`}
            style={[styles.feature, styles.ruled]}
          >
            <Text size="small" style={styles.name}>
              {name}
            </Text>
            <Text size="small" tone="quiet" style={styles.value}>
              {free}
            </Text>
            <Text size="small" face="strong" style={[styles.value, styles.pro]}>
              {pro}
            </Text>
          </View>
        )
      })}
    </Card>
  )
}

interface Props {
  intent?: Intent
  /** Every chart that was refused, where a set was asked for. */
  chartIds?: string[]
  onClose: () => void
  onUnlocked?: () => void
}

export function Paywall({ intent, chartIds = [], onClose, onUnlocked }: Props): ReactNode {
  const { t } = useWords()
  const status = usePlanStatus()
  const purchase = usePurchase(onUnlocked)
  const isPro = status === 'monthly' || status === 'lifetime'
  const { fontScale } = useWindowDimensions()
  // Where height is scarce, the links scroll with the rest.
  const isCramped = useIsShort() || fontScale > 1.3
  const links = (
    <View style={styles.links}>
      <Button
        kind="plain"
        label={t('plan.restore')}
        testID="paywall-restore"
        disabled={purchase.isBusy}
        onPress={purchase.restore}
      />
      <Button kind="plain" label={t('plan.terms')} testID="paywall-terms" onPress={() => router.push('/terms')} />
      <Button
        kind="plain"
        label={t('settings.privacy')}
        testID="paywall-privacy"
        onPress={() => router.push('/privacy')}
      />
    </View>
  )
  return (
    <View testID="paywall" style={styles.grow}>
      <View style={[styles.column, styles.header]}>
        <Text role="heading" size="display" face="strong" style={styles.grow}>
          {t(isPro ? 'plan.youHavePro' : 'plan.unlockPro')}
        </Text>
        <IconButton icon="close" label={t('common.close')} repeats={false} onPress={onClose} testID="paywall-close" />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        {isPro && (
          <Card style={[styles.asked, styles.row]}>
            <Icon name="checkmark-circle" />
            <Text testID="paywall-owned" style={styles.grow}>
              {t(`plan.owned.${status}`)}
            </Text>
          </Card>
        )}
        {chartIds.length > 1
          ? !isPro && <AskedCharts chartIds={chartIds} />
          : intent && <Asked intent={intent} onClose={onClose} />}
        <Comparison />
        <Text size="caption" tone="quiet" style={styles.centred}>
          {t('plan.proFamilies')}
        </Text>
        {isCramped && links}
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.column}>
          <ProductButtons status={status} purchase={purchase} />
          {!isCramped && links}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 560, alignSelf: 'center', paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  content: { gap: space.md, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  asked: { borderTopWidth: 2, borderTopColor: colors.accent },
  feature: { flexDirection: 'row' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  name: { flex: 1, paddingLeft: space.lg, paddingVertical: 10 },
  value: { width: '26%', paddingVertical: 10, textAlign: 'center' },
  pro: { backgroundColor: colors.raised },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  footer: { backgroundColor: colors.bar },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
})
