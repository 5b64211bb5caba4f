import { DAY } from '@chart-viewer/core'
import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { printAsync } from 'expo-print'

import { log } from '@/lib/feedback/log'
import { files } from '@/lib/platform/files'
import { reports } from '@/lib/reports/store'

import { api, launch, NOW, press, settle, start } from './support/app'
import { captured, captureRef, letStageLoad, makeReport, shareAsync, spyOn } from './support/drawing'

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
  expect(log.getState().faults).toMatchObject([{ where: 'export' }])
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

test('Print hands the PDF to the system, whatever the format, and a closed dialog is no success', async () => {
  await start({ pins: PINS, values: UNSAVED }, '/export')
  await press('export-format-png')
  await run('export-print')
  const { uri } = printAsync.mock.calls.at(-1)[0]
  expect(new File(uri).textSync().match(/MediaBox/g)).toHaveLength(3)
  expect(screen.getByTestId('export-result')).toHaveTextContent('The PDF was handed to the print dialog.')
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
  await run('export-print')
  expect(screen.getByTestId('export-result')).toHaveTextContent('Export cancelled.')
  expect(shareAsync).not.toHaveBeenCalled()
})

test('a report prints, and its note keeps every line break in a PDF and in PNGs', async () => {
  const report = await makeReport()
  const lines = Array.from({ length: 100 }, (_, index) => `Line ${index}`)
  await act(() => reports.put(report.id, { ...report, note: lines.join('\n') }))
  const folder = new Directory(Paths.document, 'picked')
  folder.create()
  spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
  await launch(`/report/${report.id}`)
  for (const button of ['report-print', 'report-export-png']) {
    captured.length = 0
    await run(button)
    expect(captured.flatMap(({ text }) => text.split('\n')).filter((row) => row.startsWith('Line'))).toEqual(lines)
  }
  expect(printAsync.mock.calls.at(-1)[0].uri).toMatch(/_Front\.pdf$/)
  expect(folder.list().map(({ name }) => name.replace(/.*Z_/, ''))).toEqual(['Front.png', 'Front_2.png'])
})

test('each set keeps its ticks, and its PDF takes its name', async () => {
  const pinsOf = (ids) => ids.map((chartDefId, order) => ({ id: chartDefId, chartDefId, order, createdAt: NOW }))
  const sets = [
    { id: 'first', name: null, pins: pinsOf(PINS) },
    { id: 'second', name: '朝の round', pins: pinsOf(['spas', 'asas']) },
  ]
  await AsyncStorage.setItem('wcv/pins', JSON.stringify({ v: 2, data: sets }))
  await start({ values: UNSAVED }, '/export')
  const ticked = () => screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.testID.slice(13))
  await press('export-chart-asas')
  for (const tab of [0, 1, 0]) await press(`set-tab-${tab}`)
  expect(ticked()).toEqual(['fsas24', 'spas'])
  await press('set-tab-1')
  await run()
  expect(decodeURI(shareAsync.mock.calls[0][0])).toMatch(/\/SPAS_\w+_朝の-round\.pdf$/)
})

test('a chart that was just fetched is not called cached, though the request for another gets no answer', async () => {
  const pins = ['fsas48', 'awjp', 'awpn', ...PINS]
  await start({ pro: true, pins }, '/export')
  await run()
  api.setFault('unreachable', /fsas48|awjp|awpn/)
  await run()
  expect(sharedIds()).toEqual(pins)
  expect(screen.getByTestId('export-result')).not.toHaveTextContent(/ASAS|SPAS|FSAS24/)

  api.setFault({ delayMs: 2000 })
  await launch('/export')
  expect(screen.getByTestId('export-chart-asas')).not.toHaveTextContent(/Cached/)
  api.setFault('unreachable')
  await launch('/export')
  expect(screen.getByTestId('export-chart-asas')).toHaveTextContent(/Cached/)
})

test('the caption of an old chart says how old it was', async () => {
  await start({ pins: ['fsas24'] }, '/export')
  await run()
  expect(sharedText()).not.toContain('when exported')
  api.setFault('unreachable')
  jest.setSystemTime(Date.parse(NOW) + 5 * DAY)
  await launch('/export')
  await run()
  expect(sharedText()).toContain('Expired 4 days ago (when exported)')
})
