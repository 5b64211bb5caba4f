// In Chromium NetInfo listens only to `navigator.connection`, which can stay silent as the network goes.
export function watchOnlineEvents(listener: () => void): () => void {
  const watching = new AbortController()
  for (const event of ['online', 'offline']) addEventListener(event, listener, { signal: watching.signal })
  return () => watching.abort()
}
