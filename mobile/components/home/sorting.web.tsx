// Dragging takes a third of the app's code, so a browser first draws tiles that only open, and then the grid in their place.
import { useEffect, useRef, useState, type ComponentProps, type ReactNode, type RefObject } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { later } from '@/components/shell/later.web'
import { Pressable } from '@/components/ui/Pressable'
import { colors, radius } from '@/constants/theme'
import { TIME_FOR_CLICK } from '@/lib/pins/editing'
import type { GridLayout } from '@/lib/pins/gridLayout'
import { openChart } from '@/lib/shell/navigation'

import type { LateGrid } from './LateGrid.web'
import { TileFace, useTile } from './TileFace'

export const Scroller = ScrollView
export const useScrollerRef = (): RefObject<ScrollView | null> => useRef(null)

const TIME_FOR_PICTURES = 300

const useGrid = later(() => import('./LateGrid.web').then((module) => module.LateGrid))

function EarlyTile({ chartId, layout }: { chartId: string; layout: GridLayout }): ReactNode {
  const tile = useTile(chartId, layout.isCompact)
  return (
    <View style={{ width: `${100 / layout.columns}%`, padding: layout.gap / 2 }}>
      <Pressable
        role="button"
        aria-label={tile.spoken}
        testID={`early-tile-${chartId}`}
        onPress={() => openChart(chartId, { from: 'home' })}
        style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
      >
        <TileFace tile={tile} layout={layout} showsBadge />
      </Pressable>
    </View>
  )
}

export function PinGrid(props: ComponentProps<typeof LateGrid>): ReactNode {
  const { chartIds, layout, hasScrolled, isFocused } = props
  const [isGridDue, setGridDue] = useState(false)
  const [isTouched, setTouched] = useState(false)
  // A load that failed is tried again on coming back to Home.
  const { loaded: Grid } = useGrid(isFocused && isGridDue)
  useEffect(() => {
    const timer = setTimeout(() => setGridDue(true), TIME_FOR_PICTURES)
    return () => clearTimeout(timer)
  }, [])
  useEffect(() => {
    if (!isTouched) return
    const watching = new AbortController()
    const release = (): void => void setTimeout(() => setTouched(false), TIME_FOR_CLICK)
    for (const end of ['pointerup', 'pointercancel']) addEventListener(end, release, { signal: watching.signal })
    return () => watching.abort()
  }, [isTouched])

  // A tile that is replaced under a finger would lose its tap.
  if (Grid && !isTouched) return <Grid {...props} />
  const { columns, gap, screenful, tileHeight } = layout
  const minHeight = Math.ceil(chartIds.length / columns) * (tileHeight + gap)
  return (
    <View onPointerDown={() => setTouched(true)} style={[styles.rows, { margin: -gap / 2, minHeight }]}>
      {(hasScrolled ? chartIds : chartIds.slice(0, screenful)).map((chartId) => (
        <EarlyTile key={chartId} chartId={chartId} layout={layout} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  tile: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  pressed: { opacity: 0.7 },
})
