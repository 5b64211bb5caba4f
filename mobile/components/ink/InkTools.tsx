// Annotate's tools: colours, widths, the eraser, undo, redo and Save.
import { INK_COLORS, INK_WIDTHS } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/Button'
import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { Action } from '@/components/viewer/ActionBar'
import { inkColors } from '@/constants/ink'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import type { Editor } from '@/lib/ink/editor'
import { pen, stylus } from '@/lib/ink/pen'

export function PenOptions(): ReactNode {
  const { t } = useWords()
  const held = useStore(pen)
  const isErasing = held.tool === 'eraser'
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t('ink.colour')} style={styles.group}>
        {INK_COLORS.map((color) => (
          <Option
            key={color}
            label={t(`ink.colours.${color}`)}
            testID={`ink-color-${color}`}
            chosen={!isErasing && held.color === color}
            onPress={() => pen.setState({ color, tool: 'pen' })}
          >
            <View style={[styles.swatch, { backgroundColor: inkColors[color] }]} />
          </Option>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('ink.width')} style={styles.group}>
        {INK_WIDTHS.map((width) => (
          <Option
            key={width}
            label={t('ink.points', { width })}
            testID={`ink-width-${width}`}
            chosen={!isErasing && held.width === width}
            onPress={() => pen.setState({ width, tool: 'pen' })}
          >
            <View style={[styles.sample, { height: width }]} />
            <Text size="micro" maxFontSizeMultiplier={1.3}>
              {t('ink.points', { width })}
            </Text>
          </Option>
        ))}
      </View>
    </View>
  )
}

export function InkActions({ editor, onSave }: { editor: Editor; onSave: () => void }): ReactNode {
  const { t } = useWords()
  const isErasing = useStore(pen, ({ tool }) => tool === 'eraser')
  const { wasUsed, fingersDraw } = useStore(stylus)
  const canUndo = useStore(editor, ({ strokes }) => strokes.length > 0)
  const canRedo = useStore(editor, ({ undone }) => undone.length > 0)
  return (
    <>
      <Action
        icon="backspace-outline"
        label={t('ink.eraser')}
        testID="ink-eraser"
        checked={isErasing}
        onPress={() => pen.setState({ tool: isErasing ? 'pen' : 'eraser' })}
      />
      {wasUsed && (
        <Action
          icon="hand-left-outline"
          label={t('ink.fingersDraw')}
          caption={t('ink.finger')}
          testID="ink-fingers"
          checked={fingersDraw}
          onPress={() => stylus.setState({ fingersDraw: !fingersDraw })}
        />
      )}
      <Action icon="arrow-undo" label={t('common.undo')} testID="ink-undo" disabled={!canUndo} onPress={editor.undo} />
      <Action icon="arrow-redo" label={t('ink.redo')} testID="ink-redo" disabled={!canRedo} onPress={editor.redo} />
      <Button kind="primary" label={t('ink.save')} testID="ink-save" onPress={onSave} style={styles.save} />
    </>
  )
}

interface OptionProps {
  label: string
  chosen: boolean
  onPress: () => void
  testID: string
  children: ReactNode
}

function Option({ label, chosen, ...props }: OptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      {...props}
      style={({ pressed }) => [styles.option, pressed && styles.pressed, chosen && styles.chosen]}
    />
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingTop: space.xs,
    backgroundColor: colors.bar,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  option: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.bar,
  },
  pressed: { backgroundColor: colors.pressed },
  chosen: { borderColor: colors.accent, backgroundColor: colors.raised },
  swatch: { width: 26, height: 26, borderRadius: 13, borderWidth: 2, borderColor: colors.paper },
  sample: { width: 22, marginVertical: space.xs, borderRadius: 2, backgroundColor: colors.text },
  save: { minWidth: 72 },
})
