import { randomUUID } from 'node:crypto'

import { toRecoveryCode } from '@chart-viewer/core/syncKey'
import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import * as Linking from 'expo-linking'
import * as Location from 'expo-location'
import * as SecureStore from 'expo-secure-store'

import { http } from '@/lib/api/client'
import { queryClient } from '@/lib/api/queryClient'
import { billing, entitlement, isPro } from '@/lib/plan/entitlement'
import { files } from '@/lib/platform/files'
import { livingReports, reports } from '@/lib/reports/store'

import { createDevice, newKey, picture, reportContent, strokesFile } from '../../e2e/support/syncDevice'
import { api, launch, NOW, press, quit, seed, setNetworkHint, settle, start } from './support/app'
import { drawLine, edit, save } from './support/drawing'

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn(async () => {}) }))
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}))

const everythingStored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
const callsTo = (start: string) => api.calls.filter(({ path }) => path.startsWith(start))

describe('current location weather', () => {
  function standAt(latitude: number, longitude: number, status = 'granted') {
    for (const mock of Object.values(Location).filter(jest.isMockFunction)) mock.mockReset()
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status })
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status })
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } })
  }
  beforeEach(() => standAt(35.731234, 139.811234))

  test("Home reads no location; the screen shows the nearest station's weather and sends only its position", async () => {
    await start()
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
    await press('weather-card')
    for (const text of ['Tokyo', 'Observed 21 Jan 07:00 UTC (16:00 JST)', 'Cloudy', '18.5 °C', 'From WSW', '30 %']) {
      expect(await screen.findByText(text)).toBeTruthy()
    }
    expect(Location.getCurrentPositionAsync.mock.calls[0][0].accuracy).toBe(Location.Accuracy.Low)
    expect(callsTo('/weather/summary').map(({ query }) => query)).toEqual([{ lat: '35.69', lon: '139.75' }])
    await settle(5000)
    expect(await everythingStored()).not.toMatch(/35\.7|139\.|Tokyo|temperature/)
  })

  test('it gives the distance, and Refresh after moving finds the new station', async () => {
    standAt(36.56, 139.75)
    await start({}, '/weather')
    expect(await screen.findByTestId('weather-summary')).toHaveTextContent(/Tokyo.*About 97 km from you/)
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 43.06, longitude: 141.4 } })
    fireEvent.press(screen.getByLabelText('Refresh the weather'))
    await settle()
    expect(screen.getByTestId('weather-summary')).toHaveTextContent(/Sapporo.*About 6 km/)
    expect(Location.getCurrentPositionAsync.mock.calls[0][0].maximumAge).toBe(0)
  })

  test('without the forecast, the reading still shows', async () => {
    const reading = { temperatureC: 3.5, windSpeedMs: 1, windDirDeg: 90, asOf: NOW }
    http.defaults.adapter = async (config) => ({
      ...(await api.adapter(config)),
      ...(config.url === '/weather/summary' && { data: reading }),
    })
    await start({}, '/weather')
    expect(await screen.findByText('3.5 °C')).toBeTruthy()
    expect(screen.getByTestId('weather-summary')).toHaveTextContent(/Today's forecastNot available just now/)
  })

  test('denied, it reads no location, explains, links to Settings, and does not ask again by itself', async () => {
    standAt(35.7, 139.8, 'denied')
    await start({}, '/weather')
    expect(await screen.findByText(/needs your approximate location/)).toBeTruthy()
    await press('weather-settings')
    expect(Linking.openSettings).toHaveBeenCalled()
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled()
    expect(callsTo('/weather')).toEqual([])

    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' })
    act(() => void queryClient.invalidateQueries())
    expect(await screen.findByText('Tokyo')).toBeTruthy()
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1)
  })

  test('far from any station it says so, asks for no summary, and offers Retry', async () => {
    standAt(51.5, -0.1)
    await start({}, '/weather')
    expect(await screen.findByText('The summary covers Japan only')).toBeTruthy()
    expect(callsTo('/weather/summary')).toEqual([])
    standAt(35.7, 139.8)
    await press('weather-retry')
    expect(await screen.findByText('Tokyo')).toBeTruthy()
  })

  test('a failure, or a position that never comes, says "Weather unavailable", and Retry mends it', async () => {
    api.setFault({ error: 'source_timeout' }, '/summary')
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}))
    await start({}, '/weather')
    await settle(16_000)
    expect(await screen.findByText(/could not find its position/)).toBeTruthy()
    await press('weather-retry')
    expect(screen.getByText('Weather unavailable')).toBeTruthy()
    api.setFault(null)
    await press('weather-retry')
    expect(screen.getByText('Tokyo')).toBeTruthy()
  })
})

describe('cloud sync', () => {
  const otherDevice = (key = SecureStore.kept.get('sync-key')) =>
    createDevice({ baseURL: '/api', adapter: api.adapter }, key)
  const stateOf = (id: string) => reports.getState()[id].syncState

  async function saveReport(note: string) {
    const id = randomUUID()
    const paths = {}
    for (const part of ['strokes', 'render', 'thumb', 'base']) {
      paths[`${part}Uri`] = `reports/${id}-${part}`
      await files.write(paths[`${part}Uri`], part === 'strokes' ? strokesFile(2) : picture(note))
    }
    const report = { ...reportContent({ id, note }), ...paths, layerUri: null, syncState: 'local', deleted: false }
    await act(() => reports.put(id, report))
    await settle()
    return id
  }
  async function startSyncing() {
    await start({ pro: true }, '/settings')
    await press('sync-toggle')
    await press('sheet-close')
  }

  test('a free user meets the Paywall, and buying turns sync on and shows the code', async () => {
    await start({}, '/settings')
    await press('sync-toggle')
    expect([SecureStore.kept.has('sync-key'), callsTo('/reports')]).toEqual([false, []])
    await press('buy-pro_lifetime')
    const key = SecureStore.kept.get('sync-key')
    expect(await screen.findByTestId('sync-code')).toHaveTextContent(toRecoveryCode(key))
    expect(await everythingStored()).not.toContain(key)
  })

  test('a change waits as pending, survives a restart, and goes when the connection returns', async () => {
    await startSyncing()
    api.setFault('unreachable')
    const id = await saveReport('offline')
    expect(stateOf(id)).toBe('pending')
    await launch('/settings')
    await setNetworkHint(false)
    await settle(3000)
    expect(screen.getByText('Waiting for the server')).toBeTruthy()
    api.setFault(null)
    await setNetworkHint(true)
    expect(stateOf(id)).toBe('synced')
    expect(screen.getByText('Up to date')).toBeTruthy()
  })

  test('a call times out after 15 s of silence, but not while a slow upload is moving', async () => {
    await startSyncing()
    api.setFault('hang', '/render')
    const id = await saveReport('slow')
    await settle(15_000)
    expect(screen.getByText('Waiting for the server')).toBeTruthy()

    api.setFault({ delayMs: 40_000 }, '/render')
    http.defaults.adapter = (config) => {
      const trickle = setInterval(config.onUploadProgress, 5000)
      return api.adapter(config).finally(() => clearInterval(trickle))
    }
    await press('sync-status')
    await settle(41_000)
    expect([stateOf(id), callsTo(`/reports/${id}/strokes`).length]).toEqual(['synced', 1])
  })

  test('after a 401 it registers once and rejoins the same reports', async () => {
    await startSyncing()
    await saveReport('before')
    api.setFault(401)
    api.calls.length = 0
    await saveReport('after')
    expect(callsTo('/installs')).toHaveLength(1)
    const other = otherDevice()
    await other.sync()
    expect(
      other
        .live()
        .map(({ note }) => note)
        .sort(),
    ).toEqual(['after', 'before'])
  })

  test('a 403 pauses with everything kept, asks billing, and leaves the plan alone', async () => {
    await startSyncing()
    const asked = jest.spyOn(billing, 'getEntitlement')
    api.setFault(403)
    api.calls.length = 0
    const id = await saveReport('kept')
    await settle(120_000)
    expect(screen.getByText('Sync is paused')).toBeTruthy()
    expect([stateOf(id), isPro(), asked.mock.calls.length, callsTo('/reports').length]).toEqual(['pending', true, 1, 1])
    asked.mockRestore()
  })

  test('after a lapse nothing is sent, and a renewal resumes', async () => {
    await startSyncing()
    const paid = entitlement.getState()
    await act(() => entitlement.save({ ...paid, source: 'monthly', expiresAt: NOW }))
    api.calls.length = 0
    const id = await saveReport('lapsed')
    expect(callsTo('/reports')).toEqual([])
    await act(() => entitlement.save(paid))
    await settle()
    expect(stateOf(id)).toBe('synced')
  })

  test('a wrong code is refused beside the field with the text kept, and a sloppy right one joins', async () => {
    const key = newKey()
    const other = otherDevice(key)
    const id = other.save({ note: 'from afar' })
    await other.sync()
    await start({ pro: true }, '/settings')
    await press('sync-join')
    const enter = async (text: string) => {
      fireEvent.changeText(screen.getByTestId('sync-join-code'), text)
      await press('sync-join-confirm')
    }
    await enter('abcd')
    expect(screen.getByText(/has 24 letters and digits/)).toBeTruthy()
    expect(screen.getByTestId('sync-join-code').props.value).toBe('abcd')
    await enter(newKey())
    expect(screen.getByText(/No cloud copy has that code/)).toBeTruthy()
    expect(SecureStore.kept.has('sync-key')).toBe(false)
    await enter(` ${toRecoveryCode(key).toLowerCase().replaceAll('-', 'ー')}　`)
    expect(labelOf(await files.read(reports.getState()[id].renderUri))).toBe('from afar')

    other.save({ id, note: 'changed' })
    await other.sync()
    await settle(61_000)
    expect(reports.getState()[id].note).toBe('changed')
  })

  test('a double tap on Join joins once', async () => {
    const key = newKey()
    await otherDevice(key).sync()
    await start({ pro: true }, '/settings')
    await press('sync-join')
    fireEvent.changeText(screen.getByTestId('sync-join-code'), key)
    api.calls.length = 0
    const { onSubmitEditing } = screen.getByTestId('sync-join-code').props
    act(() => void [onSubmitEditing(), onSubmitEditing()])
    await settle()
    const joins = callsTo('/sync').map(({ body }) => JSON.parse(Buffer.from(body).toString()))
    expect(joins.filter(({ create }) => !create)).toHaveLength(1)
  })

  test('deleting a report warns of the other devices, with sync on, paused or off since', async () => {
    await startSyncing()
    const id = await saveReport('shared')
    async function question() {
      await launch(`/report/${id}`)
      await press('report-delete')
      const asked = screen.getByText(/will be deleted\./).props.children
      await press('confirm-no')
      return asked
    }
    expect(await question()).toMatch(/Sync will delete it from your other devices too/)
    await quit()
    await seed({ pro: NOW })
    expect(await question()).toMatch(/Sync will delete it from your other devices too/)
    await launch('/settings')
    await press('sync-toggle')
    expect(await question()).toMatch(/If you turn sync on again/)
    await launch('/settings')
    await press('sync-delete')
    await press('confirm-yes')
    expect(await question()).toMatch(/If you sync with the same recovery code again/)
  })

  test.each(['online', 'offline'])('ink drawn here %s and a rename made elsewhere give one report', async (link) => {
    await startSyncing()
    const id = await saveReport('mine')
    const other = otherDevice()
    await other.sync()
    await edit({ id })
    await drawLine()
    other.reports[id] = { ...other.reports[id], title: 'Renamed', updatedAt: NOW, syncState: 'local' }
    await other.sync()
    if (link === 'offline') api.setFault('unreachable')
    await settle(61_000)
    await save()
    api.setFault(null)
    await settle(61_000)
    await other.sync()
    expect([livingReports(), other.live()]).toMatchObject([[{ title: 'Renamed' }], [{ title: 'Renamed' }]])
    expect(JSON.parse(Buffer.from(other.disk.get(other.reports[id].strokesUri)).toString())).toHaveLength(2)
  })

  test('fields that a later release added outlast a restart, a rename and an edit', async () => {
    await startSyncing()
    const other = otherDevice()
    const later = { tags: ['typhoon'], base: { ...reportContent().base, projection: 'polar' } }
    const pressed = [{ color: 'red', width: 2, tool: 'pen', points: [[0, 0]], pressure: [0.5] }]
    const id = other.save(later, { strokes: Buffer.from(JSON.stringify(pressed)) })
    await other.sync()
    await settle(61_000)
    await launch(`/report/${id}`)
    await press('report-rename')
    fireEvent.changeText(screen.getByTestId('report-title'), 'Renamed')
    await press('report-save')
    await edit({ id })
    await drawLine()
    await save()
    await settle(61_000)
    await other.sync()
    expect([livingReports(), other.live()]).toMatchObject(Array(2).fill([{ ...later, title: 'Renamed' }]))
    const strokes = JSON.parse(Buffer.from(other.disk.get(other.reports[id].strokesUri)).toString())
    expect(strokes).toMatchObject([...pressed, { tool: 'pen' }])
  })

  test('files go to and from the network natively, never through base64 in JavaScript', async () => {
    await startSyncing()
    const other = otherDevice()
    other.save({ note: 'theirs' })
    await other.sync()
    const calls = []
    http.defaults.adapter = (config) => (calls.push(config), api.adapter(config))
    const id = await saveReport('mine')
    const [sent, fetched] = ['put', 'get'].map((verb) =>
      calls.find(({ url, method }) => method === verb && url.endsWith('/render')),
    )
    expect(sent.dataUri).toBe(await files.uri(reports.getState()[id].renderUri))
    expect(fetched.onPart).toBeDefined()
  })

  test('with sync off a report is not called synced, nor once it is on again, until the server says so', async () => {
    await startSyncing()
    await saveReport('mine')
    const shown = async () => (await launch('/reports'), screen.getByTestId('report-sync'))
    expect(await shown()).toHaveTextContent(/Synced/)
    await launch('/settings')
    await press('sync-toggle')
    await otherDevice().cloud.erase()
    expect(await shown()).toHaveTextContent(/On this device/)
    await launch('/settings')
    api.setFault('unreachable')
    await press('sync-toggle')
    expect(await shown()).toHaveTextContent(/Waiting to sync/)
  })

  test('Save with no change leaves a rename from another device standing', async () => {
    await startSyncing()
    const id = await saveReport('mine')
    const other = otherDevice()
    await other.sync()
    await edit({ id })
    other.reports[id] = { ...other.reports[id], title: 'Renamed', updatedAt: NOW, syncState: 'local' }
    await other.sync()
    await settle(61_000)
    await save()
    await settle(1000)
    await other.sync()
    expect([livingReports(), other.live()]).toMatchObject([[{ title: 'Renamed' }], [{ title: 'Renamed' }]])
  })

  test('a report with a pen colour from a later release waits, and says why, while the others sync', async () => {
    await startSyncing()
    const other = otherDevice()
    const later = other.save({ note: 'later' })
    other.save({ note: 'plain' })
    await other.sync()
    const purple = Buffer.from(strokesFile(2)).toString().replace('red', 'purple')
    http.defaults.adapter = async (config) => ({
      ...(await api.adapter(config)),
      ...(config.url === `/reports/${later}/strokes` && { data: new TextEncoder().encode(purple).buffer }),
    })
    const mine = await saveReport('mine')
    expect([
      livingReports()
        .map(({ note }) => note)
        .sort(),
      stateOf(mine),
    ]).toEqual([['mine', 'plain'], 'synced'])
    expect(screen.queryByText('Waiting for the server')).toBeNull()
    await launch('/reports')
    expect(screen.getByTestId('report-list')).toHaveTextContent(/This app needs updating/)
  })

  test('records restored without their files say so, and the recovery code brings the files back', async () => {
    await startSyncing()
    const id = await saveReport('mine')
    const key = SecureStore.kept.get('sync-key')
    await quit()
    SecureStore.kept.delete('sync-key')
    await Promise.all((await files.list('reports')).map(files.remove))
    await launch(`/report/${id}`)
    expect(screen.getByTestId('report-missing')).toBeTruthy()
    await launch('/settings')
    await press('sync-join')
    fireEvent.changeText(screen.getByTestId('sync-join-code'), key)
    await press('sync-join-confirm')
    expect(labelOf(await files.read(reports.getState()[id].renderUri))).toBe('mine')
    expect(await files.list('reports')).toHaveLength(4)
  })

  test('deleting the cloud copy empties the server and keeps the reports here', async () => {
    await startSyncing()
    const id = await saveReport('mine')
    const other = otherDevice()
    await press('sync-delete')
    await press('confirm-yes')
    await settle(120_000)
    await expect(other.cloud.join(false)).rejects.toMatchObject({ code: 'not_found' })
    expect(reports.getState()[id]).toMatchObject({ note: 'mine', deleted: false, syncState: 'local' })
    expect(screen.getByTestId('sync-toggle')).not.toBeChecked()
  })
})
