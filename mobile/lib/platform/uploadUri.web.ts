// A browser is given the bytes.
export const uploadUri = (_path: string): string | undefined => undefined
