// Home. It paints from disk before any request, so offline every tile keeps its last picture and date.
import { clamp } from '@chart-viewer/core'
import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import { Stack, useIsFocused } from 'expo-router'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { SetTabs } from '@/components/pins/SetTabs'
import { SetsDialog } from '@/components/sets/SetsDialog'
import { Screen } from '@/components/ui/Screen'
import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { refreshPins, refreshPinsIfStale } from '@/lib/offline/saving'
import { stopEditing, useEditing } from '@/lib/pins/editing'
import { gridLayout, MARGIN, type GridLayout } from '@/lib/pins/gridLayout'
import { keysIn } from '@/lib/pins/sets'
import type { Starter } from '@/lib/pins/starterSets'
import { homeView, showSet, useSets, useShownSet } from '@/lib/pins/store'
import { lightHaptic } from '@/lib/platform/haptics'
import { onBackButton } from '@/lib/platform/host'
import { useIsTablet } from '@/lib/platform/window'

import { EditBar } from './EditBar'
import { HomeCards } from './HomeCards'
import { HomeHeader } from './HomeHeader'
import { PinGrid } from './PinGrid'
import { PlaceAndTime } from './PlaceAndTime'
import { PlanNotice } from './PlanNotice'

function useGridLayout(): GridLayout {
  const window = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const width = window.width - insets.left - insets.right
  const height = window.height - insets.top - insets.bottom
  const fontScale = Math.min(window.fontScale, 2)
  const hasTabs = useSets().length > 1
  const isCompact = useStore(homeView, (view) => view.isCompact)
  return gridLayout({ width, height, fontScale, hasTabs, isCompact })
}

export function HomeScreen(): ReactNode {
  const isFocused = useIsFocused()
  const { t } = useWords()
  const { top } = useSafeAreaInsets()
  const set = useShownSet()
  const keys = keysIn(set)
  const isEmpty = keys.length === 0
  const layout = useGridLayout()
  const isWide = useIsTablet()
  const [isRefreshing, setRefreshing] = useState(false)
  const [dialog, setDialog] = useState<{ opensOn?: Starter }>()

  const scroller = useAnimatedRef<Animated.ScrollView>()
  const scrolled = useRef({ offset: 0, height: 0, headHeight: 0 })
  const [hasScrolled, setScrolled] = useState(false)
  function reveal(from: number, to: number): void {
    const { offset, height, headHeight } = scrolled.current
    const highest = headHeight + from - top - MARGIN
    const y = clamp(offset, headHeight + to + MARGIN - height, highest)
    if (y !== offset) scroller.current?.scrollTo({ y: from === 0 && y < offset ? 0 : y })
  }

  // Edit mode ends on Android's Back, on leaving Home, and with a set's last pin.
  const isEditing = useEditing((state) => state.isEditing)
  useEffect(() => (isEditing ? onBackButton(stopEditing) : undefined), [isEditing])
  useEffect(() => stopEditing, [isFocused, isEmpty])
  useEffect(() => {
    if (isFocused) refreshPinsIfStale()
  }, [isFocused])

  function refresh(): void {
    lightHaptic()
    setRefreshing(true)
    void refreshPins().finally(() => setRefreshing(false))
  }

  return (
    <Screen title={t('pins.home')} footer={<EditBar />}>
      <Stack.Screen options={{ headerShown: false }} />
      <Animated.ScrollView
        ref={scroller}
        testID="home-scroll"
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrolled.current.offset = nativeEvent.contentOffset.y
          setScrolled(true)
        }}
        onLayout={({ nativeEvent }) => (scrolled.current.height = nativeEvent.layout.height)}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            progressViewOffset={top}
            tintColor={colors.accent}
          />
        }
      >
        <View
          style={[styles.head, { paddingTop: top + space.xs }]}
          onLayout={({ nativeEvent }) => (scrolled.current.headHeight = nativeEvent.layout.height)}
        >
          <HomeHeader isRefreshing={isRefreshing} onRefresh={refresh} onArrange={() => setDialog({})} />
          <PlanNotice />
          <View style={isWide && styles.beside}>
            <SetTabs chosenId={set.id} onChoose={showSet} />
            <View style={isWide && styles.line}>
              <PlaceAndTime set={set} />
            </View>
          </View>
        </View>
        {!isEmpty && (
          <PinGrid
            key={set.id}
            keys={keys}
            layout={layout}
            scroller={scroller}
            hasScrolled={hasScrolled}
            reveal={reveal}
          />
        )}
        <HomeCards isEmpty={isEmpty} onStarter={(opensOn) => setDialog({ opensOn })} />
      </Animated.ScrollView>
      {top > 0 && (
        <View style={styles.veil}>
          <BlurView tint="dark" intensity={80} style={{ height: top }} />
          <LinearGradient colors={[colors.screenVeil, colors.clear]} style={styles.fade} />
        </View>
      )}
      {dialog && <SetsDialog opensOn={dialog.opensOn} onClose={() => setDialog(undefined)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: space.lg },
  head: { gap: 2, paddingBottom: space.xs },
  beside: { flexDirection: 'row', gap: space.xl },
  line: { flexGrow: 1, flexShrink: 0, flexBasis: '55%' },
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fade: { height: space.sm },
})
