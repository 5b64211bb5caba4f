// A new tab keeps the app, and any unsaved work, open.
export const openPage = (address: string): void => void window.open(address, '_blank', 'noopener,noreferrer')
