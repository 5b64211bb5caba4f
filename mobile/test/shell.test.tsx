// The frame around the screens: error boundaries, the log, the legal pages and the licences.
import { screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'

import licences from '@/constants/licences.generated.json'
import { log, logFault, logText } from '@/lib/feedback/log'

import { launch, press, settle, start } from './support/app'

const mockBroken = new Set()
const mockBreakable = (path, name) => {
  const actual = jest.requireActual(path)
  const Real = actual[name]
  function Breakable(props) {
    if (mockBroken.has(name)) throw new TypeError('Cannot draw "my secret note" at 35.68')
    return <Real {...props} />
  }
  return { ...actual, [name]: Breakable }
}
jest.mock('@/components/settings/LegalScreens', () =>
  mockBreakable('@/components/settings/LegalScreens', 'TermsScreen'),
)
jest.mock('@/components/shell/TabBar', () => mockBreakable('@/components/shell/TabBar', 'TabBar'))

describe('a fault while drawing', () => {
  // React prints every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined))
  afterEach(() => {
    mockBroken.clear()
    console.error.mockRestore()
  })

  test('takes only its own screen, in the user’s language, and Retry draws it again', async () => {
    mockBroken.add('TermsScreen')
    await start({ language: 'ja' }, '/settings')
    await press('settings-termsOfUse')
    expect(screen.getByTestId('fault')).toHaveTextContent(/この画面を表示できませんでした/)
    mockBroken.clear()
    await press('fault-retry')
    expect(screen.getByTestId('termsOfUse')).toHaveTextContent(/自動更新/)
  })

  test('leaves a way Home, and a log that outlives the app and quotes nothing', async () => {
    const copy = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true)
    mockBroken.add('TermsScreen')
    const app = await start({}, '/terms')
    await press('fault-home')
    expect(app.getPathname()).toBe('/')

    await launch('/settings')
    await press('log-copy')
    expect(copy.mock.calls[0][0]).toMatch(/2026-01-21T07:00\S+ \/terms TypeError\n {2}Breakable shell\.test\.tsx:\d+/)
    expect(copy.mock.calls[0][0]).not.toMatch(/secret|35\.68/)
    expect(screen.getByTestId('toast')).toHaveTextContent('Log copied')
  })

  test('outside any screen is caught too', async () => {
    mockBroken.add('TabBar')
    await start()
    mockBroken.clear()
    await press('fault-retry')
    expect(screen.getByTestId('home-empty')).toBeOnTheScreen()
  })
})

test('the log keeps the last thirty faults, and nothing of a message that looks like a stack', async () => {
  await start()
  for (let count = 0; count < 40; count++) logFault(`fault-${count}`, new Error('note\n    at secret (note.js:1:2)'))
  logFault('thrown', 'secret')
  await settle()
  const { faults } = log.getState()
  expect([faults.length, faults[0].where, faults.at(-1).where]).toEqual([30, 'thrown', 'fault-11'])
  expect(logText(faults)).not.toMatch(/secret|note/)
})

test.each([
  ['en', 'privacy', /in the background/],
  ['en', 'termsOfUse', /renews automatically/],
  ['ja', 'privacy', /バックグラウンド/],
])('Settings in %s opens %s', async (language, page, words) => {
  await start({ language }, '/settings')
  await press(`settings-${page}`)
  expect(screen.getByTestId(page)).toHaveTextContent(words)
})

test('every package has the text of its licence', () => {
  expect(licences.packages.length).toBeGreaterThan(100)
  expect(licences.packages.filter(({ text }) => !(licences.texts[text]?.length > 200))).toEqual([])
})

test.each(['en', 'ja'])('Settings credits the sources of the land and the places (%s)', async (language) => {
  await start({ language }, '/settings')
  for (const source of ['Natural Earth', 'GeoNames', 'OurAirports', 'OpenFlights'])
    expect(screen.getByText(source)).toBeOnTheScreen()
  for (const licence of [/CC BY 4\.0/, /ODbL/]) expect(screen.getByText(licence)).toBeOnTheScreen()
})

test('Home is drawn before any other tab', async () => {
  await start()
  expect(screen.getByTestId('home-empty')).toBeOnTheScreen()
  expect(screen.queryByTestId('catalogue-search', { includeHiddenElements: true })).toBeNull()
})
