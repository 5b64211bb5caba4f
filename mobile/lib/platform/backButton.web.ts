// A browser's Back button belongs to its history, so a pane is closed by its own button alone.
export function useBackButton(_onBack: () => void): void {}
