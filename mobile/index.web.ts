// A browser's entry. Its root draws Home, and only then starts the router.
import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { BrowserRoot } from './components/browser/BrowserRoot'

registerRootComponent(BrowserRoot)
