// A new phone, started on what each kind of backup holds. That the system honours the rules needs a device.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { allImages } from '@/lib/charts/cacheIndex'
import { files } from '@/lib/platform/files'
import { storageTrouble } from '@/lib/storage/disk'

import sample from './samples/storage-1.json'
import { api, launch, layOutPanes, picturesIn, press, settle } from './support/app'

const reportFiles = Object.keys(sample.files).filter((path) => /^(reports|drafts)\//.test(path))

async function restore({ hasRecords, hasFiles }) {
  if (hasRecords)
    await AsyncStorage.multiSet(Object.entries(sample.entries).map(([key, entry]) => [key, JSON.stringify(entry)]))
  if (hasFiles) for (const path of reportFiles) await files.write(path, Buffer.from(sample.files[path], 'base64'))
  api.setFault('unreachable')
}

async function expectPinsAndOpenReport() {
  await launch('/')
  expect(screen.getAllByTestId(/^pin-tile-/)).toHaveLength(3)
  expect(allImages()).toEqual([])
  expect(storageTrouble.getState()).toEqual({ damaged: 0, failedWrites: 0 })
  await launch('/reports')
  const rows = screen.getAllByTestId(/^report-row-/)
  expect(rows).toHaveLength(2)
  await press(rows[1].props.testID)
  expect(screen.getByTestId('report-note-text')).toHaveTextContent(/Gale warning/)
}

test('an iOS backup or an Android transfer brings pins and whole reports, and no chart claims to be saved', async () => {
  await restore({ hasRecords: true, hasFiles: true })
  await expectPinsAndOpenReport()
  await layOutPanes()
  expect(picturesIn(screen.getByTestId('report-image'))).toEqual([expect.stringMatching(/^asas render/)])
})

test('Android’s cloud backup brings pins and the reports’ words, and says that their pictures are missing', async () => {
  await restore({ hasRecords: true, hasFiles: false })
  await expectPinsAndOpenReport()
  expect(screen.getByTestId('report-missing')).toBeOnTheScreen()
})

test('a backup made by the first release has files and no records, and the reports’ files are left alone', async () => {
  await restore({ hasRecords: false, hasFiles: true })
  jest.setSystemTime(new Date('2026-03-01'))
  await launch('/')
  await press('disclaimer-accept')
  await settle(5000)
  expect((await files.list('reports')).sort()).toEqual(reportFiles.filter((path) => path.startsWith('reports/')).sort())
})
