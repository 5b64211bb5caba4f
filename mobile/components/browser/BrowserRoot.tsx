// A browser's root. Starting the router takes as long as drawing Home, so Home and the tab bar stand outside it and come first.
import { ExpoRoot } from 'expo-router'
import { ctx as routes } from 'expo-router/_ctx'
import { memo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { Home } from '@/components/home/Home'
import { AppFrame } from '@/components/shell/AppFrame'
import { TABS } from '@/components/shell/tabs'
import { useHasPainted } from '@/lib/shell/afterPaint'
import { frontTab } from '@/lib/shell/frontTab'

import { FaultBoundary } from './FaultBoundary'
import { TabStrip } from './TabStrip'

const HOME = TABS[0].route
const OPENS_ON_HOME = location.pathname === '/'
/** Without these, nothing is drawn until the insets have been measured. */
const NO_INSETS = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } }

// It must never render twice: the router would read its routes anew, and rebuild every screen.
const Router = memo(function Router(): ReactNode {
  return <ExpoRoot context={routes} />
})

function LateRouter(): ReactNode {
  const isDue = useHasPainted() || !OPENS_ON_HOME
  return isDue && <Router />
}

function Screens(): ReactNode {
  const front = useStore(frontTab, ({ route = OPENS_ON_HOME ? HOME : null }) => route)
  const isHome = front === HOME
  const [hasHome, setHasHome] = useState(isHome)
  if (isHome && !hasHome) setHasHome(true)
  return (
    <>
      <LateRouter />
      <View style={styles.over}>
        {hasHome && (
          <View style={[styles.fill, !isHome && styles.hidden]}>
            <FaultBoundary where="/">
              <Home isFocused={isHome} isAboveTabBar />
            </FaultBoundary>
          </View>
        )}
        {front && <TabStrip front={front} />}
      </View>
    </>
  )
}

export function BrowserRoot(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={NO_INSETS}>
      <FaultBoundary where="app">
        <AppFrame>
          <Screens />
        </AppFrame>
      </FaultBoundary>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  over: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
})
