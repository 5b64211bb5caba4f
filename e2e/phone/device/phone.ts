// Runs a phone's release bundle in Node, on stand-ins for the native side. It shows that the real modules load and
// work together. Nothing is laid out, and a worklet never runs on a thread of its own.
import { readFileSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import { createContext, runInContext, Script } from 'node:vm'

import { expoGlobal } from './expoModules'
import { nothing, WINDOW, withAnyMember, type Bag, type Host } from './host'
import { createRenderer, type View } from './renderer'
import { emitDeviceEvent, turboModules } from './turboModules'

export interface PhoneOptions extends Pick<Host, 'platform' | 'storage' | 'server' | 'fail'> {
  /** The path of a bundle that is not bytecode. */
  bundle: string
  /** Source that runs in the app's realm before the bundle, for example to count calls or to set the clock. */
  prelude?: string
  /** Hears the process's CPU time for each task of the app, in ms, with the promises that it settled. */
  onTask?: (ms: number) => void
}

export interface Phone {
  global: Bag
  views: () => View[]
  testIds: () => string[]
  /** The files that image views show. */
  pictures: () => Uint8Array[]
  /** Waits for as long as it takes, so the caller needs a time limit of its own. */
  until: (isTrue: () => unknown) => Promise<void>
  /** Each of these waits for a view with that testID. */
  press: (testId: string) => Promise<void>
  type: (testId: string, text: string) => Promise<void>
  focus: (testId: string) => Promise<void>
  /** Tells a view that it fills the window. */
  layOut: (testId: string) => Promise<void>
  /** Opens one of the app's paths as a link from outside does. */
  open: (path: string) => void
  setAppState: (state: 'active' | 'background') => void
  /** Nothing more of the app runs. */
  stop: () => void
}

const FRAME_MS = 16

function cpuTime(): number {
  const { user, system } = process.cpuUsage()
  return (user + system) / 1000
}

function timers(run: (work: () => void) => void): Bag {
  let lastId = 0
  const handles = new Map<number, NodeJS.Timeout>()
  const numbered =
    (start: (work: () => void, ms: number) => NodeJS.Timeout) =>
    (work: (...given: unknown[]) => void, ms = 0, ...given: unknown[]): number => {
      handles.set(
        ++lastId,
        start(() => run(() => work(...given)), ms),
      )
      return lastId
    }
  const cancel = (id: number): void => clearTimeout(handles.get(id))
  return {
    setTimeout: numbered(setTimeout),
    setInterval: numbered(setInterval),
    requestAnimationFrame: (work: (time: number) => void) =>
      numbered(setTimeout)(() => work(performance.now()), FRAME_MS),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    cancelAllTimers: () => handles.forEach(clearTimeout),
  }
}

const engineGlobals = (host: Host): Bag => ({
  RN$Bridgeless: true,
  RN$registerCallableModule: nothing,
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$LegacyInterop_UIManager_getConstants: () => ({ genericDirectEventTypes: {} }),
  // React Native then keeps the engine's promises, whose unhandled rejections Node reports.
  HermesInternal: withAnyMember({ hasPromise: () => true }),
  // Level 3 is `console.error`.
  nativeLoggingHook: (message: string, level: number) => level >= 3 && setTimeout(host.fail, 0, message),
  nativePerformanceNow: () => performance.now(),
  __nativeComponentRegistry__hasComponent: () => true,
  __workletsModuleProxy: withAnyMember({}, (name) => (name.startsWith('create') ? host.appObject : nothing)),
  // With this flag, which is on in a real build, a shared value is read without asking the UI thread.
  __reanimatedModuleProxy: withAnyMember({
    getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  }),
  TextEncoder,
})

export function startPhone({ bundle, prelude = '', onTask, ...given }: PhoneOptions): Phone {
  let isStopped = false
  function run(work: () => void): void {
    if (isStopped) return
    const start = cpuTime()
    // A tick that a microtask queues runs once every microtask has.
    if (onTask) queueMicrotask(() => process.nextTick(() => onTask(cpuTime() - start)))
    work()
  }
  const global = createContext()
  const post: Host['post'] = (work) => void setImmediate(run, work)
  const host: Host = {
    ...given,
    global,
    post,
    answer: (result) =>
      new Promise((resolve, reject) =>
        Promise.resolve(result).then(
          (value) => post(() => resolve(value)),
          (error) => post(() => reject(error)),
        ),
      ),
    appBytes: runInContext('(bytes) => new Uint8Array(bytes)', global),
    appObject: runInContext('() => ({})', global),
  }
  const { manager, views, dispatch } = createRenderer(host)
  const { cancelAllTimers, ...timerGlobals } = timers(run)
  Object.assign(global, engineGlobals(host), timerGlobals, {
    nativeModuleProxy: turboModules(host),
    nativeFabricUIManager: manager,
    expo: expoGlobal(host),
  })

  runInContext(prelude, global)
  const script = new Script(readFileSync(bundle, 'utf8'), { filename: bundle })
  post(() => script.runInContext(global))
  post(() => global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }))

  async function until(isTrue: () => unknown): Promise<void> {
    while (!isTrue()) await sleep(FRAME_MS)
  }
  async function find(testId: string): Promise<View> {
    const look = (): View | undefined => views().findLast(({ props }) => props.testID === testId)
    await until(look)
    return look()!
  }
  let keystrokes = 0
  return {
    global,
    views,
    until,
    testIds: () => views().flatMap(({ props }) => props.testID ?? []),
    pictures: () => views().flatMap(({ props }) => given.storage.files.get(props.source?.[0]?.uri) ?? []),
    async press(testId) {
      const view = await find(testId)
      // A tile's tap is a native gesture, so it is pressed as a screen reader would press it.
      if (view.props.accessibilityActions) dispatch(view, 'topAccessibilityAction', { actionName: 'activate' })
      else dispatch(view, 'topClick', {})
    },
    type: async (testId, text) => dispatch(await find(testId), 'topChange', { text, eventCount: ++keystrokes }),
    layOut: async (testId) => dispatch(await find(testId), 'topLayout', { layout: { x: 0, y: 0, ...WINDOW } }),
    focus: async (testId) => dispatch(await find(testId), 'topFocus', {}),
    open: (path) => emitDeviceEvent(host, 'url', { url: `weatherchartviewer:/${path}` }),
    setAppState: (state) => emitDeviceEvent(host, 'appStateDidChange', { app_state: state }),
    stop() {
      isStopped = true
      cancelAllTimers()
    },
  }
}
