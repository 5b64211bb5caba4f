// Arranging Home: the sets, the size of the tiles, and the starter sets.
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { NewSetRow, SetNameForm } from '@/components/pins/SetNameForm'
import { Card } from '@/components/ui/Card'
import { Chip, ChipGroup } from '@/components/ui/Chip'
import { Dialog } from '@/components/ui/Dialog'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { createSet, deleteSet, moveSet, renameSet } from '@/lib/pins/actions'
import { useLastChange } from '@/lib/pins/changes'
import type { PinSet } from '@/lib/pins/sets'
import type { Starter } from '@/lib/pins/starterSets'
import { homeView, nameOf, setCompact, useSets } from '@/lib/pins/store'

import { UndoButton } from './EditBar'
import { StarterList, useStarterPage } from './StarterSets'

/** A starter is a page of this dialog, since iOS cannot open one dialog while another is closing. */
export function SetsDialog({ opensOn, onClose }: { opensOn: Starter | null; onClose: () => void }): ReactNode {
  const { t } = useWords()
  const sets = useSets()
  const isCompact = useStore(homeView, (view) => view.isCompact)
  const lastChange = useLastChange()
  const [starter, setStarter] = useState(opensOn)
  const starterPage = useStarterPage(starter, onClose)
  if (starterPage) return <Dialog {...starterPage} onClose={opensOn ? onClose : () => setStarter(null)} />

  const footer = (
    <View style={styles.line}>
      <Text size="caption" tone="quiet" style={styles.grow}>
        {lastChange}
      </Text>
      <UndoButton testID="sets-undo" />
    </View>
  )
  return (
    <Dialog title={t('pins.sets.arrange')} onClose={onClose} footer={footer} testID="sets-dialog">
      <ChipGroup label={t('pins.size.label')}>
        {(['regular', 'compact'] as const).map((size) => (
          <Chip
            key={size}
            icon={size === 'compact' ? 'apps' : 'grid'}
            label={t(`pins.size.${size}`)}
            chosen={isCompact === (size === 'compact')}
            testID={`tiles-${size}`}
            onPress={() => setCompact(size === 'compact')}
          />
        ))}
      </ChipGroup>
      <Card flush heading={t('pins.sets.title')}>
        {sets.map((set, index) => (
          <SetRow key={set.id} set={set} index={index} total={sets.length} />
        ))}
        <NewSetRow onSave={createSet} />
      </Card>
      <StarterList heading={t('pins.starter.add')} onOpen={setStarter} />
    </Dialog>
  )
}

function SetRow({ set, index, total }: { set: PinSet; index: number; total: number }): ReactNode {
  const words = useWords()
  const { t } = words
  const [isRenaming, setRenaming] = useState(false)
  const name = nameOf(set, words)
  if (isRenaming) {
    const save = (typed: string): void => {
      setRenaming(false)
      renameSet(set.id, typed)
    }
    return <SetNameForm set={set} onSave={save} onCancel={() => setRenaming(false)} />
  }
  const tools = [
    { name: 'rename', icon: 'pencil', disabled: false, onPress: () => setRenaming(true) },
    { name: 'earlier', icon: 'arrow-up', disabled: index === 0, onPress: () => moveSet(set.id, 'earlier') },
    { name: 'later', icon: 'arrow-down', disabled: index === total - 1, onPress: () => moveSet(set.id, 'later') },
    { name: 'delete', icon: 'trash-outline', disabled: false, onPress: () => deleteSet(set.id) },
  ] as const
  return (
    <View testID={`set-row-${index}`} style={[styles.line, styles.row]}>
      <View style={styles.grow}>
        <Text>{name}</Text>
        <Text size="caption" tone="quiet">
          {t('pins.count', { pinned: set.pins.length })}
        </Text>
      </View>
      {tools.slice(0, total > 1 ? undefined : 1).map(({ name: tool, ...props }) => (
        <IconButton
          key={tool}
          {...props}
          tone={tool === 'delete' ? 'danger' : 'accent'}
          label={t(`pins.sets.tool.${tool}`, { set: name })}
          testID={`set-${tool}-${index}`}
          repeats={false}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  row: {
    paddingLeft: 14,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  grow: { flex: 1 },
})
