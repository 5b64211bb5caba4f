// What the app does when the system wakes it: with no screen drawn, it may first have to read its storage.
import { saveInBackground } from '@/lib/offline/saving'
import { defineBackgroundRefresh } from '@/lib/platform/backgroundRefresh'
import { whenLoaded } from '@/lib/storage/disk'

import { prepareToDraw } from './startServices'

let isLoaded = false
whenLoaded(() => (isLoaded = true))

defineBackgroundRefresh(async () => {
  if (!isLoaded) await prepareToDraw()
  await saveInBackground()
})
