// An IndexedDB store that lets go of its database when the page is left. WebKit freezes a page for the Back button
// with its transactions unfinished, and the next page of the app would wait behind them for good.
import { promisifyRequest, type UseStore } from 'idb-keyval'

export function openStore(databaseName: string, storeName: string): UseStore {
  let opening: Promise<IDBDatabase> | undefined
  const unfinished = new Set<IDBTransaction>()
  const forget = (): void => (opening = undefined)

  async function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(databaseName)
    request.onupgradeneeded = () => request.result.createObjectStore(storeName)
    const database = await promisifyRequest(request)
    // Safari closes a connection by itself at times.
    database.onclose = forget
    addEventListener('pagehide', ({ persisted }) => persisted && letGo(database))
    return database
  }

  function letGo(database: IDBDatabase): void {
    forget()
    database.close()
    for (const transaction of unfinished) {
      try {
        transaction.abort()
      } catch {
        // It is being committed already.
      }
    }
  }

  return async (mode, use) => {
    opening ??= open()
    opening.catch(forget)
    const transaction = (await opening).transaction(storeName, mode)
    unfinished.add(transaction)
    for (const end of ['complete', 'abort']) transaction.addEventListener(end, () => unfinished.delete(transaction))
    return use(transaction.objectStore(storeName))
  }
}
