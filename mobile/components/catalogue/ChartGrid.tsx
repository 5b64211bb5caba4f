// The catalogue as tables, where one tap opens a chart on the panel of its cell and a long press opens its guide.
import { chartLabel, type ChartDef } from '@chart-viewer/core'
import { memo, useMemo, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Heading } from '@/components/ui/Heading'
import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { levelTables, placeTables, type Cell, type Table } from '@/lib/catalogue/grids'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'
import { useIsLocked } from '@/lib/plan/access'
import { openChart } from '@/lib/shell/navigation'

const NARROWEST_CELL = 66
const WORDY_CELL = 104
const NAME_WIDTH = 56
/** Larger text would leave a phone fewer columns than a table has. The list scales in full. */
const MOST_SCALE = 1.15

interface CellProps {
  cell: Cell
  isPinned: boolean
  basis: number
  onExplain: (chart: ChartDef) => void
}

const CellButton = memo(function CellButton({ cell, isPinned, basis, onExplain }: CellProps): ReactNode {
  const { chart, panel, title, note, position, testID } = cell
  const { t, language } = useWords()
  const isLocked = useIsLocked(chart.id)
  const label = chartLabel(chart, language)
  const marks = [isLocked && t('charts.state.locked'), isPinned && t('pins.pinned')]
  const isCode = title === chart.code
  return (
    <Pressable
      role="button"
      aria-label={[`${unbroken(title)} ${note ?? ''}`, position, chart.shortNames[language], ...marks]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'explain', label: t('catalogue.about', { chart: label }) }]}
      onAccessibilityAction={() => onExplain(chart)}
      testID={testID}
      onPress={() => openChart(chart.id, { panel })}
      onLongPress={() => onExplain(chart)}
      style={({ pressed }) => [
        styles.cell,
        { flexBasis: basis, maxWidth: isCode ? '100%' : 2.2 * basis },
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
    </Pressable>
  )
})

function TableHead({ table: { title, columns } }: { table: Table }): ReactNode {
  return (
    <View style={styles.head}>
      {title && <Heading>{title}</Heading>}
      {columns.length > 0 && (
        <View style={[styles.row, styles.columns]}>
          {columns.map((name) => (
            <Text key={name} size="caption" face="strong" maxFontSizeMultiplier={MOST_SCALE} style={styles.column}>
              {unbroken(name)}
            </Text>
          ))}
        </View>
      )}
    </View>
  )
}

interface BodyProps {
  table: Table
  onExplain: (chart: ChartDef) => void
}

function TableBody({ table: { columns, rows }, onExplain }: BodyProps): ReactNode {
  const pinnedIds = usePinnedIds()
  const hasShortTitles = rows.every(({ cells }) => cells.flat().every(({ title }) => /^[ -~°]{1,8}$/.test(title)))
  return (
    <View style={styles.body}>
      {rows.map(({ name, note, cells }, index) => (
        <View key={name} style={[styles.row, styles.padded, index > 0 && styles.ruled]}>
          {name !== '' && (
            <View style={styles.name}>
              <Text size="micro" face="strong" maxFontSizeMultiplier={MOST_SCALE}>
                {name}
              </Text>
              {note && (
                <Text size="micro" tone="quiet" maxFontSizeMultiplier={MOST_SCALE}>
                  {note}
                </Text>
              )}
            </View>
          )}
          {cells.map((stack, column) => (
            <View key={column} style={styles.stack}>
              {stack.map((cell) => (
                <CellButton
                  key={cell.testID}
                  cell={cell}
                  isPinned={pinnedIds.includes(cell.chart.id)}
                  basis={hasShortTitles || columns.length > 0 ? NARROWEST_CELL : WORDY_CELL}
                  onExplain={onExplain}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

interface Props {
  by: 'levels' | 'places'
  onExplain: (chart: ChartDef) => void
}

export const ChartGrid = memo(function ChartGrid({ by, onExplain }: Props): ReactNode {
  const words = useWords()
  const { width } = useWindowDimensions()
  const mostColumns = Math.floor((width - NAME_WIDTH - 2 * space.md) / NARROWEST_CELL)
  const tables = useMemo(
    () => (by === 'levels' ? levelTables(mostColumns, words) : placeTables(words)),
    [by, mostColumns, words],
  )
  return (
    <ScrollView
      key={by}
      testID={`grid-${by}`}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={by === 'levels' ? tables.map((_, index) => 2 * index) : undefined}
      contentContainerStyle={styles.content}
    >
      {tables.flatMap((table, index) => [
        <TableHead key={`head ${index}`} table={table} />,
        <TableBody key={`body ${index}`} table={table} onExplain={onExplain} />,
      ])}
      <Text size="caption" tone="quiet" style={styles.centred}>
        {words.t('catalogue.gridHint')}
      </Text>
    </ScrollView>
  )
})

const GAP = 3
const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 960, alignSelf: 'center', paddingHorizontal: space.sm, paddingBottom: space.lg },
  head: { gap: space.xs, paddingVertical: space.sm, backgroundColor: colors.screen },
  columns: { paddingLeft: NAME_WIDTH + 2 * GAP, paddingRight: GAP, alignItems: 'flex-end' },
  column: { flex: 1, textAlign: 'center' },
  body: { marginBottom: space.md, borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', gap: GAP },
  padded: { paddingHorizontal: GAP, paddingVertical: 5 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  name: { width: NAME_WIDTH, height: TOUCH_TARGET, justifyContent: 'center', paddingLeft: GAP },
  stack: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: GAP },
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
