// The system's background refresh, which wakes the app now and then while it has a network.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'refresh-pins'
/** In minutes. The system chooses the moment, and may wait far longer. */
const LEAST_INTERVAL = 60

/** Call it as the entry loads: a launch for the task draws nothing, and unregisters a task that is not defined. */
export function defineBackgroundRefresh(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
}

export const setBackgroundRefresh = (isOn: boolean): Promise<void> =>
  isOn ? registerTaskAsync(TASK, { minimumInterval: LEAST_INTERVAL }) : unregisterTaskAsync(TASK)
