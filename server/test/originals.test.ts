// The agency's own files, each under the time that is printed on it. Skipped where they are not beside the checkout.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { findChart, toIso } from '@chart-viewer/core'
import { afterAll, describe, expect, test } from 'vitest'

import { Renderer } from '@/lib/render/renderer'
import { statedTime } from '@/lib/sources/stated-time'

import { ORIGINALS } from '../../e2e/support/stack'
import { ownStack } from './support/charts'

/** By chart, the printed time of the last file that is out. */
function printedTimes(now: string): Map<string, string> {
  const rows = readFileSync(join(ORIGINALS!, 'manifest.tsv'), 'utf8').trim().split('\n').slice(1).sort()
  const out = rows.map((row) => row.split('\t')).filter(([published, , , time]) => time && published! <= now)
  return new Map(out.map(([, , file, time]) => [/files\/(.*)-\d+\./.exec(file!)![1]!, time!]))
}

describe.skipIf(!ORIGINALS)("on the agency's own files", () => {
  const renderer = new Renderer()
  afterAll(() => renderer.close())

  test.each([
    ['files/fxfe502-2026100912.pdf', '2026-10-09T15:31:38.000Z'],
    ['files/asas-2026101012.pdf', '2026-10-10T14:23:31.000Z'],
    ['sheets/fsas24-2026061912-again.pdf', '2026-06-19T22:21:23.000Z'],
    ['files/fbsn39-2026101015.png', '2026-10-10T16:08:20.000Z'],
    ['sheets/fxjp106-2027010215.png', '2027-01-02T16:59:22.000Z'],
    ['files/fbjp-2026101012.png', null],
  ])('%s states %s', async (file, expected) => {
    const time = await statedTime(readFileSync(join(ORIGINALS!, file)), renderer)
    expect(time && toIso(time)).toBe(expected)
  })

  test.each([
    ['15:00', null],
    ['15:28', '15:25'],
    ['18:00', null],
  ])('at %s on a new database, redeployed at %s, each has its printed time', async (clock, touched) => {
    const now = `2026-10-10T${clock}:00.000Z`
    const { agency, client } = await ownStack({ originals: true, clockStart: now })
    if (touched) agency.redeploy(`2026-10-10T${touched}Z`)
    // FBJP and the aerodromes state no time, and are labelled by their publication.
    const printed = [...printedTimes(now)].filter(([id]) => findChart(id)!.timeBasis === 'base')
    expect(printed).toHaveLength(10)
    for (const [id, time] of printed) {
      const [issue] = await client.times(id)
      expect([id, issue!.basis, issue!.issueTimeUtc]).toEqual([id, 'base', time])
      expect(issue!.revision, id).not.toMatch(/-small$/)
    }
  })
})
