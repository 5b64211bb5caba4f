// A built web app is served by the backend itself.
export const serverAddress: string = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin
