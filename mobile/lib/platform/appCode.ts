// Keeps the app's own code for a start with no network. On a phone it is installed already.

/** `onTraffic` subscribes to the progress of chart downloads. */
export function keepAppCode(_onTraffic: (listener: () => void) => () => void): () => void {
  return () => undefined
}
