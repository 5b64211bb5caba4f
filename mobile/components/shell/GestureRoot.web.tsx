// A browser's gestures need no root, so their library can come after Home.
export { View as GestureRoot } from 'react-native'
