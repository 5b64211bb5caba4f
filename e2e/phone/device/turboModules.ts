// Stand-ins for React Native's own native modules, and for those of the libraries that are not Expo's.
import { INSETS, send, WINDOW, withAnyMember, type Bag, type Host } from './host'

export const emitDeviceEvent = (host: Host, name: string, payload: unknown): void =>
  host.post(() => host.global.__rctDeviceEventEmitter.emit(name, payload))

function asyncStorage({ storage: { entries }, post }: Host): Bag {
  return {
    getAllKeys: (done: Function) => post(() => done(null, [...entries.keys()])),
    multiGet(keys: string[], done: Function) {
      const pairs = keys.map((key) => [key, entries.get(key) ?? null])
      post(() => done(null, pairs))
    },
    multiSet(pairs: [string, string][], done: Function) {
      for (const pair of pairs) entries.set(...pair)
      post(() => done())
    },
    multiRemove(keys: string[], done: Function) {
      for (const key of keys) entries.delete(key)
      post(() => done())
    },
  }
}

/** What XMLHttpRequest calls. Its arguments differ by platform. */
function networking(host: Host): Bag {
  async function exchange(id: number, { method, url, headers, data, responseType }: Bag): Promise<void> {
    const body = data.base64 === undefined ? data.string : Buffer.from(data.base64, 'base64')
    try {
      const [reply, bytes] = await send(host, url, { method, headers, body })
      const text = Buffer.from(bytes).toString(responseType === 'base64' ? 'base64' : 'utf8')
      emitDeviceEvent(host, 'didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers), url])
      emitDeviceEvent(host, 'didReceiveNetworkData', [id, text])
      emitDeviceEvent(host, 'didCompleteNetworkResponse', [id, null, false])
    } catch (error) {
      emitDeviceEvent(host, 'didCompleteNetworkResponse', [id, String(error), false])
    }
  }
  let lastId = 0
  const sendRequest = {
    ios(query: Bag, onStart: Function): void {
      const id = ++lastId
      host.post(() => onStart(id))
      host.post(() => void exchange(id, query))
    },
    android(method: string, url: string, id: number, headers: string[][], data: Bag, responseType: string): void {
      host.post(() => void exchange(id, { method, url, headers, data, responseType }))
    },
  }
  return { sendRequest: sendRequest[host.platform] }
}

// React Native uses its own JavaScript in place of these. Expo also looks here for a module that it lacks.
const ABSENT =
  /^(PlatformLocalStorage|RNC_Async|NativePerformance|UIManager$|RuntimeScheduler|NativeUnimoduleProxy|EX|Expo)/

export function turboModules(host: Host): Bag {
  const constants = (values: Bag): Bag => ({ getConstants: () => values })
  const link = host.server
    ? { type: 'wifi', isConnected: true, isInternetReachable: true, details: { isConnectionExpensive: false } }
    : { type: 'none', isConnected: false, isInternetReachable: false }
  const known: Bag = {
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    PlatformConstants: constants({
      osVersion: '26.0',
      Version: 36,
      interfaceIdiom: 'phone',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SourceCode: constants({ scriptURL: `file:///${host.platform}.bundle` }),
    AppState: constants({ initialAppState: 'active' }),
    ExceptionsManager: {
      reportException({ message, stack }: Bag) {
        const frames = stack.map(({ methodName, lineNumber }: Bag) => `  at ${methodName} (line ${lineNumber})`)
        host.fail([message, ...frames].join('\n'))
      },
    },
    Networking: networking(host),
    RNCAsyncStorage: asyncStorage(host),
    RNCNetInfo: { getCurrentState: () => host.answer(link) },
    RNCSafeAreaContext: constants({ initialWindowMetrics: INSETS }),
    NativeDOMCxx: { getBoundingClientRect: () => [0, 0, 0, 0] },
    NativeMicrotasksCxx: { queueMicrotask },
    LinkingManager: { getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    RNGestureHandlerModule: { install: () => true },
  }
  return withAnyMember({}, (name) => (ABSENT.test(name) ? null : withAnyMember({ ...constants({}), ...known[name] })))
}
