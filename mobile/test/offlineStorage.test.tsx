// The chart cache on a disk that is full, or that fails for a while.
import { HOUR } from '@chart-viewer/core'
import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import { screen, within } from '@testing-library/react-native'
import { Image } from 'expo-image'

import { allImages, findSheet, imagesOf } from '@/lib/charts/cacheIndex'
import { files } from '@/lib/platform/files'

import { api, launch, layOutPanes, press, quit, settle, start } from './support/app'
import { EIGHT, line, openTile, pictureCalls, shownSheet, tile } from './support/offline'

afterEach(() => jest.restoreAllMocks())

function setQuota(quota: number) {
  const { write } = files
  return jest.spyOn(files, 'write').mockImplementation(async (path, bytes) => {
    const used = allImages().reduce((sum, image) => sum + image.bytes, 0)
    if (path.startsWith('charts/') && used + bytes.length > quota) throw new Error('ENOSPC (No space left on device)')
    return write(path, bytes)
  })
}

test('eight pins under a quota keep their newest sheets for three days, at the cost of the superseded', async () => {
  // A hundredth of the real weights, and of 12 MB.
  api.setPadding({ full: 6000 })
  setQuota(120_000)
  await start({ pro: true, pins: EIGHT })
  for (let hours = 12; hours <= 72; hours += 12) {
    jest.setSystemTime(Date.now() + 12 * HOUR)
    await press('pins-refresh')
    await settle(1000)
    for (const id of EIGHT) expect(findSheet(imagesOf(id)).issue).toEqual(api.issuesOf(id)[0])
  }
  expect(line()).toHaveTextContent(/8 of 8 saved/)
  const fetched = api.calls.filter(({ query }) => query.time).map(({ path, query }) => path + JSON.stringify(query))
  expect(fetched).toEqual([...new Set(fetched)])
})

test('with no room at all a chart opens online, says that it is not saved, and is stored when there is room', async () => {
  const quota = setQuota(0)
  await start({ pins: ['fsas24', 'fsas48'] })
  expect(tile('fsas24')).toHaveTextContent(/Device storage is full/)
  await openTile('fsas24')
  await layOutPanes()
  const { uri } = within(screen.getByTestId('chart-image')).UNSAFE_getAllByType(Image).at(-1).props.source
  expect(labelOf(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'))).toMatch(
    /^fsas24 2026-01-21T00.* full$/,
  )
  expect(screen.getByTestId('chart-notice')).toHaveTextContent('Not saved: this device has no room for the chart')
  expect(screen.queryByTestId('chart-cached')).toBeNull()

  await settle(60_000)
  expect(pictureCalls().filter((call) => call.endsWith('full'))).toEqual(['fsas24 full'])
  quota.mockRestore()
  await settle(70_000)
  expect(await shownSheet()).toMatch(/^fsas24 .* full$/)
  expect(screen.queryByTestId('chart-notice')).toBeNull()
  expect(pictureCalls().filter((call) => call.endsWith('full'))).toEqual(['fsas24 full', 'fsas48 full'])
})

test('a write that fails for another reason costs no other picture', async () => {
  await start({ pins: ['asas'] })
  await settle(1000)
  const before = allImages()
  jest.spyOn(files, 'write').mockRejectedValue(new Error('Connection to Indexed Database server lost'))
  api.publish('asas', '2026-01-21T06:00:00.000Z')
  await press('pins-refresh')
  expect(line()).toHaveTextContent(/ASAS: Device storage does not answer/)
  expect(allImages()).toEqual(before)
})

test('reads that fail for 5 s are a passing error, at launch and in the viewer, and delete nothing', async () => {
  await start({ pins: ['fsas24'] })
  await quit()
  const saved = allImages()
  api.setFault('unreachable')
  jest.spyOn(files, 'readyUri').mockReturnValue(undefined)
  const reads = ['uri', 'read', 'exists', 'list'].map((name) =>
    jest.spyOn(files, name).mockRejectedValue(new Error('Connection to Indexed Database server lost')),
  )
  await launch()
  await openTile('fsas24')
  await layOutPanes()
  expect(screen.getByText(/storage does not answer/)).toBeTruthy()
  await settle(5000)
  for (const read of reads) read.mockRestore()
  await settle(1500)
  expect(await shownSheet()).toMatch(/^fsas24 .* full$/)
  await launch()
  expect(allImages()).toEqual(saved)
})
