// The server's log: one dated line for each thing that went wrong.
import { rootCause } from './errors'

export function logFailure(what: string, error: unknown): void {
  console.error(`${new Date().toISOString()} ${what}: ${rootCause(error)}`)
}
