// Keeps the web app's own files, so that it starts with no network. It never touches the API.
import { cacheNames } from 'workbox-core'
import { addPlugins, getCacheKeyForURL, matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

import { LINK_LOCK } from '../constants/linkLock'

declare const self: ServiceWorkerGlobalScope

const FILES = self.__WB_MANIFEST as PrecacheEntry[]
const PAGE = '/index.html'
/** An empty cache, which exists from when a newer app is heard of until all its files are here. */
const OUTDATED = 'outdated'
/** In milliseconds: how long a launch waits for a newer page, when it has an older one. */
const PAGE_TIMEOUT = 4000
const RESTORE_TIMEOUT = 60_000

/** The app's scripts that a reply names. A proxy's own page names none. */
const scriptsIn = async (reply: Response): Promise<string[]> =>
  (await reply.clone().text()).match(/\/_expo\/[^"]+\.js/g) ?? []

/** The other files are checked by their hashes. The page has none, since a host may add its own tags to it. */
async function isFitToKeep(request: Request, reply: Response): Promise<boolean> {
  if (!reply.ok || new URL(request.url).pathname !== PAGE) return reply.ok
  const scripts = await scriptsIn(reply)
  return scripts.length > 0 && scripts.every((script) => getCacheKeyForURL(script))
}

addPlugins([
  { cacheWillUpdate: async ({ request, response }) => ((await isFitToKeep(request, response)) ? response : null) },
])

// A new release's files wait while a page is downloading charts. A first visit's are in the browser's cache already.
if (self.registration.active)
  addPlugins([
    {
      requestWillFetch: async ({ request, event }) =>
        event.type === 'install' ? navigator.locks.request(LINK_LOCK, async () => request) : request,
    },
  ])

async function freshPage(signal?: AbortSignal): Promise<Response | undefined> {
  const reply = await fetch('/', { signal })
  return reply.ok && (await scriptsIn(reply)).length > 0 ? reply : undefined
}

async function missingFiles(cache: Cache): Promise<PrecacheEntry[]> {
  const kept = new Set((await cache.keys()).map(({ url }) => url))
  return FILES.filter(({ url }) => !kept.has(getCacheKeyForURL(url)!))
}

/** Workbox fetches files only while a worker installs, and a browser may empty the cache at any time after. */
async function restore(cache: Cache, { url, integrity }: PrecacheEntry): Promise<void> {
  const request = new Request(url, { integrity, signal: AbortSignal.timeout(RESTORE_TIMEOUT) })
  const reply = await fetch(request)
  if (await isFitToKeep(request, reply)) await cache.put(getCacheKeyForURL(url)!, reply)
}

async function launch({ request }: { request: Request }): Promise<Response> {
  const cache = await caches.open(cacheNames.precache)
  const [kept, missing, isOutdated] = await Promise.all([
    matchPrecache(PAGE),
    missingFiles(cache),
    caches.has(OUTDATED),
  ])
  if (kept && missing.length === 0 && !isOutdated) return kept
  // The browser looks for a newer worker at every launch. If its files have not all come by the next, that one uses the network.
  const fresh = await freshPage(kept && AbortSignal.timeout(PAGE_TIMEOUT)).catch(() => undefined)
  // The page waits for these: it needs most of them, and will say that the app is saved.
  if (fresh) await Promise.allSettled(missing.map((file) => restore(cache, file)))
  return fresh ?? kept ?? fetch(request)
}

registerRoute(new NavigationRoute(launch, { denylist: [/^\/api\//, /\.\w+$/] }))
precacheAndRoute(FILES)

self.addEventListener('install', (event) => {
  void self.skipWaiting()
  if (self.registration.active) event.waitUntil(caches.open(OUTDATED))
})
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([caches.delete(OUTDATED), self.clients.claim()])),
)
