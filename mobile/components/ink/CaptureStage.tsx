// Draws what `capture` is waiting on, out of sight, with one screen pixel for each of the picture's.
import { useIsFocused } from 'expo-router'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'

import { SceneView } from '@/components/viewer/SceneView'
import { CAPTION_COLOR } from '@/constants/ink'
import { colors } from '@/constants/theme'
import { staging, type Staging } from '@/lib/ink/capture'
import { captionMetrics } from '@/lib/ink/captureJob'

import { InkLayer } from './InkLayer'

export function CaptureStage(): ReactNode {
  const staged = useStore(staging)
  const isFocused = useIsFocused()
  return staged && isFocused && <Staged key={staged.serial} {...staged} />
}

function Staged({ job: { scene, lines = [], caption = [] }, onReady }: Staging): ReactNode {
  const view = useRef<View>(null)
  const [shown, setShown] = useState({ base: false, layer: scene.layer === null })
  useEffect(() => {
    if (!shown.base || !shown.layer) return
    const frame = requestAnimationFrame(() => view.current && onReady(view.current))
    return () => cancelAnimationFrame(frame)
  }, [shown, onReady])

  const toPoints = (pixels: number): number => pixels / PixelRatio.get()
  const width = toPoints(scene.base.width)
  const { fontSize, lineHeight, margin } = captionMetrics(scene.base.width)
  const type = { fontSize: toPoints(fontSize), lineHeight: toPoints(lineHeight), color: CAPTION_COLOR }
  return (
    <View aria-hidden style={[styles.wings, { width, left: -2 * width }]}>
      <View ref={view} collapsable={false} testID="capture-stage" style={styles.paper}>
        <View>
          <SceneView
            scene={scene}
            width={width}
            onDisplay={(which) => setShown((before) => ({ ...before, [which]: true }))}
          />
          {lines.length > 0 && <InkLayer picture={scene.base} lines={lines} />}
        </View>
        {caption.length > 0 && (
          <View style={{ padding: toPoints(margin) }}>
            {caption.map(({ text, isStrong }, index) => (
              <Text key={index} allowFontScaling={false} style={[type, isStrong && styles.strong]}>
                {text}
              </Text>
            ))}
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  wings: { position: 'absolute', top: 0, pointerEvents: 'none' },
  paper: { backgroundColor: colors.paper },
  strong: { fontWeight: 'bold' },
})
