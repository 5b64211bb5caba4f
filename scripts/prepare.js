// Builds the package when npm packs it or installs it from git. JavaScript, because nothing is installed yet.
import { execSync } from 'node:child_process'

const isPnpm = process.env.npm_config_user_agent?.startsWith('pnpm')

// pnpm runs this after every install, and its own commands build what they need.
if (!isPnpm && process.env.npm_config_ignore_scripts !== 'true') {
  // npm passes on --force for a git install, which would make pnpm fetch every platform's binaries.
  // CI lets pnpm replace npm's node_modules without asking.
  const env = { ...process.env, npm_config_force: undefined, NODE_ENV: undefined, CI: 'true' }
  // Standard output is kept for what `npm pack` prints.
  const options = { env, stdio: ['ignore', 2, 2] }
  execSync('npx --yes pnpm@10 install && npx --yes pnpm@10 build', options)
}
