// Keeps the web app's own files, so that it starts with no network. It never touches the API.
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

import { LINK_LOCK } from '../constants/linkLock'

declare const self: ServiceWorkerGlobalScope

/** An empty cache, which exists from when a newer app is heard of until all its files are here. */
const OUTDATED = 'outdated'
const PATIENCE = 4000

// A new release's files wait while a page is downloading charts. A first visit's are in the browser's cache already.
if (self.registration.active)
  addPlugins([{ requestWillFetch: ({ request }) => navigator.locks.request(LINK_LOCK, async () => request) }])

const keptPage = (): ReturnType<typeof createHandlerBoundToURL> => createHandlerBoundToURL('/index.html')

async function freshPage(): Promise<Response | undefined> {
  const reply = await fetch('/', { signal: AbortSignal.timeout(PATIENCE) }).catch(() => undefined)
  return reply?.ok ? reply : undefined
}

// The browser looks for a newer worker at every launch. If its files have not all come by the next, that one uses the network.
registerRoute(
  new NavigationRoute(async (launch) => ((await caches.has(OUTDATED)) && (await freshPage())) || keptPage()(launch), {
    denylist: [/^\/api\//, /\.\w+$/],
  }),
)
precacheAndRoute(self.__WB_MANIFEST)

self.addEventListener('install', (event) => {
  void self.skipWaiting()
  if (self.registration.active) event.waitUntil(caches.open(OUTDATED))
})
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([caches.delete(OUTDATED), self.clients.claim()])),
)
