// Starts the server: takes the port, opens the store, and routes between the API and the web app.
import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'

import { rootCause } from '../lib/errors'
import { dropStalledClients } from '../lib/http/stalls'
import { provideServices, type Services } from '../lib/services'
import { waitAtMost } from '../lib/wait'
import { startApi } from './api'
import { openServices } from './open-services'
import type { Settings } from './settings'
import { webApp } from './web-app'

const TIME_TO_FINISH = 3000

export interface Running {
  url: string
  services: Services
  close: () => Promise<void>
}

async function listen({ port, host }: Settings): Promise<Server> {
  // Outlasts the idle time of common proxies, which would otherwise reuse a connection as it closes.
  const server = createServer({ keepAliveTimeout: 65_000 })
  dropStalledClients(server)
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use: stop the program that has it, or set PORT to another.`
        : `The server cannot listen on ${host}, port ${port}: ${rootCause(error)}.`,
    )
  })
  return server
}

export async function serve(settings: Settings, { isReloading = false } = {}): Promise<Running> {
  const server = await listen(settings)
  const opening = Promise.all([openServices(settings), startApi(settings.trustedProxies, isReloading)])
  const holdUntilOpen: RequestListener = (request, response) =>
    void opening.then(
      () => setImmediate(() => server.emit('request', request, response)),
      () => response.destroy(),
    )
  server.on('request', holdUntilOpen)

  const [{ services, close }, serveApi] = await opening
  const serveWebApp = webApp()
  provideServices(services)
  server.off('request', holdUntilOpen).on('request', (request, response) => {
    response.setHeader('x-content-type-options', 'nosniff')
    const handle = /^\/api(\/|\?|$)/.test(request.url ?? '') ? serveApi : serveWebApp
    handle(request, response)
  })

  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    services,
    async close() {
      await waitAtMost(TIME_TO_FINISH, once(server.close(), 'close'))
      server.closeAllConnections()
      await close()
    },
  }
}
