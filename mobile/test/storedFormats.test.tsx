// What an earlier build stored opens whole. Every sample is the same device, in the formats of its day.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, within } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { Path } from 'react-native-svg'

import { inkColors } from '@/constants/ink'
import { queryClient } from '@/lib/api/queryClient'
import { history } from '@/lib/charts/history'
import { serverState } from '@/lib/charts/serverState'
import { pins } from '@/lib/pins/store'
import { usedTrials } from '@/lib/plan/trials'
import { files } from '@/lib/platform/files'
import { reports } from '@/lib/reports/store'
import { storageTrouble } from '@/lib/storage/disk'

import { createDevice } from '../../e2e/support/syncDevice'
import { api, launch, layOutPanes, picturesIn, press, setNetworkHint, settle } from './support/app'

const textsIn = (folder, pattern) =>
  readdirSync(join(__dirname, folder), { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => [name, readFileSync(join(__dirname, folder, name), 'utf8')])

const samples = textsIn('samples', /^storage-\d+\.json$/).map(([name, text]) => [name, JSON.parse(text)])

/** `wcv/report/{id}` at version 1 is `wcv/report 1`. The query cache calls its version `buster`. */
const formatOf = ([key, { v, buster }]) => `${key.split('/', 2).join('/')} ${v ?? buster}`
const sampled = samples.flatMap(([, { entries, secrets }]) => [
  ...Object.entries(entries).map(formatOf),
  ...Object.keys(secrets),
])
const notSampled = (formats) => formats.filter((format) => !sampled.includes(format))

test('every format and secret that the source declares has a sample', () => {
  const source = ['../lib', '../components']
    .flatMap((folder) => textsIn(folder, /\.tsx?$/))
    .map(([, text]) => text)
    .join('\n')
  const stores = source.split(/(?<!function )\bstored(?:Value|Collection)(?:<.*?>)?\(/).slice(1)
  const declared = [
    ...stores.map((call) => `wcv/${/^\s*'(.+?)'/.exec(call)?.[1]} ${/version: (\w+)/.exec(call)?.[1]}`),
    ...[...source.matchAll(/secrets\.write\('(.+?)'/g)].map(([, name]) => name),
  ]
  expect(declared).toEqual(expect.arrayContaining([expect.stringMatching(/^wcv\/pins /), 'sync-key']))
  expect(notSampled(declared)).toEqual([])
})

test.each(samples)('%s opens whole with no server, and then syncs', async (_, sample) => {
  await AsyncStorage.multiSet(Object.entries(sample.entries).map(([key, entry]) => [key, JSON.stringify(entry)]))
  for (const [name, value] of Object.entries(sample.secrets)) SecureStore.kept.set(name, value)
  for (const [path, base64] of Object.entries(sample.files)) await files.write(path, Buffer.from(base64, 'base64'))
  const shown = (testID) => picturesIn(screen.getByTestId(testID)).map((label) => label.split(' ', 2).join(' '))
  const inkColours = () =>
    within(screen.getByTestId('ink-lines'))
      .UNSAFE_getAllByType(Path)
      .map(({ props }) => props.stroke)
  api.setFault('unreachable')

  await launch('/')
  expect(storageTrouble.getState().damaged).toBe(0)
  const tiles = screen.getAllByTestId(/^pin-tile-/).map(({ props }) => props.testID)
  expect([...new Set(tiles.flatMap(shown))]).toEqual([
    'asas 2026-01-21T00:00:00.000Z',
    'aupq35 2026-01-21T00:00:00.000Z',
    'spas 2026-01-21T03:00:00.000Z',
  ])
  const { v: pinsVersion, data: sets } = sample.entries['wcv/pins']
  if (pinsVersion > 1) expect(pins.getState()).toEqual(sets)
  expect(usedTrials()).toEqual(['overlay'])
  expect(history.getState().map(({ chartDefId }) => chartDefId)).toEqual(['asas', 'aupq35', 'spas'])
  expect(serverState.getState()).toMatchObject({ clockOffset: 1200, demo: false })
  expect(queryClient.getQueryData(['times', 'asas']).issues).toHaveLength(3)

  await press('toast-action')
  await layOutPanes()
  expect(shown('ink-canvas')).toEqual(['asas 2026-01-21T00:00:00.000Z'])
  expect(inkColours()).toEqual([inkColors.red, inkColors.red])
  await press('ink-save')
  expect(screen.getByTestId('report-title')).toHaveDisplayValue('書きかけ')

  await launch('/reports')
  const rows = screen.getAllByTestId(/^report-row-/)
  expect(rows).toHaveLength(2)
  expect(rows[0]).toHaveTextContent(/Trough at 500 hPa.*同期待ち/)
  expect(rows[1]).toHaveTextContent(/寒冷前線の通過.*同期済み/)
  expect(shown('report-list')).toEqual(['aupq35 thumb', 'asas thumb'])
  await press(rows[1].props.testID)
  await layOutPanes()
  expect(screen.getByTestId('report-note-text')).toHaveTextContent('24時間後、低気圧は東へ進む。 Gale warning 🌀')
  expect(shown('report-image')).toEqual(['asas render'])
  await press('report-edit')
  await layOutPanes()
  expect(shown('ink-canvas')).toEqual(['asas 2026-01-21T00:00:00.000Z', 'fsas24 2026-01-21T00:00:00.000Z'])
  expect(screen.getByTestId('scene-layer')).toHaveStyle({ opacity: 0.65 })
  // One line, which the eraser has cut in two.
  expect(inkColours()).toEqual([inkColors.blue, inkColors.blue])

  await launch('/settings')
  expect(screen.getByTestId('plan-status')).toHaveTextContent(/月額.*2026年2月20日/)
  expect(screen.getByTestId('language-ja')).toBeChecked()
  expect(screen.getByTestId('sync-toggle')).toBeChecked()
  await press('sync-show-code')
  expect(screen.getByTestId('sync-code')).toHaveTextContent('8TWG-89T5-Y5G9-BMSA-QVV5-M917')

  await setNetworkHint(false)
  api.setFault(null)
  await setNetworkHint(true)
  await settle(3000)
  expect(api.calls.find(({ path }) => path === '/reports').query).toEqual({ since: '3-62aaf9ad' })
  expect(Object.values(reports.getState()).map(({ syncState }) => syncState)).toEqual(Array(3).fill('synced'))
  const other = createDevice({ baseURL: '/api', adapter: api.adapter }, sample.secrets['sync-key'])
  await other.sync()
  expect(other.live().map(({ renderUri }) => labelOf(other.disk.get(renderUri)))).toEqual(
    expect.arrayContaining(['asas render', 'aupq35 render']),
  )

  // This also finds a key that is written some other way, and any entry that was set aside.
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(notSampled(stored.map(([key, text]) => formatOf([key, JSON.parse(text)])))).toEqual([])
})
