// What is shipped: the npm tarball, its dependencies, and the generated list of charts.
import { execFileSync } from 'node:child_process'
import { existsSync, mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { CATALOGUE } from '@chart-viewer/core'
import { extract } from 'tar'
import { expect, onTestFinished, test } from 'vitest'

import { SERVER_ROOT, WEB_APP } from '@/lib/paths'
import { chartDocs } from '@/lib/sources/chart-docs'

import { register } from '../../e2e/support/chart-client'
import { startServer } from '../../e2e/support/stack'
import shipped from '../../package.json'
import server from '../package.json'
import { expectPicture } from './support/charts'

const ROOT = dirname(SERVER_ROOT)

test('docs/charts.md is current (`pnpm chart-docs` rewrites it)', () => {
  expect(readFileSync(join(ROOT, 'docs/charts.md'), 'utf8')).toBe(chartDocs())
})

test('docs/charts.md heads exactly one row with each id, and shares a row between charts of one address pattern', () => {
  const rows = chartDocs().match(/^\| `[^|]+/gm)!
  const ids = rows.flatMap((row) => row.match(/(?<=`)[\w-]+(?=`)/g)!)
  expect(ids.sort()).toEqual(CATALOGUE.map(({ id }) => id).sort())
  expect(chartDocs()).toMatch(
    /^\| `lsigp-201`, .*Lsigp_Fig\{END\}\.png.*, but fetched for `lsigp-204`, `lsigp-206` \|/m,
  )
})

test('the package depends on the exact versions that the server is built with', () => {
  expect(server.dependencies).toMatchObject(shipped.dependencies)
  expect(Object.values(shipped.dependencies).filter((version) => !/^\d/.test(version))).toEqual([])
})

test.skipIf(!existsSync(WEB_APP))(
  'the tarball serves charts and the web app with only its declared dependencies',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'packed-'))
    const tarball = execFileSync('npm', ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder], {
      cwd: ROOT,
    })
    await extract({ file: join(folder, tarball.toString().trim()), cwd: folder })
    for (const name of Object.keys(shipped.dependencies)) {
      const link = join(folder, 'node_modules', name)
      mkdirSync(dirname(link), { recursive: true })
      symlinkSync(realpathSync(join(SERVER_ROOT, 'node_modules', name)), link)
    }
    const command = [process.execPath, join('package', shipped.bin['weather-chart-viewer']), '--demo']
    const { url, stop } = await startServer({ NODE_PATH: '' }, command, folder)
    onTestFinished(() => stop().then(() => rmSync(folder, { recursive: true })))

    const picture = await (await register(url)).image('asas')
    await expectPicture(picture, 'asas', picture.issue.issueTimeUtc)
    const script = /src="(\/_expo[^"]+\/index-[^"]+)"/.exec(await (await fetch(url)).text())![1]
    const assets = (await (await fetch(url + script)).text()).match(/(?<=")\/assets\/[^"]+\.(ttf|woff2|png)/g)!
    const statuses = await Promise.all(assets.map(async (path) => (await fetch(url + path, { method: 'HEAD' })).status))
    expect(new Set(statuses)).toEqual(new Set([200]))
  },
)
