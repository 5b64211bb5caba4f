// A set's tiles, in the user's order. A long press lifts one to drag it, and the list follows one that is moved.
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type Animated from 'react-native-reanimated'
import { Extrapolation, type AnimatedRef } from 'react-native-reanimated'
import Sortable, { type DragMoveParams } from 'react-native-sortables'

import { noteTilesInView } from '@/lib/offline/saving'
import { movePinTo } from '@/lib/pins/actions'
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
    speeds: [upward, downward],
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
  keys: string[]
  layout: GridLayout
  scroller: AnimatedRef<Animated.ScrollView>
  hasScrolled: boolean
  /** Scrolls to a span, measured from the grid's top. */
  reveal: (top: number, bottom: number) => void
}

export function PinGrid({ keys, layout, scroller, hasScrolled, reveal }: Props): ReactNode {
  const { columns, gap, screenful, tileHeight } = layout
  const isDragging = useEditing((state) => state.liftedKey !== null)
  const isEditing = useEditing((state) => state.isEditing)
  const edges = useEdgeScrolling()
  useEffect(() => noteTilesInView(screenful), [screenful])
  const total = keys.length
  const count = useGradualCount({
    total,
    screenful,
    step: columns,
    // New tiles would put the others back where the drag found them.
    isPaused: isDragging,
    headStart: hasScrolled || isEditing ? 0 : TIME_FOR_PICTURES,
  })
  const drawnKeys = keys.slice(0, count)
  const rowsToCome = Math.ceil(total / columns) - Math.ceil(drawnKeys.length / columns)

  const [heights] = useState(() => new Map<string, number>())
  const before = useRef(keys)
  useEffect(() => {
    const earlier = before.current
    before.current = keys
    const { selectedKeys } = editing.getState()
    const shifted = keys.flatMap((key, index) => (selectedKeys.includes(key) && earlier[index] !== key ? index : []))
    if (shifted[0] === undefined || earlier.length !== keys.length) return
    const known = keys.map((key) => heights.get(key) ?? tileHeight)
    reveal(...rowSpan(known, shifted[0], layout))
  }, [keys, heights, layout, reveal, tileHeight])

  return (
    <View style={{ paddingBottom: rowsToCome * (tileHeight + gap) }}>
      <Sortable.Grid
        data={drawnKeys}
        renderItem={({ item }) => <PinTile pinKey={item} layout={layout} heights={heights} />}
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
          if (fromIndex !== toIndex) movePinTo(key, toIndex)
        }}
      />
    </View>
  )
}
