// Home. It paints from disk before any request, so offline every tile keeps its last picture and date.
import { router, Stack, useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { RefreshControl, StyleSheet } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EditBar } from '@/components/pins/EditBar'
import { PinGrid } from '@/components/pins/PinGrid'
import { SaveAll } from '@/components/pins/SaveAll'
import { StarterSets } from '@/components/pins/StarterSets'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Row } from '@/components/ui/Row'
import { Screen } from '@/components/ui/Screen'
import { colors, space } from '@/constants/theme'
import { useThumbnails } from '@/lib/charts/useThumbnails'
import { useWords } from '@/lib/i18n/language'
import { stopEditing } from '@/lib/pins/editing'
import { useReadablePins } from '@/lib/pins/readable'
import { usePinnedIds } from '@/lib/pins/store'
import { lightHaptic } from '@/lib/platform/haptics'

import { Banner } from './Banner'
import { HomeHeader } from './HomeHeader'
import { StatusBarVeil } from './StatusBarVeil'

const HEADERLESS = { headerShown: false }

export function HomeScreen(): ReactNode {
  const { t } = useWords()
  const { top } = useSafeAreaInsets()
  const scroller = useAnimatedRef<Animated.ScrollView>()
  const chartIds = usePinnedIds()
  const charts = useReadablePins()
  const isFocused = useIsFocused()
  const thumbnails = useThumbnails(charts, isFocused)
  const [isRefreshing, setRefreshing] = useState(false)
  const isEmpty = chartIds.length === 0

  // Edit mode ends on leaving Home, and with the last pin.
  useEffect(() => stopEditing, [isFocused, isEmpty])

  function refresh(): void {
    if (charts.length === 0) return
    lightHaptic()
    setRefreshing(true)
    void thumbnails.refresh().finally(() => setRefreshing(false))
  }

  const browse = (
    <Button
      kind={isEmpty ? 'primary' : 'secondary'}
      icon="albums-outline"
      label={t('pins.browse')}
      testID="browse-charts"
      onPress={() => router.navigate('/catalogue')}
    />
  )
  return (
    <Screen title={t('pins.home')} footer={<EditBar />}>
      <Stack.Screen options={HEADERLESS} />
      <Animated.ScrollView
        ref={scroller}
        testID="home-scroll"
        contentContainerStyle={[styles.content, { paddingTop: top + space.lg }]}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            progressViewOffset={top}
            tintColor={colors.accent}
          />
        }
      >
        <HomeHeader
          pinCount={chartIds.length}
          hasCharts={charts.length > 0}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
        />
        {isEmpty ? (
          <>
            <Card flush>
              <Notice icon="pin-outline" title={t('pins.empty')} testID="home-empty">
                {browse}
              </Notice>
            </Card>
            <StarterSets />
          </>
        ) : (
          <>
            {charts.length > 0 && <SaveAll charts={charts} />}
            <PinGrid chartIds={chartIds} thumbnails={thumbnails} scroller={scroller} />
            {thumbnails.failure && (
              <Banner icon="cloud-offline" message={t(`charts.failure.${thumbnails.failure}`)} testID="home-failure" />
            )}
            {browse}
          </>
        )}
        <Card flush>
          <Row
            icon="partly-sunny"
            title={t('pins.weather')}
            subtitle={t('pins.weatherHint')}
            testID="weather-card"
            onPress={() => router.push('/weather')}
          />
        </Card>
        <Banner icon="alert-circle" message={t('common.disclaimer.banner')} testID="disclaimer-banner" />
      </Animated.ScrollView>
      <StatusBarVeil height={top} />
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.md } })
