// Some rules are tried on the whole catalogue, which on a busy machine takes more than the usual five seconds.
import { defineConfig } from 'vitest/config'

export default defineConfig({ test: { testTimeout: 120_000 } })
