// The agency's forecast for an area, relayed unchanged: today's weather, and the chance of rain in the present block.
import { HOUR, isoTime, MINUTE, toDigits, toIso, toMillis } from '@chart-viewer/core'
import type { Summary } from '@chart-viewer/core/weather'
import * as z from 'zod/mini'

import { BOSAI } from '../upstream/hosts'
import { keptFor } from '../upstream/kept'
import { invalidSource, type Upstream } from '../upstream/upstream'
import type { Area } from './areas'
import { describeCode } from './weather-codes'

/** Two offices have no file of their own. */
const FILED_UNDER: Record<string, string> = { '014030': '014100', '460040': '460100' }
const BLOCK = 6 * HOUR

const area = z.object({ code: z.string() })
const texts = z.array(z.string())
const timeDefines = z.array(isoTime)
const daysSchema = z.object({ timeDefines, areas: z.array(z.object({ area, weatherCodes: texts, weathers: texts })) })
const blocksSchema = z.object({ timeDefines, areas: z.array(z.object({ area, pops: texts })) })
const fileSchema = z.tuple([z.object({ timeSeries: z.tuple([daysSchema, blocksSchema], z.unknown()) })], z.unknown())

export type Forecast = Pick<Summary, 'condition' | 'conditionJa' | 'sky' | 'precipChance' | 'precipPeriod'>

const dayInJapan = (time: string | number): string => toDigits(time, 'JST').slice(0, 8)

export class Forecasts {
  constructor(
    private readonly upstream: Upstream,
    private readonly now: () => number,
  ) {}

  private readonly files = keptFor(5 * MINUTE, 100, (address) => this.upstream.json(address, fileSchema))

  async of({ area: code, office }: Area): Promise<Forecast> {
    const address = `${BOSAI}/forecast/data/forecast/${FILED_UNDER[office] ?? office}.json`
    const [days, blocks] = (await this.files(address))[0].timeSeries
    const now = this.now()
    // After midnight the first entries are yesterday's. A new forecast's first block starts up to an hour later.
    const day = days.timeDefines.findIndex((start) => dayInJapan(start) === dayInJapan(now))
    const block = blocks.timeDefines.findIndex((start) => now < toMillis(start) + BLOCK)

    const weather = days.areas.find((entry) => entry.area.code === code)
    const percent = blocks.areas.find((entry) => entry.area.code === code)?.pops[block] ?? ''
    const [described, words] = [describeCode(weather?.weatherCodes[day] ?? ''), weather?.weathers[day]]
    const from = blocks.timeDefines[block]
    if (!described || !words || !from || !/^(\d\d?|100)$/.test(percent)) {
      throw invalidSource(address, 'no forecast for the present')
    }
    return {
      ...described,
      conditionJa: words.replace(/\s+/g, ' '),
      precipChance: Number(percent) / 100,
      precipPeriod: { from, to: toIso(toMillis(from) + BLOCK) },
    }
  }
}
