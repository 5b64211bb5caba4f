// An export's progress, the charts that it lacks, or how it ended.
import { chartLabel } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ProgressEdge } from '@/components/ui/ProgressEdge'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { cachedWords } from '@/lib/charts/wording'
import type { Exporter } from '@/lib/export/exporter'
import { useWords } from '@/lib/i18n/language'

interface Props {
  exporter: Exporter
  /** The way on without the charts that are missing. */
  children?: ReactNode
}

export function ExportStatus({ exporter: { state, cancel }, children }: Props): ReactNode {
  const words = useWords()
  const { t, language } = words
  if (!state) return null

  if (state.step === 'missing') {
    return (
      <Account
        testID="export-missing"
        headline={t('exporting.missing')}
        isProblem
        details={state.missing.map(
          ({ chart, reason }) =>
            `${chartLabel(chart, language)}: ${t(reason === 'locked' ? 'exporting.locked' : `charts.failure.${reason}`)}`,
        )}
      >
        {children}
      </Account>
    )
  }

  if (state.step === 'ended') {
    const { outcome, fileCount, unchecked = [] } = state
    return (
      <Account
        testID="export-result"
        headline={t(`exporting.outcome.${outcome}`, { number: fileCount })}
        isProblem={outcome === 'failed' || outcome === 'canvasBlocked'}
        details={
          outcome === 'cancelled'
            ? []
            : unchecked.map(({ chart, image }) => `${chartLabel(chart, language)}: ${cachedWords(image.issue, words)}`)
        }
      />
    )
  }

  const { step, done, total } = state
  const progress = t(`exporting.${step}`, { done, total })
  return (
    <View testID="export-progress" style={[styles.panel, styles.progress]}>
      <View role="progressbar" aria-label={progress} aria-valuemax={total} aria-valuenow={done} style={styles.count}>
        <Text size="small">{progress}</Text>
      </View>
      <Button kind="plain" label={t('common.cancel')} testID="export-cancel" onPress={cancel} />
      <ProgressEdge part={done / total} />
    </View>
  )
}

interface AccountProps {
  headline: string
  details: string[]
  isProblem: boolean
  testID: string
  children?: ReactNode
}

function Account({ headline, details, isProblem, testID, children }: AccountProps): ReactNode {
  return (
    <View role="alert" testID={testID} style={styles.panel}>
      <Text size="small" face="strong" tone={isProblem ? 'warning' : 'text'}>
        {headline}
      </Text>
      {details.length > 0 && (
        <ScrollView tabIndex={0} style={styles.details}>
          {details.map((detail) => (
            <Text key={detail} size="caption" tone="quiet">
              {detail}
            </Text>
          ))}
        </ScrollView>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.card },
  progress: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  details: { maxHeight: 110 },
})
