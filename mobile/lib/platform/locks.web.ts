// The browser's own locks, which all of the app's tabs share.
//
// A lock can reach the next tab before the last holder's writes to local storage do. So each holder ends by counting
// its turn in local storage, and shows that number for a while as the name of another lock, which every tab sees at
// once. The next holder waits until its own view of local storage has that number, and with it all earlier writes.
import { createLocalLocks, type Locks } from './localLocks'

const TURN_SHOWN_FOR = 2000
const LOOK_AGAIN_AFTER = 4

const hideLastTurn = new Map<string, () => void>()

async function waitForLastTurn(key: string): Promise<number> {
  for (;;) {
    const { held = [] } = await navigator.locks.query()
    const shown = held.flatMap(({ name }) => (name?.startsWith(`${key}#`) ? Number(name.slice(key.length + 1)) : []))
    const turn = Number(localStorage.getItem(key)) || 0
    if (shown.every((number) => number <= turn)) return turn
    await new Promise((resolve) => setTimeout(resolve, LOOK_AGAIN_AFTER))
  }
}

function endTurn(key: string, turn: number): Promise<void> {
  return new Promise((resolve, reject) => {
    localStorage.setItem(key, String(turn))
    const show = (): Promise<void> =>
      new Promise((hide) => {
        hideLastTurn.get(key)?.()
        hideLastTurn.set(key, hide)
        setTimeout(hide, TURN_SHOWN_FOR)
        resolve()
      })
    navigator.locks.request(`${key}#${turn}`, { mode: 'shared' }, show).catch(reject)
  })
}

const browserLocks: Locks = {
  withLock: async (name, work) =>
    await navigator.locks.request(name, async () => {
      const key = `lock-turn/${name}`
      const lastTurn = await waitForLastTurn(key)
      // A full local storage must not stop the work that makes room in it.
      return work().finally(() => endTurn(key, lastTurn + 1).catch(() => undefined))
    }),
}

// A page served over plain HTTP from another machine has no locks.
export const locks: Locks = isSecureContext ? browserLocks : createLocalLocks()
