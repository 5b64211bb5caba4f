// The catalogue as tables, with the valid times of the present runs.
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Heading } from '@/components/ui/Heading'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { levelTables, placeTables, TIMED_CHARTS, type Cell, type Table } from '@/lib/catalogue/grids'
import { useRuns } from '@/lib/catalogue/runs'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useZone } from '@/lib/charts/zone'
import { useWords } from '@/lib/i18n/language'

import { CellDialog, GridCell, MOST_SCALE } from './GridCell'

const NARROWEST_CELL = 66
const WORDY_CELL = 104
const NAME_WIDTH = 56

function TableHead({ table: { title, corner, columns } }: { table: Table }): ReactNode {
  return (
    <View style={styles.head}>
      {title && <Heading>{title}</Heading>}
      {columns.length > 0 && (
        <View style={[styles.row, styles.columns]}>
          <Text size="micro" tone="quiet" maxFontSizeMultiplier={MOST_SCALE} style={styles.corner}>
            {corner}
          </Text>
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
  onHold: (cell: Cell) => void
}

function TableBody({ table: { columns, rows }, onHold }: BodyProps): ReactNode {
  const hasShortTitles = rows.every(({ cells }) => cells.flat().every(({ title }) => /^[ -~°]{1,8}$/.test(title)))
  return (
    <View style={styles.body}>
      {rows.map(({ name, notes, cells }, index) => (
        <View key={name} style={[styles.row, styles.padded, index > 0 && styles.ruled]}>
          {name !== '' && (
            <View style={styles.name}>
              <Text size="micro" face="strong" maxFontSizeMultiplier={MOST_SCALE}>
                {name}
              </Text>
              {notes.map((note) => (
                <Text key={note} size="micro" maxFontSizeMultiplier={MOST_SCALE}>
                  {note}
                </Text>
              ))}
            </View>
          )}
          {cells.map((stack, column) => (
            <View key={column} style={styles.stack}>
              {stack.map((cell) => (
                <GridCell
                  key={cell.testID}
                  cell={cell}
                  basis={hasShortTitles || columns.length > 0 ? NARROWEST_CELL : WORDY_CELL}
                  onHold={onHold}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

export function ChartGrid({ by }: { by: 'levels' | 'places' }): ReactNode {
  const words = useWords()
  const zone = useZone()
  const { runOf, isConfirmed } = useRuns(TIMED_CHARTS[by])
  const [heldCell, setHeldCell] = useState<Cell | null>(null)
  const { width } = useWindowDimensions()
  const mostColumns = Math.floor((width - NAME_WIDTH - 2 * space.md) / NARROWEST_CELL)
  const wording = { words, zone, runOf }
  const tables = by === 'levels' ? levelTables(mostColumns, wording) : placeTables(wording)
  return (
    <>
      <ScrollView
        testID={`grid-${by}`}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={tables.map((_, index) => 2 * index)}
        contentContainerStyle={styles.content}
      >
        {tables.flatMap((table, index) => [
          <TableHead key={`head ${index}`} table={table} />,
          <TableBody key={`body ${index}`} table={table} onHold={setHeldCell} />,
        ])}
        <Text size="caption" tone="quiet" style={styles.note}>
          {words.t('catalogue.gridHint')}
        </Text>
      </ScrollView>
      {!isConfirmed && (
        <Text size="micro" tone="quiet" testID="grid-note" maxFontSizeMultiplier={MOST_SCALE} style={styles.note}>
          {words.t('catalogue.byTimetable')}
        </Text>
      )}
      {heldCell && <CellDialog cell={heldCell} onClose={() => setHeldCell(null)} />}
    </>
  )
}

const GAP = 3
const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 960, alignSelf: 'center', paddingHorizontal: space.sm, paddingBottom: space.lg },
  head: { gap: space.xs, paddingVertical: space.sm, backgroundColor: colors.screen },
  columns: { paddingHorizontal: GAP, alignItems: 'flex-end' },
  corner: { width: NAME_WIDTH, paddingLeft: GAP },
  column: { flex: 1, textAlign: 'center' },
  body: { marginBottom: space.md, borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', gap: GAP },
  padded: { paddingHorizontal: GAP, paddingVertical: 5 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  name: {
    width: NAME_WIDTH,
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingLeft: GAP,
  },
  stack: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: GAP },
  note: { padding: space.xs, textAlign: 'center' },
})
