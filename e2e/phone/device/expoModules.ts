// Stand-ins for Expo's native modules: files, fetch, secrets and pictures work, and the rest do nothing.
import { randomFillSync, randomUUID } from 'node:crypto'

import { CACHES, DOCUMENTS, nothing, send, withAnyMember, type Bag, type Host } from './host'

class NativeObject {
  addListener(): { remove: () => void } {
    return { remove: nothing }
  }
  removeListener(): void {}
  removeAllListeners(): void {}
  release(): void {}
}

function fileSystem({ storage: { files }, answer, appBytes }: Host): Bag {
  class Entry extends NativeObject {
    constructor(public uri: string) {
      super()
    }
    validatePath(): void {}
  }
  class FileSystemFile extends Entry {
    get exists(): boolean {
      return files.has(this.uri)
    }
    get size(): number {
      return files.get(this.uri)?.length ?? 0
    }
    create(): void {
      files.set(this.uri, new Uint8Array())
    }
    write(content: string | Uint8Array): void {
      files.set(this.uri, Buffer.from(content))
    }
    bytesSync(): Uint8Array {
      if (!this.exists) throw new Error(`There is no file ${this.uri}`)
      return appBytes(files.get(this.uri)!)
    }
    async bytes(): Promise<Uint8Array> {
      return answer(this.bytesSync())
    }
    delete(): void {
      files.delete(this.uri)
    }
    move({ uri }: Entry): Promise<void> {
      files.set(uri, files.get(this.uri)!)
      this.delete()
      this.uri = uri
      return answer(undefined)
    }
  }
  class FileSystemDirectory extends Entry {
    get exists(): boolean {
      return this.listAsRecords().length > 0
    }
    create(): void {}
    info(): { files: string[] } {
      return { files: this.listAsRecords().map(({ uri }) => uri.slice(uri.lastIndexOf('/') + 1)) }
    }
    listAsRecords(): { uri: string; isDirectory: boolean }[] {
      const folder = this.uri.replace(/\/?$/, '/')
      return [...files.keys()].filter((uri) => uri.startsWith(folder)).map((uri) => ({ uri, isDirectory: false }))
    }
  }
  return { documentDirectory: DOCUMENTS, cacheDirectory: CACHES, FileSystemFile, FileSystemDirectory }
}

/** A reply arrives whole. */
function fetchModule(host: Host): Bag {
  const replies = new WeakMap<object, [Response, Uint8Array]>()
  class NativeResponse extends NativeObject {
    get status(): number {
      return replies.get(this)![0].status
    }
    get _rawHeaders(): [string, string][] {
      return [...replies.get(this)![0].headers]
    }
    startStreaming(): Promise<Uint8Array> {
      return host.answer(host.appBytes(replies.get(this)![1]))
    }
    async arrayBuffer(): Promise<ArrayBufferLike> {
      return (await this.startStreaming()).buffer
    }
    text(): Promise<string> {
      return host.answer(Buffer.from(replies.get(this)![1]).toString())
    }
    cancelStreaming(): void {}
  }
  class NativeRequest extends NativeObject {
    constructor(private response: NativeResponse) {
      super()
    }
    async start(url: string, { method, headers }: Bag, body: Uint8Array | null): Promise<void> {
      // Waiting first keeps the server's work out of the app's task.
      await new Promise(setImmediate)
      replies.set(
        this.response,
        await host.answer(send(host, url, { method, headers, body: body && Buffer.from(body) })),
      )
    }
    cancel(): void {}
  }
  return { NativeRequest, NativeResponse }
}

/** The result is a copy of the source, so that a test can still read which picture it was made from. */
function imageManipulator({ storage: { files }, answer }: Host): Bag {
  function manipulate(source: string): Bag {
    function saveAsync(): Promise<Bag> {
      const uri = `${CACHES}${randomUUID()}.png`
      files.set(uri, files.get(source)!)
      return answer({ uri })
    }
    return withAnyMember({ renderAsync: () => answer(withAnyMember({ saveAsync })) })
  }
  return { manipulate }
}

const ABSENT = /^(ExpoGo|ExpoUpdates|EXDevLauncher|ExpoObserve|ExpoAppMetrics)/

/** The global `expo`. */
export function expoGlobal(host: Host): Bag {
  const { secrets } = host.storage
  const known: Bag = {
    ExponentConstants: { manifest: JSON.stringify({ scheme: 'weatherchartviewer' }), executionEnvironment: 'bare' },
    ExpoLocalization: { getLocales: () => [{ languageCode: 'en' }] },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoCrypto: { randomUUID, getRandomValues: randomFillSync },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoSecureStore: {
      getValueWithKeyAsync: (name: string) => host.answer(secrets.get(name) ?? null),
      setValueWithKeyAsync: (value: string, name: string) => host.answer(void secrets.set(name, value)),
      deleteValueWithKeyAsync: (name: string) => host.answer(void secrets.delete(name)),
    },
    FileSystem: fileSystem(host),
    ExpoFetchModule: fetchModule(host),
    ExpoImageManipulator: imageManipulator(host),
  }
  const invent = (member: string): unknown => {
    if (/^[A-Z]/.test(member)) return class extends NativeObject {}
    return member.endsWith('Async') ? async () => null : nothing
  }
  const { addListener } = NativeObject.prototype
  return {
    EventEmitter: NativeObject,
    NativeModule: NativeObject,
    SharedObject: NativeObject,
    SharedRef: NativeObject,
    getViewConfig: (module: string) => ({
      validAttributes: module === 'ExpoImage' ? { source: true } : {},
      directEventTypes: {},
    }),
    modules: withAnyMember({}, (name) =>
      ABSENT.test(name) ? undefined : withAnyMember({ addListener, ...known[name] }, invent),
    ),
  }
}
