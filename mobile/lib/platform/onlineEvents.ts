// On a phone, NetInfo hears of every change of link by itself.
export const watchOnlineEvents =
  (_listener: () => void): (() => void) =>
  () =>
    undefined
