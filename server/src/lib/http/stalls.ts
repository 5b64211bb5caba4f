// Drops a client that has stopped sending its request or reading its reply. One that is moving is left alone.
import type { Server } from 'node:http'

import { HOUR } from '@chart-viewer/core'

/** Node may take twice this to notice that a reply has stopped. */
const SILENCE = 45_000

export function dropStalledClients(server: Server, silence = SILENCE): void {
  server.timeout = silence
  // Node's five minutes would cut off a large upload on a slow link.
  server.requestTimeout = HOUR
  server.prependListener('request', (request, response) => {
    // With a listener here, Node no longer closes the connection of a client that is only waiting for its answer.
    response.on('timeout', () => {
      if (!request.complete || response.writableLength > 0) request.socket.resetAndDestroy()
    })
  })
}
