// Everything that runs in Node. The app's own tests run under jest-expo, from mobile/.
import { defineConfig } from 'vitest/config'

export default defineConfig({ test: { projects: ['core', 'server', 'stand-ins', 'e2e'] } })
