// Serves the exported web app: precompressed, with its hashed files cacheable for good.
import { existsSync } from 'node:fs'
import type { RequestListener } from 'node:http'

import sirv from 'sirv'

import { WEB_APP } from '../lib/paths'

const HASHED = /^\/(_expo|assets)\//

export function webApp(): RequestListener {
  if (!existsSync(WEB_APP)) return (_request, response) => response.writeHead(404).end('The web app is not built.')
  const serveFile = sirv(WEB_APP, {
    single: true,
    ignores: [HASHED],
    brotli: true,
    gzip: true,
    etag: true,
    // Fonts are exported under pnpm's dot folder.
    dotfiles: true,
    setHeaders(response, path) {
      response.setHeader('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
    },
  })
  return (request, response) => {
    // No file here is worth resuming, and sirv throws on a range that runs backwards.
    delete request.headers.range
    serveFile(request, response)
  }
}
