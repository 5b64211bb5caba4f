// What follows Home's tiles, or stands in their place.
import { findChart } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChartDiagram } from '@/components/guide/ChartDiagram'
import { StarterList } from '@/components/sets/StarterList'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { colors, readingColumn, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { takeOffers } from '@/lib/pins/offers'
import { fixedStarter, STARTERS, type Starter } from '@/lib/pins/starterSets'
import { shownSet, usePinnedIds } from '@/lib/pins/store'
import { useIsPro } from '@/lib/plan/entitlement'

const OTHER_STARTERS = STARTERS.filter((starter) => starter !== 'today')

function TodayCard(): ReactNode {
  const words = useWords()
  const { t } = words
  const chart = findChart('spas')
  return (
    <Card style={styles.today}>
      <View style={styles.row}>
        {chart && <ChartDiagram chart={chart} size={104} />}
        <View style={styles.words}>
          <Text role="heading" size="title" face="strong">
            {t('pins.starter.today')}
          </Text>
          <Text size="small" tone="quiet">
            {t('pins.starter.about.today')}
          </Text>
        </View>
      </View>
      <Button
        kind="primary"
        label={t('sets.showToday')}
        testID="start-today"
        onPress={() => takeOffers([fixedStarter('today', words)], shownSet().id)}
      />
    </Card>
  )
}

export function HomeCards({
  isEmpty,
  onStarter,
}: {
  isEmpty: boolean
  onStarter: (starter: Starter) => void
}): ReactNode {
  const { t } = useWords()
  const isPro = useIsPro()
  const hasPins = usePinnedIds().length > 0
  const browse = (
    <Button
      icon="albums-outline"
      label={t('pins.browse')}
      testID="browse-charts"
      onPress={() => router.navigate('/catalogue')}
    />
  )
  return (
    <View style={[styles.cards, isEmpty ? readingColumn : styles.afterTiles]}>
      {isEmpty && <TodayCard />}
      {isEmpty ? (
        <Card testID="home-empty" style={styles.cards}>
          <Text size="small" tone="quiet" style={styles.centred}>
            {t(hasPins ? 'pins.sets.empty' : isPro ? 'sets.emptyWithPro' : 'pins.empty')}
          </Text>
          {browse}
        </Card>
      ) : (
        browse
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
      {isEmpty && <StarterList heading={t('pins.starter.heading')} starters={OTHER_STARTERS} onOpen={onStarter} />}
      <Card testID="disclaimer-banner" style={styles.banner}>
        <Icon name="alert-circle" size={18} tone="warning" />
        <Text size="caption" tone="quiet" style={styles.words}>
          {t('common.disclaimer.banner')}
        </Text>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  afterTiles: { marginTop: space.md },
  today: { gap: space.md, borderTopWidth: 2, borderTopColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
  centred: { textAlign: 'center' },
})
