// The viewer's view of one chart: where it opens, which panel it shows, what it passes on, and keeping it for a pin.
import {
  chartOfPin,
  framedPanels,
  hasProportions,
  isOffMap,
  panelInView,
  placedPanels,
  type Area,
  type ChartDef,
  type IssuePicture,
  type Level,
  type Panel,
  type PlacedPanel,
  type SetPlace,
  type Size,
} from '@chart-viewer/core'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'

import { pinnedIds } from '@/lib/pins/store'
import { lastViews, tileViews } from '@/lib/pins/views'

import type { CarriedView } from './carriedView'
import { firstView } from './firstView'
import { useOnRest } from './useOnRest'
import { useZoom, viewOn, type Zoom } from './useZoom'
import { areaInView } from './viewAreas'
import { boxInView, isSameView, panelUnder, viewMovedTo, viewOfPanel } from './viewBoxes'
import { held, isWhole, WHOLE_VIEW, type Stage, type ZoomView } from './zoomMath'

/** What the link to the viewer asks for. */
export interface ViewRequest extends CarriedView {
  /** An index in `chart.panels`. */
  panel?: number
  /** The level of the grid's cell that was tapped or stepped to. */
  level?: Level
  /** The pin on Home that was tapped or stepped to. */
  pinKey?: string
  /** That pin's set's. Such a set keeps no view for each pin. */
  place?: SetPlace
}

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
  /** The part of the Earth in view, on a map that is zoomed into. */
  area: Area | undefined
  /** It is a map that does not reach the area asked for. */
  missesArea: boolean
  show: (view: ZoomView) => void
  /** Keeps the area that is zoomed into. The panel that is already in view is shown in full. */
  showPanel: (panel: PlacedPanel) => void
  /** What the next chart should open on, and the panel that it comes from. */
  carry: () => CarriedView & { panel: Panel | undefined }
}

function keepView(key: string, page: Size, view: ZoomView): void {
  // A small stand-in picture that was only glanced at must not replace the view of the real sheet.
  const isNews = !isSameView(view, viewOn(page, lastViews.getState()[key]) ?? WHOLE_VIEW)
  if (isNews && pinnedIds().includes(chartOfPin(key)))
    void lastViews.save({ ...lastViews.getState(), [key]: { page, view } })
}

export function useChartView(chart: ChartDef, picture: IssuePicture | undefined, request: ViewRequest): ChartView {
  const { pinKey, place: setPlace } = request
  const key = pinKey ?? chart.id
  const askedArea = request.area ?? setPlace
  const [resting, setResting] = useState(WHOLE_VIEW)
  const zoom = useZoom()
  const [stage, onStage] = useState<Stage | null>(null)
  const panels = picture ? placedPanels(chart, picture) : []
  const maps = picture ? framedPanels(chart, picture) : []
  useOnRest(zoom, setResting)
  function show(view: ZoomView): void {
    zoom.set(view)
    setResting(view)
  }

  const placed = useRef<{ stage: Stage; askedPanel: number | undefined; first: ZoomView }>(null)
  const placeView = useEffectEvent((next: Stage, page: IssuePicture) => {
    const before = placed.current
    if (!before || !hasProportions(next.fitted, before.stage.fitted)) {
      const left = !setPlace && pinnedIds().includes(chart.id) ? lastViews.getState()[key] : undefined
      const tile = pinKey ? { key, pick: tileViews.getState()[key] } : undefined
      const first = firstView(chart, page, next, { ...request, area: askedArea, left, tile })
      placed.current = { stage: next, askedPanel: request.panel, first }
      return show(first)
    }
    placed.current = { ...before, stage: next, askedPanel: request.panel }
    const asked = panels.find(({ id }) => id === chart.panels[request.panel ?? -1]?.id)
    if (asked && request.panel !== before.askedPanel) return show(viewMovedTo(asked, zoom.get(), panels, next))
    // A panel that filled the pane fills it again once the device has been turned.
    const filling = panels.find((panel) => isSameView(viewOfPanel(panel, before.stage), zoom.get()))
    if (filling && !isWhole(zoom.get())) show(viewOfPanel(filling, next))
  })
  useLayoutEffect(() => void (stage && picture && placeView(stage, picture)), [stage, picture, request.panel])

  const keep = useEffectEvent((view: ZoomView) => stage && !setPlace && keepView(key, stage.fitted, view))
  useEffect(() => void keep(resting), [resting])
  // A step to the next pin can come before the view has rested.
  useEffect(() => () => void keep(zoom.get()), [zoom])

  const isInPart = stage !== null && panels.length > 1 && !isWhole(resting)
  const panel = isInPart ? panelInView(chart, stage.fitted, boxInView(resting, stage)) : null
  return {
    zoom,
    stage,
    onStage,
    resting,
    panels,
    panel,
    area: stage ? areaInView(resting, maps, stage) : undefined,
    missesArea: askedArea !== undefined && maps.length > 0 && maps.every(({ frame }) => isOffMap(frame, askedArea)),
    show,
    showPanel(wanted) {
      if (stage)
        show(wanted.id === panel?.id ? viewOfPanel(wanted, stage) : viewMovedTo(wanted, zoom.get(), panels, stage))
    },
    carry() {
      const first = placed.current?.first
      if (!stage || !first)
        return { area: request.area, onPage: request.onPage, panel: chart.panels[request.panel ?? -1] }
      const view = held(zoom.get(), stage)
      // A map's edge or a table must not drag the area with it, so only the user's own move changes it.
      const isAsAsked = askedArea !== undefined && (maps.length === 0 || isSameView(zoom.get(), first))
      return {
        area: isAsAsked ? askedArea : areaInView(view, maps, stage),
        onPage: { page: stage.fitted, view },
        panel: panelUnder(view, panels),
      }
    },
  }
}
