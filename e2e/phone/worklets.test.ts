// Whatever a worklet calls is a worklet.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { checkWorklets, MOBILE } from './worklets'

const read = (file) => readFileSync(file, 'utf8')
const files = ['lib', 'components']
  .flatMap((folder) => readdirSync(join(MOBILE, folder), { recursive: true }).map((name) => join(MOBILE, folder, name)))
  .filter((file) => /(?<!\.web)\.tsx?$/.test(file))

test('no worklet in the app calls a plain function', () => {
  const { worklets, faults } = checkWorklets(files)
  expect(faults).toEqual([])
  expect(worklets).toBeGreaterThan(20)
})

test('a helper in another file that loses its directive is found', () => {
  const planted = (file) => (file.endsWith('zoomMath.ts') ? read(file).replaceAll("'worklet'", '') : read(file))
  expect(checkWorklets(files, planted).faults).toContainEqual(expect.stringMatching(/^useZoomGestures\.ts calls/))
})

test.each([
  ['Gesture.Pan().onEnd(() => onDone())', ['planted.ts calls onDone']],
  ['useAnimatedStyle(() => ({ opacity: half(1) }))', ['planted.ts calls half']],
  ['useAnimatedStyle(() => ({ opacity: toastStore.getState() }))', ['planted.ts calls toastStore']],
  ['Gesture.Pan().onEnd(() => scheduleOnRN(onDone))', []],
  ['Gesture.Pan().runOnJS(true).onEnd(() => onDone())', []],
])('%s', (code, faults) => {
  const source = `
    import { Gesture } from 'react-native-gesture-handler'
    import { useAnimatedStyle } from 'react-native-reanimated'
    import { scheduleOnRN } from 'react-native-worklets'
    import { toastStore } from '@/lib/feedback/toast'
    const half = (value) => value / 2
    export const usePlanted = (onDone) => ${code}`
  const planted = join(MOBILE, 'planted.ts')
  expect(checkWorklets([planted], (file) => (file === planted ? source : read(file))).faults).toEqual(faults)
})
