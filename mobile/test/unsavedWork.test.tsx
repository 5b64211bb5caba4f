import { DAY } from '@chart-viewer/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { router } from 'expo-router'
import { PointerType, State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { pen } from '@/lib/ink/pen'
import { files } from '@/lib/platform/files'
import { readStrokes } from '@/lib/reports/files'
import { countReports, livingReports as living } from '@/lib/reports/store'

import released from './samples/storage-1.json'
import { launch, layOutPanes, NOW, press, quit, settle, start } from './support/app'
import {
  annotate,
  captureRef,
  drawLine,
  edit,
  letStageLoad,
  lineCount,
  makeReport,
  records,
  save,
  shareAsync,
  spyOn,
  type,
} from './support/drawing'

async function deleteFirstReport() {
  await press(screen.getAllByTestId(/^report-row-/)[0].props.testID)
  await press('report-delete')
  await press('confirm-yes')
}

test.each([
  ['Keep for later', ['paywall-close', 'ink-back', 'ink-keep']],
  ['the Paywall', ['paywall-reports']],
])('at five reports, a drawing waits while a slot is freed, by way of %s', async (way, presses) => {
  await annotate({ values: records(5) })
  await drawLine()
  await press('ink-save')
  for (const testID of presses) await press(testID)
  if (way === 'Keep for later') act(() => router.dismissTo('/reports'))
  await settle()
  expect(screen).toHavePathname('/reports')
  await deleteFirstReport()
  await press('unsaved-drawing')
  await layOutPanes()
  await save('Sixth')
  expect(countReports()).toBe(5)
  expect(await readStrokes(living().find(({ title }) => title === 'Sixth').strokesUri)).toHaveLength(1)
  expect(screen.queryByTestId('unsaved-drawing')).toBeNull()
})

test('Keep for later does not leave while the disk refuses the drawing', async () => {
  await annotate()
  spyOn(files, 'write').mockRejectedValue(new Error('No space'))
  await drawLine()
  await press('ink-back')
  await press('ink-keep')
  expect(screen).toHavePathname('/annotate')
  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be saved/)
})

test('a rename while an edit waits gives one report, with the new title and the new ink', async () => {
  const report = await makeReport()
  await edit(report)
  await drawLine(300)
  await launch(`/report/${report.id}`)
  expect(screen.getByTestId('report-edit-waiting')).toBeTruthy()
  await press('report-rename')
  type('report-title', 'Abandoned')
  await press('sheet-close')
  await press('report-rename')
  expect(screen.getByTestId('report-title')).toHaveDisplayValue('Front')
  type('report-title', 'Occluded')
  await press('report-save')
  await launch('/reports')
  expect(screen.getByTestId('unsaved-drawing')).toHaveTextContent(/Unsaved edit of “Occluded”/)
  await edit(report)
  await save()
  expect(living()).toMatchObject([{ id: report.id, title: 'Occluded' }])
  expect(await readStrokes(living()[0].strokesUri)).toHaveLength(2)
  expect(screen.queryByTestId('report-edit-waiting')).toBeNull()
})

test('deleting a report says that its kept edit goes too', async () => {
  const report = await makeReport()
  await edit(report)
  await drawLine(300)
  await launch(`/report/${report.id}`)
  await press('report-delete')
  expect(screen.getByText(/Its unsaved edit will be deleted with it/)).toBeTruthy()
})

test('a kept drawing is listed under the title typed for it', async () => {
  await annotate()
  await drawLine()
  await launch('/reports')
  expect(screen.getByText('Unsaved drawing')).toBeTruthy()
  await press('unsaved-drawing')
  await press('ink-save')
  type('report-title', '寒冷前線')
  await launch('/reports')
  expect(screen.getByText('Unsaved drawing “寒冷前線”')).toBeTruthy()
})

test('while reads fail, a kept drawing and a report are not called lost, and they open afterwards', async () => {
  const report = await makeReport()
  await edit(report)
  await drawLine(300)
  await quit()
  const failing = ['read', 'exists', 'list'].map((call) =>
    spyOn(files, call).mockRejectedValue(new Error('No connection')),
  )
  jest.setSystemTime(Date.parse(NOW) + 2 * DAY)
  await launch(`/report/${report.id}`)
  expect(screen.queryByTestId('report-missing')).toBeNull()
  await press('report-edit')
  expect(screen.getByText(/keeps trying/)).toBeTruthy()
  for (const spy of failing) spy.mockRestore()
  await settle(3000)
  await layOutPanes()
  expect([lineCount(), (await files.list('reports')).length]).toEqual([2, 4])
})

test('a lapsed user with 11 reports is told that 7 must go, and then how many are left', async () => {
  await annotate({ values: records(11) })
  await drawLine()
  await press('ink-save')
  expect(screen.getByTestId('paywall-reports')).toHaveTextContent('Delete 7 reports to make room')
  await press('paywall-reports')
  await deleteFirstReport()
  expect(screen.getByTestId('reports-no-room')).toHaveTextContent(
    /Reports to delete before a new drawing can be saved: 6/,
  )
})

test.each([
  ['stays that of the first touch, as on Android', PointerType.STYLUS],
  ['becomes the palm’s, as it may on iOS', PointerType.TOUCH],
])('a stylus line goes on under a palm, and the chart holds still, when the gesture’s kind %s', async (_, kind) => {
  await annotate()
  const [ink, zoom] = ['ink-pan', 'zoom-pan'].map((id) => getByGestureTestId(id).handlers)
  const tip = (x) => ({ id: 0, x, y: 250 })
  const palm = (x) => ({ id: 1, x, y: 330 })
  function touch(name, pointerType, changed, all) {
    const event = { changedTouches: changed, allTouches: all, numberOfTouches: all.length, pointerType }
    for (const handlers of [zoom, ink]) handlers[name]?.(event)
    const middle = (axis) => all.reduce((sum, one) => sum + one[axis], 0) / all.length
    return { x: middle('x'), y: middle('y'), numberOfPointers: all.length, pointerType }
  }
  act(() => {
    ink.onBegin(touch('onTouchesDown', PointerType.STYLUS, [tip(39)], [tip(39)]))
    touch('onTouchesDown', kind, [palm(60)], [tip(39), palm(60)])
    ink.onUpdate(touch('onTouchesMove', kind, [tip(195), palm(380)], [tip(195), palm(380)]))
    touch('onTouchesUp', kind, [palm(380)], [tip(195)])
    ink.onUpdate(touch('onTouchesMove', kind, [tip(351)], [tip(351)]))
    ink.onFinalize(touch('onTouchesUp', kind, [tip(351)], [tip(351)]))
  })
  await save()
  const strokes = await readStrokes(living()[0].strokesUri)
  expect(strokes.map(({ points }) => points.join(' '))).toEqual(['0.1,0.5 0.5,0.5 0.9,0.5'])
})

test('files are not swept when no record is there at all', async () => {
  const report = await makeReport()
  await quit()
  await AsyncStorage.removeItem(`wcv/report/${report.id}`)
  jest.setSystemTime(Date.parse(NOW) + 2 * DAY)
  await launch('/reports')
  expect(await files.list('reports')).toHaveLength(4)
})

test('a drawing starts with the pen', async () => {
  pen.setState({ tool: 'eraser' })
  await annotate()
  await drawLine()
  expect(lineCount()).toBe(1)
})

test('after a stylus, fingers leave no mark until they are let back; nor does a touch that the system cancels', async () => {
  async function stroke(pointerType, state = State.END) {
    const at = (x) => ({ x, y: 250, numberOfPointers: 1, pointerType })
    const events = [
      { ...at(40), state: State.BEGAN },
      { ...at(40), state: State.ACTIVE },
      at(200),
      { ...at(200), state },
    ]
    act(() => fireGestureHandler(getByGestureTestId('ink-pan'), events))
    await settle()
    return lineCount()
  }
  await annotate()
  expect(screen.queryByTestId('ink-fingers')).toBeNull()
  expect(await stroke(PointerType.TOUCH, State.CANCELLED)).toBe(0)
  expect(await stroke(PointerType.STYLUS)).toBe(1)
  expect(await stroke(PointerType.TOUCH)).toBe(1)
  await press('ink-fingers')
  expect([await stroke(PointerType.STYLUS), await stroke(PointerType.TOUCH)]).toEqual([2, 3])
})

test('a thumbnail is the saved picture made smaller, never a capture at another size', async () => {
  captureRef.mockClear()
  const report = await makeReport()
  expect(captureRef.mock.calls.map(([, { width }]) => width)).toEqual([undefined])
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(await files.uri(report.renderUri))
})

test('an overlay report names the level of its layer', async () => {
  await start({ pro: true }, '/overlay?chart=aupq35')
  await press('action-annotate')
  await layOutPanes()
  await save()
  expect(living()[0].title).toBe('ASAS + AUPQ35 · 300 hPa 21 Jan 2026 00:00 UTC')
  await launch(`/report/${living()[0].id}`)
  expect(screen.getByTestId('scene-caption')).toHaveTextContent(/Layer: AUPQ35 · 300 hPa/)
  expect(screen.queryByText(/500/)).toBeNull()
})

test('the reports of the first release are edited and exported with their ink where it was', async () => {
  await AsyncStorage.multiSet(Object.entries(released.entries).map(([key, entry]) => [key, JSON.stringify(entry)]))
  for (const [path, base64] of Object.entries(released.files)) await files.write(path, Buffer.from(base64, 'base64'))
  await launch('/reports')
  expect(living()).toHaveLength(2)
  for (const report of living()) {
    const before = await readStrokes(report.strokesUri)
    await edit(report)
    await drawLine()
    await save()
    const edited = living().find(({ id }) => id === report.id)
    expect((await readStrokes(edited.strokesUri)).slice(0, -1)).toEqual(before)
    await press('report-export-pdf')
    await letStageLoad()
    const [x, y] = before[0].points[0]
    const start = `${(x * report.base.width).toFixed(1)} ${(y * report.base.height).toFixed(1)} m`
    expect(new File(shareAsync.mock.calls.at(-1)[0]).textSync()).toContain(start)
  }
})
