import { randomUUID } from 'node:crypto'

import { DAY, POINT_LIMIT } from '@chart-viewer/core'
import { pathsOf } from '@chart-viewer/core/reportRecord'
import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { router } from 'expo-router'

import { clearCache } from '@/lib/charts/imageCache'
import { log } from '@/lib/feedback/log'
import { files } from '@/lib/platform/files'
import { drafts } from '@/lib/reports/drafts'
import { newPath, readStrokes, strokesFile } from '@/lib/reports/files'
import { countReports, isBeingEdited, livingReports as living, reports } from '@/lib/reports/store'

import { api, launch, layOutPanes, NOW, picturesIn, press, quit, seed, settle, start } from './support/app'
import {
  annotate,
  captured,
  draw,
  drawLine,
  edit,
  letStageLoad,
  lineCount,
  makeReport,
  MIDNIGHT,
  records,
  save,
  shareAsync,
  spyOn,
  type,
} from './support/drawing'

const { getItem, multiGet, getAllKeys } = AsyncStorage
const storeItem = AsyncStorage.setItem.getMockImplementation()
afterEach(() => AsyncStorage.setItem.mockImplementation(storeItem))

const storedBytes = async () => Buffer.byteLength((await multiGet(await getAllKeys())).flat().join(''))

/** As Android's store does, refuses a value over 2 MB and any write that would take it past its capacity. */
const limitStore = (capacity) =>
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    const size = Buffer.byteLength(value)
    const growth = size - Buffer.byteLength((await getItem(key)) ?? '')
    if (size > 2e6 || (await storedBytes()) + growth > capacity) throw new Error('database or disk is full')
    return storeItem(key, value)
  })

/** Refuses every write: to the store, to a file, and the capture's own. Gives back a way to free the space. */
function fillDisk() {
  const write = spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device')
  })
  limitStore(0)
  return () => {
    write.mockRestore()
    limitStore(Infinity)
  }
}

const replaceStrokes = (path, strokes) => files.write(path, strokesFile(strokes))

const everyFileIn = async (folder) =>
  Object.fromEntries(await Promise.all((await files.list(folder)).map(async (path) => [path, await files.read(path)])))

describe('annotating', () => {
  test('Save flattens the chart at full size, keeps strokes as fractions, and returns with a toast', async () => {
    await annotate()
    await press('ink-color-green')
    await press('ink-width-4')
    await drawLine()
    await save('  Cold front ')
    const [report] = living()
    expect(report).toMatchObject({
      title: 'Cold front',
      chartDefId: 'asas',
      issueTimeUtc: MIDNIGHT,
      syncState: 'local',
    })
    const points = [
      [0.1, 0.5],
      [0.5, 0.5],
      [0.9, 0.5],
    ]
    expect(await readStrokes(report.strokesUri)).toEqual([{ color: 'green', width: 4, tool: 'pen', points }])
    expect(captured[0]).toMatchObject({ width: report.base.width, paths: [expect.stringMatching(/^M330.9 1169.5/)] })
    expect(screen).toHavePathname('/chart/asas')
    expect(screen.getByText('Report saved.')).toBeTruthy()
    expect((await files.list('reports')).sort()).toEqual(pathsOf(report).sort())
    expect(await files.list('drafts')).toEqual([])
  })

  test('the next drawing is not shown under the last one’s "Report saved."', async () => {
    await annotate()
    await drawLine()
    await save('Cold front')
    expect(screen.getByText('Report saved.')).toBeTruthy()
    await press('action-annotate')
    await settle()
    expect(screen).toHavePathname('/annotate')
    expect(screen.queryByText('Report saved.')).toBeNull()
  })

  test('undo and redo step through pen and eraser alike, and a new stroke ends the redo', async () => {
    await annotate()
    await drawLine()
    await press('ink-eraser')
    await draw([120, 200], [120, 300])
    expect(lineCount()).toBe(2)
    await press('ink-undo')
    expect(lineCount()).toBe(1)
    await press('ink-redo')
    expect(lineCount()).toBe(2)
    await press('ink-undo')
    await press('ink-undo')
    expect(lineCount()).toBe(0)
    await press('ink-color-blue')
    await drawLine()
    expect(screen.getByTestId('ink-redo')).toBeDisabled()
  })

  test('a title or note past its limit is refused beside the field, with the text kept', async () => {
    await annotate()
    await press('ink-save')
    expect(screen.getByTestId('report-title')).toHaveDisplayValue('ASAS 21 Jan 2026 00:00 UTC')
    for (const blank of ['', '\u3000', '\u200b\u2060', '\u3164\ufe0f']) {
      type('report-title', blank)
      await press('report-save')
      expect(screen.getByText('Enter a title.')).toBeTruthy()
    }
    type('report-title', '🌀'.repeat(61))
    type('report-note', 'あ'.repeat(2001))
    await press('report-save')
    expect(screen.getByText('At most 60 characters. This has 61.')).toBeTruthy()
    expect(screen.getByText('At most 2000 characters. This has 2001.')).toBeTruthy()
    expect(screen.getByTestId('report-title')).toHaveDisplayValue('🌀'.repeat(61))
    expect(countReports()).toBe(0)
    type('report-title', '🌀'.repeat(60))
    type('report-note', 'あ'.repeat(2000))
    await press('report-save')
    await letStageLoad()
    expect(countReports()).toBe(1)
  })

  test('at five reports Save opens the Paywall; the strokes outlast a cancel, and a purchase saves them', async () => {
    await annotate({ values: records(5) })
    await drawLine()
    await press('ink-save')
    expect(screen.getByTestId('paywall')).toBeTruthy()
    await press('paywall-close')
    expect(screen).toHavePathname('/annotate')
    expect([lineCount(), countReports()]).toEqual([1, 5])

    await press('ink-save')
    await press('buy-pro_lifetime')
    type('report-title', 'Sixth')
    await press('report-save')
    await letStageLoad()
    expect(countReports()).toBe(6)
  })

  test('leaving asks only when there is unsaved ink', async () => {
    await annotate()
    act(() => router.back())
    await settle()
    expect(screen).toHavePathname('/chart/asas')
    expect(await files.list('drafts')).toEqual([])

    await press('action-annotate')
    await layOutPanes()
    await drawLine()
    act(() => router.back())
    await press('confirm-no')
    expect(lineCount()).toBe(1)
    act(() => router.back())
    await press('confirm-yes')
    expect(screen).toHavePathname('/chart/asas')
    expect([drafts.getState(), await files.list('drafts')]).toEqual([{}, []])
  })

  test('after a kill the drawing and its title come back: at launch, in Reports, and on its chart', async () => {
    await annotate()
    await drawLine()
    await press('ink-save')
    type('report-title', 'Half typed')
    for (const [url, way] of [
      ['/', 'toast-action'],
      ['/chart/asas', 'action-annotate'],
      ['/reports', 'unsaved-drawing'],
    ]) {
      if (url === '/reports') await act(clearCache)
      await launch(url)
      await press(way)
      await layOutPanes()
      expect(lineCount()).toBe(1)
    }
    await save()
    expect(living()).toMatchObject([{ title: 'Half typed' }])
  })

  test('a chart that never loads, a refused file and a refused record each keep the ink for another try', async () => {
    await annotate()
    await drawLine()
    await press('ink-save')
    type('report-title', 'Front')
    await press('report-save')
    await settle(16_000)
    expect(screen.getByTestId('report-save-failure')).toHaveTextContent(/could not be drawn/)
    expect(captured).toEqual([])

    const { write } = files
    const refuseFile = () =>
      spyOn(files, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('No space'))
    const refuseRecord = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space'))
    for (const fail of [refuseFile, refuseRecord]) {
      fail()
      await press('report-save')
      await letStageLoad()
      expect(screen.getByTestId('report-save-failure')).toHaveTextContent(/could not be stored. Your drawing is kept/)
      expect([countReports(), await files.list('reports')]).toEqual([0, []])
    }
    expect(log.getState().faults.map(({ where }) => where)).toEqual(['save', 'save', 'save'])
    await press('report-save')
    await letStageLoad()
    expect(await readStrokes(living()[0].strokesUri)).toHaveLength(1)
  })

  test('on a full disk Save says so and harms no report, and the ink is stored again once there is room', async () => {
    const report = await makeReport()
    const before = await everyFileIn('reports')
    await edit(report)
    await drawLine(300)
    const freeSpace = fillDisk()
    await drawLine(350)
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be saved. Free some space/)
    await save()
    expect(screen.getByTestId('report-save-failure')).toHaveTextContent(/Your drawing is kept.*free.*space/)
    expect(lineCount()).toBe(3)

    freeSpace()
    await settle(6000)
    await launch('/')
    expect([living(), await everyFileIn('reports')]).toEqual([[report], before])
    await press('toast-action')
    await layOutPanes()
    await save()
    expect(await readStrokes(living()[0].strokesUri)).toHaveLength(3)
  })

  test('a drawing that cannot be opened for want of room says so, and leaves nothing behind', async () => {
    await start({}, '/chart/asas')
    const { write } = files
    spyOn(files, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('No space'))
    await press('action-annotate')
    expect(screen.getByTestId('toast')).toHaveTextContent(/this device is full/)
    expect([drafts.getState(), await files.list('drafts')]).toEqual([{}, []])
  })

  test('a blank drawing is cleared after a day, unless the app opens on it', async () => {
    await annotate()
    const [[key, blank]] = await multiGet([`wcv/draft/${Object.keys(drafts.getState())}`])
    const copies = await everyFileIn('drafts')
    async function launchAfterKill(url) {
      await quit()
      await AsyncStorage.setItem(key, blank)
      for (const [path, bytes] of Object.entries(copies)) await files.write(path, bytes)
      await launch(url)
    }
    jest.setSystemTime(Date.parse(NOW) + 2 * DAY)
    await launchAfterKill('/reports')
    expect([drafts.getState(), await files.list('drafts')]).toEqual([{}, []])

    await launchAfterKill(`/annotate?draft=${key.split('/').at(-1)}`)
    await layOutPanes()
    await drawLine()
    await save('Next morning')
    expect(labelOf(await files.read(living()[0].baseUri))).toContain(`asas ${MIDNIGHT}`)
  })

  test('a stroke past the limit of points is refused, and the rest stays', async () => {
    const report = await makeReport()
    await replaceStrokes(report.strokesUri, [
      { color: 'red', width: 1, tool: 'pen', points: Array(POINT_LIMIT - 1).fill([0, 0]) },
    ])
    await edit(report)
    await drawLine()
    expect(screen.getByTestId('toast')).toHaveTextContent(/limit of 200000 points/)
    expect(lineCount()).toBe(1)
  })
})

describe('reports', () => {
  test('the list is newest first; deleting asks, frees a slot, and leaves a marker without files', async () => {
    await start({}, '/reports')
    expect(screen.getByText('No reports yet — annotate a chart to create one.')).toBeTruthy()
    await makeReport({ values: records(4) })
    const report = living().find(({ title }) => title === 'Front')
    await launch('/reports')
    const rows = screen.getAllByTestId(/^report-row-/)
    expect(rows[0]).toHaveTextContent(
      /Front.*ASAS.*21 Jan 2026 00:00 UTC.*Created 21 Jan 2026 07:00 UTC.*On this device/,
    )
    expect(rows[1]).toHaveTextContent(/Report 3/)
    await press(`report-row-${report.id}`)
    await press('report-delete')
    expect(screen.queryByText(/other devices/)).toBeNull()
    await press('confirm-no')
    expect(countReports()).toBe(5)
    await press('report-delete')
    await press('confirm-yes')
    expect(screen.getAllByTestId(/^report-row-/)).toHaveLength(4)
    expect(reports.getState()[report.id]).toMatchObject({ deleted: true, syncState: 'local' })
    expect(await files.list('reports')).toEqual([])

    await makeReport()
    expect(countReports()).toBe(5)
  })

  test('a rename is a later change even when the clock has gone back', async () => {
    const report = await makeReport()
    await act(() => reports.put(report.id, { ...report, syncState: 'synced' }))
    jest.setSystemTime(Date.parse(NOW) - 60_000)
    await launch(`/report/${report.id}`)
    await press('report-rename')
    type('report-title', '前線')
    await press('report-save')
    expect(screen.getByTestId('report-heading')).toHaveTextContent('前線')
    const updatedAt = new Date(Date.parse(report.updatedAt) + 1).toISOString()
    expect(living()).toEqual([{ ...report, title: '前線', updatedAt, syncState: 'local' }])
  })

  test('a report of a paid chart is edited and exported with the cache cleared, the plan lapsed and no server', async () => {
    const report = await makeReport({ pro: '2026-01-22T00:00:00.000Z' }, 'aupq35')
    await quit()
    await act(clearCache)
    await seed({ pro: '2026-01-22T00:00:00.000Z', values: records(6) })
    jest.setSystemTime(new Date('2026-03-01'))
    api.setFault('unreachable')
    await edit(report)
    expect(await files.list('charts')).toEqual([])
    expect(picturesIn(screen.getByTestId('ink-canvas'))).toEqual([
      expect.stringContaining(`aupq35 ${report.issueTimeUtc}`),
    ])
    expect(isBeingEdited(report.id)).toBe(true)
    await drawLine(300)
    await save()
    const edited = reports.getState()[report.id]
    expect(await readStrokes(edited.strokesUri)).toHaveLength(2)
    expect(edited).toMatchObject({ baseUri: report.baseUri, createdAt: report.createdAt })
    expect(edited.renderUri).not.toBe(report.renderUri)
    expect((await files.list('reports')).sort()).toEqual(pathsOf(edited).sort())
    expect(isBeingEdited(report.id)).toBe(false)

    await press('report-export-png')
    await letStageLoad()
    expect(captured.at(-1).text).toMatch(/^Front\nAUPQ35.*,\s+edited\nUnofficial app/s)
    expect(captured.at(-1).paths).toHaveLength(2)
    expect(shareAsync.mock.calls[0][0]).toMatch(/\/AUPQ35_\d{8}T\d{4}Z_Front\.png$/)
  })

  test('a report that changed under the editor is kept beside a conflict copy', async () => {
    const report = await makeReport()
    await edit(report)
    await drawLine(300)
    const theirs = { ...report, strokesUri: newPath('reports', 'strokes.json'), updatedAt: '2026-01-21T08:00:00.000Z' }
    await files.write(theirs.strokesUri, await files.read(report.strokesUri))
    await files.remove(report.strokesUri)
    await act(() => reports.put(report.id, theirs))
    await save()
    const copy = living().find(({ id }) => id !== report.id)
    expect(reports.getState()[report.id]).toEqual(theirs)
    expect(copy).toMatchObject({ title: 'Front (conflict copy)', syncState: 'conflict' })
    expect([(await readStrokes(theirs.strokesUri)).length, (await readStrokes(copy.strokesUri)).length]).toEqual([1, 2])
    expect((await files.list('reports')).sort()).toEqual([...pathsOf(theirs), ...pathsOf(copy)].sort())
    await launch('/reports')
    expect(screen.getByTestId(`report-row-${theirs.id}`)).toHaveTextContent(/Newer version, changed 21 Jan 2026 08:00/)
    expect(screen.getByTestId(`report-row-${copy.id}`)).toHaveTextContent(/Older version, changed 21 Jan 2026 07:00/)
  })

  test('a new note, saved after new ink has arrived, gives one report with both', async () => {
    const report = await makeReport()
    await edit(report)
    await press('ink-save')
    type('report-note', 'Deepening')
    const theirs = { ...report, strokesUri: newPath('reports', 'strokes.json'), updatedAt: '2026-01-21T08:00:00.000Z' }
    await replaceStrokes(theirs.strokesUri, [{ color: 'blue', width: 1, tool: 'pen', points: [[0, 0]] }])
    await act(() => reports.put(report.id, theirs))
    await press('report-save')
    await letStageLoad()
    expect(living()).toMatchObject([{ id: report.id, note: 'Deepening', strokesUri: theirs.strokesUri }])
  })

  test('an edit outlives a deletion that arrived meanwhile', async () => {
    const report = await makeReport()
    await edit(report)
    await drawLine(300)
    await act(() => reports.put(report.id, { ...report, deleted: true }))
    await Promise.all(pathsOf(report).map(files.remove))
    await save()
    expect(living()).toMatchObject([{ id: report.id }])
    expect(labelOf(await files.read(living()[0].baseUri))).toContain(`asas ${MIDNIGHT}`)
  })

  test("a report opens after the app's folder has been renamed", async () => {
    const report = await makeReport()
    await quit()
    const moved = new Directory(Paths.cache, 'moved')
    for (const path of pathsOf(report)) {
      const file = new File(moved, path)
      file.create({ intermediates: true, overwrite: true })
      file.write(await files.read(path))
      await files.remove(path)
    }
    spyOn(Paths, 'document', 'get').mockReturnValue(moved)
    await edit(report)
    expect(picturesIn(screen.getByTestId('ink-canvas'))).toEqual([expect.stringContaining(`asas ${MIDNIGHT}`)])
    expect(lineCount()).toBe(1)
  })

  test.each([
    ['corrupt', '{"v":1,"da'],
    ['from a later version', '{"v":2,"data":{}}'],
  ])('a record that is %s is set aside with its files for good, and the others load', async (_, text) => {
    const report = await makeReport()
    await quit()
    await seed({ values: records(2) })
    await AsyncStorage.setItem(`wcv/report/${report.id}`, text)
    jest.setSystemTime(Date.parse(NOW) + 2 * DAY)
    await launch('/reports')
    expect(screen.getAllByTestId(/^report-row-/)).toHaveLength(2)
    expect(screen.getByTestId('toast')).toHaveTextContent(/set aside/)
    await launch('/reports')
    expect((await files.list('reports')).sort()).toEqual(pathsOf(report).sort())
  })

  test('files that a kill left with no record are swept after a day, and no others', async () => {
    const report = await makeReport()
    await edit(report)
    await drawLine(300)
    await quit()
    const draft = drafts.getState()[report.id]
    const leave = async (path) => (await files.write(path, new Uint8Array(1)), path)
    const stored = async () => [...(await files.list('reports')), ...(await files.list('drafts'))].sort()
    const deleted = { ...report, id: randomUUID(), deleted: true, renderUri: newPath('reports', 'render.png') }
    await seed({ values: { [`report/${deleted.id}`]: deleted } })
    const orphans = [
      await leave(deleted.renderUri),
      await leave(newPath('reports', `${report.id}-strokes.json`)),
      await leave(newPath('reports', `${randomUUID()}-base.png.part`)),
      await leave(newPath('drafts', `${randomUUID()}-base.png`)),
      await leave(`${draft.strokesUri}.part`),
    ]
    const needed = [...pathsOf(report), ...pathsOf(draft)]
    await launch('/reports')
    expect(await stored()).toEqual([...needed, ...orphans].sort())

    jest.setSystemTime(Date.parse(NOW) + 2 * DAY)
    const beingSaved = await leave(newPath('reports', `${randomUUID()}-render.png`))
    await launch('/reports')
    expect(await stored()).toEqual([...needed, beingSaved].sort())
  })

  test("200 reports of 5,000 points fit Android's store with pins; once it is full, a save loses nothing", async () => {
    const points = Array.from({ length: 5000 }, (_, index) => [index / 5000, 0.5])
    const report = await makeReport({ pro: true })
    await replaceStrokes(report.strokesUri, [{ color: 'red', width: 1, tool: 'pen', points }])
    await edit(report)
    await press('ink-save')
    type('report-note', '🌀'.repeat(2000))
    await press('report-save')
    await letStageLoad()
    const [large] = living()
    for (let copy = 1; copy < 200; copy++) {
      const id = randomUUID()
      await act(() => reports.put(id, { ...large, id }))
    }
    limitStore(6e6)
    await launch('/chart/asas')
    await press('action-pin')
    expect(await storedBytes()).toBeLessThan(2e6)
    expect(await getItem('wcv/pins')).toContain('asas')

    const before = [living(), await everyFileIn('reports')]
    await press('action-annotate')
    await layOutPanes()
    await drawLine()
    limitStore((await storedBytes()) + 100)
    await save('One too many')
    expect(screen.getByTestId('report-save-failure')).toHaveTextContent(/could not be stored. Your drawing is kept/)
    await launch('/')
    expect([living(), await everyFileIn('reports')]).toEqual(before)
    expect(countReports()).toBe(200)
    expect((await readStrokes(large.strokesUri))[0].points).toHaveLength(5000)
    await press('toast-action')
    await layOutPanes()
    expect(lineCount()).toBe(1)
    limitStore(6e6)
    await save()
    expect(living().map(({ title }) => title)).toContain('One too many')
  })
})
