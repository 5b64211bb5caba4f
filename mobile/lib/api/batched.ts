// Joins the requests of one moment into one call.

/** Long enough for timers that fall due together to have run. */
const GATHER_FOR = 4

/** Each caller gets the whole reply of the call that its id went in. */
export function batched<T>(call: (ids: string[]) => Promise<T>, mostIds: number): (id: string) => Promise<T> {
  let open: { ids: Set<string>; reply: Promise<T> } | undefined
  return (id) => {
    if (!open || open.ids.size >= mostIds) {
      const ids = new Set<string>()
      const reply = new Promise((resolve) => setTimeout(resolve, GATHER_FOR)).then(() => {
        if (open?.ids === ids) open = undefined
        return call([...ids])
      })
      open = { ids, reply }
    }
    open.ids.add(id)
    return open.reply
  }
}
