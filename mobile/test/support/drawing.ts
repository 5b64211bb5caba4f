// Draws, saves and exports as a user does, with stand-ins for the phone's capture and share sheet.
import { randomUUID } from 'node:crypto'

import { labelledPng } from '@chart-viewer/stand-ins/fake-api'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { shareAsync } from 'expo-sharing'
import { PixelRatio } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { Path } from 'react-native-svg'
import { captureRef } from 'react-native-view-shot'

import { pen, stylus } from '@/lib/ink/pen'
import { livingReports as living } from '@/lib/reports/store'

import { launch, layOutPanes, press, settle, start } from './app'

export { captureRef, shareAsync }

export const MIDNIGHT = '2026-01-21T00:00:00.000Z'

/** Of 1 by 1. The caption's words follow it, so that they can be read in a PDF. */
const JPEG_HEAD = Buffer.from('ffd8ffc00011080001000103', 'hex')

function temporaryFile(content) {
  const file = new File(Paths.cache, randomUUID())
  file.create({ intermediates: true })
  file.write(content)
  return file.uri
}

/** What the stage held at each capture. */
export const captured = []

beforeEach(() => {
  captured.length = 0
  pen.setState(pen.getInitialState())
  shareAsync.mockReset()
  stylus.setState(stylus.getInitialState())
  captureRef.mockImplementation(async (_, { format }) => {
    const stage = screen.getByTestId('capture-stage', { includeHiddenElements: true })
    captured.push({
      paths: within(stage)
        .UNSAFE_queryAllByType(Path)
        .map(({ props }) => props.d),
      text: within(stage)
        .queryAllByText(/./, { includeHiddenElements: true })
        .map(({ props }) => props.children)
        .join('\n'),
      width: stage.parent.parent.props.style.at(-1).width * PixelRatio.get(),
    })
    if (format === 'jpg') return temporaryFile(Buffer.concat([JPEG_HEAD, Buffer.from(captured.at(-1).text)]))
    const [picture] = within(stage).UNSAFE_queryAllByType(Image)
    return temporaryFile(
      picture ? new File(picture.props.source.uri).bytesSync() : labelledPng({ width: 1, height: 1 }, 'caption'),
    )
  })
})

const spies = []
export const spyOn = (...target) => spies[spies.push(jest.spyOn(...target)) - 1]
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()))

/** Nothing loads under jest, so the pictures on the capture stage are told that they show. */
export async function letStageLoad() {
  for (let stage; (stage = screen.queryByTestId('capture-stage', { includeHiddenElements: true })); await settle()) {
    act(() =>
      within(stage)
        .UNSAFE_queryAllByType(Image)
        .forEach(({ props }) => props.onDisplay()),
    )
  }
}

export async function annotate(device, chartId = 'asas') {
  await start(device, `/chart/${chartId}`)
  await press('action-annotate')
  await layOutPanes()
}

/** Through points of the 390 by 500 pane. */
export async function draw(...points) {
  const events = points.map(([x, y]) => ({ x, y, numberOfPointers: 1 }))
  act(() =>
    fireGestureHandler(getByGestureTestId('ink-pan'), [events[0], events[0], ...events.slice(1), events.at(-1)]),
  )
  await settle()
}
export const drawLine = (y = 250) => draw([39, y], [195, y], [351, y])
export const lineCount = () => within(screen.getByTestId('ink-lines')).UNSAFE_queryAllByType(Path).length

export const type = (testID, text) => fireEvent.changeText(screen.getByTestId(testID), text)

export async function save(title) {
  await press('ink-save')
  if (title) type('report-title', title)
  await press('report-save')
  await letStageLoad()
}

export async function makeReport(device, chartId) {
  await annotate(device, chartId)
  await drawLine()
  await save('Front')
  return living()[0]
}

export async function edit({ id }) {
  await launch(`/report/${id}`)
  await press('report-edit')
  await layOutPanes()
}

export function records(count) {
  const issue = { issueTimeUtc: MIDNIGHT, publishedAt: MIDNIGHT, revision: 'a1' }
  const entries = Array.from({ length: count }, (_, index) => {
    const id = randomUUID()
    const time = new Date(Date.parse(MIDNIGHT) + index * 60_000).toISOString()
    const paths = ['strokes', 'render', 'thumb', 'base'].map((part) => [`${part}Uri`, `reports/${id}-${part}`])
    const scene = {
      chartDefId: 'asas',
      issueTimeUtc: MIDNIGHT,
      base: { issue, width: 3309, height: 2339 },
      demo: false,
    }
    const overlay = { overlayChartDefId: null, overlayOpacity: 50, overlaySwapped: false, layer: null, layerUri: null }
    const state = { createdAt: time, updatedAt: time, syncState: 'local', deleted: false }
    return [
      `report/${id}`,
      { id, title: `Report ${index}`, note: '', ...scene, ...overlay, ...state, ...Object.fromEntries(paths) },
    ]
  })
  return Object.fromEntries(entries)
}
