// A browser's tabs share one store, so a tab that missed another's change would write over it.
export function watchOtherTabs(onChange: (key: string, text: string | null) => void): () => void {
  // The event's own value may be older than what this tab has written since.
  const listener = ({ key }: StorageEvent): void => void (key !== null && onChange(key, localStorage.getItem(key)))
  addEventListener('storage', listener)
  return () => removeEventListener('storage', listener)
}
