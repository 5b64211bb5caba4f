// What the weather routes promise.
import { stationsReplySchema, summarySchema } from '@chart-viewer/core/weather'
import { beforeAll, describe, expect, test } from 'vitest'

import { newInstall, type ApiClient, type Transport } from '../support/apiClient'

export const weatherContract = (transport: Transport) =>
  describe('weather', () => {
    let api: ApiClient
    beforeAll(async () => void (api = await newInstall(transport)))

    test("a listed station's coordinates give that station's summary", async () => {
      const { stations } = stationsReplySchema.parse((await api.call('GET /weather/stations')).json)
      const station = stations.find(({ names }) => names.en === 'Tokyo')
      expect(station).toEqual({ id: '44132', names: { en: 'Tokyo', ja: '東京' }, lat: 35.69, lon: 139.75 })
      expect(summarySchema.parse((await api.call('GET /weather/summary?lat=35.69&lon=139.75')).json)).toMatchObject({
        station,
        asOf: expect.stringMatching(/^2026-01-21T0[67]:/),
        precipPeriod: { from: '2026-01-21T03:00:00.000Z', to: '2026-01-21T09:00:00.000Z' },
      })
    })

    test.each([
      ['lat=51.5&lon=0', '404 not_found'],
      ['lat=91&lon=139', '400 bad_request'],
      ['lat=north&lon=139', '400 bad_request'],
      ['lat=&lon=', '400 bad_request'],
      ['lat=35', '400 bad_request'],
    ])('%s is %s', async (query, outcome) => {
      expect((await api.call(`GET /weather/summary?${query}`)).outcome).toBe(outcome)
    })
  })
