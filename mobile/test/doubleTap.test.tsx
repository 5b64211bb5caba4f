// On a phone's touch events, the second tap of a double tap does nothing to what the first one moved under the finger.
import { fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { tapWatch } from '@/components/ui/Pressable'

let timestamp = 0

/** Each tap is `[button, ms after the last, x]`. Gives the buttons that acted. */
function acted(...taps) {
  const done = []
  const props = (name) => ({ label: name, testID: name, onPress: () => done.push(name) })
  render(
    <View testID="root" {...tapWatch}>
      <Button {...props('open')} />
      <Button {...props('buy')} />
      <IconButton icon="add" {...props('next')} />
      <IconButton icon="close" {...props('remove')} />
      <IconButton icon="pin" checked={false} {...props('pin')} />
    </View>,
  )
  timestamp += 10_000
  for (const [name, after = 150, pageX = 100] of taps) {
    timestamp += after ?? 0
    const nativeEvent = { timestamp, changedTouches: [{ pageX, pageY: 300 }] }
    if (after !== null) fireEvent(screen.getByTestId('root'), 'touchStart', { nativeEvent })
    fireEvent.press(screen.getByTestId(name))
  }
  return done.join(' ')
}

test.each([
  ['what has moved under the finger', [['open'], ['buy', 150, 110]], 'open'],
  ['the same, three times', [['open'], ['buy'], ['buy']], 'open'],
  ['one repeating button in place of another', [['next'], ['remove']], 'next'],
  ['one button twice', [['buy'], ['buy']], 'buy'],
  ['a switch twice', [['pin'], ['pin']], 'pin'],
  ['a button that repeats', [['next'], ['next'], ['next']], 'next next next'],
  ['a neighbouring place', [['open'], ['buy', 150, 144]], 'open buy'],
  ['a considered second tap', [['open'], ['buy', 600]], 'open buy'],
  ['a screen reader, which touches nothing', [['open'], ['buy', null]], 'open buy'],
])('%s', (_, taps, expected) => expect(acted(...taps)).toBe(expected))
