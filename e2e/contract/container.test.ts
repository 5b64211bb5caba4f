// What the Dockerfile and compose.yaml say, run outside a container. package.test.ts covers the tarball that they install.
import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { promisify } from 'node:util'

import { canRunPostgres, startPostgres } from '@chart-viewer/stand-ins/postgres'
import { expect, onTestFinished, test } from 'vitest'
import { parse } from 'yaml'

import shipped from '../../package.json'
import { register } from '../support/chart-client'
import { startStack } from '../support/stack'

const read = (name: string) => readFileSync(new URL(`../../${name}`, import.meta.url), 'utf8')
const dockerfile = read('Dockerfile').replaceAll('\\\n', '')
const instruction = (name: string) => new RegExp(`^${name} (.*)`, 'm').exec(dockerfile)[1]
const imageSettings = Object.fromEntries(
  instruction('ENV')
    .split(' ')
    .map((setting) => setting.split('=')),
)
const { server, database } = parse(read('compose.yaml')).services

test('the image runs the package’s command with no shell, and nothing runs as root', () => {
  expect(dockerfile).toContain(`npm install --global /source/${shipped.name}-*.tgz`)
  expect(JSON.parse(instruction('ENTRYPOINT'))).toEqual(Object.keys(shipped.bin))
  expect([instruction('USER'), database.user]).toEqual(['node', 'postgres'])
})

test('the two files agree on the port, the data folder and the database', () => {
  expect(server.ports).toEqual([`127.0.0.1:3000:${imageSettings.PORT}`])
  expect(instruction('VOLUME')).toBe(imageSettings.DATA_DIR)
  expect(server.volumes).toEqual([`data:${imageSettings.DATA_DIR}`])
  const { POSTGRES_USER, POSTGRES_DB, POSTGRES_PASSWORD } = database.environment
  expect(server.environment).toMatchObject({
    DATABASE_URL: `postgres://${POSTGRES_USER}@database:5432/${POSTGRES_DB}`,
    PGPASSWORD: POSTGRES_PASSWORD,
  })
})

test('nothing that git ignores, such as the file of passwords, is copied into the image', () => {
  const patterns = (name: string) => read(name).match(/^[^#\s].*/gm)
  const fromRoot = (pattern: string) => (pattern.startsWith('/') ? pattern.slice(1) : `**/${pattern}`)
  const ignored = patterns('.gitignore').map((pattern) => fromRoot(pattern).replace(/\/$/, ''))
  expect(patterns('.dockerignore')).toEqual(expect.arrayContaining(ignored))
})

test.skipIf(!canRunPostgres)('on their settings the server is healthy, keeps its data and stops cleanly', async () => {
  const postgres = await startPostgres()
  onTestFinished(postgres.close)
  const { NODE_ENV } = imageSettings
  const env = { NODE_ENV, ...server.environment, SYNC_STORAGE_MB: '', DATABASE_URL: postgres.url }
  const stack = await startStack({ env })
  onTestFinished(stack.stop)
  const [program, ...words] = JSON.parse(/CMD (.*)/.exec(instruction('HEALTHCHECK'))[1])
  const checkHealth = () =>
    promisify(execFile)(program, words, { env: { ...process.env, PORT: new URL(stack.url).port } })

  await checkHealth()
  const client = await register(stack.url)
  const { issue } = await client.image('asas')
  await stack.server.stop('SIGTERM')
  expect(stack.server.process.exitCode).toBe(0)
  await expect(checkHealth()).rejects.toMatchObject({ code: 1 })

  await stack.restart()
  expect((await client.image('asas')).issue).toEqual(issue)
})
