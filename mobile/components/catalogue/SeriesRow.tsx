// A series as one row, which opens into its members.
import type { ChartDef, Series } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { IconSquare } from '@/components/ui/Row'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'
import { useIsLocked } from '@/lib/plan/access'

import { rowStyles } from './rowStyles'
import { RowWords } from './RowWords'

interface Props {
  series: Series
  members: ChartDef[]
  isOpen: boolean
  onToggle: (seriesId: string) => void
}

export function SeriesRow({ series, members, isOpen, onToggle }: Props): ReactNode {
  const { t, language } = useWords()
  const isLocked = useIsLocked(members[0]?.id ?? '')
  const pinnedIds = usePinnedIds()
  const pinned = members.filter(({ id }) => pinnedIds.includes(id)).length
  const subtitle = [
    t('catalogue.members', { total: members.length }),
    pinned > 0 && t('catalogue.membersPinned', { pinned }),
  ]
    .filter(Boolean)
    .join(' · ')
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      aria-label={[series.code, series.names[language], subtitle, isLocked && t('charts.state.locked')]
        .filter(Boolean)
        .join(', ')}
      testID={`series-row-${series.id}`}
      onPress={() => onToggle(series.id)}
      style={({ pressed }) => [rowStyles.target, styles.row, pressed && rowStyles.pressed]}
    >
      <IconSquare name={isLocked ? 'lock-closed' : 'copy'} tone={isLocked ? 'quiet' : 'accent'} />
      <RowWords code={series.code} title={series.names[language]} subtitle={subtitle} />
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
    </Pressable>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: space.md } })
