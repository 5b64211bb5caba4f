// Every change to the pins. The plan's limit is enforced here, in the same step as the write.
import { decide, toIso } from '@chart-viewer/core'
import { randomUUID } from 'expo-crypto'

import { standing, verdictOn } from '@/lib/plan/access'

import { pinnedIds, pins, renumbered, type Pin } from './store'

const commit = (list: Pin[]): void => void pins.save(renumbered(list))
const without = (chartId: string): Pin[] => pins.getState().filter((pin) => pin.chartDefId !== chartId)
const inserted = (list: Pin[], pin: Pin, index: number): Pin[] => [...list.slice(0, index), pin, ...list.slice(index)]
const newPin = (chartDefId: string): Pin => ({ id: randomUUID(), chartDefId, order: 0, createdAt: toIso(Date.now()) })
const findPin = (chartId: string): Pin | undefined => pins.getState().find((pin) => pin.chartDefId === chartId)

/** Returns whether the chart is now pinned. */
export function addPin(chartId: string): boolean {
  if (!verdictOn({ action: 'pin', chartId }).allowed) return false
  commit([...pins.getState(), newPin(chartId)])
  return true
}

/** Returns the undo, which puts the pin back in its place and says whether it could. */
export function removePin(chartId: string): () => boolean {
  const index = pinnedIds().indexOf(chartId)
  const pin = findPin(chartId)
  if (!pin) return () => false
  const countBefore = pins.getState().length
  commit(without(chartId))
  return () => {
    if (findPin(chartId)) return true
    // After a lapse a pin may come back, but only into the gap that it left.
    const hasRoom = pins.getState().length < countBefore || verdictOn({ action: 'pin', chartId }).allowed
    if (hasRoom) commit(inserted(pins.getState(), pin, index))
    return hasRoom
  }
}

export function movePin(chartId: string, toIndex: number): void {
  const pin = findPin(chartId)
  if (pin) commit(inserted(without(chartId), pin, Math.max(0, toIndex)))
}

export const canSwapPin = (outId: string, inId: string): boolean =>
  decide({ action: 'pin', chartId: inId }, { ...standing(), pinnedIds: pinnedIds().filter((id) => id !== outId) })
    .allowed

export function swapPin(outId: string, inId: string): void {
  if (canSwapPin(outId, inId)) commit(pins.getState().map((pin) => (pin.chartDefId === outId ? newPin(inId) : pin)))
}
