// Why there is no chart to show, with Retry and, where it could help, the official page.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { isDisconnected, type FailureKind } from '@/lib/api/failure'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/openPage'

interface Props {
  chart: ChartDef
  failure: FailureKind
  onRetry: () => void
}

export function ChartFailure({ chart, failure, onRetry }: Props): ReactNode {
  const { t, language } = useWords()
  const disconnected = isDisconnected(failure)
  return (
    <Notice
      testID="chart-failure"
      icon={disconnected ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(disconnected ? 'charts.unavailableOffline' : 'charts.unavailable')}
      message={t(`charts.failure.${failure}`)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} testID="chart-retry" />
      {failure !== 'offline' && (
        <Button
          kind="plain"
          label={t('charts.officialPage')}
          icon="open-outline"
          onPress={() => openPage(chart.pages[language])}
        />
      )}
    </Notice>
  )
}
