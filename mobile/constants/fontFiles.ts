// The text faces' files.
export { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold'
export { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
export { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
