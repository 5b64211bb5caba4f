// Zoom by a mouse's wheel or a trackpad's pinch, and zoom and pan by the keyboard.
import { useIsFocused } from 'expo-router'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useWords } from '@/lib/i18n/language'
import { claimDrags } from '@/lib/platform/drags'
import { isWhole, moved, zoomedByStep, type Stage, type ZoomView } from '@/lib/viewer/zoomMath'

import type { ZoomInputProps } from './ZoomInput'

/** In points. */
const PAN_STEP = 80
const PANS: Partial<Record<string, [x: number, y: number]>> = {
  ArrowLeft: [-PAN_STEP, 0],
  ArrowRight: [PAN_STEP, 0],
  ArrowUp: [0, -PAN_STEP],
  ArrowDown: [0, PAN_STEP],
}
// = is + without Shift.
const ZOOMS: Partial<Record<string, 1 | -1>> = { '+': 1, '=': 1, '-': -1 }
const HAS_OWN_KEYS = 'input, textarea, [role=slider], [aria-modal]'

function viewAfterKey(key: string, view: ZoomView, stage: Stage): ZoomView | undefined {
  const step = ZOOMS[key]
  if (step) return zoomedByStep(view, stage, step)
  const pan = PANS[key]
  return pan && !isWhole(view) ? moved(view, stage, { x: pan[0], y: pan[1] }, { x: 0, y: 0 }, 1) : undefined
}

export function ZoomInput({ zoom, stage, children }: ZoomInputProps): ReactNode {
  const { t } = useWords()
  const pane = useRef<View>(null)
  const isInFront = useIsFocused()

  useEffect(() => claimDrags(pane.current), [])
  useEffect(() => {
    const element = pane.current as unknown as HTMLElement
    function onWheel(event: WheelEvent): void {
      event.preventDefault()
      const { left, top } = element.getBoundingClientRect()
      const point = { x: event.clientX - left, y: event.clientY - top }
      // A trackpad's pinch arrives as small wheel steps with the control key.
      zoom.set(moved(zoom.get(), stage, point, point, Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002))))
    }
    function onKey(event: KeyboardEvent): void {
      if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return
      if ((event.target as Element).closest(HAS_OWN_KEYS)) return
      const view = viewAfterKey(event.key, zoom.get(), stage)
      if (!view) return
      event.preventDefault()
      zoom.set(view)
    }
    const listening = new AbortController()
    const { signal } = listening
    element.addEventListener('wheel', onWheel, { passive: false, signal })
    // The keys work wherever the focus is. Of two panes, the one with the focus hears them first.
    element.addEventListener('keydown', onKey, { signal })
    if (isInFront) document.addEventListener('keydown', onKey, { signal })
    return () => listening.abort()
  }, [zoom, stage, isInFront])

  return (
    <View ref={pane} role="group" aria-label={t('common.zoomKeys')} tabIndex={0} style={styles.pane}>
      {children}
    </View>
  )
}

// The pane is clipped, so its focus ring lies inside it.
const styles = StyleSheet.create({ pane: { ...StyleSheet.absoluteFill, outlineOffset: -2 } })
