// "Save all for offline", with its progress and its result.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { colors } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { isSaving, saveAll, saveProgress } from '@/lib/pins/saveAll'
import { useSavedCount } from '@/lib/pins/useSavedCount'

export function SaveAll({ charts }: { charts: ChartDef[] }): ReactNode {
  const { t, language } = useWords()
  const progress = useStore(saveProgress)
  const savedNow = useSavedCount(charts)
  const save = (): void => void saveAll(charts)

  if (progress && isSaving(progress)) {
    const done = progress.saved + progress.failedIds.length
    return (
      <Card flush role="progressbar" aria-label={t('pins.saveAll')} aria-valuemax={progress.total} aria-valuenow={done}>
        <Row icon="download" title={t('pins.saveAll')} subtitle={t('pins.saving', { done, total: progress.total })} />
        <View style={[styles.bar, { width: `${(100 * done) / progress.total}%` }]} />
      </Card>
    )
  }
  const failed = charts.filter(({ id }) => progress?.failedIds.includes(id))
  return (
    <Card flush aria-live="polite">
      {progress && failed.length > 0 ? (
        <Row
          icon="warning"
          tone="warning"
          testID="save-result"
          title={t('pins.savedSome', {
            saved: progress.saved,
            total: progress.total,
            failed: failed.map((chart) => chart.code ?? chart.shortNames[language]).join(', '),
          })}
          trailing={<Button label={t('common.retry')} testID="save-retry" onPress={save} />}
        />
      ) : (
        <Row
          icon="download"
          testID="save-all"
          title={t('pins.saveAll')}
          subtitle={t('pins.savedCount', { saved: savedNow, total: charts.length })}
          trailing={savedNow === charts.length && <Icon name="checkmark-circle" tone="good" />}
          onPress={save}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, height: 3, backgroundColor: colors.accent },
})
