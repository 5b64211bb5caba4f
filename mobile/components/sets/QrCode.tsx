// A QR code, drawn on the device.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { encode } from 'uqr'

import { colors } from '@/constants/theme'

/** In characters. A longer text needs squares too small for a camera to read off a phone. */
export const QR_LIMIT = 1200
const QUIET_ZONE = 4

/** Each run of dark squares in a row is one rectangle. */
const pathOf = (rows: boolean[][]): string =>
  rows
    .flatMap((row, y) =>
      [...row.map(Number).join('').matchAll(/1+/g)].map(
        ({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
      ),
    )
    .join('')

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { ecc: 'L', border: QUIET_ZONE })
  return (
    <View accessible role="img" aria-label={label} testID="set-qr" style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={pathOf(data)} fill={colors.screen} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: { width: '100%', maxWidth: 400, aspectRatio: 1, alignSelf: 'center', backgroundColor: colors.paper },
})
