// The station, the day's forecast, and the figures.
import { formatClock, formatTime } from '@chart-viewer/core'
import type { Sky, Station, Summary } from '@chart-viewer/core/weather'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { DemoPill } from '@/components/ui/DemoPill'
import { Icon, type IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

import { FigureTile } from './FigureTile'

interface Props {
  summary: Summary
  station: Station
  /** From the user to the station. */
  km: number
  isLoading: boolean
  onReload: () => void
}

const SKY_ICONS: Record<Sky, IconName> = { clear: 'sunny', cloudy: 'cloudy', rain: 'rainy', snow: 'snow' }

export function WeatherSummary({ summary, station, km, isLoading, onReload }: Props): ReactNode {
  const { t, language } = useWords()
  const { temperatureC, condition, conditionJa, sky, windSpeedMs, windDirDeg, precipChance, precipPeriod } = summary
  const point = t('weather.compass').split(' ')[Math.round(windDirDeg / 22.5) % 16]
  const period = precipPeriod && `${formatClock(precipPeriod.from, 'JST')}–${formatClock(precipPeriod.to, 'JST')} JST`
  return (
    <>
      <Card testID="weather-summary">
        <View style={styles.line}>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} size="display" face="strong">
              {station.names[language]}
            </Text>
            <Text size="small">{t('weather.distance', { km: Math.max(1, Math.round(km)) })}</Text>
            <Text size="small" tone="quiet">
              {t('weather.readAt', { time: formatTime(summary.asOf, language) })}
            </Text>
          </View>
          <IconButton icon="refresh" label={t('weather.refresh')} disabled={isLoading} onPress={onReload} />
        </View>
        {summary.demo && <DemoPill />}
        <View style={styles.line}>
          <Icon name={sky ? SKY_ICONS[sky] : condition ? 'partly-sunny' : 'help-circle-outline'} size={36} />
          <View style={styles.words}>
            <Text size="caption" tone="quiet">
              {t('weather.today')}
            </Text>
            <Text size="title">{(language === 'ja' && conditionJa) || condition || t('weather.noForecast')}</Text>
          </View>
        </View>
      </Card>
      <View style={styles.tiles}>
        <FigureTile
          icon="thermometer"
          tone="accent"
          label={t('weather.temperature')}
          value={temperatureC.toFixed(1)}
          unit="°C"
        />
        <FigureTile
          icon="flag"
          tone="good"
          label={t('weather.wind')}
          value={windSpeedMs.toFixed(1)}
          unit="m/s"
          detail={windDirDeg === 0 ? t('weather.calm') : t('weather.from', { point })}
        />
        <FigureTile
          icon="umbrella"
          tone="text"
          label={t('weather.precipitation')}
          value={precipChance === undefined ? '–' : String(Math.round(precipChance * 100))}
          unit="%"
          detail={period}
        />
      </View>
      <Text size="caption" tone="quiet">
        {t('weather.credit')} {t('common.disclaimer.check')}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})
