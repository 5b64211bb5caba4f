// The yellow sand sheet shows every day of one run, and says so when it cannot.
import { findChart, MINUTE, toMillis } from '@chart-viewer/core'
import { sketch } from '@chart-viewer/stand-ins/sheets/sketch'
import { expect, onTestFinished, test } from 'vitest'

import type { Composition } from '@/lib/render/job'
import { SourceReader } from '@/lib/sources/source-reader'
import { yellowSand } from '@/lib/sources/yellow-sand'
import { Upstream } from '@/lib/upstream/upstream'

import { DATA, march } from './support/charts'
import { renderer, simulate } from './support/simulation'

/** Has read the run of the 9th, whose frames for the 11th and the 12th have no dust. */
async function watched() {
  const { agency, moveTo } = await simulate(march('10T07:00'))
  onTestFinished(agency.close)
  const parts = { upstream: new Upstream({ mirror: agency.url, now: agency.now }), renderer, now: agency.now }
  const source = yellowSand(findChart('yellow-sand')!)
  const writeDustless = (time: string) => {
    for (const day of [11, 12]) {
      const address = `${DATA}/env/kosa/fcst/img/surf/jp/202603${day}1200_kosafcst-s_jp_jp.png`
      agency.override(address, { body: sketch('no dust', 0), lastModified: march(time) })
    }
  }
  writeDustless('09T21:00')
  const first = new SourceReader(parts, false)
  const [before] = await source.list(first)
  async function sheetAt(time: number) {
    moveTo(time)
    const [listed] = await source.list(new SourceReader(parts, false, first.seen), before!.issue)
    return listed && { ...listed.issue, ...(await (listed.files as () => Promise<Composition>)()) }
  }
  return { writeDustless, sheetAt }
}

const NEXT_RUN = toMillis(march('10T21:00'))

test("frames that are written again with yesterday's bytes are of the new run", async () => {
  const { writeDustless, sheetAt } = await watched()
  writeDustless('10T21:00')
  const sheet = (await sheetAt(NEXT_RUN + MINUTE))!
  expect(sheet.frames.map(({ caption }) => caption.slice(6, 12))).toEqual(['11 Mar', '12 Mar', '13 Mar'])
  expect([sheet.issueTimeUtc, sheet.legend]).toEqual([march('10T21:00'), undefined])
})

test('frames that are not renewed are waited for, and then named as left out', async () => {
  const { sheetAt } = await watched()
  expect(await sheetAt(NEXT_RUN + MINUTE)).toBeUndefined()
  const sheet = (await sheetAt(NEXT_RUN + 40 * MINUTE))!
  expect(sheet.frames).toHaveLength(1)
  expect(sheet.legend!.title).toMatch(/11 Mar, 12 Mar .*3月11日, 3月12日/)
})
