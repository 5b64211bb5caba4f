// The router for whatever Home can reach. On a phone it runs before any screen; a browser's twin must wait for it.
import { router } from 'expo-router'

export const earlyRouter: Pick<typeof router, 'navigate' | 'push'> = router
