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
    // Waiting first keeps the native side's work out of the app's task.
    await new Promise(setImmediate)
    const body = data.base64 ? Buffer.from(data.base64, 'base64') : (host.storage.files.get(data.uri) ?? data.string)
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
      void exchange(id, query)
    },
    android(method: string, url: string, id: number, headers: string[][], data: Bag, responseType: string): void {
      void exchange(id, { method, url, headers, data, responseType })
    },
  }
  return { sendRequest: sendRequest[host.platform] }
}

const ROW_HEIGHT = 88

/** Enough for a virtualised list to draw one screenful: it places its rows absolutely, and itself fills the window. */
function measureLayout({ props }: Bag, _within: Bag, _onFail: Function, onSuccess: Function): void {
  onSuccess(0, 0, WINDOW.width, props.position === 'absolute' ? ROW_HEIGHT : WINDOW.height)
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
    NativeDOMCxx: { getBoundingClientRect: () => [0, 0, 0, 0], measureLayout },
    NativeMicrotasksCxx: { queueMicrotask },
    LinkingManager: { getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    RNGestureHandlerModule: { install: () => true },
  }
  return withAnyMember({}, (name) => (ABSENT.test(name) ? null : withAnyMember({ ...constants({}), ...known[name] })))
}
