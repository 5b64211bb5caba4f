// Why there is no chart to show, with Retry and, where it could help, the official page.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { isDisconnected, type FailureKind } from '@/lib/api/failure'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

interface Props {
  chart: ChartDef
  failure: FailureKind
  onRetry: () => void
  /** Another way out, offered first. */
  children?: ReactNode
}

/** Whether the source's own page could serve where we could not. */
export const mayBeOnOfficialPage = (failure: FailureKind): boolean => failure !== 'offline' && failure !== 'slow'

export function ChartFailure({ chart, failure, onRetry, children }: Props): ReactNode {
  const { t, language } = useWords()
  const disconnected = isDisconnected(failure)
  return (
    <Notice
      testID="chart-failure"
      icon={disconnected ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(disconnected ? 'charts.unavailableOffline' : 'charts.unavailable')}
      message={t(`charts.failure.${failure}`)}
    >
      {children}
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} testID="chart-retry" />
      {mayBeOnOfficialPage(failure) && (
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
