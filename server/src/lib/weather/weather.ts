// The weather summary: a station's reading, with the forecast for the area that it stands in.
import { roundPosition, STATION_REACH_KM, stationsNear } from '@chart-viewer/core/weather'
import type { Position, Station, Summary } from '@chart-viewer/core/weather'

import { ApiError, isApiError } from '../errors'
import { logFailure } from '../log'
import type { Upstream } from '../upstream/upstream'
import { waitAtMost } from '../wait'
import { Areas } from './areas'
import { Forecasts, type Forecast } from './forecasts'
import { Observations } from './observations'

const FORECAST_PATIENCE = 8000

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
    return (await this.observations.stations()).map(asListed)
  }

  async summary(position: Position): Promise<Summary> {
    const near = stationsNear(await this.observations.stations(), position)
    if (!near[0]) {
      throw new ApiError('not_found', `No station is within ${STATION_REACH_KM} km: the summary covers Japan only.`)
    }
    const [readings, forecast] = await Promise.all([this.observations.readings(), this.forecastAt(near[0])])
    const station = near.find(({ id }) => readings.has(id))
    const reading = readings.get(station?.id ?? '')
    if (!station || !reading) throw new ApiError('not_published', 'No station nearby has a usable reading just now.')
    return { ...reading, ...forecast, station: asListed(station) }
  }

  /** A forecast that fails or is slow does not hold the reading back. */
  private forecastAt(station: Station): Promise<Forecast | undefined> {
    const forecast = this.areas.of(station).then((area) => this.forecasts.of(area))
    // The failure's address would say where the reader is.
    forecast.catch((error: unknown) => logFailure('A weather forecast', isApiError(error) ? error.code : error))
    return waitAtMost(FORECAST_PATIENCE, forecast)
  }
}
