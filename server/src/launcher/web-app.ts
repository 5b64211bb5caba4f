// Serves the exported web app: precompressed, with its hashed files cacheable for good.
import { existsSync } from 'node:fs'
import type { RequestListener } from 'node:http'

import sirv from 'sirv'

import { WEB_APP } from '../lib/paths'

const HASHED = /^\/(_expo|assets)\//
// iOS wants this file as JSON, though its name has no extension.
const APPLE_LINKS = '/.well-known/apple-app-site-association'

export function webApp(folder = WEB_APP): RequestListener {
  if (!existsSync(folder)) return (_request, response) => response.writeHead(404).end('The web app is not built.')
  const serveFile = sirv(folder, {
    single: true,
    ignores: [HASHED],
    brotli: true,
    gzip: true,
    etag: true,
    // Fonts are exported under pnpm's dot folder.
    dotfiles: true,
    setHeaders(response, path) {
      response.setHeader('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
      if (path === APPLE_LINKS) response.setHeader('content-type', 'application/json')
    },
  })
  return (request, response) => {
    // No file here is worth resuming, and sirv throws on a range that runs backwards.
    delete request.headers.range
    serveFile(request, response)
  }
}
