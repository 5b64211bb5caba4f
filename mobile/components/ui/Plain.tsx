// A view and a text that only draw, for what is drawn many times over. A browser has lighter twins.
import type { ComponentType } from 'react'
import { View, type ViewProps } from 'react-native'

export { Text as PlainText } from 'react-native'

export type PlainViewProps = Pick<ViewProps, 'style' | 'testID' | 'aria-hidden' | 'children'>

export const PlainView: ComponentType<PlainViewProps> = View
