// The public list of stations, from which the app picks the nearest without saying where it is.
import { route } from '@/lib/http/route'

export const GET = route(async ({ services }) =>
  Response.json(
    { stations: await services.weather.stations() },
    { headers: { 'cache-control': 'private, max-age=86400' } },
  ),
)
