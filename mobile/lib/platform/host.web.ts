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

/** A browser's Back belongs to its history. */
export const onBackButton = (_action: () => void) => (): void => undefined

const region = document.createElement('div')
region.setAttribute('aria-live', 'polite')
region.id = 'announcements'
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'
document.body.append(region)

/** Speaks a message through a live region that is not drawn. */
export function announce(message: string): void {
  region.textContent = message
}

/** A new tab keeps the app, and any unsaved work, open. */
export const openPage = (address: string): void => void window.open(address, '_blank', 'noopener,noreferrer')

/** A page cannot open its browser's settings. */
export const openSystemSettings: (() => Promise<void>) | null = null
