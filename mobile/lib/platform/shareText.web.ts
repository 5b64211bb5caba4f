// Hands a link to the system's share sheet, in a browser that has one.

const share = (url: string): Promise<unknown> =>
  navigator.share({ url }).catch((error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error)))

export const shareText = 'share' in navigator ? share : null
