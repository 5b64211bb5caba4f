// Installs WebKitGTK and Firefox from Debian's packages. Where it cannot, their tests are skipped, and it says why.
import { spawnSync } from 'node:child_process'

import { canInstallPackages, findProgram, installPackages } from '../support/programs'

export const findFirefox = (): string | undefined => findProgram('firefox-esr')

export const hasWebKit = (): boolean =>
  ['WebKitWebDriver', 'xvfb-run', 'xauth'].every(findProgram) &&
  spawnSync('gjs', ['-c', 'imports.gi.versions.WebKit2 = "4.1"; imports.gi.WebKit2']).status === 0

const BROWSERS = [
  { name: 'Firefox', isHere: findFirefox, packages: ['firefox-esr'] },
  { name: 'WebKit', isHere: hasWebKit, packages: ['webkit2gtk-driver', 'gir1.2-webkit2-4.1', 'gjs', 'xvfb', 'xauth'] },
]

export default function ensureOtherBrowsers(): void {
  for (const { name, isHere, packages } of BROWSERS) {
    if (isHere()) continue
    if (canInstallPackages()) installPackages(packages)
    if (isHere()) continue
    const cause = canInstallPackages() ? 'apt-get could not install' : 'only root on Debian can install'
    console.warn(`The ${name} tests are skipped: ${cause} ${packages.join(', ')}.`)
  }
}
