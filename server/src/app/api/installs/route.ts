// Registers an anonymous install.
import { publicRoute } from '@/lib/http/route'

export const POST = publicRoute(({ services }) => Response.json({ token: services.tokens.issue() }))
