// The viewer's view of one chart: where it opens, which panel it shows, and keeping it for a pin.
import {
  hasProportions,
  panelInView,
  placedPanels,
  type ChartDef,
  type PlacedPanel,
  type Size,
} from '@chart-viewer/core'
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { lastViews } from '@/lib/charts/views'
import { pinnedIds } from '@/lib/pins/store'

import { useHandedView, useZoom, viewOn, type Zoom } from './useZoom'
import { boxInView, isSameView, viewOfPanel } from './viewBoxes'
import { isWhole, WHOLE_VIEW, type Stage, type ZoomView } from './zoomMath'

/** How long a view must hold still, in ms, before it is acted on. */
const REST = 120

export interface ChartView {
  zoom: Zoom
  /** Null until the picture is on screen. */
  stage: Stage | null
  onStage: (stage: Stage) => void
  /** Where the zoom last came to rest. */
  resting: ZoomView
  panels: PlacedPanel[]
  /** The one panel in view, on a sheet of several. */
  panel: PlacedPanel | null
  show: (view: ZoomView) => void
}

const lastViewOf = (chartId: string, page: Size): ZoomView | undefined =>
  pinnedIds().includes(chartId) ? viewOn(page, lastViews.getState()[chartId]) : undefined

function keepView(chartId: string, page: Size, view: ZoomView): void {
  // A small stand-in picture that was only glanced at must not replace the view of the real sheet.
  const isNews = !isSameView(view, lastViewOf(chartId, page) ?? WHOLE_VIEW)
  if (isNews && pinnedIds().includes(chartId))
    void lastViews.save({ ...lastViews.getState(), [chartId]: { page, view } })
}

function useOnRest(zoom: Zoom, onRest: (view: ZoomView) => void): void {
  const [moves] = useState(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const stop = (): void => clearTimeout(timer)
    const note = (): void => {
      stop()
      timer = setTimeout(() => onRest(zoom.get()), REST)
    }
    return { note, stop }
  })
  const { note, stop } = moves
  useAnimatedReaction(
    () => zoom.get(),
    (_, before) => {
      if (before) scheduleOnRN(note)
    },
    [zoom, note],
  )
  useEffect(() => stop, [stop])
}

/** It opens on the panel asked for, else on a view handed to it, else where a pin was left, else whole. */
export function useChartView(chart: ChartDef, picture: Size | undefined, askedPanel: number | undefined): ChartView {
  const handed = useHandedView()
  const firstOn = (page: Size): ZoomView => viewOn(page, handed) ?? lastViewOf(chart.id, page) ?? WHOLE_VIEW
  const [resting, setResting] = useState(() => (picture ? firstOn(picture) : WHOLE_VIEW))
  const zoom = useZoom(resting)
  const [stage, onStage] = useState<Stage | null>(null)
  useOnRest(zoom, setResting)
  const show = useCallback(
    (view: ZoomView) => {
      zoom.set(view)
      setResting(view)
    },
    [zoom],
  )

  const placed = useRef<{ stage: Stage; askedPanel: number | undefined }>(null)
  const place = useEffectEvent((next: Stage) => {
    const before = placed.current
    placed.current = { stage: next, askedPanel }
    const panels = placedPanels(chart, next.fitted)
    const isNewPage = !before || !hasProportions(next.fitted, before.stage.fitted)
    const asked = isNewPage || askedPanel !== before.askedPanel ? panels[askedPanel ?? -1] : undefined
    if (asked && panels.length > 1) return show(viewOfPanel(asked, next))
    if (isNewPage) return show(firstOn(next.fitted))
    // A panel that filled the pane fills it again once the device has been turned.
    const filling = panels.find((panel) => isSameView(viewOfPanel(panel, before.stage), zoom.get()))
    if (filling && !isWhole(zoom.get())) show(viewOfPanel(filling, next))
  })
  useLayoutEffect(() => void (stage && place(stage)), [stage, askedPanel])

  const keep = useEffectEvent((view: ZoomView) => stage && keepView(chart.id, stage.fitted, view))
  useEffect(() => void keep(resting), [resting])
  // A step to the next pin can come before the view has rested.
  useEffect(() => () => void keep(zoom.get()), [zoom])

  const panels = stage ? placedPanels(chart, stage.fitted) : []
  const isInPart = stage !== null && panels.length > 1 && !isWhole(resting)
  const panel = isInPart ? panelInView(chart, stage.fitted, boxInView(resting, stage)) : null
  return { zoom, stage, onStage, resting, panels, panel, show }
}
