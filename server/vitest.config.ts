// The server's tests. Most start the built server, so `pnpm build server` comes first.
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { name: 'server', include: ['test/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
})
