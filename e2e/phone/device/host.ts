// What the stand-ins for a phone's native side share.

export type Bag = Record<string | symbol, any>

export type Platform = 'ios' | 'android'

/** Everything that outlives the app's process. The app changes it in place. */
export interface PhoneStorage {
  /** AsyncStorage. */
  entries: Map<string, string>
  /** By address, under `DOCUMENTS` or `CACHES`. */
  files: Map<string, Uint8Array>
  secrets: Map<string, string>
}

export const DOCUMENTS = 'file:///documents/'
export const CACHES = 'file:///caches/'

export interface Host {
  platform: Platform
  storage: PhoneStorage
  /** Answers the app's requests. Without it the phone is offline. */
  server?: (request: Request) => Promise<Response>
  /** The app's global object. */
  global: Bag
  /** Runs the app's code in a task of its own, as a call from the native side does. */
  post: (work: () => void) => void
  /** Settles like `result`, but in a task of its own. */
  answer: <T>(result: T | Promise<T>) => Promise<T>
  /** A copy that passes `instanceof` in the app. */
  appBytes: (bytes: Uint8Array) => Uint8Array
  /** The worklets library copies only objects of the app's own realm. */
  appObject: () => Bag
  fail: (error: unknown) => void
}

export const nothing = (): undefined => undefined

/** Has `known`, and for any other name whatever `invent` gives: by default a method that does nothing. */
export const withAnyMember = (known: Bag = {}, invent: (name: string) => unknown = () => nothing): Bag =>
  new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name === 'symbol' || name === 'then' ? target[name] : invent(name),
  })

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 }
export const INSETS = { insets: { top: 47, bottom: 34, left: 0, right: 0 }, frame: { x: 0, y: 0, ...WINDOW } }

export async function send({ server }: Host, url: string, init: RequestInit): Promise<[Response, Uint8Array]> {
  if (!server) throw new Error('The Internet connection appears to be offline.')
  const reply = await server(new Request(url, init))
  return [reply, new Uint8Array(await reply.arrayBuffer())]
}
