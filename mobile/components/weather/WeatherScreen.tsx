// The weather at the nearest station. Offline it says "Weather unavailable", with Retry: a summary is never stored.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/ui/Screen'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { radius, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { useLocalWeather } from '@/lib/weather/useLocalWeather'

import { WeatherNotice } from './WeatherNotice'
import { WeatherSummary } from './WeatherSummary'

export function WeatherScreen(): ReactNode {
  const { t } = useWords()
  const { weather, isLoading, reload } = useLocalWeather()
  return (
    <Screen title={t('pins.weather')} scrolls>
      {!weather ? (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
          <Skeleton style={styles.block} />
          <Skeleton style={styles.block} />
        </View>
      ) : weather.kind === 'summary' ? (
        <WeatherSummary {...weather} isLoading={isLoading} onReload={reload} />
      ) : (
        <WeatherNotice weather={weather} onRetry={reload} />
      )}
      <Text size="caption" tone="quiet">
        {t('weather.privacy')}
      </Text>
    </Screen>
  )
}

const styles = StyleSheet.create({ loading: { gap: space.md }, block: { height: 136, borderRadius: radius.card } })
