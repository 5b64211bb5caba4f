import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import { screen } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'

import { files } from '@/lib/platform/files'

import { api, launch, press, settle, start } from './support/app'
import { captureRef, letStageLoad, shareAsync, spyOn } from './support/drawing'

const PINS = ['fsas24', 'asas', 'spas']
const UNSAVED = { saving: 'off' }
const sharedText = () => new File(shareAsync.mock.calls.at(-1)[0]).textSync()
let read
beforeEach(() => (read = spyOn(files, 'read')))
const sharedCharts = () =>
  read.mock.calls
    .filter(([path]) => path.endsWith('.png'))
    .map(([path]) => labelOf(new File(files.readyUri(path)).bytesSync()))
async function run(button = 'export-run') {
  read.mockClear()
  await press(button)
  await letStageLoad()
}
const sharedIds = () => sharedCharts().map((label) => label.split(' ')[0])

test('three pins go to the share sheet as one PDF, in their order, with credit and notice', async () => {
  await start({ pins: PINS, values: UNSAVED }, '/export')
  await run()
  expect(shareAsync.mock.calls).toEqual([
    [expect.stringMatching(/\/FSAS24_\w+_3-charts\.pdf$/), expect.objectContaining({ mimeType: 'application/pdf' })],
  ])
  expect(sharedIds()).toEqual(PINS)
  expect(sharedText().match(/Source: Japan Meteorological Agency/g)).toHaveLength(3)
  expect(sharedText().match(/Unofficial app/g)).toHaveLength(3)
  expect(sharedText()).not.toMatch(/Demo data|Cached copy/)
})

test('the current chart is exported at its own time', async () => {
  const time = '2026-01-20T18:00:00.000Z'
  await start({ pins: PINS, values: UNSAVED }, `/export?chart=asas&time=${time}`)
  await run()
  expect(sharedCharts()).toEqual([expect.stringContaining(`asas ${time}`)])
  expect(shareAsync.mock.calls[0][0]).toMatch(/\/ASAS_20260120T1800Z\.pdf$/)
})

test('three PNGs are three files that overwrite nothing, and a cancel is no success', async () => {
  const folder = new Directory(Paths.document, 'picked')
  folder.create()
  const picker = spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
  await start({ pins: PINS, values: UNSAVED }, '/export')
  await press('export-format-png')
  async function result() {
    await run()
    return screen.getByTestId('export-result')
  }
  expect(await result()).toHaveTextContent('Files saved: 3')
  expect(folder.list().map((file) => labelOf(file.bytesSync()).split(' ')[0])).toEqual(PINS)
  await run()
  expect(folder.list()).toHaveLength(6)
  for (const code of ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']) {
    picker.mockRejectedValue({ code })
    expect(await result()).toHaveTextContent('Export cancelled.')
  }
  expect(folder.list()).toHaveLength(6)
})

test('a chart that cannot be had is named, and the rest go only when asked', async () => {
  await start({ pins: PINS, values: UNSAVED }, '/chart/asas')
  api.setFault('unreachable')
  await launch('/export')
  await run()
  expect(screen.getByTestId('export-missing')).toHaveTextContent(/FSAS24.*does not answer.*SPAS/)
  expect(shareAsync).not.toHaveBeenCalled()
  await run('export-rest')
  expect(sharedIds()).toEqual(['asas'])
  expect(sharedText()).toContain('Cached copy')
})

test('progress shows, a cancel sends nothing, and a failure says so', async () => {
  await start({ pins: PINS, values: UNSAVED }, '/export')
  api.setFault({ delayMs: 2000 }, 'spas')
  await run()
  expect(screen.getByText('Getting charts: 2 of 3')).toBeTruthy()
  await press('export-cancel')
  await settle(10_000)
  expect(screen.getByText('Export cancelled.')).toBeTruthy()
  api.setFault(null)
  captureRef.mockRejectedValue(new Error('No room'))
  await run()
  expect(screen.getByTestId('export-result')).toHaveTextContent(/could not be made/)
  expect(shareAsync).not.toHaveBeenCalled()
})

test('no locked chart is offered or fetched, by a pin or by a link', async () => {
  await start({ pins: ['aupq35', 'radar', 'asas'] }, '/export')
  expect(screen.getAllByTestId(/^export-chart-/)).toHaveLength(1)
  await run()
  await launch('/export?chart=aupq35')
  expect(screen.getByTestId('paywall')).toBeTruthy()
  expect(JSON.stringify(api.calls)).not.toContain('aupq35')
})

test('every page is A4, turned to suit its chart, and numbered; the picker gives each time', async () => {
  await start({ pro: true, pins: ['asas', 'aupq35'] }, '/export')
  expect(screen.getByTestId('export-chart-asas')).toHaveTextContent(/21 Jan 00:00 UTC \(09:00 JST\)/)
  await run()
  expect(sharedText().match(/MediaBox\[.*?\]/g)).toEqual(['MediaBox[0 0 842 595]', 'MediaBox[0 0 595 842]'])
  expect(sharedText().match(/\(\d \/ \d\) Tj/g)).toEqual(['(1 / 2) Tj', '(2 / 2) Tj'])
})

test('going on without a chart takes the format and the ticks as they are now', async () => {
  const folder = new Directory(Paths.document, 'picked')
  folder.create()
  spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
  api.setFault({ error: 'not_published' }, '/fsas48/')
  await start({ pro: true, pins: [...PINS, 'fsas48', 'awjp'], values: UNSAVED }, '/export')
  await run()
  expect(screen.getByTestId('export-rest')).toHaveTextContent('Export the other 4')
  await press('export-format-png')
  await press('export-chart-asas')
  expect(screen.getByTestId('export-rest')).toHaveTextContent('Export the other 3')
  await run('export-rest')
  expect(folder.list().map((file) => labelOf(file.bytesSync()).split(' ')[0])).toEqual(['fsas24', 'spas', 'awjp'])
  expect(shareAsync).not.toHaveBeenCalled()
})
