// The latest reading and the day's forecast at a station. The coordinates are neither stored nor logged.
import { ApiError } from '@/lib/errors'
import { route } from '@/lib/http/route'

function readDegrees(query: URLSearchParams, name: string, most: number): number {
  const degrees = Number(query.get(name)?.normalize('NFKC').trim() || NaN)
  if (Math.abs(degrees) <= most) return degrees
  throw new ApiError('bad_request', `${name} must be a number of degrees from -${most} to ${most}.`)
}

export const GET = route(async ({ services, query }) => {
  const summary = await services.weather.summary({
    lat: readDegrees(query, 'lat', 90),
    lon: readDegrees(query, 'lon', 180),
  })
  return Response.json({ ...summary, demo: services.isDemo })
})
