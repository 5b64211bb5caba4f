// The tiles, in the user's order. A long press lifts one to drag it.
import { findChart } from '@chart-viewer/core'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import type Animated from 'react-native-reanimated'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables'

import { space } from '@/constants/theme'
import { issueOf } from '@/lib/charts/useLatest'
import type { Thumbnails } from '@/lib/charts/useThumbnails'
import { placePin } from '@/lib/pins/actions'
import { selectPin } from '@/lib/pins/editing'
import { detailLineCount } from '@/lib/pins/wording'
import { lightHaptic } from '@/lib/platform/haptics'
import { useGradualCount } from '@/lib/shell/useGradualCount'

import { PinTile } from './PinTile'

const NARROWEST_TILE = 200
const HEIGHT_PER_ROW = 300
const TIME_FOR_PICTURES = 400

interface Props {
  chartIds: string[]
  thumbnails: Thumbnails
  scroller: AnimatedRef<Animated.ScrollView>
}

export function PinGrid({ chartIds, thumbnails: { latest, failureOf }, scroller }: Props): ReactNode {
  const { width, height, fontScale } = useWindowDimensions()
  const columns = Math.max(fontScale > 1.5 ? 1 : 2, Math.floor(width / (NARROWEST_TILE * Math.max(1, fontScale))))
  const [isDragging, setDragging] = useState(false)
  const screenful = columns * Math.ceil(height / HEIGHT_PER_ROW)
  // New tiles would put the others back where the drag found them.
  const count = useGradualCount({
    total: chartIds.length,
    screenful,
    isPaused: isDragging,
    headStart: TIME_FOR_PICTURES,
  })
  const drawnIds = useMemo(() => chartIds.slice(0, count), [chartIds, count])
  const detailLines = Math.max(...chartIds.map((id) => detailLineCount(findChart(id))))
  const renderItem = useCallback<SortableGridRenderItem<string>>(
    ({ item }) => (
      <PinTile chartId={item} latest={issueOf(latest[item])} failure={failureOf(item)} detailLines={detailLines} />
    ),
    [latest, failureOf, detailLines],
  )
  return (
    <Sortable.Grid
      data={drawnIds}
      renderItem={renderItem}
      columns={columns}
      rowGap={space.md}
      columnGap={space.md}
      scrollableRef={scroller}
      dragActivationDelay={350}
      activeItemScale={1.05}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onDragStart={({ key }) => {
        lightHaptic()
        selectPin(key)
        setDragging(true)
      }}
      onOrderChange={lightHaptic}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        setDragging(false)
        if (fromIndex !== toIndex) placePin(key, toIndex)
      }}
    />
  )
}
