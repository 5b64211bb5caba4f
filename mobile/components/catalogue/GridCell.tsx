// One cell of a grid. A tap opens its chart on its panel, and a long press offers its pin and its guide.
import { chartLabel, pinKeyOfPanel, pinnableLevels } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { levelName, type Cell } from '@/lib/catalogue/grids'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'
import { toggleLevelPin } from '@/lib/pins/actions'
import { useShownKeys } from '@/lib/pins/store'
import { useIsLocked } from '@/lib/plan/access'
import { openChart, openGuide } from '@/lib/shell/navigation'

/** Larger text would leave a phone fewer columns than a table has. The list scales in full. */
export const MOST_SCALE = 1.15

function pinKeyOf({ chart, panel }: Cell): string {
  const own = panel === undefined ? undefined : chart.panels[panel]
  return own ? pinKeyOfPanel(chart, own) : chart.id
}

interface Props {
  cell: Cell
  /** The width that it asks for. */
  basis: number
  onHold: (cell: Cell) => void
}

export function GridCell({ cell, basis, onHold }: Props): ReactNode {
  const { chart, panel, level, title, note, ownTime, position, testID } = cell
  const { t, language } = useWords()
  const isLocked = useIsLocked(chart.id)
  const isPinned = useShownKeys().includes(pinKeyOf(cell))
  const marks = [isLocked && t('charts.state.locked'), isPinned && t('pins.pinned')]
  const isCode = title === chart.code
  return (
    <Pressable
      role="button"
      aria-label={[
        [unbroken(title), note, ownTime].filter(Boolean).join(' '),
        position,
        chart.shortNames[language],
        ...marks,
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('catalogue.cellActions') }]}
      onAccessibilityAction={() => onHold(cell)}
      testID={testID}
      onPress={() => openChart(chart.id, { panel: chart.panels.length > 1 ? panel : undefined, level })}
      onLongPress={() => onHold(cell)}
      style={({ pressed }) => [
        styles.cell,
        { flexBasis: basis, maxWidth: position ? '100%' : 2.2 * basis },
        isPinned && styles.pinned,
        pressed && styles.pressed,
      ]}
    >
      <Text
        size={isCode ? 'micro' : 'caption'}
        face={isCode ? 'figures' : 'regular'}
        tone={isCode ? 'accent' : 'text'}
        maxFontSizeMultiplier={MOST_SCALE}
        style={styles.centred}
      >
        {unbroken(title)}
      </Text>
      <View style={styles.marks}>
        {isLocked && <Icon name="lock-closed" size={10} tone="quiet" />}
        {isPinned && <Icon name="pin" size={11} />}
        {note && (
          <Text size="micro" tone={isCode ? 'text' : 'quiet'} maxFontSizeMultiplier={MOST_SCALE}>
            {note}
          </Text>
        )}
      </View>
      {ownTime && (
        <Text size="micro" maxFontSizeMultiplier={MOST_SCALE} style={styles.centred}>
          {ownTime}
        </Text>
      )}
    </Pressable>
  )
}

export function CellDialog({ cell, onClose }: { cell: Cell; onClose: () => void }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const { chart, panel = 0 } = cell
  const key = pinKeyOf(cell)
  const isPinned = useShownKeys().includes(key)
  // A panel of two levels is pinned as a whole.
  const levels = pinnableLevels(chart).length > 0 ? chart.panels[panel]?.levels : undefined
  const level = levels?.map((one) => levelName(one, words)).join(' · ')
  const pinTitle = level
    ? t(isPinned ? 'catalogue.unpinLevel' : 'catalogue.pinLevel', { level })
    : t(isPinned ? 'pins.unpin' : 'pins.pin')
  const closeThen = (act: () => void) => (): void => {
    onClose()
    act()
  }
  return (
    <Dialog title={chartLabel(chart, language)} onClose={onClose} testID="cell-actions">
      <Card flush>
        <Row
          icon={isPinned ? 'pin' : 'pin-outline'}
          title={pinTitle}
          testID="cell-pin"
          onPress={closeThen(() => toggleLevelPin(key))}
        />
        <Row
          icon="book-outline"
          title={t('catalogue.howToRead')}
          testID="cell-guide"
          onPress={closeThen(() => openGuide(chart.id))}
        />
      </Card>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  pinned: { borderColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2 },
  centred: { textAlign: 'center' },
})
