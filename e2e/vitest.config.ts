// Browser tests share the machine with a server and Chromium each, so they wait generously.
import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    globalSetup: ['./support/chromium.ts', './browsers/install.ts'],
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 45_000 } },
  },
})
