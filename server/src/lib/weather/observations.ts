// The AMeDAS stations and their latest readings.
import { DAY, HOUR, isoTime, MINUTE, toDigits, toIso, toMillis } from '@chart-viewer/core'
import type { Station } from '@chart-viewer/core/weather'
import * as z from 'zod/mini'

import { nullIfUnpublished } from '../errors'
import { BOSAI } from '../upstream/hosts'
import { keptFor } from '../upstream/kept'
import { invalidSource, type Upstream } from '../upstream/upstream'

const TABLE = `${BOSAI}/amedas/const/amedastable.json`
const LATEST_TIME = `${BOSAI}/amedas/data/latest_time.txt`
/** Above the highest town with a station. */
const SUMMIT_METRES = 1500
/** A retired feed can go on answering with its last data. */
const OLDEST_READING = 3 * HOUR
const BETWEEN_READINGS = 10 * MINUTE

const degreesAndMinutes = z.tuple([z.number(), z.number()])
const stationSchema = z.object({
  /** A digit for each element: temperature, rain, wind direction, wind speed, and so on. 0 is "not measured". */
  elems: z.string().check(z.regex(/^[1-9]\d[1-9][1-9]/)),
  lat: degreesAndMinutes,
  lon: degreesAndMinutes,
  alt: z.number().check(z.lt(SUMMIT_METRES)),
  kjName: z.string(),
  enName: z.optional(z.string()),
})

/** Quality flags 0 and 1 are the usable ones. */
const measured = (value: z.ZodMiniType<number>): z.ZodMiniType<[number, 0 | 1]> => z.tuple([value, z.literal([0, 1])])
const readingSchema = z.object({
  temp: measured(z.number()),
  wind: measured(z.number().check(z.gte(0))),
  windDirection: measured(z.int().check(z.gte(0), z.lte(16))),
})

/** Entries that do not fit are left out, so one odd station never spoils the rest. */
const usable = <Entry>(entry: z.ZodMiniType<Entry>): z.ZodMiniType<[string, Entry][]> =>
  z.pipe(
    z.record(z.string(), z.unknown()),
    z.transform((entries) =>
      Object.entries(entries).flatMap(([id, value]): [string, Entry][] => {
        const { success, data } = entry.safeParse(value)
        return success ? [[id, data]] : []
      }),
    ),
  )

export interface Reading {
  temperatureC: number
  windSpeedMs: number
  windDirDeg: number
  asOf: string
}

export class Observations {
  constructor(
    private readonly upstream: Upstream,
    private readonly now: () => number,
  ) {}

  private readonly table = keptFor(DAY, 1, async (address): Promise<Station[]> => {
    const entries = await this.upstream.json(address, usable(stationSchema))
    if (entries.length === 0) throw invalidSource(address, 'no stations')
    return entries.map(([id, { lat, lon, kjName, enName }]) => ({
      id,
      names: { en: enName || kjName, ja: kjName },
      lat: lat[0] + lat[1] / 60,
      lon: lon[0] + lon[1] / 60,
    }))
  })

  private readonly readingsAt = keptFor(HOUR, 2, async (asOf) => {
    const address = `${BOSAI}/amedas/data/map/${toDigits(asOf, 'JST')}.json`
    const entries = await this.upstream.json(address, usable(readingSchema))
    const readings = entries.map(([id, { temp, wind, windDirection }]): [string, Reading] => [
      id,
      // The directions are sixteenths of a turn, with 16 for north and 0 for calm.
      { temperatureC: temp[0], windSpeedMs: wind[0], windDirDeg: Math.round(windDirection[0] * 22.5), asOf },
    ])
    return { asOf, byStation: new Map(readings) }
  })

  private readonly latest = keptFor(MINUTE, 1, async (address) => {
    const asOf = isoTime.safeParse((await this.upstream.get(address)).bytes.toString().trim()).data
    if (!asOf) throw invalidSource(address, 'something other than a time')
    if (toMillis(asOf) > this.now() + BETWEEN_READINGS) throw invalidSource(address, 'a time in the future')
    // The time can be announced before its map has arrived.
    const announced = await this.readingsAt(asOf).catch(nullIfUnpublished)
    return announced ?? this.readingsAt(toIso(toMillis(asOf) - BETWEEN_READINGS))
  })

  /** Those that measure temperature and wind, at their exact positions. */
  stations(): Promise<Station[]> {
    return this.table(TABLE)
  }

  async readings(): Promise<Map<string, Reading>> {
    const { asOf, byStation } = await this.latest(LATEST_TIME)
    if (this.now() - toMillis(asOf) > OLDEST_READING) throw invalidSource(LATEST_TIME, `no reading since ${asOf}`)
    return byStation
  }
}
