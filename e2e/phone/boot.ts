// Runs a phone's bundle in Node, on stand-ins for the native side, until a screen is drawn. It shows that the real
// modules load and render together. Nothing is laid out, and a worklet never runs on a thread of its own.
import { readFileSync } from 'node:fs'
import { createContext, runInContext } from 'node:vm'

type Bag = Record<string | symbol, any>

interface View {
  name: string
  props: Bag
  children: View[]
}

const nothing = (): undefined => undefined
const subscription = () => ({ remove: nothing })

/** Has `known`, and for any other name a method that does nothing. */
const withAnyMethod = (known: Bag = {}, method: (name: string) => unknown = () => nothing): Bag =>
  new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name === 'symbol' || name === 'then' ? target[name] : method(name),
  })

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 }
const INSETS = { insets: { top: 47, bottom: 34, left: 0, right: 0 }, frame: { x: 0, y: 0, ...WINDOW } }

function turboModules(platform: string, stored: Map<string, string>, fail: (error: unknown) => void): Bag {
  const constants = (values: Bag): Bag => ({ getConstants: () => values })
  const storage = {
    getAllKeys: (done: Function) => done(null, [...stored.keys()]),
    multiGet: (keys: string[], done: Function) =>
      done(
        null,
        keys.map((key) => [key, stored.get(key) ?? null]),
      ),
    multiSet: (pairs: [string, string][], done: Function) => done(void pairs.forEach((pair) => stored.set(...pair))),
    multiRemove: (keys: string[], done: Function) => done(void keys.forEach((key) => stored.delete(key))),
  }
  const known: Bag = {
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    PlatformConstants: constants({
      osVersion: '26.0',
      Version: 36,
      interfaceIdiom: 'phone',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SourceCode: constants({ scriptURL: `file:///${platform}.bundle` }),
    AppState: constants({ initialAppState: 'active' }),
    ExceptionsManager: {
      reportException: ({ message, stack }: Bag) =>
        fail(
          [message, ...stack.map(({ methodName, lineNumber }: Bag) => `  at ${methodName} (line ${lineNumber})`)].join(
            '\n',
          ),
        ),
    },
    RNCAsyncStorage: storage,
    RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false }) },
    RNCSafeAreaContext: constants({ initialWindowMetrics: INSETS }),
    NativeMicrotasksCxx: { queueMicrotask },
    LinkingManager: { getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    RNGestureHandlerModule: { install: () => true },
  }
  // Without these, React Native uses its own JavaScript.
  const absent =
    /^(PlatformLocalStorage|RNC_Async|EXDevLauncher|NativePerformance|UIManager$|RuntimeScheduler|NativeUnimoduleProxy)/
  return withAnyMethod({}, (name) => (absent.test(name) ? null : withAnyMethod({ ...constants({}), ...known[name] })))
}

function expoGlobal(): Bag {
  class Emitter {
    addListener = subscription
    removeAllListeners = nothing
  }
  class Entry extends Emitter {
    exists = false
    constructor(public uri: string) {
      super()
    }
    validatePath(): void {}
    listAsRecords(): [] {
      return []
    }
  }
  const known: Bag = {
    ExponentConstants: { manifest: JSON.stringify({ scheme: 'weatherchartviewer' }), executionEnvironment: 'bare' },
    ExpoLocalization: { getLocales: () => [{ languageCode: 'en' }] },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    FileSystem: { documentDirectory: 'file:///documents/', FileSystemFile: Entry, FileSystemDirectory: Entry },
    ExpoCrypto: { randomUUID: () => crypto.randomUUID() },
    ExpoLinking: { getLinkingURL: () => null },
  }
  const member = (name: string): unknown => {
    if (/^[A-Z]/.test(name)) return class extends Emitter {}
    return name.endsWith('Async') ? async () => null : nothing
  }
  const absent = /^(ExpoGo|ExpoUpdates|EXDevLauncher|ExpoObserve|ExpoAppMetrics)/
  return {
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    SharedRef: Emitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: withAnyMethod({}, (name) =>
      absent.test(name) ? undefined : withAnyMethod({ addListener: subscription, ...known[name] }, member),
    ),
  }
}

/** The worklets library copies only objects of its own realm. */
const nativeObject = (): Bag => runInContext('({})', device)

const newView = (name: string, props: Bag, children: View[]): View =>
  Object.defineProperties(nativeObject(), {
    name: { value: name },
    props: { value: props },
    children: { value: children },
  }) as View

function renderer(onCommit: (views: View[]) => void): Bag {
  let dispatch: Function = nothing
  const unmeasured: unknown[] = []
  const clone = (view: View, props: Bag, children: View[]): View =>
    newView(view.name, { ...view.props, ...props }, children)
  return withAnyMethod({
    registerEventHandler: (handler: Function) => (dispatch = handler),
    createNode(_tag: number, name: string, _root: number, props: Bag, instance: unknown): View {
      // It draws nothing until it has been told its insets.
      if (name === 'RNCSafeAreaProvider') unmeasured.push(instance)
      return newView(name, { ...props }, [])
    },
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewProps: (view: View, props: Bag) => clone(view, props, view.children),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Bag) => clone(view, props, []),
    createChildSet: () => [],
    appendChild: (view: View, child: View) => view.children.push(child),
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, set: View[]) {
      onCommit(set)
      for (const instance of unmeasured.splice(0)) setTimeout(dispatch, 0, instance, 'topInsetsChange', INSETS)
    },
    unstable_DiscreteEventPriority: 1,
    unstable_DefaultEventPriority: 2,
  })
}

const testIdsIn = (views: View[]): string[] =>
  views.flatMap(({ props, children }) => [props.testID ?? [], testIdsIn(children)].flat())

const [bundle, platform, entries, awaited] = process.argv.slice(2) as [string, string, string, string]

function fail(error: unknown): never {
  console.error((error as Error | undefined)?.stack ?? error)
  process.exit(1)
}
process.on('uncaughtException', fail).on('unhandledRejection', fail)

let drawn: View[] = []
const outline = ({ name, children }: View): string => `${name}(${children.map(outline).join(' ')})`
process.on('SIGTERM', () => fail(`It drew only: ${drawn.map(outline)}`))

let timers = 0
const handles = new Map<number, NodeJS.Timeout>()
const numbered =
  (start: typeof setTimeout) =>
  (run: () => void, ms = 0) => (handles.set(++timers, start(run, ms)), timers)
const cancel = (id: number): void => clearTimeout(handles.get(id))
const modules = turboModules(platform, new Map(JSON.parse(entries)), fail)

const device = createContext({
  RN$Bridgeless: true,
  RN$registerCallableModule: nothing,
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  // React Native then keeps the engine's promises, whose unhandled rejections Node reports.
  HermesInternal: withAnyMethod({ hasPromise: () => true }),
  RN$LegacyInterop_UIManager_getConstants: () => ({ genericDirectEventTypes: {} }),
  nativeModuleProxy: modules,
  nativeLoggingHook: (message: string, level: number) => level >= 3 && setTimeout(fail, 0, message),
  nativePerformanceNow: () => performance.now(),
  __nativeComponentRegistry__hasComponent: () => true,
  nativeFabricUIManager: renderer((views) => (drawn = views)),
  expo: expoGlobal(),
  __workletsModuleProxy: withAnyMethod({}, (name) => (name.startsWith('create') ? () => nativeObject() : nothing)),
  // With this flag, which is on in a real build, a shared value is read without asking the UI thread.
  __reanimatedModuleProxy: withAnyMethod({
    getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  }),
  TextEncoder,
  setTimeout: numbered(setTimeout),
  setInterval: numbered(setInterval as typeof setTimeout),
  requestAnimationFrame: (run: (time: number) => void) => numbered(setTimeout)(() => run(performance.now()), 16),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
})
runInContext(readFileSync(bundle, 'utf8'), device, { filename: bundle })
device.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true })

const SETTLING = 1000
const looking = setInterval(() => {
  const shown = testIdsIn(drawn)
  if (shown.includes('fault')) fail('A screen failed to draw.')
  if (!shown.includes(awaited)) return
  clearInterval(looking)
  // What runs just after the first frame can fail too.
  setTimeout(() => process.stdout.write(JSON.stringify(shown), () => process.exit(0)), SETTLING)
}, 20)
