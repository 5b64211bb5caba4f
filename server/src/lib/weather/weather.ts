// The weather summary: a station's reading, with the forecast for the area that it stands in.
import { roundPosition, STATION_REACH_KM, stationsNear } from '@chart-viewer/core/weather'
import type { Position, Station, Summary } from '@chart-viewer/core/weather'

import { ApiError } from '../errors'
import { Errand } from '../upstream/errand'
import type { Upstream } from '../upstream/upstream'
import { Areas } from './areas'
import { Forecasts } from './forecasts'
import { Observations } from './observations'

const asListed = (station: Station): Station => ({ ...station, ...roundPosition(station) })

export class Weather {
  private readonly observations: Observations
  private readonly areas: Areas
  private readonly forecasts: Forecasts

  constructor(upstream: Upstream, now: () => number) {
    this.observations = new Observations(upstream, now)
    this.areas = new Areas(upstream)
    this.forecasts = new Forecasts(upstream, now)
  }

  async stations(): Promise<Station[]> {
    return (await this.observations.stations(new Errand())).map(asListed)
  }

  async summary(position: Position): Promise<Summary> {
    const errand = new Errand()
    const near = stationsNear(await this.observations.stations(errand), position)
    if (!near[0]) {
      throw new ApiError('not_found', `No station is within ${STATION_REACH_KM} km: the summary covers Japan only.`)
    }
    const [readings, forecast] = await Promise.all([
      this.observations.readings(errand),
      this.areas.of(near[0], errand).then((area) => this.forecasts.of(area, errand)),
    ])
    const station = near.find(({ id }) => readings.has(id))
    const reading = readings.get(station?.id ?? '')
    if (!station || !reading) throw new ApiError('not_published', 'No station nearby has a usable reading just now.')
    return { ...reading, ...forecast, station: asListed(station) }
  }
}
