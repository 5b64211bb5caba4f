// What the app asks of the place where it runs. A phone needs little of it; a browser's twin does the rest.
export function declareLanguage(_language: string): void {}

/** Asks that what is stored be kept when the disk runs low. */
export function askToKeepStorage(): void {}

/** Hears of errors that nothing caught. The system still deals with them. */
export function watchUncaughtErrors(onError: (error: unknown) => void): () => void {
  const usual = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    onError(error)
    usual(error, isFatal)
  })
  return () => ErrorUtils.setGlobalHandler(usual)
}
