// The entry. A background launch draws no screen, so its task is defined here and not by a route.
import 'expo-router/entry'

import './lib/shell/backgroundLaunch'
