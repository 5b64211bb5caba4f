// A browser wakes no page.
export const defineBackgroundRefresh = (): void => undefined
export const setBackgroundRefresh = async (): Promise<void> => undefined
