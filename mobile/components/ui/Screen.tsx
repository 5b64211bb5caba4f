// The frame of every screen: its title, safe edges, an optional footer, and the toast and question of the moment.
import { Stack, useIsFocused } from 'expo-router'
import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { colors, readingColumn, space } from '@/constants/theme'

import { QuestionDialog, ToastBar } from './feedback'

interface Props {
  title: string
  children: ReactNode
  /** Lays the children out as a padded, scrolling column of reading width. */
  scrolls?: boolean
  footer?: ReactNode
  /** The children draw the `ScreenToast` themselves, where it covers no control. */
  placesToast?: boolean
  testID?: string
}

export const ScreenToast = (): ReactNode => useIsFocused() && <ToastBar />

export function Screen({ title, children, scrolls, footer, placesToast, testID }: Props): ReactNode {
  // The router's tab bar keeps clear of the home bar itself. iOS's lies over the screen, as part of its inset.
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  return (
    <SafeAreaView
      edges={isAboveTabBar ? ['left', 'right'] : ['left', 'right', 'bottom']}
      testID={testID}
      style={styles.screen}
    >
      <Stack.Screen options={{ title }} />
      <View style={styles.body}>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.column}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {!placesToast && <ScreenToast />}
      </View>
      {footer}
      <QuestionDialog />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  body: { flex: 1 },
  column: {
    flexGrow: 1,
    ...readingColumn,
    padding: space.lg,
    gap: space.md,
  },
})
