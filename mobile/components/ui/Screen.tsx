// The frame of every screen: its title, safe edges, an optional footer, and the toast and question of the moment.
import { Stack, useIsFocused } from 'expo-router'
import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use, useMemo, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { colors, readingColumn, space } from '@/constants/theme'

import { QuestionDialog, ToastBar } from './feedback'

interface Props {
  children: ReactNode
  /** Lays the children out as a padded, scrolling column of reading width. */
  scrolls?: boolean
  footer?: ReactNode
  testID?: string
}

/** What the router knows of a screen. */
export interface Place {
  isFocused: boolean
  isAboveTabBar: boolean
}

/** Our own tab bar keeps clear of the home bar itself. iOS's lies over the screen, as part of its inset. */
export const usePlace = (): Place => ({
  isFocused: useIsFocused(),
  isAboveTabBar: use(BottomTabBarHeightContext) !== undefined,
})

export function Screen({ title, ...props }: Props & { title: string }): ReactNode {
  const place = usePlace()
  // New options would redraw the whole stack.
  const options = useMemo(() => ({ title }), [title])
  return (
    <>
      <Stack.Screen options={options} />
      <ScreenBody {...props} {...place} />
    </>
  )
}

/** The part that needs no router. */
export function ScreenBody({ children, scrolls, footer, testID, isFocused, isAboveTabBar }: Props & Place): ReactNode {
  return (
    <SafeAreaView
      edges={isAboveTabBar ? ['left', 'right'] : ['left', 'right', 'bottom']}
      testID={testID}
      style={styles.screen}
    >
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
        {isFocused && <ToastBar />}
      </View>
      {footer}
      {isFocused && <QuestionDialog />}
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
