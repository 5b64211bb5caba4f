// The app's own code. On a phone all of it is installed; a browser's twin must fetch and keep it.

/** `onTraffic` subscribes to signs that charts are coming over the link. */
export function keepAppCode(_onTraffic: (listener: () => void) => () => void): () => void {
  return () => undefined
}
