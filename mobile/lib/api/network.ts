// The device's hint about its connection. It words messages and prompts retries; it never blocks a request.
import NetInfo from '@react-native-community/netinfo'

import { serverAddress } from '@/lib/platform/serverAddress'

export const apiAddress = `${serverAddress.replace(/\/+$/, '')}/api`

let hasNetwork = true
let reachesServer = true
const listeners = new Set<() => void>()

export const looksOffline = (): boolean => !hasNetwork

export function onReconnect(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function watchNetwork(): () => void {
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${apiAddress}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  })
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const before = reachesServer
    hasNetwork = isConnected !== false
    reachesServer = hasNetwork && isInternetReachable !== false
    if (reachesServer && !before) for (const listener of listeners) listener()
  })
}
