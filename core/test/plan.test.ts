import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { CATALOGUE, decide, hasPro, NO_ENTITLEMENT, toIso, TRIAL_FEATURES } from '../src'

const fresh = { isPro: false, pinnedIds: [], reportCount: 0, usedTrials: [] }
const full = {
  isPro: false,
  pinnedIds: ['spas', 'fsas24', 'fsas48', 'radar'],
  reportCount: 5,
  usedTrials: TRIAL_FEATURES,
}
const lapsed = { ...full, pinnedIds: [...full.pinnedIds, 'aupq35', 'asas'], reportCount: 20 }
const pro = { ...lapsed, isPro: true }

const outcome = (verdict) => (verdict.allowed ? (verdict.trial ? 'trial' : 'yes') : verdict.reason)

test.each([
  // action, chart: new free user, free user at every limit, lapsed, Pro
  ['open', 'asas', 'yes yes yes yes'],
  ['open', 'radar', 'yes yes yes yes'],
  ['open', 'aupq35', 'paidChart paidChart paidChart yes'],
  ['export', 'asas', 'yes yes yes yes'],
  ['export', 'aupq35', 'paidChart paidChart paidChart yes'],
  ['pin', 'lightning', 'yes pinLimit pinLimit yes'],
  ['pin', 'spas', 'yes yes yes yes'],
  ['pin', 'fbjp', 'paidChart paidChart paidChart yes'],
  ['compare', 'asas', 'trial trialUsed trialUsed yes'],
  ['compare', 'awjp', 'paidChart paidChart paidChart yes'],
  ['overlay', null, 'trial trialUsed trialUsed yes'],
  ['saveReport', null, 'yes reportLimit reportLimit yes'],
  ['split', null, 'paidFeature paidFeature paidFeature yes'],
  ['sync', null, 'paidFeature paidFeature paidFeature yes'],
])('%s %s: %s', (action, chartId, expected) => {
  const intent = chartId ? { action, chartId } : { action }
  expect([fresh, full, lapsed, pro].map((state) => outcome(decide(intent, state))).join(' ')).toBe(expected)
})

const chart = fc.constantFrom(...CATALOGUE)
const chartAction = fc.constantFrom('open', 'export', 'pin', 'compare')
const intent = fc.oneof(
  fc.record({ action: chartAction, chartId: chart.map(({ id }) => id) }),
  fc.record({ action: fc.constantFrom('overlay', 'split', 'saveReport', 'sync') }),
)
const freePlanState = fc.record({
  isPro: fc.constant(false),
  pinnedIds: fc.uniqueArray(
    chart.map(({ id }) => id),
    { maxLength: 8 },
  ),
  reportCount: fc.nat(8),
  usedTrials: fc.subarray([...TRIAL_FEATURES]),
})

test('Pro may do anything, and spends no trial', () => {
  fc.assert(
    fc.property(intent, freePlanState, (wish, state) => outcome(decide(wish, { ...state, isPro: true })) === 'yes'),
    { seed: 3 },
  )
})

test('no state and no spelling lets a free user at a paid chart', () => {
  const paidId = chart.filter(({ tier }) => tier === 'pro').chain(({ id }) => fc.mixedCase(fc.constant(id)))
  fc.assert(
    fc.property(
      chartAction,
      paidId,
      freePlanState,
      (action, chartId, state) => outcome(decide({ action, chartId }, state)) === 'paidChart',
    ),
    { seed: 4 },
  )
})

test('having used less never takes a right away', () => {
  fc.assert(
    fc.property(intent, freePlanState, (wish, state) => !decide(wish, state).allowed || decide(wish, fresh).allowed),
    { seed: 5 },
  )
})

test('a monthly plan ends at its expiry, to the millisecond', () => {
  const monthly = { pro: true, source: 'monthly', expiresAt: toIso(1000), lastCheckedAt: toIso(0) }
  expect([999, 1000].map((now) => hasPro(monthly, now))).toEqual([true, false])
  expect(hasPro({ ...monthly, source: 'lifetime', expiresAt: null }, 1e15)).toBe(true)
  expect(hasPro(NO_ENTITLEMENT, 0)).toBe(false)
})
