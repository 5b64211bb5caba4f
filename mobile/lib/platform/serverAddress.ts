// Where the backend is: the build's setting, or in development the machine that serves the bundle.
import Constants from 'expo-constants'

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'

export const serverAddress: string = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`
