// One row of choices that scrolls sideways, and keeps the chosen one in the middle.
import { useCallback, useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { space } from '@/constants/theme'

interface Props<T> {
  label: string
  items: T[]
  chosenId: string
  gap?: number
  testID: string
  children: (item: T, index: number) => ReactNode
}

export function Strip<T extends { id: string }>(props: Props<T>): ReactNode {
  const { label, items, chosenId, gap = space.sm, testID, children } = props
  const scroller = useRef<ScrollView>(null)
  // Widths, not places: a browser reports a view that changes size, but not one that only moves.
  const widths = useRef({ strip: 0, items: new Map<string, number>() })

  const centre = useCallback(
    (animated: boolean): void => {
      const { strip, items: known } = widths.current
      const before = items.slice(
        0,
        Math.max(
          0,
          items.findIndex(({ id }) => id === chosenId),
        ),
      )
      const start = before.reduce((sum, { id }) => sum + (known.get(id) ?? 0) + gap, 0)
      const x = start + ((known.get(chosenId) ?? 0) - strip) / 2
      if (strip > 0) scroller.current?.scrollTo({ x: Math.max(0, x), animated })
    },
    [items, chosenId, gap],
  )
  useEffect(() => centre(true), [centre])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      testID={testID}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={{ gap }}
      // A phone clamps a scroll to the content that it has laid out so far.
      onContentSizeChange={() => centre(false)}
      onLayout={({ nativeEvent }) => {
        widths.current.strip = nativeEvent.layout.width
        centre(false)
      }}
    >
      {items.map((item, index) => (
        <View
          key={item.id}
          onLayout={({ nativeEvent }) => {
            widths.current.items.set(item.id, nativeEvent.layout.width)
            centre(false)
          }}
        >
          {children(item, index)}
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 1 } })
