// What the app asks of the browser that it runs in.

/** Screen readers pick their voice, and browsers their kanji forms, by the page's language. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language
}

// There is no such API on a plain http address.
export const askToKeepStorage = (): void => void navigator.storage?.persist?.().catch(() => undefined)

export function watchUncaughtErrors(onError: (error: unknown) => void): () => void {
  const watching = new AbortController()
  addEventListener('error', ({ error }) => onError(error), { signal: watching.signal })
  addEventListener('unhandledrejection', ({ reason }) => onError(reason), { signal: watching.signal })
  return () => watching.abort()
}
