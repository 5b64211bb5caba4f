// How the app meets the phone's system: dialogs over sheets, Android's Back, and a change of language.
import { act, screen } from '@testing-library/react-native'
import * as Localization from 'expo-localization'
import { router } from 'expo-router'
import { BackHandler, Modal } from 'react-native'

import { createSet } from '@/lib/pins/actions'

import { press, settle, start } from './support/app'

jest.mock('expo-localization', () => {
  const { createStore, useStore } = jest.requireActual('zustand')
  const locales = createStore(() => [{ languageCode: 'en' }])
  return { locales, getLocales: locales.getState, useLocales: () => useStore(locales) }
})

const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parent)] : [])
const routeOf = (node) =>
  ancestorsOf(node).findLast(({ props }) => props.route?.key && props.navigation && props.route.name !== '__root')
    ?.props.route.name

test('a dialog opened from a toast in a guide belongs to the guide’s sheet', async () => {
  await start({ pins: ['spas'] })
  act(() => createSet('Exam'))
  act(() => router.navigate('/guide/asas'))
  await settle()
  await press('guide-pin')
  await press('toast-action')
  expect(screen.UNSAFE_getAllByType(Modal).map(routeOf)).toEqual(['guide/[id]'])
  await press('sheet-close')
})

test('a dialog leaves while another screen is in front of its own, and then returns', async () => {
  await start({ pins: ['spas'] })
  await press('pins-arrange')
  act(() => router.navigate('/guide/asas'))
  await settle()
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0)
  await press('guide-close')
  expect(screen.getByTestId('sets-dialog')).toBeOnTheScreen()
})

test('Android’s Back ends edit mode, and only then leaves the app', async () => {
  const handlers = new Set()
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler)
    return { remove: () => handlers.delete(handler) }
  })
  const isHandled = () => [...handlers].reverse().some((handler) => handler())
  await start({ pins: ['spas'] })
  await press('pins-edit')
  act(() => expect(isHandled()).toBe(true))
  expect(screen.queryByTestId('pins-done')).toBeNull()
  expect(isHandled()).toBe(false)
  listening.mockRestore()
})

test.each([
  [undefined, 'マイ天気図'],
  ['en', 'My charts'],
])('with the language set to %s, a change in the system’s shows "%s" with no restart', async (language, heading) => {
  Localization.locales.setState([{ languageCode: 'en' }], true)
  await start({ language })
  act(() => Localization.locales.setState([{ languageCode: 'ja' }], true))
  expect(screen.getByText(heading)).toBeOnTheScreen()
})
