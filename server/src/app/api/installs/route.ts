// Registers an anonymous install.
import { clientAddress } from '@/lib/http/client-address'
import { publicRoute } from '@/lib/http/route'

export const POST = publicRoute(async ({ request, services }) => {
  await services.limits.installs.take(clientAddress(request))
  return Response.json({ token: services.tokens.issue() })
})
