// Ways between screens that several subjects share.
import type { Level } from '@chart-viewer/core'
import { router } from 'expo-router'

import { withAccess } from '@/lib/plan/access'

/** A screen opened by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'))

interface Opening {
  /** Opened from Home, the viewer can step through the pins. */
  from?: 'home'
  /** The key of the pin, where it is a level's. */
  pin?: string
  /** The time, for an earlier one. */
  time?: string
  /** The index in `chart.panels` of the panel to fill the screen with. */
  panel?: number
  /** Opened from the grid's column of this level, the viewer steps through the grid. */
  level?: Level
}

export function openChart(chartId: string, opening: Opening = {}): void {
  withAccess({ action: 'open', chartId }, () =>
    router.navigate({ pathname: '/chart/[id]', params: { id: chartId, ...opening } }),
  )
}

/** A guide opens for a locked chart too. */
export const openGuide = (chartId: string): void =>
  router.navigate({ pathname: '/guide/[id]', params: { id: chartId } })

export const openGlossary = (): void => router.navigate('/glossary')
