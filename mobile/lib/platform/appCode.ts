// Keeps the app's own code for a start with no network. On a phone it is installed already.

export type AppCodeState = 'saved' | 'saving' | 'notSaved'

export const useAppCodeState = (): AppCodeState => 'saved'

/** `onTraffic` subscribes to the progress of chart downloads. */
export function keepAppCode(_onTraffic: (listener: () => void) => () => void): () => void {
  return () => undefined
}
