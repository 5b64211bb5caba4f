// Taking in ready-made sets, whether a starter's or a link's: where each goes, and what the plan allows of it.
import { chartOfPin, SET_LIMIT } from '@chart-viewer/core'
import type { SharedSet } from '@chart-viewer/core/setLink'
import { randomUUID } from 'expo-crypto'

import { words } from '@/lib/i18n/language'

import { admitted, arranged, change } from './changes'
import { isSameName, keysIn, mergedInOrder, unusedName, type PinSet } from './sets'
import { nameOf, pinnedIds, pins, shownSet } from './store'
import { tileViews } from './views'
import { subject } from './wording'

export const NEW_SET = 'new'

/** The set of the same name, so that taking an offer again only completes it; else an unnamed empty one. */
function likelySet({ name }: SharedSet, sets: PinSet[]): PinSet | undefined {
  const wanted = name ?? words().t('pins.heading')
  const namesake = sets.find((set) => isSameName(nameOf(set, words()), wanted))
  return namesake ?? sets.find((set) => set.name === null && set.pins.length === 0)
}

/** For an offer that comes alone, the shown set too, if it is empty or there is no room for another. */
export function likelyDestination(offer: SharedSet): string {
  const sets = pins.getState()
  const isShownLikely = shownSet().pins.length === 0 || sets.length >= SET_LIMIT
  const likely = likelySet(offer, sets)
  return (likely?.pins.length ? likely : isShownLikely ? shownSet() : likely)?.id ?? NEW_SET
}

/** Those of the pins that the plan allows now. */
export function allowedOf(keys: string[]): string[] {
  const allowed = [...pinnedIds(), ...admitted(keys.map(chartOfPin), pinnedIds())]
  return keys.filter((key) => allowed.includes(chartOfPin(key)))
}

export interface Intake {
  sets: PinSet[]
  /** For each offer, the set that takes it and the pins that it gains; undefined where there is no room for a set. */
  results: ({ setId: string; added: string[] } | undefined)[]
}

/** The sets as they would be with the offers in them. A set that has pins keeps its own name, order and place. */
export function intakeOf(offers: SharedSet[], destination?: string): Intake {
  let sets = pins.getState()
  const results: Intake['results'] = []
  for (const offer of offers) {
    const untaken = sets.filter(({ id }) => !results.some((result) => result?.setId === id))
    const known = destination ? sets.find(({ id }) => id === destination) : likelySet(offer, untaken)
    if (!known && sets.length >= SET_LIMIT) {
      results.push(undefined)
      continue
    }
    const set = known ?? { id: randomUUID(), name: null, pins: [] }
    const held = keysIn(set)
    const otherNames = sets.flatMap((other) => (other === set ? [] : nameOf(other, words())))
    const isNamedByOffer = held.length === 0 && set.name === null && (offer.name !== null || !known)
    const name = isNamedByOffer ? unusedName(offer.name ?? nameOf(set, words()), otherNames) : set.name
    const filled = { ...set, name, place: held.length === 0 ? (set.place ?? offer.place) : set.place }
    const merged = offer.keys.reduce((done, key) => mergedInOrder(done, key, offer.keys), held)
    sets = arranged(set.id, merged, known ? sets.map((one) => (one === set ? filled : one)) : [...sets, filled])
    results.push({ setId: set.id, added: offer.keys.filter((key) => !held.includes(key)) })
  }
  return { sets, results }
}

/** As one step of Undo. A tile's view is taken only where the user has given that tile none. */
export const takeOffers = (offers: SharedSet[], destination?: string, onDone?: () => void): void =>
  change(() => {
    const { t } = words()
    const { sets, results } = intakeOf(offers, destination)
    const taken = results.flatMap((result) => result ?? [])
    const first = sets.find(({ id }) => id === taken[0]?.setId)
    if (!first) return
    const views = offers.flatMap(({ views = {} }, index) =>
      Object.entries(views).filter(([key]) => results[index]?.added.includes(key) && !tileViews.getState()[key]),
    )
    const chart = subject(
      taken.flatMap(({ added }) => added),
      words(),
    )
    return {
      sets,
      views: Object.fromEntries(views),
      show: first.id,
      message:
        taken.length > 1
          ? t('sets.addedToSets', { chart, total: taken.length })
          : t('pins.addedTo', { chart, set: nameOf(first, words()) }),
      button: 'undo',
      onDone,
    }
  })
