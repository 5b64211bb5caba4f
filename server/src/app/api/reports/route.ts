// A page of the changes since a cursor.
import { syncRoute } from '@/lib/http/sync-route'

export const GET = syncRoute(async ({ services, space, query }) =>
  Response.json(await services.reports.list(space, query.get('since'))),
)
