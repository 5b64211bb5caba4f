// Draws what `capture` is waiting on, out of sight, with one screen pixel for each of the picture's.
import { inPlace } from '@chart-viewer/core'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'

import { SceneView } from '@/components/viewer/SceneView'
import { CAPTION_COLOR } from '@/constants/ink'
import { colors } from '@/constants/theme'
import { staging, type Staging } from '@/lib/ink/capture'
import { sizeOfJob, type Caption } from '@/lib/ink/captureJob'

import { InkLayer } from './InkLayer'

export function CaptureStage(): ReactNode {
  const staged = useStore(staging)
  const isFocused = useIsFocused()
  return staged && isFocused && <Staged key={staged.serial} {...staged} />
}

const toPoints = (pixels: number): number => pixels / PixelRatio.get()

function Staged({ job, onReady }: Staging): ReactNode {
  const { scene, lines = [], caption } = job
  const view = useRef<View>(null)
  const [shown, setShown] = useState({ base: !scene, layer: !scene?.layer })
  useEffect(() => {
    if (!shown.base || !shown.layer) return
    // Two frames, since Android mounts a view on the frame after React has committed it.
    let frame = requestAnimationFrame(
      () => (frame = requestAnimationFrame(() => view.current && onReady(view.current))),
    )
    return () => cancelAnimationFrame(frame)
  }, [shown, onReady])

  const width = toPoints(sizeOfJob(job).width)
  return (
    <View aria-hidden style={[styles.wings, { width, left: -2 * width }]}>
      <View ref={view} collapsable={false} testID="capture-stage" style={styles.paper}>
        {scene && (
          <View>
            <SceneView
              scene={scene}
              width={width}
              onDisplay={(which) => setShown((before) => ({ ...before, [which]: true }))}
            />
            {lines.length > 0 && <InkLayer box={inPlace(scene.base).crop} lines={lines} />}
          </View>
        )}
        {caption && <CaptionRows {...caption} />}
      </View>
    </View>
  )
}

function CaptionRows({ rows, fontSize, lineHeight }: Caption): ReactNode {
  const type = { fontSize: toPoints(fontSize), color: CAPTION_COLOR }
  return (
    <View style={{ padding: toPoints(fontSize) }}>
      {rows.map(({ text, isStrong }, index) => (
        <View key={index} style={[styles.row, { height: toPoints(lineHeight) }]}>
          <Text
            allowFontScaling={false}
            adjustsFontSizeToFit
            numberOfLines={1}
            style={[type, isStrong && styles.strong]}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  wings: { position: 'absolute', top: 0, pointerEvents: 'none' },
  paper: { backgroundColor: colors.paper },
  row: { justifyContent: 'center' },
  strong: { fontWeight: 'bold' },
})
