// How a stored entry of another version is read.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod/mini'

import { loadStorage, readEntry, storageTrouble } from '@/lib/storage/disk'

const format = {
  version: 3,
  schema: z.object({ names: z.array(z.string()) }),
  migrations: [(name) => [name.trim()], (names) => ({ names })],
}

async function read(v, data, withFormat = format) {
  await AsyncStorage.clear()
  storageTrouble.setState({ damaged: 0 })
  await AsyncStorage.setItem('wcv/entry', JSON.stringify({ v, data }))
  await loadStorage()
  return readEntry('entry', withFormat)
}

test.each([
  [1, ' asas '],
  [2, ['asas']],
  [3, { names: ['asas'] }],
])('version %i goes through the migrations after it, in order, and nothing is written', async (v, data) => {
  expect(await read(v, data)).toEqual({ names: ['asas'] })
  expect(storageTrouble.getState().damaged).toBe(0)
  expect(JSON.parse(await AsyncStorage.getItem('wcv/entry'))).toEqual({ v, data })
})

test.each([
  ['a migration throws', 1, 7, format],
  ['the result fails the schema', 2, [7], format],
  ['a migration is missing', 2, ['asas'], { ...format, migrations: format.migrations.slice(0, 1) }],
  ['a later release wrote it', 4, { names: ['asas'] }, format],
])('an entry is set aside whole when %s', async (_, v, data, withFormat) => {
  expect(await read(v, data, withFormat)).toBeUndefined()
  expect(storageTrouble.getState().damaged).toBe(1)
  expect(JSON.parse(await AsyncStorage.getItem('wcv-damaged/entry'))).toEqual({ v, data })
})

test('what is salvaged has been migrated', async () => {
  const salvage = ({ names }) => ({ names: names.filter((name) => typeof name === 'string') })
  expect(await read(2, ['asas', 7], { ...format, salvage })).toEqual({ names: ['asas'] })
})
