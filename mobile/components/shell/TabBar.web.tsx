// The tabs in a browser, whose root draws the bar.
import { useIsFocused } from 'expo-router'
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import { useLayoutEffect, type ReactNode } from 'react'
import { View } from 'react-native'

import { TAB_BAR_HEIGHT } from '@/constants/theme'
import { frontTab } from '@/lib/shell/frontTab'

import { TABS } from './tabs'

/** The bar's room is kept here, so that a screen that covers the tabs has its whole height from its first frame. */
function RoomForBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const isFocused = useIsFocused()
  useLayoutEffect(() => {
    const front = state.routes[state.index]!
    function press(name: string): void {
      const { key, params } = state.routes.find((route) => route.name === name)!
      // On hearing this, the stack of the tab in front returns to its first screen.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
      if (key !== front.key) navigation.navigate(name, params)
    }
    frontTab.setState({ route: isFocused ? front.name : null, press })
    return () => frontTab.setState({ route: null }, true)
  }, [isFocused, state, navigation])
  return <View style={{ height: TAB_BAR_HEIGHT + insets.bottom }} />
}

export function TabBar(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RoomForBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  )
}
