// The weather at the nearest station, held in memory only while its screen is open.
import { DAY } from '@chart-viewer/core'
import { distanceKm, roundPosition, stationsNear } from '@chart-viewer/core/weather'
import type { Station, Summary } from '@chart-viewer/core/weather'
import { useQuery } from '@tanstack/react-query'
import { useRef } from 'react'

import { getStations, getSummary } from '@/lib/api/endpoints'
import type { FailureKind } from '@/lib/api/failure'
import { queryClient } from '@/lib/api/queryClient'

import { isLocationAllowed, readPosition } from './position'

export type LocalWeather =
  | { kind: 'summary'; summary: Summary; station: Station; km: number }
  | { kind: 'denied' | 'noPosition' | 'outsideJapan' }
  | { kind: 'failed'; cause: FailureKind }

const loadStations = (): Promise<{ stations: Station[] }> =>
  queryClient.fetchQuery({
    queryKey: ['weather-stations'],
    queryFn: getStations,
    staleTime: DAY,
    gcTime: DAY,
  })

async function loadWeather(): Promise<LocalWeather> {
  const [position, { stations }] = await Promise.all([readPosition().catch(() => null), loadStations()])
  if (!position) return { kind: 'noPosition' }
  const [nearest] = stationsNear(stations, position)
  if (!nearest) return { kind: 'outsideJapan' }
  const summary = await getSummary(roundPosition(nearest))
  const station = summary.station ?? nearest
  return { kind: 'summary', summary, station, km: distanceKm(position, station) }
}

export function useLocalWeather(): { weather: LocalWeather | undefined; isLoading: boolean; reload: () => void } {
  // Closing the system's question brings the app to the front, which reloads. That must not ask again.
  const mayAsk = useRef(true)
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['local-weather'],
    async queryFn(): Promise<LocalWeather> {
      const isAllowed = await isLocationAllowed(mayAsk.current).catch(() => null)
      mayAsk.current = isAllowed === true
      if (!isAllowed) return { kind: isAllowed === null ? 'noPosition' : 'denied' }
      return loadWeather()
    },
    gcTime: 0,
  })
  const weather: LocalWeather | undefined = error ? { kind: 'failed', cause: error.kind } : data
  return {
    weather: isFetching && weather?.kind !== 'summary' ? undefined : weather,
    isLoading: isFetching,
    reload() {
      mayAsk.current = true
      void refetch()
    },
  }
}
