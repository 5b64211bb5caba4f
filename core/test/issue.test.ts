import { expect, test } from 'vitest'

import { compareIssues, findChart, freshness, issueNotice, issueTimes, timeFields, toMillis, usualTimes } from '../src'

const at = (dayAndClock) => `2026-01-${dayAndClock}:00.000Z`
const issue = (time, more = {}) => ({ issueTimeUtc: at(time), publishedAt: at(time), revision: 'r', ...more })

test.each([
  ['fxfe502', '21T12:00', 'base', ['22T00:00', '22T12:00']],
  ['fbos39', '21T03:00', 'base', ['21T06:00', '21T09:00', '21T12:00']],
  ['asas', '21T12:00', 'base', []],
  ['qmcd98-rjfk', '21T05:05', 'published', []],
  ['sea-temperature', '19T00:00', 'day', []],
])('%s of %s is a %s time, valid at %j', (id, time, basis, valid) => {
  const fields = timeFields(usualTimes(findChart(id), at(time)))
  expect(issueTimes(findChart(id), issue(time, fields))).toEqual({ basis, valid: valid.map(at) })
  expect([fields.validFrom, fields.validTo]).toEqual([valid.map(at)[0], valid.map(at).at(-1)])
})

test.each([
  ['fxfe502', issue('21T12:00', { validFrom: at('22T00:00') }), 'base', ['22T00:00', '22T12:00']],
  ['fbos39', issue('21T04:30'), 'published', []],
  ['fbjp', issue('21T06:24'), 'published', []],
  ['sea-temperature', issue('19T00:00'), 'day', []],
])('%s, stored without a basis, is read as it was meant', (id, stored, basis, valid) => {
  expect(issueTimes(findChart(id), stored)).toEqual({ basis, valid: valid.map(at) })
})

test('a run that came out after a file of unknown run is the newer, and a late correction is not', () => {
  const unknown = issue('21T06:30', { basis: 'published' })
  const run = issue('21T06:00', { basis: 'base', publishedAt: at('21T07:30') })
  const correction = issue('21T03:00', { basis: 'base', publishedAt: at('21T08:00') })
  expect([unknown, run].sort(compareIssues)).toEqual([run, unknown])
  expect([correction, run].sort(compareIssues)).toEqual([run, correction])
})

test('a notice from a later server is ignored', () => {
  expect(issueNotice(issue('21T05:00', { notice: 'newer_report' }))).toBe('newer_report')
  expect(issueNotice(issue('21T05:00', { notice: 'something_else' }))).toBeUndefined()
})

test('FWJP is not late nine hours after its next run', () => {
  expect(freshness(findChart('fwjp').schedule, at('20T12:00'), toMillis(at('21T09:00')))).not.toBe('late')
})
