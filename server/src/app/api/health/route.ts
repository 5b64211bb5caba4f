// Whether the server is up.
import { publicRoute } from '@/lib/http/route'

export const GET = publicRoute(() => Response.json({ ok: true }))
