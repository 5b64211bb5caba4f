// Why there is no summary, and what to do about it.
import { useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { isDisconnected, type FailureKind } from '@/lib/api/failure'
import { useWords } from '@/lib/i18n/language'
import { openSystemSettings } from '@/lib/platform/host'
import type { LocalWeather } from '@/lib/weather/useLocalWeather'

interface Props {
  weather: Exclude<LocalWeather, { kind: 'summary' }>
  onRetry: () => void
}

const causeOf = (kind: FailureKind): 'offline' | 'server' | 'source' =>
  isDisconnected(kind) ? 'offline' : kind === 'server' ? 'server' : 'source'

export function WeatherNotice({ weather, onRetry }: Props): ReactNode {
  const { t } = useWords()
  const [showsSteps, setShowsSteps] = useState(false)
  const retry = <Button icon="refresh" label={t('common.retry')} testID="weather-retry" onPress={onRetry} />

  if (weather.kind === 'outsideJapan') {
    return (
      <Notice icon="earth" title={t('weather.outside.title')} message={t('weather.outside.message')}>
        {retry}
      </Notice>
    )
  }
  if (weather.kind !== 'denied') {
    const message = t(`weather.cause.${weather.kind === 'failed' ? causeOf(weather.cause) : 'noPosition'}`)
    return (
      <Notice icon="cloud-offline-outline" title={t('weather.unavailable')} message={message}>
        {retry}
      </Notice>
    )
  }
  const showSteps = (): void => setShowsSteps(true)
  return (
    <Notice icon="location-outline" title={t('weather.denied.title')} message={t('weather.denied.message')}>
      <Button
        kind="primary"
        label={t('weather.denied.settings')}
        testID="weather-settings"
        onPress={() => (openSystemSettings ? void openSystemSettings().catch(showSteps) : showSteps())}
      />
      {retry}
      {showsSteps && (
        <Dialog title={t('weather.denied.stepsTitle')} onClose={() => setShowsSteps(false)}>
          <Text>{t('weather.denied.steps')}</Text>
        </Dialog>
      )}
    </Notice>
  )
}
