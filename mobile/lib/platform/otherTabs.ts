// Tells of entries that another copy of the app has changed. A phone runs only one.
export function watchOtherTabs(_onChange: (key: string, text: string | null) => void): () => void {
  return () => undefined
}
