// A set's tiles, in the user's order. A long press lifts one to drag it, and the list follows one that is moved.
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type Animated from 'react-native-reanimated'
import { Extrapolation, type AnimatedRef } from 'react-native-reanimated'
import Sortable, { type DragMoveParams, type SortableGridRenderItem } from 'react-native-sortables'

import { noteTilesInView } from '@/lib/offline/saving'
import { placePin } from '@/lib/pins/actions'
import { dropPin, editing, liftPin, useEditing } from '@/lib/pins/editing'
import { rowSpan, type GridLayout } from '@/lib/pins/gridLayout'
import { lightHaptic } from '@/lib/platform/haptics'
import { useGradualCount } from '@/lib/shell/useGradualCount'

import { PinTile, TREMBLE } from './PinTile'

const LIFT_AFTER = 350
const TIME_FOR_PICTURES = 1000
/** A finger goes this far towards an edge before that edge scrolls, so one that only rests near it never does. */
const INTENT = 28
const SCROLL_SPEED = 700

function useEdgeScrolling(): { speeds: [number, number]; follow: (move: DragMoveParams) => void; rest: () => void } {
  const [upward, setUpward] = useState(0)
  const [downward, setDownward] = useState(0)
  const reach = useRef({ top: Infinity, bottom: -Infinity })
  return {
    speeds: useMemo(() => [upward, downward], [upward, downward]),
    follow({ touchData: { absoluteY: y } }) {
      const { top, bottom } = reach.current
      reach.current = { top: Math.min(top, y), bottom: Math.max(bottom, y) }
      if (bottom - y > INTENT) setUpward(SCROLL_SPEED)
      if (y - top > INTENT) setDownward(SCROLL_SPEED)
    },
    rest() {
      reach.current = { top: Infinity, bottom: -Infinity }
      setUpward(0)
      setDownward(0)
    },
  }
}

interface Props {
  chartIds: string[]
  layout: GridLayout
  scroller: AnimatedRef<Animated.ScrollView>
  hasScrolled: boolean
  /** Scrolls to a span, measured from the grid's top. */
  reveal: (top: number, bottom: number) => void
}

export function PinGrid({ chartIds, layout, scroller, hasScrolled, reveal }: Props): ReactNode {
  const { columns, gap, screenful, tileHeight } = layout
  const isDragging = useEditing((state) => state.liftedId !== null)
  const isEditing = useEditing((state) => state.isEditing)
  const edges = useEdgeScrolling()
  useEffect(() => noteTilesInView(screenful), [screenful])
  const total = chartIds.length
  const count = useGradualCount({
    total,
    screenful,
    // New tiles would put the others back where the drag found them.
    isPaused: isDragging,
    headStart: hasScrolled || isEditing ? 0 : TIME_FOR_PICTURES,
  })
  const drawnIds = useMemo(() => chartIds.slice(0, count), [chartIds, count])
  const rowsToCome = Math.ceil(total / columns) - Math.ceil(drawnIds.length / columns)

  const [heights] = useState(() => new Map<string, number>())
  const before = useRef(chartIds)
  useEffect(() => {
    const earlier = before.current
    before.current = chartIds
    const { selectedIds } = editing.getState()
    const shifted = chartIds.flatMap((id, index) => (selectedIds.includes(id) && earlier[index] !== id ? index : []))
    if (shifted[0] === undefined || earlier.length !== chartIds.length) return
    const known = chartIds.map((id) => heights.get(id) ?? tileHeight)
    reveal(...rowSpan(known, shifted[0], layout))
  }, [chartIds, heights, layout, reveal, tileHeight])

  const renderItem = useCallback<SortableGridRenderItem<string>>(
    ({ item }) => <PinTile chartId={item} layout={layout} heights={heights} />,
    [layout, heights],
  )
  return (
    <View style={{ paddingBottom: rowsToCome * (tileHeight + gap) }}>
      <Sortable.Grid
        data={drawnIds}
        renderItem={renderItem}
        columns={columns}
        rowGap={gap}
        columnGap={gap}
        scrollableRef={scroller}
        autoScrollMaxVelocity={edges.speeds}
        autoScrollExtrapolation={Extrapolation.CLAMP}
        dragActivationDelay={LIFT_AFTER}
        dragActivationFailOffset={TREMBLE}
        activeItemScale={1.05}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemsLayoutTransitionMode="reorder"
        itemEntering={null}
        itemExiting={null}
        onDragStart={({ key }) => {
          lightHaptic()
          edges.rest()
          liftPin(key)
        }}
        onDragMove={edges.follow}
        onOrderChange={lightHaptic}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          dropPin()
          edges.rest()
          if (fromIndex !== toIndex) placePin(key, toIndex)
        }}
      />
    </View>
  )
}
