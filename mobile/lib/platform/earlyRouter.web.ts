// Home takes taps before the router runs. The router's own queue would keep them, but drop Home from the history.
import { router } from 'expo-router'

let waiting: (() => void)[] | null = []

export const whenRouterRuns = (work: () => void): void => void (waiting ? waiting.push(work) : work())

export function noteRouterRuns(): void {
  const due = waiting ?? []
  waiting = null
  for (const work of due) work()
}

export const earlyRouter: Pick<typeof router, 'navigate' | 'push'> = {
  navigate: (...given) => whenRouterRuns(() => router.navigate(...given)),
  push: (...given) => whenRouterRuns(() => router.push(...given)),
}
