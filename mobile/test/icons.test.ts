import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'

import { ICON_GLYPHS } from '@/constants/icons'

test('every icon is where the installed font has it', () => {
  expect(glyphs).toMatchObject(ICON_GLYPHS)
})
