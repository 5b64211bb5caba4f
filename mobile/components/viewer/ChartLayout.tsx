// A screen around a chart. Its words and controls stand above and below, or beside it in a low window.
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Screen, ScreenToast } from '@/components/ui/Screen'
import { colors, TOUCH_TARGET } from '@/constants/theme'
import { useIsShort, useIsTablet } from '@/lib/platform/window'

import { ActionBar } from './ActionBar'

/** Of the window's height. Words and controls scroll before the chart has less. */
export const LEAST_SHARE = 0.55

interface Props {
  title: string
  caption?: ReactNode
  controls?: ReactNode
  credit: ReactNode
  actions: ReactNode
  /** With many controls, which then never scroll, and stand beside the chart in any window that is wider than high. */
  isBusy?: boolean
  /** With text of any length among its controls, which then scroll before the caption does. */
  isWordy?: boolean
  /** Shares the screen with the chart: beside it on a tablet, and in place of the controls and actions on a phone. */
  guide?: ReactNode
  children: ReactNode
  testID?: string
}

// The chart keeps its place in the tree, so that turning the device does not load it again.
export function ChartLayout({
  title,
  caption,
  controls,
  credit,
  actions,
  isBusy,
  isWordy,
  guide,
  children,
  testID,
}: Props): ReactNode {
  const { width, height } = useWindowDimensions()
  const isBeside = useIsShort() || (isBusy && width > height)
  const isTablet = useIsTablet()
  const guidePlace = !guide ? null : isBeside ? 'side' : isTablet ? 'right' : 'below'
  const bar = (
    <ActionBar>
      {actions}
      {(!caption || (isBusy && !isBeside)) && credit}
    </ActionBar>
  )
  return (
    <Screen placesToast title={title} footer={!isBeside && guidePlace !== 'below' && bar} testID={testID}>
      <View style={[styles.fill, styles.row]}>
        <View style={[styles.fill, isBeside && styles.row]}>
          {!isBeside && caption && (
            <Band>
              <View style={styles.captioned}>
                <View style={styles.fill}>{caption}</View>
                {!isBusy && credit}
              </View>
            </Band>
          )}
          <View style={[styles.fill, !isBeside && guidePlace !== 'below' && { minHeight: height * LEAST_SHARE }]}>
            {children}
            <ScreenToast />
          </View>
          {guidePlace === 'below' ? (
            <View style={{ height: height / 2 }}>{guide}</View>
          ) : guidePlace === 'side' ? (
            <View style={[styles.side, styles.panel]}>
              <Band>
                {caption}
                {credit}
              </Band>
              {guide}
            </View>
          ) : isBeside ? (
            <View style={[styles.side, caption ? styles.panel : styles.rail]}>
              {caption && (
                <ScrollView tabIndex={0}>
                  {caption}
                  {!isBusy && controls}
                  {credit}
                </ScrollView>
              )}
              {isBusy && controls}
              {bar}
            </View>
          ) : (
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              style={[styles.below, isBusy && styles.firm, isWordy && styles.yielding]}
            >
              {controls}
            </ScrollView>
          )}
        </View>
        {guidePlace === 'right' && <View style={styles.panel}>{guide}</View>}
      </View>
    </Screen>
  )
}

/** As high as its content, until large text would crowd the chart out: then it scrolls. */
export const Band = ({ children }: { children: ReactNode }): ReactNode =>
  children && (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.band}>
      {children}
    </ScrollView>
  )

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  captioned: { flexDirection: 'row', alignItems: 'center' },
  band: { flexGrow: 0, flexShrink: 1, maxHeight: '33%' },
  below: { flexGrow: 0, flexShrink: 1 },
  yielding: { flexShrink: 1000, minHeight: TOUCH_TARGET },
  firm: { flexShrink: 0 },
  side: { justifyContent: 'center', backgroundColor: colors.bar },
  panel: { width: '40%', maxWidth: 360 },
  rail: { width: 76 },
})
