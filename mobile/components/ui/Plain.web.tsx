// Bare elements. The library's own spend most of a draw on touches, measuring and props that these never take.
import type { CSSProperties, ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'

import type { PlainViewProps } from './Plain'

/** In a browser, `StyleSheet` is also the function that gives the library's elements their classes. */
const resolve = StyleSheet as unknown as (style: unknown) => [className: string, inline?: CSSProperties]

function bare(
  base: object,
  { style, testID, 'aria-hidden': isHidden, children }: PlainViewProps | TextProps,
): ReactNode {
  const [className, inline] = resolve([base, style])
  return (
    <div className={className} style={inline} data-testid={testID} aria-hidden={isHidden}>
      {children}
    </div>
  )
}

export const PlainView = (props: PlainViewProps): ReactNode => bare(bases.view$raw, props)

/** The last two mean nothing in a browser. */
const BARE_PROPS = new Set(['style', 'testID', 'aria-hidden', 'children', 'allowFontScaling', 'maxFontSizeMultiplier'])

/** A text with any other prop, such as a role, is left to the library. */
export const PlainText = (props: TextProps): ReactNode =>
  Object.keys(props).every((prop) => BARE_PROPS.has(prop)) ? bare(bases.text$raw, props) : <Text {...props} />

const BOX = { position: 'relative', boxSizing: 'border-box', borderWidth: 0, borderStyle: 'solid' }
// The suffix makes each of these one class, which any other style overrides.
const bases = StyleSheet.create({
  view$raw: {
    ...BOX,
    display: 'flex',
    flexDirection: 'column',
    alignContent: 'flex-start',
    flexShrink: 0,
    minWidth: 0,
    minHeight: 0,
  },
  text$raw: {
    ...BOX,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
} as Record<'view$raw' | 'text$raw', object>)
